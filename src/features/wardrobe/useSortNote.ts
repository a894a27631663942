import { t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { costPerWear, type Item } from '@/domain/item/item';
import type { Sort } from '@/domain/item/sort';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { wearCount } from '@/text/counts';

/** The value that the grid is sorted by, for the line under each tile. */
export function useSortNote(sort: Sort): ((item: Item) => string) | undefined {
  const format = useFormat();
  const today = useToday().day;
  return useMemo(() => {
    const wears = (item: Item): string => wearCount(item.wearCount);
    const amount = (cents: number | null, item: Item): string =>
      cents === null ? t`No price` : format.money(cents, item.currency);
    return {
      newest: undefined,
      name: undefined,
      color: undefined,
      'most-worn': wears,
      'least-worn': wears,
      'last-worn': (item: Item) =>
        item.lastWorn === null ? t`Not logged yet` : format.recentDay(item.lastWorn, today),
      price: (item: Item) => amount(item.priceCents, item),
      'cost-per-wear': (item: Item) => amount(costPerWear(item), item),
    }[sort];
  }, [sort, format, today]);
}
