import type { KnownGarment } from '@/domain/spreadsheet/updates/known';

import type { Sql } from '../ports/database';
import { jsonFlag, jsonObject, selectJson } from '../sql';
import { ENTRY_EXPRESSIONS } from '../waiting/reads';
import { readGarments } from './garments';
import { readTallies } from './tallies';

const OF_ENTRY = { id: 'id', ...ENTRY_EXPRESSIONS, marks: 'json(import_marks)' };
const NO = jsonFlag('false');

const EXPRESSIONS = {
  waiting_items: OF_ENTRY,
  items: {
    ...OF_ENTRY,
    colorChosen: jsonFlag('color IS NOT NULL'),
    ...{ kindChosen: NO, patternChosen: NO, categoryFromName: NO, colorFromName: NO },
    tagNames: `(SELECT json_group_array(tags.name) FROM item_tags JOIN tags ON tags.id = tag_id
      WHERE item_id = items.id)`,
  },
};

/** Everything that a spreadsheet's row could update. */
export async function readKnownGarments(db: Sql): Promise<KnownGarment[]> {
  const values = new Map<string, object>();
  for (const [table, expressions] of Object.entries(EXPRESSIONS)) {
    const sql = `SELECT json_group_array(${jsonObject(expressions)}) FROM ${table}`;
    for (const one of await selectJson<{ id: string }[]>(db, sql)) values.set(one.id, one);
  }
  const tallies = await readTallies(db, [...values.keys()]);
  return (await readGarments(db)).map(
    (one) => Object.assign(one, values.get(one.id), { tally: tallies.get(one.id) }) as KnownGarment,
  );
}
