import { readFileSync } from 'node:fs';

import { readCollections } from '@/data/collections/reads';
import { deleteItems, saveItem } from '@/data/items/commands';
import { readStoredPhoto } from '@/data/items/photos';
import { readCatalog } from '@/data/items/reads';
import { migrate, MIGRATIONS } from '@/data/migrations';
import { editOutfit, logOutfit } from '@/data/outfits/commands';
import { readOutfits } from '@/data/outfits/reads';
import { savePlans } from '@/data/plans/commands';
import { readPlans } from '@/data/plans/reads';
import { readSampleUse } from '@/data/samples/clear';
import { addSamples, clearSamples } from '@/data/samples/commands';
import { openSamplePhotos } from '@/data/samples/photos';
import { hasSamples, readSampleCounts } from '@/data/samples/reads';
import { insertRows, type Row } from '@/data/sql';
import { openStore, type Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { readTags } from '@/data/tags/reads';
import { LimitError } from '@/domain/billing/limits';
import { addDays } from '@/domain/day';
import { absencesIn } from '@/domain/item/availability';
import { isActive, newSince, unwornState } from '@/domain/item/item';

import { readCatalog as readMessages } from '../../scripts/catalogs';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

const YESTERDAY = addDays(TODAY, -1);
const freeStore = () => testStore({ isPremium: false });
const trySamples = (store: Store, currency = 'USD') =>
  addSamples(store, currency, async (key) => fakePhoto(key));
const tagNames = async (store: Store) => (await store.read(readTags)).map(({ name }) => name);

test('the samples fit the free plan, give every screen something to show and leave today open', async () => {
  const { store } = await freeStore();
  await trySamples(store);

  expect(await store.read(readSampleCounts)).toEqual({ items: 27, tags: 3 });
  const items = await store.read(readCatalog);
  const since = newSince({ day: TODAY, timeZone: 'UTC' });
  const unworn = (state: string) => items.filter((item) => unwornState(item, since) === state);
  expect(unworn('new')).toHaveLength(1);
  expect(unworn('never-worn')).toHaveLength(3);
  const neglected = items
    .filter(isActive)
    .filter(({ lastWorn }) => lastWorn && lastWorn < addDays(TODAY, -90));
  expect(neglected).toHaveLength(2);
  const outfits = await store.read(readOutfits);
  expect(outfits.length).toBeGreaterThan(330);
  expect(outfits.at(-1)?.date).toBe(YESTERDAY);
  expect(await store.read(readCollections)).toHaveLength(4);
  expect(await store.read(readPlans)).toHaveLength(2);
  expect(outfits.filter(({ changes }) => changes)).toHaveLength(1);
  expect(absencesIn(items)).toEqual(['wash', 'lent', 'stored', 'to-donate', 'to-sell']);
  expect(items.flatMap(({ sale }) => sale?.cents ?? [])).toEqual([4500, 8500]);
});

test('they come cut out, and are worn only while they are owned', async () => {
  const { store, photos } = await freeStore();
  await addSamples(store, 'USD', openSamplePhotos(readFileSync('assets/samples.zip')));
  const outfits = await store.read(readOutfits);
  for (const item of await store.read(readCatalog)) {
    expect(item.originalPhotoId).not.toBeNull();
    const days = outfits.filter(({ itemIds }) => itemIds.includes(item.id)).map(({ date }) => date);
    expect(
      days.filter((day) => day < item.purchaseDate! || day >= (item.archivedOn ?? TODAY)),
    ).toEqual([]);
  }
  await clearSamples(store, 'keep-used');
  expect(photos.files.size).toBe(0);
});

test('prices are of a believable size in the currency of new items', async () => {
  const { store } = await freeStore();
  await trySamples(store, 'JPY');
  const coat = (await store.read(readCatalog)).find(({ name }) => name === 'Trench coat');
  expect(coat).toMatchObject({ currency: 'JPY', priceCents: 26_000_00 });
});

test('a double tap adds them once, and clearing leaves no row or file', async () => {
  const { store, photos } = await freeStore();
  await Promise.all([trySamples(store), trySamples(store)]);
  expect(photos.files.size).toBe(60);

  await clearSamples(store);
  for (const read of [readCatalog, readOutfits, readTags, readCollections, readPlans]) {
    expect(await store.read<unknown[]>(read)).toEqual([]);
  }
  expect(photos.files.size).toBe(0);
});

test('they fit around the items, tags and outfits that the user has', async () => {
  const { store, photos } = await freeStore();
  for (const name of ['Work', 'a', 'b', 'c']) await createTag(store, name);
  const own = await Promise.all(Array.from({ length: 20 }, () => addItem(store)));
  const outfit = { date: YESTERDAY, note: 'Mine', itemIds: own.slice(0, 1) };
  await logOutfit(store, outfit, 'ask');
  const plan = { ...outfit, date: addDays(TODAY, 2) };
  await savePlans(store, [plan]);

  await trySamples(store);
  expect(await store.read(readSampleCounts)).toEqual({ items: 10, tags: 1 });
  expect(photos.files.size).toBe(66);

  await clearSamples(store);
  expect(await store.read(readOutfits)).toEqual([outfit]);
  expect(await store.read(readPlans)).toEqual([plan]);
  expect(await tagNames(store)).toEqual(['a', 'b', 'c', 'Work']);
});

test('a full free wardrobe gets none', async () => {
  const { store } = await freeStore();
  await Promise.all(Array.from({ length: 30 }, () => addItem(store)));
  await expect(trySamples(store)).rejects.toThrow(LimitError);
  expect(await tagNames(store)).toEqual([]);
});

test('clearing keeps the user’s item in a mixed outfit, and the sample tag on it', async () => {
  const { store } = await freeStore();
  await trySamples(store);
  const tagIds = (await store.read(readTags)).filter((t) => t.name === 'work').map((t) => t.id);
  const own = await addItem(store, { tagIds });
  await logOutfit(store, { date: YESTERDAY, note: '', itemIds: [own] }, 'add');
  expect(await store.read(readSampleCounts)).toEqual({ items: 27, tags: 2 });

  await clearSamples(store);
  expect(await store.read(readCatalog)).toMatchObject([{ id: own, tagIds, wearCount: 1 }]);
  expect(await store.read(readOutfits)).toEqual([{ date: YESTERDAY, note: '', itemIds: [own] }]);
  expect(await tagNames(store)).toEqual(['work']);
});

async function withJeans() {
  const { store, database } = await testStore();
  await trySamples(store);
  const jeans = (await store.read(readCatalog)).find(({ kind }) => kind === 'jeans');
  expect(jeans!.earlierWears).toBeGreaterThan(0);
  return { store, database, jeans: jeans! };
}

test('untouched samples hold none of the user’s work', async () => {
  const { store } = await withJeans();
  expect(await store.read(readSampleUse)).toEqual({
    ...{ isUnmarked: false, items: [], collections: [] },
    ...{ days: 0, notes: 0, mixedDays: 0 },
  });
});

test('a sample whose photo was turned is still a sample', async () => {
  const { store, jeans } = await withJeans();
  await saveItem(store, jeans.id, jeans, await readStoredPhoto(store, jeans.photoId));
  expect((await store.read(readSampleUse)).items).toMatchObject([{ id: jeans.id }]);
  await clearSamples(store);
  expect(await store.read(readCatalog)).toEqual([]);
});

test('a sample given the user’s photo stays, and loses every made-up wear and look', async () => {
  const { store, jeans } = await withJeans();
  await saveItem(store, jeans.id, jeans, fakePhoto());
  await clearSamples(store);
  expect(await store.read(readCatalog)).toMatchObject([{ id: jeans.id, wearCount: 0 }]);
  expect(await store.read(readCollections)).toEqual([]);
  expect(await store.read(hasSamples)).toBe(false);
});

test('a used sample can be kept, with only the wears that the user logged', async () => {
  const { store, jeans } = await withJeans();
  await logOutfit(store, { date: TODAY, note: 'Mine', itemIds: [jeans.id] }, 'ask');
  expect(await store.read(readSampleUse)).toMatchObject({ items: [{ id: jeans.id }], days: 1 });
  await clearSamples(store, 'keep-used');
  expect(await store.read(readCatalog)).toMatchObject([{ isSample: false, wearCount: 1 }]);
  expect(await store.read(readOutfits)).toEqual([
    { date: TODAY, note: 'Mine', itemIds: [jeans.id] },
  ]);
});

test('editing a made-up day makes only the change the user’s own', async () => {
  const { store } = await withJeans();
  const own = await addItem(store);
  const [first, second] = (await store.read(readOutfits)).filter(({ note }) => note !== '');
  await editOutfit(store, { ...first!, itemIds: [...first!.itemIds, own] });
  await editOutfit(store, { ...second!, note: 'Mine' });
  expect(await store.read(readSampleUse)).toMatchObject({ items: [], days: 0, notes: 1 });
  await clearSamples(store);
  expect(await store.read(readOutfits)).toEqual([{ date: first!.date, note: '', itemIds: [own] }]);
});

describe('samples stored by format 1', () => {
  /** The jeans were turned, which that format took for the user's own photo. */
  async function upgraded() {
    const { store, database, jeans } = await withJeans();
    const own = await addItem(store);
    await logOutfit(store, { date: addDays(TODAY, -2), note: '', itemIds: [own] }, 'add');
    await database.run('UPDATE items SET is_sample = 0 WHERE id = ?', [jeans.id]);
    await database.run("UPDATE items SET photo_fingerprint = 'sample-' || id WHERE id <> ?", [own]);
    const old = openNodeDatabase();
    await migrate(old, MIGRATIONS.slice(0, 1));
    for (const table of ['items', 'outfits', 'outfit_items']) {
      const columns = await old.all<{ name: string }>(
        `SELECT name FROM pragma_table_info('${table}')`,
      );
      const names = columns.map(({ name }) => name).join();
      await insertRows(old, table, await database.all<Row>(`SELECT ${names} FROM ${table}`));
    }
    return { store: await openStore({ ...store, database: old }), own };
  }

  test('are reported as unmarked, and a turned one goes with the rest', async () => {
    const { store, own } = await upgraded();
    expect(await store.read(readSampleUse)).toMatchObject({ isUnmarked: true, mixedDays: 1 });
    await clearSamples(store);
    expect(await store.read(readCatalog)).toMatchObject([{ id: own }]);
    expect(await store.read(readOutfits)).toMatchObject([{ note: '', itemIds: [own] }]);
  });

  test('can take the days that they share with the user’s clothes', async () => {
    const { store, own } = await upgraded();
    await clearSamples(store, 'with-days');
    expect(await store.read(readCatalog)).toMatchObject([{ id: own, wearCount: 0 }]);
  });
});

test('samples that were deleted one by one come back with one trip', async () => {
  const { store } = await freeStore();
  await trySamples(store);
  await deleteItems(
    store,
    (await store.read(readCatalog)).map(({ id }) => id),
  );
  await trySamples(store);
  expect(await store.read(readCollections)).toHaveLength(4);
});

test('each of their texts is in the message catalog', async () => {
  const { store } = await freeStore();
  const german = await readMessages('de');
  const missing: string[] = [];
  await addSamples(
    store,
    'EUR',
    async (key) => fakePhoto(key),
    (text) => {
      if (text && !german[text]) missing.push(text);
      return german[text] ?? text;
    },
  );
  expect(missing).toEqual([]);
  expect((await store.read(readCatalog)).map(({ name }) => name)).toContain('Trenchcoat');
});
