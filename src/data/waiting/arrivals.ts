import { photoMatcher } from '@/domain/photo/match';
import type { PreparedPhoto } from '@/domain/photo/photo';
import { blankArrival, FILE_NAME_LENGTH, type Arrival } from '@/domain/waiting/entry';
import { NO_WEARS, withTotal } from '@/domain/wear-log/tally';

import { fieldColumns } from '../items/columns';
import { AUTOMATIC_CUT_OUTS, CURRENCY, readPreference } from '../preferences';
import { insertRows, selectJson, updateRows, type Row } from '../sql';
import { stagePhotos, type Store, type Transaction } from '../store';

export const WAITING_ONLY = { touches: ['waiting'] } as const;

export interface StoredPhoto {
  photo_id: string | null;
  photo_fingerprint: string | null;
  cut_out_id?: string | null;
  wants_cut_out?: number;
}

/** Who said the category and the color. */
export function originColumns(arrival: Arrival): Row {
  return {
    color_chosen: arrival.colorChosen,
    category_from_name: arrival.categoryFromName,
    color_from_name: arrival.colorFromName,
  };
}

/** Where a garment is or how it left, in `items` and `waiting_items` alike. */
export function standingColumns(arrival: Arrival): Row {
  return {
    archive_reason: arrival.archiveReason,
    archived_on: arrival.archivedOn,
    sale_cents: arrival.saleCents,
    sale_currency: arrival.saleCurrency,
    availability: arrival.availability,
    stored_in: arrival.storedIn,
  };
}

export function arrivalRow(
  tx: Transaction,
  arrival: Arrival,
  photo: StoredPhoto | null,
  importKey: string | null,
): Row {
  const total = arrival.earlierWears;
  const { stated } = total > 0 ? withTotal(NO_WEARS, total, tx.today.day) : NO_WEARS;
  return {
    id: tx.newId(),
    file_name: arrival.fileName,
    photo_id: photo?.photo_id ?? null,
    photo_fingerprint: photo?.photo_fingerprint ?? null,
    cut_out_id: photo?.cut_out_id ?? null,
    wants_cut_out: photo?.wants_cut_out ?? 0,
    import_key: importKey,
    ...fieldColumns(arrival),
    stated_wears: JSON.stringify(stated),
    ...originColumns(arrival),
    tag_names: JSON.stringify(arrival.tagNames),
    ...standingColumns(arrival),
    created_at: tx.now,
  };
}

export interface IncomingPhoto {
  fileName: string;
  photo: PreparedPhoto;
  /** The entry that the photo was taken for. */
  entryId?: string;
}

/** Gives each photo to its entry, or to the rows that name its file, or else to a new entry. */
export function addWaitingPhotos(
  store: Store,
  incoming: readonly IncomingPhoto[],
  deviceCurrency: string,
): Promise<void> {
  const byPhotoId = new Map(incoming.map((one) => [store.newId(), one]));
  const photos = stagePhotos(new Map([...byPhotoId].map(([id, { photo }]) => [id, photo])));
  return store.write(
    async (tx) => {
      const blank = blankArrival((await readPreference(tx, CURRENCY)) ?? deviceCurrency);
      const rowsNaming = photoMatcher(
        await selectJson<{ id: string; fileName: string }[]>(
          tx,
          `SELECT json_group_array(json_object('id', id, 'fileName', file_name))
           FROM waiting_items WHERE photo_id IS NULL AND file_name <> ''`,
        ),
      );
      const uncut = {
        cut_out_id: null,
        wants_cut_out: Number(await readPreference(tx, AUTOMATIC_CUT_OUTS)),
      };
      const served = new Set<string>();
      const added: Row[] = [];
      for (const [photoId, { fileName, photo, entryId }] of byPhotoId) {
        const stored = { photo_id: photoId, photo_fingerprint: photo.fingerprint, ...uncut };
        const wanted = entryId === undefined ? rowsNaming(fileName).map(({ id }) => id) : [entryId];
        const ids = wanted.filter((id) => !served.has(id));
        for (const id of ids) served.add(id);
        const changes = { ...stored, guesses: null };
        if (ids.length > 0 && (await updateRows(tx, 'waiting_items', ids, changes)) > 0) continue;
        const arrival = { ...blank, fileName: fileName.slice(0, FILE_NAME_LENGTH) };
        added.push(arrivalRow(tx, arrival, stored, null));
      }
      await insertRows(tx, 'waiting_items', added);
    },
    { ...WAITING_ONLY, photos },
  );
}
