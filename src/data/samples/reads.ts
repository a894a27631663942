import type { Sql } from '../ports/database';
import { scalar, selectJson } from '../sql';

/** How much of the plan's room the samples take. */
export interface SampleCounts {
  items: number;
  /** The sample tags that clearing would remove: those on none of the user's own items or looks. */
  tags: number;
}

export function readSampleCounts(db: Sql): Promise<SampleCounts> {
  return selectJson(
    db,
    `SELECT json_object(
       'items', (SELECT count(*) FROM items WHERE is_sample),
       'tags', (SELECT count(*) FROM tags WHERE is_sample AND NOT EXISTS (
         SELECT 1 FROM item_tags JOIN items ON items.id = item_id
         WHERE tag_id = tags.id AND NOT items.is_sample) AND NOT EXISTS (
         SELECT 1 FROM look_tags JOIN collection_items USING (collection_id)
         JOIN items ON items.id = item_id WHERE tag_id = tags.id AND NOT items.is_sample)))`,
  );
}

/** True too when the last sample has become the user's own, and still has its made-up wears. */
export async function hasSamples(db: Sql): Promise<boolean> {
  return Boolean(
    await scalar(
      db,
      `SELECT EXISTS (SELECT 1 FROM items WHERE is_sample)
           OR EXISTS (SELECT 1 FROM wishes WHERE is_sample)
           OR EXISTS (SELECT 1 FROM items WHERE sample_wears IS NOT NULL)`,
    ),
  );
}
