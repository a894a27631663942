import { createCollection, renameCollection } from '@/data/collections/commands';
import { changeLook, createLook, tagLook } from '@/data/collections/looks';
import { readOpenCollections } from '@/data/collections/reads';
import { deleteItems } from '@/data/items/commands';
import { archiveItems } from '@/data/items/standing';
import { clearSamples } from '@/data/samples/commands';
import { readSampleCounts } from '@/data/samples/reads';
import { createTag, deleteTag, insertTag } from '@/data/tags/commands';
import { collectionName, quotedCollections } from '@/text/collectionName';

import { exportBytes, restoreBytes } from '../support/backups';
import { failureOf } from '../support/failures';
import { addItem, testStore } from '../support/testStore';

const POSE = { x: 400, y: 300, size: 520, turn: -12, level: 1 };

async function aLook() {
  const { store } = await testStore();
  const jeans = await addItem(store, { name: 'Jeans', category: 'bottom' });
  const shirt = await addItem(store, { name: 'Shirt', category: 'top' });
  const work = await createTag(store, 'Work');
  const pieces = {
    itemIds: [shirt, jeans],
    arrangement: { [shirt]: POSE, [jeans]: { ...POSE, y: 800, level: 0 } },
  };
  const id = await createLook(store, pieces, [work]);
  const read = async (from = store) =>
    (await from.read((db) => readOpenCollections(db, { id })))[0]!;
  return { store, id, shirt, jeans, work, pieces, read };
}

test('a look without a name goes by its pieces, also after its name is taken away', async () => {
  const { store, id, shirt, read } = await aLook();
  expect(collectionName(await read())).toBe('Shirt + Jeans');
  await renameCollection(store, id, 'Friday');
  expect(collectionName(await read())).toBe('Friday');
  await renameCollection(store, id, ' ');
  await archiveItems(store, [shirt], 'sold');
  expect(collectionName(await read())).toBe('Jeans');
  expect(quotedCollections(['', ''])).toBe('2 unnamed looks');
  expect(quotedCollections(['', 'Friday'])).toBe('“Friday” and 1 more');
});

test('a backup keeps a look’s arrangement and tags', async () => {
  const { store, work, pieces, read } = await aLook();
  const other = await testStore();
  await restoreBytes(other.store, await exportBytes(store));
  expect(await read(other.store)).toMatchObject({
    name: '',
    arrangement: pieces.arrangement,
    tagIds: [work],
  });
});

test('a deleted item takes its pose along, and a deleted tag comes off', async () => {
  const { store, id, shirt, jeans, work, pieces, read } = await aLook();
  await deleteItems(store, [jeans]);
  await deleteTag(store, work);
  // As from an editor that was open meanwhile.
  await changeLook(store, id, pieces);
  await tagLook(store, id, [work]);
  const { arrangement, tagIds } = await read();
  expect({ arrangement, tagIds }).toEqual({ arrangement: { [shirt]: POSE }, tagIds: [] });
});

test('a refused change leaves the look as it was', async () => {
  const { store, id, shirt, pieces, read } = await aLook();
  const before = await read();
  for (const bad of [{ x: -1 }, { size: 0 }, { turn: NaN }, { y: 0.5 }]) {
    const arrangement = { [shirt]: { ...POSE, ...bad } };
    expect(await failureOf(changeLook(store, id, { itemIds: [shirt], arrangement }))).toMatch(
      'not a value',
    );
  }
  expect(await failureOf(changeLook(store, id, { ...pieces, itemIds: [] }))).toMatch(
    'at least one',
  );
  expect(await read()).toEqual(before);
  const capsule = await createCollection(store, { kind: 'capsule', name: 'Ten', itemIds: [shirt] });
  expect(await failureOf(changeLook(store, capsule, pieces))).toMatch('deleted');
});

test('a sample tag on the user’s own look outlives the samples', async () => {
  const { store, id, read } = await aLook();
  const tag = await store.write((tx) => insertTag(tx, 'Weekend', true));
  await tagLook(store, id, [tag]);
  expect(await store.read(readSampleCounts)).toMatchObject({ tags: 0 });
  await clearSamples(store, 'all');
  expect((await read()).tagIds).toEqual([tag]);
});
