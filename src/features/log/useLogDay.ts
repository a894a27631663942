import { useState } from 'react';

import { readDays } from '@/data/days/reads';
import { readMissedPlans } from '@/data/plans/missed';
import type { Day } from '@/domain/day';
import type { DayRecord } from '@/domain/outfit/dayRecord';
import type { PlannedOutfit } from '@/domain/outfit/plan';
import { useFirstOpenDay } from '@/state/days';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';

/** What the Log shows above the closet. It is one read, so that its arrival moves the tiles once at most. */
export interface LogDay extends DayRecord {
  day: Day;
  /** Only today asks about these. */
  missed: PlannedOutfit[];
}

export function useLogDay(day: Day, enabled = true): LogDay | undefined {
  const today = useToday().day;
  const from = useFirstOpenDay();
  return useRead(
    ['log-day', day, from, today],
    async (db) => ({
      day,
      ...(day >= from && (await readDays(db, day, day))[day]),
      missed: day === today ? await readMissedPlans(db, from, today) : [],
    }),
    { enabled, keepsUnchanged: true },
  );
}

/** The last answer stands while the next day is read, and while nobody is looking. */
export function useSteadyLogDay(day: Day, isInView: boolean): LogDay | undefined {
  const read = useLogDay(day);
  const [shown, setShown] = useState(read);
  if (isInView && read !== undefined && read !== shown) setShown(read);
  return shown;
}
