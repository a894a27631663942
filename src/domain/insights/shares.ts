import { CATEGORIES, COLOR_SWATCHES, COLORS, type Category, type Color } from '../item/choices';
import type { Item } from '../item/item';

export type ColorKey = Color | 'none';

/** A color's or category's part of the wardrobe. Shares run from 0 to 1. */
export interface Share<Key extends string = string> {
  key: Key;
  items: number;
  /** Logged wears only. */
  wears: number;
  itemShare: number;
  wearShare: number;
}

export function colorKey(item: Pick<Item, 'color'>): ColorKey {
  return item.color ?? 'none';
}

const UNDYED = '#D5D1CA';

export function swatchOf(key: ColorKey): string {
  return key === 'none' ? UNDYED : COLOR_SWATCHES[key];
}

function sharesBy<Key extends string>(
  items: readonly Item[],
  keys: readonly Key[],
  keyOf: (item: Item) => Key,
): Share<Key>[] {
  const groups = new Map(keys.map((key) => [key, { key, items: 0, wears: 0 }]));
  let allWears = 0;
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group === undefined) continue;
    group.items += 1;
    group.wears += item.loggedWears;
    allWears += item.loggedWears;
  }
  return [...groups.values()]
    .filter((group) => group.items > 0)
    .map((group) => ({
      ...group,
      itemShare: group.items / items.length,
      wearShare: group.wears / Math.max(1, allWears),
    }))
    .sort((a, b) => b.items - a.items);
}

/** Largest first. */
export function colorShares(items: readonly Item[]): Share<ColorKey>[] {
  return sharesBy(items, [...COLORS, 'none'], colorKey);
}

/** Largest first. */
export function categoryShares(items: readonly Item[]): Share<Category>[] {
  return sharesBy(items, CATEGORIES, (item) => item.category);
}
