import { readCatalog } from '@/data/items/reads';
import { importRows } from '@/data/spreadsheet/commands';
import type { Store } from '@/data/store';
import { createTag, deleteTag, findOrCreateTag, renameTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import { LimitError } from '@/domain/billing/limits';

import { failureOf } from '../support/failures';
import { readCsv } from '../support/sheets';
import { addItem, fakePhoto, testStore } from '../support/testStore';

test.each([
  ['Été', ' été '],
  ['Été', 'E\u0301TE\u0301'],
  ['Straße', 'STRASSE'],
])('tags: after "%s", "%s" is refused as a duplicate', async (first, second) => {
  const { store } = await testStore();
  await createTag(store, first);
  expect(await failureOf(createTag(store, second))).toMatch(`already have a tag called “${first}”`);
});

test('a name is trimmed and has 1 to 24 characters', async () => {
  const { store } = await testStore();
  expect(await failureOf(createTag(store, '  '))).toMatch('Type a name');
  expect(await failureOf(createTag(store, 'x'.repeat(25)))).toMatch('at most 24');
  await createTag(store, ` ${'🌞'.repeat(24)} `);
  expect(await store.read(readTags)).toMatchObject([{ name: '🌞'.repeat(24) }]);
});

test('a tag can change case but not take another tag’s name', async () => {
  const { store } = await testStore();
  const work = await createTag(store, 'work');
  await createTag(store, 'gym');
  await renameTag(store, work, 'Work');
  expect(await failureOf(renameTag(store, work, 'GYM'))).toMatch('already have');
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

test('a typed name finds its tag, also at the limit, and otherwise makes one', async () => {
  const { store } = await testStore({ isPremium: false });
  const ids = await Promise.all([...'abcdeA'].map((name) => findOrCreateTag(store, name)));
  expect(ids[5]).toBe(ids[0]);
  expect(await store.read(readTags)).toHaveLength(5);
  await expect(findOrCreateTag(store, 'f')).rejects.toThrow(LimitError);
  expect(await failureOf(findOrCreateTag(store, 'x'.repeat(25)))).toMatch('at most 24');
});

describe('while garments wait', () => {
  async function waitingWithTags() {
    const { store } = await testStore();
    const id = await createTag(store, 'Été');
    const tags = ['zoo; ÉTÉ; art', 'été', 'Summer; Été', '[1]'];
    const csv = `Name,Tags,Photo\n${tags.map((names) => `Tee,${names},a.jpg\n`).join('')}`;
    await importRows(store, readCsv(csv).rows);
    await addWaitingPhotos(store, [{ fileName: 'a.jpg', photo: fakePhoto() }], 'USD');
    return { store, id };
  }
  const waitingTags = async (store: Store) =>
    (await store.read(readWaiting)).map((entry) => entry.tagNames);
  async function tagsAfterSaving(store: Store) {
    await saveWaiting(store);
    return Object.fromEntries((await store.read(readTags)).map((tag) => [tag.name, tag.itemCount]));
  }

  test('a renamed tag is renamed on them', async () => {
    const { store, id } = await waitingWithTags();
    await renameTag(store, id, 'summer');
    expect(await waitingTags(store)).toEqual([
      ['zoo', 'summer', 'art'],
      ['summer'],
      ['summer'],
      ['[1]'],
    ]);
    expect(await tagsAfterSaving(store)).toEqual({ summer: 3, zoo: 1, art: 1, '[1]': 1 });
  });

  test('a deleted tag is taken off them', async () => {
    const { store, id } = await waitingWithTags();
    await deleteTag(store, id);
    expect(await waitingTags(store)).toEqual([['zoo', 'art'], [], ['Summer'], ['[1]']]);
    expect(await tagsAfterSaving(store)).toEqual({ Summer: 1, zoo: 1, art: 1, '[1]': 1 });
  });
});
