import { readTripDetails } from '@/data/trips/reads';
import { addDays, type Day } from '@/domain/day';
import type { Collection } from '@/domain/outfit/collection';
import type { Habits } from '@/domain/suggestions/habits';
import type { TripDetails } from '@/domain/trip/trip';
import { useToday } from '@/state/today';
import { useHabits } from '@/state/useHabits';
import { useRead } from '@/state/useRead';
import { useCatalog } from '@/state/wardrobe';

export function useTripDetails(id: string): TripDetails | undefined {
  return useRead(['trip', id], (db) => readTripDetails(db, id), {
    areas: ['wardrobe', 'collections'],
  });
}

/** Habits as of the first day, so that a trip in July draws on what was worn in summer. */
export function useTripHabits(startsOn: Day | null | undefined): Habits | undefined {
  const tomorrow = addDays(useToday().day, 1);
  return useHabits(useCatalog(), startsOn && startsOn > tomorrow ? startsOn : tomorrow);
}

/** What the user chose for the list, or has packed. */
export function listedIdsOf(
  { itemIds, packedIds }: Collection,
  { proposedIds }: TripDetails,
): string[] {
  return itemIds.filter((id) => packedIds.includes(id) || !proposedIds.includes(id));
}
