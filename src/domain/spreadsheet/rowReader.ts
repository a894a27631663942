import type { Day } from '../day';
import type { Category } from '../item/choices';
import { FIELDS } from '../item/fields';
import type { Kind } from '../item/kinds';
import type { CellFault } from '../problems/spreadsheet';
import { blankArrival, distinctTags, type Arrival } from '../waiting/entry';
import type { ColumnReader, SheetChoices } from './columnReader';
import { dateEvidence, parseDay } from './dates';
import { categoryFrom, clueColumns, clueFinders, colorFromName, type Clue } from './evidence';
import type { SheetField } from './fields';
import { isLookalike, isOwnExport } from './headings';
import { categoryIn, kindIn } from './nouns';
import { currencyInHeading } from './prices';
import type { TableRow } from './splitRows';
import { columnCells, type Table } from './table';
import type { UnknownWord } from './unknownWords';
import { settleStanding } from './standing';

export interface SheetRow extends TableRow {
  /** The whole garment, with what follows from its name. */
  item: Arrival;
  /** Only what its cells say. `earlierWears` is the sheet's whole count. */
  stated: Partial<Arrival>;
  /** Its Id cell, or empty. */
  id: string;
  /** In the app's own export, the last logged day that its count holds. Null if it holds none. */
  lastWorn?: Day | null;
}

export interface CellProblem {
  row: number;
  column: number;
  cell: string;
  problem: CellFault;
  /** Set if it is one of the unknown words. */
  wordKey?: string;
}

export interface RowReader {
  /** Null for a row that says nothing, or whose garment is not owned yet. */
  read(row: TableRow, section: Category | null): SheetRow | null;
  /** Of the rows read so far. */
  problems: CellProblem[];
  unknownWords: Map<string, UnknownWord>;
}

/** Tags and more colors add up over a row's columns. Gives a problem if they do not all fit. */
function state({ item, stated }: SheetRow, values: Partial<Arrival>): CellFault | undefined {
  const { tagNames, moreColors } = item;
  Object.assign(item, values);
  Object.assign(stated, values);
  if (values.tagNames) {
    stated.tagNames = item.tagNames = distinctTags([...tagNames, ...values.tagNames]);
  }
  if (values.moreColors === undefined) return undefined;
  const { most } = FIELDS.moreColors;
  const all = [...new Set([...moreColors, ...values.moreColors])].filter(
    (one) => one !== item.color,
  );
  stated.moreColors = item.moreColors = all.slice(0, most);
  return all.length > most ? { code: 'cell-too-many-colors', most: most + 1 } : undefined;
}

const filedUnder = (category: Category | null): Clue[] =>
  category === null ? [] : [{ category, kind: null, isFiling: true }];

/** A day of removal is enough to have left, unless the status says otherwise. */
function settleRemoval({ item, stated }: SheetRow): void {
  if (item.archivedOn !== null && stated.archiveReason === undefined) {
    item.archiveReason = item.saleCents === null ? 'discarded' : 'sold';
  }
  settleStanding(item);
}

/** The export has "Last worn" straight after the count. */
function lastWornReader(
  table: Table,
  choices: SheetChoices,
): (row: TableRow) => SheetRow['lastWorn'] {
  const column = choices.fields.indexOf('earlierWears') + 1;
  if (column === 0 || !isLookalike(table.headings[column] ?? '')) return () => undefined;
  const order = dateEvidence(new Set(columnCells(table, column))).order ?? choices.dateOrder;
  return ({ cells }) => parseDay(cells[column] ?? '', order ?? 'month-first', choices.today);
}

export function rowReader(
  table: Table,
  choices: SheetChoices,
  readers: readonly ColumnReader[],
): RowReader {
  const { fields } = choices;
  const isExport = isOwnExport(table.headings);
  const currencyOver = (field: SheetField): string | null =>
    currencyInHeading(table.headings[fields.indexOf(field)] ?? '', choices.currency);
  const [currency, saleCurrency] = [currencyOver('priceCents'), currencyOver('salePrice')];
  const blank = { ...blankArrival(currency ?? choices.currency), saleCurrency };
  const kindReader = readers.find(({ field }) => field === 'kind');
  const categoryColumn = fields.indexOf('category');
  const otherColumns = clueColumns(table, fields);
  const clues = clueFinders();
  const lastWornIn = isExport ? lastWornReader(table, choices) : undefined;
  const problems: CellProblem[] = [];
  const unknownWords = new Map<string, UnknownWord>();

  function flag(row: TableRow, column: number, problem: CellFault, wordKey?: string): void {
    problems.push({ row: row.number, column, cell: row.cells[column] ?? '', problem, wordKey });
  }

  function readColumn(row: SheetRow, reader: ColumnReader): ReturnType<ColumnReader['read']> {
    const { column, field } = reader;
    const cell = row.cells[column] ?? '';
    const reading = reader.read(cell, row.item);
    const { values, wordKey: key } = reading;
    const overflow = values && state(row, values);
    const problem = reading.problem ?? overflow;
    if (problem) flag(row, column, problem, key);
    if (key !== undefined) {
      const word = unknownWords.get(key) ?? { key, field, word: cell, rowCount: 0 };
      word.rowCount++;
      unknownWords.set(key, word);
    }
    return reading;
  }

  /**
   * Category, kind and color, from the columns, then tags, then the name.
   * The section comes last, because a list typed by hand runs on under its last heading.
   */
  function settleLooks(row: SheetRow, section: Category | null): void {
    const { item, stated, cells } = row;
    const own = clues.inLabel(cells[categoryColumn] ?? '');
    const groups = [
      [
        ...(own.length > 0 ? own : filedUnder(item.category)),
        ...clues.inLabel(cells[kindReader?.column ?? -1] ?? ''),
        ...otherColumns.flatMap((column) => clues.inList(cells[column] ?? '')),
      ],
      item.tagNames.flatMap(clues.inList),
    ];
    // The export says just what the app held, however the user filed it.
    const category = (isExport ? item.category : null) ?? categoryFrom(groups, item.name);
    if (category !== null) stated.category = category;
    item.category = category ?? categoryIn(item.name) ?? section;
    item.categoryFromName = item.category !== category;

    const grouping = kindReader && readColumn(row, kindReader).likelyKind;
    const hinted = (): Kind | null | undefined =>
      (isExport ? own : groups.flat()).find((one) => one.kind && one.category === item.category)
        ?.kind;
    if (stated.kind === undefined) {
      item.kind = kindIn(item.name, item.category) ?? grouping ?? hinted() ?? null;
    }
    if (item.colorChosen) return;
    item.color = colorFromName(item.name, item.brand);
    item.colorChosen = item.colorFromName = item.color !== null;
    item.moreColors = item.moreColors.filter((color) => color !== item.color);
  }

  function read({ number, cells }: TableRow, section: Category | null): SheetRow | null {
    const row: SheetRow = { number, cells, item: { ...blank }, stated: {}, id: '' };
    const { item, stated } = row;
    for (const reader of readers) {
      if (reader === kindReader) continue;
      const { id, isIncoming } = readColumn(row, reader);
      if (isIncoming) return null;
      row.id = id ?? row.id;
    }
    settleLooks(row, section);
    settleRemoval(row);
    if (currency && stated.priceCents !== undefined) stated.currency ??= currency;
    if (saleCurrency && stated.saleCents !== undefined) stated.saleCurrency ??= saleCurrency;
    if (stated.saleCents !== undefined && item.saleCents === null) {
      flag(row, fields.indexOf('salePrice'), { code: 'cell-not-sold' });
    }
    const last = cells.length - 1;
    if (table.headingCount > 0 && last >= table.headingCount && fields[last] === null) {
      flag(row, last, { code: 'cell-past-headings' });
    }
    if (lastWornIn) row.lastWorn = lastWornIn(row);
    // A remark on a line of its own is no garment.
    const isGarment = item.kind !== null || Object.keys(stated).some((name) => name !== 'notes');
    return isGarment ? row : null;
  }

  return { read, problems, unknownWords };
}
