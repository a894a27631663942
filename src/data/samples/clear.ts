import type { Item } from '@/domain/item/item';

import { removeItems } from '../items/commands';
import { readItems } from '../items/reads';
import { LOG_DRAFT } from '../outfits/draft';
import type { Sql } from '../ports/database';
import { putPreference, readPreference } from '../preferences';
import { jsonFlag, selectJson } from '../sql';
import type { Transaction } from '../store';
import { removeTags } from '../tags/commands';
import { IS_UNUSED_TAG } from '../tags/reads';

const SAMPLES = '(SELECT id FROM items WHERE is_sample)';
const DAYS_WITH_SAMPLES = `(SELECT outfit_id FROM outfit_items WHERE item_id IN ${SAMPLES})`;
const OWN_WEARS = `outfit_items WHERE NOT is_sample_wear AND item_id IN ${SAMPLES}`;
const IN_OWN_COLLECTIONS = `collection_items JOIN collections ON collections.id = collection_id
  WHERE NOT is_sample AND item_id IN ${SAMPLES}`;
const USED_SAMPLES = `items WHERE is_sample AND (updated_at > created_at
  OR id IN (SELECT item_id FROM plan_items JOIN plans USING (date) WHERE NOT plans.is_sample)
  OR id IN (SELECT item_id FROM ${OWN_WEARS}) OR id IN (SELECT item_id FROM ${IN_OWN_COLLECTIONS}))`;

/** The user's own work that rests on the samples. */
export interface SampleUse {
  /** Format 1 marked no wears or looks, so any of those counted here may be made up. */
  isUnmarked: boolean;
  /** The samples that the user has changed, worn, planned or put in a collection. */
  items: Item[];
  days: number;
  collections: string[];
  /** Notes written on a day that has only made-up wears. */
  notes: number;
  /** Days on which the user's own items were worn together with samples. */
  mixedDays: number;
}

export async function readSampleUse(db: Sql): Promise<SampleUse> {
  const { itemIds, ...use } = await selectJson<Omit<SampleUse, 'items'> & { itemIds: string[] }>(
    db,
    `SELECT json_object(
       'isUnmarked', ${jsonFlag('EXISTS (SELECT 1 FROM items WHERE is_sample AND sample_wears IS NULL)')},
       'itemIds', (SELECT json_group_array(id) FROM ${USED_SAMPLES}),
       'days', (SELECT count(DISTINCT outfit_id) FROM ${OWN_WEARS}),
       'collections', (SELECT json_group_array(name) FROM collections
                       WHERE id IN (SELECT collection_id FROM ${IN_OWN_COLLECTIONS})),
       'notes', (SELECT count(*) FROM outfits WHERE note <> '' AND NOT is_sample_note
                 AND id NOT IN (SELECT outfit_id FROM outfit_items WHERE NOT is_sample_wear)),
       'mixedDays', (SELECT count(DISTINCT outfit_id) FROM outfit_items
                     WHERE outfit_id IN ${DAYS_WITH_SAMPLES} AND item_id NOT IN ${SAMPLES}))`,
  );
  return { ...use, items: await readItems(db, itemIds) };
}

/** `keep-used` makes the used samples the user's own. `with-days` also empties the mixed days. */
export type Clearing = 'all' | 'keep-used' | 'with-days';

async function dropDraftOfSamples(tx: Transaction): Promise<void> {
  const draft = await readPreference(tx, LOG_DRAFT);
  if (draft === null || draft.note !== '') return;
  if ((await readItems(tx, draft.itemIds)).length === 0) await putPreference(tx, LOG_DRAFT, null);
}

/** Whatever is marked as made up always goes. A sample tag on what stays is the user's. */
export async function removeSamples(tx: Transaction, clearing: Clearing): Promise<void> {
  if (clearing === 'keep-used') {
    await tx.run(`UPDATE items SET is_sample = false WHERE id IN (SELECT id FROM ${USED_SAMPLES})`);
  }
  if (clearing === 'with-days')
    await tx.run(`DELETE FROM outfits WHERE id IN ${DAYS_WITH_SAMPLES}`);
  await tx.exec(`
    DELETE FROM outfit_items WHERE is_sample_wear;
    DELETE FROM collections WHERE is_sample;
    DELETE FROM wishes WHERE is_sample;
    DELETE FROM plans WHERE is_sample;
    UPDATE outfits SET note = '', is_sample_note = false WHERE is_sample_note;
    UPDATE items SET earlier_wears = iif(earlier_wears = sample_wears, 0, earlier_wears),
      sample_wears = NULL WHERE sample_wears IS NOT NULL`);
  await removeItems(
    tx,
    await selectJson<string[]>(tx, `SELECT json_group_array(id) FROM ${SAMPLES}`),
  );
  const unused = `SELECT json_group_array(id) FROM tags WHERE is_sample AND ${IS_UNUSED_TAG}`;
  await removeTags(tx, await selectJson<string[]>(tx, unused));
  await tx.run('UPDATE tags SET is_sample = false WHERE is_sample');
  await dropDraftOfSamples(tx);
}
