import fc from 'fast-check';

import { daysBetween } from '@/domain/day';
import { createFormat } from '@/domain/format';
import { CATEGORIES, type Category } from '@/domain/item/choices';
import { isActive, type Item } from '@/domain/item/item';
import { outfitCount, type Outfit } from '@/domain/outfit/outfit';
import type { Habits } from '@/domain/suggestions/habits';
import { nextItemOffer } from '@/domain/suggestions/nextItems';
import { explain } from '@/domain/suggestions/reasons';
import { suggestOutfits } from '@/domain/suggestions/suggest';
import { reasonText } from '@/features/log/reasonText';

import { anItem } from '../../scripts/harness/items';
import { DAY, habitsOf, idsOf, NO_WISHES, worn } from './dressFor';

const garment = fc.record({
  category: fc.constantFrom<Category>('top', 'top', 'bottom', 'shoes', ...CATEGORIES),
  // These all agree, so that every top and bottom make an outfit. `sense.test.ts` has the rest.
  color: fc.constantFrom<Item['color']>(null, 'black', 'white', 'blue', 'beige'),
  status: fc.constantFrom<Item['status']>('active', 'active', 'active', 'archived'),
  favorite: fc.boolean(),
  tagIds: fc.subarray(['work', 'summer']),
});

interface World {
  habits: Habits;
  active: Item[];
  outfits: Outfit[];
  round: number;
}

const world: fc.Arbitrary<World> = fc
  .record({
    garments: fc.array(garment, { minLength: 1, maxLength: 40, size: 'max' }),
    days: fc.uniqueArray(
      fc.record({
        daysAgo: fc.oneof(fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 800 })),
        picks: fc.array(fc.nat(), { minLength: 1, maxLength: 6 }),
      }),
      { selector: (day) => day.daysAgo, maxLength: 50, size: 'max' },
    ),
    round: fc.nat(3),
  })
  .map(({ garments, days, round }) => {
    const items = garments.map((fields, index) => anItem({ ...fields, id: `item-${index}` }));
    const outfits = days.map(({ daysAgo, picks }) =>
      worn(daysAgo, [...new Set(picks.map((pick) => `item-${pick % items.length}`))]),
    );
    const habits = habitsOf(items, outfits);
    return { habits, active: Object.values(habits.closet).flat(), outfits, round };
  });

function holds(rule: (world: World, pick: number) => void): () => void {
  return () => fc.assert(fc.property(world, fc.nat(), rule), { numRuns: 300 });
}

const suggested = ({ habits, round }: World) => suggestOutfits(habits, { ...NO_WISHES, round });
const count = (items: readonly Item[], category: Category) =>
  items.filter((item) => item.category === category).length;

function expectWearable(items: readonly Item[]): void {
  expect(['1,1,0', '0,0,1']).toContain(
    (['top', 'bottom', 'dress'] as const).map((category) => count(items, category)).join(),
  );
  expect(new Set(items.map((item) => item.category)).size).toBe(items.length);
  expect(items.every(isActive)).toBe(true);
}

test(
  'suggestions are wearable, active, different and explained, and exist if any outfit does',
  holds((world) => {
    const suggestions = explain(world.habits, suggested(world));
    for (const { items, reason } of suggestions) {
      expectWearable(items);
      expect(reasonText(reason, createFormat('en-US'))).not.toBe('');
    }
    expect(new Set(suggestions.map(({ items }) => idsOf(items).join())).size).toBe(
      suggestions.length,
    );
    expect(suggestions.length > 0).toBe(outfitCount(world.active) > 0);
    expect(suggestions.length).toBeLessThanOrEqual(3);
    const rested = world.active.filter((item) => world.habits.daysRested(item) >= 7);
    expect(suggestions.length).toBeGreaterThanOrEqual(Math.min(3, outfitCount(rested)));
  }),
);

test.each<[Category, (outfit: Outfit) => boolean]>([
  ['shoes', () => true],
  ['outerwear', ({ date }) => Math.abs(((daysBetween(date, DAY) + 182) % 365.25) - 182) <= 21],
])(
  '%s comes when the outfits that count mostly have it, and not when none has',
  (category, counts) =>
    holds((world) => {
      const evidence = world.habits.outfits.filter(({ daysAgo }) => counts(worn(daysAgo, [])));
      const having = evidence.filter(({ items }) => count(items, category) > 0).length;
      for (const { items } of suggested(world)) {
        if (having === 0 && evidence.length > 0) expect(count(items, category)).toBe(0);
        if (having > evidence.length / 2 && count(world.active, category) > 0) {
          expect(count(items, category)).toBe(1);
        }
      }
    })(),
);

test(
  'what was just worn comes back only if it is repeated or little can replace it',
  holds((world) => {
    const justWorn = (item: Item) => item.lastWorn !== null && daysBetween(item.lastWorn, DAY) <= 2;
    const repeatsIn = (category: Category) =>
      world.habits.outfits.flatMap(({ items, daysAgo }) =>
        items.filter(
          (item) =>
            item.category === category &&
            world.habits.wearsOf(item).some((other) => [1, 2].includes(other.daysAgo - daysAgo)),
        ),
      ).length;
    for (const item of suggested(world).flatMap(({ items }) => items.filter(justWorn))) {
      const waiting = world.habits.closet[item.category].filter((other) => !justWorn(other));
      const irreplaceable = waiting.length < (['top', 'dress'].includes(item.category) ? 1 : 2);
      expect(irreplaceable || repeatsIn(item.category) >= 3).toBe(true);
    }
  }),
);

test(
  'one suggestion brings back a neglected piece whenever there is one',
  holds((world) => {
    const unwornFor = (item: Item, days: number) =>
      item.lastWorn === null || daysBetween(item.lastWorn, DAY) >= days;
    const { top, bottom, dress } = world.habits.closet;
    const candidates = [...(bottom.length > 0 ? top : []), ...dress];
    const revivals = suggested(world).filter(({ revived }) => revived !== null);
    for (const days of [7, 30]) {
      if (!candidates.some((item) => unwornFor(item, days))) continue;
      expect(revivals).toHaveLength(1);
      expect(revivals[0]?.items).toContain(revivals[0]?.revived);
      expect(revivals.every(({ revived }) => revived && unwornFor(revived, days))).toBe(true);
    }
  }),
);

test(
  'a locked piece is in every suggestion, and the outfits stay wearable',
  holds(({ habits, active, round }, pick) => {
    const locked = active.slice(pick % active.length).slice(0, 1);
    const suggestions = suggestOutfits(habits, { ...NO_WISHES, round, locked });
    for (const { items } of suggestions) {
      expectWearable(items);
      expect(items).toEqual(expect.arrayContaining(locked));
    }
    if (count(active, 'top') > 0 && count(active, 'bottom') > 0)
      expect(suggestions).not.toEqual([]);
  }),
);

test(
  'with a tag, a piece lacks it only when its whole category does',
  holds(({ habits, round }) => {
    const hasTag = (item: Item) => item.tagIds.includes('work');
    for (const { items } of suggestOutfits(habits, { ...NO_WISHES, round, tagId: 'work' })) {
      expectWearable(items);
      for (const item of items)
        expect(hasTag(item)).toBe(habits.closet[item.category].some(hasTag));
    }
  }),
);

test(
  'a shuffle shows something new whenever there is something new to show',
  holds((world) => {
    const passedOver = suggested(world).map(({ items }) => items);
    const next = suggestOutfits(world.habits, { ...NO_WISHES, round: world.round + 1, passedOver });
    if (outfitCount(world.active.filter((item) => world.habits.daysRested(item) >= 7)) <= 3) return;
    const before = passedOver.map((items) => String(idsOf(items)));
    expect(next.some(({ items }) => !before.includes(String(idsOf(items))))).toBe(true);
  }),
);

test(
  'the next-item offer holds at most five active items, none picked already',
  holds(({ habits, active }, pick) => {
    const picked = active.slice(pick % active.length).slice(0, 2);
    const offer = nextItemOffer(habits)(picked);
    expect(offer.length).toBeLessThanOrEqual(5);
    expect(new Set([...offer, ...picked]).size).toBe(offer.length + picked.length);
    expect(offer.every(isActive)).toBe(true);
  }),
);
