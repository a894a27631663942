import type { Item } from '@/domain/item/item';

import type { Sql } from '../ports/database';
import { selectJson } from '../sql';
import { readCatalog, readItems } from './reads';

/** Each change that can alter an `Item`, with the id of that item. */
const CHANGES = [
  ['INSERT', 'items', 'new.id'],
  ['UPDATE', 'items', 'new.id'],
  ['DELETE', 'items', 'old.id'],
  ['INSERT', 'item_tags', 'new.item_id'],
  ['DELETE', 'item_tags', 'old.item_id'],
  ['INSERT', 'outfit_items', 'new.item_id'],
  ['DELETE', 'outfit_items', 'old.item_id'],
];

/** In memory only, and rolled back with its transaction. */
const CHANGE_LOG = `CREATE TEMP TABLE IF NOT EXISTS changed_items (id TEXT);${CHANGES.map(
  ([event, table, id]) => `
  CREATE TEMP TRIGGER IF NOT EXISTS log_${event}_${table} AFTER ${event} ON main.${table}
    BEGIN INSERT INTO changed_items VALUES (${id}); END;`,
).join('')}
  CREATE TEMP TRIGGER IF NOT EXISTS log_new_day AFTER UPDATE ON today BEGIN
    INSERT INTO changed_items SELECT item_id FROM wears WHERE date > min(old.day, new.day);
  END;`;

/** Past this many, reading everything again is as quick. */
const MOST_PATCHED = 500;

const lastRead = new WeakMap<Sql, Item[]>();

/** The catalog with these items read again, or null if their place in its order is not plain. */
async function patched(db: Sql, before: Item[], changedIds: string[]): Promise<Item[] | null> {
  if (changedIds.length === 0) return before;
  if (changedIds.length > MOST_PATCHED) return null;
  const changed = new Set(changedIds);
  const fresh = new Map((await readItems(db, changedIds)).map((item) => [item.id, item]));
  const kept: Item[] = [];
  for (const item of before) {
    const current = changed.has(item.id) ? fresh.get(item.id) : item;
    if (current === undefined) continue;
    if (current.createdAt !== item.createdAt) return null;
    kept.push(current);
    fresh.delete(item.id);
  }
  const added = [...fresh.values()];
  const newest = kept[0]?.createdAt ?? -Infinity;
  return added.every((item) => item.createdAt >= newest) ? [...added, ...kept] : null;
}

/**
 * What `readCatalog` gives, but after the first call it reads only the items that changed. The
 * others stay the same objects, so their tiles are not drawn again. Not for use in a transaction.
 */
export async function readLiveCatalog(db: Sql): Promise<Item[]> {
  const before = lastRead.get(db);
  if (before === undefined) await db.exec(CHANGE_LOG);
  const changedIds = await selectJson<string[]>(
    db,
    `SELECT json_group_array(id) FROM (SELECT DISTINCT id FROM changed_items LIMIT ?)`,
    [MOST_PATCHED + 1],
  );
  const catalog = (before && (await patched(db, before, changedIds))) ?? (await readCatalog(db));
  if (changedIds.length > 0) await db.exec('DELETE FROM changed_items');
  lastRead.set(db, catalog);
  return catalog;
}
