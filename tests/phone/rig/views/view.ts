import type { Node as YogaNode } from 'yoga-layout/load';

export type Props = Record<string, unknown>;

export interface Point {
  x: number;
  y: number;
}

export interface Rect extends Point {
  width: number;
  height: number;
}

/** One version of a view, as React describes it. A change makes a clone with the same tag. */
export interface ShadowNode {
  tag: number;
  name: string;
  props: Props;
  children: ShadowNode[];
  /** React's own object, to which events are addressed. */
  handle: unknown;
}

/** A mounted view. */
export interface View extends Omit<ShadowNode, 'children'> {
  shadow: ShadowNode | null;
  parent: View | null;
  children: View[];
  /** Null inside text and drawings, which lay out their own parts. */
  yoga: YogaNode | null;
  /** Within its parent. */
  frame: Rect;
  scroll: Point;
  /** The file that an image view has decoded. */
  picture?: Buffer;
}

export const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
export const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export const isText = ({ name }: View) => /^RCT(Selectable)?Text$/.test(name);
export const isInput = ({ name }: View) => /TextInput/.test(name);
export const isScroller = ({ name }: View) => /ScrollView$/.test(name);
export const isModal = ({ name }: View) => name === 'ModalHostView';

/** The view, then its parent, and so on up to the root. */
export function lineage(view: View | null): View[] {
  return view ? [view, ...lineage(view.parent)] : [];
}

export function textOf(view: View): string {
  return typeof view.props.text === 'string' ? view.props.text : view.children.map(textOf).join('');
}

/** Where a view lies within its parent, after scrolling and translation. */
export function placeOf({ frame, parent, props }: View): Point {
  const steps = Array.isArray(props.transform) ? (props.transform as Props[]) : [];
  const shift = (key: string) => steps.reduce((sum, step) => sum + (Number(step[key]) || 0), 0);
  return {
    x: frame.x + shift('translateX') - (parent?.scroll.x ?? 0),
    y: frame.y + shift('translateY') - (parent?.scroll.y ?? 0),
  };
}

/** The view and its ancestors within one window. A modal is a window of its own. */
export function lineageInWindow(view: View): View[] {
  const all = lineage(view);
  return all.slice(
    0,
    all.findIndex((each) => isModal(each) || !each.parent),
  );
}

export function rectInWindow(view: View): Rect {
  const places = lineageInWindow(view).map(placeOf);
  const sum = (axis: keyof Point) => places.reduce((total, place) => total + place[axis], 0);
  return { ...view.frame, x: sum('x'), y: sum('y') };
}
