import type { Month } from '../day';
import type { Item } from '../item/item';
import type { MonthWears } from './wearHistory';
import type { WeekdayHabit } from './weekdays';

/** Wears beyond an even spread from which a pattern is worth naming. */
const HABIT_SURPLUS = 2;

export type WeekdayFinding =
  | { code: 'habit'; weekday: number; item: Item; count: number; days: number }
  | { code: 'busiest'; weekdays: number[] }
  | { code: 'even' };

export function findWeekdayPattern(habits: readonly WeekdayHabit[]): WeekdayFinding {
  const [strongest] = [...habits].sort(
    (a, b) => (b.signature?.surplus ?? 0) - (a.signature?.surplus ?? 0),
  );
  if (strongest?.signature && strongest.signature.surplus >= HABIT_SURPLUS) {
    const { weekday, days, signature } = strongest;
    return { code: 'habit', weekday, days, item: signature.item, count: signature.count };
  }
  const most = Math.max(...habits.map((habit) => habit.days));
  const weekdays = habits.filter((habit) => habit.days === most).map(({ weekday }) => weekday);
  return weekdays.length > 2 ? { code: 'even' } : { code: 'busiest', weekdays };
}

export type MonthsFinding =
  | { code: 'unworn' }
  | { code: 'spread'; wears: number }
  | { code: 'one-month' | 'peak'; wears: number; month: Month };

export function findMonthsPattern(months: readonly MonthWears[]): MonthsFinding {
  const wears = months.reduce((sum, month) => sum + month.wears, 0);
  if (wears === 0) return { code: 'unworn' };
  const most = Math.max(...months.map((month) => month.wears));
  const [peak, runnerUp] = months.filter((month) => month.wears === most);
  if (peak === undefined || runnerUp !== undefined) return { code: 'spread', wears };
  return { code: most === wears ? 'one-month' : 'peak', wears, month: peak.month };
}
