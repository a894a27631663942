import fc from 'fast-check';

import { addDays, type Day } from '@/domain/day';
import { COLORS, type Category } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { BUILT_IN_KINDS, categoryOfKind, type BuiltInKind } from '@/domain/item/kinds';
import type { Outfit } from '@/domain/outfit/outfit';
import { seededRandom } from '@/domain/seededRandom';
import type { Weather } from '@/domain/suggestions/climate';

import { anItem } from '../../scripts/harness/items';
import { habitsOf } from './dressFor';

// What is absurd, in plain lists that share no code with the rules under test.

const SUMMER = 'shorts sundress sandals tank-top swimwear';
const WINTER = 'coat parka puffer beanie gloves';
const WARM = `${WINTER} turtleneck sweater knit-dress boots scarf`;
const OUT_OF_SEASON: Record<Weather, string> = {
  cold: SUMMER,
  mild: `${SUMMER} ${WINTER}`,
  hot: `${WARM} hoodie sweatshirt cardigan`,
};
const NEVER_TOGETHER = [
  [SUMMER, WARM],
  [
    'hoodie sweatshirt sweatpants leggings fleece cap',
    'shirt blouse vest dress-pants cocktail-dress gown blazer trench-coat loafers heels dress-shoes clutch tie',
  ],
  ['shorts', 'heels dress-shoes blazer tie'],
  ['gown cocktail-dress', 'sneakers parka backpack'],
  ['tie', 't-shirt sweater day-dress'],
] as const;

export const isOneOf = (kinds: string, { kind }: Item): boolean =>
  ` ${kinds} `.includes(` ${kind} `);

export function absurdities(items: readonly Item[], weather: Weather, log: readonly Outfit[]) {
  const wereTogether = (a: Item, b: Item) =>
    log.some(({ itemIds }) => itemIds.includes(a.id) && itemIds.includes(b.id));
  const having = (kinds: string) => items.filter((item) => isOneOf(kinds, item));
  const isBare =
    weather === 'cold' &&
    having('t-shirt polo blouse bodysuit').length > 0 &&
    items.filter(({ category }) => category === 'top' || category === 'outerwear').length < 2;
  return [
    ...having(OUT_OF_SEASON[weather]).map(({ kind }) => `${kind} when ${weather}`),
    ...(isBare ? ['bare arms in the cold'] : []),
    ...NEVER_TOGETHER.flatMap(([these, those]) =>
      having(these).flatMap((a) =>
        having(those).flatMap((b) => (wereTogether(a, b) ? [] : `${a.kind} with ${b.kind}`)),
      ),
    ),
  ];
}

export const garment = (kind: BuiltInKind, fields: Partial<Item> = {}): Item =>
  anItem({ id: kind, name: kind, kind, category: categoryOfKind(kind), ...fields });
export const garments = (kinds: string): Item[] =>
  kinds.split(' ').map((kind) => garment(kind as BuiltInKind));

const BASICS =
  't-shirt long-sleeve sweater hoodie jeans shorts sundress gown parka fleece sneakers sandals heels';
const MONTHS: Record<string, string> = {
  'Europe/Berlin': 'cold cold cold mild mild hot hot hot mild mild cold cold',
  'America/Toronto': 'cold cold cold mild mild hot hot hot mild mild cold cold',
  'Australia/Melbourne': 'hot hot mild mild mild cold cold cold mild mild mild hot',
  'America/Buenos_Aires': 'hot hot mild mild mild cold cold cold mild mild mild hot',
  'Asia/Singapore': 'hot '.repeat(12),
  'Africa/Lagos': 'hot '.repeat(12),
};

/** A closet of every kind, worn sensibly for its climate but for a few whims long ago. */
export const dressedWorld = fc
  .record({
    size: fc.oneof(fc.integer({ min: 13, max: 30 }), fc.integer({ min: 13, max: 300 })),
    days: fc.oneof(fc.constantFrom(0, 1, 7, 180, 730), fc.nat(730)),
    timeZone: fc.constantFrom(...Object.keys(MONTHS)),
    month: fc.integer({ min: 1, max: 12 }),
    seed: fc.nat(),
  })
  .map(({ size, days, timeZone, month, seed }) => {
    const random = seededRandom(seed);
    const oneOf = <T>(values: readonly T[]): T => values[Math.floor(random() * values.length)]!;
    const weatherOn = (date: Day) => MONTHS[timeZone]!.split(' ')[+date.slice(5, 7) - 1] as Weather;
    const items = garments(BASICS);
    while (items.length < size) {
      const availability = random() < 0.1 ? 'wash' : 'at-hand';
      const id = `item-${items.length}`;
      items.push(garment(oneOf(BUILT_IN_KINDS), { id, color: oneOf(COLORS), availability }));
    }
    const racks: Partial<Record<Category, Item[]>> = {};
    for (const item of items)
      if (!isOneOf('gown cocktail-dress slippers', item)) (racks[item.category] ??= []).push(item);

    const day = `2027-${String(month).padStart(2, '0')}-20`;
    const log = Array.from({ length: days }, (_, index): Outfit => {
      const date = addDays(day, -1 - index);
      const isWhim = index > 20 && random() < 0.02;
      for (;;) {
        const base: Category[] = random() < 0.2 ? ['dress'] : ['top', 'bottom'];
        if (weatherOn(date) === 'cold') base.push('outerwear');
        const worn = [...base, 'shoes' as const].map((category) => oneOf(racks[category]!));
        if (isWhim || absurdities(worn, weatherOn(date), []).length === 0) {
          return { date, note: '', itemIds: worn.map(({ id }) => id) };
        }
      }
    });
    const world = {
      habits: habitsOf(items, log, day, timeZone),
      log,
      weather: weatherOn(day),
      seed,
    };
    return {
      ...world,
      [fc.toStringMethod]: () => JSON.stringify({ size, days, timeZone, month, seed }),
    };
  });
