import { saveItem } from '@/data/items/commands';
import { openDraft } from '@/data/items/draftKeeper';
import { DRAFT } from '@/data/items/formDraft';
import { readPreference } from '@/data/preferences';
import { blankValues } from '@/parts/fields/formValues';

import { smallPhoto } from '../support/smallPhoto';
import { testStore } from '../support/testStore';

const NEW_ITEM = { editedId: null, copiedId: '' };
const named = (name: string) => ({ ...blankValues('USD'), name });

async function typedForm() {
  const { store } = await testStore();
  const draft = await openDraft(store, NEW_ITEM);
  await draft.keep(named('Boots'));
  const stored = async () =>
    ((await store.read((db) => readPreference(db, DRAFT)))?.values as { name: string })?.name;
  return { store, draft, stored };
}

test('a draft as format 1 stored it opens in its own form only', async () => {
  const { store } = await testStore();
  const stored = '{"editedId":null,"values":{"name":"Boots","price":"12.5","tagIds":[]}}';
  await store.write((tx) => tx.run("INSERT INTO device_state VALUES ('item-draft', ?)", [stored]));
  expect((await openDraft(store, { editedId: 'a' })).resumed).toBeUndefined();
  expect((await openDraft(store, { editedId: null, copiedId: 'a' })).resumed).toBeUndefined();
  expect((await openDraft(store, NEW_ITEM)).resumed).toMatchObject({
    name: 'Boots',
    price: '12.5',
  });
});

test('fast typing makes one write, of the newest text', async () => {
  const { store, draft, stored } = await typedForm();
  const commits = jest.fn();
  store.onCommit(commits);
  await Promise.all(['C', 'Co', 'Coa', 'Coat'].map((name) => draft.keep(named(name))));
  expect([await stored(), commits.mock.calls]).toEqual(['Coat', [[[]]]]);
});

test('a refused save keeps the draft, and a good one drops it in the same commit', async () => {
  const { store, draft, stored } = await typedForm();
  const input = {
    ...named('Boots'),
    category: 'shoes',
    priceCents: null,
    earlierWears: 0,
  } as const;
  await expect(saveItem(draft.endedByWrite, 'a', input, null)).rejects.toThrow();
  expect(await stored()).toBe('Boots');

  const commits = jest.fn();
  store.onCommit(commits);
  await saveItem(draft.endedByWrite, store.newId(), input, {
    ...(await smallPhoto('#333')),
    fingerprint: 'a',
  });
  await draft.keep(null);
  expect([await stored(), commits.mock.calls.length]).toEqual([undefined, 1]);
});

test('leaving a form does not drop the draft of the one beneath it', async () => {
  const { store, draft, stored } = await typedForm();
  const above = await openDraft(store, { editedId: 'a' });
  await above.keep(named('Coat'));
  await draft.keep(named('Boots'));
  await above.keep(null);
  expect(await stored()).toBe('Boots');
});
