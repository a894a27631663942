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
