import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/domain/item';
import { useCommand } from '@/state/useCommand';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { Button } from '@/ui/Button';
import { Field } from '@/ui/Field';
import { haptics } from '@/ui/haptics';
import { Sheet } from '@/ui/Sheet';

interface SaveCapsuleProps {
  pieces: Item[];
  suggestedName: string;
  /** Whether leaving would lose choices that the user made. */
  isChanged: boolean;
}

export function SaveCapsule({ pieces, suggestedName, isChanged }: SaveCapsuleProps): ReactElement {
  const command = useCommand(['name']);
  const allowLeaving = useLeaveGuard(isChanged);
  const [isNaming, setNaming] = useState(false);
  const [typed, setTyped] = useState<string>();
  const name = typed ?? suggestedName;

  async function save(): Promise<void> {
    const saved = await command.run(async (store) => {
      const { createCollection } = await import('@/data/collections/commands');
      return createCollection(store, {
        kind: 'capsule',
        name,
        itemIds: pieces.map(({ id }) => id),
      });
    });
    if (!saved.ok) return;
    haptics.success();
    setNaming(false);
    allowLeaving();
    router.replace(`/collections/${saved.value}`);
  }

  return (
    <>
      <Button label="Save capsule" disabled={pieces.length === 0} onPress={() => setNaming(true)} />
      {isNaming && (
        <Sheet
          title="Save this capsule"
          onClose={() => setNaming(false)}
          footer={<Button label="Save" busy={command.busy} onPress={save} />}
        >
          <Field
            label="Name"
            value={name}
            error={command.fields.name}
            autoFocus
            selectTextOnFocus
            enterKeyHint="done"
            onChangeText={setTyped}
            onSubmitEditing={() => void save()}
          />
        </Sheet>
      )}
    </>
  );
}
