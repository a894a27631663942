import { useState } from 'react';

import { readDays } from '@/data/days/reads';
import { readMissedPlans } from '@/data/plans/missed';
import type { Sql } from '@/data/ports/database';
import type { Day } from '@/domain/day';
import type { DayRecord } from '@/domain/outfit/dayRecord';
import type { PlannedOutfit } from '@/domain/outfit/plan';
import { useFirstOpenDay } from '@/state/days';
import { useAreReadsPaused } from '@/state/PauseReads';
import { readAhead } from '@/state/queryClient';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { useStore } from '@/state/useStore';

/** What the Log shows above the closet. It is one read, so that its arrival moves the tiles once at most. */
export interface LogDay extends DayRecord {
  day: Day;
  /** Only today asks about these. */
  missed: PlannedOutfit[];
}

function useLogDayRead(day: Day) {
  const today = useToday().day;
  const from = useFirstOpenDay();
  const read = async (db: Sql): Promise<LogDay> => ({
    day,
    ...(day >= from && (await readDays(db, day, day))[day]),
    missed: day === today ? await readMissedPlans(db, from, today) : [],
  });
  return [['log-day', day, from, today], read] as const;
}

export function useLogDay(day: Day): LogDay | undefined {
  return useRead(...useLogDayRead(day), { keepsUnchanged: true });
}

/** For after a save, so that the next visit does not open on what was true before it. */
export function useTodayAhead(): () => void {
  const store = useStore();
  const read = useLogDayRead(useToday().day);
  // A read that fails here runs again on that visit, which can show the failure.
  return () => void readAhead(store, ...read).catch(() => undefined);
}

/** The last answer stands while the next day is read, and while nobody is looking. */
export function useSteadyLogDay(day: Day): LogDay | undefined {
  const isInView = !useAreReadsPaused();
  const read = useLogDay(day);
  const [shown, setShown] = useState(read);
  if (isInView && read !== undefined && read !== shown) setShown(read);
  return shown;
}
