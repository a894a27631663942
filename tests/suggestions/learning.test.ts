import { addDays, weekdayOf } from '@/domain/day';
import { createFormat } from '@/domain/format';
import type { Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import type { Habits } from '@/domain/suggestions/habits';
import { nextItemOffer } from '@/domain/suggestions/nextItems';
import { explain } from '@/domain/suggestions/reasons';
import { suggestOutfits } from '@/domain/suggestions/suggest';
import { reasonText } from '@/features/log/reasonText';

import { anItem } from '../../scripts/harness/items';
import { DAY, habitsOf, idsOf, NO_WISHES, worn } from './dressFor';

const pieces = (category: Category, ...ids: string[]): Item[] =>
  ids.map((id) => anItem({ id, name: id, category }));
const days = (count: number): number[] => Array.from({ length: count }, (_, index) => index + 1);
const suggest = (habits: Habits) =>
  explain(habits, suggestOutfits(habits, NO_WISHES)).map(({ items, reason }) => ({
    ids: idsOf(items),
    reason: reasonText(reason, createFormat('en-US')),
  }));

const wardrobe = [
  ...pieces('top', 'shirt', 'tee', 'knit', 'blouse'),
  ...pieces('bottom', 'jeans', 'chinos', 'skirt'),
];

test('the usual pairing comes first, and the piece unworn since March comes back', () => {
  const outfits = [
    ...[4, 9, 13, 19, 24].map((daysAgo) => worn(daysAgo, ['shirt', 'chinos'])),
    ...[5, 16].map((daysAgo) => worn(daysAgo, ['tee', 'jeans'])),
    worn(6, ['knit', 'skirt']),
    worn(90, ['blouse', 'skirt']),
  ];
  expect(suggest(habitsOf(wardrobe, outfits))).toEqual([
    { ids: ['chinos', 'shirt'], reason: 'You often wear these together' },
    { ids: ['jeans', 'tee'], reason: 'You have worn this before' },
    { ids: expect.arrayContaining(['blouse']), reason: 'Not worn since March: blouse' },
  ]);
});

test('neglected shoes come back with other clothes than the first two outfits have', () => {
  const items = [...wardrobe, ...pieces('shoes', 'boots', 'pumps')];
  const outfits = [
    ...[7, 14, 21].map((daysAgo) => worn(daysAgo, ['shirt', 'chinos', 'boots'])),
    worn(8, ['tee', 'jeans', 'boots']),
    worn(11, ['knit', 'skirt', 'boots']),
    worn(17, ['blouse', 'skirt', 'boots']),
  ];
  const suggestions = suggestOutfits(habitsOf(items, outfits), NO_WISHES);
  expect(suggestions.at(-1)?.revived?.id).toBe('pumps');
  const tops = suggestions.map(({ items }) => items.find(({ category }) => category === 'top'));
  expect(new Set(tops).size).toBe(3);
});

test('a neglected piece with a long name is called by its kind', () => {
  const dress = anItem({ name: 'The one from the market', category: 'dress', kind: 'sundress' });
  expect(suggest(habitsOf([dress], []))[0]?.reason).toBe('Not worn yet: Sundress');
});

test('each weekday gets its own outfit', () => {
  const byWeekday = [
    ['tee', 'jeans'],
    ['shirt', 'chinos'],
    null,
    null,
    ['blouse', 'skirt'],
    null,
    null,
  ];
  const outfits = days(84).flatMap((daysAgo) => {
    const itemIds = byWeekday[weekdayOf(addDays(DAY, -daysAgo))];
    return itemIds ? [worn(daysAgo, itemIds)] : [];
  });
  expect(suggest(habitsOf(wardrobe, outfits))[0]?.ids).toEqual(['chinos', 'shirt']);
  expect(suggest(habitsOf(wardrobe, outfits, addDays(DAY, 3)))[0]?.ids).toEqual([
    'blouse',
    'skirt',
  ]);
});

test('the season decides the clothes, the coat and which neglected piece returns', () => {
  const items = [...wardrobe, ...pieces('outerwear', 'coat')];
  const outfits = days(700)
    .filter((daysAgo) => daysAgo % 3 === 0 && daysAgo > 40)
    .map((daysAgo) => {
      const isWinter = Math.abs((daysAgo % 365) - 182) < 90;
      return worn(daysAgo, isWinter ? ['knit', 'jeans', 'coat'] : ['tee', 'skirt']);
    });
  const used = items.filter(({ id }) => ['knit', 'jeans', 'coat', 'tee', 'skirt'].includes(id));
  const inJune = habitsOf(used, outfits);
  const inDecember = habitsOf(used, outfits, '2026-12-15');
  expect(suggest(inJune).map(({ ids }) => ids)).toContainEqual(['skirt', 'tee']);
  expect(suggest(inJune).flatMap(({ ids }) => ids)).not.toContain('coat');
  expect(['tee', 'skirt']).toContain(suggestOutfits(inJune, NO_WISHES).at(-1)?.revived?.id);
  expect(suggest(inDecember).map(({ ids }) => ids)).toContainEqual(['coat', 'jeans', 'knit']);
});

test('jeans worn every day are suggested again, while yesterday’s top rests', () => {
  const tops = ['shirt', 'tee', 'knit', 'blouse'];
  const outfits = days(20).map((daysAgo) => worn(daysAgo, [tops[daysAgo % 4] ?? '', 'jeans']));
  const suggestions = suggest(habitsOf(wardrobe, outfits));
  expect(suggestions[0]?.ids).toContain('jeans');
  expect(suggestions.flatMap(({ ids }) => ids)).not.toContain('tee');
});

test('with no history, color decides', () => {
  const habits = habitsOf(
    [
      anItem({ id: 'red top', color: 'red' }),
      ...(['green', 'orange', 'black'] as const).map((color) =>
        anItem({ id: color, color, category: 'bottom' }),
      ),
    ],
    [],
  );
  expect(nextItemOffer(habits)(habits.closet.top)[0]?.id).toBe('black');
  expect(suggest(habits).map(({ ids }) => ids)).toContainEqual(['black', 'red top']);
  expect(suggest(habits).at(-1)?.reason).toMatch(/^Not worn yet/);
});

test('the offer prefers a piece’s partner to the most worn, and a second top only if layered', () => {
  const outfits = [
    ...days(12).map((week) => worn(week * 7 + 3, ['tee', 'jeans'])),
    ...days(4).map((week) => worn(week * 7 + 4, ['shirt', 'knit', 'chinos'])),
  ];
  const habits = habitsOf(wardrobe, outfits);
  const offer = nextItemOffer(habits)(habits.closet.top.slice(0, 1)).map(({ id }) => id);
  expect(offer.slice(0, 2).sort()).toEqual(['chinos', 'knit']);
  expect(offer).not.toContain('tee');
});
