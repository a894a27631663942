import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDayLocked } from '@/domain/billing/limits';
import type { Day, Month } from '@/domain/day';
import { weeksOf } from '@/domain/outfit/monthGrid';
import { useMonth } from '@/state/days';
import { useIsPremium } from '@/state/entitlement';
import { useFormat, useLocale } from '@/state/locale';
import { useOpenDay } from '@/state/outfits';
import { useToday } from '@/state/today';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { DayCell } from './DayCell';

export interface MonthGridProps {
  month: Month;
  selected: Day;
  /** Not called for a locked day until it is unlocked. If stable, unchanged days skip drawing. */
  onSelect: (day: Day) => void;
  opensFuture?: boolean;
  dayTestPrefix?: string;
}

/** Each day's outfit or plan, with locks where the free days end. */
export function MonthGrid({
  month,
  selected,
  onSelect,
  opensFuture = false,
  dayTestPrefix,
}: MonthGridProps): ReactElement {
  const format = useFormat();
  const { firstWeekday } = useLocale();
  const today = useToday().day;
  const isPremium = useIsPremium();
  const days = useMonth(month);
  const openDay = useOpenDay(onSelect);
  // Empty weeks still to come stay low, which leaves room for the chosen day's outfit.
  const isLow = (week: (Day | null)[]): boolean =>
    week.every((day) => day === null || (day > today && !days?.[day]));

  return (
    <Column gap="xs" aria-busy={days === undefined}>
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
              <View key={column} style={styles.blank} />
            ) : (
              <DayCell
                key={column}
                testID={dayTestPrefix && `${dayTestPrefix}${day}`}
                day={day}
                today={today}
                record={days?.[day]}
                low={isLow(week)}
                // Travel westward can leave an outfit in the future, and it must stay within reach.
                disabled={!opensFuture && day > today && !days?.[day]?.outfit}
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
  blank: { flex: 1 },
  weekday: { flex: 1, fontSize: 13, lineHeight: 18 },
});
