import {
  createCollection,
  deleteCollection,
  renameCollection,
  setCollectionItems,
  setPacked,
} from '@/data/collections/commands';
import { readCollections } from '@/data/collections/reads';
import { deleteItems } from '@/data/items/commands';
import { readCatalog } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { LimitError } from '@/domain/billing/limits';
import { COLLECTION_KINDS } from '@/domain/outfit/collection';

import { failureOf, refusedFields } from '../support/failures';
import { addItem, testStore } from '../support/testStore';

async function twoItems() {
  const { store, world } = await testStore();
  const [a, b] = [await addItem(store), await addItem(store)];
  return { store, world, a, b, all: () => store.read(readCollections) };
}

test('a collection is created, renamed and deleted without touching its items', async () => {
  const { store, all, a, b } = await twoItems();
  const catalog = await store.read(readCatalog);
  const id = await createCollection(store, { kind: 'look', name: ' Office ', itemIds: [a, a, b] });
  expect(await all()).toMatchObject([{ id, name: 'Office', itemIds: [a, b].sort() }]);
  await renameCollection(store, id, 'Friday');
  expect(await all()).toMatchObject([{ name: 'Friday' }]);
  expect(await store.read(readCatalog)).toEqual(catalog);
  await deleteCollection(store, id);
  expect(await all()).toEqual([]);
  expect(await store.read(readCatalog)).toEqual(catalog);
  expect(await failureOf(renameCollection(store, id, 'Gone'))).toMatch('deleted');
});

test('only a look needs no name, and only a packing list may be empty', async () => {
  const { store, all, a } = await twoItems();
  const look = (name: string, itemIds: string[]) =>
    createCollection(store, { kind: 'look', name, itemIds });
  expect(
    await refusedFields(createCollection(store, { kind: 'capsule', name: '  ', itemIds: [a] })),
  ).toEqual({ name: 'Type a name.' });
  expect(await failureOf(look('x'.repeat(41), [a]))).toMatch('at most 40');
  expect(await failureOf(look('Nothing', []))).toMatch('at least one');
  expect(await failureOf(setCollectionItems(store, await look('One', [a]), []))).toMatch(
    'at least one',
  );
  await createCollection(store, { kind: 'packing', name: 'Rome', itemIds: [] });
  expect(await all()).toMatchObject([
    { name: 'Rome', itemIds: [] },
    { name: 'One', itemIds: [a] },
  ]);
});

test('ticks survive a change of items', async () => {
  const { store, all, a, b } = await twoItems();
  const id = await createCollection(store, { kind: 'packing', name: 'Rome', itemIds: [a] });
  await setPacked(store, id, [a], true);
  await setCollectionItems(store, id, [a, b]);
  expect(await all()).toMatchObject([{ itemIds: [a, b].sort(), packedIds: [a] }]);
  await setPacked(store, id, [a, b], false);
  expect(await all()).toMatchObject([{ packedIds: [] }]);
});

test('an archived item stays where it was, and joins nothing new', async () => {
  const { store, all, a, b } = await twoItems();
  const id = await createCollection(store, { kind: 'look', name: 'Before', itemIds: [a, b] });
  await archiveItems(store, [b], 'sold');
  await setCollectionItems(store, id, [a, b]);
  await createCollection(store, { kind: 'look', name: 'After', itemIds: [a, b] });
  expect(await all()).toMatchObject([{ itemIds: [a] }, { itemIds: [a, b].sort() }]);
});

test('a deleted item leaves every collection, and only a packing list outlives its last', async () => {
  const { store, all, a, b } = await twoItems();
  for (const kind of COLLECTION_KINDS) {
    await createCollection(store, { kind, name: kind, itemIds: [a, b] });
  }
  await deleteItems(store, [a]);
  expect((await all()).map(({ itemIds }) => itemIds)).toEqual([[b], [b], [b]]);
  await deleteItems(store, [b]);
  expect(await all()).toMatchObject([{ kind: 'packing', itemIds: [] }]);
});

test('the free plan makes looks and packing lists, but no new capsule', async () => {
  const { store, world, all, a } = await twoItems();
  world.isPremium = false;
  await createCollection(store, { kind: 'look', name: 'Look', itemIds: [a] });
  await createCollection(store, { kind: 'packing', name: 'Trip', itemIds: [a] });
  await expect(
    createCollection(store, { kind: 'capsule', name: 'Ten', itemIds: [a] }),
  ).rejects.toThrow(LimitError);
  expect(await all()).toHaveLength(2);
});
