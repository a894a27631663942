import type { Day } from '../day';
import type { Item } from '../item/item';
import { indexById, itemsWithIds } from '../item/lookup';
import { changesOf } from './changes';
import { inDressingOrder } from './collage';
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

/** The few pieces that tell a day from others: of its fullest change, one of each category first. */
export function tellingPieces(outfit: WornOutfit): Item[] {
  const [fullest = []] = itemsByChange(outfit).sort((a, b) => b.length - a.length);
  const ordered = inDressingOrder(fullest);
  const firsts = ordered.filter((item, index) => item.category !== ordered[index - 1]?.category);
  return [...new Set([...firsts, ...ordered])].slice(0, TELLING_PIECES);
}
