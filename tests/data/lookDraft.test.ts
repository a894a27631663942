import { endingLookDraft, keepLookDraft, readLookDraft } from '@/data/collections/lookDraft';
import { createLook } from '@/data/collections/looks';
import { deleteItems } from '@/data/items/commands';

import { addItem, testStore } from '../support/testStore';

async function begunLook() {
  const { store } = await testStore();
  const look = { itemIds: [await addItem(store)], arrangement: {} };
  await keepLookDraft(store, 'new', look);
  return {
    store,
    look,
    draftOf: (editor: string) => store.read((db) => readLookDraft(db, editor)),
  };
}

test('another editor neither gets a draft nor drops it', async () => {
  const { store, look, draftOf } = await begunLook();
  expect(await draftOf('edit a')).toBeNull();
  await keepLookDraft(store, 'edit a', null);
  expect(await draftOf('new')).toEqual(look);
});

test('a draft whose pieces have all been deleted is not offered', async () => {
  const { store, look, draftOf } = await begunLook();
  await deleteItems(store, look.itemIds);
  expect(await draftOf('new')).toBeNull();
});

test('a refused save keeps the draft, and a good one drops it in the same commit', async () => {
  const { store, look, draftOf } = await begunLook();
  const ending = endingLookDraft(store, 'new');
  await expect(createLook(ending, { ...look, itemIds: [] })).rejects.toThrow();
  expect(await draftOf('new')).toEqual(look);

  const commits = jest.fn();
  store.onCommit(commits);
  await createLook(ending, look);
  expect([await draftOf('new'), commits.mock.calls.length]).toEqual([null, 1]);
});
