import type { AppProcess } from '../appProcess';
import { lineage, rectInWindow, type Props, type Rect, type View } from '../views/view';
import { coreModule } from '../coreModule';

type Reference = { tag: number } | number;
type Measured = (...numbers: number[]) => void;

const POSITION = { disconnected: 1, following: 4, contains: 8 | 2, containedBy: 16 | 4 };

const numbersOf = ({ x, y, width, height }: Rect) => [x, y, width, height];

/** How the app's refs reach their views, to measure them above all. */
export function NativeDOMCxx(app: AppProcess) {
  const { views } = app;
  const find = (reference: Reference) =>
    views.find(typeof reference === 'number' ? reference : reference.tag);
  const about =
    <Given extends unknown[]>(
      answer: (view: View, ...given: Given) => unknown,
      otherwise?: unknown,
    ) =>
    (reference: Reference, ...given: Given) => {
      const view = find(reference);
      return view ? answer(view, ...given) : otherwise;
    };
  return coreModule(app, 'webapis/dom/nodes/specs/NativeDOM', {
    linkRootNode(tag: number, handle: unknown) {
      views.root.handle = handle;
      return { tag };
    },
    isConnected: about(() => true, false),
    // The responders ask only whether one view is within another.
    compareDocumentPosition: about((view, reference: Reference) => {
      const other = find(reference);
      if (!other) return POSITION.disconnected;
      if (other === view) return 0;
      if (lineage(other).includes(view)) return POSITION.containedBy;
      return lineage(view).includes(other) ? POSITION.contains : POSITION.following;
    }, POSITION.disconnected),
    getParentNode: about((view) => view.parent?.handle),
    getChildNodes: about((view) => view.children.map((child) => child.handle), []),
    getBoundingClientRect: about((view) => numbersOf(rectInWindow(view)), [0, 0, 0, 0]),
    measure: about((view, answer: Measured) => {
      const { x, y } = rectInWindow(view);
      answer(...numbersOf(view.frame), x, y);
    }),
    measureInWindow: about((view, answer: Measured) => answer(...numbersOf(rectInWindow(view)))),
    measureLayout: about((view, { tag }: { tag: number }, fail: () => void, answer: Measured) => {
      const all = lineage(view);
      const depth = all.findIndex((each) => each.tag === tag);
      if (depth < 0) return fail();
      const sum = (axis: 'x' | 'y') =>
        all.slice(0, depth).reduce((total, { frame }) => total + frame[axis], 0);
      answer(sum('x'), sum('y'), view.frame.width, view.frame.height);
    }),
    setNativeProps: about((view, props: Props) => views.setProps(view, props)),
  });
}
