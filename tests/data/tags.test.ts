import { readCatalog } from '@/data/items/reads';
import { createTag, deleteTag, renameTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';

import { addItem, testStore } from '../support/testStore';

test.each([
  ['Été', ' été '],
  ['Été', 'E\u0301TE\u0301'],
  ['Straße', 'STRASSE'],
])('tags: after "%s", "%s" is refused as a duplicate', async (first, second) => {
  const { store } = await testStore();
  await createTag(store, first);
  await expect(createTag(store, second)).rejects.toThrow(`already have a tag called “${first}”`);
});

test('a name is trimmed and has 1 to 24 characters', async () => {
  const { store } = await testStore();
  await expect(createTag(store, '  ')).rejects.toThrow('Type a name');
  await expect(createTag(store, 'x'.repeat(25))).rejects.toThrow('at most 24');
  await createTag(store, ` ${'🌞'.repeat(24)} `);
  expect(await store.read(readTags)).toMatchObject([{ name: '🌞'.repeat(24) }]);
});

test('a tag can change case but not take another tag’s name', async () => {
  const { store } = await testStore();
  const work = await createTag(store, 'work');
  await createTag(store, 'gym');
  await renameTag(store, work, 'Work');
  await expect(renameTag(store, work, 'GYM')).rejects.toThrow('already have');
  expect(await store.read(readTags)).toMatchObject([{ name: 'gym' }, { name: 'Work' }]);
});

test('a tag counts its items, and deleting it keeps them', async () => {
  const { store } = await testStore();
  const id = await createTag(store, 'work');
  await addItem(store, { tagIds: [id] });
  expect(await store.read(readTags)).toMatchObject([{ itemCount: 1 }]);
  await deleteTag(store, id);
  expect(await store.read(readCatalog)).toMatchObject([{ tagIds: [] }]);
});
