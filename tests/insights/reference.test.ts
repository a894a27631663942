import {
  readCompanions,
  readDaysWorn,
  readLoggedDayCount,
  readLoggedYears,
} from '@/data/insights/reads';
import { readOutfits } from '@/data/outfits/reads';
import { costRanking, wearRanking } from '@/domain/insights/rankings';
import { allTime } from '@/domain/insights/scope';
import { colorShares, type Share } from '@/domain/insights/shares';
import { bestNextWear, jointCostPerWear } from '@/domain/insights/value';
import { costPerWearOverTime, wearsByMonth } from '@/domain/insights/wearHistory';
import { weekdayHabits, wornOnWeekday } from '@/domain/insights/weekdays';
import type { Item } from '@/domain/item/item';

import { agrees, ascending, ids, sum } from './naive';

describe('every figure agrees with a naive calculation', () => {
  test(
    'totals, never worn, new, idle and the share worn',
    agrees(async ({ store, naive, basic, premium }) => {
      const unworn = naive.active.filter((item) => naive.wears(item) === 0);
      expect(ids(basic.active)).toEqual(ids(naive.active));
      expect(await store.read(readLoggedDayCount)).toBe(naive.outfits.length);
      expect(basic.loggedWears).toBe(naive.outfits.flatMap(({ itemIds }) => itemIds).length);
      expect(await store.read(readLoggedYears)).toEqual(
        [...new Set(naive.outfits.map(({ date }) => date.slice(0, 4)))].sort(),
      );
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
    agrees(({ naive, basic }) => {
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
      compare(colorShares(basic.active), (item) => item.color ?? 'none');
    }),
  );

  test(
    'rankings and spending, one currency at a time',
    agrees(({ naive, basic, premium, today }) => {
      const byWears = wearRanking(allTime(basic.active));
      const worn = naive.active.filter((item) => naive.wears(item) > 0);
      expect(ids(byWears)).toEqual(ids(worn));
      expect(byWears.map(naive.wears)).toEqual(ascending(worn.map(naive.wears)).reverse());

      const priced = naive.active.filter((item) => item.priceCents !== null);
      const cost = (items: Item[]) => sum(items.map((item) => item.priceCents!));
      const perWear = (item: Item) => Math.round(item.priceCents! / (naive.wears(item) || 1));
      expect(premium.money.map(({ currency }) => currency).sort()).toEqual(
        [...new Set(priced.map((item) => item.currency))].sort(),
      );
      for (const money of premium.money) {
        const own = priced.filter((item) => item.currency === money.currency);
        const everWorn = own.filter((item) => naive.wears(item) > 0);
        const byCost = costRanking(basic.active, money.currency);
        expect(jointCostPerWear(basic.active, money.currency)).toBe(
          everWorn.length === 0 ? null : Math.round(cost(own) / sum(own.map(naive.wears))),
        );
        const fall = (item: Item) =>
          perWear(item) - Math.round(item.priceCents! / (naive.wears(item) + 1));
        const wearable = own.filter(
          (item) =>
            naive.wornLately(item) &&
            item.availability === 'at-hand' &&
            !naive.days(item).includes(today.day),
        );
        const next = bestNextWear(basic.active, money.currency, today);
        expect(next ? next.from - next.to : 0).toBe(Math.max(0, ...wearable.map(fall)));
        if (next) expect(next.from).toBe(perWear(next.item));
        expect(ids(byCost)).toEqual(ids(own));
        expect(byCost.map(perWear)).toEqual(ascending(own.map(perWear)));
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

        const together = (other: Item) =>
          naive.outfits.filter(({ changes }) =>
            changes.some((worn) => worn.includes(item.id) && worn.includes(other.id)),
          ).length;
        const others = naive.active.filter((other) => other !== item && together(other) > 0);
        const companions = await store.read((db) => readCompanions(db, item.id, 3));
        const best = ascending(others.map(together)).reverse().slice(0, 3);
        expect(companions.map(({ count }) => count)).toEqual(best);
        expect(companions.map((entry) => together(entry.item))).toEqual(best);
      }
    }),
  );
});
