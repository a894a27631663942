import type { GarmentFields } from '../item/fields';
import { isBuiltInKind, type BuiltInKind } from '../item/kinds';
import type { Guess, Ranked } from './guess';
import type { KindLabel } from './labels';

export const GUESSED_NAMES = ['category', 'kind', 'color', 'pattern'] as const;
export type GuessedName = (typeof GUESSED_NAMES)[number];
export type FieldGuesses = { [Name in GuessedName]?: Ranked<NonNullable<GarmentFields[Name]>> };

/** The labels that are not a kind's id. Null is for one that says no more than its category. */
const KINDS_OF_LABELS: Record<Exclude<KindLabel, BuiltInKind>, BuiltInKind | null> = {
  'tank top': 'tank-top',
  'long-sleeve top': 'long-sleeve',
  'dress shoes': 'dress-shoes',
  dress: null,
  'baby bodysuit': null,
  other: null,
};

function kindOfLabel(label: KindLabel): BuiltInKind | null {
  return isBuiltInKind(label) ? label : (KINDS_OF_LABELS[label] ?? null);
}

/**
 * The model's guess in the product's terms. A kind or pattern goes into the garment's name, so it
 * is given only when sure. `kindWithin` says whether the kind suits the category that stands.
 */
export function fieldGuesses(guess: Guess | null | undefined): FieldGuesses {
  if (!guess) return {};
  const { category, color, pattern } = guess;
  const kind = guess.kind?.sure ? kindOfLabel(guess.kind.choices[0]) : null;
  return {
    category,
    color,
    ...(kind && { kind: { choices: [kind], sure: true } }),
    ...(pattern?.sure && { pattern }),
  };
}
