import type { Sql } from './ports/database';
import type { PhotoStore } from './ports/photoStore';
import { inTransaction, LIST, list } from './sql';

/** Every column that holds a photo's id. Rows may share a photo, since photos never change. */
export const PHOTO_COLUMNS = [
  ['items', 'photo_id'],
  ['items', 'original_photo_id'],
  ['more_photos', 'photo_id'],
  ['day_photos', 'photo_id'],
  ['waiting_items', 'photo_id'],
  ['waiting_items', 'cut_out_id'],
  ['wishes', 'photo_id'],
  ['wishes', 'original_photo_id'],
] as const;

/** A query for the id of each photo in use, once. */
export const PHOTOS_IN_USE = PHOTO_COLUMNS.map(
  ([table, column]) => `SELECT ${column} AS photo_id FROM ${table} WHERE ${column} IS NOT NULL`,
).join(' UNION ');

/** Lists a photo as trash whenever a row lets go of it, so no command can forget to. */
export const TRASH_TRIGGERS = PHOTO_COLUMNS.map(([table, column]) => {
  const discard = `BEGIN INSERT OR IGNORE INTO photo_trash VALUES (old.${column}); END;`;
  return `
    CREATE TEMP TRIGGER ${table}_${column}_deleted AFTER DELETE ON main.${table}
      WHEN old.${column} IS NOT NULL ${discard}
    CREATE TEMP TRIGGER ${table}_${column}_replaced AFTER UPDATE OF ${column} ON main.${table}
      WHEN old.${column} IS NOT NULL AND old.${column} IS NOT new.${column} ${discard}`;
}).join('');

export async function listAsTrash(tx: Sql, photoIds: readonly string[]): Promise<void> {
  await tx.run('INSERT OR IGNORE INTO photo_trash SELECT value FROM json_each(?)', [
    list(photoIds),
  ]);
}

const IS_IN_USE = PHOTO_COLUMNS.map(
  ([table, column]) =>
    `photo_id IN (SELECT ${column} FROM ${table} WHERE ${column} IN photo_trash)`,
).join(' OR ');

export async function takeUsedOffTrash(tx: Sql): Promise<void> {
  await tx.run(`DELETE FROM photo_trash WHERE ${IS_IN_USE}`);
}

/** Removes the listed photos that no row uses. It never scans the photo folder. */
export async function emptyTrash(db: Sql, photos: PhotoStore): Promise<void> {
  const listed = await db.all<{ photo_id: string; in_use: number }>(
    `SELECT photo_id, ${IS_IN_USE} AS in_use FROM photo_trash`,
  );
  if (listed.length === 0) return;
  const unused = listed.filter((row) => !row.in_use).map((row) => row.photo_id);
  // BEGIN fails if a write could not roll back, whose uncommitted rows must not decide what goes.
  await inTransaction(db, async () => {
    if (unused.length > 0) await photos.remove(unused);
    await db.run(`DELETE FROM photo_descriptors WHERE photo_id IN ${LIST}`, [list(unused)]);
    await db.run('DELETE FROM photo_trash');
  });
}
