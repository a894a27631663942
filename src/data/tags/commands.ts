import { InvalidInput } from '@/domain/errors';
import { checkTagName } from '@/domain/tagInput';
import { foldCase } from '@/domain/text';

import { requireRoom } from '../limits';
import { insertRows, updateRows } from '../sql';
import type { Store, Transaction } from '../store';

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
  if (twin) throw new InvalidInput({ name: `You already have a tag called “${twin.name}”.` });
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

/** A renamed sample tag is the user's own. */
export function renameTag(store: Store, id: string, name: string): Promise<void> {
  return store.write(async (tx) => {
    await updateRows(tx, 'tags', [id], { ...(await nameColumns(tx, id, name)), is_sample: false });
  });
}

export function deleteTag(store: Store, id: string): Promise<void> {
  return store.write(async (tx) => {
    await tx.run('DELETE FROM tags WHERE id = ?', [id]);
  });
}
