import { AVAILABILITIES, type Availability, type Category, type Pile } from './choices';
import { isActive, type Item } from './item';

/** Whether the app may suggest it, plan it for today or pack it. Anything active can be logged. */
export function isAtHand(item: Pick<Item, 'status' | 'availability'>): boolean {
  return isActive(item) && item.availability === 'at-hand';
}

export function isPile(availability: Availability): availability is Pile {
  return availability === 'to-donate' || availability === 'to-sell';
}

/** Owned and meant to stay so, wherever it is just now. */
export function isStaying(item: Pick<Item, 'status' | 'availability'>): boolean {
  return isActive(item) && !isPile(item.availability);
}

/** The ways in which some of these items are not at hand. */
export function absencesIn(items: readonly Item[]): Availability[] {
  const present = new Set(items.map((item) => item.availability));
  return AVAILABILITIES.filter((value) => value !== 'at-hand' && present.has(value));
}

export function itemsThatAre(availability: Availability, items: readonly Item[]): Item[] {
  return items.filter((item) => item.availability === availability && isActive(item));
}

const LAUNDERED: readonly Category[] = ['top', 'bottom', 'dress', 'other'];

/** Whether it goes in the wash with the rest of an outfit, as shoes, bags and coats do not. */
export function isLaundered({ category, kind }: Pick<Item, 'category' | 'kind'>): boolean {
  return LAUNDERED.includes(category) || kind === 'socks';
}
