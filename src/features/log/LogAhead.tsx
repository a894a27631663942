import { useEffect, type ReactElement } from 'react';

import { nextItemOffer } from '@/domain/suggestions/nextItems';
import { loadThumbnails } from '@/state/thumbnails';
import { useToday } from '@/state/today';
import { useHabits } from '@/state/useHabits';
import { useCatalog } from '@/state/wardrobe';
import { useWeather } from '@/state/weather';

import { useLogDay } from './useLogDay';
import { dealOutfits } from './useSuggestions';

function SuggestionsAhead(): null {
  const habits = useHabits(useCatalog({ enabled: false }), useToday().day);
  const { weather } = useWeather(habits);
  useEffect(() => {
    if (!habits || !weather) return;
    const suggested = dealOutfits(habits, weather).flatMap(({ items }) => items);
    void loadThumbnails([...suggested, ...nextItemOffer(habits)([])]);
  }, [habits, weather]);
  return null;
}

/** Reads today and works out its suggestions, so that the Log opens with them. */
export function LogAhead(): ReactElement | null {
  const today = useLogDay(useToday().day);
  return today && !today.outfit && !today.plan ? <SuggestionsAhead /> : null;
}
