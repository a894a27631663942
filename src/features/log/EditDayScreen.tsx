import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { produce } from 'immer';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { FREE_LIMITS, isDayLocked } from '@/domain/billing/limits';
import type { Day } from '@/domain/day';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { Outfit } from '@/domain/outfit/outfit';
import { outfitKey } from '@/domain/suggestions/suggest';
import { ItemGrid } from '@/parts/item/ItemGrid';
import { UnlockHistoryButton } from '@/parts/outfit/UnlockHistoryButton';
import { useItemFinder } from '@/parts/outfit/useItemFinder';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useOutfitCommands, useWornOutfits } from '@/state/outfits';
import { useToday } from '@/state/today';
import { useHabits } from '@/state/useHabits';
import { useLeaveGuard } from '@/state/useLeaveGuard';
import { useCatalog } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { goBack, Screen } from '@/ui/Screen';

import { SAVE_BAR_FIELDS, SaveBar } from './SaveBar';
import { Tray } from './Tray';
import { useDraft, type EditFields } from './useDraft';

function Editor({ outfit, catalog }: { outfit: Outfit; catalog: Item[] }): ReactElement {
  const format = useFormat();
  // What was worn comes first, archived or not.
  const [worn, onOffer] = useMemo(() => {
    const ids = new Set(outfit.itemIds);
    const worn = inDressingOrder(catalog.filter(({ id }) => ids.has(id)));
    return [worn, [...worn, ...catalog.filter((item) => isActive(item) && !ids.has(item.id))]];
  }, [outfit, catalog]);
  const finder = useItemFinder(onOffer);
  const [fields, setFields] = useState(outfit);
  const edit = useCallback<EditFields>(
    (recipe) => setFields((before) => produce(before, recipe)),
    [],
  );
  const draft = useDraft(onOffer, fields, edit);
  const habits = useHabits(catalog, outfit.date);
  const commands = useOutfitCommands(SAVE_BAR_FIELDS);
  const allowLeaving = useLeaveGuard(
    draft.note !== outfit.note || outfitKey(draft.items) !== outfitKey(worn),
  );

  const save = async (): Promise<void> => {
    const { date } = outfit;
    if (!(await commands.edit({ date, note: draft.note, itemIds: idsOf(draft.items) }))) return;
    allowLeaving();
    goBack();
  };
  return (
    <Screen
      title={t`Edit outfit`}
      subtitle={format.day(outfit.date, 'full')}
      width="wide"
      scroll={false}
      toolbar={finder.controls}
      footer={
        <>
          <Tray draft={draft} habits={habits} />
          <SaveBar draft={draft} problems={commands.fields} busy={commands.busy} onSave={save} />
        </>
      }
    >
      <ItemGrid {...finder.grid} selectedIds={draft.selectedIds} onPress={draft.toggle} />
    </Screen>
  );
}

export function EditDayScreen({ day }: { day: Day }): ReactElement {
  const outfits = useWornOutfits(day, day, { fresh: true });
  const catalog = useCatalog();
  const isLocked = isDayLocked(day, useToday().day, useIsPremium());
  const outfit = outfits?.[0];
  const freeDays = FREE_LIMITS.history;
  if (outfit && catalog) return <Editor outfit={outfit} catalog={catalog} />;
  return (
    <Screen title={t`Edit outfit`}>
      {isLocked && (
        <EmptyState icon={CalendarX} title={t`The free plan keeps ${freeDays} days open`}>
          <UnlockHistoryButton />
        </EmptyState>
      )}
      {!isLocked && outfits?.length === 0 && (
        <EmptyState icon={CalendarX} title={t`No outfit to edit on that day`}>
          <Button label={t`Open the calendar`} onPress={() => router.dismissTo('/calendar')} />
        </EmptyState>
      )}
    </Screen>
  );
}
