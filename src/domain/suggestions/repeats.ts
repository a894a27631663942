import type { Category } from '../item/choices';
import type { Item } from '../item/item';
import type { History, PastOutfit } from './history';

export const JUST_WORN_DAYS = 2;
const FULL_REST_DAYS = 7;
const FEWEST_REPEATS = 3;
const REPEAT_SHARE = 0.3;

interface Tally {
  wears: number;
  repeats: number;
}

const UNWORN: Tally = { wears: 0, repeats: 0 };

function tally(wears: readonly PastOutfit[]): Tally {
  let [days, repeats] = [0, 0];
  let later = -Infinity;
  for (const { daysAgo } of wears) {
    // Two changes of clothes on one day are one wear.
    if (daysAgo === later) continue;
    days += 1;
    if (daysAgo - later <= JUST_WORN_DAYS) repeats += 1;
    later = daysAgo;
  }
  return { wears: days, repeats };
}

/** The share of wears that came straight after another, or 0 if that is no habit. */
function repeatShare({ wears, repeats }: Tally): number {
  return repeats >= FEWEST_REPEATS && repeats >= wears * REPEAT_SHARE ? repeats / wears : 0;
}

export interface Rest {
  /** Infinite for a piece that is not in the history. */
  daysRested: (item: Item) => number;
  /** Whether it is the kind of thing that this user wears again at once. */
  repeats: (item: Item) => boolean;
  /** Lowers a chance for a week after a wear, or raises it for yesterday's piece if it repeats. */
  afterLastWear: (item: Item, chance: number) => number;
}

/** Learns which pieces, and which whole categories, the user wears on days in a row. */
export function learnRest(history: History): Rest {
  const byItem = new Map<Item, Tally>();
  const byCategory = new Map<Category, Tally>();
  for (const { items } of history.outfits) {
    for (const item of items) {
      if (byItem.has(item)) continue;
      const own = tally(history.wearsOf(item));
      const { wears, repeats } = byCategory.get(item.category) ?? UNWORN;
      byItem.set(item, own);
      byCategory.set(item.category, { wears: wears + own.wears, repeats: repeats + own.repeats });
    }
  }
  const repeating = (item: Item): number =>
    repeatShare(byItem.get(item) ?? UNWORN) || repeatShare(byCategory.get(item.category) ?? UNWORN);
  const daysRested = (item: Item): number => history.wearsOf(item)[0]?.daysAgo ?? Infinity;

  return {
    daysRested,
    repeats: (item) => repeating(item) > 0,
    afterLastWear(item, chance) {
      const [days, share] = [daysRested(item), repeating(item)];
      if (share === 0) return chance * Math.min(1, days / FULL_REST_DAYS);
      return days === 1 ? Math.max(chance, share) : chance;
    },
  };
}
