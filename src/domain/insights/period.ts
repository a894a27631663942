import { addDays, isDay, type Day } from '../day';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

/**
 * Text, so that an address can hold it: `all`, the last `90d` or `365d`, a year such as `2026`, or
 * two days as `2026-03-01_2026-05-31`.
 */
export type Period = string;

export const ALL_TIME = 'all';
const LAST_DAYS = new Map([
  ['90d', 90],
  ['365d', 365],
]);

export function isYear(text: string): boolean {
  return /^[12]\d{3}$/.test(text);
}

export function yearRange(year: string): DayRange {
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** A date field reports the year 0020 on the way to 2026. */
export function isPeriodDay(text: string | null): text is Day {
  return text !== null && isYear(text.slice(0, 4)) && isDay(text);
}

/** The days may come in either order. */
export function periodBetween(one: Day, other: Day): Period {
  return [one, other].sort().join('_');
}

/** Null for all time, and for text that names no period. */
export function rangeOf(period: Period, today: Day): DayRange | null {
  const days = LAST_DAYS.get(period);
  if (days !== undefined) return { from: addDays(today, 1 - days), to: today };
  if (isYear(period)) return yearRange(period);
  const [from = '', to = ''] = period.split('_');
  return isPeriodDay(from) && isPeriodDay(to) && from <= to ? { from, to } : null;
}

export function isWithin(day: Day | null, { from, to }: DayRange): boolean {
  return day !== null && day >= from && day <= to;
}
