import type { Availability, Category, Pile } from './choices';
import { isActive, type Item } from './item';

/** Whether the app may suggest it, plan it for today or pack it. Anything active can be logged. */
export function isAtHand(item: Pick<Item, 'status' | 'availability'>): boolean {
  return isActive(item) && item.availability === 'at-hand';
}

export function isPile(availability: Availability): availability is Pile {
  return availability === 'to-donate' || availability === 'to-sell';
}

export function itemsThatAre(availability: Availability, items: readonly Item[]): Item[] {
  return items.filter((item) => item.availability === availability && isActive(item));
}

const LAUNDERED: readonly Category[] = ['top', 'bottom', 'dress', 'other'];

/** Whether it goes in the wash with the rest of an outfit, as shoes, bags and coats do not. */
export function isLaundered({ category, kind }: Pick<Item, 'category' | 'kind'>): boolean {
  return LAUNDERED.includes(category) || kind === 'socks';
}

/** Empty if no place was ever named for it. */
export function storagePlaceOf(item: Pick<Item, 'storedIn' | 'place'>): string {
  return item.storedIn || item.place;
}
