import fc from 'fast-check';

import { readCompanions, readDaysWorn, readLoggedDayCount } from '@/data/insights/reads';
import { readCatalog } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import { todayOn } from '@/data/ports/clock';
import { basicInsights, premiumInsights } from '@/domain/insights/overview';
import type { Share } from '@/domain/insights/shares';
import { costPerWearOverTime, wearsByMonth } from '@/domain/insights/wearHistory';
import { weekdayHabits, wornOnWeekday } from '@/domain/insights/weekdays';
import type { Item } from '@/domain/item/item';

import { anItem } from '../../scripts/harness/items';
import { NOW, testStore } from '../support/testStore';
import { outfit, storeWardrobe } from './wardrobes';

const DAY = 86_400_000;

/** Crowded around the 14 and 90 day rules. -1 is a day reached by travel. */
const daysAgo = fc.oneof(
  fc.integer({ min: -1, max: 400 }),
  fc.constantFrom(13, 14, 15, 89, 90, 91),
);

const randomItem = fc.record({
  category: fc.constantFrom('top', 'bottom', 'shoes'),
  color: fc.constantFrom('black', 'blue', 'red', null),
  priceCents: fc.constantFrom(null, 0, 1000, 1999, 6000),
  currency: fc.constantFrom('USD', 'USD', 'EUR', 'JPY'),
  earlierWears: fc.constantFrom(0, 0, 0, 1, 7),
  status: fc.constantFrom('active', 'active', 'active', 'archived'),
  createdAt: fc
    .tuple(daysAgo, fc.integer({ min: -12, max: 12 }))
    .map(([days, hours]) => NOW - days * DAY + hours * 3_600_000),
});

const randomWardrobe = fc.record({
  timeZone: fc.constantFrom('UTC', 'America/Los_Angeles', 'Pacific/Auckland'),
  fields: fc.array(randomItem, { maxLength: 14, size: 'max' }),
  log: fc.uniqueArray(
    fc.tuple(daysAgo, fc.uniqueArray(fc.nat(15), { minLength: 1, maxLength: 3 })),
    {
      selector: ([days]) => days,
      maxLength: 20,
      size: 'max',
    },
  ),
});

type Wardrobe = typeof randomWardrobe extends fc.Arbitrary<infer Value> ? Value : never;

/** The stored wardrobe as the app reads it, beside plain scans of what was generated. */
async function open({ timeZone, fields, log }: Wardrobe) {
  const { store } = await testStore({ timeZone });
  const dateOf = (instant: number) => new Date(instant).toLocaleDateString('sv', { timeZone });
  const age = (day: string) => (Date.parse(dateOf(NOW)) - Date.parse(day)) / DAY;
  const items = fields.map((item, index) => anItem({ ...item, id: String(index) }));
  const outfits = log
    .map(([days, picks]) =>
      outfit(dateOf(NOW - days * DAY), ...picks.filter((n) => n < items.length).map(String)),
    )
    .filter(({ itemIds }) => itemIds.length > 0);
  await storeWardrobe(store, items, outfits);

  const days = (item: Item) =>
    outfits
      .filter(({ itemIds }) => itemIds.includes(item.id))
      .map(({ date }) => date)
      .sort();
  const naive = {
    outfits,
    active: items.filter((item) => item.status === 'active'),
    days,
    wears: (item: Item) => item.earlierWears + days(item).length,
    ownedFor: (item: Item) => age(dateOf(item.createdAt)),
    wornLately: (item: Item) => days(item).some((day) => age(day) < 90),
    isIdle: (item: Item) => age(days(item).at(-1) ?? dateOf(item.createdAt)) >= 90,
  };
  const today = todayOn(store.clock);
  const basic = basicInsights(await store.read(readCatalog), today);
  return { store, naive, today, basic, premium: premiumInsights(basic.active, today) };
}

function agrees(check: (opened: Awaited<ReturnType<typeof open>>) => void | Promise<void>) {
  return () =>
    fc.assert(
      fc.asyncProperty(randomWardrobe, async (wardrobe) => check(await open(wardrobe))),
      { numRuns: 60 },
    );
}

const ids = (items: Item[]) => items.map((item) => item.id).sort();
const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const ascending = (values: number[]) => [...values].sort((a, b) => a - b);

describe('every figure agrees with a naive calculation', () => {
  test(
    'totals, never worn, new, idle and the share worn',
    agrees(async ({ store, naive, basic, premium }) => {
      const unworn = naive.active.filter((item) => naive.wears(item) === 0);
      expect(ids(basic.active)).toEqual(ids(naive.active));
      expect(await store.read(readLoggedDayCount)).toBe(naive.outfits.length);
      expect(ids(basic.neverWorn)).toEqual(ids(unworn.filter((i) => naive.ownedFor(i) > 14)));
      expect(ids(basic.newItems)).toEqual(ids(unworn.filter((i) => naive.ownedFor(i) <= 14)));
      expect(ids(premium.idle)).toEqual(ids(naive.active.filter(naive.isIdle)));
      expect(premium.recentShare).toBe(
        naive.active.filter(naive.wornLately).length / naive.active.length || 0,
      );
    }),
  );

  test(
    'item share and wear share',
    agrees(({ naive, basic, premium }) => {
      const logged = (items: Item[]) => items.flatMap(naive.days).length;
      const compare = (shares: Share[], keyOf: (item: Item) => string) => {
        expect(new Set(shares.map(({ key }) => key))).toEqual(new Set(naive.active.map(keyOf)));
        for (const share of shares) {
          const members = naive.active.filter((item) => keyOf(item) === share.key);
          expect(share).toMatchObject({
            items: members.length,
            wears: logged(members),
            itemShare: members.length / naive.active.length,
            wearShare: logged(members) / logged(naive.active) || 0,
          });
        }
      };
      compare(basic.categories, (item) => item.category);
      compare(premium.colors, (item) => item.color ?? 'none');
    }),
  );

  test(
    'rankings and spending, one currency at a time',
    agrees(({ naive, premium }) => {
      const worn = naive.active.filter((item) => naive.wears(item) > 0);
      expect(ids(premium.byWears)).toEqual(ids(worn));
      expect(premium.byWears.map(naive.wears)).toEqual(ascending(worn.map(naive.wears)).reverse());

      const priced = naive.active.filter((item) => item.priceCents !== null);
      const cost = (items: Item[]) => sum(items.map((item) => item.priceCents!));
      const perWear = (item: Item) => Math.round(item.priceCents! / (naive.wears(item) || 1));
      expect(premium.money.map(({ currency }) => currency).sort()).toEqual(
        [...new Set(priced.map((item) => item.currency))].sort(),
      );
      for (const money of premium.money) {
        const own = priced.filter((item) => item.currency === money.currency);
        const everWorn = own.filter((item) => naive.wears(item) > 0);
        expect(ids(money.byCostPerWear)).toEqual(ids(own));
        expect(money.byCostPerWear.map(perWear)).toEqual(ascending(own.map(perWear)));
        expect(money.total).toBe(cost(own));
        expect(money.byUse).toEqual({
          unworn: cost(own) - cost(everWorn),
          idle: cost(everWorn.filter(naive.isIdle)),
          'in-use': cost(everWorn.filter((item) => !naive.isIdle(item))),
        });
      }
    }),
  );

  test(
    'weekday habits',
    agrees(async ({ store, naive, basic }) => {
      const outfits = await store.read(readOutfits);
      for (const { weekday, days, signature } of weekdayHabits(basic.active, outfits, 1)) {
        const fallsOnIt = (day: string) => new Date(day).getUTCDay() === weekday;
        const count = (item: Item) => naive.days(item).filter(fallsOnIt).length;
        const surplus = (item: Item) =>
          count(item) - (naive.days(item).length * days) / outfits.length;
        const worn = naive.active.filter((item) => count(item) > 0);

        expect(days).toBe(naive.outfits.filter(({ date }) => fallsOnIt(date)).length);
        const listed = wornOnWeekday(basic.active, outfits, weekday);
        expect(listed.map((entry) => entry.count)).toEqual(ascending(worn.map(count)).reverse());
        expect(listed.map((entry) => entry.count)).toEqual(listed.map(({ item }) => count(item)));
        expect(signature === null).toBe(worn.length === 0);
        if (signature === null) continue;
        expect(signature.count).toBe(count(signature.item));
        expect(surplus(signature.item)).toBeCloseTo(Math.max(...worn.map(surplus)));
      }
    }),
  );

  test(
    'an item’s wear history',
    agrees(async ({ store, naive }) => {
      for (const item of naive.active.slice(0, 3)) {
        const days = await store.read((db) => readDaysWorn(db, item.id));
        expect(days).toEqual(naive.days(item));
        for (const { month, wears } of wearsByMonth(days, '2026-06')) {
          expect(wears).toBe(days.filter((day) => day.startsWith(month)).length);
        }
        expect(costPerWearOverTime(item, days).map(({ cents }) => cents)).toEqual(
          (item.priceCents === null ? [] : days).map((upTo) =>
            Math.round(
              item.priceCents! / (item.earlierWears + days.filter((d) => d <= upTo).length),
            ),
          ),
        );

        const together = (other: Item) => naive.days(other).filter((d) => days.includes(d)).length;
        const others = naive.active.filter((other) => other !== item && together(other) > 0);
        const companions = await store.read((db) => readCompanions(db, item.id, 3));
        const best = ascending(others.map(together)).reverse().slice(0, 3);
        expect(companions.map(({ count }) => count)).toEqual(best);
        expect(companions.map((entry) => together(entry.item))).toEqual(best);
      }
    }),
  );
});
