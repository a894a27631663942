import { InvalidInput, UserError } from '@/domain/errors';
import { MOST_MORE_PHOTOS } from '@/domain/item/morePhotos';
import type { PreparedPhoto } from '@/domain/photo/photo';

import type { Sql } from '../ports/database';
import { insertRows, scalar, updateRows, type Row } from '../sql';
import type { Store, Transaction } from '../store';

async function readFingerprint(db: Sql, photoId: string): Promise<string> {
  const query = 'SELECT photo_fingerprint FROM items WHERE ? IN (photo_id, original_photo_id)';
  return (await scalar<string | null>(db, query, [photoId])) ?? photoId;
}

export async function readPhotoColumns(
  db: Sql,
  itemId: string,
): Promise<Row & { wants_cut_out: number }> {
  const [columns] = await db.all<Row & { wants_cut_out: number }>(
    'SELECT photo_id, original_photo_id, photo_fingerprint, wants_cut_out FROM items WHERE id = ?',
    [itemId],
  );
  if (columns === undefined) throw new UserError({ code: 'item-deleted' });
  return columns;
}

/** An item's stored photo, to edit it. */
export function readStoredPhoto(store: Store, photoId: string): Promise<PreparedPhoto> {
  return store.read(async (db) => {
    const full = await store.photos.read(photoId, 'full');
    const thumb = await store.photos.read(photoId, 'thumb');
    if (full === null || thumb === null) {
      throw new UserError({ code: 'photo-file-missing' });
    }
    return { full, thumb, fingerprint: await readFingerprint(db, photoId) };
  });
}

/** The photos of an item's labels and receipts, in the order that they were added. */
export async function readMorePhotoIds(db: Sql, itemId: string): Promise<string[]> {
  const rows = await db.all<{ photo_id: string }>(
    'SELECT photo_id FROM more_photos WHERE item_id = ? ORDER BY position',
    [itemId],
  );
  return rows.map((row) => row.photo_id);
}

/** An id that the item no longer has, and that is not staged, is skipped: its files may be gone. */
export async function setMorePhotos(
  tx: Transaction,
  itemId: string,
  photoIds: readonly string[],
  staged: ReadonlyMap<string, PreparedPhoto>,
): Promise<void> {
  const held = await readMorePhotoIds(tx, itemId);
  const kept = photoIds.filter((id) => held.includes(id) || staged.has(id));
  if (kept.length > MOST_MORE_PHOTOS) {
    throw new InvalidInput({ morePhotos: { code: 'invalid-value' } });
  }
  // Removing the samples must not take the user's own photos with them.
  if (kept.some((id) => staged.has(id))) {
    await updateRows(tx, 'items', [itemId], { is_sample: false });
  }
  await tx.run('DELETE FROM more_photos WHERE item_id = ?', [itemId]);
  await insertRows(
    tx,
    'more_photos',
    kept.map((id, position) => ({ item_id: itemId, position, photo_id: id })),
  );
}
