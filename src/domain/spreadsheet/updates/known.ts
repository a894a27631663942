import { FIELD_NAMES } from '../../item/fields';
import type { Garment } from '../../matching/garment';
import type { Arrival } from '../../waiting/entry';
import type { Tally } from '../../wear-log/tally';

/** Where a garment is, or how it left. */
// prettier-ignore
export const STANDING_NAMES = [
  'archiveReason', 'archivedOn', 'saleCents', 'saleCurrency', 'availability', 'storedIn',
] as const;

/** What a row can change, in the order in which the preview lists it. */
export const VALUE_NAMES = [...FIELD_NAMES, 'tagNames' as const, ...STANDING_NAMES];
export type ValueName = (typeof VALUE_NAMES)[number];
/**
 * A hash of what a sheet last said of each value. Until one has, a saved photo has `GUESS_MARK`,
 * followed by the value if that was a guess.
 */
export type ImportMarks = Partial<Record<ValueName, string>>;
export const GUESS_MARK = '?';

/** An item or a waiting entry, with all that a row can change. */
export interface KnownGarment extends Garment, Arrival {
  /** On a waiting entry, these tell a refused guess from a field not given yet. */
  kindChosen: boolean;
  patternChosen: boolean;
  marks: ImportMarks;
  tally: Tally;
}

/** A waiting photo that no row has described yet. A row that names it makes a new garment of it. */
export function isLonePhoto({ isWaiting, importKey, photoId }: KnownGarment): boolean {
  return isWaiting && importKey === null && photoId !== null;
}
