import type { Today } from '../day';
import type { Item } from '../item/item';
import { sumOf } from '../lists';
import { byCurrency } from '../money/byCurrency';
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
  return byCurrency(items.filter((item) => item.priceCents !== null)).map(([currency, priced]) => {
    const byUse = { 'in-use': 0, idle: 0, unworn: 0 };
    for (const item of priced) byUse[classify(item)] += item.priceCents ?? 0;
    return { currency, items: priced.length, total: sumOf(USES, (use) => byUse[use]), byUse };
  });
}
