import fc from 'fast-check';

import { createFormat } from '@/domain/format';
import { costPerWear } from '@/domain/item/item';
import { CURRENCY_CODES } from '@/domain/money/currency';
import { MAX_PRICE_CENTS, parsePrice, priceText } from '@/domain/money/price';
import { parseSheetPrice } from '@/domain/spreadsheet/prices';

const centsOf = (text: string, decimalSeparator: string) =>
  parsePrice(text, { decimalSeparator, currencies: [] })?.cents ?? null;

test.each([
  ['12.5', 1250],
  ['12,50', 1250],
  ['16,55', 1655],
  ['1,299.00', 129_900],
  ['1.299,00', 129_900],
  ['1 299,00 €', 129_900],
  ['CHF 1’299.50', 129_950],
  ['1,00,000', 10_000_000],
  ['1.000.000', 100_000_000],
  ['$ 40', 4000],
  ['R$40', 4000],
  ['¥6000', 600_000],
  ['0', 0],
  ['.5', 50],
  [' 40. ', 4000],
  ['1.005,005', 100_501],
  ['0.285', 29],
  ['$.50', 50],
  ['Rs.500', 50_000],
  ['kr. 1 299,50', 129_950],
  ['۴۵', 4500],
  ['٤٥٫٥', 4550],
  ['١٬٢٩٩', 129_900],
  ['४५', 4500],
  ['𝟜𝟝', 4500],
  ['６０００', 600_000],
  ['￥１２．５', 1250],
])('%s is %d hundredths in any locale', (text, cents) => {
  expect([centsOf(text, '.'), centsOf(text, ',')]).toEqual([cents, cents]);
});

test('1,299 follows the locale', () => {
  expect(centsOf('1,299', '.')).toBe(129_900);
  expect(centsOf('1,299', ',')).toBe(130);
  expect(centsOf('1.299', ',')).toBe(129_900);
});

test.each([
  'abc',
  '',
  '$',
  '.',
  '-5',
  '1e3',
  '12abc',
  '1,2,3',
  '1.2.3',
  '12 50',
  '1,23.45',
  '4 0',
  '0x10',
  '1.23456',
  'free',
  '10²',
  '50¢',
  'TBD 5',
  '20 all',
  '$-5',
  '€40 USD',
  '$5 or $6',
])('"%s" is an error, never a zero', (text) => expect(centsOf(text, '.')).toBeNull());

test.each([
  ['40', 'USD', null],
  ['€40', 'USD', 'EUR'],
  ['40 €', 'USD', 'EUR'],
  ['$ 40', 'JPY', 'USD'],
  ['$40', 'CAD', 'CAD'],
  ['US$40', 'CAD', 'USD'],
  ['$40 AUD', 'CAD', 'AUD'],
  ['AUD 40 $', 'CAD', 'AUD'],
  ['¥40', 'USD', 'JPY'],
  ['￥40', 'CNY', 'CNY'],
  ['40 kr.', 'DKK', 'DKK'],
  ['40 kr', 'EUR', 'SEK'],
  ['40 chf', 'EUR', 'CHF'],
  ['KES40', 'EUR', 'KES'],
  ['40 Kč', 'EUR', 'CZK'],
])('%s for a user with %s is in %s', (text, own, currency) => {
  expect(parsePrice(text, { decimalSeparator: '.', currencies: [own] })).toEqual({
    cents: 4000,
    currency,
  });
});

test('an amount in any currency reads back as the app shows it', () => {
  const format = createFormat('en-US');
  for (const currency of CURRENCY_CODES) {
    const context = { decimalSeparator: '.', currencies: [currency] };
    expect(parsePrice(format.money(4000, currency), context)).toEqual({ cents: 4000, currency });
  }
});

test.each([
  ['Free', 0],
  ['4.55E+01', 4550],
  ['1,2e3', 120_000],
  ['1.005E0', 101],
  ['19.989999999999998', 1999],
])('in a spreadsheet, %s is %d hundredths', (text, cents) => {
  expect(parseSheetPrice(text, '.')?.cents).toBe(cents);
});

test('a price among any number of spaces is read, and one split by them is refused', () => {
  const spaces = ' '.repeat(2 ** 20);
  expect(centsOf(`${spaces}5${spaces}`, '.')).toBe(500);
  expect(centsOf(`1${spaces}x`, '.')).toBeNull();
});

test('a stored price survives being shown and read again', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE_CENTS }),
      fc.constantFrom('.', ','),
      (cents, mark) => {
        expect(centsOf(priceText(cents, mark), mark)).toBe(cents);
      },
    ),
  );
});

test('no minor unit: 6000 yen worn 3 times is ¥2,000', () => {
  const cost = costPerWear({ priceCents: 600_000, wearCount: 3 });
  expect(createFormat('en-US').money(cost!, 'JPY')).toBe('¥2,000');
});

test('cost per wear is the full price before any wear, and absent without a price', () => {
  expect(costPerWear({ priceCents: 6000, wearCount: 0 })).toBe(6000);
  expect(costPerWear({ priceCents: 1000, wearCount: 3 })).toBe(333);
  expect(costPerWear({ priceCents: null, wearCount: 3 })).toBeNull();
});

test('money, dates and currency names follow the locale', () => {
  const german = createFormat('de-DE');
  expect(german.money(129_900, 'EUR')).toBe('1.299,00\u00a0€');
  expect(german.day('2020-10-07')).toBe('7. Okt. 2020');
  expect(createFormat('en-US').currencyName('JPY')).toBe('Japanese yen');
  expect(createFormat('en-US').currencyName('EUR')).toBe('euros');
});
