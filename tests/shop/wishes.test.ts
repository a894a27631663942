import { saveItem } from '@/data/items/commands';
import { readCatalog, readItem } from '@/data/items/reads';
import { readPhotosToCutOut, storeCutOuts } from '@/data/recognition/cutOutPhotos';
import { addSamples, clearSamples } from '@/data/samples/commands';
import { addWish, decideWish, deleteWish, editWish } from '@/data/wishes/commands';
import { readDueWishes, readWish, readWishes } from '@/data/wishes/reads';
import { FREE_LIMITS, LimitError } from '@/domain/billing/limits';
import { InvalidInput } from '@/domain/errors';

import { anItem, itemInput } from '../../scripts/harness/items';
import { exportBytes, restoreBytes } from '../support/backups';
import { addItem, fakePhoto, testStore } from '../support/testStore';

const COAT = anItem({ name: 'Coat', category: 'outerwear', kind: 'parka', priceCents: 12_000 });

async function withCutOutWish() {
  const made = await testStore({ isPremium: false });
  const { store, database } = made;
  await addWish(store, 'coat', COAT, fakePhoto('coat'), 'wait');
  const [photoId = ''] = await readPhotosToCutOut(database, 1);
  await storeCutOuts(store, new Map([[photoId, fakePhoto('cut-out')]]));
  return made;
}

const textsOf = (
  { photos }: Awaited<ReturnType<typeof testStore>>,
  garment: { photoId: string; originalPhotoId: string | null } | null,
) =>
  [garment?.photoId, garment?.originalPhotoId].map((id) =>
    new TextDecoder().decode(photos.files.get(`${id}/full`)),
  );
const BOTH_PHOTOS = ['full of cut-out', 'full of coat'];

test('it is asked about from the 30th day on, until it is answered', async () => {
  const { store, database } = await withCutOutWish();
  expect(await readDueWishes(database, '2026-07-14')).toHaveLength(0);
  expect(await readDueWishes(database, '2026-07-15')).toHaveLength(1);
  const before = await decideWish(store, 'coat', 'pass');
  expect(await readDueWishes(database, '2027-01-01')).toHaveLength(0);
  await decideWish(store, 'coat', before);
  expect(await readDueWishes(database, '2027-01-01')).toMatchObject([{ passedOn: null }]);
});

test('buying it twice gives one item, with both of its photos', async () => {
  const made = await withCutOutWish();
  await Promise.all([1, 2].map(() => saveItem(made.store, 'coat', itemInput(), null)));
  expect(await readWishes(made.database)).toEqual([]);
  expect(await readCatalog(made.database)).toHaveLength(1);
  expect(textsOf(made, await readItem(made.database, 'coat'))).toEqual(BOTH_PHOTOS);
});

test('wishes count toward no limit, and one stays if there is no room to buy it', async () => {
  const { store, database } = await withCutOutWish();
  for (let count = 0; count < FREE_LIMITS.items; count++) await addItem(store);
  await addWish(store, 'another', COAT, fakePhoto());
  await expect(saveItem(store, 'coat', itemInput(), null)).rejects.toThrow(LimitError);
  expect(await readWishes(database)).toHaveLength(2);
});

test('a backup carries a wish and both of its photos to another device', async () => {
  const [from, to] = [await withCutOutWish(), await testStore()];
  await restoreBytes(to.store, await exportBytes(from.store));
  const wish = await readWish(to.database, 'coat');
  expect(wish).toMatchObject({
    name: 'Coat',
    kind: 'parka',
    priceCents: 12_000,
    askOn: '2026-07-15',
  });
  expect(textsOf(to, wish)).toEqual(BOTH_PHOTOS);
  await deleteWish(to.store, 'coat');
  expect(to.photos.files.size).toBe(0);
});

test('its fields keep an item’s rules', async () => {
  const { store, database } = await withCutOutWish();
  await expect(editWish(store, 'coat', { ...COAT, priceCents: -1 })).rejects.toThrow(InvalidInput);
  await editWish(store, 'coat', { ...COAT, category: 'top', name: ' Smock ' });
  expect(await readWish(database, 'coat')).toMatchObject({ kind: null, name: 'Smock' });
});

test('sample wishes leave with the samples, bought or not, and the user’s own stay', async () => {
  const { store, database, photos } = await withCutOutWish();
  await addSamples(store, 'EUR', async (key) => fakePhoto(key));
  const [, sample, ...others] = await readWishes(database);
  expect(others).toHaveLength(2);
  await saveItem(store, sample!.id, itemInput(), null);
  await clearSamples(store);
  expect(await readWishes(database)).toMatchObject([{ id: 'coat' }]);
  expect(await readCatalog(database)).toEqual([]);
  expect(photos.files.size).toBe(4);
});

test('a sample wish that the user has written on stays', async () => {
  const { store, database } = await testStore();
  await addSamples(store, 'EUR', async (key) => fakePhoto(key));
  const [sample] = await readWishes(database);
  await editWish(store, sample!.id, { ...sample!, notes: 'Ask for it in green' });
  await clearSamples(store);
  expect(await readWishes(database)).toMatchObject([{ notes: 'Ask for it in green' }]);
});
