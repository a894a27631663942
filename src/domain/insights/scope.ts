import { addDays, startOfDay } from '../day';
import { isActive, type Item } from '../item/item';
import { sumOf } from '../lists';
import type { Outfit } from '../outfit/outfit';
import { isWithin, type DayRange } from './period';
import { tallyWears } from './tally';

/** What the charts and rankings count. */
export interface Scope {
  /** Null for all time. */
  range: DayRange | null;
  /**
   * For all time, the active items. For a range, copies of all that were owned or worn in it, whose
   * `loggedWears` are those of the range and whose `wearCount` is what it was at the range's end.
   */
  items: Item[];
}

export function allTime(catalog: readonly Item[]): Scope {
  return { range: null, items: catalog.filter(isActive) };
}

export function outfitsIn(history: readonly Outfit[], range: DayRange | null): readonly Outfit[] {
  return range === null ? history : history.filter(({ date }) => isWithin(date, range));
}

export function scopeOf(
  catalog: readonly Item[],
  history: readonly Outfit[],
  range: DayRange,
  timeZone: string,
): Scope {
  const { from, to } = range;
  const before = tallyWears(history.filter(({ date }) => date < from));
  const within = tallyWears(outfitsIn(history, range));
  const end = startOfDay(addDays(to, 1), timeZone);
  const items: Item[] = [];
  for (const item of catalog) {
    const loggedWears = within.get(item.id) ?? 0;
    const wornBefore = before.get(item.id) ?? 0;
    const hadCome =
      wornBefore > 0 ||
      (item.purchaseDate === null ? item.createdAt < end : item.purchaseDate <= to);
    const hadGone = !isActive(item) && (item.archivedOn ?? '') < from;
    // Imported dates can disagree, so anything that happened to it in the range settles the matter.
    const tookPart =
      loggedWears > 0 || isWithin(item.purchaseDate, range) || isWithin(item.archivedOn, range);
    if (tookPart || (hadCome && !hadGone)) {
      items.push({ ...item, loggedWears, wearCount: item.earlierWears + wornBefore + loggedWears });
    }
  }
  return { range, items };
}

/** The wears that rank an item. Earlier wears have no date, so they belong to no range. */
export function wearsIn({ range }: Pick<Scope, 'range'>): (item: Item) => number {
  return range === null ? (item) => item.wearCount : (item) => item.loggedWears;
}

export function totalLoggedWears(items: readonly Item[]): number {
  return sumOf(items, (item) => item.loggedWears);
}
