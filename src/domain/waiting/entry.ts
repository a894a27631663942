import type { Day } from '../day';
import type { ArchiveReason, Availability, Category, Color } from '../item/choices';
import { blankFields, type GarmentFields } from '../item/fields';
import { kindWithin } from '../item/kinds';
import { fieldGuesses, type GuessedName } from '../recognition/fieldGuesses';
import type { Guess, Ranked } from '../recognition/guess';
import { foldCase } from '../text';

/** What is known of a garment that is not an item yet. Its tags may not exist yet either. */
export interface WaitingFields extends GarmentFields {
  tagNames: string[];
}

/** A garment as it enters the waiting list. */
export interface Arrival extends WaitingFields {
  /** The photo's file, or the file that a spreadsheet names for it. */
  fileName: string;
  /** Tells "no color" from a color not given yet. */
  colorChosen: boolean;
  /** What rests on a spreadsheet's name alone is held against the photo. */
  categoryFromName: boolean;
  colorFromName: boolean;
  archiveReason: ArchiveReason | null;
  archivedOn: Day | null;
  saleCents: number | null;
  saleCurrency: string | null;
  availability: Availability;
  storedIn: string;
}

/** The fields that a photo can tell hold only what the user said. `standing` fills in the guesses. */
export interface WaitingItem extends Arrival {
  id: string;
  /** The photo as taken. */
  photoId: string | null;
  cutOutId: string | null;
  /** These tell a refused guess from a field not given yet. */
  kindChosen: boolean;
  patternChosen: boolean;
  guess: Guess | null;
  /** An item, or an earlier entry, was made from the same photo. */
  isRepeat: boolean;
}

export const FILE_NAME_LENGTH = 1000;

export function blankArrival(currency: string): Arrival {
  return {
    ...blankFields(currency),
    fileName: '',
    colorChosen: false,
    categoryFromName: false,
    colorFromName: false,
    tagNames: [],
    archiveReason: null,
    archivedOn: null,
    saleCents: null,
    saleCurrency: null,
    availability: 'at-hand',
    storedIn: '',
  };
}

/** What saving would give: the user's choice, or else the best guess. */
export function standing(item: WaitingItem): Pick<GarmentFields, GuessedName> {
  const guesses = fieldGuesses(item.guess);
  const category = item.category ?? guesses.category?.choices[0] ?? null;
  const kind = item.kindChosen ? null : kindWithin(category, guesses.kind?.choices[0] ?? null);
  const pattern = item.patternChosen ? null : (guesses.pattern?.choices[0] ?? null);
  return {
    category,
    kind: item.kind ?? kind,
    color: item.colorChosen ? item.color : (guesses.color?.choices[0] ?? null),
    pattern: item.pattern ?? pattern,
  };
}

/** What the photo shows, if not what the name says. A photo that wavers is settled by the name. */
function objection<T>(ranked: Ranked<T> | undefined, named: T | null): T | undefined {
  const accepted: (T | null)[] | undefined = ranked?.choices.slice(0, ranked.sure ? 1 : 2);
  return accepted?.includes(named) ? undefined : ranked?.choices[0];
}

/** The fields that rest on an unsure guess, or on a name that the photo disputes. */
export function doubts(item: WaitingItem): { category: boolean; color: boolean } {
  return {
    category: item.categoryFromName
      ? objection(item.guess?.category, item.category) !== undefined
      : item.category === null && item.guess?.category.sure === false,
    color: item.colorFromName
      ? objection(item.guess?.color, item.color) !== undefined
      : !item.colorChosen && item.guess?.color.sure === false,
  };
}

/**
 * The best other choice where a guess was unsure. Once it is taken, the first guess is offered,
 * and once that is confirmed, nothing.
 */
export function runnersUp(item: WaitingItem): { category?: Category; color?: Color } {
  const other = <T>(ranked: Ranked<T> | undefined, own: T | null, present: T | null) =>
    ranked?.sure === false && own !== ranked.choices[0]
      ? ranked.choices.find((choice) => choice !== present)
      : undefined;
  const { category, color } = standing(item);
  return {
    category: item.categoryFromName
      ? objection(item.guess?.category, category)
      : other(item.guess?.category, item.category, category),
    color: item.colorFromName
      ? objection(item.guess?.color, color)
      : other(item.guess?.color, item.color, color),
  };
}

export function isLeftToPhoto(item: Arrival): boolean {
  return item.category === null || !item.colorChosen || item.categoryFromName || item.colorFromName;
}

export function wantsGuess(item: WaitingItem): boolean {
  return isLeftToPhoto(item) && item.photoId !== null && item.guess === null;
}

/** What keeps an entry from being saved. Its date can lie ahead after travel westward. */
export function lacking(item: WaitingItem, today: Day): 'photo' | 'category' | 'date' | null {
  if (item.photoId === null) return 'photo';
  if (standing(item).category === null) return 'category';
  return item.purchaseDate !== null && item.purchaseDate > today ? 'date' : null;
}

export function isUnsure(item: WaitingItem): boolean {
  return Object.values(doubts(item)).includes(true);
}

/** The entries to review. One that has been corrected still counts, so that it keeps its place. */
export function idsToReview(items: readonly WaitingItem[]): Set<string> {
  const wasUnsure = ({ guess, categoryFromName, colorFromName }: WaitingItem): boolean =>
    guess !== null &&
    !((guess.category.sure || categoryFromName) && (guess.color.sure || colorFromName));
  return new Set(items.filter((item) => wasUnsure(item) || isUnsure(item)).map(({ id }) => id));
}

export function inReviewOrder(
  items: readonly WaitingItem[],
  firstIds: ReadonlySet<string> = idsToReview(items),
): WaitingItem[] {
  const isFirst = ({ id }: WaitingItem): boolean => firstIds.has(id);
  return [...items.filter(isFirst), ...items.filter((item) => !isFirst(item))];
}

/** Each tag once, in its first spelling, leaving out those in `except`. */
export function distinctTags(names: readonly string[], except: readonly string[] = []): string[] {
  const seen = new Set(except.map(foldCase));
  return [...new Set(names)].filter((name) => {
    const isNew = !seen.has(foldCase(name));
    seen.add(foldCase(name));
    return isNew;
  });
}
