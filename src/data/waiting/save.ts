import { GUESSED_NAMES } from '@/domain/recognition/fieldGuesses';
import { GUESS_MARK } from '@/domain/spreadsheet/updates/known';
import { lacking, standing } from '@/domain/waiting/entry';
import { batchToSave, type SaveBatch } from '@/domain/waiting/saveBatch';

import { insertItems } from '../items/commands';
import { roomLeft } from '../limits';
import { jsonObject, list, LIST } from '../sql';
import type { Store } from '../store';
import { provideTags, readTagRoom } from '../tags/commands';
import { bringWaitingWears } from '../wear-log/days';
import { dropWaiting } from './commands';
import { readWaiting } from './reads';

export interface SaveOutcome extends Omit<SaveBatch, 'saved' | 'newTags'> {
  saved: number;
  /** Entries still waiting, for whatever reason. */
  left: number;
}

/** Lets a sheet that comes later tell the model's guesses from the user's corrections. */
const GUESSES = jsonObject(
  Object.fromEntries(
    GUESSED_NAMES.map((name) => [
      name,
      `'${GUESS_MARK}' || iif(entry.${name} IS NULL, ifnull(items.${name}, ''), '')`,
    ]),
  ),
);

/** Turns every complete entry that the plan has room for into an item. The rest keep waiting. */
export function saveWaiting(
  store: Store,
  extraTags: 'wait' | 'leave-off' = 'wait',
): Promise<SaveOutcome> {
  return store.write(async (tx) => {
    const entries = await readWaiting(tx);
    const room = { items: await roomLeft(tx, 'items'), ...(await readTagRoom(tx)) };
    const complete = entries.filter((entry) => lacking(entry, tx.today.day) === null);
    const { saved, newTags, ...held } = batchToSave(complete, room, extraTags);

    const tags = await provideTags(tx, newTags);
    await insertItems(
      tx,
      saved.map((entry) => ({
        id: entry.id,
        photoId: entry.photoId ?? '',
        photoFingerprint: null,
        input: {
          ...entry,
          ...standing(entry),
          tagIds: tags.idsOf(entry.tagNames),
        },
      })),
    );
    const ids = saved.map((entry) => entry.id);
    await tx.run(
      `UPDATE items SET photo_fingerprint = entry.photo_fingerprint, import_key = entry.import_key,
         file_name = entry.file_name, sheet_id = entry.sheet_id, sheet_names = entry.sheet_names,
         stated_wears = entry.stated_wears,
         photo_id = coalesce(entry.cut_out_id, entry.photo_id), wants_cut_out = entry.wants_cut_out,
         original_photo_id = iif(entry.cut_out_id IS NULL, NULL, entry.photo_id),
         status = iif(entry.archive_reason IS NULL, 'active', 'archived'),
         archive_reason = entry.archive_reason,
         import_marks = iif(entry.import_key IS NULL, ${GUESSES}, entry.import_marks),
         sale_cents = entry.sale_cents, sale_currency = entry.sale_currency,
         availability = entry.availability, stored_in = entry.stored_in,
         away_since = iif(entry.availability = 'at-hand', NULL, ?),
         archived_on = iif(entry.archive_reason IS NULL, NULL, coalesce(entry.archived_on, ?))
       FROM waiting_items AS entry WHERE entry.id = items.id AND items.id IN ${LIST}`,
      [tx.today.day, tx.today.day, list(ids)],
    );
    await bringWaitingWears(tx, ids);
    await dropWaiting(tx, ids);
    return { ...held, saved: saved.length, left: entries.length - saved.length };
  });
}
