import { useState, type ReactElement } from 'react';

import { spendingFinding } from '@/domain/insights/findings';
import type { PremiumInsights } from '@/domain/insights/overview';
import { USE_NAMES, USES } from '@/domain/insights/spending';
import { useFormat } from '@/state/locale';
import { Chip, ChipGroup } from '@/ui/Chip';
import { Column } from '@/ui/layout';
import { useColors } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { ChartCard } from '../ChartCard';
import { openList } from '../lists/openList';
import { CostRanking } from './Rankings';

interface MoneyProps {
  money: PremiumInsights['money'];
  itemCount: number;
}

/** What the wardrobe cost, and its cost-per-wear ranking, one currency at a time. */
export function Money({ money, itemCount }: MoneyProps): ReactElement {
  const colors = useColors();
  const format = useFormat();
  const [chosen, setChosen] = useState<string>();
  const spending = money.find((entry) => entry.currency === chosen) ?? money[0];
  if (spending === undefined) {
    return (
      <ChartCard title="Cost" finding="Give your items a price to see what each wear costs." />
    );
  }
  const { currency, total, byUse, items } = spending;
  const priced = `Counts the ${format.number(items)} of your ${format.number(itemCount)} items with a price in ${currency}.`;
  const others = money.length > 1 ? ' Other currencies are counted separately.' : '';
  return (
    <>
      <ChartCard
        title="Cost"
        finding={spendingFinding(spending, format)}
        footnote={items < itemCount ? `${priced}${others}` : undefined}
      >
        {money.length > 1 && (
          <ChipGroup role="radiogroup" aria-label="Currency">
            {money.map((entry) => (
              <Chip
                key={entry.currency}
                role="radio"
                label={entry.currency}
                selected={entry === spending}
                onPress={() => setChosen(entry.currency)}
              />
            ))}
          </ChipGroup>
        )}
        <Column gap="none">
          {USES.map((use) => (
            <BarRow
              key={use}
              name={USE_NAMES[use]}
              label={`${USE_NAMES[use]}: ${format.money(byUse[use], currency)}`}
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
      <CostRanking ranking={spending.byCostPerWear} currency={currency} />
    </>
  );
}
