import type { Day } from '../day';
import { anyContext, readCell, type CellContext } from './cells';
import { isRare, SHEET_FIELDS, takesAnyText, type SheetField } from './fields';
import { EXACT_HEADING, headingScores, isLookalike, isOwnExport, OWN_HEADING } from './headings';
import { isGarmentName, kindIn } from './nouns';
import { columnCells, type Table } from './table';

/** The field of each column, or null for one that is not imported. */
export type ColumnFields = readonly (SheetField | null)[];

export const SAMPLE_SIZE = 100;
/** How many columns are tried, of those whose headings name a field and again of the others. */
const MOST_GUESSED = 50;
const PHOTO_FILE = /\.(?:jpe?g|png|webp|hei[cf]|avif|gif)$/i;
const LETTER_SIZE = /^(?:X{0,3}[SL]|M|[2-5]XL?|one size)$/i;
export const WORDS = /[^\d\s.,/-]{2}/;

export function share(cells: readonly string[], test: (cell: string) => unknown): number {
  return cells.filter(test).length / Math.max(1, cells.length);
}

export function mostly(cells: readonly string[], test: (cell: string) => unknown): boolean {
  return share(cells, test) >= 0.5;
}

/** The share of cells that can be read as a field. Null if none says anything. */
function fit(field: SheetField, cells: readonly string[], context: CellContext): number | null {
  const readings = cells.map((cell) => readCell(field, cell, context));
  const said = readings.filter(({ values, problem }) => values ?? problem);
  return said.length === 0 ? null : said.filter(({ values }) => values).length / said.length;
}

/** How much a column whose heading names nothing looks like a field, from 0 to 1. */
function likeness(
  field: SheetField,
  cells: readonly string[],
  context: CellContext,
  hasMeaning: boolean,
): number {
  const readable = (): number => fit(field, cells, context) ?? 0;
  const brief = (): number => 1 - 0.25 * share(cells, (cell) => cell.includes(' '));
  switch (field) {
    case 'category':
    case 'color':
      // Names such as "Blue shirt" read as both, so the column of single words wins.
      return readable() * brief();
    case 'photo':
      return share(cells, (cell) => PHOTO_FILE.test(cell));
    case 'size':
      return mostly(cells, (cell) => LETTER_SIZE.test(cell)) ? 0.8 : 0;
    // Any heading can stand over dates or money ("Repaired", "Tailoring"), and is believed.
    case 'purchaseDate':
      return hasMeaning || cells.some((cell) => /^\d+$/.test(cell)) ? 0 : readable();
    case 'priceCents':
      return hasMeaning || !cells.some((cell) => /\D/.test(cell)) ? 0 : readable();
    default:
      return 0;
  }
}

/** The share of a column that must be readable for its heading to be believed. */
function leastFit(field: SheetField, headingScore: number, hasKinds: boolean): number {
  if (headingScore < EXACT_HEADING) return 0.5;
  // The user can explain the words under "Pattern". Those under "Source" are mostly shops.
  if (isRare(field)) return headingScore === OWN_HEADING && field !== 'source' ? 0 : 0.5;
  // A column of kinds gives the categories too, so another must do better than its heading.
  if (field === 'category') return hasKinds ? 0.5 : 0;
  // Unknown words under "Color" are still colors. Words under "Cost" are no prices.
  return field === 'color' || field === 'status' ? 0 : 0.01;
}

/** Guesses each column from its heading and its values. */
export function guessColumns(table: Table, today: Day): ColumnFields {
  const context = anyContext(today);
  const all = table.headings.map((heading, index) => ({
    index,
    heading,
    scores: headingScores(heading),
  }));
  const isNamed = ({ scores }: (typeof all)[number]): boolean => Object.keys(scores).length > 0;
  const columns = [
    ...all.filter(isNamed).slice(0, MOST_GUESSED),
    ...all.filter((column) => !isNamed(column)).slice(0, MOST_GUESSED),
  ]
    .filter(({ heading }) => !isLookalike(heading))
    .sort((a, b) => a.index - b.index)
    .map((column) => ({ ...column, cells: columnCells(table, column.index, SAMPLE_SIZE) }));
  const fields: (SheetField | null)[] = all.map(() => null);
  const assignBest = (score: (column: (typeof columns)[number], field: SheetField) => number) => {
    const open = SHEET_FIELDS.filter((field) => !fields.includes(field));
    const candidates = columns
      .filter(({ index }) => fields[index] === null)
      .flatMap((column) => open.map((field) => ({ ...column, field, score: score(column, field) })))
      .filter((candidate) => candidate.score > 0)
      .sort((a, b) => b.score - a.score);
    for (const { index, field } of candidates) {
      if (fields[index] === null && !fields.includes(field)) fields[index] = field;
    }
  };

  // In most languages the export's word for Kind is one that people also put over categories.
  const kindHeading = isOwnExport(table.headings) ? EXACT_HEADING : OWN_HEADING;
  assignBest(({ scores, cells }, field) =>
    Number(field === 'kind' && (scores.kind ?? 0) >= kindHeading && cells.length > 0),
  );
  const hasKinds = fields.includes('kind');

  assignBest(({ scores, cells }, field) => {
    const named = scores[field];
    if (named === undefined || cells.length === 0 || field === 'kind') return 0;
    if (field === 'name') return named + 3 * share(cells, (cell) => WORDS.test(cell));
    const readable = takesAnyText(field) ? 1 : (fit(field, cells, context) ?? 0);
    return readable >= leastFit(field, named, hasKinds) ? named + 3 * readable : 0;
  });

  // "Type" or "Subcategory" beside the categories can be finer than they are, or broader.
  assignBest(({ scores, cells }, field) => {
    if (field !== 'kind' || scores.kind === undefined) return 0;
    const known = share(cells, (cell) => kindIn(cell, null) !== null);
    return known >= 0.5 ? known : 0;
  });

  const knowsHeadings = fields.some((field) => field !== null);
  // "Linen shirt" is a name under any heading, such as the sheet's title.
  assignBest(({ cells }, field) => {
    if (field !== 'name') return 0;
    const isName = (cell: string): boolean => isGarmentName(cell) && !PHOTO_FILE.test(cell);
    const names = share([...new Set(cells)], isName) * (new Set(cells).size / cells.length);
    return names >= 0.5 ? names : 0;
  });

  assignBest(({ heading, cells, scores }, field) => {
    if (cells.length === 0 || Object.keys(scores).length > 0) return 0;
    if (field === 'category' && hasKinds) return 0;
    const score = likeness(field, cells, context, knowsHeadings && heading !== '');
    return score > 0.75 ? score : 0;
  });

  // Failing a heading, the names are the first column of words, unless others have headings.
  assignBest(({ index, heading, cells }, field) => {
    const isFree = index === 0 || heading === '' || !knowsHeadings;
    return Number(field === 'name' && isFree && share(cells, (cell) => WORDS.test(cell)) > 0.5);
  });
  return fields;
}

/** Gives a column its use. Unless `inSeveral` lists that, it leaves the column that had it. */
export function reassigned<Use>(
  uses: readonly (Use | null)[],
  column: number,
  use: Use | null,
  inSeveral: readonly (Use | null)[],
): (Use | null)[] {
  return uses.map((present, index) => {
    if (index === column) return use;
    return present === use && !inSeveral.includes(use) ? null : present;
  });
}

export function withField(
  fields: ColumnFields,
  column: number,
  field: SheetField | null,
): ColumnFields {
  return reassigned(fields, column, field, ['tags']);
}
