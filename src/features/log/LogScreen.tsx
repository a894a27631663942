import { t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Shirt from 'lucide-react-native/icons/shirt';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { isDay, weekdayOf } from '@/domain/day';
import { isActive } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { outfitCount } from '@/domain/outfit/outfit';
import { outfitKey } from '@/domain/suggestions/suggest';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useItemFinder } from '@/parts/outfit/useItemFinder';
import { useFormat } from '@/state/locale';
import { useOpenDay, useOutfitCommands } from '@/state/outfits';
import { useToday } from '@/state/today';
import { useArrival } from '@/state/useArrival';
import { useHabits } from '@/state/useHabits';
import { useCatalog, useOutfits } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { DaySelector } from './DaySelector';
import { SAVE_BAR_FIELDS, SaveBar } from './SaveBar';
import { NoSuggestions, SuggestionPanel } from './SuggestionPanel';
import { Tray } from './Tray';
import { useDraft } from './useDraft';
import { useLogDraft } from './useLogDraft';
import { useSuggestions } from './useSuggestions';

export function LogScreen(): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const logDraft = useLogDraft();
  const { day, chooseDay } = logDraft;
  // A save leaves for the Calendar, whose read should not wait behind a refresh of this screen.
  const [isLeaving, setLeaving] = useState(false);
  useFocusEffect(useCallback(() => setLeaving(false), []));
  const catalog = useCatalog({ enabled: !isLeaving });
  const wearable = useMemo(() => catalog?.filter(isActive) ?? [], [catalog]);
  const canSuggest = useMemo(() => outfitCount(wearable) > 0, [wearable]);
  const isLogged = useOutfits(day, day, { enabled: !isLeaving })?.length === 1;
  const finder = useItemFinder(wearable);
  const draft = useDraft(wearable, logDraft.fields, logDraft.edit);
  const habits = useHabits(catalog, day, !isLeaving);
  const suggestions = useSuggestions(habits, wearable);
  const commands = useOutfitCommands(SAVE_BAR_FIELDS);
  const selected = suggestions.outfits?.find(
    ({ items }) => outfitKey(items) === outfitKey(draft.items),
  );

  const openDay = useOpenDay(chooseDay);
  useArrival(
    'date',
    (date) => {
      if (isDay(date) && date <= today) void openDay(date);
    },
    logDraft.isResumed,
  );
  useArrival(
    'style',
    (itemId) => {
      finder.clear();
      suggestions.buildAround([itemId]);
      logDraft.startWith(itemId);
    },
    logDraft.isResumed,
  );

  const save = async (): Promise<void> => {
    setLeaving(true);
    const isSaved = await commands.log({
      date: day,
      note: draft.note,
      itemIds: idsOf(draft.items),
    });
    if (!isSaved) return setLeaving(false);
    router.navigate({ pathname: '/calendar', params: { date: day } });
    logDraft.clear();
    suggestions.reset();
    finder.clear();
  };

  const header = canSuggest ? (
    <SuggestionPanel
      suggestions={suggestions}
      selected={selected}
      draft={draft}
      wearable={wearable}
    />
  ) : (
    <NoSuggestions />
  );
  const hasClothes = wearable.length > 0;
  const dayName = format.day(day, 'long');
  return (
    <Screen
      kind="tab"
      title={t`Log`}
      subtitle={isLogged ? t`Already logged` : format.weekday(weekdayOf(day))}
      width="wide"
      scroll={false}
      actions={<DaySelector day={day} onChange={chooseDay} />}
      toolbar={hasClothes && finder.controls}
      footer={
        hasClothes && (
          <>
            {day !== today && (
              <Notice icon={CalendarClock} message={t`For ${dayName}`}>
                <Button label={t`Use today`} variant="quiet" onPress={() => chooseDay(today)} />
              </Notice>
            )}
            <Tray draft={draft} habits={habits} locks={selected && suggestions} />
            <SaveBar draft={draft} problems={commands.fields} busy={commands.busy} onSave={save} />
          </>
        )
      }
    >
      {hasClothes && (
        <ItemGrid
          {...finder.grid}
          header={finder.isNarrowed ? undefined : header}
          selectedIds={draft.selectedIds}
          onPress={draft.toggle}
        />
      )}
      {catalog && !hasClothes && (
        <EmptyState
          icon={Shirt}
          title={t`Nothing to wear yet`}
          message={t`Add a few clothes, and logging a day takes two taps.`}
        >
          <Button label={t`Go to your clothes`} onPress={() => router.navigate('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
