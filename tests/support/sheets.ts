import { guessColumns } from '@/domain/spreadsheet/columns';
import { readSheet, type SheetChoices } from '@/domain/spreadsheet/reading';
import { readTable } from '@/domain/spreadsheet/table';

import { TODAY } from './testStore';

/** Reads CSV text as the preview does before the user changes anything. */
export function readCsv(text: string, choices: Partial<SheetChoices> = {}) {
  const table = readTable('closet.csv', new TextEncoder().encode(text));
  const fields = choices.fields ?? guessColumns(table, TODAY);
  const reading = readSheet(table, {
    fields,
    dateOrder: null,
    decimalMark: '.',
    currency: 'USD',
    today: TODAY,
    ...choices,
  });
  return { ...reading, fields, items: reading.rows.map((row) => row.item) };
}
