/** A calendar date, `YYYY-MM-DD`. Days sort and compare as text. */
export type Day = string;
/** `YYYY-MM` */
export type Month = string;

/** The present, as the device's clock and time zone give it. */
export interface Today {
  day: Day;
  timeZone: string;
}

export const MS_PER_DAY = 86_400_000;

/** Days since 1970-01-01. Makes no `Date`, which is too slow on Hermes to do once per wear. */
export function dayNumber(day: Day): number {
  return Date.UTC(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8, 10)) / MS_PER_DAY;
}

function dayFromNumber(days: number): Day {
  return new Date(days * MS_PER_DAY).toISOString().slice(0, 10);
}

export function isDay(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && dayFromNumber(dayNumber(text)) === text;
}

export function addDays(day: Day, count: number): Day {
  return dayFromNumber(dayNumber(day) + count);
}

export function daysBetween(earlier: Day, later: Day): number {
  return dayNumber(later) - dayNumber(earlier);
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return (((dayNumber(day) + 4) % 7) + 7) % 7;
}

export function isWeekend(weekday: number): boolean {
  return weekday === 0 || weekday === 6;
}

/** 0 is January. It also takes a day. */
export function monthOfYear(date: Month): number {
  return +date.slice(5, 7) - 1;
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7);
}

export function addMonths(month: Month, count: number): Month {
  const first = Date.UTC(+month.slice(0, 4), +month.slice(5, 7) - 1 + count, 1);
  return monthOf(dayFromNumber(first / MS_PER_DAY));
}

const dateFormats = new Map<string, Intl.DateTimeFormat>();

/** The day on which an instant falls in a time zone. */
export function dayAt(instant: number, timeZone: string): Day {
  const format =
    dateFormats.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  dateFormats.set(timeZone, format);
  return format.format(instant).replace(/^(\d+)\D(\d+)\D(\d+)$/, '$3-$1-$2');
}

const QUARTER_HOUR = 900_000;

/** The first instant of a day. Comparing with it spares converting every timestamp to a day. */
export function startOfDay(day: Day, timeZone: string): number {
  const utcMidnight = dayNumber(day) * MS_PER_DAY;
  // Every zone's offset is a whole number of quarter hours, less than 16 hours either way.
  let [before, within] = [-64, 64];
  while (within - before > 1) {
    const middle = (before + within) >> 1;
    if (dayAt(utcMidnight + middle * QUARTER_HOUR, timeZone) < day) before = middle;
    else within = middle;
  }
  return utcMidnight + within * QUARTER_HOUR;
}
