import type { Recognizer } from '@/data/ports/recognizer';
import { readExamples } from '@/data/recognition/reads';
import type { Store } from '@/data/store';
import type { Descriptor } from '@/domain/recognition/descriptor';
import { guess, type Guess } from '@/domain/recognition/guess';

/** Loaded on first use, so that a launch pays nothing for the runtime. */
export async function loadRecognizer(): Promise<Recognizer> {
  return (await import('@/device/recognizer')).recognizer;
}

export interface Recognition {
  guess: Guess;
  descriptor: Descriptor;
}

/** Null if the photo is unreadable or the model cannot run: nothing may depend on a guess. */
export async function recognizePhoto(store: Store, thumb: Uint8Array): Promise<Recognition | null> {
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

export async function guessPhoto(store: Store, thumb: Uint8Array): Promise<Guess | null> {
  return (await recognizePhoto(store, thumb))?.guess ?? null;
}
