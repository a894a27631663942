import type { Category, Color } from '../item/choices';
import { best } from '../lists';
import { COLOR_LABELS, LABELLED_CATEGORIES } from './labels';
import { LOOK_LENGTH, SHAPE_LENGTH, type Odds, type Reading } from './network';

/**
 * A garment as two unit vectors in signed bytes: its likeness, which finds look-alikes, then its
 * shape, which tells what kind of thing it is.
 */
export type Descriptor = Int8Array;

/** The network's look alone finds the same garment, but ranks gray pants next to a gray shirt. */
const LIKENESS_SHARES = { look: 0.55, category: 0.3, color: 0.15 };
export const LIKENESS_LENGTH = LOOK_LENGTH + LABELLED_CATEGORIES.length + COLOR_LABELS.length;
/** A byte covers 0.55, which a certain category reaches and hardly any other component does. */
const SCALE = 230;

export function describe(
  { look, shape }: Pick<Reading, 'look' | 'shape'>,
  categories: Odds<Category>,
  colors: Odds<Color>,
): Descriptor {
  const components = [
    ...unit(look).map((value) => value * Math.sqrt(LIKENESS_SHARES.look)),
    ...LABELLED_CATEGORIES.map((name) =>
      Math.sqrt((categories[name] ?? 0) * LIKENESS_SHARES.category),
    ),
    ...COLOR_LABELS.map((name) => Math.sqrt((colors[name] ?? 0) * LIKENESS_SHARES.color)),
    ...unit(shape),
  ];
  return Int8Array.from(components, (value) =>
    Math.max(-127, Math.min(127, Math.round(value * SCALE))),
  );
}

/** A cosine: 1 for the same photo, about 0.2 for unrelated garments. */
export function lookSimilarity(a: Descriptor, b: Descriptor): number {
  let sum = 0;
  for (let at = 0; at < LIKENESS_LENGTH; at++) sum += a[at]! * b[at]!;
  return sum / SCALE ** 2;
}

/** The cosine between a garment's shape and the mean shape of a group. */
export function shapeAffinity(garment: Descriptor, group: readonly Descriptor[]): number {
  const total = new Float32Array(SHAPE_LENGTH);
  for (const member of group) {
    for (let at = 0; at < SHAPE_LENGTH; at++) total[at]! += member[LIKENESS_LENGTH + at]!;
  }
  return (
    unit(total).reduce((sum, value, at) => sum + value * garment[LIKENESS_LENGTH + at]!, 0) / SCALE
  );
}

/** The candidates that look most like `wanted`, closest first. */
export function closest<Candidate extends { descriptor: Descriptor }>(
  wanted: Descriptor,
  candidates: Iterable<Candidate>,
  count: number,
): (Candidate & { similarity: number })[] {
  const similarityOf = ({ descriptor }: Candidate): number => lookSimilarity(wanted, descriptor);
  return best(candidates, count, similarityOf).map((one) => ({
    ...one,
    similarity: similarityOf(one),
  }));
}

function unit(vector: Float32Array): Float32Array {
  const length = Math.hypot(...vector) || 1;
  return vector.map((value) => value / length);
}
