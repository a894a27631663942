import { useToday } from '@/state/today';
import { useHabits } from '@/state/useHabits';
import { useCatalog } from '@/state/wardrobe';

/** Learns today's habits once another screen has read the catalog, so the Log tab need not wait. */
export function HabitsAhead(): null {
  useHabits(useCatalog({ enabled: false }), useToday().day);
  return null;
}
