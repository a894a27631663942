import { t } from '@lingui/core/macro';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import X from 'lucide-react-native/icons/x';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Day } from '@/domain/day';
import { changesOf, fromChanges } from '@/domain/outfit/changes';
import { inDressingOrder } from '@/domain/outfit/collage';
import { itemsByChange } from '@/domain/outfit/dayRecord';
import type { WornOutfit } from '@/domain/outfit/outfit';
import { AvailabilityButtons } from '@/parts/availability/AvailabilityButtons';
import { changeTitle } from '@/parts/day/changeTitle';
import { DaySheet } from '@/parts/day/DaySheet';
import { ItemList } from '@/parts/outfit/ItemList';
import { useOutfitCommands } from '@/state/outfits';
import { Button } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { ChangeView } from './ChangeView';

interface WornOutfitViewProps {
  outfit: WornOutfit;
  onShowDay: (day: Day) => void;
}

export function WornOutfitView({ outfit, onShowDay }: WornOutfitViewProps): ReactElement {
  const commands = useOutfitCommands();
  const [isMoving, setMoving] = useState(false);
  // The list of pieces lies mostly below the first screenful, and follows a frame later.
  const isWhole = useDeferredValue(true, false);
  const { date, note } = outfit;
  const changes = itemsByChange(outfit);
  const hasSeveral = changes.length > 1;

  const move = async (to: Day): Promise<void> => {
    if (to === date) return setMoving(false);
    if (await commands.move(outfit, to)) onShowDay(to);
  };
  const removeChange = (removed: number): Promise<boolean> =>
    commands.edit({
      date,
      note,
      ...fromChanges(changesOf(outfit).filter((_, index) => index !== removed)),
    });
  const moveButton = (
    <Button
      label={t`Change date`}
      icon={CalendarSync}
      variant="quiet"
      style={styles.move}
      onPress={() => setMoving(true)}
    />
  );

  return (
    <Column>
      {note !== '' && <Text variant="detail">{note}</Text>}
      {changes.map((items, index) => (
        <ChangeView
          key={index}
          day={date}
          items={items}
          title={hasSeveral ? changeTitle(index) : undefined}
          onShowDay={onShowDay}
        >
          {hasSeveral ? (
            <Button
              label={t`Remove`}
              icon={X}
              variant="quiet"
              onPress={() => removeChange(index)}
            />
          ) : (
            moveButton
          )}
        </ChangeView>
      ))}
      <AvailabilityButtons items={outfit.items} />
      {isWhole && <ItemList items={inDressingOrder(outfit.items)} />}
      {hasSeveral && moveButton}
      {isMoving && (
        <DaySheet
          title={t`Move to which day?`}
          day={date}
          onChoose={(day) => void move(day)}
          onClose={() => setMoving(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ move: { alignSelf: 'flex-start' } });
