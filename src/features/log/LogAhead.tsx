import type { ReactElement } from 'react';

import { useToday } from '@/state/today';
import { useCatalog } from '@/state/wardrobe';

import { HabitsAhead } from './HabitsAhead';
import { useLogDay } from './useLogDay';

/** Reads what the Log opens with, once the screen that holds this has its catalog. */
export function LogAhead(): ReactElement | null {
  const today = useLogDay(useToday().day, useCatalog({ enabled: false }) !== undefined);
  return today && !today.outfit && !today.plan ? <HabitsAhead /> : null;
}
