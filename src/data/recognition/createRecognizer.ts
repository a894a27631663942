import pLimit from 'p-limit';

import { analyze } from '@/domain/recognition/analysis';
import { cutOut, findOutline } from '@/domain/recognition/cutOut';
import type { RunNetwork } from '@/domain/recognition/network';
import type { Pixels } from '@/domain/recognition/pixels';

import type { Recognizer } from '../ports/recognizer';

/** What a platform supplies. All else is the same code on a phone, in a browser and in Node. */
export interface RecognizerParts {
  loadNetwork: () => Promise<RunNetwork>;
  /** Shrinks a larger picture to `longEdge`. Rejects if the bytes are no picture. */
  decode: (jpeg: Uint8Array, longEdge: number) => Promise<Pixels>;
  encode: (pixels: Pixels, quality: number) => Promise<Uint8Array>;
  pause: () => Promise<void>;
}

/** Fills a phone's width; the mask holds no finer detail. */
const CUT_OUT_EDGE = 1000;
/** High, because the cut-out is encoded again when it is stored. */
const CUT_OUT_QUALITY = 0.95;

export function createRecognizer({
  loadNetwork,
  decode,
  encode,
  pause,
}: RecognizerParts): Recognizer {
  let network: RunNetwork | undefined;
  // The interpreter has one input buffer.
  const inTurn = pLimit(1);

  function withPhoto<T>(thumb: Uint8Array, work: (photo: Pixels, run: RunNetwork) => Promise<T>) {
    return inTurn(async () => {
      const photo = await decode(thumb, CUT_OUT_EDGE).catch(() => null);
      if (photo === null) return null;
      network ??= await loadNetwork();
      return work(photo, network);
    });
  }

  return {
    analyze: (thumb) => withPhoto(thumb, analyze),
    canCutOut: async (thumb) => Boolean(await withPhoto(thumb, findOutline)),
    async cutOut({ thumb, full }) {
      const outline = await withPhoto(thumb, findOutline);
      if (!outline) return null;
      return encode(
        await cutOut(await decode(full, CUT_OUT_EDGE), outline, pause),
        CUT_OUT_QUALITY,
      );
    },
  };
}
