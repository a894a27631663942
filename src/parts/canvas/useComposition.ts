import { useCallback, useMemo, useState } from 'react';

import type { Arrangement } from '@/domain/canvas/pose';
import { isActive, type Item } from '@/domain/item/item';
import { indexById, itemsWithIds } from '@/domain/item/lookup';
import { toggled } from '@/domain/toggle';
import { useCatalog } from '@/state/wardrobe';
import { haptics } from '@/ui/haptics';

interface Start {
  itemIds?: readonly string[];
  arrangement?: Arrangement;
  isArranging?: boolean;
  /** Always on the canvas, and never looked up: it need not be a stored item. */
  guest?: Item;
}

/** An outfit being put together on a canvas. It lives in memory. */
export interface Composition {
  /** The owned pieces that are ticked, archived ones too. */
  itemIds: readonly string[];
  /** What is on the canvas. */
  items: readonly Item[];
  arrangement: Arrangement;
  isArranging: boolean;
  toggle: (item: Item) => void;
  arrange: (arrangement: Arrangement) => void;
  setArranging: (isArranging: boolean) => void;
}

export function useComposition({ guest, ...start }: Start = {}): Composition {
  const catalog = useCatalog();
  const [itemIds, setItemIds] = useState(start.itemIds ?? []);
  const [arrangement, arrange] = useState(start.arrangement ?? {});
  const [isArranging, setArranging] = useState(start.isArranging ?? false);
  const items = useMemo(() => {
    const owned = catalog ? itemsWithIds(indexById(catalog), itemIds).filter(isActive) : [];
    return guest ? [guest, ...owned] : owned;
  }, [catalog, itemIds, guest]);
  const toggle = useCallback((item: Item) => {
    haptics.select();
    // A look with nothing to arrange opens on the picker, and stays there after the first tick.
    setArranging(false);
    setItemIds((ids) => toggled(ids, item.id));
  }, []);
  return {
    itemIds,
    items,
    arrangement,
    isArranging: isArranging && (!catalog || items.length > 0),
    toggle,
    arrange,
    setArranging,
  };
}
