import { weekdayOf, type Day } from '../day';
import { CATEGORIES, type Category } from '../item/choices';
import { isActive, type Item } from '../item/item';
import { indexById, type ItemsById } from '../item/lookup';
import type { Outfit } from '../outfit/outfit';
import { indexHistory, totalWeight, type History, type PastOutfit } from './history';
import { learnRest, type Rest } from './repeats';

const RECENT_OUTFITS = 60;
const SAME_SEASON_DAYS = 21;
/** The share of outfits that must have a category for suggestions to include it. */
const USUAL_SHARE = { outerwear: 0.4, shoes: 0.3, bag: 0.5, accessory: 0.5 } as const;

/** Imaginary wears, which give an unworn piece a small chance and a favorite a better one. */
const STARTING_WEARS = { favorite: 0.2, other: 0.1 } as const;
/** How many outfits' worth of evidence it takes to believe in a weekday habit. */
const WEEKDAY_DOUBT = 4;

/** What the user's history says about dressing on one day. */
export interface Habits extends History, Rest {
  day: Day;
  weekday: number;
  itemsById: ItemsById;
  /** Active items only. */
  closet: Readonly<Record<Category, readonly Item[]>>;
  /** What this user's outfits hold beside a top and bottom or a dress, at this time of year. */
  extras: readonly Category[];
  /** The chance that an outfit at this time of year has the item. */
  chance: (item: Item) => number;
  /** The same on this weekday, given how long the item has rested. */
  chanceToday: (item: Item) => number;
}

function isWeekend(weekday: number): boolean {
  return weekday === 0 || weekday === 6;
}

function isUsual(category: keyof typeof USUAL_SHARE, outfits: readonly PastOutfit[]): boolean {
  const having = outfits.filter(({ items }) => items.some((item) => item.category === category));
  return having.length > 0 && having.length >= outfits.length * USUAL_SHARE[category];
}

function usualExtras(outfits: readonly PastOutfit[]): Category[] {
  if (outfits.length === 0) return ['shoes'];
  const recent = outfits.slice(0, RECENT_OUTFITS);
  const inSeason = outfits.filter((outfit) => outfit.daysFromSeason <= SAME_SEASON_DAYS);
  return (['outerwear', 'shoes', 'bag', 'accessory'] as const).filter((category) =>
    isUsual(category, category === 'outerwear' ? inSeason : recent),
  );
}

/** `earlierOutfits` are those before `day`, newest first. */
export function learnHabits(
  catalog: readonly Item[],
  earlierOutfits: readonly Outfit[],
  day: Day,
): Habits {
  const closet = Object.fromEntries(
    CATEGORIES.map((category) => [category, [] as Item[]]),
  ) as Record<Category, Item[]>;
  for (const item of catalog) if (isActive(item)) closet[item.category].push(item);
  const itemsById = indexById(catalog);
  const history = indexHistory(itemsById, earlierOutfits, day);
  const rest = learnRest(history);

  const weekday = weekdayOf(day);
  const allWeight = totalWeight(history.outfits) + 1;
  const chance = (item: Item): number =>
    (totalWeight(history.wearsOf(item)) + STARTING_WEARS[item.favorite ? 'favorite' : 'other']) /
    allWeight;

  /** Refines a chance by some days only, trusting them as far as there is evidence. */
  const narrowTo = (isAlike: (outfit: PastOutfit) => boolean) => {
    const alikeWeight = totalWeight(history.outfits.filter(isAlike)) + WEEKDAY_DOUBT;
    return (item: Item, broader: number): number => {
      let weight = broader * WEEKDAY_DOUBT;
      for (const outfit of history.wearsOf(item)) if (isAlike(outfit)) weight += outfit.weight;
      return weight / alikeWeight;
    };
  };
  const onPartOfWeek = narrowTo((outfit) => isWeekend(outfit.weekday) === isWeekend(weekday));
  const onWeekday = narrowTo((outfit) => outfit.weekday === weekday);

  // Most of a large wardrobe is absent from its history, and all of that part has two answers.
  const known = new Map<Item | boolean, number>();
  const chanceToday = (item: Item): number => {
    const key = history.wearsOf(item).length > 0 ? item : item.favorite;
    let today = known.get(key);
    if (today === undefined) {
      today = rest.afterLastWear(item, onWeekday(item, onPartOfWeek(item, chance(item))));
      known.set(key, today);
    }
    return today;
  };

  const extras = usualExtras(history.outfits);
  return { ...history, ...rest, day, weekday, itemsById, closet, extras, chance, chanceToday };
}
