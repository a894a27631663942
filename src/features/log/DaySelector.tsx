import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { addDays, daysBetween, type Day } from '@/domain/day';
import { DaySheet } from '@/parts/day/DaySheet';
import { useFormat } from '@/state/locale';
import { useOpenDay } from '@/state/outfits';
import { useToday } from '@/state/today';
import { IconButton } from '@/ui/Button';
import { Text } from '@/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface DaySelectorProps {
  day: Day;
  onChange: (day: Day) => void;
}

export function DaySelector({ day, onChange }: DaySelectorProps): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const [isOpen, setOpen] = useState(false);
  const openDay = useOpenDay(onChange);
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  const date =
    isThisYear && Math.abs(daysBetween(day, today)) > 1
      ? format.day(day, 'short')
      : format.recentDay(day, today);
  return (
    <>
      <IconButton
        label={t`Previous day`}
        repeats
        icon={ChevronLeft}
        onPress={() => openDay(addDays(day, -1))}
      />
      <Touchable label={t`Date, ${date}`} onPress={() => setOpen(true)} style={styles.date}>
        <Text variant="heading" tone="accent" center aria-live="polite" maxFontSizeMultiplier={1.4}>
          {date}
        </Text>
      </Touchable>
      <IconButton
        label={t`Next day`}
        repeats
        icon={ChevronRight}
        onPress={() => openDay(addDays(day, 1))}
      />
      {isOpen && (
        <DaySheet
          title={t`Which day?`}
          day={day}
          opensFuture
          onChoose={(chosen) => {
            setOpen(false);
            onChange(chosen);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Wide enough for most dates, so that the arrows stay put while the user steps through days.
  date: { minWidth: 96, minHeight: TOUCH_TARGET, borderRadius: RADIUS, justifyContent: 'center' },
});
