import { useState } from 'react';

import type { PreparedPhoto } from '@/domain/photo/photo';
import type { Descriptor } from '@/domain/recognition/descriptor';
import type { Guess } from '@/domain/recognition/guess';
import type { FormValues } from '@/parts/fields/formValues';
import { recognizePhoto } from '@/state/recognition';
import { useRecognition } from '@/state/useRecognition';
import { useStore } from '@/state/useStore';

/** Covers the runtime's first load on a slow device. After it, the form asks for a category. */
const PATIENCE_MS = 8000;

/** `category` and `color` are the guesses that are on show. */
interface Guesses extends Partial<Guess> {
  /** The user's values, with guesses in the gaps. */
  values: FormValues;
  descriptor: Descriptor | undefined;
  /** Clearing the color is a choice too, which no guess may replace. */
  dismissColor: () => void;
  valuesToSave: (photo: PreparedPhoto | null) => Promise<FormValues>;
}

/** Guesses are never written into the user's values, so they cannot overwrite a choice. */
export function useGuesses(own: FormValues, photo: PreparedPhoto | null): Guesses {
  const store = useStore();
  const recognition = useRecognition(photo);
  const [isColorDismissed, setColorDismissed] = useState(false);

  const inGaps = (guess: Guess | undefined): Partial<Guess> => ({
    category: own.category === null ? guess?.category : undefined,
    color: own.color === null && !isColorDismissed ? guess?.color : undefined,
  });
  const filled = ({ category, color }: Partial<Guess>): FormValues => ({
    ...own,
    category: category?.choices[0] ?? own.category,
    color: color?.choices[0] ?? own.color,
  });
  const shown = inGaps(recognition?.guess);

  return {
    ...shown,
    values: filled(shown),
    descriptor: recognition?.descriptor,
    dismissColor: () => setColorDismissed(true),
    // A form that can be saved never waits. One without a category would be refused, so a guess
    // that is on its way is worth more to it than an error.
    async valuesToSave(latest) {
      if (own.category !== null || latest === null) return filled(shown);
      const tooLate = new Promise<null>((resolve) => setTimeout(resolve, PATIENCE_MS, null));
      return filled(inGaps((await Promise.race([recognizePhoto(store, latest), tooLate]))?.guess));
    },
  };
}
