import type { PreparedPhoto } from '@/domain/photo/photo';
import type { Descriptor } from '@/domain/recognition/descriptor';
import { fieldGuesses } from '@/domain/recognition/fieldGuesses';
import type { FormValues } from '@/parts/fields/formValues';
import { withGuesses, type GuessedValues } from '@/parts/fields/guessedValues';
import { recognizePhoto } from '@/state/recognition';
import { useRecognition } from '@/state/useRecognition';
import { useStore } from '@/state/useStore';

/** Covers the runtime's first load on a slow device. After it, the form asks for a category. */
const PATIENCE_MS = 8000;

interface Guesses extends GuessedValues {
  descriptor: Descriptor | undefined;
  valuesToSave: (photo: PreparedPhoto | null) => Promise<FormValues>;
}

export function useGuesses(own: FormValues, photo: PreparedPhoto | null): Guesses {
  const store = useStore();
  const recognition = useRecognition(photo);
  const shown = withGuesses(own, fieldGuesses(recognition?.guess));
  return {
    ...shown,
    descriptor: recognition?.descriptor,
    // A form that can be saved never waits. One without a category would be refused, so a guess
    // that is on its way is worth more to it than an error.
    async valuesToSave(latest) {
      if (own.category !== null || latest === null) return shown.values;
      const tooLate = new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null));
      const late = await Promise.race([recognizePhoto(store, latest), tooLate]);
      return withGuesses(own, fieldGuesses(late?.guess)).values;
    },
  };
}
