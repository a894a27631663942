import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { saveItem } from '@/data/items/commands';
import { readCatalog } from '@/data/items/reads';
import { AUTOMATIC_CUT_OUTS, readPreference } from '@/data/preferences';
import { setAutomaticCutOuts } from '@/data/recognition/commands';
import { readPhotosToCutOut, storeCutOuts } from '@/data/recognition/cutOutPhotos';
import { keepSalvage } from '@/data/salvage/keepSalvage';
import { readWaiting } from '@/data/waiting/reads';
import { takenPhotoId } from '@/domain/item/item';

import { itemInput } from '../../scripts/harness/items';
import { exportBytes, restoreBytes } from '../support/backups';
import { cutOutPng } from '../support/photos';
import { smallPhoto } from '../support/smallPhoto';
import { testStore } from '../support/testStore';

/** A garment with a label's photo and a cut-out. */
async function closet(format: 'webp' | 'png') {
  const { store, photos } = await testStore();
  const photo = await smallPhoto();
  await saveItem(store, 'shirt', itemInput(), photo, [photo]);
  const bytes = new Uint8Array(
    await sharp(await cutOutPng())
      .toFormat(format)
      .toBuffer(),
  );
  const [takenId] = await store.read((db) => readPhotosToCutOut(db, 1));
  await storeCutOuts(store, new Map([[takenId!, { full: bytes, thumb: bytes, fingerprint: '' }]]));
  const [item] = await store.read(readCatalog);
  return { store, photos, item: item!, bytes };
}

test.each(['webp', 'png'] as const)(
  'a %s cut-out is named as one, and comes back',
  async (format) => {
    const { store, item, bytes } = await closet(format);
    await setAutomaticCutOuts(store, false);
    const backup = await exportBytes(store);
    const names = Object.keys(unzipSync(backup));
    const within = (folder: string) => names.filter((name) => name.startsWith(`${folder}/`));
    expect(within('photos')).toEqual([`photos/${takenPhotoId(item)}.jpg`]);
    expect(within('cut-outs')).toEqual([`cut-outs/${item.photoId}.${format}`]);
    expect(within('thumbnails')).toContain(`thumbnails/${item.photoId}.${format}`);
    expect(within('more-photos')).toHaveLength(1);

    const other = await testStore();
    await restoreBytes(other.store, backup);
    const [restored] = await other.store.read(readCatalog);
    expect(new Uint8Array((await other.photos.read(restored!.photoId, 'full'))!)).toEqual(bytes);
    expect(other.photos.files.size).toBe(6);
    expect(await other.store.read((db) => readPreference(db, AUTOMATIC_CUT_OUTS))).toBe(false);
  },
);

test('a cut-out whose item is lost does not wait as another garment', async () => {
  const { store, item } = await closet('webp');
  await keepSalvage(
    store,
    {
      tables: new Map([['items', []]]),
      contents: {
        items: 0,
        outfits: 0,
        tags: 0,
        collections: 0,
        waiting: 0,
        wishes: 0,
        dayPhotos: 0,
      },
      losses: [{ table: 'items', count: 1, isOnlyDetail: false }],
    },
    'USD',
  );
  const waitingIds = (await store.read(readWaiting)).map(({ photoId }) => photoId);
  expect(waitingIds).toContain(takenPhotoId(item));
  expect(waitingIds).not.toContain(item.photoId);
});
