import { readExamples } from '@/data/recognition/reads';
import type { Store } from '@/data/store';
import type { Examine } from '@/data/tidy/examine';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { fieldGuesses } from '@/domain/recognition/fieldGuesses';
import { guess, type Example } from '@/domain/recognition/guess';
import { sureDetails } from '@/domain/tidy/proposal';
import { cutOutPhoto } from '@/state/cutOuts';
import { analyze } from '@/state/recognition';

async function cutOutIfReadable(store: Store, photoId: string): Promise<PreparedPhoto | null> {
  try {
    return await cutOutPhoto(store, photoId);
  } catch (error) {
    const full = await store.photos.read(photoId, 'full').catch(() => null);
    if (full && (await analyze(full))) throw error;
    return null;
  }
}

/** It passes over a lost or damaged photo, and rejects if the model cannot run. */
export function examinerFor(store: Store): Examine {
  let examples: Example[] | undefined;
  return async (photoId, { cutsOut }) => {
    const thumb = await store.photos.read(photoId, 'thumb').catch(() => null);
    const analysis = thumb && (await analyze(thumb));
    if (!analysis) return { cutOut: null, details: {} };
    examples ??= await store.read(readExamples);
    return {
      cutOut: cutsOut ? await cutOutIfReadable(store, photoId) : null,
      details: sureDetails(fieldGuesses(guess(analysis, examples))),
    };
  };
}
