// Yoga, the layout engine of React Native itself. Only the size of text is an estimate.
import {
  Align,
  Direction,
  Display,
  Edge,
  Errata,
  FlexDirection,
  Gutter,
  Justify,
  loadYoga,
  Overflow,
  PositionType,
  Wrap,
  type Config,
  type Node as YogaNode,
  type Yoga,
} from 'yoga-layout/load';

import { isInput, isModal, isText, textOf, WINDOW, type Props, type View } from './view';

type Setter = (node: YogaNode, value: never) => void;

const AVERAGE_GLYPH_WIDTH = 0.52;
const capitalized = (word: string) =>
  word.replace(/(?:^|-)(.)/g, (_, first: string) => first.toUpperCase());
const member = <T>(values: T, word: string) =>
  values[(word === 'nowrap' ? 'NoWrap' : capitalized(word)) as keyof T];

const SETTERS: Record<string, Setter> = {
  alignContent: (node, value) => node.setAlignContent(member(Align, value)),
  alignItems: (node, value) => node.setAlignItems(member(Align, value)),
  alignSelf: (node, value) => node.setAlignSelf(member(Align, value)),
  direction: (node, value: string) =>
    node.setDirection(value === 'rtl' ? Direction.RTL : Direction.LTR),
  display: (node, value) => node.setDisplay(member(Display, value)),
  flexDirection: (node, value) => node.setFlexDirection(member(FlexDirection, value)),
  flexWrap: (node, value) => node.setFlexWrap(member(Wrap, value)),
  justifyContent: (node, value) => node.setJustifyContent(member(Justify, value)),
  overflow: (node, value) => node.setOverflow(member(Overflow, value)),
  position: (node, value) => node.setPositionType(member(PositionType, value)),
  gap: (node, value) => node.setGap(Gutter.All, value),
  rowGap: (node, value) => node.setGap(Gutter.Row, value),
  columnGap: (node, value) => node.setGap(Gutter.Column, value),
  inset: (node, value) => node.setPosition(Edge.All, value),
};
for (const name of [
  ...['Width', 'Height', 'MinWidth', 'MinHeight', 'MaxWidth', 'MaxHeight', 'AspectRatio'],
  ...['Flex', 'FlexGrow', 'FlexShrink', 'FlexBasis'],
]) {
  SETTERS[name[0]!.toLowerCase() + name.slice(1)] = (node, value) =>
    node[`set${name}` as 'setFlex'](value);
}
for (const side of [
  '',
  'Left',
  'Top',
  'Right',
  'Bottom',
  'Start',
  'End',
  'Horizontal',
  'Vertical',
]) {
  const edge = member(Edge, side || 'All');
  SETTERS[`margin${side}`] = (node, value) => node.setMargin(edge, value);
  SETTERS[`padding${side}`] = (node, value) => node.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (node, value) => node.setBorder(edge, value);
  if (!/^$|al$/.test(side))
    SETTERS[side.toLowerCase()] = (node, value) => node.setPosition(edge, value);
}

let engine: { yoga: Yoga; config: Config };

export async function loadLayoutEngine(): Promise<void> {
  if (engine) return;
  const yoga = await loadYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  config.setPointScaleFactor(3);
  engine = { yoga, config };
}

function measureText(view: View, available: number) {
  const {
    fontSize = 14,
    lineHeight = fontSize * 1.2,
    numberOfLines,
  } = view.props as Record<string, number | undefined>;
  const widths = textOf(view)
    .split('\n')
    .map((line) => line.length * fontSize * AVERAGE_GLYPH_WIDTH);
  const room = Number.isNaN(available) ? Infinity : Math.max(available, fontSize);
  const lines = widths.reduce((sum, width) => sum + Math.max(Math.ceil(width / room - 0.01), 1), 0);
  return {
    width: Math.min(Math.max(...widths), room),
    height: Math.min(lines, numberOfLines || Infinity) * lineHeight,
  };
}

const isMeasured = (view: View) => isText(view) || isInput(view);

/** False for text and drawings, whose children are no boxes. */
export const laysOutChildren = (view: View) =>
  view.yoga !== null && !isMeasured(view) && !view.name.startsWith('RNSVGSvgView');

export function createBox(view: View): YogaNode {
  const node = engine.yoga.Node.create(engine.config);
  if (isMeasured(view)) node.setMeasureFunc((width) => measureText(view, width));
  return node;
}

/** Brings a view's box up to date with its props and children. */
export function updateBox(view: View, before: Pick<View, 'props' | 'children'>): void {
  const { yoga } = view;
  if (!yoga) return;
  if (view.props !== before.props) {
    const size: Props = isModal(view) ? { width: WINDOW.width, height: WINDOW.height } : {};
    const styled = engine.yoga.Node.create(engine.config);
    for (const [key, value] of Object.entries({ ...view.props, ...size })) {
      SETTERS[key]?.(styled, value as never);
    }
    yoga.copyStyle(styled);
    styled.free();
  }
  if (isMeasured(view)) yoga.markDirty();
  const { children } = view;
  const isSame =
    children.length === before.children.length &&
    children.every((child, index) => child === before.children[index]);
  if (isSame || !laysOutChildren(view)) return;
  for (const child of before.children) yoga.removeChild(child.yoga!);
  children.forEach((child, index) => yoga.insertChild(child.yoga!, index));
}

/** Lays the tree out, and gives the views whose frames changed. */
export function layOut(root: View): View[] {
  const moved: View[] = [];
  const read = (view: View) => {
    if (!view.yoga?.hasNewLayout()) return;
    view.yoga.markLayoutSeen();
    const { left: x, top: y, width, height } = view.yoga.getComputedLayout();
    const { frame } = view;
    if (x !== frame.x || y !== frame.y || width !== frame.width || height !== frame.height) {
      view.frame = { x, y, width, height };
      moved.push(view);
    }
    view.children.forEach(read);
  };
  root.yoga!.calculateLayout(WINDOW.width, WINDOW.height, Direction.LTR);
  read(root);
  return moved;
}
