import { buf as crc32 } from 'crc-32';
import pLimit from 'p-limit';

import type { Recognizer } from '@/data/ports/recognizer';
import { describeSomePhotos } from '@/data/recognition/describePhotos';
import { readExamples } from '@/data/recognition/reads';
import type { Store } from '@/data/store';
import type { PreparedPhoto } from '@/domain/photo/photo';
import type { Analysis } from '@/domain/recognition/analysis';
import { guess, type Recognition } from '@/domain/recognition/guess';

import { onReset } from './reset';

/** Loaded on first use, so that a launch pays nothing for the runtime. */
export async function loadRecognizer(): Promise<Recognizer> {
  return (await import('@/device/recognizer')).recognizer;
}

/** Each holds a mask of about 40 KB. */
const MOST_REMEMBERED = 250;
const analyses = new Map<string, Promise<Analysis | null>>();
onReset(() => analyses.clear());

/** One analysis serves a photo's guess, descriptor and cut-out, before and after it has an id. */
export function analyze(thumb: Uint8Array): Promise<Analysis | null> {
  const key = `${thumb.length} ${crc32(thumb)}`;
  const known = analyses.get(key);
  if (known) return known;
  const analysis = loadRecognizer().then((recognizer) => recognizer.analyze(thumb));
  analyses.set(key, analysis);
  analysis.catch(() => analyses.delete(key));
  if (analyses.size > MOST_REMEMBERED) analyses.delete(analyses.keys().next().value!);
  return analysis;
}

/** Null if the photo is unreadable or the model cannot run: nothing may depend on a guess. */
export async function recognize(store: Store, thumb: Uint8Array): Promise<Recognition | null> {
  try {
    const [analysis, examples] = await Promise.all([analyze(thumb), store.read(readExamples)]);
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
  return onePassAtATime(async () => {
    try {
      while (await describeSomePhotos(store, { analyze }));
    } catch (error) {
      // Descriptors are derived, so nothing is lost. The next change or launch tries again.
      console.warn('Photos could not be described.', error);
    }
  });
}
