import { useCallback, useState } from 'react';

import type { Day } from '@/domain/day';
import { todayNow, useToday } from '@/state/today';

/** Today, until another day is chosen. The choice lapses overnight, so mornings start afresh. */
export function useChosenDay(): [Day, (day: Day) => void] {
  const today = useToday().day;
  const [choice, setChoice] = useState<{ day: Day; madeOn: Day }>();
  const choose = useCallback((day: Day) => {
    const madeOn = todayNow().day;
    setChoice(day === madeOn ? undefined : { day, madeOn });
  }, []);
  return [choice?.madeOn === today ? choice.day : today, choose];
}
