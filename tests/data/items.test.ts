import { deleteItems, saveItem } from '@/data/items/commands';
import { readCatalog, readItem, readTypedValues } from '@/data/items/reads';
import { archiveItems, returnToWardrobe } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import { createTag, deleteTag } from '@/data/tags/commands';
import type { ItemInput } from '@/domain/item/input';

import { itemInput } from '../../scripts/harness/items';
import { failureOf, refusedFields } from '../support/failures';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

test('an item comes back as it was saved, trimmed, with its wears', async () => {
  const { store } = await testStore();
  const tagId = await createTag(store, 'summer');
  const fields = {
    name: '"Linen" 100% \\ 👕',
    color: 'blue',
    size: '10',
    priceCents: 0,
    purchaseDate: '2020-10-07',
    earlierWears: 4,
    favorite: true,
    tagIds: [tagId],
  } satisfies Partial<ItemInput>;
  const id = await addItem(store, { ...fields, brand: ' Harbor ' });
  await logOutfit(store, { date: TODAY, note: '', itemIds: [id] }, 'ask');
  expect(await store.read(readCatalog)).toMatchObject([
    { ...fields, id, brand: 'Harbor', loggedWears: 1, wearCount: 5, lastWorn: TODAY },
  ]);
});

test.each<[Partial<ItemInput>, string, string]>([
  [{ category: null }, 'category', 'Choose a category'],
  [{ name: 'x'.repeat(61) }, 'name', 'at most 60'],
  [{ brand: 'x'.repeat(41) }, 'brand', 'at most 40'],
  [{ size: 'x'.repeat(11) }, 'size', 'at most 10'],
  [{ priceCents: -1 }, 'priceCents', 'between 0 and 1,000,000'],
  [{ priceCents: 100_000_001 }, 'priceCents', 'between 0 and 1,000,000'],
  [{ purchaseDate: '2026-06-16' }, 'purchaseDate', 'future'],
  [{ purchaseDate: '2026-02-30' }, 'purchaseDate', 'not a date'],
  [{ earlierWears: 1.5 }, 'earlierWears', 'Earlier wears must be a whole number from 0 to 99,999.'],
  [{ notes: 'x'.repeat(1001) }, 'notes', '“Notes” can have at most 1,000 characters.'],
  [{ moreColors: ['red', 'blue', 'pink'] }, 'moreColors', 'at most 2 choices'],
  [{ kind: `own:${'x'.repeat(99)}` }, 'kind', 'A kind can have at most'],
  [{ currency: 'dollars' }, 'currency', 'three-letter code'],
])('%j is refused and leaves nothing behind', async (fields, field, message) => {
  const { store, photos } = await testStore();
  expect(await refusedFields(addItem(store, fields))).toEqual({
    [field]: expect.stringContaining(message),
  });
  expect(await store.read(readCatalog)).toEqual([]);
  expect(photos.files.size).toBe(0);
});

test('a photo is required', async () => {
  const { store } = await testStore();
  expect(await failureOf(saveItem(store, 'a', itemInput(), null))).toMatch('Add a photo');
});

test('length limits count characters', async () => {
  const { store } = await testStore();
  await addItem(store, { size: '👕'.repeat(10) });
  expect(await store.read((db) => readTypedValues(db, 'size'))).toEqual(['👕'.repeat(10)]);
});

test('double tap: saving twice gives one item and one photo', async () => {
  const { store, photos } = await testStore();
  const save = () => saveItem(store, 'same', itemInput(), fakePhoto());
  await Promise.all([save(), save()]);
  expect(await store.read(readCatalog)).toHaveLength(1);
  expect(photos.files.size).toBe(2);
});

test('leftovers: replacing a photo and deleting an item leave no file', async () => {
  const { store, photos } = await testStore();
  const id = await addItem(store, {}, fakePhoto('old'));
  await saveItem(store, id, itemInput(), fakePhoto('new'));
  expect([...photos.files.values()]).toEqual([fakePhoto('new').full, fakePhoto('new').thumb]);
  await saveItem(store, id, itemInput({ name: 'Renamed' }), null);
  expect(photos.files.size).toBe(2);
  await deleteItems(store, [id]);
  expect(photos.files.size).toBe(0);
});

test('archiving records the reason and the day, and can be undone', async () => {
  const { store } = await testStore();
  const id = await addItem(store);
  const read = () => store.read((db) => readItem(db, id));
  await archiveItems(store, [id], 'sold');
  expect(await read()).toMatchObject({
    status: 'archived',
    archiveReason: 'sold',
    archivedOn: TODAY,
  });
  await returnToWardrobe(store, [id]);
  expect(await read()).toMatchObject({ status: 'active', archiveReason: null, archivedOn: null });
});

test('deleting an item removes it from outfits, and an outfit left empty', async () => {
  const { store } = await testStore();
  const [gone, kept] = [await addItem(store), await addItem(store)];
  await logOutfit(store, { date: '2026-06-14', note: '', itemIds: [gone] }, 'ask');
  await logOutfit(store, { date: TODAY, note: '', itemIds: [gone, kept] }, 'ask');
  await deleteItems(store, [gone]);
  expect(await store.read(readOutfits)).toEqual([{ date: TODAY, note: '', itemIds: [kept] }]);
});

test('a tag deleted while the form was open is left out', async () => {
  const { store } = await testStore();
  const tagId = await createTag(store, 'work');
  await deleteTag(store, tagId);
  await addItem(store, { tagIds: [tagId] });
  expect(await store.read(readCatalog)).toMatchObject([{ tagIds: [] }]);
});

test('an item bought "tomorrow" before travel west stays editable', async () => {
  const { store, world } = await testStore({ timeZone: 'Pacific/Auckland' });
  const id = await addItem(store, { purchaseDate: '2026-06-16' });
  world.timeZone = 'America/Los_Angeles';
  await saveItem(store, id, itemInput({ name: 'Coat', purchaseDate: '2026-06-16' }), null);
  expect(await store.read(readCatalog)).toMatchObject([{ name: 'Coat' }]);
});

test('a full disk saves nothing and says so', async () => {
  const { store, database, photos } = await testStore();
  await database.exec('PRAGMA max_page_count = 1');
  let saved = 0;
  const fill = async () => {
    for (; saved < 500; saved++) await addItem(store, { name: 'x'.repeat(60) });
  };
  expect(await failureOf(fill())).toMatch('Storage is full');
  expect(await store.read(readCatalog)).toHaveLength(saved);
  expect(photos.files.size).toBe(saved * 2);
});
