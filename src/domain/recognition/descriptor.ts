import { LOOK_LENGTH, SHAPE_LENGTH, type Reading } from './network';

/**
 * A garment as two unit vectors in signed bytes: its look (color, print and cut), which finds
 * look-alikes, then its shape, which ignores color and tells what kind of thing it is.
 */
export type Descriptor = Int8Array;

export const DESCRIPTOR_LENGTH = LOOK_LENGTH + SHAPE_LENGTH;
/** No component of these unit vectors comes near a half, so a byte need cover no more. */
const SCALE = 254;

export function describe(readings: readonly Pick<Reading, 'look' | 'shape'>[]): Descriptor {
  const look = meanDirection(readings.map((reading) => reading.look));
  const shape = meanDirection(readings.map((reading) => centered(reading.shape)));
  return Int8Array.from([...look, ...shape], (value) =>
    Math.max(-127, Math.min(127, Math.round(value * SCALE))),
  );
}

/** The cosine between two looks: 1 for the same photo, about 0 for unrelated garments. */
export function lookSimilarity(a: Descriptor, b: Descriptor): number {
  return cosine(a, b, 0, LOOK_LENGTH);
}

export function shapeSimilarity(a: Descriptor, b: Descriptor): number {
  return cosine(a, b, LOOK_LENGTH, DESCRIPTOR_LENGTH);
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

function cosine(a: Descriptor, b: Descriptor, start: number, end: number): number {
  let sum = 0;
  for (let at = start; at < end; at++) sum += a[at]! * b[at]!;
  return sum / SCALE ** 2;
}

/** Shape features are never negative, which would make every pair look alike. */
function centered(vector: Float32Array): Float32Array {
  const mean = vector.reduce((sum, value) => sum + value) / vector.length;
  return vector.map((value) => value - mean);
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
