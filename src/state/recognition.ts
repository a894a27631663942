import pLimit from 'p-limit';

import type { Recognizer } from '@/data/ports/recognizer';
import { describeSomePhotos } from '@/data/recognition/describePhotos';
import { readExamples } from '@/data/recognition/reads';
import type { Store } from '@/data/store';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { guess, type Recognition } from '@/domain/recognition/guess';

/** Loaded on first use, so that a launch pays nothing for the runtime. */
export async function loadRecognizer(): Promise<Recognizer> {
  return (await import('@/device/recognizer')).recognizer;
}

/** Null if the photo is unreadable or the model cannot run: nothing may depend on a guess. */
export async function recognize(store: Store, thumb: Uint8Array): Promise<Recognition | null> {
  try {
    const [analysis, examples] = await Promise.all([
      loadRecognizer().then((recognizer) => recognizer.analyze(thumb)),
      store.read(readExamples),
    ]);
    return analysis && { guess: guess(analysis, examples), descriptor: analysis.descriptor };
  } catch (error) {
    console.warn('The photo could not be analyzed.', error);
    return null;
  }
}

const recognized = new WeakMap<PreparedPhoto, Promise<Recognition | null>>();

/** Analyzes a photo once, however many ask. */
export function recognizePhoto(store: Store, photo: PreparedPhoto): Promise<Recognition | null> {
  const recognition = recognized.get(photo) ?? recognize(store, photo.thumb);
  recognized.set(photo, recognition);
  return recognition;
}

const onePassAtATime = pLimit(1);

/** Describes every photo that lacks a descriptor. The runtime loads only if there is one. */
export function describePhotos(store: Store): Promise<void> {
  const analyze: Recognizer['analyze'] = async (thumb) => (await loadRecognizer()).analyze(thumb);
  return onePassAtATime(async () => {
    try {
      while (await describeSomePhotos(store, { analyze }));
    } catch (error) {
      // Descriptors are derived, so nothing is lost. The next change or launch tries again.
      console.warn('Photos could not be described.', error);
    }
  });
}
