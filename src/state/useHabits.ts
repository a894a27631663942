import { useDeferredValue, useMemo } from 'react';

import { readOutfitsBefore } from '@/data/outfits/reads';
import type { Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { learnHabits, type Habits } from '@/domain/suggestions/habits';
import { REMEMBERED_OUTFITS } from '@/domain/suggestions/history';

import { onReset } from './reset';
import { useRead } from './useRead';

interface Facts {
  catalog: Item[];
  outfits: Outfit[];
  day: Day;
}

// One answer for all screens. Each day has its own read, so the outfits also stand for the day.
let learned: (Facts & { habits: Habits }) | undefined;
onReset(() => (learned = undefined));

function knownHabits({ catalog, outfits }: Facts): Habits | undefined {
  return learned?.catalog === catalog && learned.outfits === outfits ? learned.habits : undefined;
}

function habitsFrom(facts: Facts): Habits {
  const habits = knownHabits(facts) ?? learnHabits(facts.catalog, facts.outfits, facts.day);
  learned = { ...facts, habits };
  return habits;
}

/** Unless known already, they are read after the catalog and learned after the screen is drawn. */
export function useHabits(
  catalog: Item[] | undefined,
  day: Day,
  enabled = true,
): Habits | undefined {
  const outfits = useRead(
    ['earlier', day],
    (db) => readOutfitsBefore(db, day, REMEMBERED_OUTFITS),
    {
      enabled: enabled && catalog !== undefined,
    },
  );
  const facts = useMemo(
    () => catalog && outfits && { catalog, outfits, day },
    [catalog, outfits, day],
  );
  const deferred = useDeferredValue(facts, facts && knownHabits(facts) ? facts : null);
  return useMemo(() => (deferred ? habitsFrom(deferred) : undefined), [deferred]);
}
