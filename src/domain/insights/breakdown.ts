import type { Item } from '../item/item';
import { bucketsOf, sumOf } from '../lists';
import { foldCase } from '../text';
import { wearsIn, type Scope } from './scope';
import { jointCostPerWear } from './value';

export const FACETS = ['kind', 'brand', 'source'] as const;
export type Facet = (typeof FACETS)[number];

export interface Group {
  /** Empty for the items that have no kind, brand or source. */
  key: string;
  /** The first has the most common spelling. */
  items: Item[];
  wears: number;
  costPerWear: number | null;
}

/** "COS" and "Cos" are one brand. */
export function itemsBy(items: readonly Item[], facet: Facet): Map<string, Item[]> {
  const spellings = [...bucketsOf(items, (item) => item[facet] ?? '')];
  const groups = new Map<string, Item[]>();
  for (const [spelling, members] of spellings.sort((a, b) => b[1].length - a[1].length)) {
    const key = foldCase(spelling);
    groups.set(key, groups.get(key)?.concat(members) ?? members);
  }
  return groups;
}

/** Most worn first, and the blank group last. */
export function breakdown(scope: Scope, facet: Facet, currency?: string): Group[] {
  const wearsOf = wearsIn(scope);
  return [...itemsBy(scope.items, facet)]
    .map(([key, members]) => ({
      key,
      items: members,
      wears: sumOf(members, wearsOf),
      costPerWear: currency === undefined ? null : jointCostPerWear(members, currency),
    }))
    .sort(
      (a, b) =>
        Number(a.key === '') - Number(b.key === '') ||
        b.wears - a.wears ||
        b.items.length - a.items.length,
    );
}
