import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { createCollection } from '@/data/collections/commands';
import { useCommand } from '@/state/useCommand';
import { label } from '@/text/label';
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
      title={label(KINDS.look.create)}
      initialIds={[]}
      onClose={onClose}
      footer={(itemIds) => (
        <>
          <Field
            label={t`Name`}
            enterKeyHint="done"
            placeholder={t`Office Monday`}
            value={name}
            error={fields.name}
            onChangeText={setName}
          />
          {itemIds.length === 0 && <FieldError message={fields.itemIds} />}
          <Button label={t`Create`} busy={busy} onPress={() => create(itemIds)} />
        </>
      )}
    />
  );
}
