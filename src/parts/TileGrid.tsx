import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { VirtualGridProps } from '@/ui/grid/gridProps';
import { VirtualGrid } from '@/ui/grid/VirtualGrid';
import { useTextScale } from '@/ui/textScale';
import { MAX_WIDTH, space } from '@/ui/theme';

const COMFORTABLE_TILE_WIDTH = 170;
/** Past this, three columns leave no room for a name. */
const LARGE_TEXT_SCALE = 1.4;
const SMALLEST_TILE_WIDTH = 90;

export interface TileGridProps<T> extends Pick<
  VirtualGridProps<T>,
  'data' | 'isHeading' | 'prepare' | 'header' | 'empty' | 'viewKey'
> {
  /** Keep it stable with `useCallback`: when it changes, every tile is drawn again. */
  renderTile: (entry: T) => ReactElement;
  /** The most width that the parent allows. */
  maxWidth?: number;
  /** Four columns on a phone that has room, for a grid that shares its screen. */
  dense?: boolean;
  /** Two columns on a phone, for tiles that each hold several things. */
  roomy?: boolean;
}

/** Three columns on a phone, more on wider screens. */
export function TileGrid<T extends { id: string }>({
  renderTile,
  header,
  maxWidth = MAX_WIDTH.wide,
  dense = false,
  roomy = false,
  ...grid
}: TileGridProps<T>): ReactElement {
  const width = Math.min(useWindowDimensions().width, maxWidth);
  const scale = useTextScale();
  const usualColumns = dense && width >= 4 * SMALLEST_TILE_WIDTH * scale ? 4 : 3;
  const fewestColumns = roomy || scale > LARGE_TEXT_SCALE ? 2 : usualColumns;
  const renderCell = useCallback(
    (entry: T) => <View style={styles.cell}>{renderTile(entry)}</View>,
    [renderTile],
  );
  return (
    <VirtualGrid
      columns={Math.max(fewestColumns, Math.floor(width / COMFORTABLE_TILE_WIDTH))}
      renderCell={renderCell}
      header={header && <View style={styles.header}>{header}</View>}
      contentStyle={styles.content}
      {...grid}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.xs, paddingBottom: space.xl },
  header: { paddingHorizontal: space.xs },
  cell: { paddingHorizontal: space.xs, paddingBottom: space.md },
});
