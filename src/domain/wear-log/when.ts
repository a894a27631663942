import { daysBetween, isDay, monthOf, type Day } from '../day';
import { daysOfMonth } from '../outfit/monthGrid';
import {
  dateEvidence,
  dateParts,
  isYearNumber,
  monthNamed,
  parseDay,
  type DateOrder,
} from '../spreadsheet/dates';
import { phrasesOf } from '../spreadsheet/terms';
import { plainWords } from '../spreadsheet/words';
import type { Period } from './tally';

/** What settles a date that does not say it all. */
export interface Dating {
  order: DateOrder;
  /** Of a first date that has none. */
  year: number | null;
  today: Day;
}

const ISO = /^\d{4}-\d\d-\d\d$/;
const TWO_PARTS = /^(?:\d\d?|[a-z]+) (?:\d\d?|[a-z]+)$/;
const LEAP_YEAR = 2024;
const HALF_A_YEAR = 183;

function inYear(text: string, year: number): string {
  return text.includes('月') ? `${year} ${dateParts(text)}` : `${dateParts(text)} ${year}`;
}

const isWhole = (text: string): boolean => parseDay(text, 'day-first', `${LEAP_YEAR}`) !== null;

export function lacksYear(text: string): boolean {
  return !ISO.test(text) && TWO_PARTS.test(dateParts(text)) && isWhole(inYear(text, LEAP_YEAR));
}

export const isDate = (text: string): boolean => isWhole(text) || lacksYear(text);

/** Each date of a cell as it is written. The commas of "Friday, March 14, 2025" part nothing. */
export function datesIn(cell: string): string[] {
  if (/^[\d./-]+$/.test(cell)) return [cell];
  const texts: string[] = [];
  for (const piece of cell.split(/\s*[,;|\n、，]\s*/).filter(Boolean)) {
    const last = texts.at(-1);
    const whole = `${last}, ${piece}`;
    const goesOn =
      last !== undefined &&
      (/^(?:\d{4}(?: |$)|\d\d?:\d\d)/.test(piece) || (!/\d/.test(last) && isDate(whole)));
    if (goesOn) texts[texts.length - 1] = whole;
    else texts.push(piece);
  }
  return texts.flatMap((text) => {
    const spaced = text.split(/\s+/);
    return spaced.length > 1 && !text.includes(':') && spaced.every(isDate) ? spaced : text;
  });
}

/** Like `dateEvidence`, for dates that may lack their year. */
export function orderShown(texts: Iterable<string>): ReturnType<typeof dateEvidence> {
  const written = new Map<string, string>();
  for (const text of texts) {
    if (!ISO.test(text)) written.set(lacksYear(text) ? inYear(text, LEAP_YEAR) : text, text);
  }
  const { order, example } = dateEvidence(written.keys());
  return { order, example: written.get(example ?? '') ?? null };
}

/** A date without a year takes that of the one before it, and runs on over New Year. */
export function dayOf(text: string, before: Day | null, dating: Dating): Day | null {
  if (ISO.test(text)) return isDay(text) && text >= '1900' ? text : null;
  const { order, today } = dating;
  const whole = parseDay(text, order, today);
  const year = before === null ? dating.year : +before.slice(0, 4);
  if (whole !== null || year === null || !lacksYear(text)) return whole;
  const [last = null, same = null, next = null] = [-1, 0, 1].map((offset) =>
    parseDay(inYear(text, year + offset), order, today),
  );
  if (before === null || same === null) return same;
  const gap = daysBetween(before, same);
  if (gap < -HALF_A_YEAR && next !== null && next <= today) return next;
  return gap > HALF_A_YEAR && same > today ? last : same;
}

/** The order under which headings such as 1.3, 2.3 and 3.3 are days in a row. */
export function orderOfRun(headings: readonly string[], today: Day): DateOrder | null {
  const runs = (['day-first', 'month-first'] as const).filter((order) => {
    const days = headings.map((text) => dayOf(text, null, { order, year: LEAP_YEAR, today }) ?? '');
    return days.some((day, at) => Math.abs(daysBetween(day, days[at + 1] ?? '')) === 1);
  });
  return runs.length === 1 ? (runs[0] ?? null) : null;
}

/** A month whose year the sheet does not say. */
export const SOME_MONTH = 'month';

const AROUND_PERIOD = new RegExp(
  ` (?:${(['wears', 'total', 'of'] as const)
    .flatMap((term) => [...phrasesOf(term)])
    .sort((a, b) => b.length - a.length)
    .join('|')}|count|年|月)(?= )`,
  'g',
);

/** The month or year that a heading counts wears in: "Wears (3/2025)", "Mar-25", "2024". */
export function periodNamed(heading: string): Period | null {
  const words = ` ${plainWords(heading)} `.replace(AROUND_PERIOD, '').trim().split(' ');
  const [first = '', second, ...rest] = isYearNumber(words[0] ?? '') ? words.reverse() : words;
  const named = monthNamed(first);
  if (second === undefined) {
    if (isYearNumber(first)) return first;
    return named !== null || /^\d\d?月$/.test(heading) ? SOME_MONTH : null;
  }
  const month = named ?? Number(first);
  const year = named !== null && second.length === 2 ? `20${second}` : second;
  const isMonth = rest.length === 0 && isYearNumber(year) && month >= 1 && month <= 12;
  return isMonth ? `${year}-${String(month).padStart(2, '0')}` : null;
}

/** A workbook holds a month's heading as its first day. */
export function monthStartedBy(heading: string, today: Day): Period | null {
  const days = [parseDay(heading, 'day-first', today), parseDay(heading, 'month-first', today)];
  const first = days.find((day) => day?.endsWith('-01'));
  return first ? monthOf(first) : null;
}

export function lastDayOf(period: Period): Day {
  return period.length === 4 ? `${period}-12-31` : daysOfMonth(period).last;
}
