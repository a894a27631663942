import { costPerWear, isActive, type Item } from '../item/item';
import { compareCodes } from '../text';
import { wearsIn, type Scope } from './scope';
import { pricedIn } from './value';

export interface CountedItem {
  item: Item;
  count: number;
}

/** The items worn at least once, most worn first. Of equals, the one worn more lately leads. */
export function wearRanking(scope: Scope): Item[] {
  const wearsOf = wearsIn(scope);
  return scope.items
    .filter((item) => wearsOf(item) > 0)
    .map((item) => ({ item, wears: wearsOf(item), last: item.lastWorn ?? '' }))
    .sort((a, b) => b.wears - a.wears || compareCodes(b.last, a.last))
    .map(({ item }) => item);
}

/** The items priced in one currency, cheapest per wear first. Of equals, the more worn leads. */
export function costRanking(items: readonly Item[], currency: string): Item[] {
  return pricedIn(items, currency)
    .map((item) => ({ item, cost: costPerWear(item) ?? 0 }))
    .sort((a, b) => a.cost - b.cost || b.item.wearCount - a.item.wearCount)
    .map(({ item }) => item);
}

/** A ranking from each end. The poor end says what to wear or let go, so it is all active items. */
export interface Ends {
  first: Item[];
  last: Item[];
}

export function wearEnds(scope: Scope): Ends {
  const ranking = wearRanking(scope);
  return { first: ranking, last: ranking.filter(isActive).reverse() };
}

/** A cheap item is not good value until it is worn. A range ranks only what was worn in it. */
export function costEnds({ range, items }: Scope, currency: string): Ends {
  const ranking = costRanking(
    range ? items.filter((item) => item.loggedWears > 0) : items,
    currency,
  );
  return {
    first: ranking.filter((item) => item.wearCount > 0),
    last: ranking.filter(isActive).reverse(),
  };
}

/** Up to `count` from each end. No item is in both. */
export function podiums({ first, last }: Ends, count: number): Ends {
  const ranked = new Set([...first.slice(0, 2 * count), ...last.slice(0, 2 * count)]).size;
  const best = first.slice(0, count).filter((item, rank) => rank < ranked / 2 || !isActive(item));
  return { first: best, last: last.slice(0, count).filter((item) => !best.includes(item)) };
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
