import { t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useDeferredValue, useMemo, type ReactElement } from 'react';

import { isYear, type Period } from '@/domain/insights/period';
import { outfitsIn, totalLoggedWears } from '@/domain/insights/scope';
import { spendingByCurrency } from '@/domain/insights/spending';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useOutfits } from '@/state/wardrobe';
import { EmptyState } from '@/ui/EmptyState';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { useCurrencyChoice } from '../CurrencyChoice';
import { Charts } from '../sections/Charts';
import { CostRanking, WearRanking } from '../sections/Rankings';
import { Totals } from '../sections/Totals';
import { YearLink } from '../year/YearLink';
import { rangeText } from './rangeText';
import { useScope } from './useScope';

/** What happened in a period, with the items that have been archived since. */
export function PeriodSections({ period }: { period: Period }): ReactElement | null {
  const format = useFormat();
  const today = useToday();
  const scope = useScope(period);
  const history = useOutfits();
  const worn = useMemo(() => scope?.items.filter((item) => item.loggedWears > 0) ?? [], [scope]);
  const money = useMemo(() => spendingByCurrency(worn, today), [worn, today]);
  const [spending, currencyChoice] = useCurrencyChoice(money);
  // What lies below the first screenful is drawn after it.
  const later = useDeferredValue(scope ?? null, null);
  if (!scope?.range || history === undefined) return null;
  return (
    <>
      <Column gap="sm" testID="period-totals">
        <Totals
          areWorn
          items={worn.length}
          days={outfitsIn(history, scope.range).length}
          wears={totalLoggedWears(worn)}
        />
        <Text variant="caption" tone="muted" center>
          {rangeText(scope.range, format)}
        </Text>
      </Column>
      {isYear(period) && <YearLink year={period} showsPieces={later === scope} />}
      {worn.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title={t`No outfits on these days`}
          message={t`Try a longer period.`}
        />
      )}
      <WearRanking scope={scope} />
      {later && worn.length > 0 && (
        <>
          {spending && (
            <Column gap="xs">
              {currencyChoice}
              <CostRanking scope={later} currency={spending.currency} />
            </Column>
          )}
          <Charts scope={later} currency={spending?.currency} />
        </>
      )}
    </>
  );
}
