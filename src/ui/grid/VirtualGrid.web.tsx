import { measureElement, observeElementRect, useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { VirtualGridProps } from './gridProps';
import { watchScrolling } from './watchScrolling.web';

// FlashList is not used here. In a browser its recycled cells are out of order for the keyboard
// and screen readers, and it loses its place while another screen hides it.

const SPARE_ROWS = 4;
const FIRST_GUESS_HEIGHT = 180;
const SCROLLER: CSSProperties = {
  flex: 1,
  minHeight: 0,
  overflow: 'hidden auto',
  willChange: 'scroll-position',
};
/** A new row repaints only itself. The margin keeps focus rings whole. */
const ROW: CSSProperties = { display: 'grid', contain: 'content', overflowClipMargin: 6 };

const Cell = memo(function Cell<T>(props: { entry: T; render: (entry: T) => ReactElement }) {
  return props.render(props.entry);
}) as <T>(props: { entry: T; render: (entry: T) => ReactElement }) => ReactElement;

export function VirtualGrid<T extends { id: string }>({
  data,
  columns,
  renderCell,
  header,
  empty,
  viewKey = '',
  contentStyle,
}: VirtualGridProps<T>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const rowHeight = useRef(FIRST_GUESS_HEIGHT);
  const [headerHeight, setHeaderHeight] = useState(0);
  // A new view draws what is on screen first, and the rows beyond it afterwards.
  const isSettled = useDeferredValue<string | null>(viewKey, null) === viewKey;

  // eslint-disable-next-line react-hooks/incompatible-library -- the project does not use React Compiler
  const virtualizer = useVirtualizer({
    count: Math.ceil(data.length / columns),
    getScrollElement: () => scroller.current,
    estimateSize: () => rowHeight.current,
    scrollMargin: headerHeight,
    overscan: isSettled ? SPARE_ROWS : 0,
    useFlushSync: false,
    observeElementOffset: ({ scrollElement }, report) =>
      scrollElement ? watchScrolling(scrollElement, report) : undefined,
    // Everything measures zero while the screen is hidden, so the last real size stands.
    observeElementRect: (instance, report) =>
      observeElementRect(instance, (rect) => rect.height > 0 && report(rect)),
    measureElement: (row, entry, instance) =>
      entry === undefined
        ? rowHeight.current
        : (rowHeight.current = measureElement(row, entry, instance) || rowHeight.current),
  });

  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) scroller.current?.scrollTo({ top: 0 });
  }, [virtualizer, viewKey]);

  // While scrolling, new rows are drawn in slices between frames. The spare rows cover the wait.
  const wanted = virtualizer.getVirtualItems();
  const lagging = useDeferredValue(wanted);
  const { startIndex = 0, endIndex = 0 } = virtualizer.range ?? {};
  const fillsScreen = [startIndex, endIndex].every((row) =>
    lagging.some(({ index }) => index === row),
  );
  const rows = virtualizer.isScrolling && fillsScreen ? lagging : wanted;
  const rowStyle = { ...ROW, gridTemplateColumns: `repeat(${columns}, minmax(0, 1fr))` };
  const spacer: CSSProperties = {
    boxSizing: 'border-box',
    height: virtualizer.getTotalSize(),
    paddingTop: rows[0] ? rows[0].start - headerHeight : 0,
    overflowAnchor: 'none',
  };
  return (
    <div ref={scroller} style={SCROLLER}>
      <View style={contentStyle}>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            layout.width > 0 && setHeaderHeight(layout.height)
          }
        >
          {header}
        </View>
        {data.length === 0 && empty}
        <div style={spacer}>
          {rows.map(({ index }) => (
            <div key={index} ref={virtualizer.measureElement} data-index={index} style={rowStyle}>
              {data.slice(index * columns, (index + 1) * columns).map((entry) => (
                <Cell key={entry.id} entry={entry} render={renderCell} />
              ))}
            </div>
          ))}
        </div>
      </View>
    </div>
  );
}
