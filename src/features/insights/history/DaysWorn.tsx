import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';

import { readDaysWorn } from '@/data/insights/reads';
import type { Day } from '@/domain/day';
import { itemName } from '@/domain/item';
import { countOf } from '@/domain/text';
import { MissingItem } from '@/parts/item/MissingItem';
import { PremiumScreen } from '@/parts/PremiumScreen';
import { useFormat } from '@/state/locale';
import { useRead } from '@/state/useRead';
import { useItem } from '@/state/wardrobe';
import { List, ListRow } from '@/ui/Card';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { Screen } from '@/ui/Screen';

export const HISTORY_PITCH = 'Every day worn, the falling cost, and what it goes with.';
const LATEST = 3;

/** Oldest first. */
export function useDaysWorn(itemId: string): Day[] | undefined {
  return useRead(['days-worn', itemId], (db) => readDaysWorn(db, itemId));
}

function DayRow({ day }: { day: Day }): ReactElement {
  const title = useFormat().day(day, 'full');
  return <ListRow title={title} onPress={() => router.navigate(`/calendar?date=${day}`)} />;
}

export function LatestDays({ itemId, days }: { itemId: string; days: Day[] }): ReactElement {
  return (
    <List role="group" aria-label="Days worn">
      {days
        .slice(-LATEST)
        .reverse()
        .map((day) => (
          <DayRow key={day} day={day} />
        ))}
      {days.length > LATEST && (
        <ListRow
          title={`See all ${days.length} days`}
          onPress={() => router.navigate(`/insights/days/${itemId}`)}
        />
      )}
    </List>
  );
}

const renderDay = ({ id }: { id: Day }): ReactElement => <DayRow day={id} />;

function AllDays({ itemId }: { itemId: string }): ReactElement {
  const item = useItem(itemId);
  const days = useDaysWorn(itemId);
  const newestFirst = useMemo(() => (days ?? []).map((id) => ({ id })).reverse(), [days]);
  if (item === null) return <MissingItem />;
  return (
    <Screen
      title="Days worn"
      subtitle={item && days && `${itemName(item)} · ${countOf(days.length, 'day')}`}
      scroll={false}
    >
      <VirtualGrid data={newestFirst} columns={1} renderCell={renderDay} />
    </Screen>
  );
}

export function DaysWornScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <PremiumScreen feature="wear-history" title="Days worn" pitch={HISTORY_PITCH}>
      <AllDays itemId={id} />
    </PremiumScreen>
  );
}
