import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { premiumInsights, type BasicInsights } from '@/domain/insights/overview';
import { allTime } from '@/domain/insights/scope';
import { featuredYear } from '@/domain/insights/year';
import { useToday } from '@/state/today';
import { Column } from '@/ui/layout';

import { useCurrencyChoice } from './CurrencyChoice';
import { Charts } from './sections/Charts';
import { Decisions } from './sections/Decisions';
import { CostLead, WardrobeCost } from './sections/Money';
import { CostRanking, WearRanking } from './sections/Rankings';
import { RecentShare } from './sections/RecentShare';
import { Idle, JustAdded, NeverWorn } from './sections/Unworn';
import { useLoggedYears } from './year/useYear';
import { YearLink } from './year/YearLink';

/** The wardrobe as it stands: what it costs and what to do next, and then the charts. */
export function PremiumSections({ basic }: { basic: BasicInsights }): ReactElement {
  const today = useToday();
  const { active } = basic;
  const hasOutfits = basic.loggedWears > 0;
  const scope = useMemo(() => allTime(active), [active]);
  const insights = useMemo(() => premiumInsights(active, today), [active, today]);
  const [spending, currencyChoice] = useCurrencyChoice(insights.money);
  const year = featuredYear(useLoggedYears() ?? [], today.day);
  // What lies below the first screenful is drawn after it.
  const showsAll = useDeferredValue(true, false);
  const yearLink = year !== undefined && <YearLink year={year} showsPieces={showsAll} />;
  if (active.length === 0) return <>{yearLink}</>;
  return (
    <>
      <Column>
        <CostLead items={active} spending={spending}>
          {currencyChoice}
        </CostLead>
        <Decisions />
        {yearLink}
      </Column>
      {showsAll && (
        <>
          <NeverWorn items={basic.neverWorn} />
          <JustAdded items={basic.newItems} />
          <WearRanking scope={scope} />
          {hasOutfits && (
            <RecentShare
              share={insights.recentShare}
              worn={insights.recentlyWorn}
              owned={active.length}
            />
          )}
          {(hasOutfits || insights.idle.length > 0) && <Idle items={insights.idle} />}
          {spending && <CostRanking scope={scope} currency={spending.currency} />}
          {spending && <WardrobeCost spending={spending} />}
          <Charts scope={scope} currency={spending?.currency} />
        </>
      )}
    </>
  );
}
