import { photoMatcher } from '@/domain/photo/match';
import type { SheetRow } from '@/domain/spreadsheet/reading';
import { importKey, newRows } from '@/domain/spreadsheet/repeats';
import type { Arrival } from '@/domain/waiting/entry';

import { HAS_NO_FIELD } from '../items/columns';
import { insertRows } from '../sql';
import type { Store, Transaction } from '../store';
import { arrivalRow, WAITING_ONLY, type StoredPhoto } from '../waiting/arrivals';
import { dropWaiting } from '../waiting/commands';
import { readKnownGarments } from './reads';

/** Hands waiting photos to the rows that name them. One that the user has described stays theirs. */
async function claimPhotos(
  tx: Transaction,
  arrivals: readonly Arrival[],
): Promise<Map<Arrival, StoredPhoto>> {
  const photos = await tx.all<StoredPhoto & { id: string; file_name: string; is_bare: number }>(
    `SELECT id, file_name, photo_id, photo_fingerprint, cut_out_id, wants_cut_out,
       NOT (color_chosen OR kind_chosen OR pattern_chosen) AND tag_names = '[]' AND ${HAS_NO_FIELD} AS is_bare
     FROM waiting_items WHERE import_key IS NULL AND photo_id IS NOT NULL ORDER BY rowid`,
  );
  const claimed = new Map<Arrival, StoredPhoto>();
  const absorbed: string[] = [];
  const rowsNaming = photoMatcher(photos.length > 0 ? arrivals : []);
  for (const photo of photos) {
    const rows = rowsNaming(photo.file_name).filter((row) => !claimed.has(row));
    for (const row of rows) claimed.set(row, photo);
    if (rows.length > 0 && photo.is_bare) absorbed.push(photo.id);
  }
  await dropWaiting(tx, absorbed);
  return claimed;
}

/** Puts a spreadsheet's rows on the waiting list and gives their number. */
export function importRows(
  store: Store,
  rows: readonly SheetRow[],
  repeats: 'skip' | 'add' = 'skip',
): Promise<number> {
  return store.write(async (tx) => {
    const added = repeats === 'add' ? rows : newRows(rows, await readKnownGarments(tx));
    const photos = await claimPhotos(
      tx,
      added.map((row) => row.item),
    );
    await insertRows(
      tx,
      'waiting_items',
      added.map(({ item, cells }) =>
        arrivalRow(tx, item, photos.get(item) ?? null, importKey(cells)),
      ),
    );
    return added.length;
  }, WAITING_ONLY);
}
