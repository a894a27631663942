import type { Category } from '@/domain/item/choices';
import type { OwnKind } from '@/domain/item/kinds';

import type { Sql } from '../ports/database';
import { selectJson } from '../sql';

export type OwnKinds = Partial<Record<Category, OwnKind[]>>;

/** The kinds that the user has named, on items and waiting entries, by category. */
export function readOwnKinds(db: Sql): Promise<OwnKinds> {
  return selectJson(
    db,
    `SELECT json_group_object(category, json(kinds)) FROM (
       SELECT category, json_group_array(kind) AS kinds FROM (
         SELECT category, kind FROM items WHERE kind GLOB 'own:*'
         UNION SELECT category, kind FROM waiting_items WHERE kind GLOB 'own:*')
       WHERE category IS NOT NULL GROUP BY category)`,
  );
}
