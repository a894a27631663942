import { dayNumber, MS_PER_DAY, type Day, type Month } from './day';

const DAY_STYLES = {
  /** Jan 6 */
  short: { month: 'short', day: 'numeric' },
  /** Jan 6, 2027 */
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  /** Wednesday, January 6 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Wednesday, January 6, 2027 */
  full: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
} as const;

const MONTH_STYLES = {
  /** J */
  narrow: { month: 'narrow' },
  /** Jan */
  short: { month: 'short' },
  /** January */
  name: { month: 'long' },
  /** January 2027 */
  full: { year: 'numeric', month: 'long' },
} as const;

const A_SUNDAY = dayNumber('2023-01-01');

/** Dates, numbers and money as one locale writes them. */
export interface Format {
  day(day: Day, style?: keyof typeof DAY_STYLES): string;
  month(month: Month, style?: keyof typeof MONTH_STYLES): string;
  /** 0 is Sunday. */
  weekday(weekday: number, style?: 'long' | 'short' | 'narrow'): string;
  money(cents: number, currency: string): string;
  /** "Japanese yen" */
  currencyName(currency: string): string;
  number(value: number): string;
  /** Takes a share from 0 to 1. */
  percent(share: number): string;
  /** The order of names, with numbers by their value. */
  compare: (a: string, b: string) => number;
}

/** Numbers follow `locale`, since they are typed its way too. What has words follows `words`. */
export function createFormat(locale: string, words = locale): Format {
  // Making an Intl formatter costs far more than using one.
  const formatters = new Map<string, Intl.DateTimeFormat | Intl.NumberFormat>();
  const formatWith = <Options>(
    Formatter: new (locale: string, options: Options) => Intl.DateTimeFormat | Intl.NumberFormat,
    tag: string,
    options: Options,
    value: number,
  ): string => {
    const key = JSON.stringify(options);
    const formatter = formatters.get(key) ?? new Formatter(tag, options);
    formatters.set(key, formatter);
    return formatter.format(value);
  };
  const date = (days: number, options: Intl.DateTimeFormatOptions): string =>
    formatWith<Intl.DateTimeFormatOptions>(
      Intl.DateTimeFormat,
      words,
      { ...options, timeZone: 'UTC', calendar: 'gregory' },
      days * MS_PER_DAY,
    );
  const number = (value: number, options: Intl.NumberFormatOptions, tag = locale): string =>
    formatWith<Intl.NumberFormatOptions>(Intl.NumberFormat, tag, options, value);

  let collator: Intl.Collator | undefined;

  return {
    compare: (a, b) => (collator ??= new Intl.Collator(locale, { numeric: true })).compare(a, b),
    day: (day, style = 'medium') => date(dayNumber(day), DAY_STYLES[style]),
    month: (month, style = 'full') => date(dayNumber(`${month}-01`), MONTH_STYLES[style]),
    weekday: (weekday, style = 'long') => date(A_SUNDAY + weekday, { weekday: style }),
    money: (cents, currency) => number(cents / 100, { style: 'currency', currency }),
    // Hermes has no `Intl.DisplayNames`, so this takes the name out of an amount.
    currencyName: (currency) =>
      number(2, { style: 'currency', currency, currencyDisplay: 'name' }, words)
        .replace(/2([.,]0+)?/, '')
        .trim(),
    number: (value) => number(value, {}),
    percent: (share) => number(share, { style: 'percent' }),
  };
}
