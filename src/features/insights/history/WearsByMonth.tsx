import { t } from '@lingui/core/macro';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';

import { addMonths, monthOf, type Day } from '@/domain/day';
import { wearsByMonth } from '@/domain/insights/wearHistory';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { IconButton } from '@/ui/Button';
import { Pillar } from '@/ui/charts/Pillar';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { ChartCard } from '../ChartCard';
import { monthsFinding } from '../findingText';

/** Twelve months at a time. `days` is oldest first. */
export function WearsByMonth({ days }: { days: Day[] }): ReactElement {
  const format = useFormat();
  const today = useToday().day;
  const [yearsBack, setYearsBack] = useState(0);
  const lastWorn = days.at(-1) ?? today;
  const last = addMonths(monthOf(lastWorn > today ? lastWorn : today), -12 * yearsBack);
  const first = addMonths(last, -11);
  const hasEarlier = monthOf(days[0] ?? today) < first;
  const months = wearsByMonth(days, last);
  const [from, to] = [format.month(first), format.month(last)];
  const most = Math.max(...months.map(({ wears }) => wears));
  return (
    <ChartCard title={t`Wears by month`} finding={monthsFinding(months, format)}>
      <Row
        accessible
        role="img"
        aria-label={months.map(({ month, wears }) => `${format.month(month)}: ${wears}`).join(', ')}
        gap="none"
        align="flex-end"
      >
        {months.map(({ month, wears }) => (
          <Column key={month} grow>
            <Pillar value={wears} most={most} name={format.month(month, 'narrow')} />
          </Column>
        ))}
      </Row>
      <Row gap="none">
        {(hasEarlier || yearsBack > 0) && (
          <IconButton
            label={t`Earlier year`}
            icon={ChevronLeft}
            disabled={!hasEarlier}
            onPress={() => setYearsBack(yearsBack + 1)}
          />
        )}
        <Column grow>
          <Text variant="caption" tone="muted" center>
            {t({ message: `${from} to ${to}`, context: 'months' })}
          </Text>
        </Column>
        {(hasEarlier || yearsBack > 0) && (
          <IconButton
            label={t`Later year`}
            icon={ChevronRight}
            disabled={yearsBack === 0}
            onPress={() => setYearsBack(yearsBack - 1)}
          />
        )}
      </Row>
    </ChartCard>
  );
}
