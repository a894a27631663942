import {
  addDays,
  dayAt,
  dayNumber,
  daysBetween,
  MS_PER_DAY,
  startOfDay,
  type Day,
  type Today,
} from '../day';
import { newSince, unwornState, type Item } from '../item/item';

export const IDLE_DAYS = 90;

/** Tests for a last wear `days` or more days ago or, with none logged, an item that old. */
export function unwornFor(days: number, today: Today): (item: Item) => boolean {
  const lastDay = addDays(today.day, -days);
  const createdBefore = startOfDay(addDays(lastDay, 1), today.timeZone);
  return (item) =>
    item.lastWorn === null ? item.createdAt < createdBefore : item.lastWorn <= lastDay;
}

/** The day of the last logged wear, or else the day the item was added. */
export function unwornSince(item: Item, today: Today): Day {
  return item.lastWorn ?? dayAt(item.createdAt, today.timeZone);
}

export interface Span {
  unit: 'day' | 'month' | 'year';
  count: number;
}

/** How long an item has lain, in the largest unit that does not hide much. */
export function unwornSpan(item: Item, today: Today): Span {
  const days = daysBetween(unwornSince(item, today), today.day);
  if (days < 90) return { unit: 'day', count: days };
  const years = days / 365.25;
  if (years < 2) return { unit: 'month', count: Math.round(years * 12) };
  return { unit: 'year', count: Math.floor(years) };
}

export function longestUnwornFirst(items: readonly Item[]): Item[] {
  return items
    .map((item) => ({
      item,
      since: item.lastWorn === null ? item.createdAt : dayNumber(item.lastWorn) * MS_PER_DAY,
    }))
    .sort((a, b) => a.since - b.since)
    .map(({ item }) => item);
}

export function idleItems(items: readonly Item[], today: Today): Item[] {
  return longestUnwornFirst(items.filter(unwornFor(IDLE_DAYS, today)));
}

export function recentlyWornItems(items: readonly Item[], today: Today): Item[] {
  const lastIdleDay = addDays(today.day, -IDLE_DAYS);
  return items.filter((item) => item.lastWorn !== null && item.lastWorn > lastIdleDay);
}

export function unwornItems(
  items: readonly Item[],
  state: 'new' | 'never-worn',
  today: Today,
): Item[] {
  const since = newSince(today);
  return items.filter((item) => unwornState(item, since) === state);
}
