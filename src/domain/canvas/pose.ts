import type { Item } from '../item/item';
import { clamp } from '../photo/edit';
import type { Point, Rect, Size } from '../photo/size';

/** The canvas in its own units, whatever its size on a screen. */
export const CANVAS = { width: 1000, height: 1250 } as const;
export const PIECE_SIZES = { least: 60, most: 1600 } as const;
/** A photo's tile has the canvas's shape. */
export const TILE_HEIGHT = CANVAS.height / CANVAS.width;

/** Where the center of a piece lies. */
export interface Pose extends Point {
  /** The width of its photo's tile. */
  size: number;
  /** Degrees clockwise. */
  turn: number;
}

export interface Piece {
  item: Item;
  pose: Pose;
}

/** What the user has arranged, by item id. A piece lies over those of a lower level. */
export type Arrangement = Readonly<Record<string, Pose & { level: number }>>;

/** The nearest pose in whole numbers that keeps a piece within reach. */
export function withinCanvas({ x, y, size, turn }: Pose): Pose {
  const degrees = Math.round(turn);
  return {
    x: Math.round(clamp(x, 0, CANVAS.width)),
    y: Math.round(clamp(y, 0, CANVAS.height)),
    size: Math.round(clamp(size, PIECE_SIZES.least, PIECE_SIZES.most)),
    turn: degrees - 360 * Math.round(degrees / 360) || 0,
  };
}

/** A piece's tile before it is turned, on a canvas of the given size. */
export function tileOf({ x, y, size }: Pose, canvas: Size): Rect {
  const share = size / CANVAS.width;
  return {
    x: (x / CANVAS.width - share / 2) * canvas.width,
    y: (y / CANVAS.height - share / 2) * canvas.height,
    width: share * canvas.width,
    height: share * canvas.height,
  };
}

/** `pieces` run from back to front. */
export function arrangementOf(pieces: readonly Piece[]): Arrangement {
  return Object.fromEntries(
    pieces.map(({ item, pose }, level) => [item.id, { ...withinCanvas(pose), level }]),
  );
}
