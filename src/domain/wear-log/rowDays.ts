import type { Day } from '../day';
import type { CellFault } from '../problems/spreadsheet';
import { remembered } from '../remembered';
import { LONGEST_CELL } from '../spreadsheet/csv';
import type { DateOrder } from '../spreadsheet/dates';
import type { TableRow } from '../spreadsheet/splitRows';
import { columnCells, type Table } from '../spreadsheet/table';
import { saysNothing } from '../spreadsheet/terms';
import { tickIn } from './cells';
import type { Role } from './roles';
import { datesIn, dayOf, isDate, lacksYear, orderOfRun, orderShown } from './when';

export type Flag = (row: TableRow, column: number, problem: CellFault, cell?: string) => void;

export interface DateChoices {
  roles: readonly Role[];
  /** Both are null until the user has been asked. */
  dateOrder: DateOrder | null;
  year: number | null;
  today: Day;
}

export interface DateFindings {
  /** A date that depends on `dateOrder`, which must then be chosen before importing. */
  ambiguousDate: string | null;
  /** Likewise for `year`. */
  yearlessDate: string | null;
  /** How many rows have no date, and took that of the row above. */
  carriedDates: number;
}

export interface DayReader {
  order: DateOrder | null;
  /** The sheet itself shows the order. */
  isSettled: boolean;
  /** A cell holds several dates. */
  hasLists: boolean;
  /** Of the columns that stand for a day. */
  firstHeading: Day | undefined;
  /** Takes the rows from the top. */
  daysOf(row: TableRow): Day[];
  findings: DateFindings;
}

export function columnsWith(roles: readonly Role[], ...wanted: Role[]): number[] {
  return roles.flatMap((role, column) => (wanted.includes(role) ? column : []));
}

/** Gives the ticked ones of some columns in a row. */
export function tickReader(flag: Flag): (row: TableRow, columns: readonly number[]) => number[] {
  const isTicked = remembered(tickIn);
  return (row, columns) =>
    columns.filter((column) => {
      const tick = !!row.cells[column] && isTicked(row.cells[column]);
      if (tick === undefined) flag(row, column, { code: 'cell-not-a-flag' });
      return tick;
    });
}

/** Reads the days of each row from its dates and its ticks. One in the future is flagged instead. */
export function dayReader(table: Table, choices: DateChoices, flag: Flag): DayReader {
  const { roles, today, year } = choices;
  const headingOf = (column: number): string => table.headings[column] ?? '';
  const dateColumns = columnsWith(roles, 'date');
  const stampColumns = columnsWith(roles, 'timestamp');
  const dayColumns = columnsWith(roles, 'ticks').filter((column) => isDate(headingOf(column)));
  const headings = dayColumns.map(headingOf);
  const textsIn = remembered((cell: string) =>
    !/\d/.test(cell) && saysNothing(cell) ? [] : datesIn(cell),
  );
  const textsOf = (columns: number[]): string[] =>
    [...new Set(columns.flatMap((column) => columnCells(table, column)))].flatMap(textsIn);

  const shown = orderShown(new Set([...headings, ...textsOf(dateColumns)]));
  const settled =
    shown.order ??
    orderOfRun(headings, today) ??
    orderShown(textsOf(columnsWith(roles, 'timestamp', 'purchaseDate', 'removedOn'))).order;
  const order = settled ?? choices.dateOrder;
  const dating = { order: order ?? 'month-first', year, today };
  const findings: DateFindings = {
    ambiguousDate: settled === null ? shown.example : null,
    yearlessDate: null,
    carriedDates: 0,
  };

  const wholeDay = remembered((text: string) => dayOf(text, null, { ...dating, year: null }));
  function daysIn(texts: readonly string[], above: Day | null): (Day | null)[] {
    let before = texts.map(wholeDay).find((day) => day !== null) ?? above;
    return texts.map((text) => {
      if (before === null && lacksYear(text)) findings.yearlessDate ??= text;
      const day = wholeDay(text) ?? dayOf(text, before, dating);
      before = day ?? before;
      return day;
    });
  }
  const headingDays = daysIn(headings, null);
  const dayOfColumn = new Map(dayColumns.map((column, at) => [column, headingDays[at] ?? null]));
  const ticked = tickReader(flag);
  const hasLists = dateColumns.some((column) =>
    columnCells(table, column).some((cell) => textsIn(cell).length > 1),
  );
  /** Rows follow each other in time, unless each has a garment's own dates. */
  const isRunning = dateColumns.length === 1 && dayColumns.length === 0 && !hasLists;
  const isDateFirst = roles.indexOf('date') < (columnsWith(roles, 'name', 'garments')[0] ?? 0);
  let above: Day[] = [];
  let latest: Day | null = null;

  function daysOf(row: TableRow): Day[] {
    // Nearly every row of a long log has one whole date.
    const [only] = isRunning ? textsIn(row.cells[dateColumns[0] ?? 0] ?? '') : [];
    const whole = only === undefined ? null : wholeDay(only);
    if (whole === null || whole > today) return daysOfAny(row);
    latest = whole;
    return (above = [whole]);
  }

  function daysOfAny(row: TableRow): Day[] {
    const kept = (column: number, text: string, day: Day | null): Day[] => {
      if (day !== null && day <= today) return [day];
      if (day !== null) flag(row, column, { code: 'cell-in-future' }, text);
      else if (year !== null || !lacksYear(text))
        flag(row, column, { code: 'cell-not-a-day' }, text);
      return [];
    };
    const filled = (columns: number[]): number[] =>
      columns.filter((column) => textsIn(row.cells[column] ?? '').length > 0);
    const dated = filled(dateColumns);
    const given = dated.length > 0 ? dated : filled(stampColumns);
    if (given.length === 0 && isRunning && isDateFirst) {
      if (above.length > 0) findings.carriedDates++;
      return above;
    }
    above = given.flatMap((column) => {
      const cell = row.cells[column] ?? '';
      const isCut = cell.length > LONGEST_CELL;
      if (isCut) flag(row, column, { code: 'cell-end-lost' });
      const texts = isCut ? textsIn(cell).slice(0, -1) : textsIn(cell);
      const days = daysIn(texts, isRunning ? latest : null);
      latest = days.at(-1) ?? latest;
      return texts.flatMap((text, at) => kept(column, text, days[at] ?? null));
    });
    const marked = ticked(row, dayColumns).flatMap((column) =>
      kept(column, headingOf(column), dayOfColumn.get(column) ?? null),
    );
    return [...above, ...marked];
  }

  const [firstHeading] = headingDays.filter((day) => day !== null).sort();
  return { order, isSettled: settled !== null, hasLists, firstHeading, daysOf, findings };
}
