import type { Tally } from '@/domain/wear-log/tally';

import type { Sql } from '../ports/database';
import { LIST, list, selectJson } from '../sql';
import { updateGarments } from './garments';

/** By id, of items and waiting entries alike. */
export async function readTallies(db: Sql, ids: readonly string[]): Promise<Map<string, Tally>> {
  const read = (table: string, wears: string): Promise<[string, Tally][]> =>
    selectJson(
      db,
      `SELECT json_group_array(json_array(id, json_object('earlierWears', earlier_wears,
         'stated', json(stated_wears), 'days', (SELECT json_group_array(date) FROM ${wears} = one.id))))
       FROM ${table} AS one WHERE id IN ${LIST}`,
      [list(ids)],
    );
  return new Map([
    ...(await read('items', 'wears WHERE item_id')),
    ...(await read('waiting_items', 'waiting_wears WHERE entry_id')),
  ]);
}

/** Stores the counts. The days are the log's to keep. */
export function writeTallies(
  db: Sql,
  tallies: ReadonlyMap<string, Omit<Tally, 'days'>>,
): Promise<void> {
  return updateGarments(
    db,
    [...tallies].map(([id, { earlierWears, stated }]) => ({
      id,
      earlier_wears: earlierWears,
      stated_wears: JSON.stringify(stated),
    })),
  );
}
