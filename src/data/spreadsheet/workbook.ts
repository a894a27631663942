import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { problemOf, UserError } from '@/domain/errors';
import { sumOf } from '@/domain/lists';
import { SHEET_LIMITS, tooLarge } from '@/domain/spreadsheet/limits';
import { tidied, type TableRow } from '@/domain/spreadsheet/splitRows';

import { listZip, readZipEntry } from '../backup/zipReader';
import type { ReadableFile } from '../ports/files';

const XML_PART = /^xl\/.*\.xml(?:\.rels)?$/;
/** A row or a cell: its column's letters, its row, and a slash if it is empty. */
const ADDRESS =
  /<(?:\w+:)?(?:c|row)\s(?:[^<>]*?\s)?r\s*=\s*["']([^\d"'<>]*)([^"'<>]*)["'][^<>]*?(\/?)>/g;
/** The library fills in every cell up to a sheet's last row and column. A log's grid is mostly such. */
const MOST_SPANNED = 10 * SHEET_LIMITS.cells;

const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** How many cells a part spans. One far corner in a small file would otherwise fill the memory. */
function spanOf(fileName: string, part: Uint8Array): number {
  let [lastLine, lastRow, lastColumn] = [0, 0, 0];
  for (const [, letters, row, slash] of new TextDecoder().decode(part).matchAll(ADDRESS)) {
    lastLine = Math.max(lastLine, Number(row) || 0);
    if (!letters || slash) continue;
    lastRow = lastLine;
    lastColumn = Math.max(lastColumn, columnNumber(letters));
  }
  if (lastLine > SHEET_LIMITS.lines) throw tooLarge(fileName, 'lines');
  if (lastColumn > SHEET_LIMITS.columns) throw tooLarge(fileName, 'columns');
  return lastLine + lastRow * lastColumn;
}

/**
 * The workbook without compression or pictures. Left to itself, the library unpacks any size, and
 * starts a worker for a large sheet, which phones do not have.
 */
async function unpacked(fileName: string, file: ReadableFile): Promise<Uint8Array> {
  const entries = (await listZip(file)).filter(({ name }) => XML_PART.test(name));
  const size = sumOf(entries, (entry) => Math.max(entry.size, entry.packedSize));
  if (size > SHEET_LIMITS.unpacked) throw tooLarge(fileName, 'unpacked');
  const parts: Record<string, Uint8Array> = {};
  let spanned = 0;
  for (const entry of entries) {
    const part = await readZipEntry(file, entry);
    if (part?.length !== entry.size) throw new Error(`${entry.name} cannot be unpacked.`);
    spanned += spanOf(fileName, part);
    if (spanned > MOST_SPANNED) throw tooLarge(fileName, 'cells');
    parts[entry.name] = part;
  }
  return zipSync(parts, { level: 0 });
}

/** Text that reads one way in every locale. With three decimals, 1.299 could be thousands. */
function cellText(value: unknown): string {
  if (typeof value === 'string') return tidied(value);
  if (typeof value === 'number') return String(Number(value.toFixed(2)));
  if (typeof value === 'boolean') return value ? 'TRUE' : 'FALSE';
  if (!(value instanceof Date)) return '';
  // A time is a fraction of a day, so midnight can come out a moment early.
  const moment = new Date(value.getTime() + 500);
  if (Number.isNaN(moment.getTime())) return '#NUM!';
  return moment.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

function filledRows(data: readonly (readonly unknown[])[] = []): TableRow[] {
  return data.flatMap((values, index) => {
    let width = values.length;
    while (width > 0 && values[width - 1] === null) width--;
    return width === 0 ? [] : { number: index + 1, cells: values.slice(0, width).map(cellText) };
  });
}

/** Each sheet's cells as text. A formula gives the value that was saved with it. */
export async function readWorkbook(
  fileName: string,
  file: ReadableFile,
): Promise<{ name: string; rows: TableRow[] }[]> {
  try {
    return (await readXlsxFile(await unpacked(fileName, file))).map(({ sheet, data }) => {
      const rows = filledRows(data);
      const cellCount = sumOf(rows, (row) => row.cells.length);
      if (cellCount > SHEET_LIMITS.cells) throw tooLarge(fileName, 'cells');
      return { name: sheet, rows };
    });
  } catch (error) {
    if (problemOf(error).code === 'sheet-too-large') throw error;
    throw new UserError({ code: 'workbook-unreadable', fileName }, { cause: error });
  }
}
