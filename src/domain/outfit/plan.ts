import type { Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import type { Outfit } from './outfit';

/** What someone means to wear on a day. It is never a wear. */
export type Plan = Pick<Outfit, 'date' | 'note' | 'itemIds'>;

export interface PlannedOutfit extends Plan {
  items: Item[];
}

const MAIN_CATEGORIES: readonly Category[] = ['top', 'bottom', 'dress'];

/** Other shoes or another coat still make it the outfit that was planned. */
export function isWorn(planned: readonly Item[], wornIds: readonly string[]): boolean {
  const pieces = planned.filter(isActive);
  const main = pieces.filter(({ category }) => MAIN_CATEGORIES.includes(category));
  const telling = main.length > 0 ? main : pieces;
  return telling.length > 0 && telling.every(({ id }) => wornIds.includes(id));
}
