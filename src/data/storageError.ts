import { UserError } from '@/domain/errors';

import type { Sql } from './ports/database';
import { scalar } from './sql';

// The browser's SQLite reports an exceeded quota as an I/O error.
const OUT_OF_SPACE = /disk is full|disk I\/O|SQLITE_FULL|quota|ENOSPC|no space|enough space/i;
const DAMAGED =
  /disk image is malformed|malformed database|not a database|unsupported file format/i;

/** A message for the user may quote their own text, so only its cause counts. */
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

/** Says why a write failed, in the user's words. */
export function explainFailedWrite(error: unknown): UserError {
  if (error instanceof UserError) return error;
  const detail = error instanceof Error ? error.message : String(error);
  const message = isOutOfSpace(error)
    ? 'Storage is full, so nothing was saved. Free up some space and try again.'
    : `Nothing was saved, because storage failed: ${detail}`;
  return new UserError(message, { cause: error });
}
