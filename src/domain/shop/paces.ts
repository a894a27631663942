import { addDays, daysBetween, MS_PER_DAY, startOfDay, type Day, type Today } from '../day';
import type { Item } from '../item/item';
import type { Outfit } from '../outfit/outfit';

export const YEAR = 365;
/** Fewer logged days than this say nothing about how often a piece is worn. */
export const FEWEST_LOGGED_DAYS = 30;

/** How often an item was worn while it was there to be worn. */
export interface Pace {
  item: Item;
  wearsPerYear: number;
  /** The part of the logged days on which it was owned. */
  share: number;
  /** It joined the wardrobe while the log was running. */
  isNewcomer: boolean;
}

/** The verdict looks back one year, so that each season counts once. */
export function firstDayOfPaces(today: Day): Day {
  return addDays(today, 1 - YEAR);
}

/**
 * `outfits` are those from `firstDayOfPaces` to today, oldest first. Time is counted in logged
 * days, so that a break from logging is held against no piece.
 */
export function pacesOf(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  today: Today,
): Pace[] {
  const start = outfits[0]?.date;
  if (start === undefined) return [];
  const span = daysBetween(start, today.day) + 1;

  // Days are numbered from the first outfit.
  const loggedBefore = new Array<number>(span + 1).fill(0);
  const worn = new Map<string, { first: number; last: number; count: number }>();
  outfits.forEach(({ date, itemIds }, index) => {
    const day = daysBetween(start, date);
    loggedBefore.fill(index + 1, day + 1);
    for (const id of itemIds) {
      const known = worn.get(id);
      worn.set(id, { first: known?.first ?? day, last: day, count: (known?.count ?? 0) + 1 });
    }
  });
  const loggedUpTo = (day: number): number => loggedBefore[Math.max(0, Math.min(span, day))]!;

  const startedAt = startOfDay(start, today.timeZone);
  const loggedPerYear = (YEAR * outfits.length) / span;
  const paces: Pace[] = [];
  for (const item of catalog) {
    const wears = worn.get(item.id);
    const count = wears?.count ?? 0;
    const added = Math.floor((item.createdAt - startedAt) / MS_PER_DAY);
    // An imported log has wears from before the item was added.
    const from = item.loggedWears > count ? 0 : Math.min(added, wears?.first ?? span);
    const left = item.archivedOn === null ? span : daysBetween(start, item.archivedOn);
    const days = loggedUpTo(Math.max(left, (wears?.last ?? -1) + 1)) - loggedUpTo(from);
    if (days < FEWEST_LOGGED_DAYS) continue;
    paces.push({
      item,
      wearsPerYear: (count / days) * loggedPerYear,
      share: days / outfits.length,
      isNewcomer: from > 0,
    });
  }
  return paces;
}
