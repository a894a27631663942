import type { Today } from '../day';
import { isAtHand } from '../item/availability';
import { costPerWear, type Item } from '../item/item';
import { recentlyWornItems } from './idle';

export function pricedIn(items: readonly Item[], currency: string): Item[] {
  return items.filter((item) => item.priceCents !== null && item.currency === currency);
}

/** All prices in one currency over all wears of those items. Null until one of them is worn. */
export function jointCostPerWear(items: readonly Item[], currency: string): number | null {
  const all = { priceCents: 0, wearCount: 0 };
  for (const item of pricedIn(items, currency)) {
    all.priceCents += item.priceCents ?? 0;
    all.wearCount += item.wearCount;
  }
  return all.wearCount === 0 ? null : costPerWear(all);
}

export interface NextWear {
  item: Item;
  /** Its cost per wear now, and after one more wear. */
  from: number;
  to: number;
}

/** Where one more wear lowers the cost most. What was worn lately is likely to be in season. */
export function bestNextWear(
  items: readonly Item[],
  currency: string,
  today: Today,
): NextWear | null {
  let best: NextWear | null = null;
  for (const item of pricedIn(recentlyWornItems(items, today), currency)) {
    if (!isAtHand(item) || item.lastWorn === today.day) continue;
    const from = costPerWear(item) ?? 0;
    const to = costPerWear({ priceCents: item.priceCents, wearCount: item.wearCount + 1 }) ?? 0;
    if (from - to > (best ? best.from - best.to : 0)) best = { item, from, to };
  }
  return best;
}
