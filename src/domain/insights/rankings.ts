import { costPerWear, type Item } from '../item/item';

export interface CountedItem {
  item: Item;
  count: number;
}

/** The items worn at least once, most worn first. Of equals, the one worn more lately leads. */
export function wearRanking(items: readonly Item[]): Item[] {
  return items
    .filter((item) => item.wearCount > 0)
    .sort((a, b) => {
      if (a.wearCount !== b.wearCount || a.lastWorn === b.lastWorn) {
        return b.wearCount - a.wearCount;
      }
      return (a.lastWorn ?? '') > (b.lastWorn ?? '') ? -1 : 1;
    });
}

/** The items priced in one currency, cheapest per wear first. Of equals, the more worn leads. */
export function costRanking(items: readonly Item[], currency: string): Item[] {
  return items
    .filter((item) => item.priceCents !== null && item.currency === currency)
    .map((item) => ({ item, cost: costPerWear(item) ?? 0 }))
    .sort((a, b) => a.cost - b.cost || b.item.wearCount - a.item.wearCount)
    .map(({ item }) => item);
}

/** Up to `count` from each end of a ranking, outermost first. No entry is in both. */
export function bothEnds<T>(ranking: readonly T[], count: number): { first: T[]; last: T[] } {
  const half = ranking.length / 2;
  return {
    first: ranking.slice(0, Math.min(count, Math.ceil(half))),
    last: ranking.slice(ranking.length - Math.min(count, Math.floor(half))).reverse(),
  };
}

/** The items that have a count, highest first. */
export function rankByCount(
  items: readonly Item[],
  counts: ReadonlyMap<string, number>,
): CountedItem[] {
  return items
    .filter((item) => counts.has(item.id))
    .map((item) => ({ item, count: counts.get(item.id) ?? 0 }))
    .sort((a, b) => b.count - a.count);
}
