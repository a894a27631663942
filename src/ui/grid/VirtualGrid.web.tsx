import {
  measureElement,
  observeElementRect,
  useVirtualizer,
  type Virtualizer,
} from '@tanstack/react-virtual';
import {
  memo,
  startTransition,
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { View } from 'react-native';

import type { VirtualGridProps } from './gridProps';
import { rowsOf } from './rows';
import { watchScrolling } from './watchScrolling.web';

// FlashList is not used here. In a browser its recycled cells are out of order for the keyboard
// and screen readers, and it loses its place while another screen hides it.

const SPARE_ROWS = 5;
/** Much of an update's cost is the same for one new row as for two. */
const ROWS_PER_STEP = 2;
const PREPARED_ROWS = 2;
const FIRST_GUESS_HEIGHTS = { cells: 180, heading: 48 };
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

/** While the grid moves, one update adds rows at one end and drops as many at the other. */
function followInSteps(
  grid: Virtualizer<HTMLDivElement, Element>,
  report: (offset: number, isScrolling: boolean) => void,
): () => void {
  // A correction starts from the reported offset, which is exact only at rest.
  grid.shouldAdjustScrollPositionOnItemSizeChange = ({ start }) =>
    !grid.isScrolling && start < (grid.scrollOffset ?? 0);
  return watchScrolling(grid.scrollElement!, (offset, isScrolling) => {
    const top = grid.getVirtualItemForOffset(offset);
    if (!top || !isScrolling) return report(offset, isScrolling);
    const moved = Math.abs(top.index - (grid.range?.startIndex ?? 0));
    // New rows are drawn in slices between frames, as long as the spare rows cover the wait.
    if (moved >= SPARE_ROWS - 1) report(top.start, true);
    else if (moved >= ROWS_PER_STEP) startTransition(() => report(top.start, true));
  });
}

export function VirtualGrid<T extends { id: string }>({
  data,
  columns,
  renderCell,
  isHeading,
  prepare,
  header,
  empty,
  viewKey = '',
  contentStyle,
}: VirtualGridProps<T>): ReactElement {
  const scroller = useRef<HTMLDivElement>(null);
  const heights = useRef({ ...FIRST_GUESS_HEIGHTS });
  const layout = useMemo(() => rowsOf(data, columns, isHeading), [data, columns, isHeading]);
  const { typeAt } = layout;
  // A height that was measured for one type of row is never taken for the other.
  const getItemKey = useCallback((index: number) => `${typeAt(index)}${index}`, [typeAt]);
  const [headerHeight, setHeaderHeight] = useState(0);
  // A new view draws what is on screen first, and the rows beyond it afterwards.
  const isSettled = useDeferredValue<string | null>(viewKey, null) === viewKey;

  // eslint-disable-next-line react-hooks/incompatible-library -- the compiler must skip this component
  const virtualizer = useVirtualizer({
    count: layout.count,
    getItemKey,
    getScrollElement: () => scroller.current,
    estimateSize: (index) => heights.current[typeAt(index)],
    scrollMargin: headerHeight,
    overscan: isSettled ? SPARE_ROWS : 0,
    useFlushSync: false,
    observeElementOffset: followInSteps,
    // Everything measures zero while the screen is hidden, so the last real size stands.
    observeElementRect: (instance, report) =>
      observeElementRect(instance, (rect) => rect.height > 0 && report(rect)),
    measureElement: (row, entry, instance) => {
      const type = typeAt(instance.indexFromElement(row));
      const measured = entry && measureElement(row, entry, instance);
      return (heights.current[type] = measured || heights.current[type]);
    },
  });

  useLayoutEffect(() => {
    if (virtualizer.scrollOffset) scroller.current?.scrollTo({ top: 0 });
  }, [virtualizer, viewKey]);

  const rows = virtualizer.getVirtualItems();
  const nextRow = isSettled ? (rows.at(-1)?.index ?? Infinity) + 1 : Infinity;
  useEffect(() => {
    for (
      let row = nextRow;
      prepare && row < Math.min(nextRow + PREPARED_ROWS, layout.count);
      row++
    ) {
      layout.entriesAt(row).forEach((entry) => prepare(entry));
    }
  }, [prepare, layout, nextRow]);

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
          onLayout={({ nativeEvent: { layout: box } }) =>
            box.width > 0 && setHeaderHeight(box.height)
          }
        >
          {header}
        </View>
        {data.length === 0 && empty}
        <div style={spacer}>
          {rows.map(({ index }) => (
            <div
              key={getItemKey(index)}
              ref={virtualizer.measureElement}
              data-index={index}
              style={typeAt(index) === 'heading' ? ROW : rowStyle}
            >
              {layout.entriesAt(index).map((entry) => (
                <Cell key={entry.id} entry={entry} render={renderCell} />
              ))}
            </div>
          ))}
        </div>
      </View>
    </div>
  );
}
