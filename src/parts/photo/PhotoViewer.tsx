import { t } from '@lingui/core/macro';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactElement, type WheelEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Point } from '@/domain/photo/size';
import { useFormat } from '@/state/locale';
import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { arrowKeys } from './arrowKeys';
import { FullScreen } from './FullScreen';
import { GestureStage } from './GestureStage';
import { Photo } from './Photo';
import { WHOLE_PHOTO, zoomed, type Movement } from './zoom';

const STEP = 1.5;
const KEY_STEP = 40;
const DOUBLE_TAP_SCALE = 2.5;

interface PhotoViewerProps {
  photoId: string;
  label: string;
  onClose: () => void;
}

/** A photo on the whole screen. Pinch, double-tap, scroll or use the buttons to zoom. */
export function PhotoViewer({ photoId, label, onClose }: PhotoViewerProps): ReactElement {
  const format = useFormat();
  const [view, setView] = useState(WHOLE_PHOTO);
  const [shape, setShape] = useState(1);
  const [stage, setStage] = useState({ width: 1, height: 1 });

  /** Changes the view about a point on the stage, or else about the center. */
  function change(by: Partial<Movement>, at?: Point): void {
    const focus = at ? { x: at.x - stage.width / 2, y: at.y - stage.height / 2 } : WHOLE_PHOTO;
    // A drag and a pinch report in the same frame, so each builds on the other's result.
    setView((before) => zoomed(before, { ...WHOLE_PHOTO, ...by }, focus, stage, shape));
  }

  const wheel = Platform.OS === 'web' && {
    onWheel({ deltaY, clientX, clientY, currentTarget }: WheelEvent) {
      const corner = currentTarget.getBoundingClientRect();
      change({ scale: Math.exp(-deltaY / 400) }, { x: clientX - corner.x, y: clientY - corner.y });
    },
  };

  return (
    <FullScreen
      title={label}
      onClose={onClose}
      footer={
        <Row justify="center" gap="lg">
          <IconButton
            label={t`Zoom out`}
            icon={ZoomOut}
            onPress={() => change({ scale: 1 / STEP })}
          />
          <Text variant="label" center style={styles.amount} testID="zoom">
            {format.percent(view.scale)}
          </Text>
          <IconButton label={t`Zoom in`} icon={ZoomIn} onPress={() => change({ scale: STEP })} />
        </Row>
      }
    >
      <GestureStage>
        {({ Zoomable }) => (
          <Zoomable
            testID="photo-stage"
            style={styles.fill}
            onLayout={({ nativeEvent: { layout } }) =>
              setStage({ width: layout.width, height: layout.height })
            }
            onStep={change}
            onDoubleTap={(at) => change({ scale: view.scale > 1 ? 0 : DOUBLE_TAP_SCALE }, at)}
            {...wheel}
            {...arrowKeys(({ x, y }) => change({ x: -x * KEY_STEP, y: -y * KEY_STEP }))}
          >
            <Photo
              photoId={photoId}
              variant="full"
              fit="contain"
              label={label}
              onShape={setShape}
              style={[
                styles.fill,
                {
                  transform: [
                    { translateX: view.x },
                    { translateY: view.y },
                    { scale: view.scale },
                  ],
                },
              ]}
            />
          </Zoomable>
        )}
      </GestureStage>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  amount: { minWidth: 64 },
});
