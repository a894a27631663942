import { FIELDS, type FieldsLike } from '@/domain/item/fields';
import type { Item } from '@/domain/item/item';
import { indexById, itemsWithIds } from '@/domain/item/lookup';

import type { Sql, SqlValue } from '../ports/database';
import { jsonFlag, jsonObject, list, LIST, selectJson } from '../sql';
import { TODAY } from '../wears';
import { FIELD_EXPRESSIONS } from './columns';

/** Each field of an `Item` that SQLite gives, with the expression for it. */
const EXPRESSIONS = {
  id: 'id',
  ...FIELD_EXPRESSIONS,
  photoId: 'photo_id',
  originalPhotoId: 'original_photo_id',
  status: 'status',
  archiveReason: 'archive_reason',
  archivedOn: 'archived_on',
  sale: `json(iif(sale_cents IS NULL, NULL,
    json_object('cents', sale_cents, 'currency', ifnull(sale_currency, currency))))`,
  availability: 'availability',
  awaySince: 'away_since',
  storedIn: 'stored_in',
  isSample: jsonFlag('is_sample'),
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  tagIds: '(SELECT json_group_array(tag_id) FROM item_tags WHERE item_id = item.id)',
  loggedWears: 'logged_wears',
  wearCount: 'earlier_wears + logged_wears',
  lastWorn: `(SELECT max(date) FROM wears WHERE item_id = item.id AND date <= ${TODAY})`,
} satisfies Record<keyof Item, string>;

const ITEM_JSON = jsonObject(EXPRESSIONS);

function selectItems(db: Sql, where: string, params: SqlValue[], limit = -1): Promise<Item[]> {
  return selectJson(
    db,
    `SELECT json_group_array(${ITEM_JSON})
     FROM (SELECT *, (SELECT count(*) FROM wears WHERE item_id = items.id) AS logged_wears
           FROM items WHERE ${where} ORDER BY created_at DESC, rowid DESC LIMIT ?) AS item`,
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

export async function readItems(db: Sql, ids: readonly string[]): Promise<Item[]> {
  return ids.length === 0 ? [] : selectItems(db, `id IN ${LIST}`, [list(ids)]);
}

export async function readItem(db: Sql, id: string): Promise<Item | null> {
  return (await readItems(db, [id]))[0] ?? null;
}

/** Gives outfits, plans or collections their items, in one read. */
export async function withItems<T extends { itemIds: string[] }>(
  db: Sql,
  sets: readonly T[],
): Promise<(T & { items: Item[] })[]> {
  const items = await readItems(db, [...new Set(sets.flatMap(({ itemIds }) => itemIds))]);
  const itemsById = indexById(items);
  return sets.map((set) => ({ ...set, items: itemsWithIds(itemsById, set.itemIds) }));
}

function readTexts(db: Sql, column: string): Promise<string[]> {
  return selectJson(
    db,
    `SELECT json_group_array(${column}) FROM
       (SELECT ${column} FROM items WHERE ${column} <> '' GROUP BY 1 ORDER BY count(*) DESC, 1)`,
  );
}

/** What a text field holds on the user's items, most used first. */
export function readTypedValues(db: Sql, name: FieldsLike<{ repeats: true }>): Promise<string[]> {
  return readTexts(db, FIELDS[name].column);
}

/** Where items are stored away or have been, most used first. */
export function readStoragePlaceNames(db: Sql): Promise<string[]> {
  return readTexts(db, 'stored_in');
}
