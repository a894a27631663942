import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';

import { isPile, itemsThatAre } from '@/domain/item/availability';
import type { Availability } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { storagePlaces } from '@/domain/storage/places';
import { AVAILABILITY_ICONS } from '@/parts/availability/icons';
import { GoneButton } from '@/parts/availability/GoneButton';
import { useAvailability } from '@/state/useAvailability';
import { availabilityAction, availabilityCount, storedCount } from '@/text/availability';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

import type { WardrobeView } from './useWardrobeView';

/** Items that come back, or leave, together. */
interface Batch {
  message: string;
  items: Item[];
}

function batchesOf(availability: Availability, catalog: readonly Item[]): Batch[] {
  if (availability === 'at-hand') return [];
  if (availability === 'stored') {
    return storagePlaces(catalog).map(({ name, items }) => ({
      message: storedCount(name, items.length),
      items,
    }));
  }
  const items = itemsThatAre(availability, catalog);
  return items.length > 0
    ? [{ message: availabilityCount(availability, items.length), items }]
    : [];
}

function returnLabel(availability: Availability): string {
  if (availability === 'wash') return t`Laundry done`;
  return availability === 'stored' ? t`Bring back` : availabilityAction('at-hand');
}

function Batches({
  availability,
  view,
}: {
  availability: Availability;
  view: WardrobeView;
}): ReactElement[] {
  const move = useAvailability();
  const batches = useMemo(
    () => batchesOf(availability, view.catalog ?? []),
    [availability, view.catalog],
  );
  // The last batch would leave an empty grid behind.
  const leave = (): unknown =>
    batches.length === 1 && view.removeFilter({ by: 'availability', value: availability });
  return batches.map(({ message, items }) => (
    <Notice key={message} icon={AVAILABILITY_ICONS[availability]} message={message}>
      {isPile(availability) ? (
        <GoneButton pile={availability} items={items} onGone={leave} />
      ) : (
        <Button
          label={returnLabel(availability)}
          variant="quiet"
          onPress={async () => (await move(items, 'at-hand')) && leave()}
        />
      )}
    </Notice>
  ));
}

/** While the grid is filtered by availability: the way to deal with all of it at once. */
export function AwayNotices({ view }: { view: WardrobeView }): ReactElement[] {
  return view.filters
    .filter(({ by }) => by === 'availability')
    .map(({ value }) => <Batches key={value} availability={value as Availability} view={view} />);
}
