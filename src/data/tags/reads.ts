import type { Tag } from '@/domain/item/tag';
import { foldCase } from '@/domain/text';

import type { Sql } from '../ports/database';
import { scalar } from '../sql';

export function readTags(db: Sql): Promise<Tag[]> {
  return db.all(
    `SELECT id, name, (SELECT count(*) FROM item_tags WHERE tag_id = tags.id) AS itemCount
     FROM tags ORDER BY folded_name`,
  );
}

export function findTagId(db: Sql, name: string): Promise<string | undefined> {
  return scalar(db, 'SELECT id FROM tags WHERE folded_name = ?', [foldCase(name)]);
}

/** True of a row of `tags` that is on no item and no look. */
export const IS_UNUSED_TAG =
  'id NOT IN (SELECT tag_id FROM item_tags UNION SELECT tag_id FROM look_tags)';
