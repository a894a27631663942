// Lays clothes out as a stylist would: true to scale, the top over the waistband, the coat tucked
// behind its shoulder, and the small things in the gaps. It works at life size, then fits the canvas.
import { isCutOut, type Item } from '../item/item';
import { layerOf, LAYERS } from '../item/kinds';
import { clamp } from '../photo/edit';
import type { Point } from '../photo/size';
import { TILE_FILL } from '../recognition/cutOut';
import { freePlace } from './freePlace';
import { around, lifeSize, type Outline } from './outline';
import { CANVAS, TILE_HEIGHT, withinCanvas, type Piece } from './pose';

interface Laid extends Outline {
  item: Item;
  turn: number;
}

/** The share of the canvas's width or height that the clothes take. */
const FILL = 0.9;
/** A hem that is turned a little reaches this much farther. */
const TURNING_ROOM = 1.08;
/** How much farther apart pieces may move to fill the canvas's other direction. */
const MOST_SPREAD = 1.06;
/** Garments do not fill the corners of their outlines, so this much overlap hides nothing. */
const HARMLESS_COVERING = 0.2;
/** Past this many garments it is a rail of clothes, not an outfit. */
const MOST_GARMENTS = 4;

const isGarment = (item: Item): boolean => layerOf(item) !== null;
const areaOf = (item: Item): number => lifeSize(item).width * lifeSize(item).height;
const depthOf = (item: Item): number => LAYERS.indexOf(layerOf(item) ?? 'base');

function lay(item: Item, x: number, y: number, turn: number): Laid {
  return { ...lifeSize(item), item, x, y, turn };
}

/** Where a piece belongs in the picture, in fractions, and how it is turned. */
export function homeOf(item: Item): Point & { turn: number } {
  if (isGarment(item)) return { x: 0, y: 0.7, turn: 2 };
  if (item.category === 'shoes') return { x: 0.15, y: 1, turn: -8 };
  if (item.category === 'bag') return { x: 0, y: 0.65, turn: 4 };
  return { x: 1, y: item.category === 'accessory' ? 0 : 0.6, turn: 8 };
}

/** The top or dress, with what goes under its hem and what goes over it. From back to front. */
function figure(garments: readonly Item[]): Laid[] {
  const lower = garments.find(({ category }) => category === 'bottom');
  const [upper, ...layers] = garments
    .filter(({ category }) => category !== 'bottom')
    .sort((a, b) => depthOf(a) - depthOf(b));
  if (!upper) return lower ? [lay(lower, 0, 0, 2)] : [];

  const outer = layers.at(-1);
  const top = lay(upper, 0, 0, outer || !lower ? 2 : -3);
  const laid = [top];
  // Cards hide what they cover, so they only touch.
  const reach = (other: Item, tucked: number): number =>
    isCutOut(upper) && isCutOut(other) ? tucked : 0.47;
  if (lower) {
    const { width, height } = lifeSize(lower);
    // With no coat beside them, long legs step aside and up, or the picture would be a thin strip.
    const isBeside = !outer && height > top.height;
    const across = isBeside ? reach(lower, 0.32) : outer ? 0.04 : 0.16;
    const down = isBeside ? 0.3 : reach(lower, 0.41);
    laid.unshift(
      lay(lower, across * (top.width + width), down * (top.height + height), outer ? -2 : 3),
    );
  }
  if (outer) {
    const { width, height } = lifeSize(outer);
    const y = (height - top.height) / 2 - 14;
    laid.unshift(lay(outer, -reach(outer, 0.32) * (top.width + width), y, -4));
  }
  return laid;
}

/** The frame grows to the left and downward, a little at a time, until the piece has room. */
function inAGap(item: Item, laid: readonly Laid[]): Laid {
  const home = homeOf(item);
  if (laid.length === 0) return lay(item, 0, 0, home.turn);
  const all = around(laid);
  for (let width = Math.max(all.width, all.height / TILE_HEIGHT); ; width *= 1.06) {
    const height = width * TILE_HEIGHT;
    const x = all.x - (width - all.width) / 2;
    const y = all.y + (height - all.height) / 2;
    const place = freePlace(lifeSize(item), laid, { x, y, width, height }, home);
    if (place.covering <= HARMLESS_COVERING) return lay(item, place.x, place.y, home.turn);
  }
}

function asOutfit(items: readonly Item[]): Laid[] {
  const laid = figure(items.filter(isGarment));
  const rank = (item: Item): number => (isGarment(item) ? 0 : item.category === 'shoes' ? 1 : 2);
  const rest = items
    .filter((item) => !laid.some((one) => one.item === item))
    .sort((a, b) => rank(a) - rank(b) || areaOf(b) - areaOf(a));
  for (const item of rest) laid.push(inAGap(item, laid));
  return laid;
}

/** Even rows, as in a catalog. */
function inRows(items: readonly Item[]): Piece[] {
  const columns = Math.ceil(Math.sqrt(items.length) - 0.45);
  const rows = Math.ceil(items.length / columns);
  const across = (CANVAS.width * 0.94) / columns;
  const down = (CANVAS.height * 0.94) / rows;
  return items.map((item, index) => {
    const row = Math.floor(index / columns);
    const inRow = Math.min(columns, items.length - row * columns);
    const x = CANVAS.width / 2 + ((index % columns) - (inRow - 1) / 2) * across;
    const y = CANVAS.height / 2 + (row - (rows - 1) / 2) * down;
    const share = isCutOut(item) ? (isGarment(item) ? 1.06 : 0.8) : 0.95;
    const size = Math.min(across, down / TILE_HEIGHT) * share;
    return { item, pose: withinCanvas({ x, y, size, turn: 0 }) };
  });
}

/** The most room that a garment can take, whatever its real shape. */
function atMost({ item, x, y }: Laid): Outline {
  const width = lifeSize(item).tile * (isCutOut(item) ? TILE_FILL : 1);
  return { x, y, width: width * TURNING_ROOM, height: width * TILE_HEIGHT * TURNING_ROOM };
}

function onCanvas(laid: readonly Laid[]): Piece[] {
  const fitting = ({ width, height }: Outline): number =>
    Math.min(CANVAS.width / width, CANVAS.height / height);
  const tight = around(laid);
  const spread = (edge: 'width' | 'height'): number =>
    Math.min(MOST_SPREAD, CANVAS[edge] / (fitting(tight) * tight[edge]));
  const loose = laid.map((one) => ({
    ...one,
    x: one.x * spread('width'),
    y: one.y * spread('height'),
  }));
  // The usual shapes are centered, as far as that cuts off no unusual one.
  const [usual, largest] = [around(loose), around(loose.map(atMost))];
  const scale = Math.min(FILL * fitting(usual), fitting(largest));
  const along = (at: number, axis: keyof Point, edge: 'width' | 'height'): number => {
    const slack = (CANVAS[edge] / scale - largest[edge]) / 2;
    const center = clamp(usual[axis], largest[axis] - slack, largest[axis] + slack);
    return CANVAS[edge] / 2 + (at - center) * scale;
  };
  return loose.map(({ item, x, y, turn }) => ({
    item,
    pose: withinCanvas({
      x: along(x, 'x', 'width'),
      y: along(y, 'y', 'height'),
      size: lifeSize(item).tile * scale,
      turn,
    }),
  }));
}

/** From back to front. `items` are in dressing order. */
export function flatLay(items: readonly Item[]): Piece[] {
  if (items.length <= 1) {
    const pose = { x: CANVAS.width / 2, y: CANVAS.height / 2, size: CANVAS.width, turn: 0 };
    return items.map((item) => ({ item, pose }));
  }
  const garments = items.filter(isGarment).length;
  const isOutfit = garments > 0 && garments <= MOST_GARMENTS && items.length <= 3 * MOST_GARMENTS;
  return isOutfit ? onCanvas(asOutfit(items)) : inRows(items);
}
