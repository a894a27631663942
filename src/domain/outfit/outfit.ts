import type { Day } from '../day';
import type { Item } from '../item/item';

export const NOTE_LENGTH = 200;

export interface Outfit {
  date: Day;
  note: string;
  /** Each item once, however many changes it is part of. */
  itemIds: string[];
  /** Only on a day with several changes of clothes. Read it with `changesOf`. */
  changes?: string[][];
}

export interface WornOutfit extends Outfit {
  items: Item[];
}

/** How many different outfits some pieces make: each top with each bottom, and each dress. */
export function outfitCount(items: readonly Pick<Item, 'category'>[]): number {
  const counts = { top: 0, bottom: 0, dress: 0 };
  for (const { category } of items) {
    if (category === 'top' || category === 'bottom' || category === 'dress') counts[category] += 1;
  }
  return counts.top * counts.bottom + counts.dress;
}
