import { describe, type Descriptor } from '@/domain/recognition/descriptor';
import {
  LOOK_LENGTH,
  MASK_SIDE,
  OUTPUT_LENGTH,
  SHAPE_LENGTH,
  VIEW_SIDE,
} from '@/domain/recognition/network';
import type { Pixels } from '@/domain/recognition/pixels';

export type Rgb = readonly [number, number, number];

export function paint(
  width: number,
  height: number,
  colorAt: (x: number, y: number) => Rgb,
): Pixels {
  const data = new Uint8Array(width * height * 4);
  for (let at = 0; at < width * height; at++) {
    data.set([...colorAt(at % width, Math.floor(at / width)), 255], at * 4);
  }
  return { width, height, data };
}

/** Stands in for the model: whatever is red is a t-shirt, with the given log odds. */
export function seeRed(view: Float32Array, certainty = 9): Float32Array<ArrayBuffer> {
  const output = new Float32Array(OUTPUT_LENGTH);
  output[0] = 9;
  const maskStart = OUTPUT_LENGTH - MASK_SIDE ** 2;
  const redness = (at: number) => (view[at * 3]! - view[at * 3 + 2]! > 1 ? 0.25 : -0.25);
  for (let at = 0; at < MASK_SIDE ** 2; at++) {
    const first = Math.floor(at / MASK_SIDE) * 2 * VIEW_SIDE + (at % MASK_SIDE) * 2;
    const block = [first, first + 1, first + VIEW_SIDE, first + VIEW_SIDE + 1];
    output[maskStart + at] = certainty * block.reduce((sum, pixel) => sum + redness(pixel), 0);
  }
  return output;
}

/** Descriptors of one family are alike, the more so the closer their variations. Families are not. */
export function aDescriptor(family: number, variation = 0): Descriptor {
  const wave = (length: number) =>
    Float32Array.from({ length }, (_, at) =>
      Math.sin((2 * Math.PI * family * at) / length + variation),
    );
  return describe([{ look: wave(LOOK_LENGTH), shape: wave(SHAPE_LENGTH) }], {}, {});
}
