import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useMemo, useState, type ReactElement } from 'react';

import { readLoggedDayCount } from '@/data/insights/reads';
import { basicInsights, type BasicInsights } from '@/domain/insights/overview';
import { ALL_TIME } from '@/domain/insights/period';
import { useIsPremium } from '@/state/entitlement';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { useCatalog } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';

import { PeriodPicker } from './period/PeriodPicker';
import { PeriodSections } from './period/PeriodSections';
import { PremiumSections } from './PremiumSections';
import { Decisions } from './sections/Decisions';
import { CategoryCounts } from './sections/Groups';
import { LockedInsights } from './sections/LockedInsights';
import { Totals } from './sections/Totals';
import { JustAdded, NeverWorn } from './sections/Unworn';
import { useLoggedYears } from './year/useYear';

function FreeSections({ basic }: { basic: BasicInsights }): ReactElement {
  return (
    <>
      <NeverWorn items={basic.neverWorn} />
      <JustAdded items={basic.newItems} />
      {basic.active.length > 0 && <CategoryCounts shares={basic.categories} />}
      <LockedInsights />
      <Decisions />
    </>
  );
}

/** It waits until `isReady`, so that the periods do not push it down as they arrive. */
function Overview({ isReady }: { isReady: boolean }): ReactElement | null {
  const today = useToday();
  const catalog = useCatalog();
  const loggedDays = useRead(['logged-days'], readLoggedDayCount);
  const basic = useMemo(() => catalog && basicInsights(catalog, today), [catalog, today]);
  const isPremium = useIsPremium();
  if (!isReady || basic === undefined || loggedDays === undefined) return null;
  if (basic.active.length === 0 && loggedDays === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t`Log outfits to see insights.`}
        message={t`Add a few clothes and note what you wear. The patterns show up here.`}
      >
        <Button label={t`Add item`} onPress={() => router.navigate('/item/new')} />
      </EmptyState>
    );
  }
  return (
    <>
      <Totals items={basic.active.length} days={loggedDays} wears={basic.loggedWears} />
      {loggedDays === 0 && (
        <Notice icon={ChartPie} message={t`Log outfits to see insights.`}>
          <Button label={t`Log today`} variant="quiet" onPress={() => router.navigate('/log')} />
        </Notice>
      )}
      {isPremium ? <PremiumSections basic={basic} /> : <FreeSections basic={basic} />}
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const years = useLoggedYears();
  const [chosen, setChosen] = useState(ALL_TIME);
  const hasPeriods = useIsPremium() && years !== undefined && years.length > 0;
  const period = hasPeriods ? chosen : ALL_TIME;
  return (
    <Screen
      kind="tab"
      title={t`Insights`}
      toolbar={hasPeriods && <PeriodPicker value={period} years={years} onChange={setChosen} />}
    >
      {period === ALL_TIME ? (
        <Overview isReady={years !== undefined} />
      ) : (
        <PeriodSections period={period} />
      )}
    </Screen>
  );
}
