import type { Month } from '../day';
import type { Category, Color } from '../item/choices';
import type { Item } from '../item/item';
import { bucketsOf, sumOf } from '../lists';
import type { Group } from './breakdown';
import { totalLoggedWears, wearsIn, type Scope } from './scope';
import type { ColorKey, Share } from './shares';
import type { MonthWears } from './wearHistory';
import type { WeekdayHabit } from './weekdays';

// What is worth a sentence. Each gives null when the figures are too few or too even to say much.

const ENOUGH_WEARS = 20;
const ENOUGH_TO_LEAD = 3;

/** The entry with the highest count, unless that is low or shared. */
export function clearLeader<T>(entries: readonly T[], countOf: (entry: T) => number): T | null {
  const most = entries.reduce((max, entry) => Math.max(max, countOf(entry)), ENOUGH_TO_LEAD);
  const [leader = null, rival] = entries.filter((entry) => countOf(entry) === most);
  return rival === undefined ? leader : null;
}

export function namedColors(shares: readonly Share<ColorKey>[]): Share<Color>[] {
  return shares.filter((share): share is Share<Color> => share.key !== 'none');
}

/** The color worn most beyond its part of the wardrobe: by five points and a quarter, at least. */
export function findFavoredColor(shares: readonly Share<ColorKey>[]): Share<Color> | null {
  if (sumOf(shares, ({ wears }) => wears) < ENOUGH_WEARS) return null;
  const surplus = (share: Share): number => share.wearShare - share.itemShare;
  const favored = namedColors(shares).filter(
    (share) => surplus(share) >= Math.max(0.05, share.itemShare / 4),
  );
  return favored.sort((a, b) => surplus(b) - surplus(a))[0] ?? null;
}

export interface RestingCategory {
  category: Category;
  unworn: number;
  owned: number;
}

/** The category with the most unworn items. Its wear share would only say that everyone wears shoes. */
export function findRestingCategory(scope: Scope): RestingCategory | null {
  if (totalLoggedWears(scope.items) < ENOUGH_WEARS) return null;
  const wearsOf = wearsIn(scope);
  const categories = [...bucketsOf(scope.items, (item) => item.category)].map(
    ([category, items]) => ({
      category,
      unworn: items.filter((item) => wearsOf(item) === 0).length,
      owned: items.length,
    }),
  );
  return categories.length > 1 ? clearLeader(categories, ({ unworn }) => unworn) : null;
}

/** The named group with the lowest cost per wear, if it is several items and well worn. */
export function findBestValueGroup(groups: readonly Group[]): Group | null {
  const [best, next] = groups
    .filter(({ key, costPerWear }) => key !== '' && costPerWear !== null)
    .sort((a, b) => (a.costPerWear ?? 0) - (b.costPerWear ?? 0));
  if (!best || !next || best.costPerWear === next.costPerWear) return null;
  return best.items.length > 1 && best.wears >= ENOUGH_WEARS / 2 ? best : null;
}

export type WeekdayFinding =
  | { code: 'habit'; weekday: number; item: Item; count: number; days: number }
  | { code: 'busiest'; weekdays: number[] };

/** Worn on a third of those days, and three standard deviations more often than chance gives. */
function isHabit({ days, signature }: WeekdayHabit): boolean {
  if (signature === null) return false;
  const { count, surplus } = signature;
  return count >= Math.max(ENOUGH_TO_LEAD, days / 3) && surplus >= 3 * Math.sqrt(count - surplus);
}

export function findWeekdayPattern(habits: readonly WeekdayHabit[]): WeekdayFinding | null {
  const [strongest] = habits
    .filter(isHabit)
    .sort((a, b) => (b.signature?.surplus ?? 0) - (a.signature?.surplus ?? 0));
  if (strongest?.signature) {
    const { weekday, days, signature } = strongest;
    return { code: 'habit', weekday, days, item: signature.item, count: signature.count };
  }
  const most = Math.max(...habits.map((habit) => habit.days));
  const weekdays = habits.filter(({ days }) => days > most / 2).map(({ weekday }) => weekday);
  return most >= ENOUGH_TO_LEAD && weekdays.length <= 2 ? { code: 'busiest', weekdays } : null;
}

export type MonthsFinding =
  | { code: 'unworn' }
  | { code: 'spread'; wears: number }
  | { code: 'one-month' | 'peak'; wears: number; month: Month };

export function findMonthsPattern(months: readonly MonthWears[]): MonthsFinding {
  const wears = sumOf(months, (month) => month.wears);
  if (wears === 0) return { code: 'unworn' };
  const most = Math.max(...months.map((month) => month.wears));
  const [peak, runnerUp] = months.filter((month) => month.wears === most);
  if (peak === undefined || runnerUp !== undefined) return { code: 'spread', wears };
  return { code: most === wears ? 'one-month' : 'peak', wears, month: peak.month };
}
