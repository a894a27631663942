import { plural, t } from '@lingui/core/macro';
import { useMemo, type ReactElement, type ReactNode } from 'react';

import { USES, type Spending } from '@/domain/insights/spending';
import { bestNextWear, jointCostPerWear, type NextWear } from '@/domain/insights/value';
import type { Item } from '@/domain/item/item';
import { ItemRow } from '@/parts/item/ItemRow';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { Column } from '@/ui/layout';
import { useColors } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { CardRows, ChartCard } from '../ChartCard';
import { jointCostFinding, spendingFinding } from '../findingText';
import { spendingGroup } from '../groupNames';
import { openList } from '../lists/openList';

function WearNext({ next }: { next: NextWear }): ReactElement {
  const format = useFormat();
  const { item } = next;
  const [from, to] = [format.money(next.from, item.currency), format.money(next.to, item.currency)];
  return (
    <CardRows>
      <ItemRow item={item} detail={t`One more wear takes it from ${from} to ${to}.`} />
    </CardRows>
  );
}

interface CostLeadProps {
  items: Item[];
  spending: Spending | undefined;
  /** The choice of currency. */
  children: ReactNode;
}

/** What a wear costs across the wardrobe, and the one wear that would lower it most. */
export function CostLead({ items, spending, children }: CostLeadProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const currency = spending?.currency ?? '';
  const cents = useMemo(() => jointCostPerWear(items, currency), [items, currency]);
  const next = useMemo(() => bestNextWear(items, currency, today), [items, currency, today]);
  const title = t`Cost per wear`;
  if (spending === undefined) {
    return (
      <ChartCard title={title} finding={t`Give your items a price to see what each wear costs.`} />
    );
  }
  const [priced, itemCount] = [format.number(spending.items), items.length];
  const footnote = t`Counts the ${priced} of your ${plural(itemCount, { one: '# item', other: '# items' })} with a price in ${currency}.`;
  return (
    <ChartCard
      title={title}
      finding={jointCostFinding(cents, currency, format)}
      footnote={spending.items < itemCount ? footnote : undefined}
    >
      {children}
      {next && <WearNext next={next} />}
    </ChartCard>
  );
}

export function WardrobeCost({ spending }: { spending: Spending }): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const { currency, total, byUse } = spending;
  return (
    <ChartCard title={t`Cost`} finding={spendingFinding(spending, format)}>
      <Column gap="none">
        {USES.map((use) => (
          <BarRow
            key={use}
            name={spendingGroup(use)}
            label={`${spendingGroup(use)}: ${format.money(byUse[use], currency)}`}
            figures={[format.money(byUse[use], currency)]}
            bars={[
              {
                length: byUse[use] / Math.max(1, total),
                fill: use === 'in-use' ? colors.accent : colors.outline,
              },
            ]}
            onPress={() => openList('spending', `${currency}.${use}`)}
          />
        ))}
      </Column>
    </ChartCard>
  );
}
