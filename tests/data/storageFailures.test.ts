import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';

import { deleteAllData } from '@/data/deleteAllData';
import { deleteItems } from '@/data/items/commands';
import { readCatalog } from '@/data/items/reads';
import { logOutfit } from '@/data/outfits/commands';
import { scalar } from '@/data/sql';
import { isDamage } from '@/data/storageError';
import { openStore } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { addDays } from '@/domain/day';
import { describeFailure } from '@/text/failures';

import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, restoreBytes } from '../support/backups';
import { fillEveryTable } from '../support/everyTable';
import { failureOf } from '../support/failures';
import { storedState } from '../support/storedState';
import { addItem, fakePhoto, testStore, TODAY } from '../support/testStore';

let folder: string;
let path: string;
beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'wardrobe-'));
  path = join(folder, 'wardrobe.db');
});
afterEach(() => rmSync(folder, { recursive: true }));

async function openOnDisk({ store, photos }: Awaited<ReturnType<typeof testStore>>) {
  const database = openNodeDatabase(path);
  return { database, store: await openStore({ ...store, photos, database }) };
}

test('Leftovers: "Delete all data" leaves no file and nothing readable in the database', async () => {
  const world = await testStore();
  await fillEveryTable(world.store, (label) => fakePhoto(`secret ${label}`));
  const ids: string[] = [];
  for (let n = 0; n < 300; n++) {
    ids.push(await addItem(world.store, { name: `secret ${'x'.repeat(n % 50)}` }));
    const outfit = { date: addDays(TODAY, -n), note: 'secret '.repeat(n % 28), itemIds: [ids[n]!] };
    await logOutfit(world.store, outfit, 'replace');
  }
  const { store, database } = await openOnDisk(world);
  await restoreBytes(store, await exportBytes(world.store));
  await deleteItems(store, ids.slice(50, 150));
  await world.photos.write('left-by-a-damaged-database', 'full', new Uint8Array(1));
  expect(readFileSync(path).includes('secret')).toBe(true);

  await deleteAllData(store);

  const traces = /secret|Linen|Lisbon|Wool|JPY|2026-|[\da-f]{8}-[\da-f]{4}-/;
  expect(traces.exec(readFileSync(path, 'latin1'))?.[0]).toBeUndefined();
  expect(readdirSync(folder)).toEqual(['wardrobe.db']);
  expect(world.photos.files.size).toBe(0);
  await database.close();
});

test('"Delete all data" says when photos are left, and a second try removes them', async () => {
  const { store, photos } = await testStore();
  await fillEveryTable(store);
  jest.spyOn(photos, 'remove').mockRejectedValueOnce(new Error('busy'));
  expect(await failureOf(deleteAllData(store))).toMatch('some photos could not be erased');
  expect(photos.files.size).toBe(10);
  await deleteAllData(store);
  expect(photos.files.size).toBe(0);
});

test('a commit is flushed with its folder, and past the drive’s cache', async () => {
  const { database } = await openOnDisk(await testStore());
  const settings = ['journal_mode', 'synchronous', 'fullfsync'];
  const values = await Promise.all(settings.map((name) => scalar(database, `PRAGMA ${name}`)));
  expect(values).toEqual(['delete', 3, 1]);
  await database.close();
});

test('the reserve grows with the wardrobe, and holds the journal of deleting it all', async () => {
  const { store: ports, photos } = await testStore();
  const database = openNodeDatabase(path);
  const hold = jest.fn<Promise<void>, [number]>();
  const store = await openStore({
    ...ports,
    photos,
    database,
    reserve: { hold, release: jest.fn() },
  });
  await store.write((tx) =>
    tx.run(`WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 5000)
            INSERT INTO photo_descriptors SELECT 'p' || i, 'model', randomblob(1500) FROM n`),
  );
  let journalBytes = 0;
  const { exec } = database;
  database.exec = (sql) => {
    if (sql === 'COMMIT') journalBytes ||= statSync(`${path}-journal`).size;
    return exec(sql);
  };
  await deleteAllData(store);
  expect(journalBytes).toBeGreaterThan(hold.mock.calls[0]![0]);
  expect(2 * journalBytes).toBeLessThan(hold.mock.calls[1]![0]);
  await database.close();
});

test('on a full disk a save says so, writes nothing, and works once there is room', async () => {
  const { store, database, photos } = await testStore();
  await database.exec('PRAGMA max_page_count = 1');
  let before;
  const fill = async (): Promise<void> => {
    before = await storedState(database, photos);
    await addItem(store);
    return fill();
  };
  expect(await failureOf(fill())).toMatch('Storage is full, so nothing was saved.');
  expect(await storedState(database, photos)).toEqual(before);

  await database.exec('PRAGMA max_page_count = 10000');
  const id = await addItem(store);
  expect((await store.read(readCatalog))[0]?.id).toBe(id);
});

describe('a database that cannot be used', () => {
  async function spoiled(spoil: (file: Buffer) => unknown) {
    const world = await testStore();
    await fillEveryTable(world.store);
    const file = Buffer.from(await world.database.serialize());
    spoil(file);
    writeFileSync(path, file);
    const expectUntouched = () => {
      expect(readFileSync(path).equals(file)).toBe(true);
      expect(world.photos.files.size).toBe(10);
    };
    return { world, expectUntouched };
  }

  test.each([
    ['a broken header', (file: Buffer) => file.fill(7, 0, 100), /not a database/],
    ['a broken schema', (file: Buffer) => file.fill(7, 100, 4096), /malformed/],
    ['a newer version', (file: Buffer) => file.writeUInt32BE(99, 60), /newer version/],
  ])('with %s does not open, and loses nothing', async (_, spoil, message) => {
    const { world, expectUntouched } = await spoiled(spoil);
    const error = await openOnDisk(world).catch((thrown: unknown) => thrown);
    expect(describeFailure(error)).toMatch(message);
    expectUntouched();
  });

  test('reports damage that a read finds later, and is written to no more', async () => {
    const { world, expectUntouched } = await spoiled((file) => file.fill(7, 4096, 8192));
    const { store } = await openOnDisk(world);
    const listener = jest.fn();
    store.onDamage(listener);
    expect(isDamage(await store.read(readCatalog).catch((error: unknown) => error))).toBe(true);
    expect(listener).toHaveBeenCalledTimes(1);
    expect(await createTag(store, 'Wool').catch(isDamage)).toBe(true);
    expectUntouched();
  });

  test('is not inferred from a mistyped query', async () => {
    const { store } = await testStore();
    const listener = jest.fn();
    store.onDamage(listener);
    for (const sql of ['SELECT * FROM itemz', 'SELECT nome FROM items', 'SELEKT 1']) {
      expect(await store.read((db) => db.all(sql)).catch(isDamage)).toBe(false);
      expect(await store.write((tx) => tx.exec(sql)).catch(isDamage)).toBe(false);
    }
    expect(listener).not.toHaveBeenCalled();
    await expect(createTag(store, 'Wool')).resolves.toEqual(expect.any(String));
  });

  test('is recognized by a table that has dropped out of it', async () => {
    const world = await testStore();
    const raw = new BetterSqlite(Buffer.from(await world.database.serialize())).unsafeMode();
    raw.exec("PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE name = 'kept_items'");
    writeFileSync(path, raw.serialize());
    const { store } = await openOnDisk(world);
    expect(await store.read((db) => db.all('SELECT * FROM kept_items')).catch(isDamage)).toBe(true);
  });

  test('is not inferred from the user’s own words', async () => {
    const { store } = await testStore();
    await createTag(store, 'not a database');
    expect(await failureOf(createTag(store, 'not a database'))).toMatch('already have');
    await expect(createTag(store, 'Wool')).resolves.toEqual(expect.any(String));
  });
});
