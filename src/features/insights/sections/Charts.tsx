import { memo, type ReactElement } from 'react';

import type { Scope } from '@/domain/insights/scope';

import { Breakdown } from './Breakdown';
import { CategoryShares, ColorShares } from './Groups';
import { Weekdays } from './Weekdays';

interface ChartsProps {
  scope: Scope;
  currency: string | undefined;
}

/** The charts that every period has. */
export const Charts = memo(function Charts({ scope, currency }: ChartsProps): ReactElement {
  return (
    <>
      <ColorShares scope={scope} />
      <CategoryShares scope={scope} />
      <Breakdown scope={scope} currency={currency} />
      {scope.items.some((item) => item.loggedWears > 0) && <Weekdays scope={scope} />}
    </>
  );
});
