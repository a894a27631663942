import { useDeferredValue, useMemo } from 'react';

import { readOutfitsBefore } from '@/data/outfits/reads';
import type { Day } from '@/domain/day';
import type { Item } from '@/domain/item';
import type { Outfit } from '@/domain/outfit';
import { learnHabits, type Habits } from '@/domain/suggestions/habits';
import { REMEMBERED_OUTFITS } from '@/domain/suggestions/history';

import { useRead } from './useRead';

interface Facts {
  catalog: Item[];
  outfits: Outfit[];
  day: Day;
}

// One answer for all screens. Each day has its own read, so the outfits also stand for the day.
let learned: (Facts & { habits: Habits }) | undefined;

function habitsFrom({ catalog, outfits, day }: Facts): Habits {
  if (learned?.catalog !== catalog || learned.outfits !== outfits) {
    learned = { catalog, outfits, day, habits: learnHabits(catalog, outfits, day) };
  }
  return learned.habits;
}

/** Undefined at first: the history is read after the catalog and learned after the grid is drawn. */
export function useHabits(catalog: Item[] | undefined, day: Day): Habits | undefined {
  const outfits = useRead(
    ['earlier', day],
    (db) => readOutfitsBefore(db, day, REMEMBERED_OUTFITS),
    {
      enabled: catalog !== undefined,
    },
  );
  const facts = useMemo(
    () => catalog && outfits && { catalog, outfits, day },
    [catalog, outfits, day],
  );
  const deferred = useDeferredValue(facts, null);
  return useMemo(() => (deferred ? habitsFrom(deferred) : undefined), [deferred]);
}
