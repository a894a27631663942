import { createFormat } from '@/domain/format';
import { bothEnds, costRanking } from '@/domain/insights/rankings';
import { categoryShares, colorShares } from '@/domain/insights/shares';
import { weekdayHabits } from '@/domain/insights/weekdays';
import {
  categoryFinding,
  colorFinding,
  costFinding,
  weekdayFinding,
} from '@/features/insights/findingText';
import { shareText } from '@/text/figures';

import { anItem } from '../../scripts/harness/items';
import { wardrobeOf, wornEvery } from './wardrobes';

const format = createFormat('en-US');

test('a finding names the group worn most beyond its share, and never "No color" beside others', () => {
  const items = [
    anItem({ color: 'blue', loggedWears: 1 }),
    anItem({ color: 'blue', loggedWears: 1 }),
    anItem({ color: 'black', category: 'outerwear', loggedWears: 3 }),
    anItem({ loggedWears: 5 }),
  ];
  expect(colorFinding(colorShares(items), format)).toBe(
    'Black is 25% of your clothes and 30% of what you wear.',
  );
  expect(categoryFinding(categoryShares(items), format)).toMatch(/^Outerwear is 25% /);
});

test('without a logged wear, a finding claims nothing about wearing', () => {
  const items = [anItem({ color: 'red', earlierWears: 9 })];
  expect(colorFinding(colorShares(items), format)).toBe('Red is 100% of your clothes.');
});

test('a share is never rounded to all or nothing', () => {
  expect([0, 0.001, 0.999, 1].map((share) => shareText(share, format))).toEqual([
    '0%',
    '<1%',
    '>99%',
    '100%',
  ]);
});

test('no minor unit: the best value is a worn item, in its own currency', () => {
  const items = [
    anItem({ name: 'Unworn', priceCents: 100, currency: 'JPY' }),
    anItem({ name: 'Yukata', priceCents: 600_000, currency: 'JPY', loggedWears: 3 }),
    anItem({ name: 'Tee', priceCents: 100, loggedWears: 3 }),
  ];
  expect(costFinding(costRanking(items, 'JPY'), format)).toBe(
    'Your best value: Yukata, at ¥2,000 a wear.',
  );
});

test('a weekday habit is the item particular to that day, not the one worn every day', () => {
  const { catalog, outfits } = wardrobeOf(
    [anItem({ name: 'Sneakers' }), anItem({ name: 'Blazer' })],
    wornEvery(1, '2026-06-01', '2026-06-28', 'Sneakers'),
    wornEvery(7, '2026-06-01', '2026-06-15', 'Blazer'),
  );
  expect(weekdayFinding(weekdayHabits(catalog, outfits, 0), format)).toBe(
    'Your Monday habit: Blazer, on 3 of 4 days.',
  );
  expect(weekdayFinding(weekdayHabits(catalog.slice(0, 1), outfits, 0), format)).toBe(
    'No day of the week stands out yet.',
  );
});

test('no item is shown at both ends of a short ranking', () => {
  expect(bothEnds([1], 3)).toEqual({ first: [1], last: [] });
  expect(bothEnds([1, 2, 3, 4, 5], 3)).toEqual({ first: [1, 2, 3], last: [5, 4] });
});
