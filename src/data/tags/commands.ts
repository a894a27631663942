import { InvalidInput } from '@/domain/errors';
import { checkTagName } from '@/domain/item/tagInput';
import { foldCase } from '@/domain/text';
import type { SaveRoom } from '@/domain/waiting/saveBatch';

import { requireRoom, roomLeft } from '../limits';
import { insertRows, LIST, list, selectJson, updateRows } from '../sql';
import type { Store, Transaction } from '../store';
import { findTagId, readTags } from './reads';
import { replaceWaitingTags } from './waitingTags';

async function nameColumns(
  tx: Transaction,
  id: string,
  typed: string,
): Promise<{ name: string; folded_name: string }> {
  const name = checkTagName(typed);
  const [twin] = await tx.all<{ name: string }>(
    'SELECT name FROM tags WHERE folded_name = ? AND id <> ?',
    [foldCase(name), id],
  );
  if (twin) throw new InvalidInput({ name: { code: 'tag-taken', name: twin.name } });
  return { name, folded_name: foldCase(name) };
}

/** The one way in for a new tag: it checks the name and the plan's limit, and gives the id. */
export async function insertTag(tx: Transaction, name: string, isSample = false): Promise<string> {
  const id = tx.newId();
  const columns = await nameColumns(tx, id, name);
  await requireRoom(tx, 'tags', 1);
  await insertRows(tx, 'tags', [{ id, ...columns, is_sample: isSample, created_at: tx.now }]);
  return id;
}

export function createTag(store: Store, name: string): Promise<string> {
  return store.write((tx) => insertTag(tx, name));
}

/** Gives the id of the tag with this name, which is made if there is none. */
export function findOrCreateTag(store: Store, name: string): Promise<string> {
  return store.write(async (tx) => (await findTagId(tx, name)) ?? insertTag(tx, name));
}

/** Makes the tags that are missing. `idsOf` then gives the ids for any of these names. */
export async function provideTags(
  tx: Transaction,
  names: readonly string[],
): Promise<{ idsOf: (names: readonly string[]) => string[]; madeIds: string[] }> {
  const ids = new Map((await readTags(tx)).map((tag) => [foldCase(tag.name), tag.id]));
  const madeIds: string[] = [];
  for (const name of new Set(names)) {
    if (ids.has(foldCase(name))) continue;
    const id = await insertTag(tx, name);
    ids.set(foldCase(name), id);
    madeIds.push(id);
  }
  return { idsOf: (some) => some.flatMap((name) => ids.get(foldCase(name)) ?? []), madeIds };
}

export async function readTagRoom(tx: Transaction): Promise<Omit<SaveRoom, 'items'>> {
  const existingTags = (await readTags(tx)).map((tag) => tag.name);
  return { tags: await roomLeft(tx, 'tags'), existingTags };
}

function readNames(tx: Transaction, ids: readonly string[]): Promise<string[]> {
  return selectJson(tx, `SELECT json_group_array(name) FROM tags WHERE id IN ${LIST}`, [list(ids)]);
}

/** A renamed sample tag is the user's own. */
export function renameTag(store: Store, id: string, name: string): Promise<void> {
  return store.write(async (tx) => {
    const columns = await nameColumns(tx, id, name);
    await replaceWaitingTags(tx, await readNames(tx, [id]), columns.name);
    await updateRows(tx, 'tags', [id], { ...columns, is_sample: false });
  });
}

/** Takes the tags off items and waiting garments alike. */
export async function removeTags(tx: Transaction, ids: readonly string[]): Promise<void> {
  await replaceWaitingTags(tx, await readNames(tx, ids), null);
  await tx.run(`DELETE FROM tags WHERE id IN ${LIST}`, [list(ids)]);
}

export function deleteTag(store: Store, id: string): Promise<void> {
  return store.write((tx) => removeTags(tx, [id]));
}
