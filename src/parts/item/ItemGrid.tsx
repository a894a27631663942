import { router } from 'expo-router';
import { useCallback, useMemo, type ReactElement } from 'react';

import { newSince, unwornState, type Item } from '@/domain/item/item';
import { capitalize } from '@/domain/text';
import { useToday } from '@/state/today';

import { TileGrid, type TileGridProps } from '../TileGrid';
import { ItemTile } from './ItemTile';

export function openItem(item: Pick<Item, 'id'>): void {
  router.push(`/item/${item.id}`);
}

interface ItemGridProps extends Omit<TileGridProps<Item>, 'data' | 'renderTile'> {
  items: readonly Item[];
  /** Opens the item by default. Stable callbacks let untouched tiles skip drawing. */
  onPress?: (item: Item) => void;
  onLongPress?: (item: Item) => void;
  /** Makes the tiles checkboxes. */
  selectedIds?: ReadonlySet<string>;
  noteFor?: (item: Item) => string | undefined;
}

export function ItemGrid({
  items,
  onPress = openItem,
  onLongPress,
  selectedIds,
  noteFor,
  ...grid
}: ItemGridProps): ReactElement {
  const today = useToday();
  const since = useMemo(() => newSince(today), [today]);
  const renderTile = useCallback(
    (item: Item) => (
      <ItemTile
        testID="item-tile"
        item={item}
        onPress={onPress}
        onLongPress={onLongPress}
        selected={selectedIds?.has(item.id)}
        badge={badgeFor(item, selectedIds ? Infinity : since)}
        note={noteFor?.(item)}
      />
    ),
    [onPress, onLongPress, selectedIds, noteFor, since],
  );
  return <TileGrid data={items} renderTile={renderTile} {...grid} />;
}

/** While items are being picked, none is marked as new: the tick is the mark that matters. */
function badgeFor(item: Item, since: number): string | undefined {
  if (item.archiveReason !== null) return capitalize(item.archiveReason);
  return unwornState(item, since) === 'new' ? 'New' : undefined;
}
