import fc from 'fast-check';

import { createFormat } from '@/domain/format';
import { costPerWear } from '@/domain/item';
import { MAX_PRICE_CENTS, parsePrice, priceText } from '@/domain/money';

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
])('%s is %d hundredths in any locale', (text, cents) => {
  expect([parsePrice(text, '.'), parsePrice(text, ',')]).toEqual([cents, cents]);
});

test('1,299 follows the locale', () => {
  expect(parsePrice('1,299', '.')).toBe(129_900);
  expect(parsePrice('1,299', ',')).toBe(130);
  expect(parsePrice('1.299', ',')).toBe(129_900);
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
])('"%s" is an error, never a zero', (text) => expect(parsePrice(text, '.')).toBeNull());

test('a stored price survives being shown and read again', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_PRICE_CENTS }),
      fc.constantFrom('.', ','),
      (cents, mark) => {
        expect(parsePrice(priceText(cents, mark), mark)).toBe(cents);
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
