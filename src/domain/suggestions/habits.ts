import { type Day, isWeekend, weekdayOf } from '../day';
import { isAtHand } from '../item/availability';
import { CATEGORIES, type Category } from '../item/choices';
import type { Item } from '../item/item';
import { indexById, type ItemsById } from '../item/lookup';
import type { Outfit } from '../outfit/outfit';
import { usualWeather, type Weather } from './climate';
import { indexHistory, isSameSeason, totalWeight, type History, type PastOutfit } from './history';
import { learnRest, type Rest } from './repeats';
import { guessWeather } from './weather';

const RECENT_OUTFITS = 60;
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
  /** What recent outfits point to, or without any, the month in this time zone. */
  weather: Weather;
  itemsById: ItemsById;
  /** Only what is at hand. */
  closet: Readonly<Record<Category, readonly Item[]>>;
  /** What this user's outfits hold beside a top and bottom or a dress, at this time of year. */
  extras: readonly Category[];
  /** The chance that an outfit at this time of year has the item. */
  chance: (item: Item) => number;
  /** The same on some weekday. */
  chanceOn: (weekday: number) => (item: Item) => number;
  /** The same on this weekday, given how long the item has rested. */
  chanceToday: (item: Item) => number;
}

function isUsual(category: keyof typeof USUAL_SHARE, outfits: readonly PastOutfit[]): boolean {
  const having = outfits.filter(({ items }) => items.some((item) => item.category === category));
  return having.length > 0 && having.length >= outfits.length * USUAL_SHARE[category];
}

function usualExtras(outfits: readonly PastOutfit[]): Category[] {
  if (outfits.length === 0) return ['shoes'];
  const recent = outfits.slice(0, RECENT_OUTFITS);
  const inSeason = outfits.filter(isSameSeason);
  return (['outerwear', 'shoes', 'bag', 'accessory'] as const).filter((category) =>
    isUsual(category, category === 'outerwear' ? inSeason : recent),
  );
}

/** `earlierOutfits` are those before `day`, newest first. */
export function learnHabits(
  catalog: readonly Item[],
  earlierOutfits: readonly Outfit[],
  day: Day,
  timeZone = 'UTC',
): Habits {
  const closet = Object.fromEntries(
    CATEGORIES.map((category) => [category, [] as Item[]]),
  ) as Record<Category, Item[]>;
  for (const item of catalog) if (isAtHand(item)) closet[item.category].push(item);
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
  const chanceOn = (wanted: number) => {
    const onPartOfWeek = narrowTo((outfit) => isWeekend(outfit.weekday) === isWeekend(wanted));
    const onWeekday = narrowTo((outfit) => outfit.weekday === wanted);
    return (item: Item): number => onWeekday(item, onPartOfWeek(item, chance(item)));
  };
  const onThisWeekday = chanceOn(weekday);

  // Most of a large wardrobe is absent from its history, and all of that part has two answers.
  const known = new Map<Item | boolean, number>();
  const chanceToday = (item: Item): number => {
    const key = history.wearsOf(item).length > 0 ? item : item.favorite;
    let today = known.get(key);
    if (today === undefined) {
      today = rest.afterLastWear(item, onThisWeekday(item));
      known.set(key, today);
    }
    return today;
  };

  const extras = usualExtras(history.outfits);
  const weather = guessWeather(history.outfits, usualWeather(day, timeZone));
  const chances = { chance, chanceOn, chanceToday };
  return { ...history, ...rest, ...chances, day, weekday, weather, itemsById, closet, extras };
}
