import { InvalidInput, UserError } from '@/domain/errors';
import type { Collection, CollectionKind } from '@/domain/outfit/collection';
import { checkCollectionName } from '@/domain/outfit/collectionInput';

import { requirePremium } from '../limits';
import { insertRows, LIST, list, scalar, updateRows } from '../sql';
import type { Store, Transaction } from '../store';

function writeCollections<T>(store: Store, work: (tx: Transaction) => Promise<T>): Promise<T> {
  return store.write(work, { touches: ['collections'] });
}

export async function requireCollection(tx: Transaction, id: string): Promise<CollectionKind> {
  const kind = await scalar<CollectionKind>(tx, 'SELECT kind FROM collections WHERE id = ?', [id]);
  if (kind === undefined) throw new UserError({ code: 'collection-deleted' });
  return kind;
}

/** Items that stay keep their ticks. An archived item may stay, but cannot join. */
export async function putMembers(
  tx: Transaction,
  id: string,
  itemIds: readonly string[],
): Promise<void> {
  const kind = await requireCollection(tx, id);
  const params = [id, list(itemIds)];
  await tx.run(
    `DELETE FROM collection_items WHERE collection_id = ? AND item_id NOT IN ${LIST}`,
    params,
  );
  await tx.run(
    `INSERT OR IGNORE INTO collection_items (collection_id, item_id)
     SELECT ?, id FROM items WHERE id IN ${LIST} AND status = 'active'`,
    params,
  );
  const hasItems = await scalar(tx, 'SELECT 1 FROM collection_items WHERE collection_id = ?', [id]);
  if (!hasItems && kind !== 'packing') {
    throw new InvalidInput({ itemIds: { code: 'active-items-required' } });
  }
}

type NewCollection = Pick<Collection, 'kind' | 'name' | 'itemIds'>;

export async function insertCollection(
  tx: Transaction,
  { kind, name, itemIds }: NewCollection,
): Promise<string> {
  if (kind === 'capsule') requirePremium(tx, 'capsule');
  const id = tx.newId();
  await insertRows(tx, 'collections', [
    { id, kind, name: checkCollectionName(name, kind), created_at: tx.now },
  ]);
  await putMembers(tx, id, itemIds);
  return id;
}

/** Gives the new collection's id. Only a packing list may start empty. */
export function createCollection(store: Store, collection: NewCollection): Promise<string> {
  return writeCollections(store, (tx) => insertCollection(tx, collection));
}

/** A sample look that is renamed or changed is the user's own. */
export function renameCollection(store: Store, id: string, name: string): Promise<void> {
  return writeCollections(store, async (tx) => {
    const kind = await requireCollection(tx, id);
    await updateRows(tx, 'collections', [id], {
      name: checkCollectionName(name, kind),
      is_sample: false,
    });
  });
}

export function setCollectionItems(
  store: Store,
  id: string,
  itemIds: readonly string[],
): Promise<void> {
  return writeCollections(store, async (tx) => {
    await putMembers(tx, id, itemIds);
    await updateRows(tx, 'collections', [id], { is_sample: false });
  });
}

export function setPacked(
  store: Store,
  id: string,
  itemIds: readonly string[],
  packed: boolean,
): Promise<void> {
  return writeCollections(store, async (tx) => {
    await tx.run(
      `UPDATE collection_items SET packed = ? WHERE collection_id = ? AND item_id IN ${LIST}`,
      [Number(packed), id, list(itemIds)],
    );
  });
}

export function deleteCollection(store: Store, id: string): Promise<void> {
  return writeCollections(store, async (tx) => {
    await tx.run('DELETE FROM collections WHERE id = ?', [id]);
  });
}
