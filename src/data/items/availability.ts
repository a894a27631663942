import { UserError } from '@/domain/errors';
import type { Availability } from '@/domain/item/choices';
import { checkChanges } from '@/domain/item/input';
import type { Snoozes } from '@/domain/storage/season';

import type { Preference } from '../preferences';
import { LIST, list } from '../sql';
import type { Store } from '../store';
import { readStandings, type Standing } from './standing';

export const STORAGE_SNOOZES: Preference<Snoozes> = {
  table: 'device_state',
  key: 'storage-snoozes',
  initial: [],
};

/**
 * Leaves archived items alone, and gives how the items stood before, for `restoreStandings`.
 * Without `storedIn`, each keeps the storage place that it last had.
 */
export function setAvailability(
  store: Store,
  ids: readonly string[],
  availability: Availability,
  storedIn?: string,
): Promise<Standing[]> {
  return store.write(async (tx) => {
    const { day } = tx.today;
    const { place = null } = storedIn === undefined ? {} : checkChanges({ place: storedIn }, day);
    const before = await readStandings(tx, ids);
    if (before.length === 0 && ids.length > 0) throw new UserError({ code: 'item-deleted' });
    await tx.run(
      `UPDATE items SET away_since = iif(availability = ?, away_since, ?), availability = ?,
         stored_in = ifnull(?, stored_in), updated_at = ?
       WHERE status = 'active' AND id IN ${LIST}`,
      [
        availability,
        availability === 'at-hand' ? null : day,
        availability,
        place,
        tx.now,
        list(ids),
      ],
    );
    return before;
  });
}
