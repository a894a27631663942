import type { Item } from '../item/item';
import { inDressingOrder } from '../outfit/collage';
import { flatLay, homeOf } from './flatLay';
import { freePlace } from './freePlace';
import { outlineOf } from './outline';
import { CANVAS, withinCanvas, type Arrangement, type Piece } from './pose';

const INSIDE_MARGINS = {
  x: CANVAS.width / 2,
  y: CANVAS.height / 2,
  width: CANVAS.width * 0.9,
  height: CANVAS.height * 0.9,
};

/**
 * Every item on the canvas, from back to front. What the user arranged stays put, and any other
 * piece takes the emptiest place. The order of `items` changes nothing.
 */
export function layOut(items: readonly Item[], arrangement: Arrangement = {}): Piece[] {
  const ordered = inDressingOrder([...items].sort((a, b) => (a.id < b.id ? -1 : 1)));
  const isArranged = ({ id }: Item): boolean => Object.hasOwn(arrangement, id);
  const pieces = ordered
    .filter(isArranged)
    .sort((a, b) => arrangement[a.id]!.level - arrangement[b.id]!.level)
    .map((item) => ({ item, pose: withinCanvas(arrangement[item.id]!) }));
  if (pieces.length === items.length) return pieces;
  const automatic = flatLay(ordered);
  if (pieces.length === 0) return automatic;
  for (const piece of automatic.filter(({ item }) => !isArranged(item))) {
    const { item, pose } = piece;
    const { x, y } = freePlace(
      outlineOf(piece),
      pieces.map(outlineOf),
      INSIDE_MARGINS,
      homeOf(item),
    );
    pieces.push({ item, pose: withinCanvas({ ...pose, x, y }) });
  }
  return pieces;
}
