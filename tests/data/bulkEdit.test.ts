import { editItems, retagItems } from '@/data/items/bulkCommands';
import { readCatalog } from '@/data/items/reads';
import { createTag } from '@/data/tags/commands';

import { addItem, testStore } from '../support/testStore';

test('a bulk edit changes the chosen items, keeps their other tags, and leaves the rest', async () => {
  const { store } = await testStore();
  const [kept, old, fresh] = [
    await createTag(store, 'kept'),
    await createTag(store, 'old'),
    await createTag(store, 'fresh'),
  ];
  const ids = [
    await addItem(store, { tagIds: [kept, old] }),
    await addItem(store, { tagIds: [fresh] }),
  ];
  await addItem(store, { tagIds: [old] });

  await retagItems(store, ids, { add: [fresh], remove: [old] });
  await editItems(store, ids, { category: 'bag' });
  const items = await store.read(readCatalog);
  expect(items.map((item) => [item.category, new Set(item.tagIds)])).toEqual([
    ['top', new Set([old])],
    ['bag', new Set([fresh])],
    ['bag', new Set([kept, fresh])],
  ]);
});

test('an edit never leaves an item’s main color among its more colors', async () => {
  const { store } = await testStore();
  const ids = [
    await addItem(store, { color: 'red', moreColors: ['white', 'blue'] }),
    await addItem(store, { color: 'green' }),
  ];
  const moreColors = async () => (await store.read(readCatalog)).map((item) => item.moreColors);

  await editItems(store, ids.slice(0, 1), { color: 'blue' });
  expect(await moreColors()).toEqual([[], ['white']]);
  await editItems(store, ids, { moreColors: ['pink', 'green'] });
  expect(await moreColors()).toEqual([['pink'], ['pink', 'green']]);
});
