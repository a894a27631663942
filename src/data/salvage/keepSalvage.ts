import { JPEG, storedType } from '@/domain/photo/storedType';
import { blankArrival } from '@/domain/waiting/entry';

import { listAsTrash, PHOTO_COLUMNS, PHOTOS_IN_USE } from '../photoTrash';
import type { PhotoStore } from '../ports/photoStore';
import {
  AUTOMATIC_CUT_OUTS,
  CURRENCY,
  ONBOARDED,
  putPreference,
  readPreference,
} from '../preferences';
import { insertRows, list, selectJson, type Row } from '../sql';
import type { Store, Transaction } from '../store';
import { DROP_ROWS_OF_LOST_ITEMS, TIDY_CUT_OUTS } from '../tidy/storage';
import { arrivalRow } from '../waiting/arrivals';
import type { Salvage } from './salvage';

/** Whether a row that could not be read may have had a photo. */
export function hasStrandedPhotos({ losses }: Salvage): boolean {
  return losses.some(({ table }) => PHOTO_COLUMNS.some(([owner]) => owner === table));
}

async function isCutOut(photos: PhotoStore, id: string): Promise<boolean> {
  const thumb = await photos.read(id, 'thumb').catch(() => null);
  return thumb !== null && (storedType(thumb) ?? JPEG) !== JPEG;
}

/** A stranded cut-out would wait as a second garment, so it goes, and is made again from its photo. */
async function putOnWaitingList(
  tx: Transaction,
  photos: PhotoStore,
  deviceCurrency: string,
): Promise<void> {
  const stranded = await selectJson<string[]>(
    tx,
    `SELECT json_group_array(value) FROM json_each(?)
     WHERE value NOT IN (${PHOTOS_IN_USE}) AND value NOT IN (${TIDY_CUT_OUTS})
       AND value NOT IN photo_trash`,
    [list(await photos.list())],
  );
  const blank = blankArrival((await readPreference(tx, CURRENCY)) ?? deviceCurrency);
  const uncut = {
    photo_fingerprint: null,
    wants_cut_out: Number(await readPreference(tx, AUTOMATIC_CUT_OUTS)),
  };
  const entries: Row[] = [];
  for (const id of stranded) {
    if (await isCutOut(photos, id)) await listAsTrash(tx, [id]);
    else entries.push(arrivalRow(tx, blank, { photo_id: id, ...uncut }, null));
  }
  await insertRows(tx, 'waiting_items', entries);
}

/** Fills a new database. The rows keep their photos, and photos that lost theirs wait to be added. */
export function keepSalvage(store: Store, found: Salvage, deviceCurrency: string): Promise<void> {
  return store.write(async (tx) => {
    // An attempt that was cut off may have left rows. Their photos are not theirs to take along.
    for (const table of [...found.tables.keys()].reverse()) await tx.run(`DELETE FROM ${table}`);
    await tx.run('DELETE FROM photo_trash');
    for (const [table, rows] of found.tables) await insertRows(tx, table, rows);
    await tx.run(DROP_ROWS_OF_LOST_ITEMS);
    if (hasStrandedPhotos(found)) {
      await putOnWaitingList(tx, store.photos, deviceCurrency);
    }
    await putPreference(tx, ONBOARDED, true);
  });
}
