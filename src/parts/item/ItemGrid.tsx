import { router } from 'expo-router';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';

import type { ItemGroup } from '@/domain/item/groups';
import { newSince, unwornState, type Item } from '@/domain/item/item';
import { loadThumbnails } from '@/state/thumbnails';
import { useToday } from '@/state/today';
import { archiveLabel } from '@/text/fields';

import { TileGrid, type TileGridProps } from '../TileGrid';
import { GroupHeading } from './GroupHeading';
import { handItems } from './handedItems';
import { ItemTile } from './ItemTile';

/** Item detail can step through the items that it is opened `among`. */
export function openItem(item: Pick<Item, 'id'>, among?: readonly Item[]): void {
  const route = `/item/${item.id}` as const;
  handItems(route, among);
  router.push(route);
}

type Entry = Item | ItemGroup;
const isGroup = (entry: Entry): entry is ItemGroup => 'items' in entry;

function loadThumbnail(entry: Entry): void {
  if (!isGroup(entry)) void loadThumbnails([entry]);
}

interface ItemGridProps extends Omit<
  TileGridProps<Item>,
  'data' | 'renderTile' | 'isHeading' | 'prepare'
> {
  items: readonly Item[];
  /** The same items in the same order, to be shown under headings. */
  groups?: readonly ItemGroup[];
  /** Opens the item by default. Stable callbacks let untouched tiles skip drawing. */
  onPress?: (item: Item) => void;
  onLongPress?: (item: Item) => void;
  /** Makes the tiles checkboxes. */
  selectedIds?: ReadonlySet<string>;
  noteFor?: (item: Item) => string | undefined;
}

export function ItemGrid({
  items,
  groups,
  onPress,
  onLongPress,
  selectedIds,
  noteFor,
  ...grid
}: ItemGridProps): ReactElement {
  const today = useToday();
  const since = useMemo(() => newSince(today), [today]);
  const shown = useRef(items);
  useEffect(() => void (shown.current = items), [items]);
  const open = useCallback((item: Item) => openItem(item, shown.current), []);
  const entries = useMemo<readonly Entry[]>(
    () => groups?.flatMap((group) => [group, ...group.items]) ?? items,
    [groups, items],
  );
  const renderTile = useCallback(
    (entry: Entry) =>
      isGroup(entry) ? (
        <GroupHeading group={entry} />
      ) : (
        <ItemTile
          testID="item-tile"
          item={entry}
          onPress={onPress ?? open}
          onLongPress={onLongPress}
          selected={selectedIds?.has(entry.id)}
          badge={entry.archiveReason === null ? undefined : archiveLabel(entry.archiveReason)}
          // While items are being picked, the tick is the mark that matters.
          isNew={!selectedIds && unwornState(entry, since) === 'new'}
          note={noteFor?.(entry)}
        />
      ),
    [onPress, open, onLongPress, selectedIds, noteFor, since],
  );
  return (
    <TileGrid
      data={entries}
      renderTile={renderTile}
      isHeading={groups && isGroup}
      prepare={loadThumbnail}
      {...grid}
    />
  );
}
