import type { GarmentFields } from '@/domain/item/fields';

import { LIST, list } from '../sql';
import type { Store } from '../store';
import { setFields } from './setFields';
import { changeItems, linkTags } from './commands';

/** Sets the given fields on each item, and leaves the others as they are. */
export function editItems(
  store: Store,
  ids: readonly string[],
  changes: Partial<GarmentFields>,
): Promise<void> {
  return store.write(async (tx) => {
    await changeItems(tx, ids, {});
    await setFields(tx, 'items', ids, changes);
  });
}

/** Adds and removes tags by id. Each item keeps its others. */
export function retagItems(
  store: Store,
  ids: readonly string[],
  { add, remove }: { add: readonly string[]; remove: readonly string[] },
): Promise<void> {
  return store.write(async (tx) => {
    await changeItems(tx, ids, {});
    await tx.run(`DELETE FROM item_tags WHERE item_id IN ${LIST} AND tag_id IN ${LIST}`, [
      list(ids),
      list(remove),
    ]);
    await linkTags(
      tx,
      add.flatMap((tagId) => ids.map((id) => [id, tagId] as const)),
    );
  });
}
