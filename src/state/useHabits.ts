import { useDeferredValue, useMemo } from 'react';

import { readOutfitsBefore } from '@/data/outfits/reads';
import type { Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { learnHabits, type Habits } from '@/domain/suggestions/habits';
import { REMEMBERED_OUTFITS } from '@/domain/suggestions/history';

import { useRead } from './useRead';

interface Facts {
  catalog: Item[];
  outfits: Outfit[];
  day: Day;
}

// One answer for all screens, which goes when its read does. Each day has its own read, so the
// outfits also stand for the day.
const learned = new WeakMap<Outfit[], { catalog: Item[]; habits: Habits }>();

function knownHabits({ catalog, outfits }: Facts): Habits | undefined {
  const known = learned.get(outfits);
  return known?.catalog === catalog ? known.habits : undefined;
}

function habitsFrom(facts: Facts): Habits {
  const { catalog, outfits, day } = facts;
  const habits = knownHabits(facts) ?? learnHabits(catalog, outfits, day);
  learned.set(outfits, { catalog, habits });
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
