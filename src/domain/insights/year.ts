import { addMonths, monthOf, type Day, type Month, type Today } from '../day';
import { isCutOut, type Item } from '../item/item';
import { indexById, itemsWithIds, type ItemsById } from '../item/lookup';
import { bucketsOf, keyOfIds } from '../lists';
import { changesOf } from '../outfit/changes';
import { inDressingOrder } from '../outfit/collage';
import type { Outfit } from '../outfit/outfit';
import { yearRange } from './period';
import { outfitsIn, scopeOf, totalLoggedWears } from './scope';
import { colorKey, colorShares, type ColorKey, type Share } from './shares';
import { turnoverIn, type Turnover } from './turnover';

export interface RepeatedOutfit {
  items: Item[];
  days: number;
}

export interface MonthColors {
  month: Month;
  wears: Partial<Record<ColorKey, number>>;
}

export interface YearReview extends Turnover {
  year: string;
  /** Each logged day, with the color of its main piece. */
  days: { date: Day; color: ColorKey }[];
  wears: number;
  /** All that was worn, most worn first. Their `loggedWears` are those of the year. */
  pieces: Item[];
  outfits: RepeatedOutfit[];
  /** The colors worn, most worn first. */
  colors: Share<ColorKey>[];
  months: MonthColors[];
}

/** Sets of pieces that made one change of clothes on several days, most worn first. */
function repeatedOutfits(outfits: readonly Outfit[], itemsById: ItemsById): RepeatedOutfit[] {
  const worn = outfits.flatMap((outfit) => {
    const sets = changesOf(outfit).filter((ids) => ids.length > 1);
    return [...new Set(sets.map(keyOfIds))];
  });
  return [...bucketsOf(worn, (ids) => ids)]
    .filter(([, days]) => days.length > 1)
    .map(([ids, days]) => ({ items: itemsWithIds(itemsById, ids.split(',')), days: days.length }))
    .sort((a, b) => b.days - a.days || b.items.length - a.items.length);
}

export function reviewYear(
  catalog: readonly Item[],
  history: readonly Outfit[],
  year: string,
  today: Today,
): YearReview {
  const range = yearRange(year);
  const { items } = scopeOf(catalog, history, range, today.timeZone);
  const outfits = outfitsIn(history, range);
  const pieces = items
    .filter((item) => item.loggedWears > 0)
    .sort((a, b) => b.loggedWears - a.loggedWears || Number(isCutOut(b)) - Number(isCutOut(a)));
  const itemsById = indexById(pieces);

  const months = new Map<Month, MonthColors['wears']>(
    Array.from({ length: 12 }, (_, index) => [addMonths(monthOf(range.from), index), {}]),
  );
  const days = outfits.map(({ date, itemIds }) => {
    const colors = inDressingOrder(itemsWithIds(itemsById, itemIds)).map(colorKey);
    const wears = months.get(monthOf(date)) ?? {};
    for (const color of colors) wears[color] = (wears[color] ?? 0) + 1;
    return { date, color: colors.find((color) => color !== 'none') ?? ('none' as const) };
  });

  return {
    year,
    days,
    wears: totalLoggedWears(pieces),
    pieces,
    outfits: repeatedOutfits(outfits, itemsById),
    colors: colorShares(pieces).sort((a, b) => b.wears - a.wears),
    months: [...months].map(([month, wears]) => ({ month, wears })),
    ...turnoverIn(items, range, today.day),
  };
}

/** The year to offer, of those logged, oldest first. All through January it is the one just ended. */
export function featuredYear(years: readonly string[], today: Day): string | undefined {
  const latest = addMonths(monthOf(today), -1).slice(0, 4);
  return years.includes(latest) ? latest : years.at(-1);
}

/** From the first month with a wear to the last, so that a part of a year fills its chart. */
export function monthsLogged({ months, days }: YearReview): MonthColors[] {
  const [first, last] = [monthOf(days[0]?.date ?? ''), monthOf(days.at(-1)?.date ?? '')];
  return months.filter(({ month }) => month >= first && month <= last);
}
