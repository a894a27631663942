import { t } from '@lingui/core/macro';
import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarSync from 'lucide-react-native/icons/calendar-sync';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Day } from '@/domain/day';
import { isActive } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { WornOutfit } from '@/domain/outfit/outfit';
import { Collage } from '@/parts/outfit/Collage';
import { DaySheet } from '@/parts/outfit/DaySheet';
import { ItemList } from '@/parts/outfit/ItemList';
import { KeepLookSheet } from '@/parts/outfit/KeepLookSheet';
import { useOutfitCommands } from '@/state/outfits';
import { useToday } from '@/state/today';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

interface WornOutfitViewProps {
  outfit: WornOutfit;
  onShowDay: (day: Day) => void;
}

export function WornOutfitView({ outfit, onShowDay }: WornOutfitViewProps): ReactElement {
  const today = useToday().day;
  const commands = useOutfitCommands();
  const [sheet, setSheet] = useState<'move' | 'look' | null>(null);
  const close = (): void => setSheet(null);
  const isWearable = outfit.items.some(isActive);

  const wearAgain = async (): Promise<void> => {
    const day = await commands.wearToday(outfit.items);
    if (day !== null) onShowDay(day);
  };
  const move = async (to: Day): Promise<void> => {
    if (to === outfit.date) return close();
    if (!(await commands.move(outfit, to))) return;
    onShowDay(to);
  };

  return (
    <Column>
      <Row gap="md" align="flex-start">
        <Collage items={outfit.items} style={styles.collage} />
        <Column gap="none" align="flex-start" grow>
          {isWearable && outfit.date !== today && (
            <Button label={t`Wear again today`} icon={Repeat} variant="quiet" onPress={wearAgain} />
          )}
          {isWearable && (
            <Button
              label={t`Keep as a look`}
              icon={Bookmark}
              variant="quiet"
              onPress={() => setSheet('look')}
            />
          )}
          <Button
            label={t`Change date`}
            icon={CalendarSync}
            variant="quiet"
            onPress={() => setSheet('move')}
          />
        </Column>
      </Row>
      {outfit.note !== '' && <Text variant="detail">{outfit.note}</Text>}
      <ItemList items={inDressingOrder(outfit.items)} />
      {sheet === 'look' && <KeepLookSheet items={outfit.items} onClose={close} />}
      {sheet === 'move' && (
        <DaySheet
          title={t`Move to which day?`}
          day={outfit.date}
          onChoose={(day) => void move(day)}
          onClose={close}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ collage: { width: '32%' } });
