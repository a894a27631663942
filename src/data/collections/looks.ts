import type { Arrangement } from '@/domain/canvas/pose';
import { checkArrangement } from '@/domain/canvas/poseInput';

import { LIST, list } from '../sql';
import type { Store, Transaction } from '../store';
import { COLLECTIONS_ONLY, insertCollection, putMembers, takeOver } from './commands';

export interface LookPieces {
  itemIds: readonly string[];
  /** It may leave pieces out, and name others. */
  arrangement: Arrangement;
}

async function putPoses(tx: Transaction, id: string, arrangement: Arrangement): Promise<void> {
  await tx.run(
    `UPDATE collection_items SET pose = (SELECT value FROM json_each(?) WHERE key = item_id)
     WHERE collection_id = ?`,
    [JSON.stringify(checkArrangement(arrangement)), id],
  );
}

/** A tag that has been deleted meanwhile is left out. */
async function putTags(tx: Transaction, id: string, tagIds: readonly string[]): Promise<void> {
  await tx.run('DELETE FROM look_tags WHERE collection_id = ?', [id]);
  await tx.run(`INSERT INTO look_tags SELECT ?, id FROM tags WHERE id IN ${LIST}`, [
    id,
    list(tagIds),
  ]);
}

/** Makes a look with no name, and gives its id. */
export function createLook(
  store: Store,
  { itemIds, arrangement }: LookPieces,
  tagIds: readonly string[] = [],
): Promise<string> {
  return store.write(async (tx) => {
    const id = await insertCollection(tx, { kind: 'look', name: '', itemIds: [...itemIds] });
    await putPoses(tx, id, arrangement);
    await putTags(tx, id, tagIds);
    return id;
  }, COLLECTIONS_ONLY);
}

export function changeLook(store: Store, id: string, look: LookPieces): Promise<void> {
  return store.write(async (tx) => {
    await takeOver(tx, id, 'look');
    await putMembers(tx, id, look.itemIds);
    await putPoses(tx, id, look.arrangement);
  }, COLLECTIONS_ONLY);
}

export function tagLook(store: Store, id: string, tagIds: readonly string[]): Promise<void> {
  return store.write(async (tx) => {
    await takeOver(tx, id, 'look');
    await putTags(tx, id, tagIds);
  }, COLLECTIONS_ONLY);
}
