import { UserError } from '../errors';

export const SHEET_LIMITS = {
  bytes: { most: 20 * 1024 * 1024, text: '20 MB' },
  rows: { most: 50_000, text: '50,000 rows' },
  columns: { most: 2000, text: '2,000 columns' },
  cells: { most: 1_000_000, text: 'a million cells' },
  /** As far down as a spreadsheet program goes. */
  lines: { most: 1_048_576, text: '1,048,576 rows, counting empty ones' },
  quotes: { most: 500_000, text: '500,000 quotation marks inside cells' },
} as const;

export type SheetLimit = keyof typeof SHEET_LIMITS;

export function tooLarge(fileName: string, limit: SheetLimit): UserError {
  return new UserError(
    `“${fileName}” has more than ${SHEET_LIMITS[limit].text}. Split it into smaller files.`,
  );
}
