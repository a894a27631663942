import { addDays, addMonths, daysBetween, weekdayOf, type Day, type Month } from '../day';

export function daysOfMonth(month: Month): { first: Day; last: Day } {
  return { first: `${month}-01`, last: addDays(`${addMonths(month, 1)}-01`, -1) };
}

/** Rows of seven. Null stands for a day of the month before or after. 0 is Sunday. */
export function weeksOf(month: Month, firstWeekday: number): (Day | null)[][] {
  const { first, last } = daysOfMonth(month);
  const blanks = (weekdayOf(first) - firstWeekday + 7) % 7;
  const length = daysBetween(first, last) + 1;
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, column) => {
      const index = week * 7 + column - blanks;
      return index >= 0 && index < length ? addDays(first, index) : null;
    }),
  );
}
