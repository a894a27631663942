import { costPerWear, type Item } from './item';

type Sold = Pick<Item, 'priceCents' | 'currency' | 'sale'>;

/** The price less the sale, below zero after a profit. Null unless both are in one currency. */
function netCost({ priceCents, currency, sale }: Sold): number | null {
  return priceCents === null || sale?.currency !== currency ? null : priceCents - sale.cents;
}

/** In hundredths of the item's currency. It stands beside `costPerWear`, never in its place. */
export function netCostPerWear(item: Sold & Pick<Item, 'wearCount'>): number | null {
  const cents = costPerWear({ priceCents: netCost(item), wearCount: item.wearCount });
  // A tiny profit rounds to -0, which would be shown with its sign.
  return cents === 0 ? 0 : cents;
}
