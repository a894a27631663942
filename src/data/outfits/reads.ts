import type { Day } from '@/domain/day';
import { changesIn, fromChanges, type ChangeMasks } from '@/domain/outfit/changes';
import type { Outfit, WornOutfit } from '@/domain/outfit/outfit';

import { withItems } from '../items/reads';
import type { Sql, SqlValue } from '../ports/database';
import { selectJson } from '../sql';

async function selectOutfits(db: Sql, where: string, params: SqlValue[]): Promise<Outfit[]> {
  // Most days have one change, and leave SQLite as a plain list that needs no unpacking.
  const rows = await selectJson<[date: Day, note: string, worn: string[] | ChangeMasks][]>(
    db,
    `SELECT json_group_array(json_array(date, note, json(
       (SELECT iif(max(in_changes) > 1, json_group_object(item_id, in_changes), json_group_array(item_id))
        FROM outfit_items WHERE outfit_id = outfit.id))))
     FROM (SELECT * FROM outfits WHERE ${where}) AS outfit`,
    params,
  );
  return rows.map(([date, note, worn]) =>
    Array.isArray(worn)
      ? { date, note, itemIds: worn }
      : { date, note, ...fromChanges(changesIn(worn)) },
  );
}

/** The outfits between two days, both included, oldest first. */
export function readOutfits(db: Sql, from: Day = '', to: Day = '9999'): Promise<Outfit[]> {
  return selectOutfits(db, 'date BETWEEN ? AND ? ORDER BY date LIMIT -1', [from, to]);
}

/** The last outfits before a day, newest first. */
export function readOutfitsBefore(db: Sql, day: Day, count: number): Promise<Outfit[]> {
  return selectOutfits(db, 'date < ? ORDER BY date DESC LIMIT ?', [day, count]);
}

export async function readOutfit(db: Sql, day: Day): Promise<Outfit | null> {
  return (await readOutfits(db, day, day))[0] ?? null;
}

/** Like `readOutfits`, with each outfit's items. */
export async function readWornOutfits(db: Sql, from: Day, to: Day): Promise<WornOutfit[]> {
  return withItems(db, await readOutfits(db, from, to));
}
