import type { Sql } from '../ports/database';
import { countRows } from '../sql';
import { DATABASE_FILE, LIMITS, MANIFEST_FILE, MEGABYTE, nounOfFile } from './format';
import { ROW_NOUNS } from './nouns';
import { BACKUP_TABLE_NAMES } from './tables';

// Export and import both ask here, so that one never writes what the other refuses.

type Refusal = new (excess: string) => Error;

export function requireFileWithin(name: string, bytes: number, Refuse: Refusal): void {
  const limit =
    { [DATABASE_FILE]: LIMITS.databaseBytes, [MANIFEST_FILE]: LIMITS.manifestBytes }[name] ??
    LIMITS.photoBytes;
  if (bytes > limit) throw new Refuse(`${nounOfFile(name)} is larger than ${limit / MEGABYTE} MB`);
}

export async function requireRowsWithin(db: Sql, Refuse: Refusal): Promise<void> {
  for (const table of BACKUP_TABLE_NAMES) {
    const limit = table === 'items' ? LIMITS.items : LIMITS.rowsPerTable;
    if ((await countRows(db, table)) <= limit) continue;
    throw new Refuse(`it has more than ${limit.toLocaleString('en-US')} ${ROW_NOUNS[table][1]}`);
  }
}
