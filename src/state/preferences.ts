import { CURRENCY, readPreference, type Preference } from '@/data/preferences';

import { useLocale } from './locale';
import { useRead } from './useRead';

export function usePreference<T>(preference: Preference<T>): T | undefined {
  return useRead(['preference', preference.key], (db) => readPreference(db, preference), {
    areas: ['settings'],
  });
}

/** The currency for new items. */
export function useCurrency(): string | undefined {
  const chosen = usePreference(CURRENCY);
  const { currency } = useLocale();
  return chosen === null ? currency : chosen;
}
