import { addDays, type Day } from '../day';
import { UserError } from '../errors';

export const FREE_LIMITS = { items: 30, tags: 5, filters: 2, history: 30 } as const;

export type CountedLimit = 'items' | 'tags' | 'filters';
export type PremiumFeature =
  | 'cost-per-wear'
  | 'sort-by-wears'
  | 'insights'
  | 'wear-history'
  | 'declutter'
  | 'capsule'
  | 'year';
/** Why the paywall opens. */
export type Lock = CountedLimit | 'history' | PremiumFeature;

export class LimitError extends UserError {
  constructor(readonly lock: Lock) {
    super({ code: 'past-free-limits' });
  }
}

/** How many more the plan allows, beside those already there. */
export function roomFor(limit: CountedLimit, used: number, isPremium: boolean): number {
  return isPremium ? Infinity : Math.max(0, FREE_LIMITS[limit] - used);
}

export function firstFreeDay(today: Day): Day {
  return addDays(today, 1 - FREE_LIMITS.history);
}

export function isDayLocked(day: Day, today: Day, isPremium: boolean): boolean {
  return !isPremium && day < firstFreeDay(today);
}
