import { t } from '@lingui/core/macro';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { mended, type Stroke, type Tool } from '@/domain/mend/strokes';
import { fitInside, type Size } from '@/domain/photo/size';
import { FullScreen } from '@/parts/photo/FullScreen';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { RadioGroup } from '@/ui/RadioGroup';
import { space } from '@/ui/theme';

import { Canvas } from './Canvas';
import { saveMending, type Mending } from './mending';

const TOOLS: readonly Tool[] = ['erase', 'restore'];
const SMALL = 0.02;
const RADII: readonly number[] = [SMALL, 0.05];

interface MendEditorProps {
  mending: Mending;
  onSaved: () => void;
  onClose: () => void;
}

export function MendEditor({ mending, onSaved, onClose }: MendEditorProps): ReactElement {
  const { run, busy } = useCommand();
  const [tool, setTool] = useState<Tool>('erase');
  const [radius, setRadius] = useState(SMALL);
  const [strokes, setStrokes] = useState(mending.earlierStrokes);
  const [stage, setStage] = useState<Size>();
  const outline = useMemo(() => mended(mending.outline, strokes, mending.size), [mending, strokes]);
  const isChanged = strokes.length > mending.earlierStrokes.length;

  async function finish(): Promise<void> {
    if (outline === null) return;
    if (isChanged && !(await run((store) => saveMending(store, mending, outline, strokes))).ok) {
      return;
    }
    onClose();
    onSaved();
  }

  async function cancel(): Promise<void> {
    if (busy) return;
    if (isChanged) {
      const choice = await ask({
        title: t`Discard your changes?`,
        choices: [{ id: 'discard', label: t`Discard`, destructive: true }],
        cancelLabel: t`Keep editing`,
      });
      if (choice === null) return;
    }
    onClose();
  }

  function add(stroke: Stroke): void {
    if (!busy) setStrokes((before) => [...before, stroke]);
  }

  return (
    <FullScreen
      title={t`Mend edge`}
      closeLabel={t`Cancel`}
      onClose={() => void cancel()}
      footer={
        <>
          {outline === null && <Notice message={t`Nothing is left. Restore some of the item.`} />}
          <Row wrap justify="space-between">
            <RadioGroup
              label={t`Brush`}
              options={TOOLS}
              labelOf={(option) =>
                option === 'erase'
                  ? t({ message: 'Erase', context: 'brush' })
                  : t({ message: 'Restore', context: 'brush' })
              }
              value={tool}
              onChange={setTool}
            />
            <RadioGroup
              label={t`Brush size`}
              options={RADII}
              labelOf={(option) =>
                option === SMALL
                  ? t({ message: 'Small', context: 'brush' })
                  : t({ message: 'Large', context: 'brush' })
              }
              value={radius}
              onChange={setRadius}
            />
          </Row>
          <Row wrap>
            <Button
              label={t`Undo stroke`}
              variant="secondary"
              icon={Undo2}
              grow
              repeats
              disabled={!isChanged || busy}
              onPress={() => setStrokes(strokes.slice(0, -1))}
            />
            <Button label={t`Done`} grow busy={busy} disabled={!outline} onPress={finish} />
          </Row>
        </>
      }
    >
      <View
        style={styles.stage}
        onLayout={({ nativeEvent: { layout } }) =>
          setStage({ width: layout.width, height: layout.height })
        }
      >
        {stage && (
          <Canvas
            mending={mending}
            size={fitInside(mending.size, stage)}
            strokes={strokes}
            outline={outline}
            brush={{ tool, radius }}
            onStroke={add}
          />
        )}
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  // The margin keeps strokes out of the back gesture at the screen's edges.
  stage: { flex: 1, margin: space.xl, alignItems: 'center', justifyContent: 'center' },
});
