import type { WaitingItem } from '@/domain/waiting/entry';

import { FIELD_EXPRESSIONS } from '../items/columns';
import type { Sql } from '../ports/database';
import { countRows, jsonFlag, jsonObject, selectJson } from '../sql';

const IS_AN_ITEM = `photo_fingerprint IN (SELECT photo_fingerprint FROM items)
  AND photo_id NOT IN (SELECT coalesce(original_photo_id, photo_id) FROM items)`;
// Rows that name one file share one stored photo, and are no repeats of each other.
const CAME_EARLIER = `photo_id NOT IN (SELECT photo_id FROM (
  SELECT photo_id, min(rowid) FROM waiting_items WHERE photo_id IS NOT NULL
  GROUP BY coalesce(photo_fingerprint, photo_id)))`;

/** What has been said of an entry, with the expression for each. */
export const ENTRY_EXPRESSIONS = {
  ...FIELD_EXPRESSIONS,
  colorChosen: jsonFlag('color_chosen'),
  kindChosen: jsonFlag('kind_chosen'),
  patternChosen: jsonFlag('pattern_chosen'),
  categoryFromName: jsonFlag('category_from_name'),
  colorFromName: jsonFlag('color_from_name'),
  tagNames: 'json(tag_names)',
  archiveReason: 'archive_reason',
  archivedOn: 'archived_on',
  saleCents: 'sale_cents',
  saleCurrency: 'sale_currency',
  availability: 'availability',
  storedIn: 'stored_in',
};

const EXPRESSIONS = {
  id: 'id',
  fileName: 'file_name',
  photoId: 'photo_id',
  cutOutId: 'cut_out_id',
  ...ENTRY_EXPRESSIONS,
  guess: 'json(guesses)',
  isRepeat: jsonFlag(`photo_id IS NOT NULL AND (${IS_AN_ITEM} OR ${CAME_EARLIER})`),
} satisfies Record<keyof WaitingItem, string>;

const ENTRY_JSON = jsonObject(EXPRESSIONS);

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
