import { setAvailability } from '@/data/items/availability';
import type { Availability } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { availabilityCount } from '@/text/availability';

import { useStandingChange } from './useStandingChange';

/** Gives true once it is saved, with Undo on offer, and has shown any failure. */
type Move = (items: readonly Item[], to: Availability, storedIn?: string) => Promise<boolean>;

export function useAvailability(): Move {
  const change = useStandingChange();
  return (items, to, storedIn) =>
    change(availabilityCount(to, items.length), (store) =>
      setAvailability(store, idsOf(items), to, storedIn),
    );
}
