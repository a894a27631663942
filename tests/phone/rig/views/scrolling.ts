import { isScroller, lineageInWindow, rectInWindow, type Point, type View } from './view';
import type { ViewTree } from './viewTree';

export function scrollTo(views: ViewTree, scroller: View, wanted: Point): void {
  const { frame, scroll } = scroller;
  const content = scroller.children.at(-1)?.frame ?? frame;
  const within = (offset: number, most: number) => Math.max(Math.min(offset, most), 0);
  const x = within(wanted.x, content.width - frame.width);
  const y = within(wanted.y, content.height - frame.height);
  if (x === scroll.x && y === scroll.y) return;
  scroller.scroll = { x, y };
  views.send(scroller, 'topScroll', {
    contentOffset: { x, y },
    contentInset: { top: 0, right: 0, bottom: 0, left: 0 },
    contentSize: content,
    layoutMeasurement: frame,
  });
}

export function centerOf(view: View): Point {
  const { x, y, width, height } = rectInWindow(view);
  return { x: x + width / 2, y: y + height / 2 };
}

/** Scrolls whatever holds the view, to bring it as near to the middle as it goes. */
export function scrollToMiddle(views: ViewTree, view: View): void {
  for (const scroller of lineageInWindow(view).slice(1).filter(isScroller)) {
    if (scroller.props.scrollEnabled === false) continue;
    const [from, to] = [centerOf(view), centerOf(scroller)];
    const { x, y } = scroller.scroll;
    scrollTo(views, scroller, { x: x + from.x - to.x, y: y + from.y - to.y });
  }
}
