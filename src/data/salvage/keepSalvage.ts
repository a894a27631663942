import { blankArrival } from '@/domain/waiting/entry';

import { PHOTO_COLUMNS, PHOTOS_IN_USE } from '../photoTrash';
import { CURRENCY, ONBOARDED, putPreference, readPreference } from '../preferences';
import { insertRows, list, selectJson } from '../sql';
import type { Store, Transaction } from '../store';
import { arrivalRow } from '../waiting/arrivals';
import type { Salvage } from './salvage';

/** Whether a row that could not be read may have had a photo. */
export function hasStrandedPhotos({ losses }: Salvage): boolean {
  return losses.some(({ table }) => PHOTO_COLUMNS.some(([owner]) => owner === table));
}

async function putOnWaitingList(
  tx: Transaction,
  photoIds: readonly string[],
  deviceCurrency: string,
): Promise<void> {
  const stranded = await selectJson<string[]>(
    tx,
    `SELECT json_group_array(value) FROM json_each(?)
     WHERE value NOT IN (${PHOTOS_IN_USE}) AND value NOT IN photo_trash`,
    [list(photoIds)],
  );
  const blank = blankArrival((await readPreference(tx, CURRENCY)) ?? deviceCurrency);
  const entries = stranded.map((id) =>
    arrivalRow(tx, blank, { photo_id: id, photo_fingerprint: null }, null),
  );
  await insertRows(tx, 'waiting_items', entries);
}

/** Fills a new database. The rows keep their photos, and photos that lost theirs wait to be added. */
export function keepSalvage(store: Store, found: Salvage, deviceCurrency: string): Promise<void> {
  return store.write(async (tx) => {
    // An attempt that was cut off may have left rows. Their photos are not theirs to take along.
    for (const table of [...found.tables.keys()].reverse()) await tx.run(`DELETE FROM ${table}`);
    await tx.run('DELETE FROM photo_trash');
    for (const [table, rows] of found.tables) await insertRows(tx, table, rows);
    if (hasStrandedPhotos(found)) {
      await putOnWaitingList(tx, await store.photos.list(), deviceCurrency);
    }
    await putPreference(tx, ONBOARDED, true);
  });
}
