import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react';

import type { VirtualGridProps } from './gridProps';

const NO_ANCHORING = { disabled: true };
const keyOf = (entry: { id: string }): string => entry.id;

export function VirtualGrid<T extends { id: string }>({
  data,
  columns,
  renderCell,
  isHeading,
  header,
  empty,
  viewKey,
  contentStyle,
}: VirtualGridProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);
  const renderItem = useCallback(({ item }: { item: T }) => renderCell(item), [renderCell]);
  const headings = useMemo(
    () =>
      isHeading && {
        getItemType: (entry: T) => (isHeading(entry) ? 'heading' : 'cell'),
        overrideItemLayout(layout: { span?: number }, entry: T) {
          layout.span = isHeading(entry) ? columns : 1;
        },
      },
    [isHeading, columns],
  );
  return (
    <FlashList
      // Rows that were laid out without headings keep their spans, so the list starts afresh.
      key={isHeading ? 'headed' : 'plain'}
      ref={list}
      {...headings}
      data={data}
      numColumns={columns}
      keyExtractor={keyOf}
      renderItem={renderItem}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={contentStyle}
    />
  );
}
