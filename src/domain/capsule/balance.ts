import { CATEGORIES, type Category } from '../item/choices';
import { sumOf } from '../lists';

export type PerCategory = Record<Category, number>;

/** The fewest and most pieces that each category may have in a capsule. */
export interface Balance {
  least: PerCategory;
  most: PerCategory;
}

/** What a capsule is drawn from. `size` is at least the pins and at most what is available. */
export interface Stock {
  size: number;
  available: PerCategory;
  pinned: PerCategory;
}

/** The proportions of a classic capsule, for when the log cannot give any. */
const CLASSIC_MIX: PerCategory = {
  top: 34,
  bottom: 20,
  dress: 8,
  outerwear: 11,
  shoes: 15,
  bag: 5,
  accessory: 6,
  other: 1,
};

/** A category with this part of the wears always has a piece. */
const STAPLE_SHARE = 0.1;

export function perCategory(valueOf: (category: Category) => number): PerCategory {
  return Object.fromEntries(CATEGORIES.map((key) => [key, valueOf(key)])) as PerCategory;
}

export function countByCategory(pieces: readonly { category: Category }[]): PerCategory {
  const counts = perCategory(() => 0);
  for (const piece of pieces) counts[piece.category] += 1;
  return counts;
}

function sum(counts: PerCategory): number {
  return sumOf(CATEGORIES, (category) => counts[category]);
}

/** Hands out the places left beside the pins in proportion to `weights` (Sainte-Laguë). */
function apportion(
  { size, pinned }: Stock,
  weights: PerCategory,
  limits: PerCategory,
): PerCategory {
  const places = { ...pinned };
  const claim = (category: Category): number => weights[category] / (2 * places[category] + 1);
  while (sum(places) < size) {
    const [next] = CATEGORIES.filter((category) => places[category] < limits[category]).sort(
      (a, b) => claim(b) - claim(a),
    );
    if (next === undefined) break;
    places[next] += 1;
  }
  return places;
}

export function classicBalance(stock: Stock): Balance {
  const places = apportion(stock, CLASSIC_MIX, stock.available);
  return { least: places, most: places };
}

/**
 * Each category gets at least a third of its share of the wears, and none more than half of the
 * capsule. Pins, and a wardrobe with too little else, come before both rules.
 */
export function wornBalance(stock: Stock, wears: PerCategory): Balance {
  const { size, available, pinned } = stock;
  const allWears = Math.max(1, sum(wears));
  const capped = (cap: number): PerCategory =>
    perCategory((category) => Math.min(available[category], Math.max(cap, pinned[category])));
  let cap = Math.ceil(size / 2);
  while (sum(capped(cap)) < size) cap += 1;

  const most = capped(cap);
  const floors = perCategory((category) => {
    const share = wears[category] / allWears;
    const floor = Math.max(Math.floor((share * size) / 3), share >= STAPLE_SHARE ? 1 : 0);
    return Math.min(floor, most[category]);
  });
  return { least: apportion(stock, wears, floors), most };
}
