import { plural } from '@lingui/core/macro';

import {
  archiveItems,
  restoreStandings,
  returnToWardrobe,
  type Standing,
} from '@/data/items/commands';
import type { Store } from '@/data/store';
import type { ArchiveReason } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';

import { useCommand } from './useCommand';
import { useUndo } from './useUndo';

/** Each gives true once it is saved, with Undo on offer, and has shown any failure. */
interface Archiving {
  archive: (items: readonly Item[], reason: ArchiveReason) => Promise<boolean>;
  bringBack: (items: readonly Item[]) => Promise<boolean>;
}

export function useArchiving(): Archiving {
  const { run } = useCommand();
  const offerUndo = useUndo();

  async function change(done: string, write: (store: Store) => Promise<Standing[]>) {
    const before = await run(write);
    if (before.ok) offerUndo(done, (store) => restoreStandings(store, before.value));
    return before.ok;
  }

  return {
    archive(items, reason) {
      const count = items.length;
      const done = plural(count, { one: 'Archived # item', other: 'Archived # items' });
      return change(done, (store) => archiveItems(store, idsOf(items), reason));
    },
    bringBack(items) {
      const count = items.length;
      const done = plural(count, { one: 'Returned # item', other: 'Returned # items' });
      return change(done, (store) => returnToWardrobe(store, idsOf(items)));
    },
  };
}
