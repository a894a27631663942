import type { Item } from '../item/item';
import type { Outfit } from './outfit';

/** What someone means to wear on a day. It is never a wear. */
export type Plan = Pick<Outfit, 'date' | 'note' | 'itemIds'>;

export interface PlannedOutfit extends Plan {
  items: Item[];
}
