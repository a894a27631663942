import { addDays, type Day } from '../day';
import { costPerWear, NEW_FOR_DAYS, type Item } from '../item/item';
import { sumOf } from '../lists';
import { byCurrency } from '../money/byCurrency';
import { compareCodes } from '../text';
import { isWithin, type DayRange } from './period';
import { costRanking } from './rankings';

/** The money of one currency, in hundredths. */
export interface Ledger {
  currency: string;
  spent: number;
  recovered: number;
  bestBuy: Item | null;
  worstBuy: Item | null;
}

/** What came into the wardrobe and what left it. */
export interface Turnover {
  /** By purchase date alone, since cataloging an old coat is not buying it. Oldest first. */
  cameIn: Item[];
  wentOut: Item[];
  /** Among what came in and has a source. */
  secondHand: { count: number; of: number };
  /** The currency with the most purchases and sales first. */
  ledgers: Ledger[];
}

/** Oldest first. */
export function dated(
  items: readonly Item[],
  by: 'purchaseDate' | 'archivedOn',
  range: DayRange,
): Item[] {
  return items
    .filter((item) => isWithin(item[by], range))
    .sort((a, b) => compareCodes(a[by] ?? '', b[by] ?? ''));
}

/** Nothing is the best buy for a single wear, or the worst while it is still new. */
function judge(ranking: Item[], lastDay: Day): Pick<Ledger, 'bestBuy' | 'worstBuy'> {
  const bestBuy = ranking.find((item) => item.wearCount > 1) ?? null;
  const least = (bestBuy && costPerWear(bestBuy)) ?? Infinity;
  const newFrom = addDays(lastDay, -NEW_FOR_DAYS);
  const worse = ranking.filter(
    (item) => (item.purchaseDate ?? '') < newFrom && (costPerWear(item) ?? 0) > least,
  );
  return { bestBuy, worstBuy: worse.at(-1) ?? null };
}

/** `items` are those of the range's scope. */
export function turnoverIn(items: readonly Item[], range: DayRange, today: Day): Turnover {
  const cameIn = dated(items, 'purchaseDate', range);
  const wentOut = dated(items, 'archivedOn', range);
  // A gift's price is what it is worth, not what was spent.
  const buys = cameIn.filter((item) => item.priceCents && item.source !== 'gift');
  const sales = wentOut.flatMap(({ sale }) => (sale?.cents ? sale : []));
  const currencies = byCurrency([...buys, ...sales]);
  return {
    cameIn,
    wentOut,
    secondHand: {
      count: cameIn.filter((item) => item.source === 'second-hand').length,
      of: cameIn.filter((item) => item.source !== null).length,
    },
    ledgers: currencies.map(([currency]) => {
      const ranking = costRanking(buys, currency);
      return {
        currency,
        spent: sumOf(ranking, (item) => item.priceCents ?? 0),
        recovered: sumOf(sales, (sale) => (sale.currency === currency ? sale.cents : 0)),
        ...judge(ranking, today < range.to ? today : range.to),
      };
    }),
  };
}
