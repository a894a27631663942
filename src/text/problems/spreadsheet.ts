import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';

import { COLORS } from '@/domain/item/choices';
import { FIELDS } from '@/domain/item/fields';
import type { SheetLimit, SpreadsheetProblem } from '@/domain/problems/spreadsheet';

import { valueLabel } from '../fieldValues';
import { andList, sentences } from '../lists';
import { INPUT_TEXTS } from './input';
import { textFrom, type Texts } from './texts';

const TOO_LARGE: Readonly<Record<SheetLimit, (fileName: string, most: number) => string>> = {
  bytes: (fileName, most) => {
    const megabytes = i18n.number(most / 2 ** 20);
    return t`“${fileName}” has more than ${megabytes} MB.`;
  },
  unpacked: (fileName, most) => {
    const megabytes = i18n.number(most / 2 ** 20);
    return t`“${fileName}” has more than ${megabytes} MB when unpacked.`;
  },
  rows: (fileName, most) =>
    plural(most, {
      one: `“${fileName}” has more than # row.`,
      other: `“${fileName}” has more than # rows.`,
    }),
  columns: (fileName, most) =>
    plural(most, {
      one: `“${fileName}” has more than # column.`,
      other: `“${fileName}” has more than # columns.`,
    }),
  cells: (fileName, most) =>
    plural(most, {
      1_000_000: `“${fileName}” has more than a million cells.`,
      one: `“${fileName}” has more than # cell.`,
      other: `“${fileName}” has more than # cells.`,
    }),
  lines: (fileName, most) =>
    plural(most, {
      one: `“${fileName}” has more than # row, counting empty ones.`,
      other: `“${fileName}” has more than # rows, counting empty ones.`,
    }),
  quotes: (fileName, most) =>
    plural(most, {
      one: `“${fileName}” has more than # quotation mark inside cells.`,
      other: `“${fileName}” has more than # quotation marks inside cells.`,
    }),
};

export const SPREADSHEET_TEXTS: Texts<SpreadsheetProblem> = {
  'sheet-too-large': ({ fileName, limit, most }) =>
    sentences(TOO_LARGE[limit](fileName, most), t`Split it into smaller files.`),
  'sheet-not-text': ({ fileName }) =>
    t`“${fileName}” is not UTF-8 text. In Excel, choose Save As and then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.`,
  'workbook-unreadable': ({ fileName }) =>
    t`“${fileName}” is damaged, or is not an Excel workbook. Save it again as .xlsx or CSV.`,
  'workbook-old-or-locked': ({ fileName }) =>
    t`“${fileName}” has a password or is in Excel’s old format. Save it as .xlsx, without a password.`,
  'sheet-open-quote': ({ fileName, row }) =>
    t`Row ${row} of “${fileName}” has a quotation mark (") that is not closed, so the rows after it cannot be told apart. Close or remove it.`,
  'sheet-empty': ({ fileName }) => t`“${fileName}” has no rows of items.`,
  'cell-too-long': () => t`Too long to read.`,
  'cell-end-lost': () => t`Too long, so its end is left out.`,
  'cell-past-headings': () => t`Past the last heading. Check that this row’s cells line up.`,
  'cell-start-kept': ({ reason }) =>
    sentences(textFrom(INPUT_TEXTS, reason), t`The start is kept.`),
  'cell-too-many-colors': ({ most }) =>
    plural(most, {
      one: 'Only the first color is kept.',
      other: 'Only the first # colors are kept.',
    }),
  'cell-not-an-option': ({ field }) => {
    const options: readonly string[] = FIELDS[field].options;
    if (options === COLORS) return t`Not a color the app knows.`;
    const choices = andList(options.map((option) => valueLabel(field, option)));
    return t`The app knows only ${choices}.`;
  },
  'cell-not-a-category': () => t`Not a category the app knows.`,
  'cell-not-a-count': () => t`Not a count.`,
  'cell-not-a-day': () => t`Not a date with a day, month and year.`,
  'cell-in-future': () => t`This date is in the future.`,
  'cell-not-a-file-name': () => t`Not a file name.`,
  'cell-not-a-flag': () => t`Not a yes or a no.`,
  'cell-not-a-price': () => t`Not a price.`,
  'cell-not-sold': () => t`Only a garment with the status Sold keeps a sale price.`,
  'cell-not-a-status': () => t`Not active, donated, sold or discarded.`,
};
