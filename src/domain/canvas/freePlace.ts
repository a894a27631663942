import type { Point, Size } from '../photo/size';
import { overlap, type Outline } from './outline';

const STEPS = 8;
/** Covering a tenth of itself is as bad for a piece as lying a whole frame from where it belongs. */
const COVERING = 10;

export interface Place extends Outline {
  /** The share of it that lies on other pieces. */
  covering: number;
}

/** The emptiest place for a piece within a frame, as near to `wanted` (in fractions) as may be. */
export function freePlace(
  { width, height }: Size,
  taken: readonly Outline[],
  frame: Outline,
  wanted: Point,
): Place {
  const gap = frame.width / 100;
  const trial = { x: frame.x, y: frame.y, width, height };
  let best = { ...trial, covering: 1 };
  let leastCost = Infinity;
  for (let column = 0; column <= STEPS; column += 1) {
    for (let row = 0; row <= STEPS; row += 1) {
      trial.x = frame.x + (column / STEPS - 0.5) * (frame.width - width);
      trial.y = frame.y + (row / STEPS - 0.5) * (frame.height - height);
      const distance = Math.hypot(column / STEPS - wanted.x, row / STEPS - wanted.y);
      if (distance >= leastCost) continue;
      let covering = 0;
      for (const other of taken) covering += overlap(trial, other, gap) / (width * height);
      const cost = covering * COVERING + distance;
      if (cost < leastCost) [best, leastCost] = [{ ...trial, covering }, cost];
    }
  }
  return best;
}
