import { produce } from 'immer';
import { useCallback, useMemo, useState } from 'react';

import type { Item } from '@/domain/item';
import { indexById, itemsWithIds } from '@/domain/itemLookup';
import type { Outfit } from '@/domain/outfit';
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

export function useDraft(onOffer: readonly Item[], initial: Fields): Draft {
  const [fields, setFields] = useState(initial);
  const items = useMemo(
    () => (fields.itemIds.length > 0 ? itemsWithIds(indexById(onOffer), fields.itemIds) : []),
    [onOffer, fields.itemIds],
  );
  const selectedIds = useMemo(() => new Set(fields.itemIds), [fields.itemIds]);

  const toggle = useCallback((item: Item) => {
    haptics.select();
    setFields(
      produce((draft) => {
        draft.itemIds = toggled(draft.itemIds, item.id);
      }),
    );
  }, []);
  const change = useCallback((changes: Partial<Fields>) => {
    setFields(produce((draft) => void Object.assign(draft, changes)));
  }, []);

  return { note: fields.note, items, selectedIds, toggle, change };
}
