import { addDays, type Day } from '../day';
import type { Warmth } from '../item/choices';
import type { Item } from '../item/item';
import { warmthOf } from '../item/kinds';
import { idsOf, itemsWithIds, type ItemsById } from '../item/lookup';
import type { Outfit } from '../outfit/outfit';
import type { StoragePlace } from './places';

/** Things are put away as their season ends, so its last weeks must not call them back. */
const SETTLING_DAYS = 60;
const SNOOZE_DAYS = 30;
const YEAR_DAYS = 365;
/** How far each sign looks: ahead from a year ago, or back from today. */
const SIGN_DAYS = 14;
const DAYS_FOR_A_SIGN = 3;

/** The day on which "Not yet" was last said, by the place's key. */
export type Snoozes = readonly (readonly [key: string, day: Day])[];

export type SeasonSign = 'worn-a-year-ago' | 'warm' | 'light';

/** The first day of the log that `seasonSign` reads. */
export function evidenceStart(today: Day): Day {
  return addDays(today, -YEAR_DAYS);
}

function settledItems({ items }: StoragePlace, today: Day): Item[] {
  const latest = addDays(today, -SETTLING_DAYS);
  return items.filter(({ awaySince }) => (awaySince ?? '') <= latest);
}

/** Whether the log is worth reading for this place. */
export function mayBeDue(place: StoragePlace, snoozes: Snoozes, today: Day): boolean {
  const expired = addDays(today, -SNOOZE_DAYS);
  return (
    !snoozes.some(([key, day]) => key === place.key && day > expired) &&
    settledItems(place, today).length * 2 > place.items.length
  );
}

/** A T-shirt under a sweater is a warm day. */
function warmthOfDay(pieces: readonly Item[]): Warmth {
  const warmths = pieces.map(warmthOf);
  if (warmths.includes('warm')) return 'warm';
  return warmths.includes('light') ? 'light' : 'medium';
}

/** What in the log says that a place's season has come, if anything does. */
export function seasonSign(
  place: StoragePlace,
  itemsById: ItemsById,
  outfits: readonly Pick<Outfit, 'date' | 'itemIds'>[],
  today: Day,
): SeasonSign | null {
  const between = (from: Day, before: Day): typeof outfits =>
    outfits.filter(({ date }) => date >= from && date < before);
  const stored = settledItems(place, today);
  const storedIds = new Set(idsOf(stored));
  const yearAgo = evidenceStart(today);
  const wornThen = between(yearAgo, addDays(yearAgo, SIGN_DAYS)).filter(({ itemIds }) =>
    itemIds.some((id) => storedIds.has(id)),
  );
  if (wornThen.length >= DAYS_FOR_A_SIGN) return 'worn-a-year-ago';

  // Without a year of history: the user has begun to dress like what is in there.
  const countOf = (warmth: Warmth): number =>
    stored.filter((item) => warmthOf(item) === warmth).length;
  const warmth = countOf('warm') > countOf('light') ? 'warm' : 'light';
  if (countOf(warmth) * 2 < Math.max(1, stored.length)) return null;
  const daysLikeIt = (span: typeof outfits): number =>
    span.filter(({ itemIds }) => warmthOfDay(itemsWithIds(itemsById, itemIds)) === warmth).length;
  const storedOn =
    stored
      .map(({ awaySince }) => awaySince ?? '')
      .sort()
      .at(-1) ?? '';
  const latelyStart = addDays(today, 1 - SIGN_DAYS);
  const [earlier, lately] = [
    between(storedOn, latelyStart),
    between(latelyStart, addDays(today, 1)),
  ];
  const usualShare = daysLikeIt(earlier) / Math.max(1, earlier.length);
  const neededShare = Math.max(1 / 2, 2 * usualShare);
  return daysLikeIt(lately) >= Math.max(DAYS_FOR_A_SIGN, neededShare * lately.length)
    ? warmth
    : null;
}
