import type { Today } from '../day';
import type { Item } from '../item/item';
import { IDLE_DAYS, unwornFor } from './idle';

export const USES = ['in-use', 'idle', 'unworn'] as const;
/** Worn lately, worn only longer ago, or not worn at all. */
export type Use = (typeof USES)[number];

/** What the priced items of one currency cost. Amounts are hundredths. */
export interface Spending {
  currency: string;
  items: number;
  total: number;
  byUse: Record<Use, number>;
}

export function classifyUse(today: Today): (item: Item) => Use {
  const isIdle = unwornFor(IDLE_DAYS, today);
  return (item) => (item.wearCount === 0 ? 'unworn' : isIdle(item) ? 'idle' : 'in-use');
}

/** One entry per currency, the one with the most items first. */
export function spendingByCurrency(items: readonly Item[], today: Today): Spending[] {
  const classify = classifyUse(today);
  const byCurrency = new Map<string, Spending>();
  for (const item of items) {
    if (item.priceCents === null) continue;
    const spending = byCurrency.get(item.currency) ?? {
      currency: item.currency,
      items: 0,
      total: 0,
      byUse: { 'in-use': 0, idle: 0, unworn: 0 },
    };
    byCurrency.set(item.currency, spending);
    spending.items += 1;
    spending.total += item.priceCents;
    spending.byUse[classify(item)] += item.priceCents;
  }
  return [...byCurrency.values()].sort(
    (a, b) => b.items - a.items || (a.currency < b.currency ? -1 : 1),
  );
}
