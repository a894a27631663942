import type { Collection, OpenCollection } from '@/domain/collection';

import { readItems } from '../items/reads';
import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

const MEMBERS = 'SELECT json_group_array(item_id) FROM collection_items WHERE collection_id = c.id';

/** Newest first. */
export function readCollections(db: Sql): Promise<Collection[]> {
  return selectJson(
    db,
    `SELECT json_group_array(json_object('id', id, 'kind', kind, 'name', name,
       'createdAt', created_at, 'itemIds', (${MEMBERS}), 'packedIds', (${MEMBERS} AND packed)))
     FROM (SELECT * FROM collections ORDER BY created_at DESC, rowid DESC LIMIT -1) AS c`,
  );
}

/** Null when there is no such collection. */
export async function readCollection(db: Sql, id: string): Promise<OpenCollection | null> {
  const collection = (await readCollections(db)).find((other) => other.id === id);
  return collection ? { ...collection, items: await readItems(db, collection.itemIds) } : null;
}
