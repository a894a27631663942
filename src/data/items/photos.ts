import { UserError } from '@/domain/errors';
import type { PreparedPhoto } from '@/domain/photo/photo';

import type { Sql } from '../ports/database';
import { scalar } from '../sql';
import type { Store } from '../store';

export async function readFingerprint(db: Sql, photoId: string): Promise<string> {
  const query = 'SELECT photo_fingerprint FROM items WHERE photo_id = ?';
  return (await scalar<string | null>(db, query, [photoId])) ?? photoId;
}

/** An item's stored photo, to edit it or to give a copy to another item. */
export function readStoredPhoto(store: Store, photoId: string): Promise<PreparedPhoto> {
  return store.read(async (db) => {
    const full = await store.photos.read(photoId, 'full');
    const thumb = await store.photos.read(photoId, 'thumb');
    if (full === null || thumb === null) {
      throw new UserError('This photo’s file is missing. Take or choose a new photo.');
    }
    return { full, thumb, fingerprint: await readFingerprint(db, photoId) };
  });
}
