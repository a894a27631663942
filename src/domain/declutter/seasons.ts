import { addDays, addMonths, type Day, type Month, monthOf, monthOfYear } from '../day';
import type { Item } from '../item/item';
import { indexById } from '../item/lookup';
import type { Outfit } from '../outfit/outfit';
import { hasPeersInUse, MIN_RECENT_OUTFITS, RECENT_DAYS } from './peers';

/** Logged wears from which an item has a season of its own. */
const WEARS_FOR_A_SEASON = 3;
/** A month is in season when it holds at least half of an even part of the wears. */
const SEASON_SHARE = 1 / 24;
const MONTHS_TO_MISS = 2;

const MIN_GROUP_WEARS = 10;
/** A group rests while it is worn at less than this part of its rate over the year. */
const RESTING_RATE = 1 / 4;

function groupsOf(item: Item): string[] {
  return [item.category, ...item.tagIds];
}

/** The categories and tags, such as outerwear or "wool", that have hardly been worn lately. */
function restingGroups(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  today: Day,
): Set<string> {
  const [yearStart, recentStart] = [addDays(today, -365), addDays(today, -RECENT_DAYS)];
  const year = outfits.filter((outfit) => outfit.date > yearStart);
  const recent = year.filter((outfit) => outfit.date > recentStart);
  if (recent.length < MIN_RECENT_OUTFITS) return new Set();

  const itemsById = indexById(catalog);
  const wearsByGroup = (span: readonly Outfit[]): Map<string, number> => {
    const wears = new Map<string, number>();
    for (const id of span.flatMap((outfit) => outfit.itemIds)) {
      const item = itemsById.get(id);
      for (const group of item ? groupsOf(item) : []) wears.set(group, (wears.get(group) ?? 0) + 1);
    }
    return wears;
  };
  const recentWears = wearsByGroup(recent);
  const resting = [...wearsByGroup(year)].filter(
    ([group, wears]) =>
      wears >= MIN_GROUP_WEARS &&
      (recentWears.get(group) ?? 0) / recent.length < (RESTING_RATE * wears) / year.length,
  );
  return new Set(resting.map(([group]) => group));
}

/**
 * Tests whether the time of year explains why an item lies unworn. Seasons come from the log
 * alone, so they hold in any climate and hemisphere.
 */
export function awaitsItsSeason(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  today: Day,
): (item: Item) => boolean {
  const resting = restingGroups(catalog, outfits, today);
  const wasDropped = hasPeersInUse(catalog, outfits, today);
  const loggedMonths = new Set<Month>();
  const monthsWorn = new Map<string, number[]>();
  for (const { date, itemIds } of outfits) {
    loggedMonths.add(monthOf(date));
    const month = monthOfYear(date);
    for (const id of itemIds) {
      const months = monthsWorn.get(id);
      if (months) months.push(month);
      else monthsWorn.set(id, [month]);
    }
  }
  // A month in which nothing was logged is no evidence against anything.
  const pastMonths = Array.from({ length: 13 }, (_, back) =>
    addMonths(monthOf(today), -1 - back),
  ).filter((month) => loggedMonths.has(month));

  return (item) => {
    const worn = monthsWorn.get(item.id) ?? [];
    if (worn.length < WEARS_FOR_A_SEASON) return groupsOf(item).some((group) => resting.has(group));
    if (wasDropped(item)) return false;
    const isInSeason = (date: Month): boolean => {
      const month = monthOfYear(date);
      return worn.filter((wornIn) => wornIn === month).length >= worn.length * SEASON_SHARE;
    };
    if (!isInSeason(today)) return true;
    const lastMonthWorn = monthOf(item.lastWorn ?? '');
    const missed = pastMonths.filter((month) => month > lastMonthWorn && isInSeason(month));
    return missed.length < MONTHS_TO_MISS;
  };
}
