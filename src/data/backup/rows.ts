import { type } from 'arktype';

import { UserError } from '@/domain/errors';
import { foldCase } from '@/domain/text';
import { problemsIn } from '@/domain/validate';

import { migrate } from '../migrations';
import { PHOTOS_IN_USE } from '../photoTrash';
import type { BackupTools } from '../ports/backupTools';
import type { Sql } from '../ports/database';
import { countRows, insertRows, scalar, selectJson, type Row } from '../sql';
import { readContents, type Contents } from './contents';
import { LIMITS, withScratch } from './format';
import { stopIfCancelled, type Job } from './job';
import { DamagedBackup, OversizedBackup } from './refusals';
import { BACKUP_TABLE_NAMES, BACKUP_TABLES, type BackupTable } from './tables';

export type TableRows = ReadonlyMap<BackupTable, readonly Row[]>;

export interface CheckedRows {
  tables: TableRows;
  contents: Contents;
  photoIds: string[];
}

const ROWS_PER_READ = 5000;

/** Rules that span columns or tables, each with a query for a row that breaks it. */
const BROKEN_RULES = {
  'a row points at something that is not there': 'SELECT 1 FROM pragma_foreign_key_check',
  'an outfit has no items':
    'SELECT 1 FROM outfits WHERE id NOT IN (SELECT outfit_id FROM outfit_items)',
  'an item’s status disagrees with its archive reason or date': `SELECT 1 FROM items
    WHERE (status = 'active') <> (archive_reason IS NULL)
       OR (status = 'active') <> (archived_on IS NULL)`,
};

/** Views, triggers, virtual tables and computed columns would run the file's own SQL. */
async function requirePlainTables(db: Sql): Promise<void> {
  const holdsCode =
    (await scalar(
      db,
      `SELECT 1 FROM sqlite_schema WHERE type NOT IN ('table', 'index') OR NOT ifnull(rootpage, 0)`,
    )) ??
    (await scalar(db, 'SELECT 1 FROM sqlite_schema AS t, pragma_table_xinfo(t.name) WHERE hidden'));
  if (holdsCode) throw new DamagedBackup('its database holds more than plain tables');
}

async function readTable(db: Sql, table: BackupTable, job: Job): Promise<Row[]> {
  const count = await countRows(db, table);
  const limit = table === 'items' ? LIMITS.items : LIMITS.rowsPerTable;
  if (count > limit) {
    throw new OversizedBackup(`it has more than ${limit.toLocaleString('en-US')} ${table}`);
  }
  const rule = type.raw(BACKUP_TABLES[table]);
  const columns = Object.keys(BACKUP_TABLES[table]).map((column) => `'${column}', ${column}`);
  const rows: Row[] = [];
  for (let offset = 0; offset < count; offset += ROWS_PER_READ) {
    stopIfCancelled(job);
    const page = await selectJson<unknown[]>(
      db,
      `SELECT json_group_array(json_object(${columns.join(', ')}))
       FROM (SELECT * FROM ${table} NOT INDEXED LIMIT ${ROWS_PER_READ} OFFSET ${offset})`,
    );
    for (const stored of page) {
      const row: unknown = rule(stored);
      if (row instanceof type.errors) {
        const column = String(Object.keys(problemsIn(row))[0]);
        throw new DamagedBackup(`row ${rows.length + 1} of ${table} has an invalid ${column}`);
      }
      rows.push(row as Row);
    }
  }
  return table === 'tags'
    ? rows.map((tag) => ({ ...tag, folded_name: foldCase(String(tag.name)) }))
    : rows;
}

async function readTables(db: Sql, schemaVersion: number, job: Job): Promise<TableRows> {
  await requirePlainTables(db);
  if ((await scalar(db, 'PRAGMA user_version')) !== schemaVersion) {
    throw new DamagedBackup('its database and its manifest have different versions');
  }
  await migrate(db);
  const tables = new Map<BackupTable, Row[]>();
  for (const table of BACKUP_TABLE_NAMES) tables.set(table, await readTable(db, table, job));
  return tables;
}

export function readPhotoIds(db: Sql): Promise<string[]> {
  return selectJson(db, `SELECT json_group_array(photo_id) FROM (${PHOTOS_IN_USE})`);
}

/** The file's own keys and constraints cannot be trusted, so the rows are tried against ours. */
async function rehearse(db: Sql, tables: TableRows): Promise<CheckedRows> {
  await migrate(db);
  for (const [table, rows] of tables) {
    await insertRows(db, table, rows).catch((error: unknown) => {
      throw new DamagedBackup(`its ${table} table has the same entry twice`, error);
    });
  }
  for (const [fault, query] of Object.entries(BROKEN_RULES)) {
    if (await scalar(db, `${query} LIMIT 1`)) throw new DamagedBackup(fault);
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
    throw new DamagedBackup('its database cannot be read', error);
  });
  return withScratch(tools, undefined, (db) => rehearse(db, tables));
}
