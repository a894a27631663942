import { plural } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useFormat } from '@/state/locale';
import { Stats } from '@/ui/Stats';

interface TotalsProps {
  items: number;
  /** The items are those worn in a period, not those owned. */
  areWorn?: boolean;
  days: number;
  wears: number;
}

export function Totals({ items, areWorn, days, wears }: TotalsProps): ReactElement {
  const format = useFormat();
  const itemsLabel = areWorn
    ? plural(items, { one: 'Item worn', other: 'Items worn' })
    : plural(items, { one: 'Item', other: 'Items' });
  return (
    <Stats
      variant="display"
      stats={[
        { label: itemsLabel, value: format.number(items) },
        {
          label: plural(days, { one: 'Day logged', other: 'Days logged' }),
          value: format.number(days),
        },
        {
          label: plural(wears, { one: 'Wear logged', other: 'Wears logged' }),
          value: format.number(wears),
        },
      ]}
    />
  );
}
