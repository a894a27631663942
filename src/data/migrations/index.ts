import { UserError } from '@/domain/errors';

import type { Sql } from '../ports/database';
import { inTransaction, scalar } from '../sql';
import { INITIAL } from './001-initial';
import { DETAILS } from './002-details';

/** Forward only. The migration at index N takes a database from version N to N + 1. */
export const MIGRATIONS: readonly string[] = [INITIAL, DETAILS];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerSchemaError extends UserError {
  constructor(found: number, supported: number) {
    super({ code: 'newer-format', found, supported });
  }
}

export async function migrate(db: Sql, migrations: readonly string[] = MIGRATIONS): Promise<void> {
  const version = (await scalar<number>(db, 'PRAGMA user_version')) ?? 0;
  if (version > migrations.length) throw new NewerSchemaError(version, migrations.length);
  if (version === migrations.length) return;

  // With foreign keys on, rebuilding a table would delete every row that points at it.
  await db.exec('PRAGMA foreign_keys = OFF');
  await inTransaction(db, async () => {
    for (const migration of migrations.slice(version)) await db.exec(migration);
    const orphans = await db.all('PRAGMA foreign_key_check');
    if (orphans.length > 0) throw new Error('The migration left rows that point at nothing.');
    await db.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
