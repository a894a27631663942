import type { Day } from '@/domain/day';
import type { ChangeMasks } from '@/domain/outfit/changes';
import type { LoggedDay } from '@/domain/wear-log/diary';
import type { History } from '@/domain/wear-log/plan';

import type { Sql } from '../ports/database';
import { readGarments } from '../spreadsheet/garments';
import { selectJson } from '../sql';
import { OWN_NOTE } from './days';

/** Every day that has a wear, of an item or of an entry that waits. */
async function readLoggedDays(db: Sql): Promise<Map<Day, LoggedDay>> {
  const rows = await selectJson<[Day, string, ChangeMasks][]>(
    db,
    `SELECT json_group_array(json_array(date, note, json(masks))) FROM (
       SELECT date, ${OWN_NOTE} AS note, (SELECT json_group_object(item_id, in_changes)
         FROM outfit_items WHERE outfit_id = outfits.id) AS masks FROM outfits
       UNION ALL
       SELECT date, max(note), json_group_object(entry_id, in_changes) FROM waiting_wears GROUP BY date)`,
  );
  const days = new Map<Day, LoggedDay>();
  for (const [date, note, masks] of rows) {
    const saved = days.get(date);
    days.set(date, { note: saved?.note || note, masks: Object.assign(masks, saved?.masks) });
  }
  return days;
}

export async function readHistory(db: Sql): Promise<History> {
  return { garments: await readGarments(db), days: await readLoggedDays(db) };
}
