import type { Day } from '../day';
import { FIELDS } from '../item/fields';
import type { CellFault } from '../problems/spreadsheet';
import { blankArrival, distinctTags, type Arrival } from '../waiting/entry';
import { readCell, type CellReading } from './cells';
import type { ColumnFields } from './columns';
import { LONGEST_VALUE } from './csv';
import { dateEvidence, type DateOrder } from './dates';
import { SHEET_FIELDS, SHEET_SPECS, type SheetField } from './fields';
import { EXACT_HEADING, headingScores, OWN_HEADING } from './headings';
import { categoryIn, kindIn } from './nouns';
import { currencyInHeading, decimalEvidence, type DecimalMark } from './prices';
import type { TableRow } from './splitRows';
import { columnCells, type Table } from './table';

/** What the user has chosen in the preview, and what their device says. */
export interface SheetChoices {
  fields: ColumnFields;
  /** Null until the user has been asked. */
  dateOrder: DateOrder | null;
  /** Settles prices such as 1,299 where their column does not. */
  decimalMark: DecimalMark;
  currency: string;
  today: Day;
}

export interface SheetRow extends TableRow {
  item: Arrival;
}

export interface CellProblem {
  row: number;
  column: number;
  cell: string;
  problem: CellFault;
}

export interface SheetReading {
  rows: SheetRow[];
  /** Rows that are no items: those that the table skips, and those that say nothing. */
  skipped: TableRow[];
  problems: CellProblem[];
  /** A date that depends on `dateOrder`, which must then be chosen before importing. */
  ambiguousDate: string | null;
  /** A price that depends on `decimalMark`. */
  ambiguousPrice: string | null;
  /** How many rows gave no category but have one in their name. */
  categoriesFromNames: number;
}

/** A price is read within its row's currency, a kind within its category, more colors after the main one. */
const READING_ORDER = [...new Set<SheetField>(['currency', 'category', 'color', ...SHEET_FIELDS])];

/** How many characters are read between pauses. A row counts for some more than it has. */
const STEP = 100_000;
const ROW_WEIGHT = 50;

interface ColumnReader {
  column: number;
  /** `row` is what the row has stated so far. */
  read(cell: string, row: Arrival): CellReading;
  ambiguousDate: string | null;
  ambiguousPrice: string | null;
}

function columnReader(
  table: Table,
  column: number,
  field: SheetField,
  choices: SheetChoices,
): ColumnReader {
  const cells = [...new Set(columnCells(table, column))].filter(
    ({ length }) => length <= LONGEST_VALUE,
  );
  const { type } = SHEET_SPECS[field];
  const dates = dateEvidence(type === 'day' ? cells : []);
  const decimals = decimalEvidence(type === 'price' ? cells : []);
  const kindScore = headingScores(table.headings[column] ?? '').kind ?? 0;
  const isGrouping = kindScore >= EXACT_HEADING && kindScore < OWN_HEADING;
  const readings = new Map<string, CellReading>();
  return {
    column,
    read(cell, { currency, category }) {
      let key = cell;
      if (type === 'price') key = currency + cell;
      else if (type === 'kind') key = `${category} ${cell}`;
      const reading =
        readings.get(key) ??
        readCell(field, cell, {
          today: choices.today,
          currencies: [currency, choices.currency],
          category,
          isGrouping,
          dateOrder: dates.order ?? choices.dateOrder ?? 'month-first',
          decimalMark: decimals.mark ?? choices.decimalMark,
        });
      readings.set(key, reading);
      return reading;
    },
    ambiguousDate: dates.order === null ? dates.example : null,
    ambiguousPrice: decimals.mark === null ? decimals.example : null,
  };
}

/** Tags and more colors add up over a row's columns. Gives a problem if they do not all fit. */
function addToRow(row: Arrival, values: Partial<Arrival>): CellFault | undefined {
  const { tagNames, moreColors } = row;
  Object.assign(row, values);
  if (values.tagNames) row.tagNames = distinctTags([...tagNames, ...values.tagNames]);
  if (values.moreColors === undefined) return undefined;
  const { most } = FIELDS.moreColors;
  const all = [...new Set([...moreColors, ...values.moreColors])].filter(
    (one) => one !== row.color,
  );
  row.moreColors = all.slice(0, most);
  return all.length > most ? { code: 'cell-too-many-colors', most: most + 1 } : undefined;
}

/**
 * Reads every row under the user's choices. No cell of a chosen column is lost without a word.
 * In a large sheet it pauses now and then, giving the share that is done.
 */
export function* readSheetInSteps(
  table: Table,
  choices: SheetChoices,
): Generator<number, SheetReading> {
  const priceHeading = table.headings[choices.fields.indexOf('priceCents')] ?? '';
  const currency = currencyInHeading(priceHeading, choices.currency) ?? choices.currency;
  const readers: ColumnReader[] = [];
  for (const field of READING_ORDER) {
    for (const [column, chosen] of choices.fields.entries()) {
      if (chosen !== field) continue;
      readers.push(columnReader(table, column, field, choices));
      if (table.rows.length * ROW_WEIGHT > STEP) yield 0;
    }
  }
  const blank = blankArrival(currency);
  const problems: CellProblem[] = [];
  let categoriesFromNames = 0;
  const rows: SheetRow[] = [];
  const skipped = [...table.skipped];
  let sincePause = 0;

  for (const [index, row] of table.rows.entries()) {
    if (sincePause > STEP) {
      sincePause = 0;
      yield index / table.rows.length;
    }
    sincePause += ROW_WEIGHT;
    const item = { ...blank };
    let saysSomething = false;
    let statesKind = false;
    let likelyKind: CellReading['likelyKind'];
    for (const reader of readers) {
      const cell = row.cells[reader.column] ?? '';
      sincePause += cell.length;
      const reading = reader.read(cell, item);
      const { values } = reading;
      saysSomething ||= values !== undefined;
      statesKind ||= values?.kind !== undefined;
      likelyKind = reading.likelyKind ?? likelyKind;
      const overflow = values && addToRow(item, values);
      const problem = reading.problem ?? overflow;
      if (problem) problems.push({ row: row.number, column: reader.column, cell, problem });
    }
    const last = row.cells.length - 1;
    if (table.headingCount > 0 && last >= table.headingCount && choices.fields[last] === null) {
      problems.push({
        row: row.number,
        column: last,
        cell: row.cells[last] ?? '',
        problem: { code: 'cell-past-headings' },
      });
    }
    if (item.category === null) {
      item.category = categoryIn(item.name);
      if (item.category !== null) categoriesFromNames++;
    }
    if (!statesKind) item.kind = kindIn(item.name, item.category) ?? likelyKind ?? null;
    if (saysSomething) rows.push({ ...row, item });
    else skipped.push(row);
  }

  return {
    rows,
    skipped: skipped.sort((a, b) => a.number - b.number),
    problems,
    ambiguousDate: readers.find((reader) => reader.ambiguousDate)?.ambiguousDate ?? null,
    ambiguousPrice: readers.find((reader) => reader.ambiguousPrice)?.ambiguousPrice ?? null,
    categoriesFromNames,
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
