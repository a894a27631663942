import { readCatalog } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import { addSamples } from '@/data/samples/commands';
import { createFormat } from '@/domain/format';
import { coverPieces } from '@/domain/insights/cover';
import { periodBetween, rangeOf } from '@/domain/insights/period';
import { featuredYear, reviewYear } from '@/domain/insights/year';
import { yearPoster } from '@/features/insights/year/yearPoster';

import { anItem } from '../../scripts/harness/items';
import { fakePhoto, testStore } from '../support/testStore';

async function sampleYear(day: string) {
  const { store } = await testStore({ now: Date.parse(`${day}T12:00Z`) });
  await addSamples(store, 'USD', async (key) => fakePhoto(key));
  const history = await store.read(readOutfits);
  const year = featuredYear([...new Set(history.map(({ date }) => date.slice(0, 4)))], day)!;
  return reviewYear(await store.read(readCatalog), history, year, { day, timeZone: 'UTC' });
}

test.each([
  ['2027-01-01', '2026'],
  ['2027-01-31', '2026'],
  ['2027-02-01', '2027'],
  ['2028-02-01', '2028'],
  ['2027-07-15', '2027'],
  ['2027-12-31', '2027'],
])('on %s the samples fill every part of %s', async (day, year) => {
  const review = await sampleYear(day);
  expect(review.year).toBe(year);
  expect(review.days.length).toBeGreaterThan(25);
  expect(review.outfits.length).toBeGreaterThan(2);
  expect(review.colors.length).toBeGreaterThan(5);
  expect(review.secondHand.count).toBeGreaterThan(0);
  const { spent, recovered, bestBuy, worstBuy } = review.ledgers[0]!;
  expect([spent, recovered, bestBuy, worstBuy].map(Boolean)).toEqual([true, true, true, true]);
});

test('the picture leaves money out unless asked', async () => {
  const review = await sampleYear('2026-12-31');
  const amounts = (withMoney: boolean) =>
    yearPoster(review, '2026-12-31', createFormat('en-US'), withMoney).layers.flatMap((layer) =>
      layer.type === 'text' && layer.text.includes('$') ? layer.text : [],
    );
  expect(amounts(false)).toEqual([]);
  expect(amounts(true)).toEqual(['$765.00', '$130.00']);
});

test('the cover shows clothes, however often the shoes were worn', () => {
  const categories = ['shoes', 'shoes', 'bag', 'bottom', 'bottom', 'top'] as const;
  const chosen = coverPieces(
    categories.map((category) => anItem({ category })),
    3,
  );
  expect(chosen.map(({ category }) => category)).toEqual(['top', 'bottom', 'shoes']);
});

test('two days make a period in either order, and nonsense makes none', () => {
  expect(rangeOf(periodBetween('2026-03-02', '2026-03-01'), '2026-06-15')).toEqual({
    from: '2026-03-01',
    to: '2026-03-02',
  });
  for (const period of [
    'all',
    '',
    '99999',
    '2026-02-30_2026-03-01',
    '2026-13-01_2026-14-01',
    '2026-01-01_9999-12-31',
  ]) {
    expect(rangeOf(period, '2026-06-15')).toBeNull();
  }
});
