import { createFormat } from '@/domain/format';
import { breakdown } from '@/domain/insights/breakdown';
import { findBestValueGroup, findRestingCategory } from '@/domain/insights/findings';
import { costEnds, podiums, wearEnds } from '@/domain/insights/rankings';
import { allTime } from '@/domain/insights/scope';
import { categoryShares, colorShares } from '@/domain/insights/shares';
import { weekdayHabits } from '@/domain/insights/weekdays';
import type { Outfit } from '@/domain/outfit/outfit';
import {
  categoryCountFinding,
  categoryFinding,
  colorFinding,
  costFinding,
  mostWornFinding,
  weekdayFinding,
} from '@/features/insights/findingText';
import { shareText } from '@/text/figures';

import { anItem } from '../../scripts/harness/items';
import { wardrobeOf, wornEvery } from './wardrobes';

const format = createFormat('en-US');

const several = (count: number, fields: Parameters<typeof anItem>[0]) =>
  Array.from({ length: count }, () => anItem(fields));

test.each([
  [[2, 9, 15], 'Black is 20% of your clothes and 30% of what you wear.'],
  [[10, 11, 10], 'Blue is 60% of your clothes.'],
  [[0, 3, 0], 'Blue is 60% of your clothes.'],
])('a color is favored only by a wide margin on enough wears: %j', ([blue, black, none], text) => {
  const items = [
    ...several(3, { color: 'blue', loggedWears: blue }),
    anItem({ color: 'black', loggedWears: black }),
    anItem({ loggedWears: none }),
  ];
  expect(colorFinding(colorShares(items), format)).toBe(text);
});

test('a category is named for what goes unworn in it, not because shoes are worn daily', () => {
  const worn = [anItem({ category: 'shoes', loggedWears: 40 }), ...several(4, { loggedWears: 10 })];
  expect(findRestingCategory(allTime(worn))).toBeNull();
  expect(categoryFinding(findRestingCategory(allTime([...worn, ...several(3, {})]))!, format)).toBe(
    'Tops have the most to rediscover: 3 of 7 went unworn.',
  );
  expect(categoryCountFinding(categoryShares(worn.slice(0, 2)), format)).toBeNull();
});

test.each([
  [[1], null],
  [[9, 9], null],
  [[9, 8], 'Your go-to: Tee, worn 9 times.'],
])('a go-to is worn often and more than the rest: %j', (wears, text) => {
  const ranking = wears.map((loggedWears) => anItem({ name: 'Tee', loggedWears }));
  expect(mostWornFinding(ranking, (item) => item.wearCount)).toBe(text);
});

test.each([
  [2, undefined],
  [10, 'cos'],
])('the cheapest brand is best value only once it is well worn: %i wears', (loggedWears, key) => {
  const items = [
    ...several(2, { brand: 'COS', priceCents: 100, loggedWears }),
    anItem({ brand: 'Écru', priceCents: 9000, loggedWears: 30 }),
  ];
  expect(findBestValueGroup(breakdown(allTime(items), 'brand', 'USD'))?.key).toBe(key);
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
  const { first, last } = podiums(costEnds(allTime(items), 'JPY'), 3);
  expect(last).toEqual([items[0]]);
  expect(costFinding(first[0]!, format)).toBe('Your best value: Yukata, at ¥2,000 a wear.');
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
  expect(weekdayFinding(weekdayHabits(catalog.slice(0, 1), outfits, 0), format)).toBeNull();
});

test('weekdays stand out only when the others have half as many days or fewer', () => {
  const finding = (...logs: Outfit[][]) =>
    weekdayFinding(weekdayHabits([], logs.flat(), 0), format);
  expect(finding(wornEvery(1, '2026-03-01', '2026-06-01', 'a'))).toBeNull();
  expect(
    finding(
      wornEvery(7, '2026-03-01', '2026-06-01', 'a'),
      wornEvery(1, '2026-02-02', '2026-02-07', 'a'),
    ),
  ).toBe('You log most on Sunday.');
});

test('no item is shown at both ends of a short ranking', () => {
  const shown = (...wears: number[]) => {
    const { first, last } = podiums(
      wearEnds(allTime(wears.map((loggedWears) => anItem({ loggedWears })))),
      3,
    );
    return [first, last].map((items) => items.map((item) => item.wearCount));
  };
  expect(shown(1)).toEqual([[1], []]);
  expect(shown(1, 2, 3, 4, 5)).toEqual([
    [5, 4, 3],
    [1, 2],
  ]);
});
