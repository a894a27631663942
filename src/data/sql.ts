import type { Sql, SqlValue } from './ports/database';

/** Stands for a list bound as one JSON parameter: `WHERE id IN ${LIST}` with `list(ids)`. */
export const LIST = '(SELECT value FROM json_each(?))';

export function list(values: readonly unknown[]): string {
  return JSON.stringify(values);
}

/** The first column of the first row. */
export async function scalar<T>(db: Sql, sql: string, params?: SqlValue[]): Promise<T | undefined> {
  const [row] = await db.all<Record<string, T>>(sql, params);
  return row && Object.values(row)[0];
}

export async function countRows(db: Sql, table: string): Promise<number> {
  return (await scalar<number>(db, `SELECT count(*) FROM ${table}`)) ?? 0;
}

/** Runs a query that selects one JSON value. One string crosses to JavaScript faster than rows. */
export async function selectJson<T>(db: Sql, sql: string, params?: SqlValue[]): Promise<T> {
  return JSON.parse((await scalar<string>(db, sql, params)) ?? 'null') as T;
}

/** Makes a condition or a flag's column a JSON boolean. */
export const jsonFlag = (condition: string): string => `json(iif(${condition}, 'true', 'false'))`;

export function jsonObject(expressions: Readonly<Record<string, string>>): string {
  const pairs = Object.entries(expressions).map(([key, expression]) => `'${key}', ${expression}`);
  return `json_object(${pairs.join(', ')})`;
}

export type Row = Readonly<Record<string, string | number | boolean | null>>;

const ROWS_PER_STATEMENT = 2000;

/** Inserts many rows in few statements. Column names come from the first row, never from input. */
export async function insertRows(
  db: Sql,
  table: string,
  rows: readonly Row[],
  verb: 'INSERT' | 'INSERT OR IGNORE' = 'INSERT',
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await db.run(
      `${verb} INTO ${table} (${columns.join(', ')}) SELECT ${values} FROM json_each(?)`,
      [list(batch.map((row) => columns.map((column) => row[column])))],
    );
  }
}

export async function updateRows(
  db: Sql,
  table: string,
  ids: readonly string[],
  changes: Row,
): Promise<number> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  const values = Object.values(changes).map((value) =>
    typeof value === 'boolean' ? Number(value) : value,
  );
  return db.run(`UPDATE ${table} SET ${assignments.join(', ')} WHERE id IN ${LIST}`, [
    ...values,
    list(ids),
  ]);
}

export async function inTransaction<T>(db: Sql, work: () => Promise<T>): Promise<T> {
  try {
    await db.exec('BEGIN IMMEDIATE');
    const result = await work();
    await db.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and says so with another error.
    await db.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
