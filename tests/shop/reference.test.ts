// Each figure of the verdict and the wishlist, against the plainest way to work it out.
import fc from 'fast-check';

import { readCatalog } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import { addWish } from '@/data/wishes/commands';
import { readWishes } from '@/data/wishes/reads';
import { addDays } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { findAlike } from '@/domain/shop/alike';
import { costRange, learnForecast } from '@/domain/shop/forecast';
import { firstDayOfPaces, pacesOf } from '@/domain/shop/paces';
import { findPartners } from '@/domain/shop/partners';
import { totalsOf, type Looks } from '@/domain/shop/wish';
import { goesWith } from '@/domain/suggestions/agreement';

import { anItem } from '../../scripts/harness/items';
import { seededChance, type Chance } from '../../scripts/wardrobe/chance';
import { storeWardrobe } from '../insights/wardrobes';
import { fakePhoto, NOW, testStore, TODAY } from '../support/testStore';

const sum = (values: number[]) => values.reduce((a, b) => a + b, 0);
const ids = (items: readonly Item[]) => items.map(({ id }) => id).sort();

function randomLooks(chance: Chance): Looks {
  const [category, ...kinds] = chance.pick([
    ['top', 't-shirt', 'cardigan', null],
    ['bottom', 'jeans', 'shorts', null],
    ['shoes', 'boots'],
  ] as const);
  const color = chance.pick(['red', 'green', 'blue', null] as const);
  return { category, kind: chance.pick(kinds), color, pattern: null };
}

function randomWardrobe(chance: Chance) {
  const items = Array.from({ length: chance.between(0, 30) }, (_, at) =>
    anItem({
      id: `item-${at}`,
      ...randomLooks(chance),
      earlierWears: chance.pick([0, 0, 7]),
      availability: chance.pick(['at-hand', 'at-hand', 'wash', 'to-sell']),
      createdAt: NOW - chance.between(0, 700) * 86_400_000,
      ...(chance.happens(0.25) && {
        status: 'archived',
        archivedOn: addDays(TODAY, -chance.between(0, 450)),
      }),
    }),
  );
  const odds = items.map(() => chance.pick([0, 0.01, 0.1, 0.3]));
  const outfits: Outfit[] = [];
  for (let ago = chance.pick([20, 150, 450]); ago >= 0; ago -= chance.between(1, 4)) {
    const itemIds = ids(items.filter((_, at) => chance.happens(odds[at]!)));
    if (itemIds.length > 0) outfits.push({ date: addDays(TODAY, -ago), note: '', itemIds });
  }
  return { items, outfits };
}

function naiveForecast(garment: Looks, items: Item[], all: Outfit[]): number[] | null {
  const year = all.filter(({ date }) => date > '2025-06-15');
  const start = year[0]?.date ?? TODAY;
  const span = (Date.parse(TODAY) - Date.parse(start)) / 86_400_000 + 1;
  const measured = items.flatMap((item) => {
    const worn = all.filter(({ itemIds }) => itemIds.includes(item.id)).map(({ date }) => date);
    const since = [new Date(item.createdAt).toISOString().slice(0, 10), ...worn].sort()[0]!;
    const owned = year.filter(
      ({ date }) =>
        date >= since && (date < (item.archivedOn ?? '9') || worn.some((day) => day >= date)),
    );
    const wears = owned.filter(({ date }) => worn.includes(date)).length;
    const share = owned.length / year.length;
    return owned.length < 30
      ? []
      : { ...item, share, rate: (wears * 365) / span / share, isNew: since > start };
  });
  const peersOf = ({ category }: Looks) => measured.filter((piece) => piece.category === category);
  const isKnown = (looks: Looks) => peersOf(looks).filter(({ rate }) => rate > 0).length >= 2;
  const wearsOf = (looks: Looks) => sum(peersOf(looks).map(({ rate, share }) => rate * share));
  let pieces = measured.filter(isKnown).map((piece) => ({
    ...piece,
    ratio: (piece.rate * sum(peersOf(piece).map(({ share }) => share))) / wearsOf(piece),
  }));
  if (pieces.length < 10 || !isKnown(garment)) return null;

  let wears =
    wearsOf(garment) / (peersOf(garment).filter(({ status }) => status === 'active').length + 1);
  for (const [trait, doubt] of [
    ['isNew', 4],
    ['kind', 8],
    ['color', 16],
  ] as const) {
    const before = pieces;
    const lift = (value: unknown, exceptId?: string) => {
      const group = before.filter(
        (piece) => value !== null && piece[trait] === value && piece.id !== exceptId,
      );
      return (
        (doubt + sum(group.map((p) => p.ratio * p.share))) /
        (doubt + sum(group.map((p) => p.share)))
      );
    };
    wears *= lift({ ...garment, isNew: true }[trait]);
    pieces = before.map((piece) => ({
      ...piece,
      ratio: piece.ratio / lift(piece[trait], piece.id),
    }));
  }
  const ratios = pieces.map(({ ratio }) => ratio).sort((a, b) => a - b);
  return [1, 2, 3].map((quarter) =>
    Math.round(wears * ratios[Math.round((quarter * (ratios.length - 1)) / 4)]!),
  );
}

test('the verdict equals a naive one on random wardrobes', async () => {
  const seen = { forecasts: 0, refusals: 0, alike: 0, partners: 0 };
  for (let seed = 1; seed <= 40; seed++) {
    const chance = seededChance(seed);
    const { items, outfits } = randomWardrobe(chance);
    const { store, database } = await testStore();
    await storeWardrobe(store, items, outfits);
    for (const { id, kind, archivedOn, availability } of items) {
      await database.run(
        'UPDATE items SET kind = ?, archived_on = ?, availability = ? WHERE id = ?',
        [kind, archivedOn, availability, id],
      );
    }
    const catalog = await store.read(readCatalog);
    const year = await readOutfits(database, firstDayOfPaces(TODAY), TODAY);
    const garment = randomLooks(chance);

    const owned = items.filter(({ status }) => status === 'active');
    const likes = owned.filter(
      ({ id, category, kind, color }) =>
        category === garment.category &&
        (id === 'item-0' ||
          ([color, null].includes(garment.color) &&
            (!kind || [kind, null].includes(garment.kind)))),
    );
    const daysOf = ({ id }: Item) =>
      outfits.filter(({ itemIds }) => itemIds.includes(id)).map(({ date }) => date);
    const wears = likes.map((item) => item.earlierWears + daysOf(item).length);
    const alike = findAlike(garment, catalog, ['item-0']);
    expect({ ...alike, items: ids(alike.items) }).toEqual({
      items: ids(likes),
      wears: sum(wears),
      neverWorn: wears.filter((count) => count === 0).length,
      lastWorn: likes.flatMap(daysOf).sort().at(-1) ?? null,
    });

    const partners = owned.filter(
      (item) =>
        item.availability !== 'to-sell' && !likes.includes(item) && goesWith(anItem(garment), item),
    );
    expect(ids(findPartners(garment, alike.items, catalog, year))).toEqual(ids(partners));

    const expected = naiveForecast(garment, items, outfits);
    const forecast = learnForecast(pacesOf(catalog, year, { day: TODAY, timeZone: 'UTC' }))(
      garment,
    );
    expect(forecast && [forecast.fewest, forecast.likely, forecast.most]).toEqual(expected);
    expect(forecast && costRange(4999, forecast)).toEqual(
      expected && [expected[2], expected[0]].map((count) => Math.round(4999 / (count || 1))),
    );

    seen[forecast ? 'forecasts' : 'refusals'] += 1;
    seen.alike += likes.length;
    seen.partners += partners.length;
  }
  expect(Math.min(...Object.values(seen))).toBeGreaterThanOrEqual(10);
});

test('partners take turns by category, led by what was worn with its likes in one change', () => {
  const tee = anItem({ id: 'tee' });
  const catalog = [
    tee,
    anItem({ id: 'favorite', category: 'bottom', loggedWears: 50 }),
    anItem({ id: 'usual', category: 'bottom', loggedWears: 1 }),
    anItem({ id: 'boots', category: 'shoes' }),
  ];
  const changes = [['tee', 'usual'], ['favorite']];
  const outfits = [{ date: TODAY, note: '', itemIds: changes.flat(), changes }];
  expect(findPartners(tee, [tee], catalog, outfits).map(({ id }) => id)).toEqual([
    'usual',
    'boots',
    'favorite',
  ]);
});

test('the wishlist totals each currency by itself', async () => {
  const price = fc.record({
    priceCents: fc.option(fc.nat(100_000)),
    currency: fc.constantFrom('USD', 'EUR', 'JPY'),
    answer: fc.constantFrom('keep', 'wait', 'pass'),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(price), async (prices) => {
      const { store } = await testStore();
      const expected: Record<string, number> = {};
      for (const { answer, ...fields } of prices) {
        await addWish(store, store.newId(), anItem(fields), fakePhoto(), answer);
        const { priceCents, currency } = fields;
        if (priceCents !== null) expected[currency] = (expected[currency] ?? 0) + priceCents;
      }
      const totals = totalsOf(await store.read(readWishes));
      expect(totals.map(({ currency, cents }) => [currency, cents]).sort()).toEqual(
        Object.entries(expected).sort(),
      );
    }),
    { numRuns: 25 },
  );
});
