import type { WaitingItem } from '@/domain/waiting/entry';

import type { Sql } from '../ports/database';
import { countRows, selectJson } from '../sql';

const flag = (condition: string): string => `json(iif(${condition}, 'true', 'false'))`;

const IS_AN_ITEM = `photo_fingerprint IN (SELECT photo_fingerprint FROM items)
  AND photo_id NOT IN (SELECT photo_id FROM items)`;
// Rows that name one file share one stored photo, and are no repeats of each other.
const CAME_EARLIER = `photo_id NOT IN (SELECT photo_id FROM (
  SELECT photo_id, min(rowid) FROM waiting_items WHERE photo_id IS NOT NULL
  GROUP BY coalesce(photo_fingerprint, photo_id)))`;

/** Each field of a `WaitingItem`, with the expression for it. */
const FIELDS = {
  id: 'id',
  fileName: 'file_name',
  photoId: 'photo_id',
  name: 'name',
  category: 'category',
  color: 'color',
  colorChosen: flag('color_chosen'),
  brand: 'brand',
  size: 'size',
  priceCents: 'price_cents',
  currency: 'currency',
  purchaseDate: 'purchase_date',
  earlierWears: 'earlier_wears',
  favorite: flag('favorite'),
  tagNames: 'json(tag_names)',
  archiveReason: 'archive_reason',
  archivedOn: 'archived_on',
  guess: 'json(guesses)',
  isRepeat: flag(`photo_id IS NOT NULL AND (${IS_AN_ITEM} OR ${CAME_EARLIER})`),
} satisfies Record<keyof WaitingItem, string>;

const ENTRY_JSON = `json_object(${Object.entries(FIELDS)
  .map(([field, expression]) => `'${field}', ${expression}`)
  .join(', ')})`;

/** The whole list, in the order of arrival. */
export function readWaiting(db: Sql): Promise<WaitingItem[]> {
  return selectJson(
    db,
    `SELECT json_group_array(${ENTRY_JSON})
     FROM (SELECT * FROM waiting_items ORDER BY created_at, rowid LIMIT -1)`,
  );
}

export function countWaiting(db: Sql): Promise<number> {
  return countRows(db, 'waiting_items');
}
