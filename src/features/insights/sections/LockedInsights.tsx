import { msg, t } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';

import { requestUnlock } from '@/state/unlock';
import { label } from '@/text/label';
import { Button } from '@/ui/Button';
import { Donut } from '@/ui/charts/Donut';
import { Icon } from '@/ui/Icon';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useColors } from '@/ui/theme';

import { ChartCard } from '../ChartCard';

const LOCKED = [
  { icon: ChartPie, text: msg`Colors and categories, owned beside worn` },
  { icon: Trophy, text: msg`Your most and least worn items` },
  { icon: Wallet, text: msg`Cost per wear, and the money that sits unworn` },
  { icon: CalendarDays, text: msg`Your habits for each day of the week` },
  { icon: Hourglass, text: msg`What you have not worn in 90+ days` },
  { icon: Sparkles, text: msg`Any period, and your year in review` },
];

/** Fixed shapes that owe nothing to the user's data. */
const SKETCHES = [
  { caption: msg`You own`, values: [5, 4, 3, 3, 2] },
  { caption: msg`You wear`, values: [9, 4, 2, 1, 1] },
];

export function LockedInsights(): ReactElement {
  const colors = useColors();
  return (
    <ChartCard
      title={t`With Premium`}
      finding={t`See how what you own differs from what you wear.`}
    >
      <Row aria-hidden gap="lg" justify="center">
        {SKETCHES.map(({ caption, values }) => (
          <Donut
            key={caption.id}
            label=""
            size={116}
            figure="?"
            caption={label(caption)}
            band={0.3}
            slices={values.map((value, rank) => ({
              key: String(rank),
              value,
              fill: rank === 0 ? colors.accentWash : colors.tile,
            }))}
          />
        ))}
      </Row>
      {LOCKED.map(({ icon, text }) => (
        <Row key={text.id} gap="md">
          <Icon icon={icon} tone="accent" />
          <Column grow>
            <Text variant="detail">{label(text)}</Text>
          </Column>
        </Row>
      ))}
      <Button
        label={t`Unlock all insights`}
        icon={Lock}
        onPress={() => requestUnlock('insights')}
      />
    </ChartCard>
  );
}
