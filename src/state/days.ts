import { readDays } from '@/data/days/reads';
import { firstFreeDay, isDayLocked } from '@/domain/billing/limits';
import type { Day } from '@/domain/day';
import type { DayRecord, DayRecords } from '@/domain/outfit/dayRecord';

import { useIsPremium } from './entitlement';
import { useToday } from './today';
import { useRead, type ReadOptions } from './useRead';

/** The first day, from this one on, that the free plan does not lock. */
export function useFirstOpenDay(from: Day = ''): Day {
  const today = useToday().day;
  return isDayLocked(from, today, useIsPremium()) ? firstFreeDay(today) : from;
}

/** Locked days are not even read. */
export function useDays(from: Day, to: Day, options?: ReadOptions): DayRecords | undefined {
  const start = useFirstOpenDay(from);
  return useRead(['days', start, to], (db) => readDays(db, start, to), {
    keepsUnchanged: true,
    ...options,
  });
}

const EMPTY_DAY: DayRecord = {};

export function useDay(day: Day, options?: ReadOptions): DayRecord | undefined {
  const days = useDays(day, day, options);
  return days && (days[day] ?? EMPTY_DAY);
}
