import { LONGEST_VALUE } from './csv';
import { isRare, SHEET_FIELDS, SHEET_SPECS, type SheetField } from './fields';
import { LANGUAGES } from './languages';
import { hasTerm } from './terms';
import { plainWords } from './words';

function headingWords(heading: string): string {
  return plainWords(heading.slice(0, LONGEST_VALUE).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));
}

function phrasesFor(field: SheetField, headings: string | undefined, firstRank: number) {
  return (headings?.split(',') ?? []).map(plainWords).map((phrase, index) => ({
    field,
    rank: firstRank + index,
    // "Place of purchase" is not where a garment is kept.
    countsWithin: !isRare(field),
    spaced: ` ${phrase} `,
    joined: ` ${phrase.replaceAll(' ', '')} `,
  }));
}

const PHRASES = SHEET_FIELDS.flatMap((field) => [
  ...phrasesFor(field, SHEET_SPECS[field].headings, 0),
  ...LANGUAGES.flatMap(({ headings }) => phrasesFor(field, headings[field], 1)),
]);

export const EXACT_HEADING = 2;
const FIRST_BONUS = 0.3;
/** The score of the heading that the export writes. */
export const OWN_HEADING = EXACT_HEADING + FIRST_BONUS;

export type HeadingScores = Partial<Record<SheetField, number>>;

/** How surely a heading names each field: over 2 for a known heading, under 1 for one within it. */
export function headingScores(heading: string): HeadingScores {
  const words = ` ${headingWords(heading)} `;
  const scores: HeadingScores = {};
  for (const { field, rank, countsWithin, spaced, joined } of PHRASES) {
    const bonus = FIRST_BONUS - rank / 100;
    if (words === spaced || words === joined) {
      scores[field] = Math.max(scores[field] ?? 0, EXACT_HEADING + bonus);
    } else if (countsWithin && words.includes(spaced) && !hasTerm('lookalike', words)) {
      // "Item type" and "Brand name" are not names.
      scores[field] ??= (field === 'name' ? 0.2 : 0.6) + bonus;
    }
  }
  return scores;
}

/** It looks like one of ours and means something else, such as "Price notes". */
export function isLookalike(heading: string): boolean {
  return (
    hasTerm('lookalike', headingWords(heading)) && Object.keys(headingScores(heading)).length === 0
  );
}

/** No sheet that a person made has all of these. */
const EXPORT_MARKS: readonly SheetField[] = [
  'currency',
  'favorite',
  'status',
  'removedOn',
  'photo',
];

/** Whether the app wrote these headings, in whichever language. */
export function isOwnExport(headings: readonly string[]): boolean {
  const scores = headings.slice(0, 2 * SHEET_FIELDS.length).map(headingScores);
  return EXPORT_MARKS.every((field) => scores.some((one) => (one[field] ?? 0) >= EXACT_HEADING));
}
