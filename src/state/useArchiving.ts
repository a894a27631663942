import { plural } from '@lingui/core/macro';

import { archiveItems, returnToWardrobe, type Sales } from '@/data/items/standing';
import type { ArchiveReason } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';

import { useStandingChange } from './useStandingChange';

/** Each gives true once it is saved, with Undo on offer, and has shown any failure. */
interface Archiving {
  archive: (items: readonly Item[], reason: ArchiveReason, sales?: Sales) => Promise<boolean>;
  bringBack: (items: readonly Item[]) => Promise<boolean>;
}

export function useArchiving(): Archiving {
  const change = useStandingChange();
  return {
    archive(items, reason, sales) {
      const count = items.length;
      const done = plural(count, { one: 'Archived # item', other: 'Archived # items' });
      return change(done, (store) => archiveItems(store, idsOf(items), reason, sales));
    },
    bringBack(items) {
      const count = items.length;
      const done = plural(count, { one: 'Returned # item', other: 'Returned # items' });
      return change(done, (store) => returnToWardrobe(store, idsOf(items)));
    },
  };
}
