import { parse } from 'date-fns/parse';

import { addDays, type Day } from '../day';
import { plainDigits } from '../money/digits';

export type DateOrder = 'day-first' | 'month-first';

const TIME_OF_DAY = /[t\s,](?:at )?\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,?\s+/;
/** Day numbers that Excel and Sheets show for 1954 to 2064 when a cell loses its format. */
const SERIAL = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

/** Each spelling as a date-fns pattern, with `Y` for a year of two or four digits. */
const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/^\d{4} \d\d? \d\d?$/, 'yyyy M d'],
  [/^\d{8}$/, 'yyyyMMdd'],
  [/^\d{4} [a-z]+ \d\d?$/, 'yyyy MMMM d'],
  [/^\d\d? [a-z]+ (\d\d){1,2}$/, 'd MMMM Y'],
  [/^[a-z]+ \d\d? (\d\d){1,2}$/, 'MMMM d Y'],
];
const EITHER_ORDER = /^(\d\d?) (\d\d?) (?:\d\d){1,2}$/;

/** The day, month and year of a cell, in its own order and one space apart. */
function dateParts(cell: string): string {
  const bare = plainDigits(cell)
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
    .replace(/\bsept\b/, 'sep');
  return (bare.match(/\d+|[a-z\u00c0-\u024f]+/g) ?? []).join(' ');
}

/** The order that a date such as 23.04.2024 proves, or `either` for one such as 02.11.2023. */
function orderOf(parts: string): DateOrder | 'either' | null {
  const [, first, second] = (EITHER_ORDER.exec(parts) ?? []).map(Number);
  if (first === undefined || second === undefined || first === second) return null;
  if (first > 12) return second > 12 ? null : 'day-first';
  return second > 12 ? 'month-first' : 'either';
}

/** What a column shows of its order, and a date that could be read both ways, if it has one. */
export function dateEvidence(cells: Iterable<string>): {
  order: DateOrder | null;
  example: string | null;
} {
  const examples = new Map<ReturnType<typeof orderOf>, string>();
  for (const cell of cells) {
    const order = orderOf(dateParts(cell));
    if (!examples.has(order)) examples.set(order, cell);
  }
  const proven = (['day-first', 'month-first'] as const).filter((order) => examples.has(order));
  return {
    order: proven.length === 1 ? (proven[0] ?? null) : null,
    example: examples.get('either') ?? null,
  };
}

/** `order` settles only dates that could be read both ways. Two-digit years lie near `today`. */
export function parseDay(cell: string, order: DateOrder, today: Day): Day | null {
  if (SERIAL.test(cell)) return addDays(SERIAL_ZERO, parseInt(cell, 10));
  const parts = dateParts(cell);
  const proven = orderOf(parts);
  const isDayFirst = (proven === 'either' ? order : proven) === 'day-first';
  const pattern = EITHER_ORDER.test(parts)
    ? `${isDayFirst ? 'd M' : 'M d'} Y`
    : SPELLINGS.find(([shape]) => shape.test(parts))?.[1];
  if (pattern === undefined) return null;

  const year = /\d{4}$/.test(parts) ? 'yyyy' : 'yy';
  const date = parse(parts, pattern.replace('Y', year), new Date(+today.slice(0, 4), 0));
  if (!(date.getFullYear() >= 1900)) return null;
  const twoDigits = (value: number): string => String(value).padStart(2, '0');
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}
