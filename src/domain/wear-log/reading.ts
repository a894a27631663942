import type { Day } from '../day';
import type { Sharing } from '../matching/match';
import { remembered } from '../remembered';
import { isBlankCell, textOfCell } from '../spreadsheet/csv';
import type { CellProblem, SheetReading } from '../spreadsheet/reading';
import type { TableRow } from '../spreadsheet/splitRows';
import type { Table } from '../spreadsheet/table';
import { openDiary, type LoggedDay } from './diary';
import { logged, rowOfName, type LoggedGarment } from './named';
import { countReader } from './rowCounts';
import {
  columnsWith,
  dayReader,
  tickReader,
  type DateChoices,
  type DateFindings,
  type Flag,
} from './rowDays';
import { describedGarments, listedGarments, type GarmentChoices } from './rowGarments';
import { isDate } from './when';

export type LogChoices = DateChoices & GarmentChoices;

export interface LogReading
  extends
    DateFindings,
    Pick<SheetReading, 'problems' | 'skipped' | 'unknownWords' | 'ambiguousPrice'> {
  garments: LoggedGarment[];
  sharing: Sharing;
  /** Oldest first. Garments go by their keys. */
  days: ReadonlyMap<Day, LoggedDay>;
}

/** Reads a log of any shape: each row says that its garments were worn on its days. */
export function readLog(table: Table, choices: LogChoices): LogReading {
  const { roles, currency } = choices;
  const problems: CellProblem[] = [];
  const flag: Flag = (row, column, problem, cell = row.cells[column] ?? '') =>
    problems.push({ row: row.number, column, cell, problem });
  const headingOf = (column: number): string => table.headings[column] ?? '';

  const dates = dayReader(table, choices, flag);
  const described = describedGarments(table, { ...choices, dateOrder: dates.order });
  const countsOf = countReader(table, choices, flag);
  const ticked = tickReader(flag);
  const tickColumns = columnsWith(roles, 'ticks');
  const garmentColumns = tickColumns.filter((column) => !isDate(headingOf(column)));
  const garmentOver = remembered((column: number) =>
    logged(rowOfName(headingOf(column), '', currency)),
  );
  const noteColumns = columnsWith(roles, 'note');
  const changeColumn = roles.indexOf('change');
  const isRowEach = garmentColumns.length < tickColumns.length || roles.includes('period');
  const hasOwnRows =
    isRowEach || dates.hasLists || columnsWith(roles, 'initial', 'earlierWears').length > 0;
  const listed = listedGarments(table, columnsWith(roles, 'garments'), choices);
  const rowsAreOutfits = listed.some(({ length }) => length > 1);

  const labelsIn = remembered(
    (cell: string): string[] =>
      (/^[\d\s.,;+&]+$/.test(cell) && cell.match(/\d+/g)) || [cell.toLowerCase()],
  );
  function changesOf(row: TableRow): string[] {
    if (changeColumn < 0) return [rowsAreOutfits ? String(row.number) : ''];
    return labelsIn(row.cells[changeColumn] ?? '');
  }

  const garments = new Map<string, LoggedGarment>();
  const copies = new Map<string, number>();
  const diary = openDiary();
  const skipped = [...table.skipped];

  /** The row's own garment, with its counts. Two equal rows of a grid are two garments. */
  function ownGarment(row: TableRow, given: LoggedGarment, days: readonly Day[]): LoggedGarment {
    if (!hasOwnRows) return garments.get(given.key) ?? { ...given, hasDetails: false };
    const copy = isRowEach ? (copies.get(given.key) ?? 0) : 0;
    copies.set(given.key, copy + 1);
    const counts = countsOf(row, dates.firstHeading ?? [...days].sort()[0]);
    return { ...given, key: `${given.key}${copy || ''}`, counts, days: [] };
  }

  table.rows.forEach((row, index) => {
    const garment = described.garments[index];
    const others = [...(listed[index] ?? []), ...ticked(row, garmentColumns).map(garmentOver)];
    const days = dates.daysOf(row);
    const worn = garment ? [ownGarment(row, garment, days), ...others] : others;
    const isCounted = Object.keys(worn[0]?.counts ?? {}).length > 0;
    if (worn.length === 0 || !(days.length > 0 || isCounted || worn[0]?.hasDetails)) {
      skipped.push(row);
      return;
    }
    for (const one of worn) garments.set(one.key, one);
    for (const day of days) {
      for (const change of changesOf(row)) for (const { key } of worn) diary.wear(day, change, key);
    }
    for (const column of noteColumns) {
      const note = row.cells[column] ?? '';
      const fits =
        isBlankCell(note) || days.map((day) => diary.note(day, textOfCell(note))).every(Boolean);
      if (!fits) flag(row, column, { code: 'cell-end-lost' });
    }
  });

  const days = diary.days(changeColumn < 0 ? 'once' : 'kept');
  for (const [day, { masks }] of days) for (const key in masks) garments.get(key)?.days.push(day);
  return {
    ...dates.findings,
    ambiguousDate:
      dates.findings.ambiguousDate ?? (dates.isSettled ? null : described.ambiguousDate),
    ambiguousPrice: described.ambiguousPrice,
    unknownWords: described.unknownWords,
    garments: [...garments.values()],
    sharing: isRowEach ? 'one-each' : 'shared',
    days,
    problems: [...problems, ...described.problems].sort((a, b) => a.row - b.row),
    skipped: skipped.sort((a, b) => a.number - b.number),
  };
}
