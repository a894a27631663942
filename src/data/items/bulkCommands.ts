import type { Category } from '@/domain/item/item';

import { LIST, list } from '../sql';
import type { Store } from '../store';
import { changeItems, linkTags } from './commands';

export function recategorizeItems(
  store: Store,
  ids: readonly string[],
  category: Category,
): Promise<void> {
  return store.write((tx) => changeItems(tx, ids, { category }));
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
