import { useState } from 'react';

import { setPreference, type Preference } from '@/data/preferences';
import type { Day } from '@/domain/day';
import type { Weather } from '@/domain/suggestions/climate';
import type { Habits } from '@/domain/suggestions/habits';

import { usePreference } from './preferences';
import { useToday } from './today';
import { useStore } from './useStore';

type Said = { on: Day; weather: Weather } | null;

const SAID: Preference<Said> = { table: 'device_state', key: 'weather', initial: null };

export interface WeatherChoice {
  /** Undefined until the habits are learned. */
  weather: Weather | undefined;
  chooseWeather: (weather: Weather) => void;
}

/** The weather that the user chose today, or else the one that their habits point to. */
export function useWeather(habits: Habits | undefined): WeatherChoice {
  const store = useStore();
  const today = useToday().day;
  const stored = usePreference(SAID);
  const [justSaid, setJustSaid] = useState<Said>(null);
  const said = justSaid ?? stored;
  return {
    weather: said === undefined ? undefined : said?.on === today ? said.weather : habits?.weather,
    chooseWeather(weather) {
      setJustSaid({ on: today, weather });
      // With storage full the choice still holds until the app closes.
      setPreference(store, SAID, { on: today, weather }).catch(() => undefined);
    },
  };
}
