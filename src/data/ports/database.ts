export type SqlValue = string | number | null | Uint8Array;

export interface Sql {
  /** Runs one statement and gives the number of rows it changed. */
  run(sql: string, params?: SqlValue[]): Promise<number>;
  /** Select `hex(blob)`, never a BLOB: on the web, each row overwrites the bytes of the last. */
  all<Row>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs any number of statements, without parameters. */
  exec(sql: string): Promise<void>;
}

/** One SQLite connection. */
export interface Database extends Sql {
  /** The database as the bytes of its file. */
  serialize(): Promise<Uint8Array>;
  close(): Promise<void>;
}
