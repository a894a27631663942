import type { BackupExcess } from '@/domain/problems/backup';

import type { Sql } from '../ports/database';
import { countRows } from '../sql';
import { LIMITS, MEGABYTE, partOfFile } from './format';
import { BACKUP_TABLE_NAMES } from './tables';

// Export and import both ask here, so that one never writes what the other refuses.

type Refusal = new (excess: BackupExcess) => Error;

const PART_LIMITS = {
  catalog: 'databaseBytes',
  manifest: 'manifestBytes',
  photo: 'photoBytes',
} as const;

export function requireFileWithin(name: string, bytes: number, Refuse: Refusal): void {
  const part = partOfFile(name);
  const limit = LIMITS[PART_LIMITS[part]];
  if (bytes > limit) throw new Refuse({ code: 'part-size', part, megabytes: limit / MEGABYTE });
}

export async function requireRowsWithin(db: Sql, Refuse: Refusal): Promise<void> {
  for (const table of BACKUP_TABLE_NAMES) {
    const limit = table === 'items' ? LIMITS.items : LIMITS.rowsPerTable;
    if ((await countRows(db, table)) > limit) throw new Refuse({ code: 'row-count', table, limit });
  }
}
