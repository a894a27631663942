import { addMonths, monthOf, type Day, type Month } from '../day';
import { costPerWear, type Item } from '../item/item';

export interface MonthWears {
  month: Month;
  wears: number;
}

/** The twelve months that end with `lastMonth`, oldest first. */
export function wearsByMonth(days: readonly Day[], lastMonth: Month): MonthWears[] {
  const counts = new Map<Month, number>();
  for (const day of days) counts.set(monthOf(day), (counts.get(monthOf(day)) ?? 0) + 1);
  return Array.from({ length: 12 }, (_, index) => {
    const month = addMonths(lastMonth, index - 11);
    return { month, wears: counts.get(month) ?? 0 };
  });
}

export interface CostPoint {
  day: Day;
  cents: number;
}

/** Cost per wear after each logged wear. `days` is oldest first. Empty without a price. */
export function costPerWearOverTime(
  { priceCents, earlierWears }: Pick<Item, 'priceCents' | 'earlierWears'>,
  days: readonly Day[],
): CostPoint[] {
  return days.flatMap((day, index) => {
    const cents = costPerWear({ priceCents, wearCount: earlierWears + index + 1 });
    return cents === null ? [] : [{ day, cents }];
  });
}
