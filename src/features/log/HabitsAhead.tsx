import { useEffect } from 'react';

import { useToday } from '@/state/today';
import { useHabits } from '@/state/useHabits';
import { useCatalog } from '@/state/wardrobe';
import { useWeather } from '@/state/weather';

import { dealOutfits } from './useSuggestions';

/** Works out today's suggestions once its screen has read the catalog, so the Log opens with them. */
export function HabitsAhead(): null {
  const habits = useHabits(useCatalog({ enabled: false }), useToday().day);
  const { weather } = useWeather(habits);
  useEffect(() => {
    if (habits && weather) dealOutfits(habits, weather);
  }, [habits, weather]);
  return null;
}
