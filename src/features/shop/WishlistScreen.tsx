import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { readWishes } from '@/data/wishes/reads';
import { daysBetween } from '@/domain/day';
import { asIfOwned, type Wish } from '@/domain/shop/wish';
import { ItemTile } from '@/parts/item/ItemTile';
import { TileGrid } from '@/parts/TileGrid';
import { useFormat } from '@/state/locale';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Text } from '@/ui/Text';
import { space } from '@/ui/theme';

import { useOwnLog } from './useOwnLog';
import { totalText } from './wishText';

interface Shelf {
  id: string;
  title: string;
  wishes: Wish[];
  /** The only shelf's total is the one at the top. */
  hasTotal: boolean;
}

const isShelf = (entry: Shelf | Wish): entry is Shelf => 'wishes' in entry;

function onShelves(wishes: readonly Wish[]): (Shelf | Wish)[] {
  const shelves = [
    { id: 'open', title: t`Still thinking`, wishes: wishes.filter((wish) => !wish.passedOn) },
    { id: 'passed', title: t`Decided against`, wishes: wishes.filter((wish) => wish.passedOn) },
  ].filter((shelf) => shelf.wishes.length > 0);
  return shelves.flatMap((shelf) => [{ ...shelf, hasTotal: shelves.length > 1 }, ...shelf.wishes]);
}

function ShelfHeading({ shelf }: { shelf: Shelf }): ReactElement {
  const format = useFormat();
  return (
    <Row wrap justify="space-between">
      <Text variant="heading" level={2}>
        {shelf.title}
      </Text>
      <Text variant="detail" tone="muted" style={styles.shrink}>
        {shelf.hasTotal && totalText(shelf.wishes, format)}
      </Text>
    </Row>
  );
}

function waitText(days: number): string {
  return days > 0 ? plural(days, { one: 'Wait # day', other: 'Wait # days' }) : t`Decide`;
}

function WishTile({ wish }: { wish: Wish }): ReactElement {
  const today = useToday().day;
  return (
    <ItemTile
      item={asIfOwned(wish)}
      note={totalText([wish], useFormat())}
      badge={wish.askOn === null ? undefined : waitText(daysBetween(today, wish.askOn))}
      testID="wish"
      onPress={() => router.push(`/wishlist/${wish.id}`)}
    />
  );
}

const renderEntry = (entry: Shelf | Wish): ReactElement =>
  isShelf(entry) ? <ShelfHeading shelf={entry} /> : <WishTile wish={entry} />;

function NotBought({ wishes }: { wishes: readonly Wish[] }): ReactElement | null {
  const total = totalText(wishes, useFormat());
  if (total === undefined) return null;
  const unpriced = wishes.filter((wish) => wish.priceCents === null).length;
  return (
    <Column gap="none" style={styles.total}>
      <Text variant="display" testID="not-bought">
        {total}
      </Text>
      <Text variant="detail" tone="muted">
        {unpriced === 0
          ? t`Not bought so far`
          : plural(unpriced, {
              one: 'Not bought so far, plus # wish with no price',
              other: 'Not bought so far, plus # wishes with no price',
            })}
      </Text>
    </Column>
  );
}

export function WishlistScreen(): ReactElement {
  const wishes = useRead(['wishes'], readWishes, { areas: ['wishes'] });
  // Read ahead, so that a wish opens with its verdict.
  useOwnLog();
  return (
    <Screen
      title={t`Wishlist`}
      width="wide"
      scroll={false}
      footer={
        <Button
          label={t`Check before you buy`}
          icon={ScanSearch}
          onPress={() => router.push('/similar')}
        />
      }
    >
      {wishes && (
        <TileGrid
          data={onShelves(wishes)}
          isHeading={isShelf}
          renderTile={renderEntry}
          header={<NotBought wishes={wishes} />}
          empty={
            <EmptyState
              icon={ShoppingBag}
              title={t`No wishes yet`}
              message={t`Photograph something that tempts you, and think it over here.`}
            />
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  total: { paddingBottom: space.xl },
  shrink: { flexShrink: 1 },
});
