import type { PreparedPhoto } from '@/domain/photo';
import { photoMatcher } from '@/domain/photoMatch';
import { blankArrival, FILE_NAME_LENGTH, type Arrival } from '@/domain/waiting';

import { insertRows, selectJson, updateRows, type Row } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';

// Taking photos in checks no typed field, so this file stays free of the validators.

export const WAITING_ONLY = { touches: ['waiting'] } as const;

export interface StoredPhoto {
  photo_id: string | null;
  photo_fingerprint: string | null;
}

export function arrivalRow(
  tx: Transaction,
  arrival: Arrival,
  photo: StoredPhoto | null,
  importKey: string | null,
): Row {
  return {
    id: tx.newId(),
    file_name: arrival.fileName,
    photo_id: photo?.photo_id ?? null,
    photo_fingerprint: photo?.photo_fingerprint ?? null,
    import_key: importKey,
    name: arrival.name,
    category: arrival.category,
    color: arrival.color,
    color_chosen: arrival.color !== null,
    brand: arrival.brand,
    size: arrival.size,
    price_cents: arrival.priceCents,
    currency: arrival.currency,
    purchase_date: arrival.purchaseDate,
    earlier_wears: arrival.earlierWears,
    favorite: arrival.favorite,
    tag_names: JSON.stringify(arrival.tagNames),
    archive_reason: arrival.archiveReason,
    archived_on: arrival.archivedOn,
    created_at: tx.now,
  };
}

async function rowsNaming(tx: Transaction, fileName: string): Promise<string[]> {
  const rows = await selectJson<{ id: string; fileName: string }[]>(
    tx,
    `SELECT json_group_array(json_object('id', id, 'fileName', file_name))
     FROM waiting_items WHERE photo_id IS NULL AND file_name <> ''`,
  );
  return photoMatcher(rows)(fileName).map((row) => row.id);
}

export interface IncomingPhoto {
  fileName: string;
  photo: PreparedPhoto;
  /** The currency of a new entry. */
  currency: string;
  /** The entry that the photo was taken for. */
  entryId?: string;
}

/** Gives the photo to its entry, or to the rows that name its file, or else to a new entry. */
export function addWaitingPhoto(store: Store, incoming: IncomingPhoto): Promise<void> {
  const { photo, currency, entryId } = incoming;
  const fileName = incoming.fileName.slice(0, FILE_NAME_LENGTH);
  const stored = { photo_id: store.newId(), photo_fingerprint: photo.fingerprint };
  return store.write(
    async (tx) => {
      const ids = entryId === undefined ? await rowsNaming(tx, fileName) : [entryId];
      const changes = { ...stored, guesses: null };
      if (ids.length > 0 && (await updateRows(tx, 'waiting_items', ids, changes)) > 0) return;
      const arrival = { ...blankArrival(currency), fileName };
      await insertRows(tx, 'waiting_items', [arrivalRow(tx, arrival, stored, null)]);
    },
    { ...WAITING_ONLY, photos: stagePhotos(new Map([[stored.photo_id, photo]])) },
  );
}
