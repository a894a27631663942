import { UserError } from '@/domain/errors';
import type { Item } from '@/domain/item/item';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { stagePhotos, type Store } from '../store';

/** Shows `cutOut` in place of the photo it was made from, which is kept. */
export function saveCutOut(
  store: Store,
  item: Pick<Item, 'id' | 'photoId'>,
  cutOut: PreparedPhoto,
): Promise<void> {
  const cutOutId = store.newId();
  return store.write(
    async (tx) => {
      const changed = await tx.run(
        `UPDATE items SET original_photo_id = photo_id, photo_id = ?, updated_at = ?
         WHERE id = ? AND photo_id = ? AND original_photo_id IS NULL`,
        [cutOutId, tx.now, item.id, item.photoId],
      );
      if (changed === 0) throw new UserError({ code: 'photo-changed' });
    },
    { photos: stagePhotos(new Map([[cutOutId, cutOut]])) },
  );
}

export async function restoreOriginalPhoto(store: Store, itemId: string): Promise<void> {
  await store.write((tx) =>
    tx.run(
      `UPDATE items SET photo_id = original_photo_id, original_photo_id = NULL, updated_at = ?
       WHERE id = ? AND original_photo_id IS NOT NULL`,
      [tx.now, itemId],
    ),
  );
}
