import type { Lock } from '../billing/limits';
import { bucketsOf } from '../lists';
import { compareCodes } from '../text';
import { COLORS } from './choices';
import { costPerWear, type Item } from './item';
import { orderNames, type Compare } from './nameOrder';

export const SORTS = [
  'newest',
  'name',
  'color',
  'most-worn',
  'least-worn',
  'last-worn',
  'price',
  'cost-per-wear',
] as const;
export type Sort = (typeof SORTS)[number];

/** The sorts that need a subscription. */
export const SORT_LOCKS: Readonly<Partial<Record<Sort, Lock>>> = {
  'most-worn': 'sort-by-wears',
  'least-worn': 'sort-by-wears',
  'cost-per-wear': 'cost-per-wear',
};

/** Highest first. Currencies are never compared: `currency` leads and the others follow in turn. */
function byAmount(
  items: Item[],
  currency: string,
  amountOf: (item: Item) => number | null,
): Item[] {
  const group = (item: Item): string => (item.currency === currency ? '' : item.currency);
  const priced = items
    .filter((item) => item.priceCents !== null)
    .map((item) => ({ item, group: group(item), amount: amountOf(item) ?? 0 }))
    .sort((a, b) => compareCodes(a.group, b.group) || b.amount - a.amount);
  return [...priced.map(({ item }) => item), ...items.filter((item) => item.priceCents === null)];
}

/** What an order depends on, besides the items. */
export interface SortContext {
  currency: string;
  nameOf: (item: Item) => string;
  compare: Compare;
}

function byName(items: Item[], { nameOf, compare }: SortContext): Item[] {
  const named = bucketsOf(items, nameOf);
  return orderNames(named.keys(), compare).flatMap((name) => named.get(name) ?? []);
}

function byColor(items: Item[]): Item[] {
  const colored = bucketsOf(items, (item) => item.color);
  return [...COLORS, null].flatMap((color) => colored.get(color) ?? []);
}

/** Takes items newest first, which is also the order of ties. */
export function sortItems(items: Item[], sort: Sort, context: SortContext): Item[] {
  const { currency } = context;
  switch (sort) {
    case 'newest':
      return items;
    case 'name':
      return byName(items, context);
    case 'color':
      return byColor(items);
    case 'most-worn':
      return [...items].sort((a, b) => b.wearCount - a.wearCount);
    case 'least-worn':
      return [...items].sort((a, b) => a.wearCount - b.wearCount);
    case 'last-worn':
      return [...items].sort((a, b) => compareCodes(b.lastWorn ?? '', a.lastWorn ?? ''));
    case 'price':
      return byAmount(items, currency, (item) => item.priceCents);
    case 'cost-per-wear':
      return byAmount(items, currency, costPerWear);
  }
}
