import { kindWithin } from '@/domain/item/kinds';
import { GUESSED_NAMES, type FieldGuesses } from '@/domain/recognition/fieldGuesses';

import type { FormValues } from './formValues';

export interface GuessedValues {
  /** The user's values, with guesses in the gaps. */
  values: FormValues;
  /** The guesses that are on show. */
  guesses: FieldGuesses;
}

/** Guesses are never written into the user's values, so they cannot overwrite a choice. */
export function withGuesses(own: FormValues, offered: FieldGuesses): GuessedValues {
  const values = { ...own };
  const guesses: FieldGuesses = {};
  const kindFits = (): boolean =>
    own.newKind.trim() === '' &&
    kindWithin(values.category, offered.kind?.choices[0] ?? null) !== null;
  for (const name of GUESSED_NAMES) {
    const guess = offered[name];
    if (!guess || own[name] !== null || own.cleared.includes(name)) continue;
    if (name === 'kind' && !kindFits()) continue;
    Object.assign(guesses, { [name]: guess });
    Object.assign(values, { [name]: guess.choices[0] });
  }
  return { values, guesses };
}
