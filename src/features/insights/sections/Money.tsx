import { plural, t } from '@lingui/core/macro';
import { useState, type ReactElement } from 'react';

import type { PremiumInsights } from '@/domain/insights/overview';
import { USES } from '@/domain/insights/spending';
import { useFormat } from '@/state/locale';
import { sentences } from '@/text/lists';
import { Column } from '@/ui/layout';
import { RadioGroup } from '@/ui/RadioGroup';
import { useColors } from '@/ui/theme';

import { BarRow } from '../BarRow';
import { ChartCard } from '../ChartCard';
import { spendingFinding } from '../findingText';
import { spendingGroup } from '../groupNames';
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
      <ChartCard
        title={t`Cost`}
        finding={t`Give your items a price to see what each wear costs.`}
      />
    );
  }
  const { currency, total, byUse, items } = spending;
  const priced = format.number(items);
  const footnote = sentences(
    t`Counts the ${priced} of your ${plural(itemCount, { one: '# item', other: '# items' })} with a price in ${currency}.`,
    money.length > 1 && t`Other currencies are counted separately.`,
  );
  return (
    <>
      <ChartCard
        title={t`Cost`}
        finding={spendingFinding(spending, format)}
        footnote={items < itemCount ? footnote : undefined}
      >
        {money.length > 1 && (
          <RadioGroup
            label={t`Currency`}
            options={money.map((entry) => entry.currency)}
            labelOf={(code) => code}
            value={currency}
            onChange={setChosen}
          />
        )}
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
      <CostRanking ranking={spending.byCostPerWear} currency={currency} />
    </>
  );
}
