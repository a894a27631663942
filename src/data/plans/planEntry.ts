import type { Day } from '@/domain/day';

import type { Sql } from '../ports/database';
import { jsonFlag, list, LIST, selectJson } from '../sql';
import type { Transaction } from '../store';

/** All that is stored about a day's plan. */
export interface PlanEntry {
  note: string;
  itemIds: string[];
  isSample: boolean;
}

export interface PlanChange {
  date: Day;
  before: PlanEntry | null;
  after: PlanEntry | null;
}

export const DROP_EMPTY_PLANS = 'DELETE FROM plans WHERE date NOT IN (SELECT date FROM plan_items)';

export function readPlanEntry(db: Sql, date: Day): Promise<PlanEntry | null> {
  return selectJson(
    db,
    `SELECT json_object('note', note, 'isSample', ${jsonFlag('is_sample')},
       'itemIds', (SELECT json_group_array(item_id) FROM plan_items WHERE date = plans.date))
     FROM plans WHERE date = ?`,
    [date],
  );
}

/** Null takes the plan away. An item deleted in the meantime is skipped. */
export async function writePlanEntry(
  tx: Transaction,
  date: Day,
  after: PlanEntry | null,
): Promise<PlanChange> {
  const before = await readPlanEntry(tx, date);
  if (before) await tx.run('DELETE FROM plans WHERE date = ?', [date]);
  if (after) {
    const ids = list(after.itemIds);
    await tx.run(
      `INSERT INTO plans (date, note, is_sample, created_at)
       SELECT ?, ?, ?, ? FROM items WHERE id IN ${LIST} LIMIT 1`,
      [date, after.note, Number(after.isSample), tx.now, ids],
    );
    await tx.run(`INSERT INTO plan_items SELECT ?, id FROM items WHERE id IN ${LIST}`, [date, ids]);
  }
  return { date, before, after };
}
