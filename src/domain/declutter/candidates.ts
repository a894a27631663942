import { addDays, type Day, type Today } from '../day';
import { IDLE_DAYS, longestUnwornFirst, unwornFor, unwornSince } from '../insights/idle';
import { rankByCount, type CountedItem } from '../insights/rankings';
import { tallyWears } from '../insights/tally';
import { isStaying } from '../item/availability';
import { isActive, newSince, unwornState, type Item } from '../item/item';
import type { Outfit } from '../outfit/outfit';
import { awaitsItsSeason } from './seasons';

export const KEPT_FOR_DAYS = 90;
/** A year and a month: by then every season has had its turn. */
const EVERY_SEASON_DAYS = 395;

/** The day on which each item was last kept, by item id. */
export type KeptDays = Readonly<Record<string, Day>>;

export interface DeclutterPlan {
  /** In the order of the review. */
  candidates: Item[];
  /** Unworn, but held back for the time of year. */
  outOfSeason: Item[];
}

/** What is on a pile has had its answer, and what is stored away is unworn on purpose. */
export function isReviewable(item: Item): boolean {
  return isStaying(item) && item.availability !== 'stored';
}

export function liesUnworn(today: Today): (item: Item) => boolean {
  const isIdle = unwornFor(IDLE_DAYS, today);
  const since = newSince(today);
  return (item) => isIdle(item) || unwornState(item, since) === 'never-worn';
}

export function isStillKept(kept: KeptDays, today: Day): (item: Item) => boolean {
  const expired = addDays(today, -KEPT_FOR_DAYS);
  return (item) => (kept[item.id] ?? expired) > expired;
}

export function planDeclutter(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  kept: KeptDays,
  today: Today,
): DeclutterPlan {
  const missedEverySeason = unwornFor(EVERY_SEASON_DAYS, today);
  const awaitsSeason = awaitsItsSeason(catalog, outfits, today.day);
  const isKept = isStillKept(kept, today.day);
  const unworn = catalog
    .filter(liesUnworn(today))
    .filter((item) => isReviewable(item) && !isKept(item));
  const [ordinary, favorites, outOfSeason]: [Item[], Item[], Item[]] = [[], [], []];
  for (const item of longestUnwornFirst(unworn)) {
    if (!missedEverySeason(item) && awaitsSeason(item)) outOfSeason.push(item);
    else (item.favorite ? favorites : ordinary).push(item);
  }
  return { candidates: [...ordinary, ...favorites], outOfSeason };
}

/** Items of the same category with their wears while this one lay unworn, most alike first. */
export function wornInstead(
  item: Item,
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  today: Today,
): CountedItem[] {
  const since = unwornSince(item, today);
  const likeness = (other: Item): number =>
    (item.color !== null && other.color === item.color ? 2 : 0) +
    (other.tagIds.some((tagId) => item.tagIds.includes(tagId)) ? 1 : 0);
  return rankByCount(
    catalog.filter((other) => isActive(other) && other.category === item.category),
    tallyWears(outfits.filter((outfit) => outfit.date > since)),
  )
    .map((entry) => ({ entry, likeness: likeness(entry.item) }))
    .sort((a, b) => b.likeness - a.likeness)
    .map(({ entry }) => entry);
}
