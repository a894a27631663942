import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { Item } from '@/domain/item/item';
import { haptics } from '@/ui/haptics';

export interface Selection {
  /** Undefined while not selecting. */
  ids: ReadonlySet<string> | undefined;
  // Both start selecting if need be.
  add: (items: readonly Item[]) => void;
  toggle: (item: Item) => void;
  stop: () => void;
}

export function useSelection(): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const toggle = useCallback(({ id }: Item) => {
    haptics.select();
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  const isSelecting = ids !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const listener = BackHandler.addEventListener('hardwareBackPress', () => {
        setIds(undefined);
        return true;
      });
      return () => listener.remove();
    }, [isSelecting]),
  );

  return {
    ids,
    add: (items) => setIds(new Set([...(ids ?? []), ...items.map((item) => item.id)])),
    toggle,
    stop: () => setIds(undefined),
  };
}

/** Picks add up across searches and filters. Those on show come first, in the grid's order. */
export function useSelectedItems(
  { ids }: Selection,
  shown: readonly Item[] | undefined,
  catalog: readonly Item[] | undefined,
): { selected?: Item[]; hiddenCount: number } {
  return useMemo(() => {
    if (ids === undefined) return { hiddenCount: 0 };
    const isPicked = (item: Item): boolean => ids.has(item.id);
    const visible = new Set(shown?.filter(isPicked));
    const hidden = catalog?.filter((item) => isPicked(item) && !visible.has(item)) ?? [];
    return { selected: [...visible, ...hidden], hiddenCount: hidden.length };
  }, [ids, shown, catalog]);
}
