import type { PhotoEdit } from './photo';
import type { Rect } from './size';

export const NO_EDIT: PhotoEdit = { quarterTurns: 0, crop: { x: 0, y: 0, width: 1, height: 1 } };

/** The least that a crop keeps of each edge. */
const MIN_CROP = 0.15;

export interface Corner {
  side: 'left' | 'right';
  end: 'top' | 'bottom';
}

export function clamp(value: number, least: number, most: number): number {
  return Math.min(Math.max(value, least), most);
}

export function isNoEdit({ quarterTurns, crop }: PhotoEdit): boolean {
  return quarterTurns === 0 && crop.width > 0.999 && crop.height > 0.999;
}

/** Turns the photo, and the crop with it. */
export function turnClockwise({ quarterTurns, crop }: PhotoEdit): PhotoEdit {
  return {
    quarterTurns: ((quarterTurns + 1) % 4) as PhotoEdit['quarterTurns'],
    crop: { x: 1 - crop.y - crop.height, y: crop.x, width: crop.height, height: crop.width },
  };
}

export function moveCrop(crop: Rect, dx: number, dy: number): Rect {
  return {
    ...crop,
    x: clamp(crop.x + dx, 0, 1 - crop.width),
    y: clamp(crop.y + dy, 0, 1 - crop.height),
  };
}

function moveEdge(start: number, length: number, isFar: boolean, by: number): [number, number] {
  if (isFar) return [start, clamp(length + by, MIN_CROP, 1 - start)];
  const moved = clamp(start + by, 0, start + length - MIN_CROP);
  return [moved, start + length - moved];
}

/** Moves one corner. The opposite one stays. */
export function moveCorner(crop: Rect, { side, end }: Corner, dx: number, dy: number): Rect {
  const [x, width] = moveEdge(crop.x, crop.width, side === 'right', dx);
  const [y, height] = moveEdge(crop.y, crop.height, end === 'bottom', dy);
  return { x, y, width, height };
}
