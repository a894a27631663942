import { readCatalog } from '@/data/items/reads';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { changeWaiting, storeGuesses, type WaitingChanges } from '@/data/waiting/commands';
import { readWaiting } from '@/data/waiting/reads';
import { saveWaiting } from '@/data/waiting/save';
import type { Guess } from '@/domain/recognition/guess';
import { itemName } from '@/text/itemName';

import { fakePhoto, testStore } from '../support/testStore';

const GUESS: Guess = {
  category: { choices: ['top'], sure: true },
  color: { choices: ['blue'], sure: true },
  kind: { choices: ['tank top'], sure: true },
  pattern: { choices: ['striped'], sure: true },
};

test.each<[string, Partial<Guess>, WaitingChanges]>([
  ['Blue striped tank top', {}, {}],
  ['Blue striped top', { kind: { choices: ['polo'], sure: false } }, {}],
  ['Blue tank top', { pattern: { choices: ['floral'], sure: false } }, {}],
  [
    'Blue striped dress',
    { category: { choices: ['dress'], sure: true }, kind: { choices: ['dress'], sure: true } },
    {},
  ],
  ['Blue striped bottom', {}, { category: 'bottom' }],
  ['Blue top', {}, { kind: null, pattern: null }],
  ['Blue floral blouse', {}, { kind: 'blouse', pattern: 'floral' }],
])('Save all gives “%s”', async (name, guessed, changes) => {
  const { store } = await testStore();
  await addWaitingPhotos(store, [{ fileName: 'a.jpg', photo: fakePhoto() }], 'USD');
  const [entry] = await store.read(readWaiting);
  // What the user said holds even if the guess comes after it.
  await changeWaiting(store, [entry!.id], changes);
  const recognition = { guess: { ...GUESS, ...guessed }, descriptor: Int8Array.of(1) };
  await storeGuesses(store, new Map([[entry!.photoId!, recognition]]));
  await saveWaiting(store);
  expect((await store.read(readCatalog)).map(itemName)).toEqual([name]);
});
