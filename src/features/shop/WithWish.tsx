import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ComponentType, ReactElement } from 'react';

import type { Wish } from '@/domain/shop/wish';
import { useWish } from '@/state/wishes';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Screen } from '@/ui/Screen';

import { useOwnLog, type OwnLog } from './useOwnLog';

export interface WishProps {
  wish: Wish;
  log: OwnLog;
}

/** Draws a screen for the wish that the address names, once it is read. */
export function WithWish({ Shown }: { Shown: ComponentType<WishProps> }): ReactElement {
  const wish = useWish(useLocalSearchParams<{ id: string }>().id);
  const log = useOwnLog();
  if (wish && log) return <Shown key={wish.id} wish={wish} log={log} />;
  return (
    <Screen title={t({ message: 'Wish', context: 'noun' })}>
      {wish === null && (
        <EmptyState icon={ShoppingBag} title={t`This is no longer on your wishlist`}>
          <Button label={t`Open the wishlist`} onPress={() => router.dismissTo('/wishlist')} />
        </EmptyState>
      )}
    </Screen>
  );
}
