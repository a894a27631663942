import type { Day } from '../day';
import { guessColumns, mostly, reassigned } from '../spreadsheet/columns';
import type { SheetField } from '../spreadsheet/fields';
import { EXACT_HEADING, headingScores } from '../spreadsheet/headings';
import { categoryIn } from '../spreadsheet/nouns';
import { columnCells, type Table } from '../spreadsheet/table';
import { hasTerm, isTerm, saysNothing } from '../spreadsheet/terms';
import { countIn, namesIn, tickIn } from './cells';
import { datesIn, isDate, lacksYear, monthStartedBy, periodNamed } from './when';

/** What only a log has. `ticks` stand under a day or a garment, and `period` under a month or year. */
// prettier-ignore
export const LOG_ROLES = [
  'date', 'garments', 'note', 'change', 'timestamp', 'ticks', 'period', 'initial',
] as const;
export type LogRole = (typeof LOG_ROLES)[number];

/** What a column of a log is read as. A closet's field describes the row's one garment. */
export type Role = LogRole | SheetField | null;

export function isLogRole(role: Role): role is LogRole {
  return LOG_ROLES.includes(role as LogRole);
}

const IN_SEVERAL: readonly Role[] = ['date', 'garments', 'note', 'ticks', 'period', 'tags'];

export function withRole(roles: readonly Role[], column: number, role: Role): Role[] {
  return reassigned(roles, column, role, IN_SEVERAL);
}

export interface LogGuess {
  isLog: boolean;
  /** For reading it as a log, whether or not it looks like one. */
  roles: Role[];
}

interface Column {
  index: number;
  heading: string;
  /** The first that say something. */
  cells: string[];
  role: Role;
}

const SAMPLE_SIZE = 50;
const NAMING: readonly Role[] = ['name', 'id', 'photo'];
const DESCRIBING: readonly Role[] = ['id', 'photo', 'category', 'kind', 'color', 'brand'];
const OF_CLOSETS: readonly Role[] = ['priceCents', 'size', 'earlierWears', 'source', 'status'];

const names = (heading: string, field: SheetField): boolean =>
  (headingScores(heading)[field] ?? 0) >= EXACT_HEADING;
const holdsCounts = ({ cells }: Column): boolean =>
  cells.length === 0 || mostly(cells, (cell) => countIn(cell) !== undefined);
const holdsTicks = ({ cells }: Column): boolean =>
  cells.length === 0 || mostly(cells, (cell) => tickIn(cell) !== undefined);
const saysWears = ({ heading }: Column): boolean =>
  hasTerm('wears', heading) && !hasTerm('lookalike', heading);
const unnumbered = (heading: string): string => heading.replace(/[\s#_]*\d+$/, '');

/** "Mar 25" and 2025-03-01 are months if the next column is another month, and otherwise days. */
function areMonths(dated: readonly Column[], today: Day): boolean {
  const months = dated.map(({ heading }) => periodNamed(heading) ?? monthStartedBy(heading, today));
  const couldBeDays = dated.every(({ heading }) => /^\d\d?\W\d/.test(heading));
  return (
    months.length > 1 &&
    months.every((month, at) => month !== null && month.slice(5) !== months[at - 1]?.slice(5)) &&
    dated.every(holdsCounts) &&
    (!couldBeDays || dated.some(({ cells }) => cells.some((cell) => (countIn(cell) ?? 0) > 1)))
  );
}

/** Marks the columns that stand for a day, a month or a year. */
function markTimes(columns: readonly Column[], today: Day): void {
  const dated = columns.filter(({ heading }) => isDate(heading));
  const role = areMonths(dated, today) ? 'period' : 'ticks';
  for (const column of dated) column.role = role;
  const periods = columns.filter(({ role, heading }) => role === null && periodNamed(heading));
  const counted = periods.filter(holdsCounts);
  // A lone "2023" may as well say what was bought that year.
  if (counted.length + dated.length > 1 || counted.some(saysWears)) {
    for (const column of periods) column.role = 'period';
  }
}

/** How surely a column of dates holds those of wears, by its heading. */
const RANK = { noDates: 0, other: 1, blank: 2, timestamp: 3, date: 4, worn: 5 };

function dateRank(column: Column): number {
  const { heading, cells } = column;
  const hold = (test: (text: string) => boolean): boolean =>
    mostly(cells, (cell) => datesIn(cell).some(test));
  // 45000 is a day only under "Date".
  const isWritten = (text: string): boolean => /\D/.test(text) && isDate(text);
  if (saysWears(column) && hold(isWritten)) return RANK.worn;
  if (isTerm('date', heading.replace(/s$/, ''))) return hold(isDate) ? RANK.date : RANK.noDates;
  if (isTerm('timestamp', heading)) return hold(isDate) ? RANK.timestamp : RANK.noDates;
  // Without such a heading, 12.5 is a price.
  if (!hold((text) => isWritten(text) && !lacksYear(text))) return RANK.noDates;
  return heading === '' ? RANK.blank : RANK.other;
}

/** Gives the open columns the fields that a closet of them alone would have. */
function markFields(columns: readonly Column[], table: Table, today: Day): void {
  const open = columns.filter(({ role }) => role === null);
  const rows = table.rows
    .slice(0, 2000)
    .map((row) => ({ ...row, cells: open.map(({ index }) => row.cells[index] ?? '') }));
  const headings = open.map(({ heading }) => heading);
  const fields = guessColumns({ ...table, headings, rows }, today);
  open.forEach((column, at) => (column.role = fields[at] ?? null));
}

/** Marks the counts that stand beside a garment's days. */
function markCounts(columns: readonly Column[]): void {
  const counts = columns.filter((column) => column.role === null && holdsCounts(column));
  const initial = counts.find(
    (one) => isTerm('initial', one.heading) || (hasTerm('initial', one.heading) && saysWears(one)),
  );
  if (initial) initial.role = 'initial';
  const total = counts.find(
    (one) => one !== initial && (saysWears(one) || isTerm('total', one.heading)),
  );
  if (total) total.role = 'earlierWears';
}

/** What a column is in a sheet with a row for each day, outfit or wear. */
function roleInDay(column: Column, all: readonly Column[]): Role {
  const { heading, cells } = column;
  const stem = unnumbered(heading);
  const isNumbers = mostly(cells, (cell) => /^\d+$/.test(cell));
  if (names(heading, 'notes')) return 'note';
  if (isTerm('change', heading)) return 'change';
  if (isTerm('outfit', stem)) return isNumbers && all.length > 2 ? 'change' : 'garments';
  if (names(stem, 'name')) {
    return all.some((one) => one !== column && unnumbered(one.heading) === stem)
      ? 'garments'
      : null;
  }
  // "Shoe size" and "Top color" are no slots.
  if (Object.keys(headingScores(heading)).some((field) => field !== 'name')) return null;
  if (categoryIn(heading) === null) return null;
  const isNumbered = isNumbers && cells.some((cell) => Number(cell) > 2);
  return cells.length > 0 && holdsTicks(column) && !isNumbered ? 'ticks' : 'garments';
}

function markDayColumns(columns: readonly Column[], table: Table, today: Day): void {
  const marked = (...roles: Role[]) => columns.filter(({ role }) => roles.includes(role));
  for (const column of marked(null)) column.role = roleInDay(column, columns);
  const isSlot = ({ heading }: Column): boolean => categoryIn(heading) !== null;
  const holdsGarments = ({ cells }: Column): boolean => mostly(cells, categoryIn);

  if (marked('garments', 'ticks').some(isSlot)) {
    // Beside slots, "Outfit" may hold a title, and "Layer" garments.
    for (const column of marked(null, 'garments').filter((one) => !isSlot(one))) {
      const isOpen = Object.keys(headingScores(column.heading)).length === 0;
      column.role = (isOpen || column.role) && holdsGarments(column) ? 'garments' : null;
    }
    return;
  }
  const [list, ...more] = marked('garments');
  const hasNames = marked(null).some((one) => names(one.heading, 'name') && holdsGarments(one));
  if (list && (more.length > 0 || !hasNames || holdsGarments(list))) return;
  if (list) list.role = 'change';

  markFields(columns, table, today);
  const [name] = marked('name');
  if (name && marked(...DESCRIBING).length === 0) name.role = 'garments';
  if (name || marked('id', 'photo').length > 0) return;
  // Under a heading that says nothing, garments look like categories.
  for (const column of marked(null, 'category', 'kind', 'color')) {
    if (holdsGarments(column) && !names(column.heading, 'category')) column.role = 'garments';
  }
}

/** Tells a log from a closet, and guesses what each column of it holds. */
export function guessLog(table: Table, today: Day): LogGuess {
  const columns = table.headings.map((heading, index): Column => {
    const cells = [...new Set(columnCells(table, index, SAMPLE_SIZE))];
    return { index, heading, cells: cells.filter((cell) => !saysNothing(cell)), role: null };
  });
  const guess = (isLog: boolean): LogGuess => ({ isLog, roles: columns.map(({ role }) => role) });
  const asGarmentRows = (): LogGuess => {
    markCounts(columns);
    markFields(columns, table, today);
    // Under no heading, names such as "Tee" look like categories.
    const first = columns.find(({ role }) => role === 'category' || role === 'kind');
    if (
      first &&
      !names(first.heading, 'category') &&
      !columns.some(({ role }) => NAMING.includes(role))
    )
      first.role = 'name';
    return guess(true);
  };

  markTimes(columns, today);
  if (columns.some(({ role }) => role !== null)) return asGarmentRows();

  const ranks = columns.map(dateRank);
  const rank = Math.max(RANK.other, ...ranks);
  const dates = columns[ranks.indexOf(rank)];
  for (const column of columns) {
    // Some sheets go on with "Worn 2" and "Worn 3".
    if (column === dates || ranks[column.index] === RANK.worn) column.role = 'date';
    else if (ranks[column.index] === RANK.timestamp) column.role = 'timestamp';
  }
  const listsDates = (cell: string): boolean =>
    cell.length > 10 && datesIn(cell).slice(1).some(isDate);
  const hasLists =
    rank > RANK.other && dates && columnCells(table, dates.index, 500).some(listsDates);
  if (hasLists || ranks.filter((one) => one === RANK.worn).length > 1) return asGarmentRows();

  markDayColumns(columns, table, today);
  const isCloset = columns.some(({ role }) => OF_CLOSETS.includes(role));
  // In a row for each wear, a count is a running one.
  for (const column of columns) if (column.role === 'earlierWears') column.role = null;
  const worn = ['garments', 'ticks', ...NAMING]
    .map((role) => columns.filter((column) => column.role === role))
    .find((found) => found.length > 0);
  const first = worn?.[0];
  if (!dates || !first || rank === RANK.other) return guess(false);

  // A plain "Date" beside a name is as often the day of a purchase.
  const all = columnCells(table, first.index, 2000);
  const repeated = 1 - new Set(all).size / all.length;
  const hasPrices = columns.some(({ heading }) => names(heading, 'priceCents'));
  const listed = namesIn(() => false);
  const hasOutfits =
    first.role === 'garments' &&
    mostly(first.cells, (cell) => listed(cell).filter(categoryIn).length > 1);
  if (rank === RANK.worn || worn.length > 1 || hasOutfits) return guess(true);
  if (isCloset || hasPrices) return guess(repeated > 0.6 && dates.index < first.index);
  return guess(dates.index < first.index || repeated > 0.3);
}
