import { describe, type Descriptor } from '@/domain/recognition/descriptor';
import { KIND_LABELS } from '@/domain/recognition/labels';
import {
  LOOK_LENGTH,
  MASK_SIDE,
  OUTPUT_LENGTH,
  SHAPE_LENGTH,
  type Reading,
} from '@/domain/recognition/network';

export type Said = Partial<Pick<Reading, 'kinds' | 'area' | 'doubt'>>;

/** The model's output, by default for a t-shirt in the middle of the photo. */
export function anOutput(said: Said = {}): Float32Array<ArrayBuffer> {
  const { kinds = { 't-shirt': 1 }, area = 0.25, doubt = 0 } = said;
  const output = new Float32Array(OUTPUT_LENGTH);
  output.set(KIND_LABELS.map((kind) => kinds[kind] ?? 0));
  const measures = [area, doubt, 0.25, 0.25, 0.5, 0.5];
  output.set(measures, OUTPUT_LENGTH - MASK_SIDE ** 2 - measures.length);
  return output;
}

/** Descriptors of one family are alike, the more so the closer their variations. Families are not. */
export function aDescriptor(family: number, variation = 0): Descriptor {
  const wave = (length: number) =>
    Float32Array.from({ length }, (_, at) =>
      Math.sin((2 * Math.PI * family * at) / length + variation),
    );
  return describe({ look: wave(LOOK_LENGTH), shape: wave(SHAPE_LENGTH) }, {}, {});
}
