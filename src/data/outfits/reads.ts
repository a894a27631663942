import type { Day } from '@/domain/day';
import { indexById, itemsWithIds } from '@/domain/item/lookup';
import type { Outfit, WornOutfit } from '@/domain/outfit/outfit';

import { readItems } from '../items/reads';
import type { Sql, SqlValue } from '../ports/database';
import { selectJson } from '../sql';

function selectOutfits(db: Sql, where: string, params: SqlValue[]): Promise<Outfit[]> {
  return selectJson(
    db,
    `SELECT json_group_array(json_object('date', date, 'note', note, 'itemIds',
       (SELECT json_group_array(item_id) FROM outfit_items WHERE outfit_id = outfit.id)))
     FROM (SELECT * FROM outfits WHERE ${where}) AS outfit`,
    params,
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
  const outfits = await readOutfits(db, from, to);
  const items = await readItems(db, [...new Set(outfits.flatMap(({ itemIds }) => itemIds))]);
  const itemsById = indexById(items);
  return outfits.map((outfit) => ({ ...outfit, items: itemsWithIds(itemsById, outfit.itemIds) }));
}
