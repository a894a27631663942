import { msg } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { label } from '@/text/label';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

const BENEFITS = [
  [InfinityIcon, msg`Unlimited items, tags and filters`],
  [CalendarDays, msg`Your full outfit and wear history`],
  [ChartPie, msg`Cost per wear, charts and habits`],
  [Sparkles, msg`Declutter review and capsule builder`],
] as const;

export function Benefits(): ReactElement {
  return (
    <Column gap="sm" role="list">
      {BENEFITS.map(([icon, text]) => (
        <Row key={text.id} gap="md" role="listitem">
          <Icon icon={icon} tone="accent" />
          <Column grow>
            <Text variant="detail">{label(text)}</Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}
