import type { Availability, Pile } from './choices';
import { isActive, type Item } from './item';

/** Whether the app may suggest it, plan it for today or pack it. Anything active can be logged. */
export function isAtHand(item: Pick<Item, 'status' | 'availability'>): boolean {
  return isActive(item) && item.availability === 'at-hand';
}

export function isPile(availability: Availability): availability is Pile {
  return availability === 'to-donate' || availability === 'to-sell';
}
