import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDayLocked } from '@/domain/billing/limits';
import { addMonths, type Day, type Month } from '@/domain/day';
import { daysOfMonth, weeksOf } from '@/domain/outfit/monthGrid';
import { capitalize } from '@/domain/text';
import { useIsPremium } from '@/state/entitlement';
import { useFormat, useLocale } from '@/state/locale';
import { useOpenDay, useWornOutfits } from '@/state/outfits';
import { useToday } from '@/state/today';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import { DayCell } from './DayCell';

interface MonthViewProps {
  month: Month;
  onChangeMonth: (month: Month) => void;
  selected: Day;
  /** Not called for a locked day until it is unlocked. */
  onSelect: (day: Day) => void;
  dayTestPrefix?: string;
}

/** A month with each day's outfit, and locks where the plan ends. */
export function MonthView({
  month,
  onChangeMonth,
  selected,
  onSelect,
  dayTestPrefix,
}: MonthViewProps): ReactElement {
  const format = useFormat();
  const { firstWeekday } = useLocale();
  const today = useToday().day;
  const isPremium = useIsPremium();
  const { first, last } = daysOfMonth(month);
  const outfits = useWornOutfits(first, last);
  const openDay = useOpenDay(onSelect);

  return (
    <Column gap="xs" aria-busy={outfits === undefined}>
      <Row gap="none" style={styles.heading}>
        <Text variant="title" level={2} aria-live="polite" style={styles.fill}>
          {capitalize(format.month(month))}
        </Text>
        <IconButton
          label={t`Previous month`}
          repeats
          icon={ChevronLeft}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          label={t`Next month`}
          repeats
          icon={ChevronRight}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </Row>
      <Row gap="xs" aria-hidden>
        {Array.from({ length: 7 }, (_, column) => (
          <Text
            key={column}
            variant="caption"
            tone="muted"
            center
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.weekday}
          >
            {format.weekday((firstWeekday + column) % 7, 'short')}
          </Text>
        ))}
      </Row>
      {weeksOf(month, firstWeekday).map((week, row) => (
        <Row key={row} gap="xs" align="flex-start">
          {week.map((day, column) =>
            day === null ? (
              <View key={column} style={styles.fill} />
            ) : (
              <DayCell
                key={column}
                testID={dayTestPrefix && `${dayTestPrefix}${day}`}
                day={day}
                today={today}
                outfit={outfits?.find(({ date }) => date === day)}
                locked={isDayLocked(day, today, isPremium)}
                selected={day === selected}
                onPress={openDay}
              />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: -space.md },
  fill: { flex: 1 },
  weekday: { flex: 1, fontSize: 13, lineHeight: 18 },
});
