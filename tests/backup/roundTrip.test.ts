import { createHash } from 'node:crypto';

import { strFromU8, unzipSync, zipSync } from 'fflate';

import { exportBackup } from '@/data/backup/export';
import type { Manifest } from '@/data/backup/format';
import { Cancelled } from '@/data/backup/job';
import { checkBackup, restoreBackup } from '@/data/backup/restore';
import { BACKUP_TABLES } from '@/data/backup/tables';
import { deleteItems } from '@/data/items/commands';
import { readCatalog, readItem } from '@/data/items/reads';
import { countRows } from '@/data/sql';

import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, fileOf, nodeBackupTools, restoreBytes } from '../support/backups';
import { fillEveryTable } from '../support/everyTable';
import { portableState, storedState, tableNames } from '../support/storedState';
import { addItem, fakePhoto, NOW, testStore } from '../support/testStore';

async function filledStore() {
  const source = await testStore();
  return { ...source, ids: await fillEveryTable(source.store) };
}

test('a restore gives every row and photo back, and keeps nothing of the old wardrobe', async () => {
  const source = await filledStore();
  const target = await filledStore();
  await addItem(target.store, { name: 'Only here' });

  await restoreBytes(target.store, await exportBytes(source.store));

  expect(await portableState(target.database, target.photos)).toEqual(
    await portableState(source.database, source.photos),
  );
});

test('every column is either checked and restored, or known to stay on the device', async () => {
  const { database } = await filledStore();
  const rules: Record<string, object | undefined> = BACKUP_TABLES;
  const leftOut: string[] = [];
  for (const table of await tableNames(database)) {
    const rule = rules[table];
    if (rule === undefined) {
      leftOut.push(table);
      continue;
    }
    expect(await countRows(database, table)).toBeGreaterThan(0);
    const columns = await database.all<{ name: string }>(`PRAGMA table_info(${table})`);
    leftOut.push(...columns.filter(({ name }) => !(name in rule)).map(({ name }) => name));
  }
  expect(leftOut).toEqual(['device_state', 'photo_descriptors', 'photo_trash', 'guesses']);
});

test('another zip reader finds the documented files, matching the manifest', async () => {
  const { store, ids } = await filledStore();
  const { 'manifest.json': manifestFile, ...files } = unzipSync(await exportBytes(store));
  const manifest = JSON.parse(strFromU8(manifestFile!)) as Manifest;
  const shirt = await store.read((db) => readItem(db, ids.shirt));

  expect(manifest).toEqual({
    format: 'wardrobe-inventory-backup',
    schemaVersion: 2,
    exportedAt: NOW,
    files: Object.fromEntries(
      Object.entries(files).map(([name, bytes]) => [
        name,
        createHash('sha256').update(bytes).digest('hex'),
      ]),
    ),
  });
  expect(strFromU8(files[`photos/${shirt?.photoId}.jpg`]!)).toBe('full of shirt');
  expect(strFromU8(files[`thumbnails/${shirt?.photoId}.jpg`]!)).toBe('thumb of shirt');
  expect(await countRows(openNodeDatabase(files['wardrobe.db']), 'items')).toBe(3);
});

test('a backup holds no deleted row and nothing of the device', async () => {
  const { store } = await filledStore();
  await deleteItems(store, [await addItem(store, { name: 'Regretted purchase' })]);
  const bytes = await exportBytes(store);
  expect(bytes.includes('Regretted')).toBe(false);
  expect(bytes.includes('onboarded')).toBe(false);
});

test('the check says what the file holds', async () => {
  const { store } = await filledStore();
  expect(await checkBackup(nodeBackupTools, fileOf(await exportBytes(store)))).toMatchObject({
    exportedAt: NOW,
    contents: {
      items: 3,
      outfits: 2,
      tags: 2,
      collections: 2,
      waiting: 1,
      wishes: 1,
      dayPhotos: 1,
    },
    missingPhotos: 0,
  });
});

test('a restore keeps every item on the free plan', async () => {
  const source = await testStore();
  for (let count = 0; count < 35; count++) await addItem(source.store);
  const target = await testStore({ isPremium: false });
  await restoreBytes(target.store, await exportBytes(source.store));
  const ids = async ({ store }: typeof source) => (await store.read(readCatalog)).map((i) => i.id);
  expect(await ids(target)).toHaveLength(35);
  expect(await ids(target)).toEqual(await ids(source));
});

test('a missing photo stops neither the backup nor its restore', async () => {
  const source = await filledStore();
  const shirt = await source.store.read((db) => readItem(db, source.ids.shirt));
  await source.photos.remove([shirt!.photoId]);
  const report = await exportBackup(source.store, nodeBackupTools, async () => undefined);
  const backup = await checkBackup(nodeBackupTools, fileOf(await exportBytes(source.store)));
  const target = await testStore();
  await restoreBackup(target.store, backup);

  expect([report.missingPhotos, backup.missingPhotos]).toEqual([1, 1]);
  expect(await portableState(target.database, target.photos)).toEqual(
    await portableState(source.database, source.photos),
  );
});

test('a photo whose file is empty counts as missing', async () => {
  const { store, photos, ids } = await filledStore();
  const shirt = await store.read((db) => readItem(db, ids.shirt));
  await photos.write(shirt!.photoId, 'full', new Uint8Array());
  const backup = await checkBackup(nodeBackupTools, fileOf(await exportBytes(store)));
  expect(backup.missingPhotos).toBe(1);
});

test.each([
  ['compressed', '', {}],
  ['in a top folder', 'Garderobe – été/', {}],
  ['with backslashes', 'Backup\\', {}],
  ['under a very long path', `${'deep/'.repeat(80)}`, {}],
  [
    'with __MACOSX entries',
    'Backup/',
    {
      'Backup/.DS_Store': new Uint8Array(9),
      '__MACOSX/Backup/._manifest.json': new Uint8Array(9),
      '__MACOSX/Backup/._wardrobe.db': new Uint8Array(9),
    },
  ],
  ['with names that climb out of the folder', '', { '../../photos/x.jpg': new Uint8Array(9) }],
])('a backup zipped again %s restores', async (_, folder, extras) => {
  const source = await filledStore();
  const files = Object.entries(unzipSync(await exportBytes(source.store)));
  const moved = Object.fromEntries(files.map(([name, bytes]) => [folder + name, bytes]));
  const target = await testStore();
  await restoreBytes(target.store, zipSync({ ...extras, ...moved }));
  expect(await portableState(target.database, target.photos)).toEqual(
    await portableState(source.database, source.photos),
  );
});

describe('progress and Cancel', () => {
  function cancelAt(limit: number) {
    const controller = new AbortController();
    const onProgress = (share: number) => share >= limit && controller.abort();
    return { signal: controller.signal, onProgress };
  }

  test('progress rises to the end', async () => {
    const shares: number[] = [];
    await exportBytes((await filledStore()).store, { onProgress: (share) => shares.push(share) });
    expect(shares).toEqual(Array.from({ length: 10 }, (_, index) => (index + 1) / 10));
  });

  test('an export and a check stop', async () => {
    const { store } = await filledStore();
    await expect(exportBytes(store, cancelAt(0.5))).rejects.toThrow(Cancelled);
    const file = fileOf(await exportBytes(store));
    await expect(checkBackup(nodeBackupTools, file, cancelAt(0.5))).rejects.toThrow(Cancelled);
  });

  test.each([0.1, 0.5, 1])('a restore stopped at %d changes nothing', async (share) => {
    const bytes = await exportBytes((await filledStore()).store);
    const { store, database, photos } = await filledStore();
    const before = await storedState(database, photos);
    await expect(restoreBytes(store, bytes, cancelAt(share))).rejects.toThrow(Cancelled);
    expect(await storedState(database, photos)).toEqual(before);
  });
});

describe('field cases', () => {
  test('Fresh write: an export started right after a save has the item', async () => {
    const { store } = await testStore();
    const [, bytes] = await Promise.all([
      addItem(store, { name: 'Just added' }),
      exportBytes(store),
    ]);
    const target = await testStore();
    await restoreBytes(target.store, bytes);
    expect(await target.store.read(readCatalog)).toMatchObject([{ name: 'Just added' }]);
  });

  test('Empty backup: it restores, and empties the wardrobe', async () => {
    const { store, photos } = await filledStore();
    await restoreBytes(store, await exportBytes((await testStore()).store));
    expect(await store.read(readCatalog)).toEqual([]);
    expect(photos.files.size).toBe(0);
  });

  test('Zip signature: a photo holding zip’s own markers comes back byte for byte', async () => {
    const full = Buffer.from('full of PK\x07\x08 b PK\x03\x04 c PK\x01\x02 d PK\x05\x06'.repeat(9));
    const source = await testStore();
    await addItem(source.store, {}, { ...fakePhoto(), full });
    const target = await testStore();
    await restoreBytes(target.store, await exportBytes(source.store));
    const [item] = await target.store.read(readCatalog);
    expect(full.equals((await target.photos.read(item!.photoId, 'full'))!)).toBe(true);
  });

  test('Big restore: 5,000 photos complete, with a few in memory at a time', async () => {
    const count = 5000;
    const source = await testStore();
    await source.database.exec(`
      WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${count})
      INSERT INTO items (id, name, photo_id, category, brand, size, currency, earlier_wears,
                         favorite, created_at, updated_at)
      SELECT 'i' || i, '', 'p' || i, 'top', '', '', 'USD', 0, 0, i, i FROM n`);
    source.photos.read = async (id, variant) => Buffer.from(`${variant} of ${id}`);
    const file = fileOf(await exportBytes(source.store));

    const target = await testStore();
    let [held, mostHeld] = [0, 0];
    const counted = {
      size: file.size,
      read: (offset: number, length: number) => {
        mostHeld = Math.max(mostHeld, ++held);
        return file.read(offset, length);
      },
    };
    const backup = await checkBackup(nodeBackupTools, counted);
    [held, mostHeld] = [0, 0];
    const write = target.photos.write;
    target.photos.write = (...args) => write(...args).finally(() => held--);
    await restoreBackup(target.store, backup);

    expect(await countRows(target.database, 'items')).toBe(count);
    expect(target.photos.files.size).toBe(2 * count);
    expect(mostHeld).toBeLessThanOrEqual(16);
  });
});
