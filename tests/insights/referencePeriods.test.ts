import { breakdown, FACETS } from '@/domain/insights/breakdown';
import { rangeOf } from '@/domain/insights/period';
import { costEnds, wearEnds } from '@/domain/insights/rankings';
import { allTime, outfitsIn, scopeOf, totalLoggedWears, type Scope } from '@/domain/insights/scope';
import { colorShares } from '@/domain/insights/shares';
import { weekdayHabits } from '@/domain/insights/weekdays';
import { reviewYear } from '@/domain/insights/year';
import { costPerWear, type Item } from '@/domain/item/item';

import { agrees, ascending, ids, sum } from './naive';

type Count = (item: Item) => number;

const colorOf = (item: Item) => item.color ?? 'none';
const pricedIn = (items: Item[], currency: string) =>
  items.filter((item) => item.priceCents !== null && item.currency === currency);

function expectBreakdowns(scope: Scope, owned: Item[], wears: Count, wearsByEnd: Count): void {
  for (const facet of FACETS) {
    const keyOf = (item: Item) => (item[facet] ?? '').toLowerCase();
    const groups = breakdown(scope, facet, 'USD');
    expect(groups.map(({ key }) => key).sort()).toEqual([...new Set(owned.map(keyOf))].sort());
    expect(groups.map((group) => [ids(group.items), group.wears, group.costPerWear])).toEqual(
      groups.map(({ key }) => {
        const members = owned.filter((item) => keyOf(item) === key);
        const priced = pricedIn(members, 'USD');
        const cost = sum(priced.map((item) => item.priceCents!)) / sum(priced.map(wearsByEnd));
        return [ids(members), sum(members.map(wears)), isFinite(cost) ? Math.round(cost) : null];
      }),
    );
  }
}

describe('every figure agrees with a naive calculation', () => {
  test(
    'kinds, brands and sources of all time',
    agrees(({ naive, catalog }) =>
      expectBreakdowns(allTime(catalog), naive.active, naive.wears, naive.wears),
    ),
  );

  test(
    'a period',
    agrees(({ naive, catalog, history, today }) => {
      // The ages of each one's first and last day.
      const periods = {
        '90d': [89, 0],
        '365d': [364, 0],
        '2025': [naive.age('2025-01-01'), naive.age('2025-12-31')],
        '2026-01-01_2026-03-17': [naive.age('2026-01-01'), naive.age('2026-03-17')],
      } as const;
      for (const [period, [first, last]] of Object.entries(periods)) {
        const isByEnd = (day: string) => naive.age(day) >= last;
        const isIn = (day: string) => isByEnd(day) && naive.age(day) <= first;
        const wears: Count = (item) => naive.days(item).filter(isIn).length;
        const byEnd: Count = (item) => item.earlierWears + naive.days(item).filter(isByEnd).length;
        const days = naive.outfits.filter(({ date }) => isIn(date));
        const worn = naive.items.filter(wears);
        const owned = naive.items.filter((item) => {
          const events = [item.purchaseDate ?? [], item.archivedOn ?? [], naive.days(item)].flat();
          const starts = [item.purchaseDate ?? naive.dateOf(item.createdAt), ...naive.days(item)];
          return (
            events.some(isIn) ||
            (starts.some(isByEnd) && naive.age(item.archivedOn ?? today.day) <= first)
          );
        });

        const scope = scopeOf(catalog, history, rangeOf(period, today.day)!, today.timeZone);
        const outfits = outfitsIn(history, scope.range);
        expect(ids(scope.items)).toEqual(ids(owned));
        expect(totalLoggedWears(scope.items)).toBe(days.flatMap(({ itemIds }) => itemIds).length);
        expect(weekdayHabits(scope.items, outfits, 0).map((habit) => habit.days)).toEqual(
          [0, 1, 2, 3, 4, 5, 6].map(
            (n) => days.filter(({ date }) => new Date(date).getUTCDay() === n).length,
          ),
        );
        for (const { key, itemShare, wearShare } of colorShares(scope.items)) {
          const members = owned.filter((item) => colorOf(item) === key);
          expect([itemShare, wearShare]).toEqual([
            members.length / owned.length,
            sum(members.map(wears)) / sum(worn.map(wears)) || 0,
          ]);
        }
        const stillOwned = worn.filter((item) => item.status === 'active');
        expect(wearEnds(scope).first.map(wears)).toEqual(ascending(worn.map(wears)).reverse());
        expect(wearEnds(scope).last.map(wears)).toEqual(ascending(stillOwned.map(wears)));
        for (const currency of ['USD', 'JPY']) {
          const costs = (items: Item[]) =>
            ascending(
              pricedIn(items, currency).map((item) => Math.round(item.priceCents! / byEnd(item))),
            );
          const ends = costEnds(scope, currency);
          expect(ends.first.map(costPerWear)).toEqual(costs(worn));
          expect(ends.last.map(costPerWear)).toEqual(costs(stillOwned).reverse());
        }
        expectBreakdowns(scope, owned, wears, byEnd);
      }
    }),
  );

  test(
    'what was worn in a year',
    agrees(({ naive, catalog, history, today }) => {
      for (const year of ['2025', '2026']) {
        const review = reviewYear(catalog, history, year, today);
        const wearsIn = (prefix: string, items: Item[]) =>
          items.flatMap(naive.days).filter((day) => day.startsWith(prefix)).length;
        const wears: Count = (item) => wearsIn(year, [item]);
        const days = naive.outfits.filter(({ date }) => date.startsWith(year));
        const worn = naive.items.filter(wears);

        expect(review.days.map(({ date }) => date)).toEqual(days.map(({ date }) => date).sort());
        expect(review.wears).toBe(wearsIn(year, naive.items));
        expect(review.pieces.map(wears)).toEqual(ascending(worn.map(wears)).reverse());
        expect(review.pieces.map((item) => item.loggedWears)).toEqual(review.pieces.map(wears));
        for (const { date, color } of review.days) {
          const colored = worn.filter((item) => item.color && naive.days(item).includes(date));
          const main = ['top', 'bottom', 'shoes'].find((c) =>
            colored.some((item) => item.category === c),
          );
          expect(
            main ? colored.filter((item) => item.category === main).map(colorOf) : ['none'],
          ).toContain(color);
        }

        expect(review.colors.map(({ key }) => key).sort()).toEqual(
          [...new Set(worn.map(colorOf))].sort(),
        );
        for (const { key, wearShare } of review.colors) {
          const members = worn.filter((item) => colorOf(item) === key);
          expect(wearShare).toBe(wearsIn(year, members) / wearsIn(year, worn));
          expect(review.months.map((month) => month.wears[key] ?? 0)).toEqual(
            Array.from({ length: 12 }, (_, n) =>
              wearsIn(`${year}-${String(n + 1).padStart(2, '0')}`, members),
            ),
          );
        }

        const keyOf = (set: string[]) => [...set].sort().join();
        const sets = new Set(
          days
            .flatMap(({ changes }) => changes)
            .filter((set) => set.length > 1)
            .map(keyOf),
        );
        const repeats = [...sets]
          .map(
            (key) =>
              [key, days.filter(({ changes }) => changes.map(keyOf).includes(key)).length] as const,
          )
          .filter(([, count]) => count > 1);
        expect(
          review.outfits.map((outfit) => [ids(outfit.items).join(), outfit.days]).sort(),
        ).toEqual(repeats.sort());
        expect(review.outfits.map((outfit) => outfit.days)).toEqual(
          ascending(repeats.map(([, count]) => count)).reverse(),
        );
      }
    }),
  );

  test(
    'what came and went in a year, one currency at a time',
    agrees(({ naive, catalog, history, today }) => {
      for (const [year, lastDay] of Object.entries({ 2025: '2025-12-31', 2026: today.day })) {
        const review = reviewYear(catalog, history, year, today);
        const came = naive.items.filter((item) => item.purchaseDate?.startsWith(year));
        const went = naive.items.filter((item) => item.archivedOn?.startsWith(year));
        expect([ids(review.cameIn), ids(review.wentOut)]).toEqual([ids(came), ids(went)]);
        expect(review.secondHand).toEqual({
          count: came.filter((item) => item.source === 'second-hand').length,
          of: came.filter((item) => item.source).length,
        });

        const wears: Count = (item) =>
          item.earlierWears + naive.days(item).filter((day) => day.slice(0, 4) <= year).length;
        const perWear: Count = (item) => Math.round(item.priceCents! / (wears(item) || 1));
        for (const currency of ['USD', 'EUR', 'JPY']) {
          const buys = pricedIn(came, currency).filter(
            (item) => item.priceCents! > 0 && item.source !== 'gift',
          );
          const sold = went.filter(
            (item) => item.sale?.currency === currency && item.sale.cents > 0,
          );
          const ledger = review.ledgers.find((entry) => entry.currency === currency);
          expect(ledger !== undefined).toBe(buys.length + sold.length > 0);
          if (ledger === undefined) continue;
          expect(ledger.spent).toBe(sum(buys.map((item) => item.priceCents!)));
          expect(ledger.recovered).toBe(sum(sold.map((item) => item.sale!.cents)));

          const settled = buys.filter(
            (item) => naive.age(item.purchaseDate!) - naive.age(lastDay) > 14,
          );
          const best = Math.min(...buys.filter((item) => wears(item) > 1).map(perWear));
          const worst = Math.max(...settled.map(perWear));
          expect(ledger.bestBuy && costPerWear(ledger.bestBuy)).toBe(isFinite(best) ? best : null);
          expect(ledger.worstBuy && costPerWear(ledger.worstBuy)).toBe(worst > best ? worst : null);
        }
      }
    }),
  );
});
