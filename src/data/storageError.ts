import { UserError } from '@/domain/errors';

// The browser's SQLite reports an exceeded quota as an I/O error.
const OUT_OF_SPACE = /disk is full|disk I\/O|SQLITE_FULL|quota|ENOSPC|no space|enough space/i;

/** Says why a write failed, in the user's words. */
export function explainFailedWrite(error: unknown): UserError {
  if (error instanceof UserError) return error;
  const detail = error instanceof Error ? error.message : String(error);
  const message = OUT_OF_SPACE.test(String(error))
    ? 'Storage is full, so nothing was saved. Free up some space and try again.'
    : `Nothing was saved, because storage failed: ${detail}`;
  return new UserError(message, { cause: error });
}
