import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { isPile } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import { storagePlaceOf } from '@/domain/storage/places';
import { AvailabilityButtons } from '@/parts/availability/AvailabilityButtons';
import { GoneButton } from '@/parts/availability/GoneButton';
import { AVAILABILITY_ICONS } from '@/parts/availability/icons';
import { useFormat } from '@/state/locale';
import { useAvailability } from '@/state/useAvailability';
import { availabilityAction, availabilityLabel } from '@/text/availability';
import { Button } from '@/ui/Button';
import { Notice } from '@/ui/Notice';

function whereabouts(item: Item, day: string | null): string {
  const { availability } = item;
  const place = storagePlaceOf(item);
  if (availability === 'stored' && place) return t`Stored in “${place}”`;
  if (availability === 'lent' && day) return t`Lent on ${day}`;
  if (availability === 'repair' && day) return t`Sent for repair on ${day}`;
  return availabilityLabel(availability);
}

/** Where the item is, with the step that usually comes next. */
export function ItemAvailability({ item }: { item: Item }): ReactElement {
  const format = useFormat();
  const move = useAvailability();
  const { availability, awaySince } = item;
  const items = [item];
  if (availability === 'at-hand') return <AvailabilityButtons items={items} />;
  return (
    <AvailabilityButtons items={items}>
      <Notice
        icon={AVAILABILITY_ICONS[availability]}
        message={whereabouts(item, awaySince && format.day(awaySince))}
      >
        {isPile(availability) ? (
          <GoneButton pile={availability} items={items} />
        ) : (
          <Button
            label={availabilityAction('at-hand')}
            variant="quiet"
            onPress={() => move(items, 'at-hand')}
          />
        )}
      </Notice>
    </AvailabilityButtons>
  );
}
