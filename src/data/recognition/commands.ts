import { UserError } from '@/domain/errors';
import type { Item } from '@/domain/item/item';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { AUTOMATIC_CUT_OUTS, putPreference } from '../preferences';
import { updateRows } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';

/**
 * Shows a staged cut-out in place of the item's photo or earlier cut-out; null shows the photo as
 * taken, which is always kept. False if the item no longer shows `item.photoId`.
 */
export async function setCutOut(
  tx: Transaction,
  item: Pick<Item, 'id' | 'photoId'>,
  cutOutId: string | null,
): Promise<boolean> {
  const changed = await tx.run(
    `UPDATE items SET photo_id = coalesce(?, original_photo_id, photo_id),
       original_photo_id = iif(? IS NULL, NULL, coalesce(original_photo_id, photo_id)),
       wants_cut_out = 0, updated_at = ?
     WHERE id = ? AND photo_id = ?`,
    [cutOutId, cutOutId, tx.now, item.id, item.photoId],
  );
  return changed > 0;
}

export function saveCutOut(
  store: Store,
  item: Pick<Item, 'id' | 'photoId'>,
  cutOut: PreparedPhoto,
): Promise<void> {
  const cutOutId = store.newId();
  return store.write(
    async (tx) => {
      if (!(await setCutOut(tx, item, cutOutId))) throw new UserError({ code: 'photo-changed' });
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

export async function restoreWaitingPhoto(store: Store, entryId: string): Promise<void> {
  await store.write((tx) => updateRows(tx, 'waiting_items', [entryId], { cut_out_id: null }), {
    touches: ['waiting'],
  });
}

/** Turning it off also spares the photos whose turn has not come. */
export function setAutomaticCutOuts(store: Store, isOn: boolean): Promise<void> {
  return store.write(async (tx) => {
    await putPreference(tx, AUTOMATIC_CUT_OUTS, isOn);
    if (isOn) return;
    await tx.exec(`
      UPDATE items SET wants_cut_out = 0 WHERE wants_cut_out;
      UPDATE wishes SET wants_cut_out = 0 WHERE wants_cut_out;
      UPDATE waiting_items SET wants_cut_out = 0 WHERE wants_cut_out`);
  });
}
