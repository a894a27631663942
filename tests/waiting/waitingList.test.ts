import { readCatalog } from '@/data/items/reads';
import { countUndescribedItems, readDescribedItems } from '@/data/recognition/reads';
import { importRows } from '@/data/spreadsheet/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { changeWaiting, removeWaiting, storeGuesses } from '@/data/waiting/commands';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import type { Guess } from '@/domain/recognition/guess';
import { doubts, inReviewOrder, runnersUp, standing, wantsGuess } from '@/domain/waiting/entry';

import { readCsv } from '../support/sheets';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const list = (store: Store) => store.read(readWaiting);

async function addPhotos(store: Store, ...fileNames: string[]) {
  for (const fileName of fileNames) {
    await addWaitingPhotos(store, [{ fileName, photo: fakePhoto(fileName) }], 'EUR');
  }
  return (await list(store)).map((entry) => entry.id);
}

const blueDress = (sure: boolean): Guess => ({
  category: { choices: ['dress', 'top'], sure },
  color: { choices: ['blue', 'black'], sure },
});

async function guessAll(store: Store, ...guesses: Guess[]) {
  const entries = await list(store);
  const recognized = guesses.map(
    (guess, at) => [entries[at]?.photoId ?? '', { guess, descriptor: Int8Array.of(-at) }] as const,
  );
  await storeGuesses(store, new Map(recognized));
}

test('a photo that was guessed while it waited is not analyzed again once saved', async () => {
  const { store, database } = await testStore();
  const [removed = '', kept] = await addPhotos(store, 'a.jpg', 'b.jpg');
  await guessAll(store, blueDress(true), blueDress(true));
  await removeWaiting(store, [removed]);
  await saveWaiting(store);

  expect(await store.read(countUndescribedItems)).toBe(0);
  expect(await store.read(readDescribedItems)).toEqual([
    { id: kept, descriptor: Int8Array.of(-1) },
  ]);
  expect(await database.all('SELECT 1 FROM photo_descriptors')).toHaveLength(1);
});

test('complete entries become items with their photos, and the others keep waiting', async () => {
  const { store, photos } = await testStore();
  const [a = '', b = ''] = await addPhotos(store, 'a.jpg', 'b.jpg', 'c.jpg');
  await changeWaiting(store, [a], { addTags: ['Linen', 'old'] });
  await changeWaiting(store, [a, b], {
    category: 'top',
    brand: ' Harbor ',
    addTags: ['linen'],
    removeTags: ['OLD'],
  });
  expect(await store.read(readTags)).toEqual([]);

  const outcomes = await Promise.all([saveWaiting(store), saveWaiting(store)]);
  expect(outcomes).toMatchObject([{ saved: 2, left: 1 }, { saved: 0 }]);
  const saved = { category: 'top', brand: 'Harbor', currency: 'EUR', status: 'active' };
  expect(await store.read(readCatalog)).toMatchObject([saved, saved]);
  expect(await store.read(readTags)).toMatchObject([{ name: 'Linen', itemCount: 2 }]);
  expect(photos.files.size).toBe(6);

  await removeWaiting(store, await addPhotos(store));
  expect(photos.files.size).toBe(4);
});

test.each([{ size: 'x'.repeat(11) }, { purchaseDate: '2099-01-01' }, { addTags: [' '] }])(
  '%j is refused along with the rest of the change',
  async (changes) => {
    const { store } = await testStore();
    const ids = await addPhotos(store, 'a.jpg');
    await expect(changeWaiting(store, ids, { brand: 'Acme', ...changes })).rejects.toThrow();
    expect(await list(store)).toMatchObject([{ brand: '' }]);
  },
);

test('a date that travel has put in the future holds back only its own entry', async () => {
  const { store, world } = await testStore();
  const ids = await addPhotos(store, 'a.jpg', 'b.jpg');
  await changeWaiting(store, ids, { category: 'top' });
  await changeWaiting(store, ids.slice(1), { purchaseDate: TODAY });
  world.now -= 86_400_000;
  expect(await saveWaiting(store)).toMatchObject({ saved: 1, left: 1 });
});

describe('guesses', () => {
  test('fill in what the user left open, and never what they chose', async () => {
    const { store } = await testStore();
    const [, b = ''] = await addPhotos(store, 'a.jpg', 'b.jpg');
    await changeWaiting(store, [b], { category: 'bag', color: null });
    expect((await list(store)).map(wantsGuess)).toEqual([true, false]);
    await guessAll(store, blueDress(true), blueDress(true));
    await saveWaiting(store);
    expect(await store.read(readCatalog)).toMatchObject([
      { category: 'bag', color: null },
      { category: 'dress', color: 'blue' },
    ]);
  });

  test('come first when unsure, and a corrected one keeps its place', async () => {
    const { store } = await testStore();
    const [a = '', b = '', c = ''] = await addPhotos(store, 'a.jpg', 'b.jpg', 'c.jpg');
    await changeWaiting(store, [b], { category: 'bag', color: 'red' });
    await guessAll(store, blueDress(true), blueDress(false), blueDress(false));
    await changeWaiting(store, [c], { category: 'top' });
    const ordered = inReviewOrder(await list(store));
    expect(ordered.map((entry) => entry.id)).toEqual([c, a, b]);
    expect(ordered.map(standing)[0]).toMatchObject({ category: 'top', color: 'blue' });
    expect(ordered.map(runnersUp)).toEqual([{ category: 'dress', color: 'black' }, {}, {}]);
    expect(ordered.map(doubts)[0]).toEqual({ category: false, color: true });
  });
});

test('a photo that is an item already, or waits already, is flagged', async () => {
  const { store } = await testStore();
  await importRows(store, readCsv('Name\nNo photo').rows);
  expect(await list(store)).toMatchObject([{ isRepeat: false }]);
  await addItem(store, {}, fakePhoto('owned.jpg'));
  await addPhotos(store, 'owned.jpg', 'new.jpg', 'new.jpg');
  expect((await list(store)).map((entry) => entry.isRepeat)).toEqual([false, true, false, true]);
});

describe('on the free plan', () => {
  test('saving stops at 30 items, and the rest are saved after subscribing', async () => {
    const { store, world } = await testStore({ isPremium: false });
    await addItem(store);
    const ids = await addPhotos(store, ...Array.from({ length: 32 }, (_, at) => `${at}.jpg`));
    await changeWaiting(store, ids, { category: 'top' });
    expect(await saveWaiting(store)).toMatchObject({ saved: 29, pastItemLimit: 3, left: 3 });
    expect(await addPhotos(store)).toEqual(ids.slice(29));
    world.isPremium = true;
    expect(await saveWaiting(store)).toMatchObject({ saved: 3, left: 0 });
  });

  test('a tag past the limit keeps its item waiting until the user leaves it off', async () => {
    const { store } = await testStore({ isPremium: false });
    for (const name of ['a', 'b', 'c', 'd']) await createTag(store, name);
    const csv = 'Name,Tags,Photo\nTee,A;e,1.jpg\nCoat,e;f;g,2.jpg\nHat,b,3.jpg';
    await importRows(store, readCsv(csv).rows);
    await addPhotos(store, '1.jpg', '2.jpg', '3.jpg');
    expect(await saveWaiting(store)).toMatchObject({
      saved: 2,
      pastTagLimit: 1,
      extraTags: ['f', 'g'],
    });
    expect(await list(store)).toMatchObject([{ name: 'Coat', tagNames: ['e', 'f', 'g'] }]);
    expect(await saveWaiting(store, 'leave-off')).toMatchObject({ saved: 1, left: 0 });
    expect((await store.read(readTags)).map((tag) => tag.itemCount)).toEqual([1, 1, 0, 0, 2]);
  });
});

describe('rows and photos', () => {
  const CSV = `Name,Photo
    Tee,C:\\Closet\\IMG_1.HEIC
    Suit jacket,suit.jpg
    Suit trousers,suit.jpg
    Hat,hats/1.jpg
    Boots,shoes/1.jpg`;
  const FILES = ['img_1.jpg', 'suit.jpg', '1.jpg'];

  test.each(['rows', 'photos'])('meet by file name when the %s come first', async (first) => {
    const { store, photos } = await testStore();
    if (first === 'photos') await addPhotos(store, ...FILES);
    await importRows(store, readCsv(CSV).rows);
    if (first === 'rows') await addPhotos(store, ...FILES);

    const entries = await list(store);
    const photoOf = (id: string | null) => new TextDecoder().decode(photos.files.get(`${id}/full`));
    expect(Object.fromEntries(entries.map((e) => [e.name, photoOf(e.photoId)]))).toEqual({
      Tee: 'full of img_1.jpg',
      'Suit jacket': 'full of suit.jpg',
      'Suit trousers': 'full of suit.jpg',
      Hat: '',
      Boots: '',
      '': 'full of 1.jpg',
    });
    expect(entries.map((entry) => entry.isRepeat)).toEqual(Array(6).fill(false));
  });

  test('a name that the picker made up matches no row', async () => {
    const { store } = await testStore();
    await importRows(store, readCsv('Name,Photo\nTee,Photo 1.jpg').rows);
    expect(await addPhotos(store, 'Photo 1')).toHaveLength(2);
  });

  test('a photo taken for a row goes to it, or waits alone if the row is gone', async () => {
    const { store } = await testStore();
    await importRows(store, readCsv(CSV).rows);
    const [, id] = await addPhotos(store);
    for (const entryId of [id, 'gone']) {
      await addWaitingPhotos(store, [{ fileName: 'x', photo: fakePhoto(), entryId }], 'USD');
    }
    const withPhotos = (await list(store)).filter((entry) => entry.photoId !== null);
    expect(withPhotos.map((entry) => entry.name)).toEqual(['Suit jacket', '']);
  });
});
