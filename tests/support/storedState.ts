import { PHOTO_COLUMNS } from '@/data/photoTrash';
import type { Sql } from '@/data/ports/database';

import type { MemoryPhotos } from '../../scripts/harness/memoryPhotos';

type Rows = Record<string, unknown>[];

export async function tableNames(db: Sql): Promise<string[]> {
  const tables = await db.all<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return tables.map(({ name }) => name);
}

/** Every row of every table, and every photo file. */
export async function storedState(db: Sql, photos: MemoryPhotos) {
  const tables: Record<string, Rows> = {};
  for (const name of await tableNames(db)) tables[name] = await db.all(`SELECT * FROM ${name}`);
  const files = [...photos.files].map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('hex'),
  ]);
  return { tables, files: Object.fromEntries(files) as Record<string, string> };
}

/** What a backup must carry. A restore renames photos, so each is given by its bytes. */
export async function portableState(db: Sql, photos: MemoryPhotos) {
  const { tables, files } = await storedState(db, photos);
  for (const [table, column] of PHOTO_COLUMNS) {
    for (const row of tables[table] ?? []) {
      const id = row[column] as string | null;
      if (id !== null) row[column] = [files[`${id}/full`], files[`${id}/thumb`]];
    }
  }
  for (const row of tables.waiting_items ?? []) delete row.guesses;
  for (const name of ['device_state', 'photo_trash', 'photo_descriptors']) delete tables[name];
  return { tables, fileCount: photos.files.size };
}
