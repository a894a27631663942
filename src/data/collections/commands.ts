import { type } from 'arktype';

import { COLLECTION_NAME_LENGTH, type Collection } from '@/domain/collection';
import { accepted, boundedText } from '@/domain/validate';

import { requirePremium } from '../limits';
import { insertRows, LIST, list } from '../sql';
import type { Store } from '../store';

const named = type({ name: boundedText('A name', COLLECTION_NAME_LENGTH, 'Type a name.') });

/** Gives the new collection's id. */
export function createCollection(
  store: Store,
  { kind, name, itemIds }: Pick<Collection, 'kind' | 'name' | 'itemIds'>,
): Promise<string> {
  return store.write(
    async (tx) => {
      if (kind === 'capsule') requirePremium(tx, 'capsule');
      const id = tx.newId();
      await insertRows(tx, 'collections', [
        { id, kind, ...accepted(named({ name })), created_at: tx.now },
      ]);
      await tx.run(
        `INSERT INTO collection_items (collection_id, item_id)
         SELECT ?, id FROM items WHERE id IN ${LIST}`,
        [id, list(itemIds)],
      );
      return id;
    },
    { touches: ['collections'] },
  );
}
