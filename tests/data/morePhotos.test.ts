import { deleteItems, insertItems, saveItem } from '@/data/items/commands';
import { readMorePhotoIds } from '@/data/items/photos';
import { readItem } from '@/data/items/reads';
import type { Store } from '@/data/store';
import { InvalidInput } from '@/domain/errors';

import { itemInput } from '../../scripts/harness/items';
import { exportBytes, restoreBytes } from '../support/backups';
import { addItem, fakePhoto, testStore } from '../support/testStore';

const idsOf = (store: Store, id: string) => store.read((db) => readMorePhotoIds(db, id));

async function contentsOf(store: Store, id: string): Promise<string[]> {
  const ids = await idsOf(store, id);
  const files = await Promise.all(ids.map((photoId) => store.photos.read(photoId, 'full')));
  return files.map((bytes) => new TextDecoder().decode(bytes!));
}

async function withLabelAndReceipt() {
  const opened = await testStore();
  const id = opened.store.newId();
  const more = [fakePhoto('label'), fakePhoto('receipt')];
  await saveItem(opened.store, id, itemInput(), fakePhoto('coat'), more);
  return { ...opened, id };
}

test('more photos keep their order, and an edit that leaves them out keeps them', async () => {
  const { store, photos, id } = await withLabelAndReceipt();
  await saveItem(store, id, itemInput({ name: 'Coat' }), fakePhoto('new coat'));
  expect(await contentsOf(store, id)).toEqual(['full of label', 'full of receipt']);
  expect(photos.files.size).toBe(6);
});

test('a removed photo and a deleted item leave no file', async () => {
  const { store, photos, id } = await withLabelAndReceipt();
  const [label = '', receipt = ''] = await idsOf(store, id);
  await saveItem(store, id, itemInput(), null, [receipt, fakePhoto('button')]);
  expect(await contentsOf(store, id)).toEqual(['full of receipt', 'full of button']);
  expect(await photos.list()).not.toContain(label);
  expect(photos.files.size).toBe(6);

  await deleteItems(store, [id]);
  expect(photos.files.size).toBe(0);
});

test('a form that was open while a photo was removed does not bring back its row', async () => {
  const { store, id } = await withLabelAndReceipt();
  const stale = await idsOf(store, id);
  await saveItem(store, id, itemInput(), null, stale.slice(1));
  await saveItem(store, id, itemInput(), null, stale);
  expect(await contentsOf(store, id)).toEqual(['full of receipt']);
});

test.each([
  ['a bad field', { size: 'x'.repeat(11) }, 1],
  ['a sixth photo', {}, 6],
])('%s stores neither the item nor any photo', async (_, fields, count) => {
  const { store, photos } = await testStore();
  const id = store.newId();
  const more = Array.from({ length: count }, () => fakePhoto());
  await expect(saveItem(store, id, itemInput(fields), fakePhoto(), more)).rejects.toThrow(
    InvalidInput,
  );
  expect(await store.read((db) => readItem(db, id))).toBeNull();
  expect(photos.files.size).toBe(0);
});

test('a backup carries them, and a restore leaves none of those it replaces', async () => {
  const source = await withLabelAndReceipt();
  const target = await withLabelAndReceipt();
  await restoreBytes(target.store, await exportBytes(source.store));
  expect(await contentsOf(target.store, source.id)).toEqual(['full of label', 'full of receipt']);
  expect(target.photos.files.size).toBe(6);
});

test('a sample that gets a receipt is the user’s own', async () => {
  const { store } = await testStore();
  const owner = await addItem(store);
  const { photoId } = (await store.read((db) => readItem(db, owner)))!;
  const sample = { id: store.newId(), input: itemInput(), photoId, photoFingerprint: null };
  await store.write((tx) => insertItems(tx, [{ ...sample, isSample: true }]));
  const read = () => store.read((db) => readItem(db, sample.id));

  await saveItem(store, sample.id, itemInput(), null, []);
  expect(await read()).toMatchObject({ isSample: true });
  await saveItem(store, sample.id, itemInput(), null, [fakePhoto()]);
  expect(await read()).toMatchObject({ isSample: false });
});
