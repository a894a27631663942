import { plural, t } from '@lingui/core/macro';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { costPerWear, type Item } from '@/domain/item/item';
import { netCostPerWear } from '@/domain/item/sale';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { requestUnlock } from '@/state/unlock';
import { BlurredValue } from '@/ui/BlurredValue';
import { Button } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { space, themedStyles } from '@/ui/theme';

function Stat({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={useStyles().stat}>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
      {children}
    </View>
  );
}

/** For a sold item with both of its prices. */
function NetCost({ item }: { item: Item }): ReactElement {
  const format = useFormat();
  const isPremium = useIsPremium();
  const net = netCostPerWear(item);
  if (net === null)
    return <Text variant="detail">{t`Bought and sold in different currencies`}</Text>;
  if (!isPremium) return <BlurredValue />;
  return (
    <>
      <Text variant="title" testID="net-cost-per-wear">
        {format.money(net, item.currency)}
      </Text>
      <Text variant="caption" tone="muted">
        {net < 0 ? t`sold for more than it cost` : t`after the sale`}
      </Text>
    </>
  );
}

export function WearStats({ item }: { item: Item }): ReactElement {
  const styles = useStyles();
  const format = useFormat();
  const today = useToday().day;
  const isPremium = useIsPremium();
  const { earlierWears } = item;
  const cost = costPerWear(item);
  return (
    <Column gap="xs" style={styles.stats}>
      <Row wrap gap="lg" align="flex-start">
        <Stat label={t`Wears`}>
          <Text variant="title" testID="wear-count">
            {format.number(item.wearCount)}
          </Text>
          {earlierWears > 0 && (
            <Text variant="caption" tone="muted">
              {plural(earlierWears, { one: 'with # earlier', other: 'with # earlier' })}
            </Text>
          )}
        </Stat>
        <Stat label={t`Last worn`}>
          <Text variant="title">
            {item.lastWorn === null ? t`Not logged` : format.recentDay(item.lastWorn, today)}
          </Text>
        </Stat>
        {cost !== null && (
          <Stat label={t`Cost per wear`}>
            <View testID="cost-per-wear">
              {isPremium ? (
                <Text variant="title">{format.money(cost, item.currency)}</Text>
              ) : (
                <BlurredValue />
              )}
              {isPremium && item.wearCount === 0 && (
                <Text variant="caption" tone="muted">
                  {t`not worn yet`}
                </Text>
              )}
            </View>
          </Stat>
        )}
        {cost !== null && item.sale && (
          <Stat label={t`Net cost per wear`}>
            <NetCost item={item} />
          </Stat>
        )}
      </Row>
      {cost !== null && !isPremium && (
        <Button
          label={t`Unlock cost per wear`}
          variant="quiet"
          icon={LockOpen}
          style={styles.unlock}
          onPress={() => requestUnlock('cost-per-wear')}
        />
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  stats: {
    paddingTop: space.xs,
    paddingBottom: space.md,
    paddingHorizontal: space.md,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  stat: { flexGrow: 1, flexShrink: 1 },
  unlock: { alignSelf: 'flex-end', marginRight: -space.md, marginBottom: -space.sm },
}));
