import 'fake-indexeddb/auto';

import { resolveObjectURL } from 'node:buffer';

import { photoStore } from '@/device/photo/store.web';
import { knownPhotoUri, loadPhotoUri } from '@/device/photo/uri.web';

import { memoryPhotos } from '../../scripts/harness/memoryPhotos';
import { describePhotoStore } from './photoStoreSuite';

const persist = jest.fn(async () => true);
Object.defineProperty(globalThis, 'navigator', { value: { storage: { persist } } });
Object.defineProperty(globalThis, 'Image', { value: jest.fn() });

describePhotoStore('in memory', memoryPhotos());
describePhotoStore('in the browser', photoStore);

test('the browser is asked once to keep its storage', async () => {
  await photoStore.write('a', 'full', Uint8Array.of(1));
  await photoStore.write('a', 'thumb', Uint8Array.of(1));
  expect(persist).toHaveBeenCalledTimes(1);
});

test('every change is flushed, and files written at once share a flush', async () => {
  const transaction = jest.spyOn(IDBDatabase.prototype, 'transaction');
  const ids = ['x', 'y', 'z'];
  await Promise.all(ids.map((id) => photoStore.write(id, 'full', Uint8Array.of(1))));
  await photoStore.remove(ids);
  expect(transaction.mock.calls).toEqual(
    Array(2).fill(['files', 'readwrite', { durability: 'strict' }]),
  );
  transaction.mockRestore();
});

test('a removed photo can no longer be shown', async () => {
  await photoStore.write('b', 'thumb', Uint8Array.of(1));
  const uri = await loadPhotoUri('b', 'thumb');
  expect(resolveObjectURL(uri!)?.size).toBe(1);
  await photoStore.remove(['b']);
  expect(resolveObjectURL(uri!)).toBeUndefined();
  expect(await loadPhotoUri('b', 'thumb')).toBeNull();
});

test('scrolling past many photos keeps only those seen last', async () => {
  const uris = [];
  for (let index = 0; index < 1000; index += 1) {
    await photoStore.write(`p${index}`, 'thumb', Uint8Array.of(1));
    uris.push(await loadPhotoUri(`p${index}`, 'thumb'));
    knownPhotoUri('p0', 'thumb');
  }
  expect(uris.filter((uri) => resolveObjectURL(uri!))).toEqual([uris[0], ...uris.slice(-299)]);
});
