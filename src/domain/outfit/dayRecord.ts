import type { Day } from '../day';
import type { Item } from '../item/item';
import { indexById, itemsWithIds } from '../item/lookup';
import { changesOf } from './changes';
import { mainPieces } from './collage';
import type { WornOutfit } from './outfit';
import type { PlannedOutfit } from './plan';

/** All that one day of the calendar holds. */
export interface DayRecord {
  outfit?: WornOutfit;
  plan?: PlannedOutfit;
  photoId?: string;
}

export type DayRecords = Record<Day, DayRecord>;

export function itemsByChange(outfit: WornOutfit): Item[][] {
  const itemsById = indexById(outfit.items);
  return changesOf(outfit).map((ids) => itemsWithIds(itemsById, ids));
}

const TELLING_PIECES = 3;

/** The few pieces that tell a day from others, from its fullest change of clothes. */
export function tellingPieces(outfit: WornOutfit): Item[] {
  const [fullest = []] = itemsByChange(outfit).sort((a, b) => b.length - a.length);
  return mainPieces(fullest, TELLING_PIECES);
}
