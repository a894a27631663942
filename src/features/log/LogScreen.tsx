import { t } from '@lingui/core/macro';
import { router, useFocusEffect } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Shirt from 'lucide-react-native/icons/shirt';
import { startTransition, useCallback, useMemo, useState, type ReactElement } from 'react';

import { isDay, weekdayOf, type Day } from '@/domain/day';
import { isActive } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { outfitCount } from '@/domain/outfit/outfit';
import { outfitKey } from '@/domain/suggestions/suggest';
import { PlanWeekButton } from '@/parts/day/PlanWeekButton';
import { useDayPhotos } from '@/parts/day/useDayPhotos';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { useItemFinder } from '@/parts/outfit/useItemFinder';
import { useShowInCalendar } from '@/state/calendar';
import { useFormat } from '@/state/locale';
import { useOpenDay, useOutfitCommands } from '@/state/outfits';
import { PauseReads } from '@/state/PauseReads';
import { usePlanCommands } from '@/state/plans';
import { useToday } from '@/state/today';
import { useArrival } from '@/state/useArrival';
import { useHabits } from '@/state/useHabits';
import { useCatalog } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { DayCards } from './DayCards';
import { DaySelector } from './DaySelector';
import { SAVE_BAR_FIELDS, SaveBar } from './SaveBar';
import { NoSuggestions, SuggestionPanel } from './SuggestionPanel';
import { Tray } from './Tray';
import { useDraft } from './useDraft';
import { useSteadyLogDay, useTodayAhead } from './useLogDay';
import { useLogDraft } from './useLogDraft';
import { useSuggestions } from './useSuggestions';

interface LogProps {
  isLeaving: boolean;
  setLeaving: (isLeaving: boolean) => void;
}

function Log({ isLeaving, setLeaving }: LogProps): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const logDraft = useLogDraft();
  const { day, chooseDay } = logDraft;
  const catalog = useCatalog();
  const wearable = useMemo(() => catalog?.filter(isActive) ?? [], [catalog]);
  const canSuggest = useMemo(() => outfitCount(wearable) > 0, [wearable]);
  const logDay = useSteadyLogDay(day);
  // A day that has an outfit or a plan shows suggestions only when they are asked for.
  const [askedFor, setAskedFor] = useState<Day | null>(null);
  const isOpen = logDay !== undefined && !logDay.outfit && !logDay.plan;
  const isSuggesting = isOpen || askedFor === day;
  const isPlan = day > today;
  const finder = useItemFinder(wearable);
  const draft = useDraft(wearable, logDraft.fields, logDraft.edit);
  const hasPicks = draft.items.length > 0;
  const habits = useHabits(isSuggesting || hasPicks ? catalog : undefined, day);
  const suggestions = useSuggestions(isSuggesting ? habits : undefined, wearable);
  const outfits = useOutfitCommands(SAVE_BAR_FIELDS);
  const plans = usePlanCommands(SAVE_BAR_FIELDS);
  const { fields } = isPlan ? plans : outfits;
  const readTodayAhead = useTodayAhead();
  const showInCalendar = useShowInCalendar();
  const photos = useDayPhotos();
  const selected = suggestions.outfits?.find(
    ({ items }) => outfitKey(items) === outfitKey(draft.items),
  );

  const openDay = useOpenDay(chooseDay);
  useArrival(
    'date',
    (date) => {
      if (isDay(date)) void openDay(date);
    },
    logDraft.isResumed,
  );
  useArrival(
    'style',
    (itemId) => {
      finder.clear();
      setAskedFor(today);
      suggestions.buildAround([itemId]);
      logDraft.startWith(itemId);
    },
    logDraft.isResumed,
  );

  const save = async (): Promise<void> => {
    setLeaving(true);
    const outfit = { date: day, note: draft.note, itemIds: idsOf(draft.items) };
    const isSaved = await (isPlan
      ? plans.save({ ...outfit, note: draft.note || (logDay?.plan?.note ?? '') })
      : outfits.log(outfit));
    if (!isSaved) return setLeaving(false);
    await showInCalendar(day);
    readTodayAhead();
    startTransition(() => {
      logDraft.clear();
      suggestions.reset();
      finder.clear();
      setAskedFor(null);
    });
  };

  const strip = canSuggest ? (
    <SuggestionPanel
      suggestions={suggestions}
      selected={selected}
      draft={draft}
      wearable={wearable}
    />
  ) : (
    <NoSuggestions />
  );
  const header = logDay && (
    <>
      <DayCards
        logDay={logDay}
        draft={draft}
        photos={photos}
        isSuggesting={isSuggesting}
        onSuggest={(isWanted) => setAskedFor(isWanted ? day : null)}
      />
      {isSuggesting && strip}
    </>
  );
  const hasClothes = wearable.length > 0;
  const hasRoomForFirstPicks = isOpen && !isPlan && logDay.missed.length === 0;
  const dayName = format.day(day, 'long');
  return (
    <Screen
      kind="tab"
      title={t`Log`}
      subtitle={logDay?.outfit ? t`Already logged` : format.weekday(weekdayOf(day))}
      width="wide"
      scroll={false}
      actions={<DaySelector day={day} onChange={chooseDay} />}
      toolbar={hasClothes && finder.controls}
      footer={
        hasClothes && (
          <>
            {day < today && (
              <Notice icon={CalendarClock} message={t`For ${dayName}`}>
                <Button label={t`Use today`} variant="quiet" onPress={() => chooseDay(today)} />
              </Notice>
            )}
            {isPlan && !hasPicks && (
              <PlanWeekButton from={day} onPlanned={() => showInCalendar(day)} />
            )}
            {(hasPicks || hasRoomForFirstPicks) && (
              <Tray draft={draft} habits={habits} isPlan={isPlan} locks={selected && suggestions} />
            )}
            <SaveBar
              draft={draft}
              problems={fields}
              busy={isLeaving}
              isPlan={isPlan}
              isMain={hasPicks || isPlan || !logDay?.plan}
              onSave={save}
            />
          </>
        )
      }
    >
      {hasClothes && logDay && (
        <ItemGrid
          {...finder.grid}
          dense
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
          <Button label={t`Add item`} onPress={() => router.navigate('/item/new')} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function LogScreen(): ReactElement {
  // A save leaves for the Calendar, whose read should not wait behind a refresh of this screen.
  const [isLeaving, setLeaving] = useState(false);
  useFocusEffect(useCallback(() => () => startTransition(() => setLeaving(false)), []));
  return (
    <PauseReads when={isLeaving}>
      <Log isLeaving={isLeaving} setLeaving={setLeaving} />
    </PauseReads>
  );
}
