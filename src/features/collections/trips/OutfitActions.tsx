import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useRef, type ReactElement } from 'react';

import { planTrip, readTripDays } from '@/data/trips/calendar';
import { saveTrip } from '@/data/trips/commands';
import type { Collection } from '@/domain/outfit/collection';
import { proposeTrip } from '@/domain/trip/propose';
import type { Trip, TripDetails } from '@/domain/trip/trip';
import { usePlanCommands } from '@/state/plans';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { useUndo } from '@/state/useUndo';
import { Button } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';

import { listedIdsOf, useTripHabits } from './useTrip';

interface ShuffleTripProps {
  list: Collection;
  details: TripDetails;
  trip: Trip;
}

export function ShuffleTripButton({ list, details, trip }: ShuffleTripProps): ReactElement {
  const habits = useTripHabits(trip.startsOn);
  const rounds = useRef(0);
  const { run } = useCommand();
  const offerUndo = useUndo();
  const shuffle = async (): Promise<void> => {
    if (habits === undefined) return;
    rounds.current += 1;
    const wishes = { kept: {}, listedIds: listedIdsOf(list, details), round: rounds.current };
    const outfits = proposeTrip(habits, trip, wishes);
    if (!(await run((store) => saveTrip(store, list.id, trip, outfits))).ok) return;
    offerUndo(t`Outfits shuffled`, (store) => saveTrip(store, list.id, trip, details.outfits));
  };
  return (
    <Button
      label={t`Shuffle`}
      icon={Shuffle}
      variant="secondary"
      disabled={!habits}
      onPress={shuffle}
    />
  );
}

function askAboutPlans(count: number): Promise<'keep' | 'replace' | null> {
  return ask({
    title: plural(count, {
      one: '# of these days already has a plan',
      other: '# of these days already have a plan',
    }),
    choices: [
      { id: 'replace', label: t`Replace` },
      { id: 'keep', label: t`Only the free days` },
    ],
  });
}

/** Absent while the trip has no day that can be planned. */
export function CalendarButton({ id }: { id: string }): ReactElement | null {
  const today = useToday().day;
  const days = useRead(['trip-days', id, today], (db) => readTripDays(db, id, today), {
    areas: ['wardrobe', 'collections'],
  });
  const { change, busy } = usePlanCommands();
  const [first] = days ?? [];
  if (!days || !first) return null;

  if (days.every(({ calendarHas }) => calendarHas === 'this')) {
    const open = () => router.dismissTo({ pathname: '/calendar', params: { date: first.date } });
    return <Button label={t`See on the calendar`} variant="secondary" grow onPress={open} />;
  }
  const plan = async (): Promise<void> => {
    const taken = days.filter(({ calendarHas }) => calendarHas === 'another').length;
    const otherPlans = taken === 0 ? 'keep' : await askAboutPlans(taken);
    if (otherPlans === null) return;
    await change(
      (store) => planTrip(store, id, otherPlans),
      ({ length: count }) =>
        count === 0
          ? t`None of these days is free`
          : plural(count, { one: 'Planned # day', other: 'Planned # days' }),
    );
  };
  return <Button label={t`Put on the calendar`} grow busy={busy} onPress={plan} />;
}
