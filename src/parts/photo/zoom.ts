import { clamp } from '@/domain/photoEdit';
import type { Size } from '@/domain/photoSize';

import type { Movement, Point } from './gestures';

const MAX_ZOOM = 5;
export const WHOLE_PHOTO: Movement = { x: 0, y: 0, scale: 1 };

/**
 * Scales a view about `focus`, measured from the stage's center, then moves it. The photo's frame
 * keeps covering the stage.
 */
export function zoomed(view: Movement, by: Movement, focus: Point, stage: Size): Movement {
  const scale = clamp(view.scale * by.scale, 1, MAX_ZOOM);
  const along = (axis: keyof Point, edge: number): number => {
    const reach = (edge * (scale - 1)) / 2;
    const offset = focus[axis] + ((view[axis] - focus[axis]) * scale) / view.scale + by[axis];
    return clamp(offset, -reach, reach);
  };
  return { x: along('x', stage.width), y: along('y', stage.height), scale };
}
