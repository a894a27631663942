import { Paths } from 'expo-file-system';

import { deleteOtherDatabases, openDatabase, replaceDatabase } from '@/device/database/database';
import { flushToDisk } from '@/device/files/flush.native';

/** Each database file with its number of open connections. */
const mockFiles = new Map<string, number>();

// expo-sqlite does not run under jest. On a phone it deletes only a closed database that exists.
jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync(name: string) {
    const count = (change: number) => mockFiles.set(name, (mockFiles.get(name) ?? 0) + change);
    count(1);
    return { closeAsync: async () => void count(-1) };
  },
  async deleteDatabaseAsync(name: string) {
    if (mockFiles.get(name) !== 0) throw new Error(`Unable to delete ${name}`);
    mockFiles.delete(name);
  },
}));

jest.mock('@/device/files/flush.native', () => ({ flushToDisk: jest.fn() }));

async function nameInUse(): Promise<string | undefined> {
  const database = await openDatabase();
  const [name] = [...mockFiles].find(([, connections]) => connections > 0) ?? [];
  await database.close();
  return name;
}

test('a database is replaced only by a finished one, and kept until all data is deleted', async () => {
  expect(await nameInUse()).toBe('wardrobe.db');

  await expect(replaceDatabase(() => Promise.reject(new Error('full')))).rejects.toThrow('full');
  expect(await nameInUse()).toBe('wardrobe.db');

  await replaceDatabase(async () => undefined);
  await replaceDatabase(async () => undefined);
  expect(await nameInUse()).toBe('wardrobe-3.db');
  expect([...mockFiles.keys()]).toEqual(['wardrobe.db', 'wardrobe-2.db', 'wardrobe-3.db']);

  const flushed = jest.mocked(flushToDisk).mock.lastCall?.[0].map(({ uri }) => uri);
  expect(flushed).toEqual([`${Paths.document.uri}set-aside-2`, Paths.document.uri]);

  await expect(replaceDatabase(() => Promise.reject(new Error('full')))).rejects.toThrow('full');
  await deleteOtherDatabases();
  await deleteOtherDatabases();
  expect([...mockFiles.keys()]).toEqual(['wardrobe-3.db']);
  expect(await nameInUse()).toBe('wardrobe-3.db');
});
