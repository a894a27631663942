import { plural, t } from '@lingui/core/macro';
import { useCallback } from 'react';

import { daysBetween } from '@/domain/day';
import type { Filter } from '@/domain/item/filters';
import type { Item } from '@/domain/item/item';
import { storagePlaceOf } from '@/domain/storage/places';
import { useToday } from '@/state/today';

/** Where each item is stored or how long it has been away, while the grid is filtered by that. */
export function useAwayNote(
  filters: readonly Filter[],
): ((item: Item) => string | undefined) | undefined {
  const today = useToday().day;
  const noteFor = useCallback(
    (item: Item) => {
      const place = item.availability === 'stored' && storagePlaceOf(item);
      if (place) return place;
      if (item.awaySince === null) return undefined;
      const days = daysBetween(item.awaySince, today);
      return days > 0 ? plural(days, { one: 'For # day', other: 'For # days' }) : t`Since today`;
    },
    [today],
  );
  return filters.some(({ by }) => by === 'availability') ? noteFor : undefined;
}
