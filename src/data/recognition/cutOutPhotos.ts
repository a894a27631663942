import type { PreparedPhoto } from '@/domain/photo/photo';

import type { Sql } from '../ports/database';
import { LIST, list, scalar, selectJson, updateRows } from '../sql';
import { stagePhotos, type Store } from '../store';
import { setCutOut } from './commands';

export async function wantsCutOut(db: Sql, itemId: string): Promise<boolean> {
  return (await scalar(db, 'SELECT wants_cut_out FROM items WHERE id = ?', [itemId])) === 1;
}

/** New photos that await their turn, as their screens show them: wishes, items, the waiting list. */
export function readPhotosToCutOut(
  db: Sql,
  limit: number,
  except: readonly string[] = [],
): Promise<string[]> {
  return selectJson(
    db,
    `SELECT json_group_array(DISTINCT photo_id) FROM (
       SELECT photo_id FROM (
         SELECT photo_id, 0 AS list, -created_at AS age, -rowid AS place FROM items WHERE wants_cut_out
         UNION ALL SELECT photo_id, -1, -created_at, 0 FROM wishes WHERE wants_cut_out
         UNION ALL SELECT photo_id, 1, created_at, rowid FROM waiting_items WHERE wants_cut_out
       ) WHERE photo_id NOT IN ${LIST} ORDER BY list, age, place LIMIT ?)`,
    [list(except), limit],
  );
}

/**
 * Takes cut-outs by the id of their photo, with null for one that cannot be cut out. Each goes to
 * the rows that still want it, so a photo that was saved, replaced or deleted meanwhile is safe.
 */
export async function storeCutOuts(
  store: Store,
  cutOuts: ReadonlyMap<string, PreparedPhoto | null>,
): Promise<void> {
  const staged = new Map<string, PreparedPhoto>();
  const idsByPhoto = [...cutOuts].map(([photoId, cutOut]) => {
    if (cutOut === null) return [photoId, null] as const;
    const cutOutId = store.newId();
    staged.set(cutOutId, cutOut);
    return [photoId, cutOutId] as const;
  });
  await store.write(
    async (tx) => {
      for (const [photoId, cutOutId] of idsByPhoto) {
        const items = await tx.all<{ id: string }>(
          'SELECT id FROM items WHERE wants_cut_out AND photo_id = ?',
          [photoId],
        );
        for (const { id } of items) {
          if (cutOutId === null) await updateRows(tx, 'items', [id], { wants_cut_out: false });
          else await setCutOut(tx, { id, photoId }, cutOutId);
        }
        await tx.run(
          `UPDATE waiting_items SET cut_out_id = ?, wants_cut_out = 0
           WHERE wants_cut_out AND photo_id = ?`,
          [cutOutId, photoId],
        );
        await tx.run(
          `UPDATE wishes SET photo_id = ?, original_photo_id = ?, wants_cut_out = 0
           WHERE wants_cut_out AND photo_id = ?`,
          [cutOutId ?? photoId, cutOutId && photoId, photoId],
        );
      }
    },
    { photos: stagePhotos(staged), touches: ['wardrobe', 'waiting', 'wishes'] },
  );
}
