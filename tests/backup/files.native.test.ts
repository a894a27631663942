import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { OutgoingFile } from '@/data/ports/files';
import {
  eraseExports,
  pickFile,
  saveToFolder,
  shareFile,
  sweepExports,
} from '@/device/files/files';
import { UNNAMED_FILE } from '@/domain/standInName';

// The file system is the in-memory one that expo-file-system ships for tests.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

const outgoing: OutgoingFile = {
  name: 'backup.zip',
  kind: 'backup',
  async writeTo(write) {
    await write(Uint8Array.of(1, 2));
    await write(Uint8Array.of(3));
  },
};
const failing: OutgoingFile = {
  ...outgoing,
  writeTo: (write) => write(Uint8Array.of(1)).then(() => Promise.reject(new Error('ENOSPC'))),
};
const sharedCopy = () => new File(Paths.cache, 'exports', 'backup.zip');

describe('picking', () => {
  async function offer() {
    const file = new File(Paths.cache, 'chosen.zip');
    await file.write(Uint8Array.of(0, 1, 2, 3, 4, 5));
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: file, canceled: false } as never);
    return { file, picked: (await pickFile('backup'))! };
  }

  test('reads that overlap each get their own bytes', async () => {
    const { picked } = await offer();
    const pieces = await Promise.all([picked.read(4, 9), picked.read(0, 2), picked.read(1, 3)]);
    expect(picked.size).toBe(6);
    expect(pieces.map((piece) => piece.join())).toEqual(['4,5', '0,1', '1,2,3']);
  });

  test.each([
    ['deletes the copy that iOS made', 'ios', false],
    ['keeps the user’s own document on Android', 'android', true],
  ] as const)('release %s', async (_, system, exists) => {
    jest.replaceProperty(Platform, 'OS', system);
    const { file, picked } = await offer();
    await picked.release();
    expect(file.exists).toBe(exists);
  });

  test.each([
    ['primary%3ADownload%2FMy%20closet.csv', 'My closet.csv'],
    ['msf%3A1000000123', UNNAMED_FILE],
  ])('Android’s document %s is called “%s”', async (id, name) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const result = { uri: `content://documents/document/${id}`, open: () => ({ size: 0 }) };
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result, canceled: false } as never);
    expect((await pickFile('spreadsheet'))?.name).toBe(name);
  });

  test('cancelling gives null', async () => {
    jest.spyOn(File, 'pickFileAsync').mockResolvedValue({ result: null, canceled: true } as never);
    expect(await pickFile('backup')).toBeNull();
  });
});

describe('sharing', () => {
  test('hands the whole file to the share sheet, and keeps it for an hour', async () => {
    sharedCopy().create({ intermediates: true, overwrite: true });
    await sharedCopy().write('a longer export from earlier today');

    expect(await shareFile(outgoing)).toBe('shared');

    expect(shareAsync).toHaveBeenCalledWith(sharedCopy().uri, {
      mimeType: 'application/zip',
      UTI: 'public.zip-archive',
    });
    expect([...(await sharedCopy().bytes())]).toEqual([1, 2, 3]);
    const madeAt = sharedCopy().lastModified!;
    const now = jest.spyOn(Date, 'now').mockReturnValue(madeAt + 59 * 60_000);
    await sweepExports();
    expect(sharedCopy().exists).toBe(true);
    now.mockReturnValue(madeAt + 61 * 60_000);
    await sweepExports();
    expect(sharedCopy().exists).toBe(false);
  });

  test('erasing takes a fresh copy too', async () => {
    await shareFile(outgoing);
    await eraseExports();
    await eraseExports();
    await sweepExports();
    expect(sharedCopy().exists).toBe(false);
  });

  test('a failed write shares nothing and leaves nothing', async () => {
    await expect(shareFile(failing)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
    expect(sharedCopy().exists).toBe(false);
  });
});

describe('saving to a folder', () => {
  function onAndroid() {
    const fileSystem = jest.requireActual<object>('expo-file-system');
    jest.resetModules();
    jest.doMock('expo-file-system', () => fileSystem);
    jest.doMock('react-native', () => ({ Platform: { OS: 'android' } }));
    return jest.requireActual<typeof import('@/device/files/files')>('@/device/files/files')
      .saveToFolder!;
  }

  test('is left to the share sheet on iOS', () => {
    expect(saveToFolder).toBeNull();
  });

  test('on Android, writes the whole file or none, and can be cancelled', async () => {
    const save = onAndroid();
    const folder = new Directory(Paths.document, 'Downloads');
    folder.create();
    const pick = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(folder);

    await expect(save(failing)).rejects.toThrow('ENOSPC');
    expect(folder.list()).toEqual([]);
    expect(await save(outgoing)).toBe(true);
    expect([...(await new File(folder, 'backup.zip').bytes())]).toEqual([1, 2, 3]);

    pick.mockRejectedValue(new Error('The file picker was cancelled by the user'));
    expect(await save(outgoing)).toBe(false);
  });
});
