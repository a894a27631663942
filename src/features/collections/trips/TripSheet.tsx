import { t } from '@lingui/core/macro';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { saveTrip } from '@/data/trips/commands';
import { addDays, isDay } from '@/domain/day';
import type { Collection } from '@/domain/outfit/collection';
import type { Habits } from '@/domain/suggestions/habits';
import { OCCASIONS } from '@/domain/suggestions/occasions';
import { toggled } from '@/domain/toggle';
import { proposeTrip } from '@/domain/trip/propose';
import { MOST_TRIP_DAYS, outfitsThatHold, type Trip, type TripDetails } from '@/domain/trip/trip';
import { closeOrKeep } from '@/parts/fields/closeOrKeep';
import { DateField } from '@/parts/fields/DateField';
import { WeatherControl } from '@/parts/outfit/WeatherControl';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { dayCount } from '@/text/counts';
import { Button, IconButton } from '@/ui/Button';
import { Chip, ChipGroup } from '@/ui/Chip';
import { FieldFrame } from '@/ui/Field';
import { Column, Row } from '@/ui/layout';
import { Sheet } from '@/ui/Sheet';
import { Text } from '@/ui/Text';

import { describeProposal, occasionLabel, tripSpan } from './tripText';
import { listedIdsOf, useTripHabits } from './useTrip';

/** Until the user says, the weather is the one at home on the first day. */
type Answers = Omit<Trip, 'weather'> & Partial<Trip>;

const NEW_TRIP: Answers = { startsOn: null, days: 3, occasions: [] };
const FURTHEST_START_IN_DAYS = 3650;

function outfitsFor(habits: Habits, list: Collection, details: TripDetails, trip: Trip) {
  const kept = outfitsThatHold(details, trip);
  return proposeTrip(habits, trip, { kept, listedIds: listedIdsOf(list, details), round: 0 });
}

interface TripSheetProps {
  list: Collection;
  details: TripDetails;
  onSaved: () => void;
  onClose: () => void;
}

export function TripSheet({ list, details, onSaved, onClose }: TripSheetProps): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const latest = addDays(today, FURTHEST_START_IN_DAYS);
  const [first] = useState<Answers>(details.trip ?? NEW_TRIP);
  const [answers, setAnswers] = useState(first);
  const answer = (changes: Partial<Trip>): void => setAnswers({ ...answers, ...changes });
  const { startsOn: typed, days, occasions } = answers;
  const startsOn = typed !== null && isDay(typed) && typed <= latest ? typed : null;
  const habits = useTripHabits(startsOn);
  const weather = answers.weather ?? habits?.weather;
  const { run, busy, fields } = useCommand(['startsOn']);

  const trip = useMemo(
    () => weather && { startsOn, days, weather, occasions },
    [startsOn, days, weather, occasions],
  );
  // A tap is answered first, and the outfits for it are worked out after.
  const described = useDeferredValue(trip, null);
  const proposed = useMemo(
    () => habits && described && outfitsFor(habits, list, details, described),
    [habits, list, details, described],
  );
  const summary = described && proposed && describeProposal(described, proposed);

  const save = async (): Promise<void> => {
    if (!habits || !trip) return;
    const outfits = (described === trip && proposed) || outfitsFor(habits, list, details, trip);
    if (!(await run((store) => saveTrip(store, list.id, { ...trip, startsOn: typed }, outfits))).ok)
      return;
    onClose();
    onSaved();
  };

  return (
    <Sheet
      title={t`Your trip`}
      onClose={() => void closeOrKeep(answers !== first, save, onClose)}
      footer={
        <>
          <Text variant="detail" tone="muted" aria-live="polite" style={styles.summary}>
            {summary}
          </Text>
          <Button
            label={details.trip ? t`Save` : t`Propose outfits`}
            busy={busy}
            disabled={habits === undefined}
            onPress={save}
          />
        </>
      }
    >
      <DateField
        label={t`First day`}
        hint={t`With a date, the outfits can go on the calendar.`}
        value={typed}
        opensOn={today}
        latest={latest}
        error={fields.startsOn}
        onChange={(day) => answer({ startsOn: day })}
      />
      <Row>
        <Column gap="none" grow aria-live="polite">
          <Text variant="title">{dayCount(days)}</Text>
          {startsOn !== null && (
            <Text variant="caption" tone="muted">
              {tripSpan({ startsOn, days }, format)}
            </Text>
          )}
        </Column>
        <IconButton
          label={t`Fewer days`}
          repeats
          icon={Minus}
          disabled={days === 1}
          onPress={() => answer({ days: days - 1 })}
        />
        <IconButton
          label={t`More days`}
          repeats
          icon={Plus}
          disabled={days === MOST_TRIP_DAYS}
          onPress={() => answer({ days: days + 1 })}
        />
      </Row>
      <FieldFrame label={t`Weather`}>
        <WeatherControl value={weather} onChange={(chosen) => answer({ weather: chosen })} />
      </FieldFrame>
      <FieldFrame label={t`Occasions`}>
        <ChipGroup role="group" aria-label={t`Occasions`}>
          {OCCASIONS.map((occasion) => (
            <Chip
              key={occasion}
              role="checkbox"
              icon={Plus}
              label={occasionLabel(occasion)}
              selected={occasions.includes(occasion)}
              onPress={() => answer({ occasions: toggled(occasions, occasion) })}
            />
          ))}
        </ChipGroup>
      </FieldFrame>
    </Sheet>
  );
}

// Room for two lines, so that a longer summary moves no control from under the finger.
const styles = StyleSheet.create({ summary: { minHeight: 44 } });
