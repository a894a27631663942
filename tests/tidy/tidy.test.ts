import { deleteAllData } from '@/data/deleteAllData';
import { editItems } from '@/data/items/bulkCommands';
import { deleteItems, saveItem } from '@/data/items/commands';
import { readItem } from '@/data/items/reads';
import { setPreference } from '@/data/preferences';
import { saveCutOut } from '@/data/recognition/commands';
import { keepSalvage } from '@/data/salvage/keepSalvage';
import { salvage } from '@/data/salvage/salvage';
import { openStore, type Store } from '@/data/store';
import { applyTidy, discardTidy, startTidy, undoTidy } from '@/data/tidy/commands';
import { examineNextItem, type Examine } from '@/data/tidy/examine';
import { isTidyOffered, readTidyStatus, TIDY_OFFERED } from '@/data/tidy/reads';
import { readWaiting } from '@/data/waiting/reads';
import type { ItemInput } from '@/domain/item/input';
import { sureDetails } from '@/domain/tidy/proposal';

import { itemInput } from '../../scripts/harness/items';
import { memoryPhotos } from '../../scripts/harness/memoryPhotos';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, nodeBackupTools, restoreBytes } from '../support/backups';
import { storedState } from '../support/storedState';
import { addItem, fakePhoto, testStore } from '../support/testStore';

const seeJeans: Examine = async (photoId, { cutsOut }) => ({
  cutOut: cutsOut ? fakePhoto(`cut-out of ${photoId}`) : null,
  details: { kind: 'jeans', color: 'blue', pattern: 'plain' },
});

const BARE = { category: 'bottom', kind: null, color: null, pattern: null } as const;

/** A wardrobe whose photos have had no turn with the model and await none. */
async function olderWardrobe(...garments: Partial<ItemInput>[]) {
  const { store, database, photos, world } = await testStore();
  const ids: string[] = [];
  for (const garment of garments) ids.push(await addItem(store, { ...BARE, ...garment }));
  await database.exec('UPDATE items SET wants_cut_out = 0');
  world.now += 1000;
  return {
    ...{ store, database, photos, world, ids },
    item: async (index: number) => (await readItem(database, ids[index]!))!,
    wardrobe: async () => {
      const { tables, files } = await storedState(database, photos);
      return { items: tables.items, trash: tables.photo_trash, files };
    },
  };
}

async function examineAll(store: Store): Promise<void> {
  await startTidy(store);
  while (await examineNextItem(store, seeJeans));
}

test('no item changes until the tidy is applied, and then only those chosen', async () => {
  const { store, photos, ids, item, wardrobe } = await olderWardrobe({}, {});
  const [before, first, second] = [await wardrobe(), await item(0), await item(1)];
  await examineAll(store);
  expect((await wardrobe()).items).toEqual(before.items);

  expect(await applyTidy(store, [ids[0]!])).toBe(1);
  const tidied = await item(0);
  expect(tidied).toMatchObject({ kind: 'jeans', color: 'blue', originalPhotoId: first.photoId });
  expect(await photos.read(tidied.photoId, 'full')).toEqual(
    fakePhoto(`cut-out of ${first.photoId}`).full,
  );
  expect(await item(1)).toEqual(second);
  expect(await photos.list()).toHaveLength(3);
  expect(await store.read(readTidyStatus)).toEqual({ total: 0, examined: 0 });
});

test('it fills only what is still blank, and nothing that contradicts the item', async () => {
  const { store, ids, item } = await olderWardrobe(
    { color: 'black' },
    { category: 'top' },
    { moreColors: ['blue'] },
    {},
  );
  await examineAll(store);
  await editItems(store, [ids[3]!], { kind: 'shorts', pattern: 'floral' });
  await applyTidy(store, ids);
  expect(await Promise.all([0, 1, 2, 3].map(item))).toMatchObject([
    { kind: 'jeans', color: 'black', pattern: 'plain' },
    { kind: null, color: 'blue', category: 'top' },
    { kind: 'jeans', color: null, moreColors: ['blue'] },
    { kind: 'shorts', color: 'blue', pattern: 'floral' },
  ]);
});

test('only sure guesses are proposed', () => {
  expect(
    sureDetails({
      kind: { choices: ['jeans', 'pants'], sure: true },
      color: { choices: ['blue'], sure: false },
    }),
  ).toEqual({ kind: 'jeans' });
});

test('an opaque cut-out is made anew, comes back with Undo, and goes with its item', async () => {
  const { store, photos, ids, item, wardrobe } = await olderWardrobe({});
  const taken = await item(0);
  const jpeg = Uint8Array.of(0xff, 0xd8, 0xff);
  await saveCutOut(store, taken, { ...fakePhoto(), full: jpeg, thumb: jpeg });
  const before = await wardrobe();
  await examineAll(store);
  await applyTidy(store, ids);
  expect(await photos.read((await item(0)).photoId, 'full')).toEqual(
    fakePhoto(`cut-out of ${taken.photoId}`).full,
  );
  await undoTidy(store);
  expect(await wardrobe()).toEqual(before);

  await examineAll(store);
  await applyTidy(store, ids);
  await deleteItems(store, ids);
  expect(await photos.list()).toEqual([]);
});

test('a transparent cut-out stays, and its original is what is examined', async () => {
  const { store, ids, item } = await olderWardrobe({});
  const taken = await item(0);
  const webp = new TextEncoder().encode('RIFF....WEBP');
  await saveCutOut(store, taken, { ...fakePhoto(), full: webp, thumb: webp });
  const { photoId } = await item(0);
  const examine = jest.fn(seeJeans);
  await startTidy(store);
  await examineNextItem(store, examine);
  await applyTidy(store, ids);
  expect(examine.mock.calls).toEqual([[taken.photoId, { cutsOut: false }]]);
  expect(await item(0)).toMatchObject({ photoId, kind: 'jeans' });
  await undoTidy(store);
  expect(await item(0)).toMatchObject({ photoId, originalPhotoId: taken.photoId, kind: null });
});

test('Undo restores every row and file exactly', async () => {
  const { store, ids, wardrobe } = await olderWardrobe({}, { color: 'red' });
  const before = await wardrobe();
  await examineAll(store);
  await applyTidy(store, ids);
  expect(await undoTidy(store)).toEqual({ changedSince: 0 });
  expect(await wardrobe()).toEqual(before);
});

test('Undo leaves an item that has changed since', async () => {
  const { store, world, ids, item } = await olderWardrobe({}, {});
  const untouched = await item(1);
  await examineAll(store);
  await applyTidy(store, ids);
  world.now += 1000;
  await editItems(store, [ids[0]!], { color: 'green' });
  const edited = await item(0);
  expect(await undoTidy(store)).toEqual({ changedSince: 1 });
  expect([await item(0), await item(1)]).toEqual([edited, untouched]);
});

test('a tidy goes on after a restart, with the cut-outs that it had made', async () => {
  const { store, database, photos, ids } = await olderWardrobe({}, {});
  await startTidy(store);
  await examineNextItem(store, seeJeans);

  const reopened = await openStore({
    ...store,
    database: openNodeDatabase(await database.serialize()),
  });
  expect(await reopened.read(readTidyStatus)).toEqual({ total: 2, examined: 1 });
  expect(await photos.list()).toHaveLength(3);
  await deleteItems(reopened, ids);
  expect(await photos.list()).toEqual([]);
});

describe('no cut-out is left behind', () => {
  test('by Cancel, even while a photo is being examined', async () => {
    const { store, wardrobe } = await olderWardrobe({}, {}, {});
    const before = await wardrobe();
    await startTidy(store);
    await examineNextItem(store, seeJeans);
    await examineNextItem(store, (...photo) => discardTidy(store).then(() => seeJeans(...photo)));
    expect(await examineNextItem(store, seeJeans)).toBe(false);
    expect(await wardrobe()).toEqual(before);
  });

  test('by a new photo, which never gets the cut-out of the old one', async () => {
    const { store, photos, ids, item } = await olderWardrobe({});
    await examineAll(store);
    await saveItem(store, ids[0]!, itemInput(BARE), fakePhoto());
    expect(await photos.list()).toEqual([(await item(0)).photoId]);
    expect(await applyTidy(store, ids)).toBe(0);
  });

  test('by a restore', async () => {
    const { store, photos, item } = await olderWardrobe({});
    await examineAll(store);
    await restoreBytes(store, await exportBytes(store));
    expect(await photos.list()).toEqual([(await item(0)).photoId]);
  });

  test('by "Delete all data"', async () => {
    const { store, photos } = await olderWardrobe({});
    await examineAll(store);
    await deleteAllData(store);
    expect(await photos.list()).toEqual([]);
  });
});

test('samples are neither offered nor tidied, and starting ends the offer', async () => {
  const { store, database } = await olderWardrobe({});
  await setPreference(store, TIDY_OFFERED, true);
  expect(await store.read(isTidyOffered)).toBe(true);
  await database.exec('UPDATE items SET is_sample = 1');
  expect(await store.read(isTidyOffered)).toBe(false);
  await startTidy(store);
  expect(await store.read(readTidyStatus)).toEqual({ total: 0, examined: 0 });
  await database.exec('UPDATE items SET is_sample = 0');
  expect(await store.read(isTidyOffered)).toBe(false);
});

describe('after a recovery that lost the last item', () => {
  const webp = new TextEncoder().encode('RIFF....WEBP');
  const seeWebp: Examine = async () => ({
    cutOut: { full: webp, thumb: webp, fingerprint: '' },
    details: {},
  });

  async function recovered({
    store,
    database,
    photos,
    ids,
  }: Awaited<ReturnType<typeof olderWardrobe>>) {
    await database.run('UPDATE items SET category = ? WHERE id = ?', ['garbled', ids.at(-1)!]);
    const found = await salvage(nodeBackupTools, await database.serialize());
    const next = await openStore({
      ...store,
      database: openNodeDatabase(),
      photos: memoryPhotos(new Map(photos.files)),
    });
    await keepSalvage(next, found, 'USD');
    return next;
  }

  test('a proposal still has its cut-out', async () => {
    const wardrobe = await olderWardrobe({}, {});
    await startTidy(wardrobe.store);
    while (await examineNextItem(wardrobe.store, seeWebp));
    const store = await recovered(wardrobe);

    expect(await applyTidy(store, wardrobe.ids)).toBe(1);
    const tidied = await store.read((db) => readItem(db, wardrobe.ids[0]!));
    expect(await store.photos.read(tidied!.photoId, 'full')).toEqual(webp);
  });

  test('the tidy does not wait for that item', async () => {
    const wardrobe = await olderWardrobe({}, {});
    await startTidy(wardrobe.store);
    const store = await recovered(wardrobe);

    while (await examineNextItem(store, seeWebp));
    expect(await store.read(readTidyStatus)).toEqual({ total: 1, examined: 1 });
  });

  test('an opaque cut-out that is kept for Undo does not wait as another garment', async () => {
    const wardrobe = await olderWardrobe({}, {});
    const jpeg = Uint8Array.of(0xff, 0xd8, 0xff);
    for (const index of [0, 1]) {
      await saveCutOut(wardrobe.store, await wardrobe.item(index), {
        full: jpeg,
        thumb: jpeg,
        fingerprint: '',
      });
    }
    const [first, lost] = [await wardrobe.item(0), await wardrobe.item(1)];
    await startTidy(wardrobe.store);
    while (await examineNextItem(wardrobe.store, seeWebp));
    await applyTidy(wardrobe.store, wardrobe.ids);
    const store = await recovered(wardrobe);

    expect(await store.read(readWaiting)).toMatchObject([{ photoId: lost.originalPhotoId }]);
    await undoTidy(store);
    expect(await store.read((db) => readItem(db, first.id))).toEqual(first);
    expect(await store.photos.read(first.photoId, 'full')).toEqual(jpeg);
  });
});
