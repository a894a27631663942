import type { AppProcess } from '../appProcess';
import { loadPicture } from './imageView';
import { createBox, layOut, laysOutChildren, updateBox } from './layout';
import { Modals } from './modals';
import { INSETS, WINDOW, type Props, type ShadowNode, type View } from './view';

export type EventHandler = (handle: unknown, type: string, payload: Props) => void;

const ROOT: ShadowNode = { tag: 0, name: 'RootView', props: {}, children: [], handle: null };

/** The views on the phone, kept in step with what React commits. */
export class ViewTree {
  readonly modals: Modals;
  readonly root: View;
  rootTag = 0;
  handleEvent: EventHandler = () => undefined;
  /** The event that the app is handling now. */
  currentEvent: string | null = null;
  /** Milliseconds spent on mounting and layout, which a phone does in native code. */
  busyMs = 0;
  commits = 0;
  private readonly byTag = new Map<number, View>();

  constructor(private readonly app: AppProcess) {
    this.modals = new Modals(this, app.phone);
    this.root = this.create(ROOT, null);
  }

  find(tag: number): View | undefined {
    return tag === this.rootTag ? this.root : this.byTag.get(tag);
  }

  commit(children: ShadowNode[]): void {
    const started = performance.now();
    this.update(this.root, { ...ROOT, children });
    this.commits++;
    this.layOut();
    this.modals.update([...this.byTag.values()]);
    this.busyMs += performance.now() - started;
  }

  setProps(view: View, props: Props): void {
    const before = { ...view };
    view.props = { ...view.props, ...props };
    updateBox(view, before);
    this.layOut();
  }

  /** Sends a native event on a later turn, if the view is still there. */
  send(view: View, type: string, payload: Props = {}): void {
    this.app.bridge.call(
      (event) => {
        if (!this.byTag.has(view.tag)) return;
        this.currentEvent = type;
        this.handleEvent(view.handle, type, event);
        this.currentEvent = null;
      },
      { target: view.tag, ...payload },
    );
  }

  release(): void {
    this.remove(this.root);
  }

  private layOut(): void {
    for (const view of layOut(this.root)) {
      if (view.props.onLayout) this.send(view, 'topLayout', { layout: view.frame });
    }
  }

  private create({ tag, name, handle }: ShadowNode, parent: View | null): View {
    const frame = { x: NaN, y: NaN, width: 0, height: 0 };
    const blank = { props: {}, children: [], shadow: null, yoga: null, scroll: { x: 0, y: 0 } };
    const view: View = { ...blank, tag, name, handle, parent, frame };
    if (!parent || laysOutChildren(parent)) view.yoga = createBox(view);
    else view.frame = { ...frame, x: 0, y: 0 };
    this.byTag.set(tag, view);
    if (name === 'RNCSafeAreaProvider') {
      this.send(view, 'topInsetsChange', { insets: INSETS, frame: WINDOW });
    }
    return view;
  }

  private update(view: View, shadow: ShadowNode): View {
    if (view.shadow === shadow) return view;
    const before = { ...view };
    view.shadow = shadow;
    view.props = shadow.props;
    view.children = shadow.children.map((child) =>
      this.update(this.byTag.get(child.tag) ?? this.create(child, view), child),
    );
    updateBox(view, before);
    for (const child of before.children) if (!view.children.includes(child)) this.remove(child);
    if (view.name === 'ViewManagerAdapter_ExpoImage') loadPicture(this.app, view, before.props);
    return view;
  }

  private remove(view: View): void {
    for (const child of view.children) this.remove(child);
    view.yoga?.free();
    this.byTag.delete(view.tag);
  }
}
