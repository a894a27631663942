import { InvalidInput, UserError } from '@/domain/errors';
import type { Collection, CollectionKind } from '@/domain/outfit/collection';
import { checkCollectionName } from '@/domain/outfit/collectionInput';

import { requirePremium } from '../limits';
import { insertRows, LIST, list, scalar, updateRows } from '../sql';
import type { Store, Transaction } from '../store';
import { renamePlans, withPlansFollowing } from '../trips/calendar';

export const COLLECTIONS_ONLY = { touches: ['collections'] } as const;

async function requireCollection(tx: Transaction, id: string): Promise<CollectionKind> {
  const kind = await scalar<CollectionKind>(tx, 'SELECT kind FROM collections WHERE id = ?', [id]);
  if (kind === undefined) throw new UserError({ code: 'collection-deleted' });
  return kind;
}

/** A sample that is changed is the user's own. Gives its kind, which must be `wanted` if that is given. */
export async function takeOver(
  tx: Transaction,
  id: string,
  wanted?: CollectionKind,
): Promise<CollectionKind> {
  const kind = await requireCollection(tx, id);
  if (wanted && kind !== wanted) throw new UserError({ code: 'collection-deleted' });
  await updateRows(tx, 'collections', [id], { is_sample: false });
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
  return store.write((tx) => insertCollection(tx, collection), COLLECTIONS_ONLY);
}

export function renameCollection(store: Store, id: string, typed: string): Promise<void> {
  return store.write(async (tx) => {
    const name = checkCollectionName(typed, await takeOver(tx, id));
    await renamePlans(tx, id, name);
    await updateRows(tx, 'collections', [id], { name });
  });
}

export function setCollectionItems(
  store: Store,
  id: string,
  itemIds: readonly string[],
): Promise<void> {
  return store.write(async (tx) => {
    await takeOver(tx, id);
    await withPlansFollowing(tx, id, () => putMembers(tx, id, itemIds));
  });
}

export function setPacked(
  store: Store,
  id: string,
  itemIds: readonly string[],
  packed: boolean,
): Promise<void> {
  return store.write(async (tx) => {
    await tx.run(
      `UPDATE collection_items SET packed = ? WHERE collection_id = ? AND item_id IN ${LIST}`,
      [Number(packed), id, list(itemIds)],
    );
  }, COLLECTIONS_ONLY);
}

export function deleteCollection(store: Store, id: string): Promise<void> {
  return store.write(async (tx) => {
    await tx.run('DELETE FROM collections WHERE id = ?', [id]);
  }, COLLECTIONS_ONLY);
}
