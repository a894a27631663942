import type { Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import type { Habits } from './habits';
import { competes, learnPairing } from './pairing';
import { best } from './ranking';

export const OFFERED_ITEMS = 5;
const LIKELIEST_PER_CATEGORY = 12;

/** Gives a function from the items picked so far to those most likely to be picked next. */
export function nextItemOffer(habits: Habits): (picked: readonly Item[]) => Item[] {
  const pairing = learnPairing(habits);
  const categories: Category[] = ['top', 'bottom', 'dress', ...habits.extras];
  const likeliest = categories.flatMap((category) =>
    best(habits.closet[category], LIKELIEST_PER_CATEGORY, habits.chanceToday),
  );

  return (picked) => {
    // A second top is offered only to someone who has worn it with what they picked.
    const candidates = new Set(
      likeliest.filter((item) => !picked.some(({ category }) => competes(category, item.category))),
    );
    for (const item of picked) {
      for (const partner of pairing.partnersOf(item).keys()) {
        const isLayered = (other: Item): boolean =>
          !competes(other.category, partner.category) || pairing.partnersOf(other).has(partner);
        if (isActive(partner) && picked.every(isLayered)) candidates.add(partner);
      }
    }
    for (const item of picked) candidates.delete(item);
    return best(candidates, OFFERED_ITEMS, (item) => pairing.fit(item, picked));
  };
}
