// What fingers, keys and buttons do to the pieces. Points are in the canvas's units.
import { isCutOut } from '../item/item';
import type { Point } from '../photo/size';
import { outlineOf, overlap } from './outline';
import { TILE_HEIGHT, withinCanvas, type Piece, type Pose } from './pose';

const DEGREES = 180 / Math.PI;
/** A piece turned by hand to within this many degrees of upright stands upright. */
const SNAP = 3;

function turned({ x, y }: Point, degrees: number): Point {
  const [sin, cos] = [Math.sin(degrees / DEGREES), Math.cos(degrees / DEGREES)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

const between = (from: Point, to: Point): Point => ({ x: to.x - from.x, y: to.y - from.y });

/**
 * The piece that a touch means. Cut-outs are clear at their corners, so a touch there goes to a
 * piece behind, and only failing that to the nearest one whose tile it is on.
 */
export function pieceAt(pieces: readonly Piece[], point: Point): Piece | undefined {
  let nearest: { piece: Piece; distance: number } | undefined;
  for (const piece of [...pieces].reverse()) {
    const { x, y } = turned(between(piece.pose, point), -piece.pose.turn);
    const reach = piece.pose.size / 2;
    if (Math.abs(x) > reach || Math.abs(y) > reach * TILE_HEIGHT) continue;
    const { width, height } = outlineOf(piece);
    const distance = Math.hypot((2 * x) / width, (2 * y) / height);
    if (distance <= 0.9 || !isCutOut(piece.item)) return piece;
    if (!nearest || distance < nearest.distance) nearest = { piece, distance };
  }
  return nearest?.piece;
}

/** The corner by which a piece is sized and turned with one finger. */
export function cornerOf(piece: Piece): Point {
  const { x, y, width, height } = outlineOf(piece);
  const corner = turned({ x: width / 2, y: height / 2 }, piece.pose.turn);
  return { x: x + corner.x, y: y + corner.y };
}

/** A pose after the fingers on it went `from` some points `to` others. Two also size and turn it. */
export function followed(pose: Pose, from: readonly Point[], to: readonly Point[]): Pose {
  const [[start, secondStart], [end, secondEnd]] = [from, to];
  if (!start || !end) return pose;
  if (!secondStart || !secondEnd) {
    return withinCanvas({ ...pose, x: pose.x + end.x - start.x, y: pose.y + end.y - start.y });
  }
  const [before, after] = [between(start, secondStart), between(end, secondEnd)];
  const stretch = Math.hypot(after.x, after.y) / Math.max(1, Math.hypot(before.x, before.y));
  const twist = (Math.atan2(after.y, after.x) - Math.atan2(before.y, before.x)) * DEGREES;
  const { size, turn } = withinCanvas({
    ...pose,
    size: pose.size * stretch,
    turn: pose.turn + twist,
  });
  const offset = turned(between(start, pose), twist);
  return withinCanvas({
    x: end.x + (offset.x * size) / pose.size,
    y: end.y + (offset.y * size) / pose.size,
    size,
    turn: Math.abs(turn) < SNAP ? 0 : turn,
  });
}

export function withPose(pieces: readonly Piece[], id: string, pose: Pose): Piece[] {
  return pieces.map((piece) =>
    piece.item.id === id ? { ...piece, pose: withinCanvas(pose) } : piece,
  );
}

/** Moves a piece past the next one that it touches, since passing any other would show nothing. */
function restacked(pieces: readonly Piece[], piece: Piece): Piece[] {
  const from = pieces.indexOf(piece);
  const next = pieces.findIndex(
    (other, index) => index > from && overlap(outlineOf(other), outlineOf(piece)) > 0,
  );
  const others = pieces.filter((other) => other !== piece);
  others.splice(next < 0 ? others.length : next, 0, piece);
  return others;
}

const STRIDE = 20;
const GROWTH = 1.1;
const TWIST = 5;

const POSE_STEPS = {
  left: ({ x }) => ({ x: x - STRIDE }),
  right: ({ x }) => ({ x: x + STRIDE }),
  up: ({ y }) => ({ y: y - STRIDE }),
  down: ({ y }) => ({ y: y + STRIDE }),
  smaller: ({ size }) => ({ size: size / GROWTH }),
  larger: ({ size }) => ({ size: size * GROWTH }),
  'turn-left': ({ turn }) => ({ turn: (Math.ceil(turn / TWIST) - 1) * TWIST }),
  'turn-right': ({ turn }) => ({ turn: (Math.floor(turn / TWIST) + 1) * TWIST }),
} satisfies Record<string, (pose: Pose) => Partial<Pose>>;

/** What one press of a key or button does. */
export type Step = keyof typeof POSE_STEPS | 'backward' | 'forward';

export function stepped(pieces: readonly Piece[], id: string, step: Step): readonly Piece[] {
  const piece = pieces.find(({ item }) => item.id === id);
  if (!piece) return pieces;
  if (step === 'forward') return restacked(pieces, piece);
  if (step === 'backward') return restacked([...pieces].reverse(), piece).reverse();
  return withPose(pieces, id, { ...piece.pose, ...POSE_STEPS[step](piece.pose) });
}
