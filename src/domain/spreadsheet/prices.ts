import { parsePrice } from '../money';

export type DecimalMark = '.' | ',';

/** What a column shows of its decimal mark, and a price such as 1,299 that depends on it. */
export function decimalEvidence(cells: Iterable<string>): {
  mark: DecimalMark | null;
  example: string | null;
} {
  const marks = new Set<string>();
  let example: string | null = null;
  for (const cell of cells) {
    const [, mark, decimals] = /([.,])(\d+)\D*$/.exec(cell) ?? [];
    if (mark === undefined) continue;
    if (decimals?.length !== 3) marks.add(mark);
    else if (parsePrice(cell, '.') !== parsePrice(cell, ',')) example ??= cell;
  }
  return { mark: marks.size === 1 ? (marks.has(',') ? ',' : '.') : null, example };
}

/** The currencies that a sign can stand for. The first is meant unless the user keeps another. */
const SIGNS: readonly (readonly [RegExp, string])[] = [
  [/US\$/, 'USD'],
  [/CA?\$/, 'CAD'],
  [/AU?\$/, 'AUD'],
  [/NZ\$/, 'NZD'],
  [/HK\$/, 'HKD'],
  [/SG?\$/, 'SGD'],
  [/NT\$/, 'TWD'],
  [/MX\$/, 'MXN'],
  [/R\$/, 'BRL'],
  [/\$/, 'USD CAD AUD NZD SGD HKD TWD MXN ARS CLP COP'],
  [/€/, 'EUR'],
  [/£/, 'GBP EGP'],
  [/元/, 'CNY TWD'],
  [/[¥￥円]/, 'JPY CNY'],
  [/₹|\bRs\b/, 'INR PKR LKR NPR'],
  [/₩/, 'KRW'],
  [/₽/, 'RUB'],
  [/₺/, 'TRY'],
  [/₴/, 'UAH'],
  [/₪/, 'ILS'],
  [/₫/, 'VND'],
  [/₱/, 'PHP'],
  [/₦/, 'NGN'],
  [/฿/, 'THB'],
  [/zł/, 'PLN'],
  [/Kč/, 'CZK'],
  [/kr\b/, 'SEK NOK DKK ISK'],
];

const KNOWN_CODES = new Set(['CHF', ...SIGNS.flatMap(([, codes]) => codes.split(' '))]);

/** The currency that a price or a heading names, by its code or its sign. */
export function currencyIn(text: string, usual: string): string | null {
  const [, code = ''] = /(?:^|[^A-Za-z])([A-Z]{3})(?![A-Za-z])/.exec(text) ?? [];
  // Beside an amount any code counts. In a heading, three capitals may be just a word.
  if (KNOWN_CODES.has(code) || (code !== '' && parsePrice(text, '.') !== null)) return code;
  const codes = SIGNS.find(([sign]) => sign.test(text))?.[1];
  if (codes === undefined) return null;
  return codes.includes(usual) ? usual : codes.slice(0, 3);
}
