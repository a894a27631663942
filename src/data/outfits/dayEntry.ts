import type { Day } from '@/domain/day';

import type { Sql } from '../ports/database';
import { insertRows, LIST, list, scalar, selectJson } from '../sql';
import type { Transaction } from '../store';

/** All that is stored about a day's outfit, with what the samples made up marked as theirs. */
export interface DayEntry {
  note: string;
  isSampleNote: boolean;
  /** By item id. */
  wears: Record<string, 'own' | 'sample'>;
}

export interface DayChange {
  date: Day;
  before: DayEntry | null;
  after: DayEntry | null;
}

export function readDayEntry(db: Sql, date: Day): Promise<DayEntry | null> {
  return selectJson(
    db,
    `SELECT json_object('note', note, 'isSampleNote', json(iif(is_sample_note, 'true', 'false')),
       'wears', (SELECT json_group_object(item_id, iif(is_sample_wear, 'sample', 'own'))
                 FROM outfit_items WHERE outfit_id = outfits.id))
     FROM outfits WHERE date = ?`,
    [date],
  );
}

/** Null empties the day. An outfit keeps its id; `created_at` is when it was last logged. */
export async function writeDayEntry(
  tx: Transaction,
  date: Day,
  entry: DayEntry | null,
): Promise<void> {
  if (entry === null) return void (await tx.run('DELETE FROM outfits WHERE date = ?', [date]));
  const id =
    (await scalar<string>(tx, 'SELECT id FROM outfits WHERE date = ?', [date])) ?? tx.newId();
  await tx.run(
    `INSERT INTO outfits (id, date, note, is_sample_note, created_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET note = excluded.note,
       is_sample_note = excluded.is_sample_note, created_at = excluded.created_at`,
    [id, date, entry.note, Number(entry.isSampleNote), tx.now],
  );
  await tx.run('DELETE FROM outfit_items WHERE outfit_id = ?', [id]);
  await insertRows(
    tx,
    'outfit_items',
    Object.entries(entry.wears).map(([itemId, origin]) => ({
      outfit_id: id,
      item_id: itemId,
      is_sample_wear: origin === 'sample',
    })),
  );
}

/** The entry as deleting items would have left it. */
export async function withoutDeleted(db: Sql, entry: DayEntry | null): Promise<DayEntry | null> {
  if (entry === null) return null;
  const existing = await selectJson<string[]>(
    db,
    `SELECT json_group_array(id) FROM items WHERE id IN ${LIST}`,
    [list(Object.keys(entry.wears))],
  );
  const wears = Object.entries(entry.wears).filter(([id]) => existing.includes(id));
  return wears.length > 0 ? { ...entry, wears: Object.fromEntries(wears) } : null;
}

export function isSameEntry(a: DayEntry | null, b: DayEntry | null): boolean {
  const key = (entry: DayEntry | null): string =>
    JSON.stringify(entry && [entry.note, Object.keys(entry.wears).sort()]);
  return key(a) === key(b);
}
