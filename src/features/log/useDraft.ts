import { useCallback, useMemo } from 'react';

import type { Item } from '@/domain/item/item';
import { indexById, itemsWithIds } from '@/domain/item/lookup';
import type { Outfit } from '@/domain/outfit/outfit';
import { toggled } from '@/domain/toggle';
import { haptics } from '@/ui/haptics';

type Fields = Omit<Outfit, 'date'>;

export const NOTHING_PICKED: Fields = { itemIds: [], note: '' };

/** The outfit being put together. */
export interface Draft {
  note: string;
  /** Only those still on offer, so an item archived or deleted meanwhile drops out. */
  items: Item[];
  selectedIds: ReadonlySet<string>;
  toggle: (item: Item) => void;
  change: (fields: Partial<Fields>) => void;
}

export type EditFields = (recipe: (fields: Fields) => void) => void;

/** `edit` must be stable, so that a pick redraws no other tile. */
export function useDraft(onOffer: readonly Item[], fields: Fields, edit: EditFields): Draft {
  const items = useMemo(
    () => (fields.itemIds.length > 0 ? itemsWithIds(indexById(onOffer), fields.itemIds) : []),
    [onOffer, fields.itemIds],
  );
  const selectedIds = useMemo(() => new Set(fields.itemIds), [fields.itemIds]);

  const toggle = useCallback(
    (item: Item) => {
      haptics.select();
      edit((draft) => void (draft.itemIds = toggled(draft.itemIds, item.id)));
    },
    [edit],
  );
  const change = (changes: Partial<Fields>): void =>
    edit((draft) => void Object.assign(draft, changes));

  return { note: fields.note, items, selectedIds, toggle, change };
}
