import { requirePremium } from '../limits';
import { LIST, list } from '../sql';
import type { Store } from '../store';

/** Leaves the item out of the declutter review for a season. */
export async function keepItem(store: Store, id: string): Promise<void> {
  await store.write(
    (tx) => {
      requirePremium(tx, 'declutter');
      return tx.run('INSERT OR REPLACE INTO kept_items SELECT id, ? FROM items WHERE id = ?', [
        tx.today.day,
        id,
      ]);
    },
    { touches: ['settings'] },
  );
}

export async function undoKeep(store: Store, ids: readonly string[]): Promise<void> {
  await store.write(
    (tx) => tx.run(`DELETE FROM kept_items WHERE item_id IN ${LIST}`, [list(ids)]),
    {
      touches: ['settings'],
    },
  );
}
