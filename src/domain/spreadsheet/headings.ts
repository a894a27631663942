import { LONGEST_VALUE } from './csv';
import { isRare, SHEET_FIELDS, SHEET_SPECS, type SheetField } from './fields';
import { plainWords } from './words';

/** Columns that look like one of ours and mean something else, such as "Price notes". */
const LOOKALIKES =
  /\b(per|cpw|last|first|sold|resale|retail|value|average|avg|goal|added|created|updated|modified|store|shop|id|notes?)\b/;

function headingWords(heading: string): string {
  return plainWords(heading.slice(0, LONGEST_VALUE).replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));
}

const PHRASES = SHEET_FIELDS.flatMap((field) =>
  SHEET_SPECS[field].headings
    .split(', ')
    .map(plainWords)
    .map((phrase, rank) => ({
      field,
      rank,
      // "Place of purchase" is not where a garment is kept.
      countsWithin: !isRare(field),
      spaced: ` ${phrase} `,
      joined: ` ${phrase.replaceAll(' ', '')} `,
    })),
);

export const EXACT_HEADING = 2;
const FIRST_BONUS = 0.3;
/** The score of the heading that the export writes. */
export const OWN_HEADING = EXACT_HEADING + FIRST_BONUS;

export type HeadingScores = Partial<Record<SheetField, number>>;

/** How surely a heading names each field: over 2 for a known heading, under 1 for one within it. */
export function headingScores(heading: string): HeadingScores {
  const words = ` ${headingWords(heading)} `;
  const isMisleading = LOOKALIKES.test(words);
  const scores: HeadingScores = {};
  for (const { field, rank, countsWithin, spaced, joined } of PHRASES) {
    const bonus = FIRST_BONUS - rank / 100;
    if (words === spaced || words === joined) scores[field] = EXACT_HEADING + bonus;
    else if (countsWithin && !isMisleading && words.includes(spaced)) {
      // "Item type" and "Brand name" are not names.
      scores[field] ??= (field === 'name' ? 0.2 : 0.6) + bonus;
    }
  }
  return scores;
}

export function isLookalike(heading: string): boolean {
  return LOOKALIKES.test(headingWords(heading)) && Object.keys(headingScores(heading)).length === 0;
}
