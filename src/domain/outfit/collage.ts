import type { Category } from '../item/choices';
import type { Item } from '../item/item';

/** Left, top, width and height, in percent of the collage. */
export type Frame = readonly [number, number, number, number];

export interface CollagePiece {
  item: Item;
  frame: Frame;
}

const DRESSING_ORDER: readonly Category[] = [
  'dress',
  'top',
  'bottom',
  'outerwear',
  'shoes',
  'bag',
  'accessory',
  'other',
];

const WHOLE: Frame[] = [[0, 0, 100, 100]];

// A template for each number of pieces, in dressing order.
// prettier-ignore
const SEPARATES: readonly Frame[][] = [
  WHOLE,
  [[3, 3, 62, 62], [39, 39, 58, 58]],
  [[3, 3, 58, 58], [42, 42, 55, 55], [3, 62, 37, 35]],
  [[3, 3, 56, 56], [43, 43, 54, 54], [60, 3, 37, 39], [3, 60, 39, 37]],
  [[3, 10, 47, 48], [50, 10, 47, 48], [3, 58, 31, 32], [34, 58, 32, 32], [66, 58, 31, 32]],
  [[3, 3, 62, 62], [65, 3, 32, 31], [65, 34, 32, 31], [3, 65, 31, 32], [34, 65, 31, 32], [65, 65, 32, 32]],
];
// prettier-ignore
const WITH_DRESS: readonly Frame[][] = [
  WHOLE,
  [[3, 3, 72, 76], [55, 57, 42, 40]],
  [[3, 12, 64, 72], [60, 3, 37, 39], [60, 60, 37, 37]],
  [[3, 14, 60, 72], [63, 3, 34, 34], [63, 37, 34, 30], [63, 67, 34, 30]],
  ...SEPARATES.slice(4),
];

/** The main pieces first, then what goes over and with them. */
export function inDressingOrder(items: readonly Item[]): Item[] {
  return DRESSING_ORDER.flatMap((category) => items.filter((item) => item.category === category));
}

/** When there is not room for all, each category gets a place before any gets a second. */
function choose(items: readonly Item[], room: number): Item[] {
  const ordered = inDressingOrder(items);
  const firsts = ordered.filter((item, index) => item.category !== ordered[index - 1]?.category);
  return inDressingOrder([...new Set([...firsts, ...ordered])].slice(0, room));
}

export function layOutCollage(items: readonly Item[]): CollagePiece[] {
  const hasDress = items.some((item) => item.category === 'dress');
  const templates = hasDress ? WITH_DRESS : SEPARATES;
  const shown = choose(items, templates.length);
  const frames = templates[shown.length - 1] ?? [];
  return frames.flatMap((frame, index) => {
    const item = shown[index];
    return item ? { item, frame } : [];
  });
}
