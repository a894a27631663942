import type { Category } from '../item/choices';
import { columnReader, type ColumnReader, type SheetChoices } from './columnReader';
import { SHEET_FIELDS, type SheetField } from './fields';
import { rowReader, type CellProblem, type SheetRow } from './rowReader';
import { sectionHeadings } from './sections';
import type { TableRow } from './splitRows';
import type { Table } from './table';
import type { UnknownWord } from './unknownWords';

export type { CellProblem, SheetChoices, SheetRow };

export interface SheetReading {
  rows: SheetRow[];
  /** Rows that are no items: titles, totals, sections, what is not owned, what says nothing. */
  skipped: TableRow[];
  problems: CellProblem[];
  /** The commonest first. */
  unknownWords: UnknownWord[];
  /** A date that depends on `dateOrder`, which must then be chosen before importing. */
  ambiguousDate: string | null;
  /** A price that depends on `decimalMark`. */
  ambiguousPrice: string | null;
  /** How many rows gave no category but have one in their name. */
  categoriesFromNames: number;
}

/** A status can end a row. A price is read within its currency, more colors after the main one. */
const READING_ORDER = [
  ...new Set<SheetField>([
    'status',
    'currency',
    'saleCurrency',
    'category',
    'color',
    ...SHEET_FIELDS,
  ]),
];

/** How many characters are read between pauses. A row counts for some more than it has. */
const STEP = 100_000;
const ROW_WEIGHT = 50;

/**
 * Reads every row under the user's choices. No cell of a chosen column is lost without a word.
 * In a large sheet it pauses now and then, giving the share that is done.
 */
export function* readSheetInSteps(
  table: Table,
  choices: SheetChoices,
): Generator<number, SheetReading> {
  const readers: ColumnReader[] = [];
  for (const field of READING_ORDER) {
    for (const [column, chosen] of choices.fields.entries()) {
      if (chosen !== field) continue;
      readers.push(columnReader(table, column, field, choices));
      if (table.rows.length * ROW_WEIGHT > STEP) yield 0;
    }
  }
  const reader = rowReader(table, choices, readers);
  const sections = sectionHeadings(table.rows);
  const rows: SheetRow[] = [];
  const skipped = [...table.skipped];
  let section: Category | null = null;
  let sincePause = 0;

  for (const [index, given] of table.rows.entries()) {
    if (sincePause > STEP) {
      sincePause = 0;
      yield index / table.rows.length;
    }
    sincePause += ROW_WEIGHT;
    for (const { column } of readers) sincePause += given.cells[column]?.length ?? 0;
    const heading = sections.get(given);
    if (heading !== undefined) section = heading;
    const row = heading === undefined ? reader.read(given, section) : null;
    if (row) rows.push(row);
    else skipped.push(given);
  }

  return {
    rows,
    skipped: skipped.sort((a, b) => a.number - b.number),
    problems: reader.problems,
    unknownWords: [...reader.unknownWords.values()].sort((a, b) => b.rowCount - a.rowCount),
    ambiguousDate: readers.find((one) => one.ambiguousDate)?.ambiguousDate ?? null,
    ambiguousPrice: readers.find((one) => one.ambiguousPrice)?.ambiguousPrice ?? null,
    categoriesFromNames: rows.filter(({ item }) => item.categoryFromName).length,
  };
}

/** The same reading with no pauses. */
export function readSheet(table: Table, choices: SheetChoices): SheetReading {
  const steps = readSheetInSteps(table, choices);
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
