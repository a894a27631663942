import { changesOf, masksOf } from '@/domain/outfit/changes';
import type { Outfit } from '@/domain/outfit/outfit';

import { insertRows } from '../sql';
import type { Transaction } from '../store';

/** For made-up history only: it skips the rules of logging, such as the free plan's 30 days. */
export async function insertPastOutfits(
  tx: Transaction,
  history: Outfit[],
  { isSample = false } = {},
): Promise<void> {
  const outfits = history.map((outfit) => ({ ...outfit, id: tx.newId() }));
  await insertRows(
    tx,
    'outfits',
    outfits.map(({ id, date, note }) => ({
      id,
      date,
      note,
      is_sample_note: isSample,
      created_at: tx.now,
    })),
  );
  await insertRows(
    tx,
    'outfit_items',
    outfits.flatMap((outfit) =>
      Object.entries(masksOf(changesOf(outfit))).map(([item_id, in_changes]) => ({
        outfit_id: outfit.id,
        item_id,
        is_sample_wear: isSample,
        in_changes,
      })),
    ),
  );
}
