import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { MAX_WIDTH, space } from '@/ui/theme';

const COMFORTABLE_TILE_WIDTH = 170;
const NO_ANCHORING = { disabled: true };

export interface TileGridProps<T> {
  data: readonly T[];
  /** Keep it stable with `useCallback`: when it changes, every tile is drawn again. */
  renderTile: (entry: T) => ReactElement;
  /** Scrolls with the tiles. */
  header?: ReactElement;
  empty?: ReactElement;
  /** When it changes, the grid goes back to its top. */
  viewKey?: string;
  /** The most width that the parent allows. */
  maxWidth?: number;
}

const keyOf = (entry: { id: string }): string => entry.id;

/** A recycling grid: three columns on a phone, more on wider screens. */
export function TileGrid<T extends { id: string }>({
  data,
  renderTile,
  header,
  empty,
  viewKey,
  maxWidth = MAX_WIDTH.wide,
}: TileGridProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  const width = Math.min(useWindowDimensions().width, maxWidth);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);
  const renderItem = useCallback(
    ({ item }: { item: T }) => <View style={styles.cell}>{renderTile(item)}</View>,
    [renderTile],
  );
  return (
    <FlashList
      ref={list}
      data={data}
      numColumns={Math.max(3, Math.floor(width / COMFORTABLE_TILE_WIDTH))}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // The bottom leaves room for a floating button.
  content: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: 88 },
  header: { paddingHorizontal: space.xs },
  cell: { paddingHorizontal: space.xs, paddingBottom: space.md },
});
