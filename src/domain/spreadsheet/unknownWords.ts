import { ARCHIVE_REASONS, AVAILABILITIES } from '../item/choices';
import { foldForSearch } from '../text';
import { SHEET_SPECS, type SheetField } from './fields';

/** The option that the user gave for each unknown word, by its key. Null leaves it out. */
export type WordMeanings = ReadonlyMap<string, string | null>;

export interface UnknownWord {
  key: string;
  field: SheetField;
  /** As it was first written. */
  word: string;
  rowCount: number;
}

export function wordKey(field: SheetField, word: string): string {
  return `${field === 'moreColors' ? 'color' : field} ${foldForSearch(word)}`;
}

/** What a word in a field's column can mean. Each option reads as itself in a cell. */
export function meaningsFor(field: SheetField): readonly string[] {
  if (field === 'status') return ['active', ...ARCHIVE_REASONS];
  if (field === 'availability') return AVAILABILITIES;
  const spec = SHEET_SPECS[field];
  return 'options' in spec ? spec.options : [];
}
