import type { Size } from '../photo/size';
import { MASK_SIDE, type Outline } from '../recognition/network';

export type Tool = 'erase' | 'restore';

/** In fractions of the photo's width and height. */
export type Spot = readonly [x: number, y: number];

export interface Stroke {
  tool: Tool;
  /** A fraction of the photo's longer edge, along which the mask is coarsest. */
  radius: number;
  spots: readonly Spot[];
}

/** Log odds, well past those within which the cutter lets colors move an edge. */
const CERTAIN = 8;
/** How many cells of the mask a stroke's edge takes to go from undecided to certain. */
const EDGE_CELLS = 1.5;

const rounded = (fraction: number): number => Math.round(fraction * 1000) / 1000;

/** Adds a spot, unless it is too close to the last one to matter. */
export function extend(stroke: Stroke, [x, y]: Spot): Stroke {
  const last = stroke.spots.at(-1);
  if (last && Math.hypot(x - last[0], y - last[1]) < stroke.radius / 4) return stroke;
  return { ...stroke, spots: [...stroke.spots, [rounded(x), rounded(y)]] };
}

function paint(mask: Float32Array, { tool, radius, spots }: Stroke, photo: Size): void {
  // Lengths are in cells of the longer edge, which keeps the brush round on the photo.
  const longer = Math.max(photo.width, photo.height);
  const [cellWidth, cellHeight] = [photo.width / longer, photo.height / longer];
  const reach = radius * MASK_SIDE;
  const points = spots.map(([x, y]) => ({
    x: x * MASK_SIDE * cellWidth,
    y: y * MASK_SIDE * cellHeight,
  }));
  const cellsNear = (a: number, b: number, cell: number): [number, number] => [
    Math.max(0, Math.floor((Math.min(a, b) - reach - EDGE_CELLS) / cell)),
    Math.min(MASK_SIDE - 1, Math.floor((Math.max(a, b) + reach + EDGE_CELLS) / cell)),
  ];
  points.forEach((to, index) => {
    const from = points[index - 1] ?? to;
    const [alongX, alongY] = [to.x - from.x, to.y - from.y];
    const lengthSquared = alongX ** 2 + alongY ** 2 || 1;
    const [left, right] = cellsNear(from.x, to.x, cellWidth);
    const [top, bottom] = cellsNear(from.y, to.y, cellHeight);
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        const x = (column + 0.5) * cellWidth - from.x;
        const y = (row + 0.5) * cellHeight - from.y;
        const share = Math.min(1, Math.max(0, (x * alongX + y * alongY) / lengthSquared));
        const depth = (reach - Math.hypot(x - share * alongX, y - share * alongY)) / EDGE_CELLS;
        if (depth <= -1) continue;
        const odds = CERTAIN * Math.min(1, depth);
        const at = row * MASK_SIDE + column;
        mask[at] = tool === 'restore' ? Math.max(mask[at]!, odds) : Math.min(mask[at]!, -odds);
      }
    }
  });
}

function boxAround(mask: Float32Array): Outline['box'] | null {
  let [left, top, right, bottom] = [MASK_SIDE, MASK_SIDE, 0, 0];
  for (let at = 0; at < mask.length; at++) {
    if (mask[at]! <= 0) continue;
    const column = at % MASK_SIDE;
    const row = (at - column) / MASK_SIDE;
    left = Math.min(left, column);
    top = Math.min(top, row);
    right = Math.max(right, column + 1);
    bottom = row + 1;
  }
  if (right === 0) return null;
  return {
    x: left / MASK_SIDE,
    y: top / MASK_SIDE,
    width: (right - left) / MASK_SIDE,
    height: (bottom - top) / MASK_SIDE,
  };
}

/** The outline after the strokes, in their order. Null if they leave nothing of it. */
export function mended(outline: Outline, strokes: readonly Stroke[], photo: Size): Outline | null {
  const mask = outline.mask.slice();
  for (const stroke of strokes) paint(mask, stroke, photo);
  const box = boxAround(mask);
  return box && { mask, box };
}
