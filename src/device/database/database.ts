import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteDatabase,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { Database, SqlValue } from '@/data/ports/database';

import { readDatabaseFile } from './databaseFile';
import { openBytes } from './openBytes';
import { countSetAside, markSetAside } from './setAside';
import { onceFilesAreFree } from './soleInstance';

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
  const name = fileName(await countSetAside());
  return adapt(await onceFilesAreFree(() => openDatabaseAsync(name)));
}

/** The present database's bytes, read without SQLite, which refuses a file with a broken start. */
export async function readRawDatabase(): Promise<Uint8Array> {
  return readDatabaseFile(fileName(await countSetAside()));
}

async function deleteDatabase(index: number): Promise<void> {
  // On phones, deleting a database fails unless it exists.
  await (await openDatabaseAsync(fileName(index))).closeAsync();
  await deleteDatabaseAsync(fileName(index));
}

/** Sets the present database aside, untouched, once `fill` has made a new one ready. */
export async function replaceDatabase(fill: (db: Database) => Promise<void>): Promise<void> {
  const db = adapt(await openDatabaseAsync(fileName((await countSetAside()) + 1)));
  try {
    await fill(db);
  } finally {
    await db.close();
  }
  await markSetAside();
}

export async function deleteLastSetAside(): Promise<void> {
  await deleteDatabase((await countSetAside()) - 1);
}

/** Deletes those that were set aside, and a replacement that was never finished. */
export async function deleteOtherDatabases(): Promise<void> {
  const present = await countSetAside();
  for (let index = 0; index <= present + 1; index++) {
    if (index !== present) await deleteDatabase(index);
  }
}

/** Opens a database in memory: an empty one, or a copy of a database file. */
export async function openScratchDatabase(bytes?: Uint8Array): Promise<Database> {
  return adapt(
    await (bytes ? openBytes(bytes) : openDatabaseAsync(':memory:', { useNewConnection: true })),
  );
}
