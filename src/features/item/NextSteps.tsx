import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { isAtHand, isPile } from '@/domain/item/availability';
import { isActive, type Item } from '@/domain/item/item';
import { storagePlaceOf } from '@/domain/storage/places';
import { AvailabilityButtons } from '@/parts/availability/AvailabilityButtons';
import { GoneButton } from '@/parts/availability/GoneButton';
import { AVAILABILITY_ICONS } from '@/parts/availability/icons';
import { useFormat } from '@/state/locale';
import { useAvailability } from '@/state/useAvailability';
import { availabilityAction, availabilityLabel } from '@/text/availability';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout';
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
function Away({ item }: { item: Item }): ReactElement {
  const format = useFormat();
  const move = useAvailability();
  const { availability, awaySince } = item;
  const items = [item];
  return (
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
  );
}

/** What is done with a garment from day to day, besides wearing it. */
export function NextSteps({ item }: { item: Item }): ReactElement | null {
  const move = useAvailability();
  if (!isActive(item)) return null;
  return (
    <>
      {!isAtHand(item) && <Away item={item} />}
      <AvailabilityButtons items={[item]}>
        <Row wrap gap="none">
          <Button
            label={t`Style this`}
            icon={Sparkles}
            variant="quiet"
            onPress={() => router.dismissTo({ pathname: '/log', params: { style: item.id } })}
          />
          {isAtHand(item) && (
            <Button
              label={availabilityAction('wash')}
              icon={AVAILABILITY_ICONS.wash}
              variant="quiet"
              onPress={() => move([item], 'wash')}
            />
          )}
        </Row>
      </AvailabilityButtons>
    </>
  );
}
