import type { Item } from '@/domain/item/item';

import type { Sql, SqlValue } from '../ports/database';
import { LIST, list, selectJson } from '../sql';

/** Each field of an `Item` that SQLite gives, with the expression for it. */
const FIELDS = {
  id: 'id',
  name: 'name',
  photoId: 'photo_id',
  originalPhotoId: 'original_photo_id',
  category: 'category',
  color: 'color',
  brand: 'brand',
  size: 'size',
  priceCents: 'price_cents',
  currency: 'currency',
  purchaseDate: 'purchase_date',
  earlierWears: 'earlier_wears',
  favorite: "json(iif(favorite, 'true', 'false'))",
  status: 'status',
  archiveReason: 'archive_reason',
  archivedOn: 'archived_on',
  isSample: "json(iif(is_sample, 'true', 'false'))",
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  tagIds: '(SELECT json_group_array(tag_id) FROM item_tags WHERE item_id = item.id)',
  loggedWears: '(SELECT count(*) FROM outfit_items WHERE item_id = item.id)',
  wearCount: 'earlier_wears + (SELECT count(*) FROM outfit_items WHERE item_id = item.id)',
  lastWorn: `(SELECT max(date) FROM outfit_items JOIN outfits ON outfits.id = outfit_id
              WHERE item_id = item.id)`,
} satisfies Record<keyof Item, string>;

const ITEM_JSON = `json_object(${Object.entries(FIELDS)
  .map(([field, expression]) => `'${field}', ${expression}`)
  .join(', ')})`;

function selectItems(db: Sql, where: string, params: SqlValue[], limit = -1): Promise<Item[]> {
  return selectJson(
    db,
    `SELECT json_group_array(${ITEM_JSON})
     FROM (SELECT * FROM items WHERE ${where} ORDER BY created_at DESC, rowid DESC LIMIT ?) AS item`,
    [...params, limit],
  );
}

/** Every item, newest first, with its wear counts. */
export function readCatalog(db: Sql): Promise<Item[]> {
  return selectItems(db, 'true', []);
}

/** The start of the Wardrobe's default view, which takes the same time at any size. */
export function readNewestItems(db: Sql, count: number): Promise<Item[]> {
  return selectItems(db, "status = 'active'", [], count);
}

export function readItems(db: Sql, ids: readonly string[]): Promise<Item[]> {
  return selectItems(db, `id IN ${LIST}`, [list(ids)]);
}

export async function readItem(db: Sql, id: string): Promise<Item | null> {
  return (await readItems(db, [id]))[0] ?? null;
}

/** The brands or sizes typed before, most used first. */
export function readTypedValues(db: Sql, column: 'brand' | 'size'): Promise<string[]> {
  return selectJson(
    db,
    `SELECT json_group_array(${column}) FROM
       (SELECT ${column} FROM items WHERE ${column} <> '' GROUP BY 1 ORDER BY count(*) DESC, 1)`,
  );
}
