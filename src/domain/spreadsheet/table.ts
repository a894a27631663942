import { UserError } from '../errors';
import { best } from '../lists';
import { parseDay } from './dates';
import { isRare, type SheetField } from './fields';
import { EXACT_HEADING, headingScores } from './headings';
import { SHEET_LIMITS, tooLarge } from './limits';
import { categoryIn, groupNamed } from './nouns';
import { colorsIn } from './optionWords';
import { splitRows, type TableRow } from './splitRows';
import { isTerm, phrasesOf } from './terms';
import { plainWords } from './words';

/** How far down the headings are looked for. */
const TOP_ROWS = 30;
/** How much text the separator is judged by. */
const TOP_LENGTH = 100_000;
const DELIMITERS = [',', ';', '\t', '|'];
const RULE = /^[-=_*`~#]*$/;
const TOTAL = `(?:${[...phrasesOf('total')].join('|')})`;
const SUMMARY = new RegExp(`^(?:${TOTAL}(?: (.*))?|(.*) ${TOTAL})$`);

export interface Table {
  /** One for each column, empty where it has none. */
  headings: string[];
  /** How many columns the row of headings spans. 0 if there is no such row. */
  headingCount: number;
  rows: TableRow[];
  /** Titles, ruled lines, totals and repeated headings. */
  skipped: TableRow[];
}

/** Takes the size alone, so that a huge file is refused before it is read. */
export function checkSheetSize(fileName: string, size: number): void {
  if (size > SHEET_LIMITS.bytes) throw tooLarge(fileName, 'bytes');
}

function decode(fileName: string, bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Falls through to the same advice as any other file that is not text.
  }
  throw new UserError({ code: 'sheet-not-text', fileName });
}

/** A log's headings start with "Day" or the like, or are dates beside an empty corner. */
function headsLog([first = '', ...rest]: readonly string[]): boolean {
  const namesDay = (cell = ''): boolean => isTerm('date', cell) || isTerm('timestamp', cell);
  const isDate = (cell: string): boolean =>
    /\D/.test(cell) && !!parseDay(cell, 'day-first', '2000');
  if (first !== '') return namesDay(first);
  return namesDay(rest[0]) || (rest.length > 1 && rest.slice(0, 3).every(isDate));
}

/** Counts the fields that a row names. A known heading counts for more than one within a phrase. */
export function headingWeight({ cells }: Pick<TableRow, 'cells'>): number {
  const weights = new Map<string, number>();
  for (const cell of cells.slice(0, 100).filter(({ length }) => length <= 40)) {
    const [surest] = best(Object.entries(headingScores(cell)), 1, ([, score]) => score);
    if (surest === undefined) continue;
    const [field, score] = surest as [SheetField, number];
    // "Print" or "Storage" may as well be a value.
    const weight = score >= EXACT_HEADING && !isRare(field) ? EXACT_HEADING : 0.7;
    weights.set(field, Math.max(weights.get(field) ?? 0, weight));
  }
  if (headsLog(cells)) weights.set('purchaseDate', EXACT_HEADING);
  return [...weights.values()].reduce((sum, weight) => sum + weight, 0);
}

/** Papa Parse's own guess counts cells in the first lines, which a title misleads. */
function findDelimiter(text: string): string {
  const content = Math.max(0, text.search(/[^\s,;|"]/));
  const lineStart = content < TOP_LENGTH ? 0 : text.lastIndexOf('\n', content) + 1;
  const top = text.slice(lineStart, lineStart + 2 * TOP_LENGTH);
  const score = (delimiter: string): number => {
    const { rows } = splitRows(top, delimiter, TOP_ROWS);
    const split = rows.filter((row) => row.cells.length > 1);
    const cellCount = split.reduce((sum, row) => sum + row.cells.length, 0);
    return Math.max(0, ...split.map(headingWeight)) * 10_000 + split.length * 100 + cellCount / 100;
  };
  return best(DELIMITERS, 1, score)[0] ?? ',';
}

/** Where the items start, and the row of headings above them if there is one. */
function findStart(rows: readonly TableRow[]): { headings: string[]; start: number } {
  const top = rows.slice(0, TOP_ROWS);
  const filled = (row: TableRow): number => row.cells.filter((cell) => cell !== '').length;
  const isTitle = (row: TableRow): boolean => filled(row) === 1 && top.some((r) => filled(r) > 1);
  const [named] = best(top, 1, (row) => headingWeight(row) - (isTitle(row) ? 1 : 0));
  if (named && headingWeight(named) >= EXACT_HEADING) {
    return { headings: named.cells, start: top.indexOf(named) + 1 };
  }
  // No heading is known. The first full row is an item if it reads like one.
  const first = top.findIndex((row) => !isTitle(row));
  const cells = top[first]?.cells ?? [];
  const isItem = cells.some(
    (cell) => /^\W?\d/.test(cell) || (categoryIn(cell) ?? colorsIn(cell)[0]),
  );
  return isItem ? { headings: [], start: first } : { headings: cells, start: first + 1 };
}

/** "Total spent" and "Tops total" are sums. A "Total look dress" is a garment. */
function isSummary(cells: readonly string[]): boolean {
  const at = cells.findIndex((cell) => cell !== '');
  const label = cells[at] ?? '';
  const found = label.length <= 40 && /[^\d\s./:-]/.test(label) && SUMMARY.exec(plainWords(label));
  if (!found || cells.slice(at + 1).some(categoryIn)) return false;
  const subject = found[1] ?? found[2] ?? '';
  return categoryIn(subject) === null || groupNamed(subject) !== null;
}

/** Finds the table in a CSV file. Throws a `UserError` that says how to mend the file. */
export function readTable(fileName: string, bytes: Uint8Array): Table {
  checkSheetSize(fileName, bytes.length);
  const text = decode(fileName, bytes);
  const limit = SHEET_LIMITS.rows + TOP_ROWS + 1;
  const { rows: all, stop, lastRow } = splitRows(text, findDelimiter(text), limit);
  if (stop === 'open-quote') {
    throw new UserError({ code: 'sheet-open-quote', fileName, row: lastRow });
  }
  if (stop !== undefined) throw tooLarge(fileName, stop);
  return tableIn(fileName, all);
}

/** Finds the table among the rows that hold something. */
export function tableIn(fileName: string, all: readonly TableRow[]): Table {
  const width = all.reduce((widest, row) => Math.max(widest, row.cells.length), 0);

  const { headings, start } = findStart(all);
  if (all.length - start > SHEET_LIMITS.rows) throw tooLarge(fileName, 'rows');
  const isItem = ({ cells }: TableRow): boolean =>
    !(cells.length === headings.length && cells.every((cell, at) => cell === headings[at])) &&
    !cells.every((cell) => RULE.test(cell)) &&
    !isSummary(cells);
  const rows: TableRow[] = [];
  const skipped = all.slice(0, headings.length > 0 ? start - 1 : start);
  for (const row of all.slice(start)) (isItem(row) ? rows : skipped).push(row);
  if (rows.length === 0) throw new UserError({ code: 'sheet-empty', fileName });
  return {
    headings: Array.from({ length: width }, (_, index) => headings[index] ?? ''),
    headingCount: headings.length,
    rows,
    skipped,
  };
}

/** The cells of a column that hold something, from the top. */
export function columnCells(table: Table, column: number, limit = Infinity): string[] {
  const cells: string[] = [];
  for (const row of table.rows) {
    const cell = row.cells[column];
    if (cell && cells.push(cell) >= limit) break;
  }
  return cells;
}
