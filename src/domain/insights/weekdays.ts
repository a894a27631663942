import { weekdayOf } from '../day';
import type { Item } from '../item/item';
import { indexById } from '../item/lookup';
import type { Outfit } from '../outfit/outfit';
import { rankByCount, type CountedItem } from './rankings';
import { tallyWears } from './tally';

export interface WeekdayHabit {
  /** 0 is Sunday. */
  weekday: number;
  days: number;
  /** The item most typical of this weekday, and its wears beyond an even spread. */
  signature: (CountedItem & { surplus: number }) | null;
}

/** Seven entries, starting with the locale's first day of the week. */
export function weekdayHabits(
  items: readonly Item[],
  outfits: readonly Outfit[],
  firstWeekday: number,
): WeekdayHabit[] {
  const itemsById = indexById(items);
  const byWeekday = Array.from({ length: 7 }, (): Outfit[] => []);
  for (const outfit of outfits) byWeekday[weekdayOf(outfit.date)]?.push(outfit);

  const habits = byWeekday.map((worn, weekday) => {
    const habit: WeekdayHabit = { weekday, days: worn.length, signature: null };
    // Plain counts would name the same everyday shoes for all seven days.
    tallyWears(worn).forEach((count, id) => {
      const item = itemsById.get(id);
      if (item === undefined) return;
      const surplus = (count * outfits.length - item.loggedWears * worn.length) / outfits.length;
      if (surplus > (habit.signature?.surplus ?? -Infinity)) {
        habit.signature = { item, count, surplus };
      }
    });
    return habit;
  });
  return [...habits.slice(firstWeekday), ...habits.slice(0, firstWeekday)];
}

export function wornOnWeekday(
  items: readonly Item[],
  outfits: readonly Outfit[],
  weekday: number,
): CountedItem[] {
  return rankByCount(items, tallyWears(outfits.filter(({ date }) => weekdayOf(date) === weekday)));
}
