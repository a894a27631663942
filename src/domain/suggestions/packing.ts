import type { Category } from '../item/choices';
import type { Item } from '../item/item';
import { outfitCount } from '../outfit/outfit';
import type { Habits } from './habits';
import { learnPairing } from './pairing';
import { best } from './ranking';

export const MAX_TRIP_DAYS = 60;
const CANDIDATES = 80;

type Counts = Record<'top' | 'bottom' | 'dress', number>;

/**
 * The fewest tops, bottoms and dresses, from `least` to `most`, that make enough outfits or as many
 * as can be made. Among equals, the most tops: they need washing soonest.
 */
function fewestPieces(least: Counts, most: Counts, outfits: number): Counts {
  const wanted = Math.min(outfits, most.top * most.bottom + most.dress);
  let fewest = most;
  const size = ({ top, bottom, dress }: Counts): number => top + bottom + dress;
  const limit = (kind: keyof Counts): number => Math.min(most[kind], least[kind] + wanted);
  for (let top = least.top; top <= limit('top'); top++) {
    for (let bottom = least.bottom; bottom <= limit('bottom'); bottom++) {
      const counts = { top, bottom, dress: Math.max(least.dress, wanted - top * bottom) };
      if (counts.dress <= most.dress && size(counts) <= size(fewest)) fewest = counts;
    }
  }
  return fewest;
}

/**
 * The fewest pieces to add to a list so that it makes a different outfit for each day, with one
 * pair of shoes and a coat if the user's outfits have them. `listed` holds active items.
 */
export function proposePacking(habits: Habits, listed: readonly Item[], days: number): Item[] {
  const pairing = learnPairing(habits);
  const countsOf = (count: (category: Category) => number): Counts => ({
    top: count('top'),
    bottom: count('bottom'),
    dress: count('dress'),
  });
  const onList = (category: Category): number =>
    listed.filter((item) => item.category === category).length;
  const wanted = fewestPieces(
    countsOf(onList),
    countsOf((category) => habits.closet[category].length),
    days,
  );

  const packed = [...listed];
  const fill = (category: Category, count: number): void => {
    const others = packed.filter((item) => item.category !== category && item.category !== 'dress');
    const partners = category === 'dress' ? [] : others;
    const unlisted = habits.closet[category].filter((item) => !listed.includes(item));
    const suitability = (item: Item): number => pairing.fitAnyDay(item, partners);
    const missing = Math.max(0, count - onList(category));
    packed.push(...best(best(unlisted, CANDIDATES, habits.chance), missing, suitability));
  };
  for (const category of ['bottom', 'top', 'dress'] as const) fill(category, wanted[category]);
  if (outfitCount(packed) === 0) return [];
  for (const category of ['outerwear', 'shoes'] as const) {
    if (habits.extras.includes(category)) fill(category, 1);
  }
  return packed.slice(listed.length);
}
