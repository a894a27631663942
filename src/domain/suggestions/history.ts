import { dayNumber, weekdayOf, type Day } from '../day';
import type { Item } from '../item/item';
import type { ItemsById } from '../item/lookup';
import { changesOf } from '../outfit/changes';
import type { Outfit } from '../outfit/outfit';

/** Two years of daily logging. Older outfits would weigh next to nothing. */
export const REMEMBERED_OUTFITS = 750;

const HALF_LIFE_IN_OUTFITS = 150;
const DAYS_PER_YEAR = 365.25;
const SEASON_WIDTH_IN_DAYS = 40;
const OFF_SEASON_WEIGHT = 0.1;
const SAME_SEASON_DAYS = 21;

/** One change of clothes, as seen from the day being dressed for. */
export interface PastOutfit {
  items: Item[];
  daysAgo: number;
  /** Days from this time of year, in whichever year is nearest. */
  daysFromSeason: number;
  /** Near 1 at this time of year, and `OFF_SEASON_WEIGHT` half a year away. */
  seasonFit: number;
  weekday: number;
  /** How much it says about the day: more when it is recent and in season. */
  weight: number;
}

export interface History {
  /** Newest first, here and in `wearsOf`. */
  outfits: readonly PastOutfit[];
  wearsOf: (item: Item) => readonly PastOutfit[];
}

const NO_WEARS: readonly PastOutfit[] = [];

export function isSameSeason(outfit: PastOutfit): boolean {
  return outfit.daysFromSeason <= SAME_SEASON_DAYS;
}

export function totalWeight(outfits: readonly PastOutfit[]): number {
  let total = 0;
  for (const outfit of outfits) total += outfit.weight;
  return total;
}

/** `earlierOutfits` are those before `day`, newest first. */
export function indexHistory(
  itemsById: ItemsById,
  earlierOutfits: readonly Outfit[],
  day: Day,
): History {
  const wears = new Map<Item, PastOutfit[]>();
  const target = dayNumber(day);
  const weekday = weekdayOf(day);

  const outfits: PastOutfit[] = [];
  earlierOutfits.forEach((logged, outfitsAgo) => {
    const daysAgo = target - dayNumber(logged.date);
    const intoYear = daysAgo % DAYS_PER_YEAR;
    const daysFromSeason = Math.min(intoYear, DAYS_PER_YEAR - intoYear);
    const seasonFit = OFF_SEASON_WEIGHT + Math.exp(-((daysFromSeason / SEASON_WIDTH_IN_DAYS) ** 2));
    for (const itemIds of changesOf(logged)) {
      const outfit: PastOutfit = {
        items: [],
        daysAgo,
        daysFromSeason,
        seasonFit,
        weekday: (weekday + 7 - (daysAgo % 7)) % 7,
        // Age is counted in outfits, not days, so that a break from logging forgets nothing.
        weight: seasonFit * 0.5 ** (outfitsAgo / HALF_LIFE_IN_OUTFITS),
      };
      for (const id of itemIds) {
        const item = itemsById.get(id);
        if (item === undefined) continue;
        outfit.items.push(item);
        const itemWears = wears.get(item);
        if (itemWears) itemWears.push(outfit);
        else wears.set(item, [outfit]);
      }
      outfits.push(outfit);
    }
  });

  return { outfits, wearsOf: (item) => wears.get(item) ?? NO_WEARS };
}
