import type { Day } from '@/domain/day';
import { rankByCount, type CountedItem } from '@/domain/insights/rankings';

import { readItems } from '../items/reads';
import type { Sql } from '../ports/database';
import { countRows, selectJson } from '../sql';

export function readLoggedDayCount(db: Sql): Promise<number> {
  return countRows(db, 'outfits');
}

/** The years that have an outfit, oldest first. */
export function readLoggedYears(db: Sql): Promise<string[]> {
  return selectJson(
    db,
    `SELECT json_group_array(year) FROM
       (SELECT DISTINCT substr(date, 1, 4) AS year FROM outfits ORDER BY 1 LIMIT -1)`,
  );
}

/** Oldest first. */
export function readDaysWorn(db: Sql, itemId: string): Promise<Day[]> {
  return selectJson(
    db,
    `SELECT json_group_array(date) FROM (SELECT date FROM wears
       WHERE item_id = ? ORDER BY date LIMIT -1)`,
    [itemId],
  );
}

/** The active items that were in one change of clothes with this one on the most days. */
export async function readCompanions(
  db: Sql,
  itemId: string,
  limit: number,
): Promise<CountedItem[]> {
  const rows = await db.all<{ id: string; count: number }>(
    `SELECT items.id, count(*) AS count FROM wears AS own
     JOIN wears AS other ON other.outfit_id = own.outfit_id AND other.item_id <> own.item_id
       AND other.in_changes & own.in_changes
     JOIN items ON items.id = other.item_id
     WHERE own.item_id = ? AND status = 'active'
     GROUP BY items.id ORDER BY count DESC, items.created_at DESC, items.rowid DESC LIMIT ?`,
    [itemId, limit],
  );
  const counts = new Map(rows.map(({ id, count }) => [id, count]));
  return rankByCount(await readItems(db, [...counts.keys()]), counts);
}
