import { t } from '@lingui/core/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isLaundered, itemsThatAre } from '@/domain/item/availability';
import { isActive, type Item } from '@/domain/item/item';
import { useAvailability } from '@/state/useAvailability';
import { availabilityAction, availabilityCount } from '@/text/availability';
import { Button, IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/Notice';

import { AvailabilitySheet } from './AvailabilitySheet';
import { AVAILABILITY_ICONS } from './icons';

interface Subject {
  items: readonly Item[];
  isOutfit: boolean;
  onMoved?: () => void;
}

function LikeliestMove({
  items,
  isOutfit,
  isSelection,
  onMoved,
}: Subject & { isSelection?: boolean }): ReactElement {
  const move = useAvailability();
  const laundry = itemsThatAre('at-hand', isOutfit ? items.filter(isLaundered) : items);
  const washing = itemsThatAre('wash', items).length;
  if (isOutfit && laundry.length === 0 && washing > 0) {
    return <Notice icon={AVAILABILITY_ICONS.wash} message={availabilityCount('wash', washing)} />;
  }
  const areAway = !isOutfit && items.length > 0 && laundry.length === 0;
  const to = areAway ? 'at-hand' : 'wash';
  const moved = areAway ? items : laundry;
  return (
    <Button
      label={availabilityAction(to)}
      icon={AVAILABILITY_ICONS[to]}
      variant={isSelection ? 'secondary' : 'quiet'}
      style={!isSelection && styles.quiet}
      disabled={moved.length === 0}
      onPress={async () => (await move(moved, to)) && onMoved?.()}
    />
  );
}

interface AvailabilityButtonsProps {
  /** Several are taken for the pieces of an outfit, unless `isSelection`. */
  items: readonly Item[];
  isSelection?: boolean;
  onMoved?: () => void;
  /** Takes the place of "Put in the wash". */
  children?: ReactNode;
}

/** "Put in the wash" in one tap, with the rarer choices beside it. */
export function AvailabilityButtons({
  items,
  isSelection,
  onMoved,
  children,
}: AvailabilityButtonsProps): ReactElement | null {
  const [isChoosing, setChoosing] = useState(false);
  const subject = {
    items: items.filter(isActive),
    isOutfit: !isSelection && items.length > 1,
    onMoved,
  };
  const isEmpty = subject.items.length === 0;
  if (isEmpty && !isSelection) return null;
  return (
    <Row gap="xs">
      <Column grow>{children ?? <LikeliestMove {...subject} isSelection={isSelection} />}</Column>
      <IconButton
        label={t`Lend, repair or store away`}
        icon={Ellipsis}
        disabled={isEmpty}
        onPress={() => setChoosing(true)}
      />
      {isChoosing && <AvailabilitySheet {...subject} onClose={() => setChoosing(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ quiet: { alignSelf: 'flex-start' } });
