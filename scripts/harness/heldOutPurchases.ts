import { addDays, dayAt, daysBetween, type Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import { learnForecast, type Forecast } from '@/domain/shop/forecast';
import { firstDayOfPaces, pacesOf, YEAR } from '@/domain/shop/paces';

import type { Life } from './shoppers';

/** A purchase's logged wears in its first year, and what was foretold on the eve of it. */
export interface Trial {
  actual: number;
  forecast: Forecast;
  categoryAverage: number;
  categoryMedian: number;
  daysOfHistory: number;
}

/** Every purchase that has a forecast, and a whole year after it. */
export function trialsOf({ items, outfits }: Life): Trial[] {
  const [first, last] = [outfits[0]!.date, outfits.at(-1)!.date];
  const daysWorn = new Map(items.map(({ id }): [string, Day[]] => [id, []]));
  for (const { date, itemIds } of outfits) for (const id of itemIds) daysWorn.get(id)!.push(date);
  const wearsUpTo = ({ id }: Item, day: Day): number =>
    daysWorn.get(id)!.filter((date) => date <= day).length;

  return items.flatMap((bought) => {
    const eve = addDays(dayAt(bought.createdAt, 'UTC'), -1);
    if (eve < first || addDays(eve, YEAR) > last) return [];
    const catalog = items
      .filter(({ createdAt }) => createdAt < bought.createdAt)
      .map((item): Item => ({
        ...item,
        loggedWears: wearsUpTo(item, eve),
        ...((item.archivedOn ?? '') > eve && { status: 'active', archivedOn: null }),
      }));
    const from = firstDayOfPaces(eve);
    const known = outfits.filter(({ date }) => date >= from && date <= eve);
    const paces = pacesOf(catalog, known, { day: eve, timeZone: 'UTC' });
    const forecast = learnForecast(paces)(bought);
    if (forecast === null) return [];
    const rates = paces
      .filter(({ item }) => item.category === bought.category)
      .map((pace) => pace.wearsPerYear)
      .sort((a, b) => a - b);
    return {
      actual: wearsUpTo(bought, addDays(eve, YEAR)),
      forecast,
      categoryAverage: mean(rates),
      categoryMedian: mean([rates[(rates.length - 1) >> 1]!, rates[rates.length >> 1]!]),
      daysOfHistory: daysBetween(first, eve),
    };
  });
}

const mean = (values: readonly number[]): number =>
  values.reduce((sum, value) => sum + value, 0) / values.length;

/** The logarithm of the factor between two costs per wear. The price cancels out. */
const gap = (wears: number, other: number): number =>
  Math.abs(Math.log(Math.max(1, wears) / Math.max(1, other)));

export interface Errors {
  /** The geometric mean of the factor by which the cost per wear is off. */
  factor: number;
  /** The mean absolute error. */
  wears: number;
}

export interface Score extends Record<'forecast' | 'average' | 'median', Errors> {
  /** The part of the purchases whose wears fell within the range. */
  coverage: number;
  /** The usual factor between the two ends of the range. */
  width: number;
}

export function scoreOf(trials: readonly Trial[]): Score {
  const errorsOf = (guess: (trial: Trial) => number): Errors => ({
    factor: Math.exp(mean(trials.map((trial) => gap(guess(trial), trial.actual)))),
    wears: mean(trials.map((trial) => Math.abs(guess(trial) - trial.actual))),
  });
  const isWithin = ({ actual, forecast }: Trial): boolean =>
    actual >= forecast.fewest && actual <= forecast.most;
  return {
    forecast: errorsOf((trial) => trial.forecast.likely),
    average: errorsOf((trial) => trial.categoryAverage),
    median: errorsOf((trial) => trial.categoryMedian),
    coverage: trials.filter(isWithin).length / trials.length,
    width: Math.exp(mean(trials.map(({ forecast }) => gap(forecast.most, forecast.fewest)))),
  };
}
