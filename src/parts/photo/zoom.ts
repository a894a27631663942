import { clamp } from '@/domain/photo/edit';
import { fitInside, type Point, type Size } from '@/domain/photo/size';

export interface Movement extends Point {
  scale: number;
}

const MAX_ZOOM = 5;
export const WHOLE_PHOTO: Movement = { x: 0, y: 0, scale: 1 };

/**
 * Scales a view about `focus`, measured from the stage's center, then moves it, but never so far
 * that more of the stage lies empty. `shape` is the photo's width over its height.
 */
export function zoomed(
  view: Movement,
  by: Movement,
  focus: Point,
  stage: Size,
  shape: number,
): Movement {
  const photo = fitInside({ width: shape, height: 1 }, stage);
  const scale = clamp(view.scale * by.scale, 1, MAX_ZOOM);
  const along = (axis: keyof Point, edge: keyof Size): number => {
    const reach = Math.max(0, photo[edge] * scale - stage[edge]) / 2;
    const offset = focus[axis] + ((view[axis] - focus[axis]) * scale) / view.scale + by[axis];
    return clamp(offset, -reach, reach);
  };
  return { x: along('x', 'width'), y: along('y', 'height'), scale };
}
