import { t } from '@lingui/core/macro';

import { deleteItems } from '@/data/items/commands';
import { readDeletionImpact, type DeletionImpact } from '@/data/items/deletionImpact';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { countOf, quotedNames } from '@/domain/text';
import { useCommand } from '@/state/useCommand';
import { itemName } from '@/text/itemName';
import { ask } from '@/ui/dialog/ask';
import { toast } from '@/ui/toast';

function describe(impact: DeletionImpact, isOne: boolean): string {
  const { days, emptiedDays, lostNotes, collections, emptiedCollections } = impact;
  const places = [
    days > 0 && countOf(days, 'outfit'),
    collections > 0 && countOf(collections, 'look or list', 'looks or lists'),
  ].filter(Boolean);
  const notes = lostNotes > 0 ? `, with ${countOf(lostNotes, 'note')}` : '';
  return [
    places.length > 0 && `${isOne ? 'It' : 'They'} will be taken out of ${places.join(' and ')}.`,
    emptiedDays > 0 && `That empties and deletes ${countOf(emptiedDays, 'logged day')}${notes}.`,
    emptiedCollections.length > 0 && `${quotedNames(emptiedCollections)} will be deleted too.`,
    places.length > 0 && 'Archiving keeps all that.',
    'This cannot be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

/** Gives a function that says what goes with the items, asks, and tells whether they were deleted. */
export function useItemDeletion(): (items: readonly Item[]) => Promise<boolean> {
  const { run } = useCommand();
  return async (items) => {
    const ids = idsOf(items);
    const only = items.length === 1 ? items[0] : undefined;
    const deleted = await run(async (store) => {
      const choice = await ask({
        title: `Delete ${only ? itemName(only) : countOf(items.length, 'item')}?`,
        message: describe(
          await store.read((db) => readDeletionImpact(db, ids)),
          only !== undefined,
        ),
        choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
      });
      if (choice === null) return false;
      await deleteItems(store, ids);
      toast(`Deleted ${countOf(items.length, 'item')}`);
      return true;
    });
    return deleted.ok && deleted.value;
  };
}
