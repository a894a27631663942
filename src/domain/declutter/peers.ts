import { addDays, monthOf, type Day } from '../day';
import type { Item } from '../item/item';
import { warmthOf } from '../item/kinds';
import { bucketsOf, sumOf } from '../lists';
import type { Outfit } from '../outfit/outfit';

export const RECENT_DAYS = 30;
export const MIN_RECENT_OUTFITS = 5;
/** Peers are in use while they are worn at this part of their former rate, or more. */
const IN_USE_RATE = 1 / 2;

/** Some logged days, with each item's wears under its peer group. */
interface Stretch {
  days: number;
  wears: Map<string, Map<string, number>>;
}

/** Wears per logged day, by item id. */
type Rates = Map<string, number>;

function peerGroupOf(item: Item): string {
  return `${item.category} ${item.kind} ${warmthOf(item)}`;
}

function stretchOf(outfits: readonly Outfit[], groupsById: ReadonlyMap<string, string>): Stretch {
  const wears: Stretch['wears'] = new Map();
  for (const { itemIds } of outfits) {
    for (const id of itemIds) {
      const group = groupsById.get(id) ?? '';
      const counts = wears.get(group) ?? new Map<string, number>();
      wears.set(group, counts.set(id, (counts.get(id) ?? 0) + 1));
    }
  }
  return { days: outfits.length, wears };
}

function ratesIn(stretches: readonly Stretch[], group: string): Rates {
  const days = sumOf(stretches, (stretch) => stretch.days);
  const rates: Rates = new Map();
  for (const { wears } of stretches) {
    wears.get(group)?.forEach((count, id) => rates.set(id, (rates.get(id) ?? 0) + count / days));
  }
  return rates;
}

function totalRate(
  rates: Rates,
  part: (rate: number, id: string) => number = (rate) => rate,
): number {
  let total = 0;
  rates.forEach((rate, id) => (total += part(rate, id)));
  return total;
}

/**
 * Tests whether the likes of an item have been worn, in each of the last two months, much as they
 * were while it was. Then it was dropped, and the time of year is not why.
 */
export function hasPeersInUse(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  today: Day,
): (item: Item) => boolean {
  const groupsById = new Map(catalog.map((item) => [item.id, peerGroupOf(item)]));
  const recent = [today, addDays(today, -RECENT_DAYS)].map((last) => {
    const before = addDays(last, -RECENT_DAYS);
    return stretchOf(
      outfits.filter(({ date }) => date > before && date <= last),
      groupsById,
    );
  });
  if (recent.some(({ days }) => days < MIN_RECENT_OUTFITS)) return () => false;
  // What has lain for longer than this is offered whatever its season.
  const start = addDays(today, -2 * 365);
  const months = [
    ...bucketsOf(
      outfits.filter(({ date }) => date > start),
      ({ date }) => monthOf(date),
    ).values(),
  ].map((month) => stretchOf(month, groupsById));

  return (item) => {
    const group = peerGroupOf(item);
    const worn = months.filter(({ wears }) => wears.get(group)?.has(item.id));
    // Its first and last months may belong in part to other seasons.
    const then = ratesIn(worn.length > 2 ? worn.slice(1, -1) : worn, group);
    const groupRate = totalRate(then);
    then.delete(item.id);
    const isDescribed = warmthOf(item) !== null || item.kind !== null;
    return recent.every((stretch) => {
      const now = ratesIn([stretch], group);
      if (now.size === 0 || totalRate(now) < groupRate * IN_USE_RATE) return false;
      // A category alone cannot tell tees from sweaters, so the very same pieces must be in use.
      const carriedOn = totalRate(then, (rate, id) => Math.min(rate, now.get(id) ?? 0));
      return isDescribed || (carriedOn > 0 && carriedOn >= totalRate(then) * IN_USE_RATE);
    });
  };
}
