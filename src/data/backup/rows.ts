import { type } from 'arktype';

import { UserError } from '@/domain/errors';
import { foldCase } from '@/domain/text';
import { problemsIn } from '@/domain/validate';

import { migrate } from '../migrations';
import { PHOTOS_IN_USE } from '../photoTrash';
import type { BackupTools } from '../ports/backupTools';
import type { Sql } from '../ports/database';
import { AUTOMATIC_CUT_OUTS } from '../preferences';
import { countRows, insertRows, scalar, selectJson, type Row } from '../sql';
import { readContents, type Contents } from './contents';
import { withScratch } from './format';
import { stopIfCancelled, type Job } from './job';
import { requireRowsWithin } from './limits';
import { DamagedBackup, OversizedBackup } from './refusals';
import { BACKUP_TABLE_NAMES, BACKUP_TABLES, type BackupTable } from './tables';

export type TableRows = ReadonlyMap<BackupTable, readonly Row[]>;

export interface CheckedRows {
  tables: TableRows;
  contents: Contents;
  photoIds: string[];
}

const ROWS_PER_READ = 5000;

/** Rules that span columns or tables, each with the rows that break it. */
export const BROKEN_RULES = [
  {
    code: 'archived-and-active',
    rows: `items WHERE (status = 'active') <> (archive_reason IS NULL)
                    OR (status = 'active') <> (archived_on IS NULL)`,
  },
  {
    code: 'mistyped-setting',
    rows: `settings WHERE (key = '${AUTOMATIC_CUT_OUTS.key}') <> (json_type(value) IN ('true', 'false'))`,
  },
  { code: 'empty-outfit', rows: 'outfits WHERE id NOT IN (SELECT outfit_id FROM outfit_items)' },
] as const;

/** Views, triggers, virtual tables and computed columns would run the file's own SQL. */
async function requirePlainTables(db: Sql): Promise<void> {
  const holdsCode =
    (await scalar(
      db,
      `SELECT 1 FROM sqlite_schema WHERE type NOT IN ('table', 'index') OR NOT ifnull(rootpage, 0)`,
    )) ??
    (await scalar(db, 'SELECT 1 FROM sqlite_schema AS t, pragma_table_xinfo(t.name) WHERE hidden'));
  if (holdsCode) throw new DamagedBackup({ code: 'catalog-holds-code' });
}

export async function storedRows(
  db: Sql,
  table: string,
  columns: readonly string[],
  job: Job = {},
): Promise<Row[]> {
  const count = await countRows(db, table);
  const pairs = columns.map((column) => `'${column}', ${column}`).join(', ');
  const rows: Row[] = [];
  for (let offset = 0; offset < count; offset += ROWS_PER_READ) {
    stopIfCancelled(job);
    const page = await selectJson<Row[]>(
      db,
      `SELECT json_group_array(json_object(${pairs}))
       FROM (SELECT * FROM ${table} NOT INDEXED LIMIT ${ROWS_PER_READ} OFFSET ${offset})`,
    );
    rows.push(...page);
  }
  return rows;
}

export function withFoldedName(tag: Row): Row {
  return { ...tag, folded_name: foldCase(String(tag.name)) };
}

function invalidRow(table: BackupTable, row: Row, problems: type.errors): DamagedBackup {
  const columns = Object.keys(problemsIn(problems));
  const name = typeof row.name === 'string' && !columns.includes('name') ? row.name : undefined;
  return new DamagedBackup({ code: 'invalid-row', table, column: String(columns[0]), name });
}

async function readTable(db: Sql, table: BackupTable, job: Job): Promise<Row[]> {
  const rule = type.raw(BACKUP_TABLES[table]);
  const stored = await storedRows(db, table, Object.keys(BACKUP_TABLES[table]), job);
  const rows = stored.map((row) => {
    const checked: unknown = rule(row);
    if (checked instanceof type.errors) throw invalidRow(table, row, checked);
    return checked as Row;
  });
  return table === 'tags' ? rows.map(withFoldedName) : rows;
}

async function readTables(db: Sql, schemaVersion: number, job: Job): Promise<TableRows> {
  await requirePlainTables(db);
  if ((await scalar(db, 'PRAGMA user_version')) !== schemaVersion) {
    throw new DamagedBackup({ code: 'mixed-versions' });
  }
  await migrate(db);
  await requireRowsWithin(db, OversizedBackup);
  const tables = new Map<BackupTable, Row[]>();
  for (const table of BACKUP_TABLE_NAMES) tables.set(table, await readTable(db, table, job));
  return tables;
}

function readPhotoIds(db: Sql): Promise<string[]> {
  return selectJson(db, `SELECT json_group_array(photo_id) FROM (${PHOTOS_IN_USE})`);
}

/** The file's own keys and constraints cannot be trusted, so the rows are tried against ours. */
async function rehearse(db: Sql, tables: TableRows): Promise<CheckedRows> {
  await migrate(db);
  for (const [table, rows] of tables) {
    await insertRows(db, table, rows).catch((error: unknown) => {
      throw new DamagedBackup({ code: 'repeated-row', table }, error);
    });
  }
  const orphan = await scalar<BackupTable>(
    db,
    'SELECT "table" FROM pragma_foreign_key_check LIMIT 1',
  );
  if (orphan) throw new DamagedBackup({ code: 'orphaned-row', table: orphan });
  for (const { code, rows } of BROKEN_RULES) {
    if (await scalar(db, `SELECT 1 FROM ${rows} LIMIT 1`)) throw new DamagedBackup({ code });
  }
  return { tables, contents: await readContents(db), photoIds: await readPhotoIds(db) };
}

/** The rows of an untrusted database file, brought up to the present schema and checked. */
export async function checkRows(
  tools: BackupTools,
  databaseFile: Uint8Array,
  schemaVersion: number,
  job: Job,
): Promise<CheckedRows> {
  const tables = await withScratch(tools, databaseFile, (db) =>
    readTables(db, schemaVersion, job),
  ).catch((error: unknown) => {
    if (error instanceof UserError) throw error;
    throw new DamagedBackup({ code: 'catalog-unreadable' }, error);
  });
  return withScratch(tools, undefined, (db) => rehearse(db, tables));
}
