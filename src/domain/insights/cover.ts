import type { Category } from '../item/choices';
import { isCutOut, type Item } from '../item/item';

/** A 4:5 box in percent of a square, turned by degrees. */
export interface CoverPiece {
  item: Item;
  x: number;
  y: number;
  width: number;
  height: number;
  turn: number;
}

type Spot = readonly [centerX: number, centerY: number, width: number, turn: number];

// For each number of pieces, the most worn first.
// prettier-ignore
const SPREADS: readonly (readonly Spot[])[] = [
  [[50, 54, 66, 0]],
  [[35, 47, 52, -6], [66, 63, 48, 7]],
  [[50, 38, 50, 0], [27, 68, 40, -8], [73, 68, 40, 8]],
  [[50, 33, 46, 0], [23, 59, 40, -8], [77, 59, 40, 8], [50, 78, 32, -4]],
  [[50, 33, 46, 0], [22, 52, 38, -9], [78, 52, 38, 9], [37, 80, 30, -5], [65, 80, 29, 6]],
  [[50, 29, 42, 0], [22, 48, 37, -10], [78, 48, 37, 10], [50, 73, 39, 2], [19, 82, 27, -6], [81, 82, 27, 7]],
];

const SMALL: readonly Category[] = ['shoes', 'bag', 'accessory'];
const MOST_SMALL = 2;
const isSmall = (item: Item): boolean => SMALL.includes(item.category);

/** The most worn of each category come first, or the cover would be all shoes and jeans. */
export function coverPieces(mostWorn: readonly Item[], room: number): Item[] {
  const seen = new Set<Category>();
  const firsts = mostWorn.filter(({ category }) => !seen.has(category) && seen.add(category));
  const small = firsts.filter(isSmall).slice(0, Math.min(MOST_SMALL, Math.floor(room / 3)));
  const clothes = [...firsts, ...mostWorn].filter((item) => !isSmall(item));
  const chosen = [...new Set([...small, ...clothes, ...mostWorn])].slice(0, room);
  const rank = (item: Item): number => (isSmall(item) ? 2 : item.category === 'bottom' ? 1 : 0);
  return chosen.sort((a, b) => rank(a) - rank(b));
}

/** A flat lay inside an arch, from back to front. */
export function layOutCover(mostWorn: readonly Item[]): CoverPiece[] {
  const pieces = coverPieces(mostWorn, SPREADS.length);
  return (SPREADS[pieces.length - 1] ?? [])
    .flatMap(([centerX, centerY, room, turn], index) => {
      const item = pieces[index];
      if (item === undefined) return [];
      // A photo with its background fills its box to the corners, and would hide its neighbors.
      const width = isCutOut(item) ? room : room * 0.76;
      const height = width * 1.25;
      return { item, x: centerX - width / 2, y: centerY - height / 2, width, height, turn };
    })
    .reverse();
}
