import { addDays, type Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { learnHabits, type Habits } from '@/domain/suggestions/habits';
import type { SuggestionRequest } from '@/domain/suggestions/suggest';

/** A Monday. */
export const DAY = '2026-06-15';
export const NO_WISHES: SuggestionRequest = { locked: [], tagId: null, round: 0, passedOver: [] };

export function worn(daysAgo: number, itemIds: string[]): Outfit {
  return { date: addDays(DAY, -daysAgo), note: '', itemIds };
}

/** Habits as the app learns them, with each item's wears agreeing with the outfits. */
export function habitsOf(
  items: readonly Item[],
  outfits: readonly Outfit[],
  day: Day = DAY,
  timeZone?: string,
): Habits {
  const newestFirst = [...outfits].sort((a, b) => b.date.localeCompare(a.date));
  const catalog = items.map((item) => {
    const wears = newestFirst.filter(({ itemIds }) => itemIds.includes(item.id));
    const count = wears.length;
    return { ...item, loggedWears: count, wearCount: count, lastWorn: wears[0]?.date ?? null };
  });
  return learnHabits(catalog, newestFirst, day, timeZone);
}

export function idsOf(items: readonly Item[]): string[] {
  return items.map((item) => item.id).sort();
}
