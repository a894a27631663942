import BetterSqlite from 'better-sqlite3';

import type { Database, SqlValue } from '@/data/ports/database';

import { promised } from './promised';

/** What would be garbage on the web must not pass here, except in the tests' own table dumps. */
function refuseBlobs(sql: string, rows: object[]): object[] {
  if (/^SELECT \* FROM \w+$/.test(sql)) return rows;
  if (
    rows.length > 1 &&
    rows.some((row) => Object.values(row).some((value) => Buffer.isBuffer(value)))
  ) {
    throw new Error('On the web, BLOBs in several rows overwrite each other. Select hex().');
  }
  return rows;
}

/** Real SQLite for Node: in memory, at a path, or a copy of a database file's bytes. */
export function openNodeDatabase(source: string | Uint8Array = ':memory:'): Database {
  const db = new BetterSqlite(typeof source === 'string' ? source : Buffer.from(source));
  // expo-sqlite starts with foreign keys off, and tests must meet the same default.
  db.pragma('foreign_keys = OFF');
  return {
    run: (sql, params = []) => promised(() => db.prepare(sql).run(...params).changes),
    all: <Row>(sql: string, params: SqlValue[] = []) =>
      promised(() => refuseBlobs(sql, db.prepare(sql).all(...params) as object[]) as Row[]),
    exec: (sql) => promised(() => void db.exec(sql)),
    serialize: () => promised(() => new Uint8Array(db.serialize())),
    close: () => promised(() => void db.close()),
  };
}
