import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { photoStore } from '@/device/photo/store';

import { describePhotoStore } from './photoStoreSuite';

// The file system is the in-memory one that expo-file-system ships for tests.
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn() } }));

const mockFlushes: string[][] = [];
jest.mock('expo', () => ({
  ...jest.requireActual<object>('expo'),
  requireNativeModule: () => ({ flush: async (uris: string[]) => void mockFlushes.push(uris) }),
}));

describePhotoStore('on a phone', photoStore);

test('one native call flushes the new files that are still there, and their folders', async () => {
  const folder = new Directory(Paths.document, 'photos');
  for (const id of ['kept', 'gone']) await photoStore.write(id, 'full', Uint8Array.of(1));
  mockFlushes.length = 0;
  await photoStore.remove(['gone']);
  await photoStore.flush();
  await photoStore.flush();
  expect(mockFlushes).toEqual([
    [folder.uri],
    [new File(folder, 'kept.jpg').uri, folder.uri, Paths.document.uri],
  ]);
  await photoStore.remove(['kept']);
});

test('a file that cannot be deleted is reported, and the others still go', async () => {
  for (const id of ['stuck', 'free']) await photoStore.write(id, 'full', Uint8Array.of(1));
  jest.spyOn(File.prototype, 'delete').mockImplementationOnce(() => {
    throw new Error('busy');
  });
  await expect(photoStore.remove(['stuck', 'free'])).rejects.toThrow('busy');
  expect(await photoStore.list()).toEqual(['stuck']);
  await photoStore.remove(['stuck']);
});

test('a removed photo leaves the image cache', async () => {
  jest.mocked(Image.clearMemoryCache).mockClear();
  await photoStore.remove(['a']);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test('moved storage: every photo loads after the documents folder gets a new path', async () => {
  await photoStore.write('a', 'thumb', Uint8Array.of(4));
  const moved = new Directory('file:///mock/updated/');
  moved.create({ intermediates: true });
  await new Directory(Paths.document, 'photos').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  // The next launch loads the app's modules again, over the same disk.
  const fileSystem = jest.requireActual<object>('expo-file-system');
  jest.resetModules();
  jest.doMock('expo-file-system', () => fileSystem);
  const { knownPhotoUri } =
    jest.requireActual<typeof import('@/device/photo/uri')>('@/device/photo/uri');

  const uri = knownPhotoUri('a', 'thumb')!;
  expect(uri).toBe('file:///mock/updated/photos/a.thumb.jpg');
  expect([...(await new File(uri).bytes())]).toEqual([4]);
});
