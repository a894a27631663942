import type { Day } from '@/domain/day';
import type { Outfit } from '@/domain/outfit';

import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

/** The outfits between two days, both included, oldest first. */
export function readOutfits(db: Sql, from: Day = '', to: Day = '9999'): Promise<Outfit[]> {
  return selectJson(
    db,
    `SELECT json_group_array(json_object('date', date, 'note', note, 'itemIds',
       (SELECT json_group_array(item_id) FROM outfit_items WHERE outfit_id = outfit.id)))
     FROM (SELECT * FROM outfits WHERE date BETWEEN ? AND ? ORDER BY date LIMIT -1) AS outfit`,
    [from, to],
  );
}

export async function readOutfit(db: Sql, day: Day): Promise<Outfit | null> {
  return (await readOutfits(db, day, day))[0] ?? null;
}
