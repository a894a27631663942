import { PHOTO_LONG_EDGE, THUMB_SHORT_EDGE, type PhotoEdit } from './photo';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rect = PhotoEdit['crop'];

function shrink({ width, height }: Size, factor: number): Size {
  const scale = (edge: number): number => Math.max(1, Math.round(edge * Math.min(1, factor)));
  return { width: scale(width), height: scale(height) };
}

export function fullSize(source: Size): Size {
  return shrink(source, PHOTO_LONG_EDGE / Math.max(source.width, source.height));
}

export function thumbSize(full: Size): Size {
  return shrink(full, THUMB_SHORT_EDGE / Math.min(full.width, full.height));
}

export function turnedSize({ width, height }: Size, quarterTurns: number): Size {
  return quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
}

/** An edit's crop in whole pixels of the turned photo: never empty and never outside it. */
export function cropInPixels(source: Size, { quarterTurns, crop }: PhotoEdit): Rect {
  const turned = turnedSize(source, quarterTurns);
  const span = (start: number, length: number, edge: number): [number, number] => {
    const from = Math.min(Math.max(Math.round(start * edge), 0), edge - 1);
    return [from, Math.min(Math.max(Math.round(length * edge), 1), edge - from)];
  };
  const [x, width] = span(crop.x, crop.width, turned.width);
  const [y, height] = span(crop.y, crop.height, turned.height);
  return { x, y, width, height };
}

/** The largest size of the same shape that fits the space. */
export function fitInside({ width, height }: Size, space: Size): Size {
  const scale = Math.min(space.width / width, space.height / height);
  return { width: width * scale, height: height * scale };
}
