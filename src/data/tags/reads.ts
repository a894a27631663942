import type { Tag } from '@/domain/item/tag';

import type { Sql } from '../ports/database';

export function readTags(db: Sql): Promise<Tag[]> {
  return db.all(
    `SELECT id, name, (SELECT count(*) FROM item_tags WHERE tag_id = tags.id) AS itemCount
     FROM tags ORDER BY folded_name`,
  );
}
