import { addDays, isDay, type Day } from '../day';
import { plainDigits } from '../money/digits';
import { foldForSearch } from '../text';
import { LANGUAGES } from './languages';
import { plainWords, wordList } from './words';

export type DateOrder = 'day-first' | 'month-first';

const TIME_OF_DAY = /[t\s,](?:at )?\d{1,2}:\d\d.*$/;
/** As in "9th of May", "1er mai", "9 de mayo" and "sexta-feira". */
const FILLER = /^(?:st|nd|rd|th|of|er|o|del?|den|le|feira)$/;
const WEEKDAYS = LANGUAGES.flatMap(({ weekdays }) => wordList(weekdays));
/** Day numbers that Excel and Sheets show for 1954 to 2064 when a cell loses its format. */
const SERIAL = /^[2-5]\d{4}(?:[.,]\d+)?$/;
const SERIAL_ZERO = '1899-12-30';

/** Each spelling, with the order of its year, month and day. */
const SPELLINGS: readonly (readonly [RegExp, string])[] = [
  [/^\d{4} (?:\d\d?|[a-z]+) \d\d?$/, 'ymd'],
  [/^\d\d? [a-z]+ (?:\d\d){1,2}$/, 'dmy'],
  [/^[a-z]+ \d\d? (?:\d\d){1,2}$/, 'mdy'],
];
const EITHER_ORDER = /^(\d\d?) (\d\d?) (?:\d\d){1,2}$/;

/** Each month under its names and their starts. "Jui" could be two, so it is null. */
function monthsByName(): Map<string, number | null> {
  const known = new Map<string, number | null>();
  for (const { months } of LANGUAGES) {
    months.split(',').forEach((names, index) => {
      for (const name of wordList(names)) {
        for (let length = /^[a-z]/.test(name) ? 3 : name.length; length <= name.length; length++) {
          const start = name.slice(0, length);
          known.set(start, known.has(start) && known.get(start) !== index + 1 ? null : index + 1);
        }
      }
    });
  }
  return known;
}
const MONTHS = monthsByName();

/** From 1 to 12, for a month's name or its short form. */
export function monthNamed(word: string): number | null {
  return MONTHS.get(plainWords(word)) ?? null;
}

export function isYearNumber(word: string): boolean {
  return /^(?:19|20)\d\d$/.test(word);
}

/** The day, month and year of a cell, in its own order and one space apart. */
export function dateParts(cell: string): string {
  const bare = foldForSearch(plainDigits(cell))
    .replace(TIME_OF_DAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const parts = (bare.match(/\d+|[a-z]+/g) ?? []).filter((part) => !FILLER.test(part));
  const [first = '', ...rest] = parts;
  // "Mar" is March, unless a whole date follows: then it is a Spanish Tuesday.
  const isWeekday =
    /^[a-z]{2}/.test(first) &&
    (rest.length === 3 || !MONTHS.has(first)) &&
    WEEKDAYS.some((weekday) => weekday.startsWith(first));
  return (isWeekday ? rest : parts).join(' ');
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
  const numeric = isDayFirst ? 'dmy' : 'mdy';
  const places = EITHER_ORDER.test(parts)
    ? numeric
    : SPELLINGS.find(([shape]) => shape.test(parts))?.[1];
  if (places === undefined) return null;

  const given = parts.split(' ');
  const [year = '', month = '', date = ''] = [...'ymd'].map((part) => given[places.indexOf(part)]);
  const century = year.length === 2 ? Math.round((+today.slice(0, 4) - +year) / 100) * 100 : 0;
  const monthNumber = String(MONTHS.get(month) ?? month);
  const day = `${century + +year}-${monthNumber.padStart(2, '0')}-${date.padStart(2, '0')}`;
  return isDay(day) && day >= '1900' ? day : null;
}
