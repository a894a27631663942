import type { Day } from '../day';
import type { Arrival } from '../waiting/entry';
import { readCell, type CellContext, type CellReading } from './cells';
import type { ColumnFields } from './columns';
import { LONGEST_VALUE } from './csv';
import { dateEvidence, type DateOrder } from './dates';
import { SHEET_SPECS, type SheetField } from './fields';
import { EXACT_HEADING, headingScores, isOwnExport, OWN_HEADING } from './headings';
import { decimalEvidence, type DecimalMark } from './prices';
import { columnCells, type Table } from './table';
import { meaningsFor, wordKey, type WordMeanings } from './unknownWords';

/** What the user has chosen in the preview, and what their device says. */
export interface SheetChoices {
  fields: ColumnFields;
  /** Null until the user has been asked. */
  dateOrder: DateOrder | null;
  /** Settles prices such as 1,299 where their column does not. */
  decimalMark: DecimalMark;
  currency: string;
  today: Day;
  meanings?: WordMeanings;
}

export interface ColumnReading extends CellReading {
  /** Set if the app does not know the word, whether or not the user has explained it. */
  wordKey?: string;
}

export interface ColumnReader {
  column: number;
  field: SheetField;
  /** `row` is what the row has stated so far. */
  read(cell: string, row: Arrival): ColumnReading;
  ambiguousDate: string | null;
  ambiguousPrice: string | null;
}

export function columnReader(
  table: Table,
  column: number,
  field: SheetField,
  choices: SheetChoices,
): ColumnReader {
  const cells = (): string[] =>
    [...new Set(columnCells(table, column))].filter(({ length }) => length <= LONGEST_VALUE);
  const { type } = SHEET_SPECS[field];
  const dates = dateEvidence(type === 'day' ? cells() : []);
  const decimals = decimalEvidence(type === 'price' ? cells() : []);
  const kindScore = headingScores(table.headings[column] ?? '').kind ?? 0;
  const isGrouping =
    kindScore >= EXACT_HEADING && kindScore < OWN_HEADING && !isOwnExport(table.headings);

  function readAnew(cell: string, context: CellContext): ColumnReading {
    const reading = readCell(field, cell, context);
    const isUnknown = reading.problem && cell.length <= LONGEST_VALUE && meaningsFor(field)[0];
    if (!isUnknown) return reading;
    const key = wordKey(field, cell);
    const meaning = choices.meanings?.get(key);
    const meant = meaning === undefined ? reading : readCell(field, meaning ?? '', context);
    return { ...meant, wordKey: key };
  }

  const readings = new Map<string, ColumnReading>();
  return {
    column,
    field,
    read(cell, row) {
      const currency = (field === 'salePrice' ? row.saleCurrency : null) ?? row.currency;
      let key = cell;
      if (type === 'price') key = currency + cell;
      else if (type === 'kind') key = `${row.category} ${cell}`;
      const reading =
        readings.get(key) ??
        readAnew(cell, {
          today: choices.today,
          currencies: [currency, choices.currency],
          category: row.category,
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
