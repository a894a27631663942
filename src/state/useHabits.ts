import { useDeferredValue, useMemo } from 'react';

import { readOutfitsBefore } from '@/data/outfits/reads';
import type { Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import type { Outfit } from '@/domain/outfit/outfit';
import { learnHabits, type Habits } from '@/domain/suggestions/habits';
import { REMEMBERED_OUTFITS } from '@/domain/suggestions/history';

import { useToday } from './today';
import { useRead } from './useRead';

interface Facts {
  catalog: Item[];
  outfits: Outfit[];
  day: Day;
  timeZone: string;
}

// One answer for all screens, which goes when its read does.
const learned = new WeakMap<Outfit[], Facts & { habits: Habits }>();

function knownHabits({ catalog, outfits, day, timeZone }: Facts): Habits | undefined {
  const known = learned.get(outfits);
  const isSame = known?.catalog === catalog && known.day === day && known.timeZone === timeZone;
  return isSame ? known.habits : undefined;
}

function habitsFrom(facts: Facts): Habits {
  const { catalog, outfits, day, timeZone } = facts;
  const habits = knownHabits(facts) ?? learnHabits(catalog, outfits, day, timeZone);
  learned.set(outfits, { ...facts, habits });
  return habits;
}

/** Unless known already, they are read after the catalog and learned after the screen is drawn. */
export function useHabits(catalog: Item[] | undefined, day: Day): Habits | undefined {
  const outfits = useRead(
    ['earlier', day],
    (db) => readOutfitsBefore(db, day, REMEMBERED_OUTFITS),
    {
      enabled: catalog !== undefined,
    },
  );
  const { timeZone } = useToday();
  const facts = useMemo(
    () => catalog && outfits && { catalog, outfits, day, timeZone },
    [catalog, outfits, day, timeZone],
  );
  const deferred = useDeferredValue(facts, facts && knownHabits(facts) ? facts : null);
  return useMemo(() => (deferred ? habitsFrom(deferred) : undefined), [deferred]);
}
