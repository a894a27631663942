import {
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Database, SqlValue } from '@/data/ports/database';

import { countSetAside, markSetAside } from './setAside';

// A browser's SQLite cannot rename a file, so the replacement of a damaged one gets the next name.
function fileName(setAside: number): string {
  return setAside === 0 ? 'wardrobe.db' : `wardrobe-${setAside + 1}.db`;
}

function adapt(db: SQLiteDatabase): Database {
  // Statements not in use. Each call crosses to another thread, and reuse saves two of five.
  // Closing the database finalizes them.
  const prepared = new Map<string, SQLiteStatement[]>();

  async function execute<Row, T>(
    sql: string,
    params: SqlValue[],
    collect: (result: SQLiteExecuteAsyncResult<Row>) => T | Promise<T>,
  ): Promise<T> {
    const statement = prepared.get(sql)?.pop() ?? (await db.prepareAsync(sql));
    try {
      const result = await collect(await statement.executeAsync<Row>(params));
      prepared.set(sql, [...(prepared.get(sql) ?? []), statement]);
      return result;
    } catch (error) {
      // Finalizing a failed statement fails too, with a message that would hide the cause.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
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
  return adapt(await openDatabaseAsync(fileName(countSetAside())));
}

/** Sets the present database aside, untouched, once `fill` has made a new one ready. */
export async function replaceDatabase(fill: (db: Database) => Promise<void>): Promise<void> {
  const db = adapt(await openDatabaseAsync(fileName(countSetAside() + 1)));
  try {
    await fill(db);
  } finally {
    await db.close();
  }
  markSetAside();
}

export async function deleteSetAsideDatabases(): Promise<void> {
  for (let index = 0; index < countSetAside(); index++) {
    // On phones, deleting a database fails unless it exists.
    await (await openDatabaseAsync(fileName(index))).closeAsync();
    await deleteDatabaseAsync(fileName(index));
  }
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
