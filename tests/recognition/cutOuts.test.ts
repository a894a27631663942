import { deleteItems, saveItem } from '@/data/items/commands';
import { readStoredPhoto } from '@/data/items/photos';
import { readCatalog, readItem } from '@/data/items/reads';
import {
  restoreOriginalPhoto,
  restoreWaitingPhoto,
  saveCutOut,
  setAutomaticCutOuts,
} from '@/data/recognition/commands';
import { readPhotosToCutOut, storeCutOuts } from '@/data/recognition/cutOutPhotos';
import type { Store } from '@/data/store';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { changeWaiting } from '@/data/waiting/commands';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import { takenPhotoId } from '@/domain/item/item';

import { itemInput } from '../../scripts/harness/items';
import { fakePhoto, testStore } from '../support/testStore';

const CUT_OUT = fakePhoto('cut-out');

async function addItem(store: Store, photo = fakePhoto()): Promise<string> {
  const id = store.newId();
  await saveItem(store, id, itemInput(), photo);
  return id;
}

async function closet() {
  const { store, photos } = await testStore();
  const queue = () => store.read((db) => readPhotosToCutOut(db, 100));
  const cutOut = async (ids?: string[]) =>
    storeCutOuts(store, new Map((ids ?? (await queue())).map((id) => [id, CUT_OUT])));
  const read = async (id: string) => (await store.read((db) => readItem(db, id)))!;
  const shown = async (id: string) => photos.read((await read(id)).photoId, 'full');
  const crop = async (id: string) =>
    saveItem(store, id, itemInput(), await readStoredPhoto(store, takenPhotoId(await read(id))));
  const addWaiting = async (...names: string[]) => {
    const incoming = names.map((fileName) => ({ fileName, photo: fakePhoto(fileName) }));
    await addWaitingPhotos(store, incoming, 'USD');
    const entries = await store.read(readWaiting);
    await changeWaiting(
      store,
      entries.map(({ id }) => id),
      { category: 'top' },
    );
    return entries;
  };
  return { store, photos, queue, cutOut, read, shown, crop, addWaiting };
}

test('a new or replaced photo has one turn, and the photo as taken stays', async () => {
  const { store, photos, queue, cutOut, read, shown } = await closet();
  const id = await addItem(store, fakePhoto('taken'));
  await cutOut();
  expect(await shown(id)).toEqual(CUT_OUT.full);
  expect(await photos.read(takenPhotoId(await read(id)), 'full')).toEqual(fakePhoto('taken').full);

  await saveItem(store, id, itemInput(), fakePhoto('a messy floor'));
  const { photoId } = await read(id);
  expect([await queue(), photos.files.size]).toEqual([[photoId], 2]);
  await storeCutOuts(store, new Map([[photoId, null]]));
  expect(await read(id)).toMatchObject({ photoId, originalPhotoId: null });
  expect(await queue()).toEqual([]);
});

test('a cut-out that comes late is dropped', async () => {
  const { store, photos, queue, cutOut, read, shown } = await closet();
  const [replaced, deleted, refused] = [
    await addItem(store, fakePhoto('replaced')),
    await addItem(store, fakePhoto('deleted')),
    await addItem(store, fakePhoto('refused')),
  ];
  const begun = await queue();
  await saveItem(store, replaced, itemInput(), fakePhoto('another'));
  await deleteItems(store, [deleted]);
  await saveCutOut(store, await read(refused), CUT_OUT);
  await restoreOriginalPhoto(store, refused);
  await cutOut(begun);
  expect(await shown(replaced)).toEqual(fakePhoto('another').full);
  expect(await shown(refused)).toEqual(fakePhoto('refused').full);
  expect(photos.files.size).toBe(4);
});

test('a cropped photo is cut out again only if it was before', async () => {
  const { store, queue, cutOut, read, crop } = await closet();
  const id = await addItem(store);
  await cutOut();
  await crop(id);
  expect(await queue()).toEqual([(await read(id)).photoId]);
  await cutOut();
  await restoreOriginalPhoto(store, id);
  await crop(id);
  expect(await queue()).toEqual([]);
});

test('a copy has the cut-out and the original, and outlives the item', async () => {
  const { store, cutOut, shown } = await closet();
  const id = await addItem(store, fakePhoto('taken'));
  await cutOut();
  await saveItem(store, 'copy', itemInput(), { itemId: id });
  await deleteItems(store, [id]);
  expect(await shown('copy')).toEqual(CUT_OUT.full);
  await restoreOriginalPhoto(store, 'copy');
  expect(await shown('copy')).toEqual(fakePhoto('taken').full);
});

test('Save all keeps what is cut out, what is refused and what is still to come', async () => {
  const { store, queue, cutOut, read, shown, addWaiting } = await closet();
  const [done, refused, late] = await addWaiting('done.jpg', 'refused.jpg', 'late.jpg');
  await cutOut([done!.photoId!, refused!.photoId!]);
  await restoreWaitingPhoto(store, refused!.id);
  await saveWaiting(store);
  expect(await queue()).toEqual([late!.photoId]);
  await cutOut();
  expect(await shown(refused!.id)).toEqual(fakePhoto('refused.jpg').full);
  for (const { id, photoId } of [done!, late!]) {
    expect([await shown(id), (await read(id)).originalPhotoId]).toEqual([CUT_OUT.full, photoId]);
  }
});

test('turned off, nothing new is cut out, and what was stays', async () => {
  const { store, queue, cutOut, addWaiting } = await closet();
  await addItem(store);
  await cutOut();
  await addItem(store);
  await setAutomaticCutOuts(store, false);
  await addItem(store);
  await addWaiting('tee.jpg');
  await setAutomaticCutOuts(store, true);
  expect(await queue()).toEqual([]);
  expect((await store.read(readCatalog)).filter((item) => item.originalPhotoId)).toHaveLength(1);
});
