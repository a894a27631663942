import { saveItem, deleteItems } from '@/data/items/commands';
import type { PhotoStore } from '@/data/ports/photoStore';
import { openStore } from '@/data/store';

import { itemInput } from '../../scripts/harness/items';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { fakePhoto, NOW } from '../support/testStore';

const bytesOf = async (reading: Promise<Uint8Array | null>) => {
  const bytes = await reading;
  return bytes && [...bytes];
};

/** What every photo store must do. */
export function describePhotoStore(name: string, photos: PhotoStore): void {
  describe(name, () => {
    afterEach(async () => photos.remove(await photos.list()));

    test('a photo that was never written reads as null, and removing it is no error', async () => {
      expect(await photos.list()).toEqual([]);
      expect(await photos.read('a', 'full')).toBeNull();
      await photos.remove(['a']);
    });

    test('each variant comes back byte for byte, also from part of a buffer', async () => {
      await photos.write('a', 'full', Uint8Array.of(9, 0, 255, 2, 9).subarray(1, 4));
      await photos.write('a', 'thumb', Uint8Array.of(7));
      expect(await bytesOf(photos.read('a', 'full'))).toEqual([0, 255, 2]);
      expect(await bytesOf(photos.read('a', 'thumb'))).toEqual([7]);
      expect(await photos.list()).toEqual(['a']);
    });

    test('removing takes both variants of the named photos only', async () => {
      const ids = Array.from({ length: 120 }, (_, index) => `photo-${index}`);
      await Promise.all(
        ids.flatMap((id, index) => [
          photos.write(id, 'full', Uint8Array.of(index)),
          photos.write(id, 'thumb', Uint8Array.of(index)),
        ]),
      );
      await photos.remove(ids.filter((id) => id !== 'photo-11'));
      expect(await photos.list()).toEqual(['photo-11']);
      expect(await bytesOf(photos.read('photo-11', 'thumb'))).toEqual([11]);
    });

    test('leftovers: replacing a photo and deleting its item leave no file', async () => {
      let ids = 0;
      const store = await openStore({
        database: openNodeDatabase(),
        photos,
        clock: { now: () => NOW, timeZone: () => 'UTC' },
        newId: () => `id-${(ids += 1)}`,
        isPremium: () => true,
      });
      await saveItem(store, 'item', itemInput(), fakePhoto());
      const before = await photos.list();
      await saveItem(store, 'item', itemInput(), fakePhoto());
      expect(await photos.list()).toHaveLength(1);
      expect(await photos.list()).not.toEqual(before);
      await deleteItems(store, ['item']);
      expect(await photos.list()).toEqual([]);
    });
  });
}
