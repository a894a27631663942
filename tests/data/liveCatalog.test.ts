import fc from 'fast-check';

import { deleteAllData } from '@/data/deleteAllData';
import { deleteItems, saveItem, setFavorite } from '@/data/items/commands';
import { readLiveCatalog } from '@/data/items/liveCatalog';
import { readCatalog } from '@/data/items/reads';
import { archiveItems } from '@/data/items/standing';
import { deleteOutfit, logOutfit, moveOutfit } from '@/data/outfits/commands';
import { createTag, deleteTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { addDays } from '@/domain/day';
import { UserError } from '@/domain/errors';

import { itemInput } from '../../scripts/harness/items';
import { addItem, testStore, TODAY } from '../support/testStore';

test('after any commands, the live catalog is what a full read gives', async () => {
  const steps = fc.array(fc.tuple(fc.nat(1000), fc.nat(1000), fc.boolean()), {
    minLength: 30,
    maxLength: 40,
  });
  const property = fc.asyncProperty(steps, async (script) => {
    const { store, world } = await testStore();
    for (const [kind, pick, reads] of script) {
      const [items, tags] = [await store.read(readCatalog), await store.read(readTags)];
      const id = items[pick % items.length]?.id ?? 'none';
      const tagIds = tags.slice(pick % 2).map((tag) => tag.id);
      const date = addDays(TODAY, -1 - (pick % 3));
      // The clock also stands still and goes back, which reorders new items.
      world.now += (pick % 4) - 1;
      const add = () => addItem(store, { tagIds });
      const wear = () =>
        logOutfit(store, { date, note: '', itemIds: [id] }, pick % 2 ? 'add' : 'ask');
      const commands = [
        ...[add, add, add, wear, wear],
        () => saveItem(store, id, itemInput({ name: `${pick}`, tagIds }), null),
        () => setFavorite(store, [id], true),
        () => archiveItems(store, [id], 'sold'),
        () => deleteItems(store, [id]),
        () => createTag(store, `${pick}`),
        () => deleteTag(store, tagIds[0] ?? 'none'),
        () => moveOutfit(store, date, TODAY, 'replace'),
        () => (pick % 5 ? deleteOutfit(store, date) : deleteAllData(store)),
      ];
      await commands[kind % commands.length]!().catch((error: unknown) => {
        expect(error).toBeInstanceOf(UserError);
      });
      if (reads) expect(await store.read(readLiveCatalog)).toEqual(await store.read(readCatalog));
    }
  });
  await fc.assert(property, { numRuns: 40 });
});

test('an item that did not change stays the same object', async () => {
  const { store } = await testStore();
  const changedId = await addItem(store);
  await addItem(store);
  const [untouched] = await store.read(readLiveCatalog);
  await setFavorite(store, [changedId], true);
  const after = await store.read(readLiveCatalog);
  expect(after[0]).toBe(untouched);
  expect(after[1]?.favorite).toBe(true);
});
