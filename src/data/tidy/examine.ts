import { takenPhotoId } from '@/domain/item/item';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { JPEG, storedType } from '@/domain/photo/storedType';
import type { Details, Proposal } from '@/domain/tidy/proposal';

import { stagePhotos, type Store } from '../store';
import { readNextToExamine } from './reads';
import { IS_WAITING, KEY_PREFIX } from './storage';

export interface Findings {
  cutOut: PreparedPhoto | null;
  details: Details;
}

/** Looks at a stored photo as it was taken. */
export type Examine = (photoId: string, options: { cutsOut: boolean }) => Promise<Findings>;

/** Format 1 kept its cut-outs as JPEGs. */
async function isOpaque(store: Store, photoId: string): Promise<boolean> {
  const thumb = await store.photos.read(photoId, 'thumb').catch(() => null);
  return thumb !== null && storedType(thumb) === JPEG;
}

/** Stores a proposal for the next item of the tidy, and tells whether there was one. */
export async function examineNextItem(store: Store, examine: Examine): Promise<boolean> {
  const item = await store.read(readNextToExamine);
  if (item === null) return false;

  // A transparent cut-out stays: the user may have mended it.
  const { cutOut, details } = await examine(takenPhotoId(item), {
    cutsOut: item.originalPhotoId === null || (await isOpaque(store, item.photoId)),
  });
  const cutOutId = store.newId();
  const proposal: Proposal = { cutOutId: cutOut && cutOutId, details };
  await store.write(
    async (tx) => {
      const isStillWanted = await tx.run(
        `UPDATE device_state SET value = ? WHERE key = ? AND ${IS_WAITING}
           AND EXISTS (SELECT 1 FROM items WHERE id = ? AND photo_id = ?)`,
        [JSON.stringify(proposal), KEY_PREFIX + item.id, item.id, item.photoId],
      );
      if (isStillWanted) await tx.run('DELETE FROM photo_trash WHERE photo_id = ?', [cutOutId]);
    },
    {
      touches: ['settings'],
      ...(cutOut && { photos: stagePhotos(new Map([[cutOutId, cutOut]])) }),
    },
  );
  return true;
}
