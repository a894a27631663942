import type { Day } from '@/domain/day';
import type { Wear } from '@/domain/wear-log/additions';
import { withNote } from '@/domain/wear-log/merge';

import { insertRows, LIST, list, selectJson } from '../sql';
import type { Transaction } from '../store';

/** A note that the samples made up gives way to any other. */
export const OWN_NOTE = "iif(is_sample_note, '', outfits.note)";

/** Adds wears of items to their days, whatever the plan. A day without an outfit gets one. */
export async function insertWears(tx: Transaction, wears: readonly Wear[]): Promise<void> {
  if (wears.length === 0) return;
  const dates = [...new Set(wears.map(([, date]) => date))];
  const outfits = dates.map((date) => ({ id: tx.newId(), date, note: '', created_at: tx.now }));
  await insertRows(tx, 'outfits', outfits, 'INSERT OR IGNORE');
  await tx.run(
    `INSERT INTO outfit_items (outfit_id, item_id, in_changes)
     SELECT outfits.id, value ->> 0, value ->> 2
     FROM json_each(?) CROSS JOIN outfits ON date = value ->> 1`,
    [list(wears)],
  );
}

/** A day's note is kept with its outfit, or until it has one, with the wears that wait. */
export async function setNotes(tx: Transaction, notes: ReadonlyMap<Day, string>): Promise<void> {
  if (notes.size === 0) return;
  const given = 'WITH given (day, text) AS MATERIALIZED (SELECT key, value FROM json_each(?))';
  const params = [JSON.stringify(Object.fromEntries(notes))];
  await tx.run(
    `${given} UPDATE outfits SET note = text, is_sample_note = false FROM given WHERE date = day`,
    params,
  );
  await tx.run(
    `${given} REPLACE INTO waiting_wears
     SELECT entry_id, date, in_changes, iif(date IN (SELECT date FROM outfits), '', text)
     FROM waiting_wears CROSS JOIN given ON day = +date`,
    params,
  );
}

/** Logs the wears that waited for these entries, which have just become items. */
export async function bringWaitingWears(tx: Transaction, ids: readonly string[]): Promise<void> {
  const waiting = await selectJson<[...Wear, note: string, present: string | null][]>(
    tx,
    `SELECT json_group_array(json_array(entry_id, date, in_changes, waiting_wears.note, ${OWN_NOTE}))
     FROM waiting_wears LEFT JOIN outfits USING (date) WHERE entry_id IN ${LIST}`,
    [list(ids)],
  );
  await insertWears(
    tx,
    waiting.map(([id, date, inChanges]) => [id, date, inChanges]),
  );
  const notes = new Map<Day, string>();
  for (const [, date, , note, present] of waiting) {
    const both = note !== '' && withNote(present ?? '', note);
    if (both) notes.set(date, both);
  }
  await setNotes(tx, notes);
}
