export const MAX_PRICE_CENTS = 100_000_000;

const CURRENCY_MARK = /(?:[A-Z]{0,2}[$¢£¤¥₠-₿฿￥円元]|[A-Z]{3}|kr\.?|zł|Kč|Rs\.?)/.source;
const MARKED_AMOUNT = new RegExp(
  `^(?:${CURRENCY_MARK}\\s*([\\d.,'’\\s]+)|([\\d.,'’\\s]+?)\\s*${CURRENCY_MARK}?)$`,
);
/** Digits in groups of three, or India's groups of two before the last three. */
const GROUPED_DIGITS = /^[1-9]\d{0,2}(?:([.,'’\s])\d{3}(?:\1\d{3})*|(?:,\d\d)+,\d{3})$/;

/**
 * Reads a price as people type it and gives hundredths, or null when it is not one.
 * The locale's separator only settles amounts such as `1,299`.
 */
export function parsePrice(text: string, decimalSeparator: string): number | null {
  const marked = MARKED_AMOUNT.exec(text.trim());
  const amount = marked?.[1] ?? marked?.[2];
  if (amount === undefined || !/\d/.test(amount)) return null;

  const [, beforeMark = '', mark, decimals = ''] = /^(.*)([.,])(\d*)$/.exec(amount) ?? [];
  const endsInGroup =
    mark === undefined ||
    beforeMark.includes(mark) ||
    (mark !== decimalSeparator && GROUPED_DIGITS.test(amount));
  const whole = endsInGroup ? amount : beforeMark;
  const fraction = endsInGroup ? '' : decimals;
  if (fraction.length > 3 || !(/^\d*$/.test(whole) || GROUPED_DIGITS.test(whole))) return null;

  const thousandths = Number(whole.replace(/\D/g, '')) * 1000 + Number(fraction.padEnd(3, '0'));
  return Math.round(thousandths / 10);
}

/** A stored price as its field shows it. `parsePrice` reads it back unchanged. */
export function priceText(cents: number, decimalSeparator: string): string {
  if (cents % 100 === 0) return String(cents / 100);
  return (cents / 100).toFixed(2).replace('.', decimalSeparator === ',' ? ',' : '.');
}
