import { deleteItems } from '@/data/items/commands';
import { readItem } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { restoreOriginalPhoto, saveCutOut } from '@/data/recognition/commands';
import { describeSomePhotos } from '@/data/recognition/describePhotos';
import { countUndescribedItems, readDescribedItems, readExamples } from '@/data/recognition/reads';
import { countRows } from '@/data/sql';
import type { Store } from '@/data/store';
import type { Analysis } from '@/domain/recognition/analysis';
import { LIKENESS_LENGTH } from '@/domain/recognition/descriptor';

import { aDescriptor } from '../support/fakeNetwork';
import { addItem, fakePhoto, testStore } from '../support/testStore';

const ANALYSIS: Analysis = { categories: {}, colors: {}, descriptor: aDescriptor(1) };

async function describeAll(store: Store, analyze = async (): Promise<Analysis | null> => ANALYSIS) {
  const counted = jest.fn(analyze);
  while (await describeSomePhotos(store, { analyze: counted }));
  return counted.mock.calls.length;
}

describe('descriptors', () => {
  test('each photo is described once, and again after a model change', async () => {
    const { store, database } = await testStore();
    for (let count = 0; count < 30; count++) await addItem(store);
    expect(await store.read(countUndescribedItems)).toBe(30);
    expect([await describeAll(store), await describeAll(store)]).toEqual([30, 0]);
    expect((await store.read(readExamples))[0]?.descriptor).toEqual(ANALYSIS.descriptor);
    expect((await store.read(readDescribedItems))[0]?.descriptor).toEqual(
      ANALYSIS.descriptor.slice(0, LIKENESS_LENGTH),
    );

    await database.run("UPDATE photo_descriptors SET model = 'older'");
    expect(await store.read(readDescribedItems)).toEqual([]);
    expect(await describeAll(store)).toBe(30);
    expect(await countRows(database, 'photo_descriptors')).toBe(30);
  });

  test('a missing or unreadable photo is passed over, not tried forever', async () => {
    const { store, photos } = await testStore();
    await addItem(store);
    photos.files.clear();
    await addItem(store);
    expect(await describeAll(store, async () => null)).toBe(1);
    expect(await store.read(readDescribedItems)).toEqual([]);
    expect(await store.read(readExamples)).toEqual([]);
    expect(await store.read(countUndescribedItems)).toBe(0);
  });

  test('a runtime that fails marks no photo as unreadable', async () => {
    const { store } = await testStore();
    await addItem(store);
    await expect(
      describeAll(store, () => Promise.reject(new Error('No runtime'))),
    ).rejects.toThrow();
    expect(await describeAll(store)).toBe(1);
  });

  test('an item deleted after or while it is described leaves no descriptor', async () => {
    const { store, database } = await testStore();
    const first = await addItem(store);
    await describeAll(store);
    const second = await addItem(store);
    await describeAll(store, () => deleteItems(store, [first, second]).then(() => ANALYSIS));
    expect(await countRows(database, 'photo_descriptors')).toBe(0);
  });

  test('an archived item teaches but is not owned, and a sample is the reverse', async () => {
    const { store, database } = await testStore();
    await archiveItems(store, [await addItem(store, { category: 'bag' })], 'sold');
    const sample = await addItem(store);
    await database.run('UPDATE items SET is_sample = 1 WHERE id = ?', [sample]);
    await describeAll(store);
    expect(await store.read(readExamples)).toMatchObject([{ category: 'bag' }]);
    expect(await store.read(readDescribedItems)).toMatchObject([{ id: sample }]);
  });
});

describe('a cleaned background', () => {
  async function cleanedItem() {
    const { store, photos } = await testStore();
    const id = await addItem(store);
    const read = async () => (await store.read((db) => readItem(db, id)))!;
    const before = await read();
    const files = new Map(photos.files);
    await describeAll(store);
    await saveCutOut(store, before, fakePhoto('cut-out'));
    return { store, photos, read, before, files };
  }

  test('keeps the original and its descriptor, and can be undone', async () => {
    const { store, photos, read, before, files } = await cleanedItem();
    const cleaned = await read();
    expect(cleaned.originalPhotoId).toBe(before.photoId);
    expect(await photos.read(cleaned.photoId, 'full')).toEqual(fakePhoto('cut-out').full);
    expect(await describeAll(store)).toBe(0);

    await restoreOriginalPhoto(store, before.id);
    await restoreOriginalPhoto(store, before.id);
    expect(await read()).toEqual(before);
    expect(photos.files).toEqual(files);
  });

  test('can be replaced, but not by one made for another photo', async () => {
    const { store, photos, read, before } = await cleanedItem();
    await expect(saveCutOut(store, before, fakePhoto())).rejects.toMatchObject({
      problem: { code: 'photo-changed' },
    });
    await saveCutOut(store, await read(), fakePhoto('mended'));
    expect(await photos.read((await read()).photoId, 'full')).toEqual(fakePhoto('mended').full);
    expect((await read()).originalPhotoId).toBe(before.photoId);
    expect(photos.files.size).toBe(4);
  });
});
