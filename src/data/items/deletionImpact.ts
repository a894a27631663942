import { IS_OVERTAKEN } from '../plans/reads';
import type { Sql } from '../ports/database';
import { list, selectJson } from '../sql';

/** What else changes when some items are deleted. */
export interface DeletionImpact {
  /** Logged days that have one of the items. */
  days: number;
  /** Those with no other item, which go too. */
  emptiedDays: number;
  /** The notes of those days. */
  lostNotes: number;
  /** Planned days that have one of the items. */
  plans: number;
  /** Looks, capsules and packing lists that have one of the items. */
  collections: number;
  /** The names of the looks and capsules with no other item, which go too. */
  emptiedCollections: string[];
}

export function readDeletionImpact(db: Sql, ids: readonly string[]): Promise<DeletionImpact> {
  const holding = (parent: string): string => `
    SELECT *, NOT EXISTS (SELECT 1 FROM ${parent}_items
                          WHERE ${parent}_id = ${parent}s.id AND item_id NOT IN deleted) AS is_emptied
    FROM ${parent}s WHERE id IN (SELECT ${parent}_id FROM ${parent}_items WHERE item_id IN deleted)`;
  return selectJson(
    db,
    `WITH deleted AS MATERIALIZED (SELECT value FROM json_each(?)),
       days AS (${holding('outfit')}), sets AS (${holding('collection')})
     SELECT json_object(
       'days', (SELECT count(*) FROM days),
       'emptiedDays', (SELECT count(*) FROM days WHERE is_emptied),
       'lostNotes', (SELECT count(*) FROM days WHERE is_emptied AND note <> ''),
       'plans', (SELECT count(DISTINCT date) FROM plans JOIN plan_items USING (date)
                 WHERE item_id IN deleted AND NOT ${IS_OVERTAKEN}),
       'collections', (SELECT count(*) FROM sets),
       'emptiedCollections', (SELECT json_group_array(name) FROM sets
                              WHERE is_emptied AND kind <> 'packing'))`,
    [list(ids)],
  );
}
