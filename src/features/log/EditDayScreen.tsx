import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ReactElement } from 'react';

import { FREE_LIMITS, isDayLocked } from '@/domain/billing/limits';
import type { Day } from '@/domain/day';
import { UnlockHistoryButton } from '@/parts/outfit/UnlockHistoryButton';
import { useDay } from '@/state/days';
import { useIsPremium } from '@/state/entitlement';
import { useToday } from '@/state/today';
import { useCatalog } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { OutfitEditor } from './OutfitEditor';

export function EditDayScreen({ day, part }: { day: Day; part: 'outfit' | 'plan' }): ReactElement {
  const record = useDay(day, { fresh: true });
  const catalog = useCatalog();
  const isLocked = isDayLocked(day, useToday().day, useIsPremium());
  const outfit = record?.[part];
  const isPlan = part === 'plan';
  const title = isPlan ? t`Edit plan` : t`Edit outfit`;
  const freeDays = FREE_LIMITS.history;
  if (outfit && catalog)
    return <OutfitEditor title={title} outfit={outfit} isPlan={isPlan} catalog={catalog} />;
  return (
    <Screen title={title}>
      {isLocked && (
        <EmptyState icon={CalendarX} title={t`The free plan keeps ${freeDays} days open`}>
          <UnlockHistoryButton />
        </EmptyState>
      )}
      {!isLocked && record && !outfit && (
        <EmptyState
          icon={CalendarX}
          title={isPlan ? t`Nothing is planned for that day` : t`No outfit to edit on that day`}
        >
          <Button label={t`Open the calendar`} onPress={() => router.dismissTo('/calendar')} />
        </EmptyState>
      )}
    </Screen>
  );
}
