import { checkLine, checkTrip } from '@/domain/trip/input';
import { piecesOf, slotsOf, type Trip, type TripOutfits } from '@/domain/trip/trip';

import { COLLECTIONS_ONLY, takeOver } from '../collections/commands';
import { requireWearable } from '../outfits/wearable';
import { LIST, list, updateRows } from '../sql';
import type { Store, Transaction } from '../store';
import { withPlansFollowing } from './calendar';
import { readTripDetails } from './reads';

async function putOnList(
  tx: Transaction,
  id: string,
  itemIds: readonly string[],
): Promise<string[]> {
  const added = await tx.all<{ id: string }>(
    `SELECT id FROM items WHERE id IN ${LIST} AND status = 'active'
       AND id NOT IN (SELECT item_id FROM collection_items WHERE collection_id = ?)`,
    [list(itemIds), id],
  );
  const ids = added.map((item) => item.id);
  await tx.run(
    'INSERT INTO collection_items (collection_id, item_id) SELECT ?, value FROM json_each(?)',
    [id, list(ids)],
  );
  return ids;
}

/** The outfits' pieces join the list. One that came with an outfit leaves with it, unless packed. */
export async function putTrip(
  tx: Transaction,
  id: string,
  trip: Trip,
  given: TripOutfits,
): Promise<void> {
  const { startsOn, days, weather, occasions } = checkTrip(trip);
  const outfits = Object.fromEntries(slotsOf(trip).map(({ key }) => [key, given[key] ?? []]));
  const pieces = piecesOf(outfits);
  const { proposedIds } = await readTripDetails(tx, id);
  await tx.run('DELETE FROM trips WHERE collection_id = ?', [id]);
  await tx.run('INSERT INTO trips VALUES (?, ?, ?, ?, ?)', [
    id,
    startsOn,
    days,
    weather,
    list(occasions),
  ]);
  await tx.run(
    `DELETE FROM collection_items WHERE collection_id = ? AND NOT packed AND item_id IN ${LIST}`,
    [id, list(proposedIds.filter((itemId) => !pieces.includes(itemId)))],
  );
  const added = await putOnList(tx, id, pieces);
  await tx.run(
    `INSERT OR IGNORE INTO trip_items
     SELECT collection_id, item_id, outfit.key, item_id IN ${LIST}
     FROM json_each(?) AS outfit, json_each(outfit.value) AS piece
     JOIN collection_items ON collection_id = ? AND item_id = piece.value`,
    [list([...proposedIds, ...added]), JSON.stringify(outfits), id],
  );
}

export function saveTrip(
  store: Store,
  id: string,
  trip: Trip,
  outfits: TripOutfits,
): Promise<void> {
  return store.write(async (tx) => {
    await takeOver(tx, id, 'packing');
    await withPlansFollowing(tx, id, () => putTrip(tx, id, trip, outfits));
  });
}

/** Swaps a piece on the list and in each of its outfits. Null leaves it out. */
export function swapTripPiece(
  store: Store,
  id: string,
  from: string,
  to: string | null,
): Promise<void> {
  return store.write(async (tx) => {
    await takeOver(tx, id, 'packing');
    if (from === to) return;
    await withPlansFollowing(tx, id, async () => {
      if (to !== null) {
        await requireWearable(tx, [to]);
        await putOnList(tx, id, [to]);
        await tx.run(
          `INSERT OR IGNORE INTO trip_items
           SELECT collection_id, ?, slot, false FROM trip_items WHERE collection_id = ? AND item_id = ?`,
          [to, id, from],
        );
      }
      await tx.run('DELETE FROM collection_items WHERE collection_id = ? AND item_id = ?', [
        id,
        from,
      ]);
    });
  });
}

export async function addLine(
  store: Store,
  id: string,
  text: string,
  packed = false,
): Promise<void> {
  await store.write(async (tx) => {
    await takeOver(tx, id, 'packing');
    await tx.run(
      `INSERT INTO trip_lines SELECT ?, ?, coalesce(max(position) + 1, 0), ?, ?
       FROM trip_lines WHERE collection_id = ?`,
      [tx.newId(), id, checkLine(text), Number(packed), id],
    );
  }, COLLECTIONS_ONLY);
}

export async function setLinePacked(store: Store, lineId: string, packed: boolean): Promise<void> {
  await store.write((tx) => updateRows(tx, 'trip_lines', [lineId], { packed }), COLLECTIONS_ONLY);
}

export async function removeLine(store: Store, lineId: string): Promise<void> {
  await store.write(
    (tx) => tx.run('DELETE FROM trip_lines WHERE id = ?', [lineId]),
    COLLECTIONS_ONLY,
  );
}

/** Unticks a list's items and lines, for the way home or the next trip. */
export async function unpackAll(store: Store, id: string): Promise<void> {
  await store.write(async (tx) => {
    for (const table of ['collection_items', 'trip_lines']) {
      await tx.run(`UPDATE ${table} SET packed = false WHERE collection_id = ?`, [id]);
    }
  }, COLLECTIONS_ONLY);
}
