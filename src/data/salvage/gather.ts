import { type } from 'arktype';

import type { Sql } from '../ports/database';
import type { Row } from '../sql';
import { readLayout, rowOf, type TableLayout, type Tree } from './layout';
import type { PageFile, Reading, StoredRecord } from './pages';

/** The rule for each column of each table. Parents come before children. */
export type TableRules = Readonly<Record<string, Readonly<Record<string, type.Any>>>>;

export interface Gathered {
  /** The same row may be here twice, the better copy first. */
  rows: Row[];
  /** How many rows the table had, if its tree or an index is whole enough to tell. */
  expected: number | null;
  /** Rows known only from an index that leaves some columns out. They come last. */
  sketches: Row[];
}

interface TableReading extends Gathered {
  layout: TableLayout;
  rules: TableRules[string];
  indexes: (readonly [Tree, Reading])[];
  isShort: boolean;
}

const SCHEMA_ROOT = 1;

function rowsOf(layout: TableLayout, tree: Tree, records: readonly StoredRecord[]): Row[] {
  return [...records]
    .sort((a, b) => (a.rowid ?? 0) - (b.rowid ?? 0))
    .map((record) => rowOf(layout, tree, record))
    .filter((row) => row !== null);
}

function readTable(
  read: (tree: Tree) => Reading,
  layout: TableLayout,
  rules: TableReading['rules'],
): TableReading {
  const own = read(layout.own);
  const indexes = layout.indexes.map((tree) => [tree, read(tree)] as const);
  const rows = rowsOf(layout, layout.own, own.records);
  const counts = [own, ...indexes.map(([, reading]) => reading)]
    .filter(({ isWhole }) => isWhole)
    .map(({ records }) => records.length);
  const expected = counts.length > 0 ? Math.max(...counts) : null;
  const isShort = !own.isWhole || rows.length !== expected;
  return { layout, rules, indexes, rows, sketches: [], expected, isShort };
}

/** A stray has lost the path that said whose it is, so its values must say it. */
function strayRow({ layout, rules }: TableReading, record: StoredRecord): Row | null {
  const row = rowOf(layout, layout.own, record);
  const keepsRule = ([column, value]: [string, unknown]): boolean =>
    !(rules[column]?.(value) instanceof type.errors);
  return row && Object.entries(row).every(keepsRule) ? row : null;
}

function addStrays(short: readonly TableReading[], strays: readonly StoredRecord[]): void {
  for (const record of strays) {
    const claims = short.flatMap((table) => {
      const row = strayRow(table, record);
      return row ? [{ table, row }] : [];
    });
    // A row that points at others is dropped from the wrong table later, by its foreign keys.
    const isAmbiguous = claims.filter(({ table }) => !table.layout.references.length).length > 1;
    if (!isAmbiguous) for (const { table, row } of claims) table.rows.push(row);
  }
}

/** Every row that the pages still hold, laid out as in `sound`, a new database of their format. */
export async function gatherRows(
  pages: PageFile,
  sound: Sql,
  rules: TableRules,
): Promise<Map<string, Gathered>> {
  const roots = new Map(
    pages.readTree(SCHEMA_ROOT).records.map(({ values }) => [values[1], values[3]]),
  );
  const read = ({ name, rootPage }: Tree): Reading =>
    pages.readTree(Number(roots.get(name)) || rootPage);

  const tables = new Map<string, TableReading>();
  for (const [table, columnRules] of Object.entries(rules)) {
    const layout = await readLayout(sound, table);
    if (layout) tables.set(table, readTable(read, layout, columnRules));
  }

  const short = [...tables.values()].filter(({ isShort }) => isShort);
  if (short.length > 0) addStrays(short, pages.readStrays());
  for (const table of short) {
    for (const [tree, { records }] of table.indexes) {
      const isComplete = table.layout.columns.every(({ name }) => tree.columnNames.includes(name));
      const kind = isComplete ? 'rows' : 'sketches';
      table[kind] = table[kind].concat(rowsOf(table.layout, tree, records));
    }
  }
  return tables;
}
