import { t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import { setCollectionItems } from '@/data/collections/commands';
import type { Collection } from '@/domain/outfit/collection';
import { useCommand } from '@/state/useCommand';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/Field';

import { ItemPickerSheet } from './ItemPickerSheet';

const doneLabel = (count: number): string => t`Done (${count})`;

export function ChooseItemsButton({ collection }: { collection: Collection }): ReactElement {
  const [isOpen, setOpen] = useState(false);
  const { run, busy, fields } = useCommand(['itemIds']);
  const save = async (itemIds: readonly string[]): Promise<void> => {
    if ((await run((store) => setCollectionItems(store, collection.id, itemIds))).ok)
      setOpen(false);
  };
  return (
    <>
      <Button label={t`Choose items`} variant="secondary" grow onPress={() => setOpen(true)} />
      {isOpen && (
        <ItemPickerSheet
          title={collection.name}
          initialIds={collection.itemIds}
          onClose={() => setOpen(false)}
          footer={(itemIds) => (
            <>
              {itemIds.length === 0 && <FieldError message={fields.itemIds} />}
              <Button label={doneLabel(itemIds.length)} busy={busy} onPress={() => save(itemIds)} />
            </>
          )}
        />
      )}
    </>
  );
}
