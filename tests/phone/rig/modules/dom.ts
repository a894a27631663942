import type { AppProcess } from '../appProcess';
import { lineage, rectInWindow, type Props, type Rect, type View } from '../views/view';
import { coreModule } from '../coreModule';

type Reference = { tag: number } | number;
type Measured = (...numbers: number[]) => void;

const numbersOf = ({ x, y, width, height }: Rect) => [x, y, width, height];

/** How the app's refs reach their views, to measure them above all. */
export function NativeDOMCxx(app: AppProcess) {
  const { views } = app;
  const about =
    <Given extends unknown[]>(
      answer: (view: View, ...given: Given) => unknown,
      otherwise?: unknown,
    ) =>
    (reference: Reference, ...given: Given) => {
      const view = views.find(typeof reference === 'number' ? reference : reference.tag);
      return view ? answer(view, ...given) : otherwise;
    };
  return coreModule(app, 'webapis/dom/nodes/specs/NativeDOM', {
    linkRootNode(tag: number, handle: unknown) {
      views.root.handle = handle;
      return { tag };
    },
    isConnected: about(() => true, false),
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
