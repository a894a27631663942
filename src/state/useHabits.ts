import { useDeferredValue, useMemo } from 'react';

import { readOutfitsBefore } from '@/data/outfits/reads';
import type { Day } from '@/domain/day';
import type { Item } from '@/domain/item';
import { learnHabits, type Habits } from '@/domain/suggestions/habits';
import { REMEMBERED_OUTFITS } from '@/domain/suggestions/history';

import { useRead } from './useRead';

/** Undefined at first: the history is read after the catalog and learned after the grid is drawn. */
export function useHabits(catalog: Item[] | undefined, day: Day): Habits | undefined {
  const outfits = useRead(
    ['earlier', day],
    (db) => readOutfitsBefore(db, day, REMEMBERED_OUTFITS),
    { enabled: catalog !== undefined },
  );
  const facts = useMemo(
    () => catalog && outfits && { catalog, outfits, day },
    [catalog, outfits, day],
  );
  const deferred = useDeferredValue(facts, null);
  return useMemo(
    () => (deferred ? learnHabits(deferred.catalog, deferred.outfits, deferred.day) : undefined),
    [deferred],
  );
}
