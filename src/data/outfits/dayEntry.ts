import type { Day } from '@/domain/day';
import { changesIn, masksOf, type ChangeMasks } from '@/domain/outfit/changes';

import type { PlanChange } from '../plans/planEntry';
import type { Sql } from '../ports/database';
import { insertRows, jsonFlag, list, LIST, scalar, selectJson } from '../sql';
import type { Transaction } from '../store';

/** All that is stored about a day's outfit, with what the samples made up marked as theirs. */
export interface DayEntry {
  note: string;
  isSampleNote: boolean;
  /** By item id. */
  wears: Record<string, 'own' | 'sample'>;
  /** The same items, by change of clothes. */
  changes: string[][];
}

export interface DayChange {
  date: Day;
  before: DayEntry | null;
  after: DayEntry | null;
  /** The day's plan, if this ended it. */
  plan?: PlanChange;
  /** The day whose photo came along with a moved outfit. */
  photoFrom?: Day;
}

export async function readDayEntry(db: Sql, date: Day): Promise<DayEntry | null> {
  const stored = await selectJson<(Omit<DayEntry, 'changes'> & { changes: ChangeMasks }) | null>(
    db,
    `SELECT json_object('note', note, 'isSampleNote', ${jsonFlag('is_sample_note')},
       'wears', (SELECT json_group_object(item_id, iif(is_sample_wear, 'sample', 'own'))
                 FROM outfit_items WHERE outfit_id = outfits.id),
       'changes', (SELECT json_group_object(item_id, in_changes)
                   FROM outfit_items WHERE outfit_id = outfits.id))
     FROM outfits WHERE date = ?`,
    [date],
  );
  return stored && { ...stored, changes: changesIn(stored.changes) };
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
  const masks = masksOf(entry.changes);
  await insertRows(
    tx,
    'outfit_items',
    Object.entries(entry.wears).map(([itemId, origin]) => ({
      outfit_id: id,
      item_id: itemId,
      is_sample_wear: origin === 'sample',
      in_changes: masks[itemId] ?? 1,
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
  const changes = entry.changes
    .map((ids) => ids.filter((id) => existing.includes(id)))
    .filter((ids) => ids.length > 0);
  return wears.length > 0 ? { ...entry, wears: Object.fromEntries(wears), changes } : null;
}

export function isSameEntry(a: DayEntry | null, b: DayEntry | null): boolean {
  const key = (entry: DayEntry | null): string =>
    JSON.stringify(entry && [entry.note, Object.entries(masksOf(entry.changes)).sort()]);
  return key(a) === key(b);
}
