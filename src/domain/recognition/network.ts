import { COLORS, type Category, type Color } from '../item/choices';
import type { Plane } from './pixels';

/** Runs assets/model/garments.tflite on one view. training/export.py defines both layouts. */
export type RunNetwork = (view: Float32Array<ArrayBuffer>) => Promise<Float32Array>;

/** The start of the model file's SHA-256. Descriptors made by another model are rebuilt. */
export const MODEL_ID = '7efaf2c6';

export const VIEW_SIDE = 128;
export const MASK_SIDE = 64;
export const LOOK_LENGTH = 128;
export const SHAPE_LENGTH = 192;
const TURNS = 4;

/** The network tells 18 kinds apart (t-shirt, polo, skirt ...). These are their categories. */
const CATEGORY_OF_KIND: readonly Category[] = [
  ...Array<Category>(8).fill('top'),
  ...Array<Category>(3).fill('bottom'),
  'dress',
  'outerwear',
  'outerwear',
  'shoes',
  'accessory',
  'other',
  'other',
];

export const OUTPUT_LENGTH =
  CATEGORY_OF_KIND.length + TURNS + COLORS.length + LOOK_LENGTH + SHAPE_LENGTH + MASK_SIDE ** 2;

/** Probabilities that add up to 1. A missing name has none. */
export type Odds<Name extends string> = Partial<Record<Name, number>>;

/** What the network makes of one view. */
export interface Reading {
  categories: Odds<Category>;
  colors: Odds<Color>;
  /** The quarter turns by which the garment lies in the view. */
  turns: number;
  look: Float32Array;
  shape: Float32Array;
  /** Log odds that each pixel of the view is garment. */
  mask: Plane;
}

export function readOutput(output: Float32Array): Reading {
  if (output.length !== OUTPUT_LENGTH) {
    throw new Error(`The model gave ${output.length} numbers instead of ${OUTPUT_LENGTH}.`);
  }
  let offset = 0;
  const take = (length: number) => output.slice(offset, (offset += length));
  const categories = softmaxByName(take(CATEGORY_OF_KIND.length), CATEGORY_OF_KIND);
  const turns = take(TURNS);
  return {
    categories,
    turns: Math.max(0, turns.indexOf(Math.max(...turns))),
    colors: softmaxByName(take(COLORS.length), COLORS),
    look: take(LOOK_LENGTH),
    shape: take(SHAPE_LENGTH),
    mask: { width: MASK_SIDE, height: MASK_SIDE, values: take(MASK_SIDE ** 2) },
  };
}

function softmaxByName<Name extends string>(
  logits: Float32Array,
  names: readonly Name[],
): Odds<Name> {
  const highest = Math.max(...logits);
  const weights = logits.map((logit) => Math.exp(logit - highest));
  const total = weights.reduce((sum, weight) => sum + weight);
  const odds: Odds<Name> = {};
  names.forEach((name, index) => {
    odds[name] = (odds[name] ?? 0) + weights[index]! / total;
  });
  return odds;
}
