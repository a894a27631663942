import type { Day } from '../day';
import { isActive, type Item } from '../item/item';
import { sumOf } from '../lists';
import type { Looks } from './wish';

/** Among real photos of different garments, one pair in 200 is this alike. */
export const TWIN_SIMILARITY = 0.65;

/** The owned pieces that are like a garment, and how they have been worn. */
export interface Alike {
  /** Most worn first. */
  items: Item[];
  wears: number;
  neverWorn: number;
  lastWorn: Day | null;
}

/**
 * Of its color and kind, or among `twinIds` by their photos. A piece with no kind may be of any in
 * its category, but one with no color is not taken to be of every color.
 */
export function findAlike(
  { category, kind, color }: Looks,
  catalog: readonly Item[],
  twinIds: readonly string[] = [],
): Alike {
  const matches = (item: Item): boolean =>
    (color === null || item.color === color) &&
    (kind === null || item.kind === null || item.kind === kind);
  const items = catalog
    .filter((item) => item.category === category && isActive(item))
    .filter((item) => matches(item) || twinIds.includes(item.id))
    .sort((a, b) => b.wearCount - a.wearCount);
  const days = items.flatMap((item) => item.lastWorn ?? []);
  return {
    items,
    wears: sumOf(items, (item) => item.wearCount),
    neverWorn: items.filter((item) => item.wearCount === 0).length,
    lastWorn: days.sort().at(-1) ?? null,
  };
}
