import fc from 'fast-check';

import { addDays } from '@/domain/day';
import { isAtHand } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import { outfitCount } from '@/domain/outfit/outfit';
import { goesWith } from '@/domain/suggestions/agreement';
import { usualWeather, WEATHERS } from '@/domain/suggestions/climate';
import { proposeDays } from '@/domain/suggestions/days';
import type { Habits } from '@/domain/suggestions/habits';
import { explain } from '@/domain/suggestions/reasons';
import { suggestOutfits, type SuggestionRequest } from '@/domain/suggestions/suggest';

import { absurdities, dressedWorld, garment, garments, isOneOf } from './closets';
import { DAY, habitsOf, idsOf, NO_WISHES, worn } from './dressFor';

const outfitsFor = (habits: Habits, wishes: Partial<SuggestionRequest> = {}): Item[][] =>
  suggestOutfits(habits, { ...NO_WISHES, ...wishes }).map(({ items }) => items);
const isTop = ({ category }: Item) => category === 'top' || category === 'dress';

test('nothing suggested, shuffled or planned is out of season or at odds with itself', () => {
  fc.assert(
    fc.property(dressedWorld, ({ habits, log, weather, seed }) => {
      const first = outfitsFor(habits);
      const locked = first[0]!.slice(-1);
      const week = proposeDays(
        habits,
        [0, 1, 2, 3, 4, 5, 6].map((on) => ({ date: addDays(habits.day, on) })),
      ).filter((items) => items.length > 0);
      const all = [
        ...first,
        ...outfitsFor(habits, { round: 1, passedOver: first }),
        ...outfitsFor(habits, { round: 2, locked }),
        ...week,
      ];
      expect(all.flatMap((items) => absurdities(items, weather, log))).toEqual([]);
      expect(all.every((items) => outfitCount(items) > 0 && items.every(isAtHand))).toBe(true);
      expect(all.flat().filter((item) => isOneOf('gown slippers pajamas', item))).toEqual([]);

      const tops = week.flat().filter(isTop);
      expect(new Set(tops).size).toBe(tops.length);
      expect(week.length).toBeGreaterThanOrEqual(habits.closet.top.length > 30 ? 7 : 2);

      const chosen = WEATHERS[seed % 3]!;
      const forChosen = outfitsFor(habits, { weather: chosen });
      expect(forChosen).not.toEqual([]);
      expect(forChosen.flatMap((items) => absurdities(items, chosen, log))).toEqual([]);
    }),
    { numRuns: 120 },
  );
});

test('a caption is true of all the pieces above it, and this week’s tops wait their turn', () => {
  fc.assert(
    fc.property(dressedWorld, ({ habits, log }) => {
      for (const { items, reason } of explain(habits, suggestOutfits(habits, NO_WISHES))) {
        const times = log.filter(({ itemIds }) =>
          items.every(({ id }) => itemIds.includes(id)),
        ).length;
        const least = { 'usual-pair': 3, weekday: 3, 'worn-before': 1, 'this-season': 1 };
        expect(times).toBeGreaterThanOrEqual(new Map(Object.entries(least)).get(reason!.code) ?? 0);
        if (reason?.code === 'new-pair') expect(times).toBe(0);
        if (reason?.code === 'colors') {
          for (const { color } of items) expect([reason.first, reason.second]).toContain(color);
        }
        if (habits.closet.top.length < 40) continue;
        const thisWeek = log.slice(0, 6).flatMap(({ itemIds }) => itemIds);
        for (const { id } of items.filter(isTop)) expect(thisWeek).not.toContain(id);
      }
    }),
    { numRuns: 80 },
  );
});

test.each([
  ['UTC', 'cold', 'hot'],
  ['America/Indiana/Knox', 'cold', 'hot'],
  ['Africa/Tunis', 'cold', 'hot'],
  ['Asia/Calcutta', 'mild', 'hot'],
  ['Pacific/Honolulu', 'hot', 'hot'],
  ['Australia/Darwin', 'hot', 'hot'],
  ['America/Bogota', 'mild', 'mild'],
  ['America/Sao_Paulo', 'hot', 'mild'],
  ['America/Argentina/Ushuaia', 'hot', 'cold'],
  ['Pacific/Auckland', 'hot', 'cold'],
])('%s is %s in January and %s in July', (timeZone, ...expected) => {
  expect(['2027-01-15', '2027-07-15'].map((day) => usualWeather(day, timeZone))).toEqual(expected);
});

test('recent outfits overrule the calendar, but not old ones or an hour in gym shorts', () => {
  const items = garments('sweater jeans parka t-shirt shorts');
  const [winter, gym] = [
    ['sweater', 'jeans', 'parka'],
    ['t-shirt', 'shorts'],
  ];
  const withGym = { ...worn(1, [...winter, ...gym]), changes: [winter, gym] };
  expect(habitsOf(items, [withGym, worn(2, winter)]).weather).toBe('cold');
  expect(habitsOf(items, [worn(2, ['sweater', 'jeans'])]).weather).toBe('mild');
  expect(habitsOf(items, [worn(40, winter)]).weather).toBe('hot');
});

test('pieces at odds are suggested together once they were worn in one change of clothes', () => {
  const items = garments('hoodie dress-pants');
  const day = worn(30, ['hoodie', 'dress-pants']);
  const apart = { ...day, changes: [['hoodie'], ['dress-pants']] };
  expect(outfitsFor(habitsOf(items, [apart]), { weather: 'mild' })).toEqual([]);
  expect(outfitsFor(habitsOf(items, [day]), { weather: 'mild' })).toHaveLength(1);
});

test('a cardigan has something under it, unless its owner wears it alone', () => {
  const items = garments('cardigan t-shirt jeans');
  const inTheCold = (habits: Habits) => outfitsFor(habits, { weather: 'cold' }).map(idsOf);
  expect(inTheCold(habitsOf(items, []))).toEqual([['cardigan', 'jeans', 't-shirt']]);
  expect(inTheCold(habitsOf(items, [worn(30, ['cardigan', 'jeans'])]))).toContainEqual([
    'cardigan',
    'jeans',
  ]);
});

test('sandals locked on a cold day get a summer outfit, not the parka', () => {
  const habits = habitsOf(garments('sandals sweater t-shirt jeans parka'), []);
  const outfits = outfitsFor(habits, { weather: 'cold', locked: habits.closet.shoes });
  expect(outfits.map(idsOf)).toEqual([['jeans', 'sandals', 't-shirt']]);
});

test('days are dressed for their occasion, around the tops that are taken', () => {
  const items = garments('shirt blouse t-shirt gown dress-pants leggings heels sneakers');
  const occasions = ['work', 'sport', 'formal', 'work'] as const;
  const days = occasions.map((occasion) => ({ date: DAY, occasion }));
  const outfits = proposeDays(habitsOf(items, []), days, { settled: [garments('blouse')] });
  expect(outfits.map(idsOf)).toEqual([
    ['dress-pants', 'heels', 'shirt'],
    ['leggings', 'sneakers', 't-shirt'],
    ['gown', 'heels'],
    [],
  ]);
});

test.each<[boolean, Item, Item]>([
  [true, garment('cardigan'), garment('shirt')],
  [true, garment('t-shirt'), garment('boots')],
  [true, garment('heels'), garment('jeans', { kind: null })],
  [true, garment('heels'), garment('leggings', { dressiness: 'smart' })],
  [false, garment('shirt'), garment('blouse')],
  [false, garment('skirt'), garment('day-dress')],
  [false, garment('skirt', { warmth: 'light' }), garment('parka')],
  [false, garment('shirt', { color: 'red' }), garment('skirt', { color: 'green' })],
  [false, garment('shirt', { pattern: 'checked' }), garment('skirt', { pattern: 'floral' })],
])('goes with: case %#', (expected, first, second) => {
  expect([goesWith(first, second), goesWith(second, first)]).toEqual([expected, expected]);
});
