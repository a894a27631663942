import { detailOf, UserError } from '@/domain/errors';

import type { Sql } from './ports/database';
import { scalar } from './sql';

// The browser's SQLite reports an exceeded quota as an I/O error.
const OUT_OF_SPACE = /disk is full|disk I\/O|SQLITE_FULL|quota|ENOSPC|no space|enough space/i;
const DAMAGED =
  /disk image is malformed|malformed database|not a database|unsupported file format/i;

/** A refusal may quote the user's own text, so only its cause counts. */
function reportOf(error: unknown): string {
  return String(error instanceof UserError ? error.cause : error);
}

export function isOutOfSpace(error: unknown): boolean {
  return OUT_OF_SPACE.test(reportOf(error));
}

/** Whether the database file itself is broken, so that trying again cannot help. */
export function isDamage(error: unknown): boolean {
  return DAMAGED.test(reportOf(error));
}

/** A missing table is a mistyped query, unless SQLite's own check finds the file broken. */
export async function confirmDamage(db: Sql, error: unknown): Promise<unknown> {
  if (!/no such table/.test(reportOf(error))) return error;
  return scalar(db, 'PRAGMA quick_check(1)').then(
    (verdict) => (verdict === 'ok' ? error : new Error('malformed database', { cause: error })),
    (failure: unknown) => (isDamage(failure) ? failure : error),
  );
}

export function explainFailedWrite(error: unknown): UserError {
  if (error instanceof UserError) return error;
  return new UserError(
    isOutOfSpace(error)
      ? { code: 'storage-full' }
      : { code: 'storage-failed', detail: detailOf(error) },
    { cause: error },
  );
}
