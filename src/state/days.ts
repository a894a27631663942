import { readDays } from '@/data/days/reads';
import type { Sql } from '@/data/ports/database';
import { firstFreeDay } from '@/domain/billing/limits';
import type { Day, Month } from '@/domain/day';
import type { DayRecord, DayRecords } from '@/domain/outfit/dayRecord';
import { daysOfMonth } from '@/domain/outfit/monthGrid';

import { useIsPremium } from './entitlement';
import { useToday } from './today';
import { readAhead } from './queryClient';
import { useRead, type ReadOptions } from './useRead';
import { useStore } from './useStore';

/** The first day that is not locked. For a subscriber it sorts before every day. */
export function useFirstOpenDay(): Day {
  const today = useToday().day;
  return useIsPremium() ? '' : firstFreeDay(today);
}

/** Locked days are not even read. */
function daysRead(firstOpen: Day, { first, last }: { first: Day; last: Day }) {
  const from = first > firstOpen ? first : firstOpen;
  return [['days', from, last], (db: Sql) => readDays(db, from, last)] as const;
}

const KEEPING = { keepsUnchanged: true };

export function useMonth(month: Month): DayRecords | undefined {
  return useRead(...daysRead(useFirstOpenDay(), daysOfMonth(month)), KEEPING);
}

/** Gives a function that answers `useMonth` early. If it fails, the screen reads again and says so. */
export function useMonthAhead(): (month: Month) => Promise<unknown> {
  const store = useStore();
  const firstOpen = useFirstOpenDay();
  return (month) =>
    readAhead(store, ...daysRead(firstOpen, daysOfMonth(month)), KEEPING).catch(() => undefined);
}

const EMPTY_DAY: DayRecord = {};

export function useDay(day: Day, options?: ReadOptions): DayRecord | undefined {
  const days = useRead(...daysRead(useFirstOpenDay(), { first: day, last: day }), options);
  return days && (days[day] ?? EMPTY_DAY);
}
