import { currencyOfMark } from './currency';
import { plainDigits } from './digits';

export const MAX_PRICE_CENTS = 100_000_000;
/** Longer text is no price, which also bounds the work of the patterns below. */
export const LONGEST_PRICE = 60;

export interface Price {
  cents: number;
  /** Null for a bare amount. */
  currency: string | null;
}

export interface PriceContext {
  /** Settles only amounts such as `1,299`. */
  decimalSeparator: string;
  /** What a shared sign such as `$` may mean, the likeliest first. */
  currencies: readonly string[];
  /** A spreadsheet may also hold an exponent, or all the decimals of a formula. */
  inSheet?: boolean;
}

const FULL_WIDTH = /[！-～]/g;
const FULL_WIDTH_OFFSET = 0xfee0;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
/** What stands before an amount, the amount, and what stands after it. */
const MARKED_AMOUNT = /^([a-zа-я]+\.\s*|[^\d.,]*)([.,]?\d(?:.*\d)?[.,]?)(\D*)$/i;
/** Digits in groups of three, or India's groups of two before the last three. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:([.,'’\s])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;
const EXPONENT = /^(\d+(?:[.,]\d+)?)e([+-]?\d{1,3})$/i;

/** A price in the digits, signs and separators of an English keyboard. */
export function plainPrice(text: string): string {
  if (!/[^ -~]/.test(text)) return text.trim();
  return plainDigits(text)
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(DIRECTION_MARKS, '')
    .replaceAll('٫', '.')
    .replaceAll('٬', "'")
    .trim();
}

/** Moves the point in the text, since multiplying would round 1.005 down. */
function hundredths(decimal: string, exponent = 0): number {
  return Math.round(Number(`${decimal}e${exponent + 2}`));
}

function parseAmount(amount: string, { decimalSeparator, inSheet }: PriceContext): number | null {
  const scientific = inSheet && EXPONENT.exec(amount);
  if (scientific) return hundredths(scientific[1]?.replace(',', '.') ?? '', Number(scientific[2]));

  const [, beforeMark = '', mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  const endsInGroup =
    mark === undefined ||
    beforeMark.includes(mark) ||
    (mark !== markOf(decimalSeparator) && GROUPED_DIGITS.test(amount));
  const whole = endsInGroup ? amount : beforeMark;
  const fraction = endsInGroup ? '' : decimals;
  if (fraction.length > 3 && !inSheet) return null;
  if (!/^\d*$/.test(whole) && !GROUPED_DIGITS.test(whole)) return null;
  return hundredths(`0${whole.replace(/\D/g, '')}.${fraction}`);
}

/** Reads a price as people type it, or gives null when it is not one. */
export function parsePrice(text: string, context: PriceContext): Price | null {
  const trimmed = text.trim();
  if (trimmed.length > LONGEST_PRICE) return null;
  const [, before = '', amount, after = ''] = MARKED_AMOUNT.exec(plainPrice(trimmed)) ?? [];
  const cents = amount === undefined ? null : parseAmount(amount, context);
  if (cents === null) return null;
  const marks = [before, after].map((mark) => mark.replace(/\s/g, '')).filter(Boolean);
  if (marks.length === 0) return { cents, currency: null };
  // In "$40 CAD" one mark settles the other. Marks that disagree make no price.
  const currency = marks
    .map((mark) => currencyOfMark(mark, context.currencies))
    .find((one) => one !== null && marks.every((mark) => currencyOfMark(mark, [one]) === one));
  return currency ? { cents, currency } : null;
}

export function markOf(decimalSeparator: string): '.' | ',' {
  return decimalSeparator === ',' ? ',' : '.';
}

/** A stored price as its field shows it. `parsePrice` reads it back unchanged. */
export function priceText(cents: number, decimalSeparator: string): string {
  if (cents % 100 === 0) return String(cents / 100);
  return (cents / 100).toFixed(2).replace('.', markOf(decimalSeparator));
}
