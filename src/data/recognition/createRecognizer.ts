import pLimit from 'p-limit';

import type { Size } from '@/domain/photo/size';
import { analyze, viewOf } from '@/domain/recognition/analysis';
import { cutOut, place } from '@/domain/recognition/cutOut';
import type { ModelName, RunModel } from '@/domain/recognition/network';
import type { Excerpt, Pixels } from '@/domain/recognition/pixels';

import type { Recognizer } from '../ports/recognizer';

/** What a platform supplies. All else is the same code on a phone, in a browser and in Node. */
export interface RecognizerParts {
  loadModel: (name: ModelName) => Promise<RunModel>;
  /** Reads the excerpt that is chosen for the photo's size. Rejects if the bytes are no picture. */
  decode: <Chosen extends Excerpt>(
    jpeg: Uint8Array,
    choose: (size: Size) => Chosen,
  ) => Promise<{ pixels: Pixels; excerpt: Chosen }>;
  /** Takes premultiplied RGBA. */
  encodePng: (pixels: Pixels) => Promise<Uint8Array>;
}

export function createRecognizer({ loadModel, decode, encodePng }: RecognizerParts): Recognizer {
  const models: Partial<Record<ModelName, RunModel>> = {};
  const model = async (name: ModelName) => (models[name] ??= await loadModel(name));
  // An interpreter has one input buffer.
  const inTurn = pLimit(1);

  return {
    analyze: (thumb) =>
      inTurn(async () => {
        const view = await decode(thumb, viewOf).catch(() => null);
        return view && analyze(view.pixels, view.excerpt.from, await model('garments'));
      }),
    liftOut: (full, outline) =>
      inTurn(async () => {
        const { pixels, excerpt } = await decode(full, (size) => place(outline.box, size));
        return cutOut(pixels, excerpt, outline, await model('cutter'));
      }).then(encodePng),
  };
}
