import pLimit from 'p-limit';

import type { Size } from '@/domain/photo/size';
import { analyze, viewOf } from '@/domain/recognition/analysis';
import { cutOut, place, PLAIN_TILE, TRANSPARENT, type Backdrop } from '@/domain/recognition/cutOut';
import type { ModelName, Outline, RunModel } from '@/domain/recognition/network';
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
  encode: (pixels: Pixels, format: 'jpeg' | 'png', quality: number) => Promise<Uint8Array>;
}

/** High, because a cut-out is encoded again when it is stored. */
const CUT_OUT_QUALITY = 0.95;

export function createRecognizer({ loadModel, decode, encode }: RecognizerParts): Recognizer {
  const models: Partial<Record<ModelName, RunModel>> = {};
  const model = async (name: ModelName) => (models[name] ??= await loadModel(name));
  // An interpreter has one input buffer.
  const inTurn = pLimit(1);

  const analyzeThumb = (thumb: Uint8Array) =>
    inTurn(async () => {
      const view = await decode(thumb, viewOf).catch(() => null);
      return view && analyze(view.pixels, view.excerpt.from, await model('garments'));
    });

  const tileOf = (full: Uint8Array, outline: Outline, backdrop: Backdrop) =>
    inTurn(async () => {
      const { pixels, excerpt } = await decode(full, (size) => place(outline.box, size));
      return cutOut(pixels, excerpt, outline, backdrop, await model('cutter'));
    });

  return {
    analyze: analyzeThumb,
    canCutOut: async (thumb) => (await analyzeThumb(thumb))?.outline !== undefined,
    async cutOut({ thumb, full }) {
      const outline = (await analyzeThumb(thumb))?.outline;
      if (!outline) return null;
      return encode(await tileOf(full, outline, PLAIN_TILE), 'jpeg', CUT_OUT_QUALITY);
    },
    liftOut: async (full, outline) => encode(await tileOf(full, outline, TRANSPARENT), 'png', 1),
  };
}
