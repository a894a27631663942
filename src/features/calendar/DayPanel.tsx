import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isDayLocked } from '@/domain/billing/limits';
import { monthOf, type Day } from '@/domain/day';
import { daysOfMonth } from '@/domain/outfit/monthGrid';
import { capitalize } from '@/domain/text';
import { UnlockHistoryButton } from '@/parts/outfit/UnlockHistoryButton';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useOutfitCommands, useWornOutfits } from '@/state/outfits';
import { useToday } from '@/state/today';
import { Button, IconButton } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';

import { WornOutfitView } from './WornOutfitView';

interface DayPanelProps {
  day: Day;
  /** Follows an outfit that was moved or worn again. */
  onShowDay: (day: Day) => void;
}

export function DayPanel({ day, onShowDay }: DayPanelProps): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const isLocked = isDayLocked(day, today, useIsPremium());
  // The month is read already, so a tap on a day needs no read of its own.
  const { first, last } = daysOfMonth(monthOf(day));
  const outfits = useWornOutfits(first, last);
  const outfit = outfits?.find((worn) => worn.date === day);
  const commands = useOutfitCommands();

  const date = format.day(day, 'long');

  const remove = async (): Promise<void> => {
    const choice = await ask({
      title: t`Delete this outfit?`,
      message: t`${date} will be empty. The clothes stay in your wardrobe.`,
      choices: [{ id: 'delete', label: t`Delete`, destructive: true }],
    });
    if (choice) await commands.remove(day);
  };

  return (
    <Column gap="xs">
      <Row gap="none" style={styles.heading}>
        <Text variant="heading" level={3} aria-live="polite" style={styles.title}>
          {capitalize(date)}
        </Text>
        {outfit && (
          <>
            <IconButton
              label={t`Edit`}
              icon={Pencil}
              onPress={() => router.push(`/outfit/${day}`)}
            />
            <IconButton label={t`Delete`} icon={Trash} onPress={remove} />
          </>
        )}
      </Row>
      {outfit && <WornOutfitView outfit={outfit} onShowDay={onShowDay} />}
      {isLocked && <UnlockHistoryButton />}
      {outfits && !outfit && !isLocked && day <= today && (
        <Button
          label={day === today ? t`Log today’s outfit` : t`Log this day`}
          icon={Plus}
          onPress={() => router.navigate({ pathname: '/log', params: { date: day } })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, marginRight: -space.md },
  title: { flex: 1 },
});
