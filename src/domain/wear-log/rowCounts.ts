import { addDays, type Day } from '../day';
import { FIELDS } from '../item/fields';
import { remembered } from '../remembered';
import type { TableRow } from '../spreadsheet/splitRows';
import type { Table } from '../spreadsheet/table';
import { saysNothing } from '../spreadsheet/terms';
import { countIn } from './cells';
import { columnsWith, type DateChoices, type Flag } from './rowDays';
import type { Count, Counts, Period } from './tally';
import { lastDayOf, monthStartedBy, periodNamed, SOME_MONTH } from './when';

/** Gives a row's counts of wears. `firstDay` is where its dated wears begin. */
export function countReader(
  table: Table,
  { roles, today }: DateChoices,
  flag: Flag,
): (row: TableRow, firstDay: Day | undefined) => Counts {
  const numberIn = remembered(countIn);
  const columns = columnsWith(roles, 'period', 'initial', 'earlierWears').map((column) => {
    const heading = table.headings[column] ?? '';
    const named = periodNamed(heading) ?? monthStartedBy(heading, today) ?? SOME_MONTH;
    const other = roles[column] === 'initial' ? 'initial' : 'total';
    const period = roles[column] === 'period' ? named : other;
    const start = /^\d/.test(period) ? `${period}-01-01`.slice(0, 10) : undefined;
    return { column, period, start, end: start ? lastDayOf(period) : today };
  });
  const [firstPeriod] = columns.map(({ start }) => start).sort();

  return (row, firstDay) => {
    const counts: Record<Period, Count> = {};
    for (const { column, period, start = '', end } of columns) {
      const cell = row.cells[column] ?? '';
      const number = numberIn(cell);
      if (number === undefined) {
        if (!saysNothing(cell)) flag(row, column, { code: 'cell-not-a-count' });
      } else if (start > today) {
        if (number > 0) flag(row, column, { code: 'cell-in-future' });
      } else {
        const count = Math.min(number + (counts[period]?.count ?? 0), FIELDS.earlierWears.most);
        counts[period] = { count, until: end < today ? end : today };
      }
    }
    const { initial, [SOME_MONTH]: months } = counts;
    if (initial) {
      const [begun] = [firstDay, firstPeriod].sort();
      if (begun !== undefined && begun <= today) initial.until = addDays(begun, -1);
      // Neither has dates, so they would be taken to overlap.
      if (months) months.count = Math.min(months.count + initial.count, FIELDS.earlierWears.most);
    }
    return counts;
  };
}
