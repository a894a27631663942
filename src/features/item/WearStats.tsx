import { plural, t } from '@lingui/core/macro';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { costPerWear, type Item } from '@/domain/item/item';
import { netCostPerWear } from '@/domain/item/sale';
import { useIsPremium } from '@/state/entitlement';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { requestUnlock } from '@/state/unlock';
import { BlurredValue } from '@/ui/BlurredValue';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

function Stat({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.stat}>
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
  const format = useFormat();
  const today = useToday().day;
  const isPremium = useIsPremium();
  const { earlierWears } = item;
  const cost = costPerWear(item);
  return (
    <Card>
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
          variant="secondary"
          icon={LockOpen}
          onPress={() => requestUnlock('cost-per-wear')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ stat: { flexGrow: 1, flexShrink: 1 } });
