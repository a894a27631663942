import { guessColumns } from '@/domain/spreadsheet/columns';
import { readSheet, type SheetChoices } from '@/domain/spreadsheet/reading';
import { readTable, type Table } from '@/domain/spreadsheet/table';

import { TODAY } from './testStore';

export function readCsv(text: string, choices: Partial<SheetChoices> = {}) {
  return readGuessed(readTable('closet.csv', new TextEncoder().encode(text)), choices);
}

/** Reads a table as the preview does before the user changes anything. */
export function readGuessed(table: Table, choices: Partial<SheetChoices> = {}) {
  const fields = choices.fields ?? guessColumns(table, TODAY);
  const reading = readSheet(table, {
    fields,
    dateOrder: null,
    decimalMark: '.',
    currency: 'USD',
    today: TODAY,
    ...choices,
  });
  return { ...reading, table, fields, items: reading.rows.map((row) => row.item) };
}
