import type { Collection, OpenCollection } from '@/domain/outfit/collection';

import { withItems } from '../items/reads';
import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

const MEMBERS = 'SELECT json_group_array(item_id) FROM collection_items WHERE collection_id = c.id';
const POSES = `SELECT json_group_object(item_id, json(pose)) FROM collection_items
  WHERE collection_id = c.id AND pose IS NOT NULL`;
const LINES = 'SELECT count(*) FROM trip_lines WHERE collection_id = c.id';
const TAGS = 'SELECT json_group_array(tag_id) FROM look_tags WHERE collection_id = c.id';

/** Newest first. */
export function readCollections(db: Sql): Promise<Collection[]> {
  return selectJson(
    db,
    `SELECT json_group_array(json_object('id', id, 'kind', kind, 'name', name,
       'itemIds', (${MEMBERS}), 'packedIds', (${MEMBERS} AND packed),
       'lines', (${LINES}), 'packedLines', (${LINES} AND packed),
       'arrangement', (${POSES}), 'tagIds', (${TAGS})))
     FROM (SELECT * FROM collections ORDER BY created_at DESC, rowid DESC LIMIT -1) AS c`,
  );
}

export interface CollectionFilter {
  id?: string;
  /** Only those that have this item. */
  itemId?: string;
}

/** Newest first, with their items. */
export async function readOpenCollections(
  db: Sql,
  { id, itemId }: CollectionFilter,
): Promise<OpenCollection[]> {
  const collections = (await readCollections(db)).filter(
    (one) =>
      (id === undefined || one.id === id) && (itemId === undefined || one.itemIds.includes(itemId)),
  );
  return withItems(db, collections);
}
