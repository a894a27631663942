import type { Color } from '../item/choices';
import type { Rect, Size } from '../photo/size';
import {
  COLOR_LABELS,
  KIND_LABELS,
  PATTERN_LABELS,
  type KindLabel,
  type PatternLabel,
} from './labels';
import type { Pixels } from './pixels';

/** The files in assets/model. network.py and cutter.py in training/ define them. */
export type ModelName = 'garments' | 'cutter';
export type RunModel = (
  pixels: Pixels,
  settings: Float32Array<ArrayBuffer>,
) => Promise<ArrayBuffer>;

/** The start of garments.tflite's SHA-256. Descriptors made by another model are rebuilt. */
export const MODEL_ID = '679dab50';

export const VIEW: Size = { width: 208, height: 208 };
export const MASK_SIDE = 104;
export const LOOK_LENGTH = 128;
export const SHAPE_LENGTH = 96;
const MEASURES = 6;

export const OUTPUT_LENGTH =
  KIND_LABELS.length +
  COLOR_LABELS.length +
  PATTERN_LABELS.length +
  LOOK_LENGTH +
  SHAPE_LENGTH +
  MEASURES +
  MASK_SIDE ** 2;

/** Probabilities. A missing name has none. */
export type Odds<Name extends string> = Partial<Record<Name, number>>;

/** Where the garment lies in a photo. */
export interface Outline {
  /** Log odds that each pixel is garment, in a square stretched over the photo. */
  mask: Float32Array;
  /** In fractions of the photo. */
  box: Rect;
}

/** What the model makes of a photo. */
export interface Reading {
  /** What these lack of 1 is the odds that the photo shows nothing to wear. */
  kinds: Odds<KindLabel>;
  colors: Odds<Color>;
  patterns: Odds<PatternLabel>;
  look: Float32Array;
  shape: Float32Array;
  outline: Outline;
  /** The garment's share of the photo. */
  area: number;
  /** How much of the mask is undecided away from a clean edge, as a share of the garment. */
  doubt: number;
}

export function readOutput(output: Float32Array): Reading {
  if (output.length !== OUTPUT_LENGTH) {
    throw new Error(`The model gave ${output.length} numbers instead of ${OUTPUT_LENGTH}.`);
  }
  let offset = 0;
  const take = (length: number) => output.slice(offset, (offset += length));
  const next = () => output[offset++]!;
  const odds = <Name extends string>(names: readonly Name[]) =>
    Object.fromEntries(names.map((name) => [name, next()])) as Odds<Name>;
  return {
    kinds: odds(KIND_LABELS),
    colors: odds(COLOR_LABELS),
    patterns: odds(PATTERN_LABELS),
    look: take(LOOK_LENGTH),
    shape: take(SHAPE_LENGTH),
    area: next(),
    doubt: next(),
    outline: {
      box: { x: next(), y: next(), width: next(), height: next() },
      mask: take(MASK_SIDE ** 2),
    },
  };
}
