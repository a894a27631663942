import type { Day } from '@/domain/day';
import type { Plan, PlannedOutfit } from '@/domain/outfit/plan';

import { withItems } from '../items/reads';
import type { Sql } from '../ports/database';
import { selectJson } from '../sql';
import { TODAY } from '../wears';

/** A plan has nothing left to ask once its day is over and has an outfit. */
export const IS_OVERTAKEN = `(plans.date < ${TODAY} AND plans.date IN (SELECT date FROM outfits))`;

/** The open plans between two days, both included, oldest first, without their archived items. */
export function readPlans(db: Sql, from: Day = '', to: Day = '9999'): Promise<Plan[]> {
  return selectJson(
    db,
    `SELECT json_group_array(json_object('date', date, 'note', note, 'itemIds', json(ids)))
     FROM (SELECT date, plans.note, json_group_array(item_id) AS ids
           FROM plans JOIN plan_items USING (date) JOIN items ON items.id = item_id
           WHERE date BETWEEN ? AND ? AND status = 'active' AND NOT ${IS_OVERTAKEN}
           GROUP BY date ORDER BY date LIMIT -1)`,
    [from, to],
  );
}

/** Like `readPlans`, with each plan's items. */
export async function readPlannedOutfits(db: Sql, from: Day, to: Day): Promise<PlannedOutfit[]> {
  return withItems(db, await readPlans(db, from, to));
}
