import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { endingLookDraft } from '@/data/collections/lookDraft';
import type { LookPieces } from '@/data/collections/looks';
import type { Store } from '@/data/store';
import { Composer, ComposerSwitch } from '@/parts/canvas/Composer';
import { useComposition } from '@/parts/canvas/useComposition';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { pieceCount } from '@/text/counts';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/Field';
import { haptics } from '@/ui/haptics';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { useLookDraft, useResumedLook } from './useLookDraft';

interface LookEditorProps<T> {
  title: string;
  /** Tells this editor's draft from another's. */
  draftKey: string;
  start: LookPieces & { isArranging?: boolean };
  save: (store: Store, look: LookPieces) => Promise<T>;
  onSaved: (result: T) => void;
}

const contentOf = ({ itemIds, arrangement }: LookPieces): string =>
  JSON.stringify([...itemIds].sort().map((id) => [id, arrangement[id]]));

export function LookEditor<T>(props: LookEditorProps<T>): ReactElement {
  const resumed = useResumedLook(props.draftKey);
  if (resumed === undefined) return <Screen title={props.title} />;
  return <Editor {...props} resumed={resumed} />;
}

function Editor<T>({
  title,
  draftKey,
  start,
  resumed,
  save,
  onSaved,
}: LookEditorProps<T> & { resumed: LookPieces | null }): ReactElement {
  const composition = useComposition({ ...start, ...resumed });
  const { itemIds, items, arrangement } = composition;
  const [startingContent] = useState(() => contentOf(start));
  const isChanged = contentOf(composition) !== startingContent;
  const allowLeaving = useLeaveGuard(isChanged);
  useLookDraft(draftKey, composition, isChanged);
  const { run, busy, fields } = useCommand(['itemIds']);
  const confirm = async (): Promise<void> => {
    const saved = await run((store) =>
      save(endingLookDraft(store, draftKey), { itemIds, arrangement }),
    );
    if (!saved.ok) return;
    haptics.success();
    allowLeaving();
    onSaved(saved.value);
  };
  return (
    <Screen
      title={title}
      subtitle={items.length === 0 ? t`Nothing picked yet` : pieceCount(items.length)}
      scroll={false}
      footer={
        <>
          {items.length === 0 && <FieldError message={fields.itemIds} />}
          <Row wrap>
            <ComposerSwitch composition={composition} />
            <Button label={t`Save`} grow busy={busy} onPress={confirm} />
          </Row>
        </>
      }
    >
      <Composer composition={composition} />
    </Screen>
  );
}
