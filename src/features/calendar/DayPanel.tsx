import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isDayLocked } from '@/domain/billing/limits';
import { monthOf, type Day } from '@/domain/day';
import { capitalize } from '@/domain/text';
import { DayPhoto } from '@/parts/day/DayPhoto';
import { DayPhotoButton } from '@/parts/day/DayPhotoButton';
import { PlanCard } from '@/parts/day/PlanCard';
import { PlanWeekButton } from '@/parts/day/PlanWeekButton';
import type { DayPhotos } from '@/parts/day/useDayPhotos';
import { UnlockHistoryButton } from '@/parts/outfit/UnlockHistoryButton';
import { useMonth } from '@/state/days';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useOutfitCommands } from '@/state/outfits';
import { useToday } from '@/state/today';
import { useItemCount } from '@/state/wardrobe';
import { Button, IconButton } from '@/ui/Button';
import { ask } from '@/ui/dialog/ask';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, TOUCH_TARGET } from '@/ui/theme';

import { PictureRow } from './PictureRow';
import { WornOutfitView } from './WornOutfitView';

interface DayPanelProps {
  day: Day;
  photos: DayPhotos;
  /** Follows an outfit that was moved or worn again. */
  onShowDay: (day: Day) => void;
}

function invitation(day: Day, today: Day): string {
  if (day > today) return t`Plan this day`;
  return day === today ? t`Log today’s outfit` : t`Log this day`;
}

export function DayPanel({ day, photos, onShowDay }: DayPanelProps): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const isLocked = isDayLocked(day, today, useIsPremium());
  // The month is read already, so a tap on a day needs no read of its own.
  const days = useMonth(monthOf(day));
  const { outfit, plan, photoId } = days?.[day] ?? {};
  const hasClothes = useItemCount() !== 0;
  const commands = useOutfitCommands();

  const date = format.day(day, 'long');
  const openLog = (): void => router.navigate({ pathname: '/log', params: { date: day } });

  const remove = async (): Promise<void> => {
    const choice = await ask({
      title: t`Delete this outfit?`,
      message: photoId
        ? t`The clothes stay in your wardrobe, and the day keeps its photo.`
        : t`${date} will be empty. The clothes stay in your wardrobe.`,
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
            <DayPhotoButton day={day} hasPhoto={photoId !== undefined} photos={photos} />
            <IconButton
              label={t`Edit`}
              icon={Pencil}
              onPress={() => router.push(`/outfit/${day}`)}
            />
            <IconButton label={t`Delete`} icon={Trash} onPress={remove} />
          </>
        )}
      </Row>
      <Column>
        {plan && (
          <PlanCard plan={plan}>
            {!outfit && day <= today && (
              <Button label={t`I wore something else`} variant="quiet" grow onPress={openLog} />
            )}
          </PlanCard>
        )}
        {photoId !== undefined && (
          <PictureRow picture={<DayPhoto day={day} photoId={photoId} />}>
            <Button
              label={t`Remove photo`}
              icon={ImageOff}
              variant="quiet"
              onPress={() => photos.remove(day)}
            />
          </PictureRow>
        )}
        {outfit && <WornOutfitView outfit={outfit} onShowDay={onShowDay} />}
        {isLocked && <UnlockHistoryButton />}
        {days && !outfit && !plan && !isLocked && (
          <Button label={invitation(day, today)} icon={Plus} onPress={openLog} />
        )}
        {days && !outfit && day >= today && hasClothes && <PlanWeekButton from={day} />}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: TOUCH_TARGET, marginRight: -space.md },
  title: { flex: 1 },
});
