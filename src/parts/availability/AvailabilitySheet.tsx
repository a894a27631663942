import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { isLaundered } from '@/domain/item/availability';
import { AVAILABILITIES, type Availability } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { toggled } from '@/domain/toggle';
import { useAvailability } from '@/state/useAvailability';
import { availabilityAction } from '@/text/availability';
import { itemName } from '@/text/itemName';
import { List, ListRow } from '@/ui/Card';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Sheet } from '@/ui/Sheet';
import { useClearOfToast } from '@/ui/toast';

import { AVAILABILITY_ICONS } from './icons';
import { StoreAwaySheet } from './StoreAwaySheet';

interface AvailabilitySheetProps {
  /** Active ones. */
  items: readonly Item[];
  /** Lets the user say which of its pieces are meant. */
  isOutfit?: boolean;
  onMoved?: () => void;
  onClose: () => void;
}

export function AvailabilitySheet({
  items,
  isOutfit,
  onMoved,
  onClose,
}: AvailabilitySheetProps): ReactElement {
  const move = useAvailability();
  const [tickedIds, setTickedIds] = useState(() => idsOf(items.filter(isLaundered)));
  const [isStoring, setStoring] = useState(false);
  useClearOfToast();
  const chosen = isOutfit ? items.filter((item) => tickedIds.includes(item.id)) : items;
  // What is stored can still move to another place.
  const wouldChange = (to: Availability): boolean =>
    to === 'stored' || items.some((item) => item.availability !== to);

  async function moveTo(to: Availability, storedIn?: string): Promise<void> {
    if (!(await move(chosen, to, storedIn))) return;
    onClose();
    onMoved?.();
  }

  if (isStoring) {
    return (
      <StoreAwaySheet
        items={chosen}
        onStore={(place) => moveTo('stored', place)}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={t`Availability`} onClose={onClose}>
      {isOutfit && (
        <ChipGroup role="group" aria-label={t`Pieces`}>
          {items.map((item) => (
            <Chip
              key={item.id}
              role="checkbox"
              label={itemName(item)}
              icon={Plus}
              selected={tickedIds.includes(item.id)}
              onPress={() => setTickedIds((ids) => toggled(ids, item.id))}
            />
          ))}
        </ChipGroup>
      )}
      <List>
        {AVAILABILITIES.filter(wouldChange).map((to) => (
          <ListRow
            key={to}
            title={availabilityAction(to)}
            icon={AVAILABILITY_ICONS[to]}
            trailing={to === 'stored' ? undefined : null}
            disabled={chosen.length === 0}
            onPress={() => (to === 'stored' ? setStoring(true) : moveTo(to))}
          />
        ))}
      </List>
    </Sheet>
  );
}
