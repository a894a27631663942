import type { GarmentFields } from '../item/fields';
import type { Guess, Ranked } from './guess';

export const GUESSED_NAMES = ['category', 'kind', 'color', 'pattern'] as const;
export type GuessedName = (typeof GUESSED_NAMES)[number];
export type FieldGuesses = { [Name in GuessedName]?: Ranked<NonNullable<GarmentFields[Name]>> };

export function fieldGuesses(guess: Guess | null | undefined): FieldGuesses {
  return { ...guess };
}
