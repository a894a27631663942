import { plural, t } from '@lingui/core/macro';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';

import { costRange, type Forecast } from '@/domain/shop/forecast';
import { FEWEST_LOGGED_DAYS } from '@/domain/shop/paces';
import type { WishFields } from '@/domain/shop/wish';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { requestUnlock } from '@/state/unlock';
import { sentences } from '@/text/lists';
import { BlurredValue } from '@/ui/BlurredValue';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';

interface LikelyCostProps {
  garment: WishFields;
  forecast: Forecast | null;
  loggedDays: number;
}

function tooLittleText(loggedDays: number): string {
  const missing = FEWEST_LOGGED_DAYS - loggedDays;
  return missing > 0
    ? plural(missing, {
        one: 'Too little history to say. It takes at least # more logged day.',
        other: 'Too little history to say. It takes at least # more logged days.',
      })
    : t`Too little history to say. Your log has too few pieces to compare it with.`;
}

function wearsText({ fewest, most }: Forecast): string {
  if (most === 0) return t`Going by your log, it may not be worn in its first year.`;
  return fewest === 0 || fewest === most
    ? plural(most, {
        one: 'Going by your log, there is about an even chance of up to # wear in its first year.',
        other:
          'Going by your log, there is about an even chance of up to # wears in its first year.',
      })
    : plural(most, {
        one: `Going by your log, there is about an even chance of ${fewest} to # wear in its first year.`,
        other: `Going by your log, there is about an even chance of ${fewest} to # wears in its first year.`,
      });
}

function Range({ garment, forecast }: { garment: WishFields; forecast: Forecast }): ReactElement {
  const format = useFormat();
  const { priceCents, currency } = garment;
  const [lowest = '', highest = ''] = costRange(priceCents ?? 0, forecast).map((cents) =>
    format.money(cents, currency),
  );
  return (
    <>
      {priceCents !== null && (
        <Text variant="title" testID="likely-cost">
          {lowest === highest
            ? lowest
            : t({ message: `${lowest} to ${highest}`, context: 'range of prices' })}
        </Text>
      )}
      <Text variant="detail" tone="muted">
        {sentences(priceCents === null && t`Add the price to see it.`, wearsText(forecast))}
      </Text>
    </>
  );
}

export function LikelyCost({ garment, forecast, loggedDays }: LikelyCostProps): ReactElement {
  const isPremium = useIsPremium();
  return (
    <Column gap="xs" style={useStyles().part}>
      <Text variant="label" level={3}>{t`Likely cost per wear`}</Text>
      {forecast === null ? (
        <Text variant="detail" tone="muted">
          {tooLittleText(loggedDays)}
        </Text>
      ) : isPremium ? (
        <Range garment={garment} forecast={forecast} />
      ) : (
        <Row wrap justify="space-between">
          <BlurredValue />
          <Button
            label={t`Unlock cost per wear`}
            variant="quiet"
            icon={LockOpen}
            onPress={() => requestUnlock('cost-per-wear')}
          />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  part: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.hairline },
}));
