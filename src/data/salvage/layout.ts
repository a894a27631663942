import type { Sql } from '../ports/database';
import { scalar, type Row } from '../sql';
import type { StoredRecord, Value } from './pages';

interface Column {
  name: string;
  type: string;
  isRequired: boolean;
  /** What a record written before the column was added means. Undefined if there can be none. */
  fallback: Value;
}

/** A table's own tree, or one of its indexes. */
export interface Tree {
  name: string;
  /** Where a new database has it. */
  rootPage: number;
  hasRowids: boolean;
  /** In the order of a record's values. Null is an index's rowid. */
  columnNames: (string | null)[];
}

export interface TableLayout {
  columns: Column[];
  own: Tree;
  /** Those with an entry for every row. */
  indexes: Tree[];
  /** The columns of each key are joined by commas. */
  references: { columns: string; parent: string; parentColumns: string }[];
}

async function readTree(db: Sql, name: string, declared: Column[]): Promise<Tree> {
  // It lists nothing for a table with rowids, whose records are in the declared order.
  const keyed = await db.all<{ name: string | null }>('SELECT name FROM pragma_index_xinfo(?)', [
    name,
  ]);
  const hasRowids = keyed.length === 0;
  const rootPage = await scalar<number>(db, 'SELECT rootpage FROM sqlite_schema WHERE name = ?', [
    name,
  ]);
  const columnNames = (hasRowids ? declared : keyed).map((column) => column.name);
  return { name, rootPage: rootPage ?? 0, hasRowids, columnNames };
}

/** How a sound database of the same format stores a table. Null if that format lacks it. */
export async function readLayout(db: Sql, table: string): Promise<TableLayout | null> {
  const declared = await db.all<{
    name: string;
    type: string;
    required: 0 | 1;
    given: string | null;
  }>('SELECT name, type, "notnull" AS required, dflt_value AS given FROM pragma_table_info(?)', [
    table,
  ]);
  if (declared.length === 0) return null;
  const columns: Column[] = [];
  for (const { name, type, required, given } of declared) {
    const fallback = (await scalar<Value>(db, `SELECT ${given}`)) ?? (required ? undefined : null);
    columns.push({ name, type, isRequired: required === 1, fallback });
  }
  const indexes: Tree[] = [];
  for (const { name } of await db.all<{ name: string }>(
    'SELECT name FROM pragma_index_list(?) JOIN sqlite_schema USING (name) WHERE NOT partial',
    [table],
  )) {
    indexes.push(await readTree(db, name, columns));
  }
  const references = await db.all<TableLayout['references'][number]>(
    `SELECT group_concat("from") AS columns, "table" AS parent, group_concat("to") AS parentColumns
     FROM pragma_foreign_key_list(?) GROUP BY id`,
    [table],
  );
  return { columns, own: await readTree(db, table, columns), indexes, references };
}

function suits(value: Value, { type, isRequired }: Column): boolean {
  if (value === null) return !isRequired;
  return type === 'INTEGER' ? Number.isSafeInteger(value) : typeof value === 'string';
}

/** The row that a record of this tree stands for, or null if it does not give a whole one. */
export function rowOf({ columns }: TableLayout, tree: Tree, record: StoredRecord): Row | null {
  const { rowid, values } = record;
  if (tree.hasRowids !== (rowid !== null) || values.length > tree.columnNames.length) return null;
  const row: Record<string, Value> = {};
  for (const column of columns) {
    const at = tree.columnNames.indexOf(column.name);
    row[column.name] = at >= 0 && at < values.length ? values[at] : column.fallback;
    if (!suits(row[column.name], column)) return null;
  }
  return row as Row;
}
