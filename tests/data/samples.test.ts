import { readCollections } from '@/data/collections/reads';
import { readCatalog } from '@/data/items/reads';
import { logOutfit } from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import { addSamples, clearSamples } from '@/data/samples/commands';
import { readSampleCounts } from '@/data/samples/reads';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addDays } from '@/domain/day';
import { newSince, unwornState } from '@/domain/item';
import { LimitError } from '@/domain/plan';

import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const YESTERDAY = addDays(TODAY, -1);
const freeStore = () => testStore({ isPremium: false });
const trySamples = (store: Store, currency = 'USD') =>
  addSamples(store, currency, async (key) => fakePhoto(key));
const tagNames = async (store: Store) => (await store.read(readTags)).map(({ name }) => name);

test('the samples fit the free plan, give every screen something to show and leave today open', async () => {
  const { store } = await freeStore();
  await trySamples(store);

  expect(await store.read(readSampleCounts)).toEqual({ items: 24, tags: 3 });
  const items = await store.read(readCatalog);
  const since = newSince({ day: TODAY, timeZone: 'UTC' });
  const unworn = (state: string) => items.filter((item) => unwornState(item, since) === state);
  expect(unworn('new')).toHaveLength(1);
  expect(unworn('never-worn')).toHaveLength(3);
  const neglected = items.filter(({ lastWorn }) => lastWorn && lastWorn < addDays(TODAY, -90));
  expect(neglected).toHaveLength(2);
  const outfits = await store.read(readOutfits);
  expect(outfits.length).toBeGreaterThan(120);
  expect(outfits.at(-1)?.date).toBe(YESTERDAY);
  expect(await store.read(readCollections)).toHaveLength(3);
});

test('prices are of a believable size in the currency of new items', async () => {
  const { store } = await freeStore();
  await trySamples(store, 'JPY');
  const coat = (await store.read(readCatalog)).find(({ name }) => name === 'Trench coat');
  expect(coat).toMatchObject({ currency: 'JPY', priceCents: 26_000_00 });
});

test('a double tap adds them once, and clearing leaves no row or file', async () => {
  const { store, photos } = await freeStore();
  await Promise.all([trySamples(store), trySamples(store)]);
  expect(photos.files.size).toBe(48);

  await clearSamples(store);
  for (const read of [readCatalog, readOutfits, readTags, readCollections]) {
    expect(await store.read<unknown[]>(read)).toEqual([]);
  }
  expect(photos.files.size).toBe(0);
});

test('they fit around the items, tags and outfits that the user has', async () => {
  const { store, photos } = await freeStore();
  for (const name of ['Work', 'a', 'b', 'c']) await createTag(store, name);
  const own = await Promise.all(Array.from({ length: 20 }, () => addItem(store)));
  const outfit = { date: YESTERDAY, note: 'Mine', itemIds: own.slice(0, 1) };
  await logOutfit(store, outfit, 'ask');

  await trySamples(store);
  expect(await store.read(readSampleCounts)).toEqual({ items: 10, tags: 1 });
  expect(photos.files.size).toBe(60);

  await clearSamples(store);
  expect(await store.read(readOutfits)).toEqual([outfit]);
  expect(await tagNames(store)).toEqual(['a', 'b', 'c', 'Work']);
});

test('a full free wardrobe gets none', async () => {
  const { store } = await freeStore();
  await Promise.all(Array.from({ length: 30 }, () => addItem(store)));
  await expect(trySamples(store)).rejects.toThrow(LimitError);
  expect(await tagNames(store)).toEqual([]);
});

test('clearing keeps the user’s item in a mixed outfit, and the sample tag on it', async () => {
  const { store } = await freeStore();
  await trySamples(store);
  const tagIds = (await store.read(readTags)).filter((t) => t.name === 'work').map((t) => t.id);
  const own = await addItem(store, { tagIds });
  await logOutfit(store, { date: YESTERDAY, note: '', itemIds: [own] }, 'add');
  expect(await store.read(readSampleCounts)).toEqual({ items: 24, tags: 2 });

  await clearSamples(store);
  expect(await store.read(readCatalog)).toMatchObject([{ id: own, tagIds, wearCount: 1 }]);
  expect(await store.read(readOutfits)).toEqual([{ date: YESTERDAY, note: '', itemIds: [own] }]);
  expect(await tagNames(store)).toEqual(['work']);
});
