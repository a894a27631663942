import { t } from '@lingui/core/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';

import { isLaundered, itemsThatAre } from '@/domain/item/availability';
import { isActive, type Item } from '@/domain/item/item';
import { useAvailability } from '@/state/useAvailability';
import { availabilityAction, availabilityCount } from '@/text/availability';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

import { AvailabilitySheet } from './AvailabilitySheet';
import { AVAILABILITY_ICONS } from './icons';

/** Of an outfit it takes the clothes, and leaves the shoes, the bag and the coat. */
function Wash({ items }: { items: readonly Item[] }): ReactElement {
  const move = useAvailability();
  const laundry = itemsThatAre('at-hand', items.length > 1 ? items.filter(isLaundered) : items);
  const washing = itemsThatAre('wash', items).length;
  if (laundry.length === 0 && washing > 0) {
    return <Notice icon={AVAILABILITY_ICONS.wash} message={availabilityCount('wash', washing)} />;
  }
  return (
    <Button
      label={availabilityAction('wash')}
      icon={AVAILABILITY_ICONS.wash}
      variant="secondary"
      disabled={laundry.length === 0}
      onPress={() => move(laundry, 'wash')}
    />
  );
}

interface AvailabilityButtonsProps {
  /** One item, or the pieces of an outfit. */
  items: readonly Item[];
  /** Takes the place of "Put in the wash". */
  children?: ReactNode;
}

/** "Put in the wash" in one tap, with the rarer choices beside it. */
export function AvailabilityButtons({
  items,
  children,
}: AvailabilityButtonsProps): ReactElement | null {
  const [isChoosing, setChoosing] = useState(false);
  const owned = items.filter(isActive);
  if (owned.length === 0) return null;
  return (
    <Row gap="xs">
      <Column grow>{children ?? <Wash items={owned} />}</Column>
      <IconButton
        label={t`Lend, repair or store away`}
        icon={Ellipsis}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && (
        <AvailabilitySheet
          items={owned}
          isOutfit={owned.length > 1}
          onClose={() => setChoosing(false)}
        />
      )}
    </Row>
  );
}
