import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { daysBetween, type Day } from '@/domain/day';
import { costPerWearOverTime } from '@/domain/insights/wearHistory';
import type { Item } from '@/domain/item/item';
import { useFormat } from '@/state/locale';
import { Curve } from '@/ui/charts/Curve';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { ChartCard } from '../ChartCard';

/** The last step runs on to the edge, so that it has a width too. */
const LAST_STEP_AT = 0.94;

/** Nothing without a price, or until the cost has fallen. */
export function CostOverTime({ item, days }: { item: Item; days: Day[] }): ReactElement | null {
  const format = useFormat();
  const costs = costPerWearOverTime(item, days);
  const [first, last] = [costs[0], costs.at(-1)];
  if (!first || !last || first.cents === last.cents) return null;

  const span = daysBetween(first.day, last.day);
  const points = costs.map(
    ({ day, cents }) =>
      [(LAST_STEP_AT * daysBetween(first.day, day)) / span, cents / first.cents] as const,
  );
  const from = format.money(first.cents, item.currency);
  const to = format.money(last.cents, item.currency);
  const [firstDay, lastDay] = [format.day(first.day), format.day(last.day)];
  return (
    <ChartCard title={t`Cost over time`} finding={t`Down from ${from} a wear to ${to}.`}>
      <Column gap="xs">
        <Curve
          label={t`${from} a wear on ${firstDay}, falling to ${to} on ${lastDay}`}
          points={[...points, [1, last.cents / first.cents]]}
        />
        <Row aria-hidden justify="space-between" wrap>
          {[first, last].map(({ day }) => (
            <Text key={day} variant="caption" tone="muted">
              {format.day(day)}
            </Text>
          ))}
        </Row>
      </Column>
    </ChartCard>
  );
}
