import { useState, type ReactElement } from 'react';

import { createCollection } from '@/data/collections/commands';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { Field, FieldError } from '@/ui/Field';

import { ItemPickerSheet } from './ItemPickerSheet';
import { KINDS } from './kinds';

export function NewLookSheet({ onClose }: { onClose: () => void }): ReactElement {
  const [name, setName] = useState('');
  const { run, busy, fields } = useCommand(['name', 'itemIds']);
  const create = async (itemIds: readonly string[]): Promise<void> => {
    const look = { kind: 'look' as const, name, itemIds: [...itemIds] };
    if ((await run((store) => createCollection(store, look))).ok) onClose();
  };
  return (
    <ItemPickerSheet
      title={KINDS.look.create}
      initialIds={[]}
      onClose={onClose}
      footer={(itemIds) => (
        <>
          <Field
            label="Name"
            enterKeyHint="done"
            placeholder="Office Monday"
            value={name}
            error={fields.name}
            onChangeText={setName}
          />
          {itemIds.length === 0 && <FieldError message={fields.itemIds} />}
          <Button label="Create" busy={busy} onPress={() => create(itemIds)} />
        </>
      )}
    />
  );
}
