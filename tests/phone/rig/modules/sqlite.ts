import { existsSync, mkdirSync, rmSync } from 'node:fs';
import { dirname, join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { AppProcess } from '../appProcess';
import { expoModule, SharedObject } from '../expo';

type Bindings = Record<string, unknown>;

const toBuffer = (blob: unknown) => Buffer.from(new Uint8Array(blob as ArrayBuffer));

export function ExpoSQLite(app: AppProcess) {
  const connections = new Map<object, BetterSqlite.Database>();
  const statements = new WeakMap<object, BetterSqlite.Statement>();
  app.cleanups.push(() => connections.forEach((connection) => connection.close()));

  function connectionOf(database: object): BetterSqlite.Database {
    const connection = connections.get(database);
    if (!connection) throw new Error('Access to closed resource');
    return connection;
  }

  function statementOf(statement: object): BetterSqlite.Statement {
    const prepared = statements.get(statement);
    if (!prepared) throw new Error('Access to closed resource');
    return prepared;
  }

  class NativeDatabase extends SharedObject {
    constructor(path: string, _options: object, serialized?: Uint8Array) {
      super();
      const connection = new BetterSqlite(serialized ? toBuffer(serialized) : path);
      // better-sqlite3 is stricter than SQLite's defaults, which phones keep.
      connection.unsafeMode().pragma('foreign_keys = OFF');
      connections.set(this, connection);
    }

    async initAsync() {}

    async execAsync(source: string) {
      connectionOf(this).exec(source);
    }

    async prepareAsync(statement: NativeStatement, source: string) {
      statements.set(statement, connectionOf(this).prepare(source));
    }

    async isInTransactionAsync() {
      return connectionOf(this).inTransaction;
    }

    async serializeAsync() {
      return connectionOf(this).serialize();
    }

    async closeAsync() {
      connectionOf(this).close();
      connections.delete(this);
    }
  }

  class NativeStatement extends SharedObject {
    #rows: unknown[] = [];

    async runAsync(database: NativeDatabase, plain: Bindings, blobs: Bindings) {
      const statement = statementOf(this);
      const buffers = Object.entries(blobs).map(([index, blob]) => [index, toBuffer(blob)]);
      const values: unknown[] = Object.values({
        ...plain,
        ...Object.fromEntries(buffers),
      } as Bindings);
      if (statement.reader) this.#rows = statement.raw().all(...values);
      else statement.run(...values);
      const counts = connectionOf(database)
        .prepare<[], object>('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId')
        .get();
      return { ...counts, firstRowValues: this.#rows.shift() ?? [] };
    }

    async getAllAsync() {
      return this.#rows.splice(0);
    }

    async stepAsync() {
      return this.#rows.shift() ?? null;
    }

    async getColumnNamesAsync() {
      const statement = statementOf(this);
      return statement.reader ? statement.columns().map(({ name }) => name) : [];
    }

    async finalizeAsync() {
      statements.delete(this);
    }
  }

  return expoModule(app, {
    folder: 'node_modules/expo-sqlite',
    classes: [NativeDatabase, NativeStatement],
    members: {
      NativeDatabase,
      NativeStatement,
      defaultDatabaseDirectory: join(app.phone.disk.documents, 'SQLite'),
      bundledExtensions: {},
      async ensureDatabasePathExistsAsync(path: string) {
        mkdirSync(dirname(path), { recursive: true });
      },
      async deleteDatabaseAsync(path: string) {
        if ([...connections.values()].some(({ name }) => name === path)) {
          throw new Error(`Unable to delete database ${path} that is currently open.`);
        }
        if (!existsSync(path)) throw new Error(`Database ${path} not found`);
        for (const suffix of ['', '-journal', '-wal', '-shm'])
          rmSync(path + suffix, { force: true });
      },
    },
  });
}
