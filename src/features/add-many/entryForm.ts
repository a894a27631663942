import type { WaitingChanges } from '@/data/waiting/commands';
import { sharedFields, type GarmentFields } from '@/domain/item/fields';
import type { Tag } from '@/domain/item/tag';
import { fieldGuesses, GUESSED_NAMES, type FieldGuesses } from '@/domain/recognition/fieldGuesses';
import { foldCase } from '@/domain/text';
import { distinctTags, standing, type WaitingItem } from '@/domain/waiting/entry';
import {
  readChanges,
  valuesOf,
  type FormContext,
  type FormValues,
} from '@/parts/fields/formValues';
import { withGuesses } from '@/parts/fields/guessedValues';

/** What the user has changed in the editor so far. */
export interface EntryEdits {
  values?: FormValues;
  /** Tags from a spreadsheet that are not to be made. */
  dropped: string[];
}

/** What the user has said of all the entries alike, without guesses. Where they differ it is blank. */
export function sharedValues(
  entries: readonly WaitingItem[],
  tags: readonly Tag[],
  { ownCurrency, decimalSeparator }: FormContext,
): FormValues {
  const tagLists = new Map(entries.map(({ tagNames }) => [tagNames.join('\n'), tagNames]));
  const folded = [...tagLists.values()].map((names) => new Set(names.map(foldCase)));
  const isOnAll = (tag: Tag): boolean => {
    const name = foldCase(tag.name);
    return folded.every((names) => names.has(name));
  };
  const tagIds = tags.filter(isOnAll).map((tag) => tag.id);
  return valuesOf({ ...sharedFields(entries), tagIds }, ownCurrency, decimalSeparator);
}

/** The guesses that stand. Several entries show one only where they all come out the same. */
export function sharedGuesses(entries: readonly WaitingItem[]): FieldGuesses {
  const shared = sharedFields(entries.map((entry) => ({ ...entry, ...standing(entry) })));
  const own = sharedFields(entries);
  const guesses = fieldGuesses(entries.length === 1 ? entries[0]?.guess : null);
  const standingOnes = GUESSED_NAMES.filter((name) => own[name] === null && shared[name] !== null);
  return Object.fromEntries(
    standingOnes.map((name) => [name, guesses[name] ?? { choices: [shared[name]], sure: true }]),
  );
}

/** Only what the user changed, so that each entry keeps the rest of its own. */
export function fieldChanges(
  entries: readonly WaitingItem[],
  before: FormValues,
  after: FormValues,
  context: FormContext,
): Partial<GarmentFields> {
  const guesses = sharedGuesses(entries);
  // Having looked at one garment, the user has confirmed its guesses.
  const meant = entries.length === 1 ? withGuesses(after, guesses).values : after;
  const refused = GUESSED_NAMES.filter((name) => name in guesses && after.cleared.includes(name));
  const only = entries.length === 1 ? entries[0] : undefined;
  return {
    ...(only?.categoryFromName && { category: only.category }),
    ...(only?.colorFromName && { color: only.color }),
    ...Object.fromEntries(refused.filter((name) => !after[name]).map((name) => [name, null])),
    ...readChanges(before, meant, context).changes,
  };
}

export function tagChanges(
  before: readonly string[],
  after: readonly string[],
  tags: readonly Tag[],
): Required<Pick<WaitingChanges, 'addTags' | 'removeTags'>> {
  const onlyIn = (one: readonly string[], other: readonly string[]): string[] => {
    const [ids, otherIds] = [new Set(one), new Set(other)];
    return tags.filter(({ id }) => ids.has(id) && !otherIds.has(id)).map((tag) => tag.name);
  };
  return { addTags: onlyIn(after, before), removeTags: onlyIn(before, after) };
}

/** Tags from a spreadsheet that do not exist yet. */
export function unmadeTags(entries: readonly WaitingItem[], tags: readonly Tag[]): string[] {
  return distinctTags(
    entries.flatMap((entry) => entry.tagNames),
    tags.map((tag) => tag.name),
  );
}
