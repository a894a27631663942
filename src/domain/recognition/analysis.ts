import type { Category, Color } from '../item/choices';
import { describe, type Descriptor } from './descriptor';
import { closeUp, maskOverPhoto, viewOf, wholePhoto, type Framing } from './framing';
import { readOutput, type Odds, type Reading, type RunNetwork } from './network';
import { shrink, type Pixels, type Plane } from './pixels';

/** The long edge at which training held its photos. */
const WORKING_EDGE = 176;
/** At these odds for one category, a third look is not worth its time. */
const SETTLED_ODDS = 0.7;

export interface Analysis {
  categories: Odds<Category>;
  colors: Odds<Color>;
  descriptor: Descriptor;
}

export interface Inspection {
  /** The photo at the size that the masks have. */
  photo: Pixels;
  readings: Reading[];
  /** One for each reading, laid over the photo when asked for. */
  masks: () => Plane[];
}

/**
 * Looks at the whole photo to find the garment and its way up, then close and upright, and close
 * once more unless two readings are enough.
 */
export async function inspect(
  original: Pixels,
  run: RunNetwork,
  areEnough?: (readings: Reading[]) => boolean,
): Promise<Inspection> {
  const photo = shrink(original, WORKING_EDGE);
  const read = async (framing: Framing) => ({
    framing,
    ...readOutput(await run(viewOf(photo, framing))),
  });
  const whole = await read(wholePhoto(photo));
  const found = maskOverPhoto(whole.mask, whole.framing, photo);
  const readings = [
    whole,
    await read({ ...closeUp(found, 1.05), turns: whole.turns, mirrored: true }),
  ];
  if (!areEnough?.(readings)) {
    readings.push(await read({ ...closeUp(found, 1.18), turns: whole.turns }));
  }
  const masks = () => readings.map(({ mask, framing }) => maskOverPhoto(mask, framing, photo));
  return { photo, readings, masks };
}

/** The whole photo counts only if it was upright. */
function uprightOf(readings: Reading[]): Reading[] {
  return readings[0]?.turns === 0 ? readings : readings.slice(1);
}

function categoriesOf(readings: Reading[]): Odds<Category> {
  return meanOdds(uprightOf(readings).map((reading) => reading.categories));
}

function areSettled(readings: Reading[]): boolean {
  return Object.values(categoriesOf(readings)).some((odds) => odds >= SETTLED_ODDS);
}

export async function analyze(photo: Pixels, run: RunNetwork): Promise<Analysis> {
  const { readings } = await inspect(photo, run, areSettled);
  const categories = categoriesOf(readings);
  const colors = meanOdds(readings.map((reading) => reading.colors));
  return { categories, colors, descriptor: describe(uprightOf(readings), categories, colors) };
}

function meanOdds<Name extends string>(all: Odds<Name>[]): Odds<Name> {
  const mean: Odds<Name> = {};
  for (const odds of all) {
    for (const name in odds) mean[name] = (mean[name] ?? 0) + (odds[name] ?? 0) / all.length;
  }
  return mean;
}
