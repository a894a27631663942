import { type } from 'arktype';

import { readContents, type Contents } from '../backup/contents';
import { withScratch } from '../backup/format';
import { BROKEN_RULES, storedRows, withFoldedName } from '../backup/rows';
import { BACKUP_TABLE_NAMES, BACKUP_TABLES, type BackupTable } from '../backup/tables';
import { migrate, MIGRATIONS, NewerSchemaError, SCHEMA_VERSION } from '../migrations';
import type { BackupTools } from '../ports/backupTools';
import type { Sql } from '../ports/database';
import { countRows, insertRows, type Row } from '../sql';
import { gatherRows, type Gathered } from './gather';
import { readLayout } from './layout';
import { openPages, type PageFile } from './pages';

export interface Loss {
  table: BackupTable;
  /** Null when the file no longer tells how many there were. */
  count: number | null;
  /** The rows were found, but not all of their columns. */
  isOnlyDetail: boolean;
}

/** What could be read from a damaged database, in the present format and within every rule. */
export interface Salvage {
  /** Parents come before children. */
  tables: ReadonlyMap<string, readonly Row[]>;
  contents: Contents;
  losses: Loss[];
}

/** Carried over where they can be read, and no loss where they cannot. The rest is derived. */
const DEVICE_TABLES = {
  device_state: {
    key: type('string'),
    value: type('string').narrow(
      (text) => !(type('string.json.parse')(text) instanceof type.errors),
    ),
  },
  photo_trash: { photo_id: BACKUP_TABLES.items.photo_id },
};
const RULES = { ...BACKUP_TABLES, ...DEVICE_TABLES };

/** Keeps the first of each key, and only rows whose parents are there. Gives the table's count. */
async function addRows(db: Sql, table: string, rows: readonly Row[]): Promise<number> {
  await insertRows(db, table, rows, 'INSERT OR IGNORE');
  for (const { columns, parent, parentColumns } of (await readLayout(db, table))?.references ??
    []) {
    await db.run(
      `DELETE FROM ${table} WHERE (${columns}) NOT IN (SELECT ${parentColumns} FROM ${parent})`,
    );
  }
  return countRows(db, table);
}

async function readAll(db: Sql): Promise<Map<string, Row[]>> {
  const tables = new Map<string, Row[]>();
  for (const [table, rules] of Object.entries(RULES)) {
    tables.set(table, await storedRows(db, table, Object.keys(rules)));
  }
  return tables;
}

/** What is kept must pass an import's checks, or the next backup would be refused. */
async function dropWhatBreaksRules(db: Sql): Promise<void> {
  const tables = await readAll(db);
  for (const [table, rules] of Object.entries(RULES)) {
    const rule = type.raw(rules);
    const valid = (tables.get(table) ?? [])
      .map((row): unknown => rule(row))
      .filter((row): row is Row => !(row instanceof type.errors));
    await db.run(`DELETE FROM ${table}`);
    await addRows(db, table, table === 'tags' ? valid.map(withFoldedName) : valid);
  }
  await db.exec('PRAGMA foreign_keys = ON');
  for (const { rows } of BROKEN_RULES) await db.run(`DELETE FROM ${rows}`);
}

function lossesOf(table: BackupTable, found: Gathered, kept: number, sketched: number): Loss[] {
  const count = found.expected === null ? null : Math.max(0, found.expected - kept);
  const losses = [
    { table, count, isOnlyDetail: false },
    { table, count: Math.min(sketched, kept), isOnlyDetail: true },
  ];
  return losses.filter((loss) => loss.count !== 0);
}

async function salvageAs(db: Sql, pages: PageFile, version: number): Promise<Salvage> {
  await migrate(db, MIGRATIONS.slice(0, version));
  const gathered = await gatherRows(pages, db, RULES);
  const sketched = new Map<string, number>();
  for (const [table, { rows, sketches }] of gathered) {
    const whole = await addRows(db, table, rows);
    if (sketches.length > 0) sketched.set(table, (await addRows(db, table, sketches)) - whole);
  }
  await migrate(db);
  await dropWhatBreaksRules(db);

  const tables = await readAll(db);
  const losses = BACKUP_TABLE_NAMES.flatMap((table) => {
    const found = gathered.get(table);
    const kept = tables.get(table)?.length ?? 0;
    return found ? lossesOf(table, found, kept, sketched.get(table) ?? 0) : [];
  });
  return { tables, losses, contents: await readContents(db) };
}

const sizeOf = ({ tables }: Salvage): number =>
  [...tables.values()].reduce((sum, rows) => sum + rows.length, 0);

/** Reads a damaged database file. It works in memory, and changes nothing. */
export async function salvage(tools: BackupTools, file: Uint8Array): Promise<Salvage> {
  const { version } = openPages(file);
  if (version && version > SCHEMA_VERSION) throw new NewerSchemaError(version, SCHEMA_VERSION);
  const readAs = (format: number): Promise<Salvage> =>
    withScratch(tools, undefined, (db) => salvageAs(db, openPages(file), format));
  if (version) return readAs(version);

  // With its header gone, the file is of the oldest format that explains the most rows.
  let best = await readAs(1);
  for (let format = 2; format <= SCHEMA_VERSION; format++) {
    const next = await readAs(format);
    if (sizeOf(next) > sizeOf(best)) best = next;
  }
  return best;
}
