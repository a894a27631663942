import { UserError } from '../errors';
import type { SheetLimit } from '../problems/spreadsheet';

export const SHEET_LIMITS: Readonly<Record<SheetLimit, number>> = {
  bytes: 20 * 1024 * 1024,
  /** Of a workbook's cells and styles. Its pictures stay packed. */
  unpacked: 20 * 1024 * 1024,
  rows: 50_000,
  columns: 2000,
  cells: 1_000_000,
  /** As far down as a spreadsheet program goes. */
  lines: 1_048_576,
  quotes: 500_000,
};

export function tooLarge(fileName: string, limit: SheetLimit): UserError {
  return new UserError({ code: 'sheet-too-large', fileName, limit, most: SHEET_LIMITS[limit] });
}
