import { plural, t } from '@lingui/core/macro';

import { deleteItems } from '@/data/items/commands';
import { readDeletionImpact, type DeletionImpact } from '@/data/items/deletionImpact';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { useCommand } from '@/state/useCommand';
import { quotedCollections } from '@/text/collectionName';
import { outfitCount } from '@/text/counts';
import { itemName } from '@/text/itemName';
import { andList, sentences } from '@/text/lists';
import { ask } from '@/ui/dialog/ask';
import { toast } from '@/ui/toast';

function takenOutOf({ days, plans, collections }: DeletionImpact, count: number): string {
  const places = andList([
    ...(days > 0 ? [outfitCount(days)] : []),
    ...(plans > 0 ? [plural(plans, { one: '# planned day', other: '# planned days' })] : []),
    ...(collections > 0
      ? [plural(collections, { one: '# look or list', other: '# looks or lists' })]
      : []),
  ]);
  return plural(count, {
    one: `It will be taken out of ${places}.`,
    other: `They will be taken out of ${places}.`,
  });
}

function emptied({ emptiedDays: days, lostNotes }: DeletionImpact): string {
  if (lostNotes === 0) {
    return plural(days, {
      one: 'That empties and deletes # logged day.',
      other: 'That empties and deletes # logged days.',
    });
  }
  const notes = plural(lostNotes, { one: '# note', other: '# notes' });
  return plural(days, {
    one: `That empties and deletes # logged day, with ${notes}.`,
    other: `That empties and deletes # logged days, with ${notes}.`,
  });
}

function describe(impact: DeletionImpact, count: number): string {
  const isInUse = impact.days + impact.plans + impact.collections > 0;
  const names = quotedCollections(impact.emptiedCollections);
  const lists = impact.emptiedCollections.length;
  return sentences(
    isInUse && takenOutOf(impact, count),
    impact.emptiedDays > 0 && emptied(impact),
    lists > 0 &&
      plural(lists, {
        one: `${names} will be deleted too.`,
        other: `${names} will be deleted too.`,
      }),
    isInUse && t`Archiving keeps all that.`,
    t`This cannot be undone.`,
  );
}

/** Gives a function that says what goes with the items, asks, and tells whether they were deleted. */
export function useItemDeletion(): (items: readonly Item[]) => Promise<boolean> {
  const { run } = useCommand();
  return async (items) => {
    const ids = idsOf(items);
    const count = items.length;
    const name = count === 1 && items[0] ? itemName(items[0]) : undefined;
    const deleted = await run(async (store) => {
      const choice = await ask({
        title:
          name === undefined
            ? plural(count, { one: 'Delete # item?', other: 'Delete # items?' })
            : t`Delete ${name}?`,
        message: describe(await store.read((db) => readDeletionImpact(db, ids)), count),
        choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
      });
      if (choice === null) return false;
      await deleteItems(store, ids);
      toast(plural(count, { one: 'Deleted # item', other: 'Deleted # items' }));
      return true;
    });
    return deleted.ok && deleted.value;
  };
}
