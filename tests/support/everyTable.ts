import { createCollection } from '@/data/collections/commands';
import { createLook } from '@/data/collections/looks';
import { readItem } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { writePlanEntry } from '@/data/plans/planEntry';
import { CURRENCY, ONBOARDED, setPreference } from '@/data/preferences';
import { insertRows } from '@/data/sql';
import { stagePhotos, type Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { saveTrip } from '@/data/trips/commands';
import type { Trip } from '@/domain/trip/trip';

import { addItem, fakePhoto, TODAY } from './testStore';

export const PLANNED_DAY = '2026-06-18';
export const TRIP: Trip = { startsOn: PLANNED_DAY, days: 2, weather: 'hot', occasions: ['work'] };

/** A small wardrobe with a row in every table that holds data. */
export async function fillEveryTable(store: Store, photo = fakePhoto) {
  const summer = await createTag(store, 'Été');
  const work = await createTag(store, 'Work');
  const shirt = await addItem(
    store,
    {
      name: 'Linen shirt 👕',
      color: 'blue',
      brand: 'O’Neill',
      size: 'M',
      priceCents: 6000,
      currency: 'EUR',
      purchaseDate: '2020-10-07',
      earlierWears: 3,
      favorite: true,
      tagIds: [summer, work],
    },
    photo('shirt'),
  );
  const jeans = await addItem(store, { name: 'Jeans', category: 'bottom' }, photo('jeans'));
  const coat = await addItem(store, { name: 'Coat', category: 'outerwear' }, photo('coat'));
  await logOutfit(store, { date: '2026-06-01', note: '', itemIds: [coat, jeans] }, 'ask');
  await logOutfit(store, { date: TODAY, note: 'Dinner "out"', itemIds: [shirt] }, 'ask');
  // The command would refuse this day on a later clock.
  const plan = { note: 'Interview', itemIds: [shirt, jeans], isSample: false };
  await store.write((tx) => writePlanEntry(tx, PLANNED_DAY, plan));
  await archiveItems(store, [coat], 'sold');
  const arrangement = { [shirt]: { x: 400, y: 300, size: 520, turn: -12, level: 0 } };
  const look = await createLook(store, { itemIds: [shirt, jeans], arrangement }, [work]);
  const trip = await createCollection(store, {
    kind: 'packing',
    name: 'Lisbon',
    itemIds: [shirt, jeans],
  });
  await saveTrip(store, trip, TRIP, { 1: [shirt, jeans] });
  await setPreference(store, CURRENCY, 'JPY');
  await setPreference(store, ONBOARDED, true);

  const [waiting, scarfPhoto, cutOut] = [store.newId(), store.newId(), store.newId()];
  await store.write(
    async (tx) => {
      await tx.run('UPDATE items SET original_photo_id = photo_id, photo_id = ? WHERE id = ?', [
        cutOut,
        jeans,
      ]);
      await tx.run('INSERT INTO more_photos SELECT id, 0, photo_id FROM items WHERE id = ?', [
        shirt,
      ]);
      await tx.run(
        'UPDATE collection_items SET packed = 1 WHERE collection_id = ? AND item_id = ?',
        [trip, shirt],
      );
      await tx.run('UPDATE outfit_items SET in_changes = 3 WHERE item_id = ?', [jeans]);
      await tx.run(
        'INSERT INTO day_photos SELECT ?, photo_id, created_at FROM items WHERE id = ?',
        [TODAY, shirt],
      );
      await tx.run(
        `INSERT INTO wishes (id, photo_id, wants_cut_out, category, name, price_cents, currency, notes,
           ask_on, is_sample, created_at)
         SELECT 'wish', photo_id, 0, 'top', 'Another shirt', 4500, 'GBP', '', '2026-07-01', 0, created_at
         FROM items WHERE id = ?`,
        [shirt],
      );
      await tx.run("INSERT INTO trip_lines VALUES ('line', ?, 0, 'Charger', 0)", [trip]);
      await insertRows(tx, 'kept_items', [{ item_id: jeans, kept_on: TODAY }]);
      await tx.run("INSERT INTO photo_descriptors VALUES (?, 'test', x'00')", [cutOut]);
      await insertRows(tx, 'waiting_items', [
        {
          id: waiting,
          file_name: 'scarf.jpg',
          photo_id: scarfPhoto,
          name: 'Scarf',
          category: 'accessory',
          brand: '',
          size: '',
          currency: 'USD',
          earlier_wears: 0,
          favorite: false,
          tag_names: '["Wool"]',
          created_at: tx.now,
        },
      ]);
      await tx.run("INSERT INTO waiting_wears VALUES (?, '2026-01-10', 1, 'Snow')", [waiting]);
    },
    {
      photos: stagePhotos(
        new Map([
          [scarfPhoto, photo('scarf')],
          [cutOut, photo('jeans, cut out')],
        ]),
      ),
    },
  );
  const shirtPhoto = (await store.read((db) => readItem(db, shirt)))!.photoId;
  return { summer, work, shirt, shirtPhoto, jeans, coat, look, trip, waiting, scarfPhoto };
}

export type FilledIds = Awaited<ReturnType<typeof fillEveryTable>>;
