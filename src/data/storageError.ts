import { UserError } from '@/domain/errors';

// The browser's SQLite reports an exceeded quota as an I/O error.
const OUT_OF_SPACE = /disk is full|disk I\/O|SQLITE_FULL|quota|ENOSPC|no space|enough space/i;
const DAMAGED = /disk image is malformed|malformed database|not a database|no such table/i;

export function isOutOfSpace(error: unknown): boolean {
  return OUT_OF_SPACE.test(String(error));
}

/** Whether the database file itself is broken, so that trying again cannot help. */
export function isDamage(error: unknown): boolean {
  // A message for the user may quote their own text, so only its cause counts.
  return DAMAGED.test(String(error instanceof UserError ? error.cause : error));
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
