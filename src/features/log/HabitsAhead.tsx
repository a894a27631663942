import { useEffect } from 'react';

import { useToday } from '@/state/today';
import { useHabits } from '@/state/useHabits';
import { useCatalog } from '@/state/wardrobe';

import { openingOutfits } from './useSuggestions';

/** Works out today's suggestions once its screen has read the catalog, so the Log opens with them. */
export function HabitsAhead(): null {
  const habits = useHabits(useCatalog({ enabled: false }), useToday().day);
  useEffect(() => {
    if (habits) openingOutfits(habits);
  }, [habits]);
  return null;
}
