import { createCollection } from '@/data/collections/commands';
import { keepItem } from '@/data/declutter/commands';
import { deleteItems, saveItem } from '@/data/items/commands';
import { readCatalog } from '@/data/items/reads';
import { archiveItems, returnToWardrobe } from '@/data/items/standing';
import { deleteOutfit, logOutfit, moveOutfit } from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import type { Store } from '@/data/store';
import { createTag, deleteTag, renameTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { FREE_LIMITS, LimitError, roomFor, type Lock } from '@/domain/billing/limits';
import { addDays, MS_PER_DAY } from '@/domain/day';

import { itemInput } from '../../scripts/harness/items';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const times = <T>(count: number, make: (index: number) => Promise<T>) =>
  Array.from({ length: count }, (_, index) => make(index));
const addItems = (store: Store, count: number) => Promise.all(times(count, () => addItem(store)));
const addTags = (store: Store, count: number) =>
  Promise.all(times(count, (index) => createTag(store, `tag ${index}`)));
const log = (store: Store, daysAgo: number, id: string) =>
  logOutfit(store, { date: addDays(TODAY, -daysAgo), note: '', itemIds: [id] }, 'replace');

async function expectLock(command: Promise<unknown>, lock: Lock) {
  await expect(command).rejects.toBeInstanceOf(LimitError);
  await expect(command).rejects.toMatchObject({ lock });
}

test('the free plan has 30 items, 5 tags, 2 filters and 30 days', () => {
  expect(FREE_LIMITS).toEqual({ items: 30, tags: 5, filters: 2, history: 30 });
  expect([0, 2, 3].map((used) => roomFor('filters', used, false))).toEqual([2, 0, 0]);
  expect(roomFor('filters', 99, true)).toBe(Infinity);
});

test('a 31st item is refused and leaves no photo, even with some archived', async () => {
  const { store, photos } = await testStore({ isPremium: false });
  const ids = await addItems(store, 30);
  await archiveItems(store, ids.slice(0, 5), 'donated');
  await expectLock(addItem(store), 'items');
  expect(await store.read(readCatalog)).toHaveLength(30);
  expect(photos.files.size).toBe(60);
});

test('double tap: saves racing for the last place give it to one', async () => {
  const { store } = await testStore({ isPremium: false });
  await addItems(store, 29);
  await addTags(store, 4);
  await Promise.allSettled([
    ...times(4, () => addItem(store)),
    ...times(4, (index) => createTag(store, `late ${index}`)),
  ]);
  expect(await store.read(readCatalog)).toHaveLength(30);
  expect(await store.read(readTags)).toHaveLength(5);
});

test('double tap: saving the 30th item twice does not open the paywall', async () => {
  const { store } = await testStore({ isPremium: false });
  await addItems(store, 29);
  await Promise.all(times(2, () => saveItem(store, 'last', itemInput(), fakePhoto())));
  expect(await store.read(readCatalog)).toHaveLength(30);
});

test('a sixth tag is refused until one is deleted or the user subscribes', async () => {
  const { store, world } = await testStore({ isPremium: false });
  const [first] = await addTags(store, 5);
  await expectLock(createTag(store, 'sixth'), 'tags');
  await deleteTag(store, first!);
  await createTag(store, 'fifth');
  world.isPremium = true;
  await createTag(store, 'sixth');
  expect(await store.read(readTags)).toHaveLength(6);
});

test('the free window is today and the 29 days before, for every write by date', async () => {
  const { store, world } = await testStore({ isPremium: false });
  const id = await addItem(store);
  const [edge, beyond] = [addDays(TODAY, -29), addDays(TODAY, -30)];
  await log(store, 29, id);
  await expectLock(log(store, 30, id), 'history');
  await expectLock(moveOutfit(store, edge, beyond, 'replace'), 'history');

  world.now += MS_PER_DAY;
  await expectLock(log(store, 29, id), 'history');
  await expectLock(moveOutfit(store, edge, TODAY, 'replace'), 'history');
  await expectLock(deleteOutfit(store, edge), 'history');
  expect(await store.read((db) => readOutfits(db, beyond))).toMatchObject([{ date: edge }]);
});

test('the declutter review and the capsule builder need premium', async () => {
  const { store } = await testStore({ isPremium: false });
  const id = await addItem(store);
  await expectLock(keepItem(store, id), 'declutter');
  await expectLock(
    createCollection(store, { kind: 'capsule', name: 'C', itemIds: [id] }),
    'capsule',
  );
});

test('a lapse keeps everything usable, and adding waits until there is room', async () => {
  const { store, world } = await testStore();
  const ids = await addItems(store, 33);
  const tagIds = await addTags(store, 7);
  const last = ids[32]!;
  await log(store, 100, last);
  const before = await store.read(readCatalog);

  world.isPremium = false;
  expect(await store.read(readCatalog)).toEqual(before);
  await saveItem(store, last, itemInput({ name: 'Still mine', tagIds }), fakePhoto());
  await renameTag(store, tagIds[6]!, 'renamed');
  await archiveItems(store, [last], 'sold');
  await returnToWardrobe(store, [last]);
  await log(store, 0, last);
  const edited = (await store.read(readCatalog)).find(({ id }) => id === last);
  expect(edited).toMatchObject({ name: 'Still mine', wearCount: 2, tagIds: { length: 7 } });

  await expectLock(createTag(store, 'eighth'), 'tags');
  await deleteItems(store, ids.slice(0, 3));
  await expectLock(addItem(store), 'items');
  await deleteItems(store, ids.slice(3, 4));
  await addItem(store);
  expect(await store.read(readCatalog)).toHaveLength(30);
});
