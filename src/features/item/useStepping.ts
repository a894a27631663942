import { router } from 'expo-router';

import type { Item } from '@/domain/item/item';
import { useHandedItems } from '@/parts/item/handedItems';

export interface Stepping {
  /** The item as the grid had it. */
  listed: Item;
  position: number;
  count: number;
  onPrevious?: () => void;
  onNext?: () => void;
}

/** The way through the grid that opened this screen, in the order that it had then. */
export function useStepping(id: string): Stepping | undefined {
  const items = useHandedItems(`/item/${id}`);
  const index = items.findIndex((item) => item.id === id);
  const listed = items[index];
  if (listed === undefined || items.length < 2) return undefined;
  // The route changes in place, so Back leads to the grid however far one has stepped.
  const stepTo = (item: Item | undefined) => item && (() => router.setParams({ id: item.id }));
  return {
    listed,
    position: index + 1,
    count: items.length,
    onPrevious: stepTo(items[index - 1]),
    onNext: stepTo(items[index + 1]),
  };
}
