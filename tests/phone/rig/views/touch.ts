import { isModal, isScroller, placeOf, rectInWindow, type Point, type View } from './view';
import type { ViewTree } from './viewTree';

/** The children that are on screen, from back to front. */
export function drawnChildren(views: ViewTree, view: View): View[] {
  if (isModal(view) && view !== views.modals.front) return [];
  const children = view.children.filter(
    (child) =>
      child.props.display !== 'none' &&
      child.props.activityState !== 0 &&
      !views.modals.isModalScreen(child),
  );
  if (view.name === 'RNSScreenStack') return children.slice(-1);
  const depth = ({ props }: View) => Number(props.zIndex ?? 0);
  return children.sort((a, b) => depth(a) - depth(b));
}

function hitWithin(views: ViewTree, view: View, { x, y }: Point): View | null {
  const { pointerEvents = 'auto', overflow = 'visible' } = view.props;
  if (pointerEvents === 'none' || !view.yoga) return null;
  const isInside = x >= 0 && y >= 0 && x < view.frame.width && y < view.frame.height;
  if (!isInside && (overflow !== 'visible' || isScroller(view))) return null;
  for (const child of pointerEvents === 'box-only' ? [] : drawnChildren(views, view).reverse()) {
    const place = placeOf(child);
    const hit = hitWithin(views, child, { x: x - place.x, y: y - place.y });
    if (hit) return hit;
  }
  return isInside && pointerEvents !== 'box-none' ? view : null;
}

/** The view that a finger at this point of the window lands on. */
export function viewAt(views: ViewTree, point: Point): View | null {
  return hitWithin(views, views.modals.front ?? views.root, point);
}

/** Sends one phase of the fingers' touch to the view where it began. React's responders do the rest. */
export function sendTouch(
  views: ViewTree,
  view: View,
  phase: 'Start' | 'Move' | 'End',
  fingers: Point | readonly Point[],
  timestamp: number,
): void {
  const origin = rectInWindow(view);
  const changedTouches = [fingers].flat().map(({ x, y }, identifier) => ({
    identifier,
    target: view.tag,
    timestamp,
    pageX: x,
    pageY: y,
    locationX: x - origin.x,
    locationY: y - origin.y,
  }));
  const touches = phase === 'End' ? [] : changedTouches;
  views.send(view, `topTouch${phase}`, { ...changedTouches[0], touches, changedTouches });
}
