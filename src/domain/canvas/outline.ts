import type { Category } from '../item/choices';
import { isCutOut, type Item } from '../item/item';
import type { BuiltInKind } from '../item/kinds';
import type { Point, Size } from '../photo/size';
import { TILE_FILL } from '../recognition/cutOut';
import { TILE_HEIGHT, type Piece } from './pose';

type Measures = readonly [width: number, height: number];

/** About centimeters when laid flat. Small things are larger than life, as magazines show them. */
const BY_CATEGORY: Readonly<Record<Category, Measures>> = {
  top: [72, 70],
  bottom: [62, 96],
  dress: [68, 104],
  outerwear: [86, 82],
  shoes: [42, 38],
  bag: [38, 40],
  accessory: [32, 28],
  other: [42, 44],
};

const BY_KIND: Readonly<Partial<Record<BuiltInKind, Measures>>> = {
  't-shirt': [66, 68],
  'tank-top': [46, 64],
  'long-sleeve': [80, 68],
  shirt: [80, 70],
  sweater: [80, 70],
  sweatshirt: [80, 70],
  hoodie: [80, 76],
  bodysuit: [50, 72],
  vest: [50, 62],
  leggings: [54, 96],
  shorts: [56, 46],
  skirt: [62, 56],
  gown: [72, 124],
  jumpsuit: [60, 124],
  'trench-coat': [84, 98],
  coat: [86, 94],
  parka: [86, 90],
  boots: [44, 44],
  tote: [40, 48],
  backpack: [40, 46],
  clutch: [32, 22],
  scarf: [34, 42],
  tie: [20, 44],
  sunglasses: [26, 14],
  watch: [16, 22],
  jewelry: [20, 20],
};

/** An upright box, by its center. */
export interface Outline extends Point, Size {}

/**
 * The room that a piece takes beside others, and the width of its photo's tile at that scale. It
 * follows from the kind, so a layout needs no pixels and never shifts while photos load.
 */
export function lifeSize(item: Item): Size & { tile: number } {
  const [width, height] = BY_KIND[item.kind as BuiltInKind] ?? BY_CATEGORY[item.category];
  if (isCutOut(item)) {
    return { width, height, tile: Math.max(width, height / TILE_HEIGHT) / TILE_FILL };
  }
  // A photo with its background is a card of the same area.
  const tile = Math.sqrt((width * height) / TILE_HEIGHT);
  return { width: tile, height: tile * TILE_HEIGHT, tile };
}

/** The garment on the canvas before it is turned, without the clear margin of its tile. */
export function outlineOf({ item, pose: { x, y, size } }: Piece): Outline {
  const { width, height, tile } = lifeSize(item);
  return { x, y, width: (width * size) / tile, height: (height * size) / tile };
}

/** The area that two outlines share once each has grown by half of `gap` on every side. */
export function overlap(a: Outline, b: Outline, gap = 0): number {
  const across = (a.width + b.width) / 2 + gap - Math.abs(a.x - b.x);
  const down = (a.height + b.height) / 2 + gap - Math.abs(a.y - b.y);
  if (across <= 0 || down <= 0) return 0;
  return Math.min(across, a.width, b.width) * Math.min(down, a.height, b.height);
}

export function around(outlines: readonly Outline[]): Outline {
  const left = Math.min(...outlines.map(({ x, width }) => x - width / 2));
  const right = Math.max(...outlines.map(({ x, width }) => x + width / 2));
  const top = Math.min(...outlines.map(({ y, height }) => y - height / 2));
  const bottom = Math.max(...outlines.map(({ y, height }) => y + height / 2));
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    width: right - left,
    height: bottom - top,
  };
}
