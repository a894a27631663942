import { isDay, type Day } from '@/domain/day';
import { InvalidInput } from '@/domain/errors';
import type { PreparedPhoto } from '@/domain/photo/photo';

import { requireOpenDay } from '../limits';
import { stagePhotos, type Store, type Transaction } from '../store';

// A photo belongs to its date, so replacing the outfit or deleting its last item never takes it.

export function setDayPhoto(store: Store, date: Day, photo: PreparedPhoto): Promise<void> {
  const photoId = store.newId();
  return store.write(
    async (tx) => {
      if (!isDay(date)) throw new InvalidInput({ date: { code: 'not-a-day' } });
      await dropDayPhoto(tx, date);
      await tx.run('INSERT INTO day_photos VALUES (?, ?, ?)', [date, photoId, tx.now]);
    },
    { photos: stagePhotos(new Map([[photoId, photo]])) },
  );
}

async function dropDayPhoto(tx: Transaction, date: Day): Promise<void> {
  requireOpenDay(tx, date);
  await tx.run('DELETE FROM day_photos WHERE date = ?', [date]);
}

export function removeDayPhoto(store: Store, date: Day): Promise<void> {
  return store.write((tx) => dropDayPhoto(tx, date));
}

/** False if there is none to move, or the other day has its own. */
export async function moveDayPhoto(tx: Transaction, from: Day, to: Day): Promise<boolean> {
  return (await tx.run('UPDATE OR IGNORE day_photos SET date = ? WHERE date = ?', [to, from])) > 0;
}
