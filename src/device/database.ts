import {
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
} from 'expo-sqlite';

import type { Database, SqlValue } from '@/data/ports/database';

export const DATABASE_NAME = 'wardrobe.db';

function adapt(db: SQLiteDatabase): Database {
  async function execute<Row, T>(
    sql: string,
    params: SqlValue[],
    collect: (result: SQLiteExecuteAsyncResult<Row>) => T | Promise<T>,
  ): Promise<T> {
    const statement = await db.prepareAsync(sql);
    try {
      return await collect(await statement.executeAsync<Row>(params));
    } finally {
      // Finalizing a failed statement fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
    }
  }
  return {
    run: (sql, params = []) => execute(sql, params, (result) => result.changes),
    all: <Row>(sql: string, params: SqlValue[] = []) =>
      execute<Row, Row[]>(sql, params, (result) => result.getAllAsync()),
    exec: (sql) => db.execAsync(sql),
    serialize: () => db.serializeAsync(),
    close: () => db.closeAsync(),
  };
}

export async function openDatabase(): Promise<Database> {
  return adapt(await openDatabaseAsync(DATABASE_NAME));
}

/** Opens a database in memory: an empty one, or a copy of a database file. */
export async function openScratchDatabase(bytes?: Uint8Array): Promise<Database> {
  const options = { useNewConnection: true };
  return adapt(
    await (bytes
      ? deserializeDatabaseAsync(bytes, options)
      : openDatabaseAsync(':memory:', options)),
  );
}
