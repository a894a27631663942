import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';

import type { VirtualGridProps } from './gridProps';

const NO_ANCHORING = { disabled: true };
const keyOf = (entry: { id: string }): string => entry.id;

export function VirtualGrid<T extends { id: string }>({
  data,
  columns,
  renderCell,
  header,
  empty,
  viewKey,
  contentStyle,
}: VirtualGridProps<T>): ReactElement {
  const list = useRef<FlashListRef<T>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [viewKey]);
  const renderItem = useCallback(({ item }: { item: T }) => renderCell(item), [renderCell]);
  return (
    <FlashList
      ref={list}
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
