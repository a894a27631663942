import type { Category, Color } from '../item/choices';
import type { Size } from '../photo/size';
import { describe, type Descriptor } from './descriptor';
import { categoryOfLabel, KIND_LABELS, type KindLabel, type PatternLabel } from './labels';
import { readOutput, VIEW, type Odds, type Outline, type Reading, type RunModel } from './network';
import { channelPicker, type Excerpt, type Pixels } from './pixels';

const CUT_OUT_LIMITS = { smallestArea: 0.02, largestArea: 0.9, doubt: 0.012, leastOdds: 0.5 };

export interface Analysis {
  /** What these lack of 1 is the odds that the photo shows nothing to wear. */
  categories: Odds<Category>;
  colors: Odds<Color>;
  kinds?: Odds<KindLabel>;
  patterns?: Odds<PatternLabel>;
  descriptor: Descriptor;
  /** Missing unless it is good enough to cut along. */
  outline?: Outline;
}

/** The model sees the whole photo, stretched to a square. */
export function viewOf({ width, height }: Size): Excerpt {
  return { from: { x: 0, y: 0, width, height }, to: VIEW };
}

/** `photo` is the size before stretching, which tells a long dress from a short top. */
export async function analyze(view: Pixels, photo: Size, run: RunModel): Promise<Analysis> {
  const output = await run(
    view,
    Float32Array.of(...channelPicker(view), photo.width / photo.height),
  );
  const reading = readOutput(new Float32Array(output));
  const { kinds, colors, patterns } = reading;
  const categories: Odds<Category> = {};
  for (const kind of KIND_LABELS) {
    const category = categoryOfLabel(kind);
    categories[category] = (categories[category] ?? 0) + (kinds[kind] ?? 0);
  }
  return {
    categories,
    colors,
    kinds,
    patterns,
    descriptor: describe(reading, categories, colors),
    ...(canCutAlong(reading) && { outline: reading.outline }),
  };
}

export function totalOdds(odds: Odds<string>): number {
  return Object.values(odds).reduce<number>((sum, value = 0) => sum + value, 0);
}

function canCutAlong({ area, doubt, kinds }: Reading): boolean {
  return (
    area >= CUT_OUT_LIMITS.smallestArea &&
    area <= CUT_OUT_LIMITS.largestArea &&
    doubt <= CUT_OUT_LIMITS.doubt &&
    totalOdds(kinds) >= CUT_OUT_LIMITS.leastOdds
  );
}
