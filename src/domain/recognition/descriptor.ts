import { LOOK_LENGTH, SHAPE_LENGTH, type Reading } from './network';

/**
 * A garment as two unit vectors in signed bytes: its look (color, print and cut), which finds
 * look-alikes, then its shape, which ignores color and tells what kind of thing it is.
 */
export type Descriptor = Int8Array;

/** No component of these unit vectors comes near a half, so a byte need cover no more. */
const SCALE = 254;

export function describe(readings: readonly Pick<Reading, 'look' | 'shape'>[]): Descriptor {
  const look = meanDirection(readings.map((reading) => reading.look));
  const shape = meanDirection(readings.map((reading) => reading.shape));
  return Int8Array.from([...look, ...shape], (value) =>
    Math.max(-127, Math.min(127, Math.round(value * SCALE))),
  );
}

/** The cosine between two looks: 1 for the same photo, about 0 for unrelated garments. */
export function lookSimilarity(a: Descriptor, b: Descriptor): number {
  let sum = 0;
  for (let at = 0; at < LOOK_LENGTH; at++) sum += a[at]! * b[at]!;
  return sum / SCALE ** 2;
}

/** The cosine between a garment's shape and the mean shape of a group. */
export function shapeAffinity(garment: Descriptor, group: readonly Descriptor[]): number {
  const total = new Float32Array(SHAPE_LENGTH);
  for (const member of group) {
    for (let at = 0; at < SHAPE_LENGTH; at++) total[at]! += member[LOOK_LENGTH + at]!;
  }
  return (
    unit(total).reduce((sum, value, at) => sum + value * garment[LOOK_LENGTH + at]!, 0) / SCALE
  );
}

/** The candidates that look most like `wanted`, closest first. */
export function closest<Candidate extends { descriptor: Descriptor }>(
  wanted: Descriptor,
  candidates: Iterable<Candidate>,
  count: number,
): (Candidate & { similarity: number })[] {
  const best: (Candidate & { similarity: number })[] = [];
  for (const candidate of candidates) {
    const similarity = lookSimilarity(wanted, candidate.descriptor);
    if (similarity <= (best[count - 1]?.similarity ?? -Infinity)) continue;
    best.push({ ...candidate, similarity });
    best.sort((a, b) => b.similarity - a.similarity).splice(count);
  }
  return best;
}

function meanDirection(vectors: Float32Array[]): Float32Array {
  return unit(
    vectors.map(unit).reduce((sum, vector) => sum.map((value, at) => value + vector[at]!)),
  );
}

function unit(vector: Float32Array): Float32Array {
  const length = Math.hypot(...vector) || 1;
  return vector.map((value) => value / length);
}
