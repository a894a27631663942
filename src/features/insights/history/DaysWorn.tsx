import { msg, plural, t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { readDaysWorn } from '@/data/insights/reads';
import { monthOf, weekdayOf, type Day } from '@/domain/day';
import { MissingItem } from '@/parts/item/MissingItem';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { useFormat } from '@/state/locale';
import { useRead } from '@/state/useRead';
import { useItem } from '@/state/wardrobe';
import { dayCount } from '@/text/counts';
import { itemName } from '@/text/itemName';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/Card';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import { CardRows, ChartCard } from '../ChartCard';

export const HISTORY_PITCH = msg`Every day worn, the falling cost, and what it goes with.`;
const LATEST = 3;

/** Oldest first. */
export function useDaysWorn(itemId: string): Day[] | undefined {
  return useRead(['days-worn', itemId], (db) => readDaysWorn(db, itemId));
}

function DayRow({ day }: { day: Day }): ReactElement {
  const format = useFormat();
  return (
    <ListRow
      title={format.day(day)}
      value={format.weekday(weekdayOf(day))}
      onPress={() => router.navigate(`/calendar?date=${day}`)}
    />
  );
}

export function LatestDays({ itemId, days }: { itemId: string; days: Day[] }): ReactElement {
  const format = useFormat();
  const first = days[0] && format.day(days[0]);
  const count = days.length;
  return (
    <ChartCard level={3} title={t`Days worn`} finding={first && t`First logged on ${first}.`}>
      <CardRows>
        {days
          .slice(-LATEST)
          .reverse()
          .map((day) => (
            <DayRow key={day} day={day} />
          ))}
      </CardRows>
      {count > LATEST && (
        <Button
          label={plural(count, { one: 'See # day', other: 'See all # days' })}
          variant="secondary"
          onPress={() => router.navigate(`/insights/days/${itemId}`)}
        />
      )}
    </ChartCard>
  );
}

interface ListedDay {
  id: Day;
  startsMonth: boolean;
}

function DayUnderMonth({ id, startsMonth }: ListedDay): ReactElement {
  const format = useFormat();
  return (
    <View>
      {startsMonth && (
        <Text variant="title" level={2} style={styles.month}>
          {format.month(monthOf(id))}
        </Text>
      )}
      <DayRow day={id} />
    </View>
  );
}

const renderDay = (entry: ListedDay): ReactElement => <DayUnderMonth {...entry} />;

function AllDays({ itemId }: { itemId: string }): ReactElement {
  const item = useItem(itemId);
  const days = useDaysWorn(itemId);
  const newestFirst = useMemo(
    () =>
      (days ?? [])
        .map((id, at, all) => ({ id, startsMonth: monthOf(id) !== monthOf(all[at + 1] ?? '') }))
        .reverse(),
    [days],
  );
  if (item === null) return <MissingItem />;
  return (
    <Screen
      title={t`Days worn`}
      subtitle={item && days && `${itemName(item)} · ${dayCount(days.length)}`}
      scroll={false}
    >
      <VirtualGrid data={newestFirst} columns={1} renderCell={renderDay} />
    </Screen>
  );
}

export function DaysWornScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PremiumScreen feature="wear-history" title={t`Days worn`} pitch={label(HISTORY_PITCH)}>
      <AllDays itemId={id} />
    </PremiumScreen>
  );
}

const styles = StyleSheet.create({ month: { paddingHorizontal: space.lg, paddingTop: space.lg } });
