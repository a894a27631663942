import { currencyOfMark } from '../money/currency';
import { LONGEST_PRICE, parsePrice, plainPrice, type Price } from '../money/price';
import { isTerm } from './terms';

export type DecimalMark = '.' | ',';

export function parseSheetPrice(
  cell: string,
  mark: DecimalMark,
  currencies: readonly string[] = [],
): Price | null {
  const price = parsePrice(cell, { decimalSeparator: mark, currencies, inSheet: true });
  return price ?? (isTerm('free', cell) ? { cents: 0, currency: null } : null);
}

/** What a column shows of its decimal mark, and a price such as 1,299 that depends on it. */
export function decimalEvidence(cells: Iterable<string>): {
  mark: DecimalMark | null;
  example: string | null;
} {
  const marks = new Set<string>();
  let example: string | null = null;
  for (const cell of cells) {
    if (cell.length > LONGEST_PRICE) continue;
    const [, mark, decimals] = /([.,])(\d+)\D*$/.exec(plainPrice(cell)) ?? [];
    if (mark === undefined) continue;
    const cents = (decimalMark: DecimalMark) => parseSheetPrice(cell, decimalMark)?.cents;
    if (decimals?.length !== 3) {
      if (!marks.has(mark) && cents('.') !== undefined) marks.add(mark);
    } else if (example === null && cents('.') !== cents(',')) example = cell;
  }
  return { mark: marks.size === 1 ? (marks.has(',') ? ',' : '.') : null, example };
}

/** In a heading these are words, though they are also codes. */
const WORDS = /^(?:ALL|TOP)$/;

/** The currency that a heading such as "Price (GBP)" or "Cost€" states. */
export function currencyInHeading(heading: string, own: string): string | null {
  const words = heading.normalize('NFKC').split(/[\s()[\],:/_-]+/);
  const marks = [...words, ...words.map((word) => word.replace(/^[a-z]{4,}/i, ''))].filter(
    (mark) => !WORDS.test(mark),
  );
  const named = marks.map((mark) => currencyOfMark(mark, [own]));
  // In "Price $ (CAD)" the code says more than the sign.
  return named.find((code, at) => code === marks[at]) ?? named.find((code) => code) ?? null;
}
