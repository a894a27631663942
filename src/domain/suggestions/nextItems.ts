import { isAtHand } from '../item/availability';
import type { Category } from '../item/choices';
import type { Item } from '../item/item';
import { best } from '../lists';
import { rememberedWhileHeld } from '../remembered';
import { areAtOdds, competes } from './agreement';
import type { Habits } from './habits';
import { isSameSeason } from './history';
import { suitsOccasion } from './occasions';
import { learnPairing } from './pairing';
import { suitsWeather } from './weather';

export const OFFERED_ITEMS = 5;
const LIKELIEST_PER_CATEGORY = 12;

/** Gives a function from the items picked so far to those most likely to be picked next. */
export const nextItemOffer = rememberedWhileHeld((habits: Habits) => {
  const pairing = learnPairing(habits);
  const categories: Category[] = ['top', 'bottom', 'dress', ...habits.extras];
  const isLikely = (item: Item): boolean =>
    (suitsWeather(item, habits.weather) && suitsOccasion(item, undefined)) ||
    habits.wearsOf(item).some(isSameSeason);
  const likeliest = categories.flatMap((category) =>
    best(habits.closet[category].filter(isLikely), LIKELIEST_PER_CATEGORY, habits.chanceToday),
  );

  return (picked: readonly Item[]): Item[] => {
    // A second top is offered only to someone who has worn it with what they picked.
    const candidates = new Set(
      likeliest.filter(
        (item) =>
          !picked.some((one) => competes(one.category, item.category) || areAtOdds(one, item)),
      ),
    );
    for (const item of picked) {
      for (const partner of pairing.partnersOf(item).keys()) {
        const isLayered = (other: Item): boolean =>
          !competes(other.category, partner.category) || pairing.partnersOf(other).has(partner);
        if (isAtHand(partner) && picked.every(isLayered)) candidates.add(partner);
      }
    }
    for (const item of picked) candidates.delete(item);
    return best(candidates, OFFERED_ITEMS, (item) => pairing.fit(item, picked));
  };
});
