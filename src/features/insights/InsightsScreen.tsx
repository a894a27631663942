import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { readLoggedDayCount } from '@/data/insights/reads';
import { basicInsights, premiumInsights, type BasicInsights } from '@/domain/insights/overview';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { useCatalog } from '@/state/wardrobe';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { Screen } from '@/ui/Screen';
import { Stats } from '@/ui/Stats';

import { Decisions } from './sections/Decisions';
import { CategoryCounts, CategoryShares, ColorShares } from './sections/Groups';
import { LockedInsights } from './sections/LockedInsights';
import { Money } from './sections/Money';
import { WearRanking } from './sections/Rankings';
import { RecentShare } from './sections/RecentShare';
import { Idle, JustAdded, NeverWorn } from './sections/Unworn';
import { Weekdays } from './sections/Weekdays';

interface SectionsProps {
  basic: BasicInsights;
  hasOutfits: boolean;
}

function FreeSections({ basic }: SectionsProps): ReactElement {
  return (
    <>
      <NeverWorn items={basic.neverWorn} />
      <JustAdded items={basic.newItems} />
      <CategoryCounts shares={basic.categories} />
      <LockedInsights />
      <Decisions />
    </>
  );
}

function PremiumSections({ basic, hasOutfits }: SectionsProps): ReactElement {
  const today = useToday();
  const { active } = basic;
  const insights = useMemo(() => premiumInsights(active, today), [active, today]);
  // What lies below the first screenful is drawn after it.
  const showsAll = useDeferredValue(true, false);
  return (
    <>
      <Column>
        {hasOutfits && (
          <RecentShare
            share={insights.recentShare}
            worn={insights.recentlyWorn}
            owned={active.length}
          />
        )}
        <Decisions />
      </Column>
      <NeverWorn items={basic.neverWorn} />
      {showsAll && (
        <>
          <ColorShares shares={insights.colors} />
          <CategoryShares shares={basic.categories} />
          <WearRanking ranking={insights.byWears} />
          {hasOutfits && <Weekdays items={active} />}
          <Money money={insights.money} itemCount={active.length} />
          {(hasOutfits || insights.idle.length > 0) && <Idle items={insights.idle} />}
          <JustAdded items={basic.newItems} />
        </>
      )}
    </>
  );
}

function Overview({
  basic,
  loggedDays,
}: {
  basic: BasicInsights;
  loggedDays: number;
}): ReactElement {
  const format = useFormat();
  const Sections = useIsPremium() ? PremiumSections : FreeSections;
  const owned = basic.active.length;
  const wears = basic.categories.reduce((sum, share) => sum + share.wears, 0);
  if (owned === 0) {
    return (
      <EmptyState
        icon={ChartPie}
        title={t`Log outfits to see insights.`}
        message={t`Add a few clothes and note what you wear. The patterns show up here.`}
      >
        <Button label={t`Go to your clothes`} onPress={() => router.navigate('/')} />
      </EmptyState>
    );
  }
  return (
    <>
      <Stats
        variant="display"
        stats={[
          { label: plural(owned, { one: 'Item', other: 'Items' }), value: format.number(owned) },
          {
            label: plural(loggedDays, { one: 'Day logged', other: 'Days logged' }),
            value: format.number(loggedDays),
          },
          {
            label: plural(wears, { one: 'Wear logged', other: 'Wears logged' }),
            value: format.number(wears),
          },
        ]}
      />
      {loggedDays === 0 && (
        <Notice icon={ChartPie} message={t`Log outfits to see insights.`}>
          <Button label={t`Log today`} variant="quiet" onPress={() => router.navigate('/log')} />
        </Notice>
      )}
      <Sections basic={basic} hasOutfits={loggedDays > 0} />
    </>
  );
}

export function InsightsScreen(): ReactElement {
  const today = useToday();
  const catalog = useCatalog();
  const loggedDays = useRead(['logged-days'], readLoggedDayCount);
  const basic = useMemo(() => catalog && basicInsights(catalog, today), [catalog, today]);
  return (
    <Screen kind="tab" title={t`Insights`}>
      {basic && loggedDays !== undefined && <Overview basic={basic} loggedDays={loggedDays} />}
    </Screen>
  );
}
