import { UserError } from '@/domain/errors';
import type { PreparedPhoto } from '@/domain/photo';

import { scalar } from '../sql';
import type { Store } from '../store';

/** An item's stored photo, to edit it or to give a copy to another item. */
export function readStoredPhoto(store: Store, photoId: string): Promise<PreparedPhoto> {
  return store.read(async (db) => {
    const full = await store.photos.read(photoId, 'full');
    const thumb = await store.photos.read(photoId, 'thumb');
    if (full === null || thumb === null) {
      throw new UserError('This photo’s file is missing. Take or choose a new photo.');
    }
    const fingerprint = await scalar<string | null>(
      db,
      'SELECT photo_fingerprint FROM items WHERE photo_id = ?',
      [photoId],
    );
    return { full, thumb, fingerprint: fingerprint ?? photoId };
  });
}
