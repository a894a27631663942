import { t } from '@lingui/core/macro';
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
import { ListRow } from '@/ui/Card';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import { Companions } from './Companions';
import { CostOverTime } from './CostOverTime';
import { HISTORY_PITCH } from './WearHistoryRow';
import { WearsByMonth } from './WearsByMonth';

interface ListedDay {
  id: Day;
  startsMonth: boolean;
}

function DayUnderMonth({ id, startsMonth }: ListedDay): ReactElement {
  const format = useFormat();
  return (
    <View>
      {startsMonth && (
        <Text variant="captionStrong" tone="muted" level={2} style={styles.month}>
          {format.month(monthOf(id))}
        </Text>
      )}
      <ListRow
        title={format.day(id)}
        value={format.weekday(weekdayOf(id))}
        onPress={() => router.navigate(`/calendar?date=${id}`)}
      />
    </View>
  );
}

const renderDay = (entry: ListedDay): ReactElement => <DayUnderMonth {...entry} />;

function History({ itemId }: { itemId: string }): ReactElement {
  const item = useItem(itemId);
  const days = useRead(['days-worn', itemId], (db) => readDaysWorn(db, itemId));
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
      title={t`Wear history`}
      subtitle={item && days && `${itemName(item)} · ${dayCount(days.length)}`}
      scroll={false}
    >
      {item && days && (
        <VirtualGrid
          data={newestFirst}
          columns={1}
          renderCell={renderDay}
          header={
            <Column style={styles.charts}>
              <WearsByMonth days={days} />
              <CostOverTime item={item} days={days} />
              <Companions itemId={itemId} />
            </Column>
          }
        />
      )}
    </Screen>
  );
}

export function WearHistoryScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PremiumScreen feature="wear-history" title={t`Wear history`} pitch={label(HISTORY_PITCH)}>
      <History itemId={id} />
    </PremiumScreen>
  );
}

const styles = StyleSheet.create({
  charts: { paddingHorizontal: space.lg, paddingTop: space.sm },
  month: { paddingHorizontal: space.lg, paddingTop: space.lg },
});
