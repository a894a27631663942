import { problemOf, UserError } from '@/domain/errors';
import { best } from '@/domain/lists';
import {
  checkSheetSize,
  headingWeight,
  readTable,
  tableIn,
  type Table,
} from '@/domain/spreadsheet/table';

import type { ReadableFile } from '../ports/files';
import { readWorkbook } from './workbook';

export interface NamedTable {
  /** The sheet's name if the file has several, or else the file's. */
  name: string;
  table: Table;
}

type Sheets = readonly [NamedTable, ...NamedTable[]];

// Android may not tell a file's name, so its first bytes say what it is.
const ZIP = [0x50, 0x4b, 3, 4];
const OLD_OR_LOCKED_WORKBOOK = [0xd0, 0xcf, 0x11, 0xe0];

async function workbookSheets(fileName: string, file: ReadableFile): Promise<Sheets> {
  const [first, ...rest] = (await readWorkbook(fileName, file)).flatMap(({ name, rows }) => {
    try {
      return { name, table: tableIn(fileName, rows) };
    } catch (error) {
      if (problemOf(error).code === 'sheet-empty') return [];
      throw error;
    }
  });
  if (first === undefined) throw new UserError({ code: 'sheet-empty', fileName });
  return rest.length === 0 ? [{ ...first, name: fileName }] : [first, ...rest];
}

/** The table of a CSV file, or of each sheet of a workbook that has one. */
export async function openSheets(fileName: string, file: ReadableFile): Promise<Sheets> {
  checkSheetSize(fileName, file.size);
  const start = await file.read(0, ZIP.length);
  const startsWith = (bytes: number[]): boolean => bytes.every((byte, at) => start[at] === byte);
  if (startsWith(ZIP)) return workbookSheets(fileName, file);
  if (startsWith(OLD_OR_LOCKED_WORKBOOK)) {
    throw new UserError({ code: 'workbook-old-or-locked', fileName });
  }
  return [{ name: fileName, table: readTable(fileName, await file.read(0, file.size)) }];
}

/** As much as two known headings weigh. */
const CONVINCING = 4;

/** The first sheet with known headings, which passes over a cover page or a summary. */
export function likeliestSheet(sheets: Sheets): NamedTable {
  const weight = ({ table }: NamedTable): number =>
    Math.min(CONVINCING, headingWeight({ cells: table.headings }));
  return best(sheets, 1, weight)[0] ?? sheets[0];
}
