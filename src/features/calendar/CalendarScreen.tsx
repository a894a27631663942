import { t } from '@lingui/core/macro';
import Search from 'lucide-react-native/icons/search';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isDay, monthOf, type Day, type Month } from '@/domain/day';
import { MonthView } from '@/parts/day/MonthView';
import { useDayPhotos } from '@/parts/day/useDayPhotos';
import { onReturnToToday } from '@/state/calendar';
import { useToday } from '@/state/today';
import { useArrival } from '@/state/useArrival';
import { Button, IconButton } from '@/ui/Button';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { space } from '@/ui/theme';

import { DayPanel } from './DayPanel';
import { NoteSearch } from './NoteSearch';
import { useChosenDay } from './useChosenDay';
import { YesterdayOffer } from './YesterdayOffer';

const SIDE_BY_SIDE_WIDTH = 860;

export function CalendarScreen(): ReactElement {
  const today = useToday().day;
  const [day, chooseDay] = useChosenDay();
  const [browsing, setBrowsing] = useState<{ month: Month; from: Day }>();
  const month = browsing?.from === day ? browsing.month : monthOf(day);
  const isWide = useWindowDimensions().width >= SIDE_BY_SIDE_WIDTH;
  const [isSearching, setSearching] = useState(false);
  const photos = useDayPhotos();

  const show = useCallback(
    (next: Day): void => {
      chooseDay(next);
      setBrowsing(undefined);
      setSearching(false);
    },
    [chooseDay],
  );
  useArrival('date', (date) => isDay(date) && show(date));
  useEffect(() => onReturnToToday(show), [show]);

  return (
    <Screen
      kind="tab"
      title={t`Calendar`}
      width={isWide ? 'wide' : 'reading'}
      actions={
        <>
          {day === today && month === monthOf(today) ? (
            <YesterdayOffer />
          ) : (
            <Button label={t`Today`} variant="quiet" onPress={() => show(today)} />
          )}
          <IconButton label={t`Search notes`} icon={Search} onPress={() => setSearching(true)} />
        </>
      }
    >
      <View style={[styles.panes, isWide && styles.sideBySide]}>
        <View style={isWide && styles.month}>
          <MonthView
            dayTestPrefix="day-"
            opensFuture
            month={month}
            onChangeMonth={(next) => setBrowsing({ month: next, from: day })}
            selected={day}
            onSelect={show}
          />
        </View>
        <Column grow={isWide}>
          {month === monthOf(day) && (
            <DayPanel key={day} day={day} photos={photos} onShowDay={show} />
          )}
        </Column>
      </View>
      {isSearching && <NoteSearch onChoose={show} onClose={() => setSearching(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { marginTop: -space.sm, gap: space.sm },
  sideBySide: { flexDirection: 'row', gap: space.xxl },
  month: { flex: 1.3 },
});
