// Random wardrobes in real SQLite, beside plain scans of what was generated.
import fc from 'fast-check';

import { readCatalog } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import { todayOn } from '@/data/ports/clock';
import { basicInsights, premiumInsights } from '@/domain/insights/overview';
import type { Item } from '@/domain/item/item';

import { anItem } from '../../scripts/harness/items';
import { NOW, testStore } from '../support/testStore';
import { storeWardrobe } from './wardrobes';

const DAY = 86_400_000;

/** Crowded around the 14, 90 and 365 day rules and New Year. -1 is a day reached by travel. */
const daysAgo = fc.oneof(
  fc.integer({ min: -1, max: 400 }),
  fc.constantFrom(13, 14, 15, 89, 90, 91, 165, 166, 364, 365),
);

const someDay = daysAgo.map((days) => new Date(NOW - days * DAY).toISOString().slice(0, 10));
const currency = fc.constantFrom('USD', 'USD', 'USD', 'EUR', 'JPY');

/** A few pieces are worn often, so that outfits repeat. */
const change = fc.uniqueArray(fc.oneof(fc.nat(15), fc.nat(2)), { minLength: 1, maxLength: 3 });

const randomItem = fc.record({
  category: fc.constantFrom('top', 'bottom', 'shoes'),
  color: fc.constantFrom('black', 'blue', 'red', null),
  priceCents: fc.constantFrom(null, 0, 1000, 1999, 6000),
  currency,
  kind: fc.constantFrom('jeans', 'shirt', 'own:Kimono', null),
  brand: fc.constantFrom('', 'COS', 'Cos', 'Écru'),
  source: fc.constantFrom('new', 'new', 'second-hand', 'gift', null),
  availability: fc.constantFrom('at-hand', 'at-hand', 'wash', 'to-sell'),
  purchaseDate: fc.option(someDay),
  archivedOn: someDay,
  sale: fc.option(fc.record({ cents: fc.constantFrom(0, 750, 4000), currency })),
  earlierWears: fc.constantFrom(0, 0, 0, 1, 7),
  status: fc.constantFrom('active', 'active', 'active', 'archived'),
  createdAt: fc
    .tuple(daysAgo, fc.integer({ min: -12, max: 12 }))
    .map(([days, hours]) => NOW - days * DAY + hours * 3_600_000),
});

const randomWardrobe = fc.record({
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland'),
  fields: fc.array(randomItem, { maxLength: 14, size: 'max' }),
  log: fc.uniqueArray(fc.tuple(daysAgo, fc.array(change, { minLength: 1, maxLength: 2 })), {
    selector: ([days]) => days,
    maxLength: 20,
    size: 'max',
  }),
});

type Wardrobe = typeof randomWardrobe extends fc.Arbitrary<infer Value> ? Value : never;

async function open({ timeZone, fields, log }: Wardrobe) {
  const { store } = await testStore({ timeZone });
  const dateOf = (instant: number) => new Date(instant).toLocaleDateString('sv', { timeZone });
  const midnight = Date.parse(dateOf(NOW));
  const age = (day: string) => (midnight - Date.parse(day)) / DAY;
  const items = fields.map((item, index) =>
    anItem({
      ...item,
      ...(item.status === 'active' && { archivedOn: null, sale: null }),
      id: String(index),
    }),
  );
  const outfits = log
    .map(([days, picks]) => {
      const changes = picks.map((worn) => worn.filter((n) => n < items.length).map(String));
      return {
        date: dateOf(NOW - days * DAY),
        note: '',
        itemIds: [...new Set(changes.flat())],
        changes,
      };
    })
    .filter(({ itemIds }) => itemIds.length > 0);
  await storeWardrobe(store, items, outfits);

  const days = (item: Item) =>
    outfits
      .filter(({ itemIds }) => itemIds.includes(item.id))
      .map(({ date }) => date)
      .sort();
  const naive = {
    items,
    outfits,
    age,
    dateOf,
    active: items.filter((item) => item.status === 'active'),
    days,
    wears: (item: Item) => item.earlierWears + days(item).length,
    ownedFor: (item: Item) => age(dateOf(item.createdAt)),
    wornLately: (item: Item) => days(item).some((day) => age(day) >= 0 && age(day) < 90),
    isIdle: (item: Item) =>
      age(days(item).findLast((day) => age(day) >= 0) ?? dateOf(item.createdAt)) >= 90,
  };
  const today = todayOn(store.clock);
  const [catalog, history] = [await store.read(readCatalog), await store.read(readOutfits)];
  const basic = basicInsights(catalog, today);
  return {
    store,
    catalog,
    history,
    naive,
    today,
    basic,
    premium: premiumInsights(basic.active, today),
  };
}

export function agrees(check: (opened: Awaited<ReturnType<typeof open>>) => void | Promise<void>) {
  return () =>
    fc.assert(
      fc.asyncProperty(randomWardrobe, async (wardrobe) => check(await open(wardrobe))),
      { numRuns: 40 },
    );
}

export const ids = (items: Item[]) => items.map((item) => item.id).sort();
export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
export const ascending = (values: number[]) => [...values].sort((a, b) => a - b);
