import type { PhotoVariant } from '@/domain/photo/photo';
import { JPEG, storedType } from '@/domain/photo/storedType';

import { PHOTOS_IN_USE } from '../photoTrash';
import type { Sql } from '../ports/database';
import { selectJson } from '../sql';
import type { Manifest } from './format';

const THUMBNAILS = 'thumbnails';

export interface PhotoFile {
  photoId: string;
  variant: PhotoVariant;
  name: string;
}

export type PhotoToExport = Omit<PhotoFile, 'name'> & { folder: string };

/** `photos` holds one file for each garment and no other, so it can be imported with a spreadsheet. */
export async function readPhotosToExport(db: Sql): Promise<PhotoToExport[]> {
  const photos = await selectJson<[photoId: string, folder: string][]>(
    db,
    `SELECT json_group_array(json_array(photo_id, CASE
       WHEN photo_id IN (SELECT coalesce(original_photo_id, photo_id) FROM items
                         UNION ALL SELECT photo_id FROM waiting_items) THEN 'photos'
       WHEN photo_id IN (SELECT photo_id FROM more_photos) THEN 'more-photos'
       WHEN photo_id IN (SELECT photo_id FROM day_photos) THEN 'day-photos'
       WHEN photo_id IN (SELECT coalesce(original_photo_id, photo_id) FROM wishes) THEN 'wishes'
       ELSE 'cut-outs' END)) FROM (${PHOTOS_IN_USE})`,
  );
  return photos.flatMap(([photoId, folder]): PhotoToExport[] => [
    { photoId, variant: 'full', folder },
    { photoId, variant: 'thumb', folder: THUMBNAILS },
  ]);
}

/** `bytes` is null for a file that is lost. */
export function nameInBackup({ folder, photoId }: PhotoToExport, bytes: Uint8Array | null): string {
  return `${folder}/${photoId}.${((bytes && storedType(bytes)) ?? JPEG).extension}`;
}

/** Each photo's two files, in whichever folder and format the manifest has them. */
export function photoFilesIn({ files }: Manifest, photoIds: readonly string[]): PhotoFile[] {
  const names = { full: new Map<string, string>(), thumb: new Map<string, string>() };
  for (const name of Object.keys(files)) {
    const [, folder, photoId] = /^([a-z-]+)\/([\w-]+)\.[a-z]+$/.exec(name) ?? [];
    if (photoId) names[folder === THUMBNAILS ? 'thumb' : 'full'].set(photoId, name);
  }
  return photoIds.flatMap((photoId) =>
    // Reading a file that is not listed refuses the backup.
    (['full', 'thumb'] as const).map((variant) => ({
      photoId,
      variant,
      name: names[variant].get(photoId) ?? '',
    })),
  );
}
