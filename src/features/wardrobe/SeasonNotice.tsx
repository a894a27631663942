import { t } from '@lingui/core/macro';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import { useMemo, type ReactElement } from 'react';

import { STORAGE_SNOOZES } from '@/data/items/availability';
import { setPreference } from '@/data/preferences';
import type { Item } from '@/domain/item/item';
import { indexById } from '@/domain/item/lookup';
import { storagePlaces, type StoragePlace } from '@/domain/storage/places';
import { evidenceStart, mayBeDue, seasonSign, type SeasonSign } from '@/domain/storage/season';
import { usePreference } from '@/state/preferences';
import { useToday } from '@/state/today';
import { useAvailability } from '@/state/useAvailability';
import { useCommand } from '@/state/useCommand';
import { useOutfits } from '@/state/wardrobe';
import { sentences } from '@/text/lists';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

function question(place: string): string {
  return place ? t`Time for what you stored in “${place}”?` : t`Time for what you stored away?`;
}

function signText(sign: SeasonSign): string {
  switch (sign) {
    case 'worn-a-year-ago':
      return t`You were wearing it this time last year.`;
    case 'warm':
      return t`You have been dressing more warmly.`;
    case 'light':
      return t`You have been dressing more lightly.`;
  }
}

function DuePlace({
  places,
  catalog,
}: {
  places: StoragePlace[];
  catalog: Item[];
}): ReactElement | null {
  const today = useToday().day;
  const move = useAvailability();
  const command = useCommand();
  const snoozes = usePreference(STORAGE_SNOOZES);
  const watched = useMemo(
    () => (snoozes ? places.filter((place) => mayBeDue(place, snoozes, today)) : []),
    [places, snoozes, today],
  );
  const outfits = useOutfits(evidenceStart(today), today, { enabled: watched.length > 0 });
  const [due] = useMemo(
    () =>
      watched.flatMap((place) => {
        const sign = outfits && seasonSign(place, indexById(catalog), outfits, today);
        return sign ? [{ ...place, sign }] : [];
      }),
    [watched, catalog, outfits, today],
  );
  if (!due || !snoozes) return null;

  const snoozed = [...snoozes.filter(([key]) => key !== due.key), [due.key, today] as const];
  return (
    <Notice icon={SunSnow} message={sentences(question(due.name), signText(due.sign))}>
      <Row gap="none" wrap>
        <Button
          label={t`Not yet`}
          variant="quiet"
          onPress={() => command.run((store) => setPreference(store, STORAGE_SNOOZES, snoozed))}
        />
        <Button label={t`Bring back`} variant="quiet" onPress={() => move(due.items, 'at-hand')} />
      </Row>
    </Notice>
  );
}

/** Offers to bring back a storage place whose season has come. */
export function SeasonNotice({ catalog }: { catalog: Item[] }): ReactElement | null {
  const places = useMemo(() => storagePlaces(catalog), [catalog]);
  return places.length > 0 ? <DuePlace places={places} catalog={catalog} /> : null;
}
