import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import BetterSqlite from 'better-sqlite3';
import fc from 'fast-check';

import { checkBackup } from '@/data/backup/restore';
import { BACKUP_TABLE_NAMES } from '@/data/backup/tables';
import { deleteItems } from '@/data/items/commands';
import { readLiveCatalog } from '@/data/items/liveCatalog';
import { migrate, NewerSchemaError } from '@/data/migrations';
import { keepSalvage } from '@/data/salvage/keepSalvage';
import { openPages } from '@/data/salvage/pages';
import { salvage, type Salvage } from '@/data/salvage/salvage';
import { countRows, scalar } from '@/data/sql';
import { openStore } from '@/data/store';

import { memoryPhotos } from '../../scripts/harness/memoryPhotos';
import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, fileOf, nodeBackupTools } from '../support/backups';
import {
  fillManyPages,
  PAGE_BYTES,
  pagesOf,
  withZeroedPages,
  type FilePage,
} from '../support/damage';
import { portableState } from '../support/storedState';
import { testStore } from '../support/testStore';

let world: Awaited<ReturnType<typeof testStore>>;
let itemIds: string[];
let sound: Uint8Array;
let pages: FilePage[];
let whole: Salvage;

beforeAll(async () => {
  world = await testStore();
  itemIds = await fillManyPages(world.store);
  await deleteItems(world.store, itemIds.splice(40, 30));
  sound = await world.database.serialize();
  pages = pagesOf(sound);
  whole = await salvage(nodeBackupTools, sound);
});

const pagesNamed = (name: string, kind?: FilePage['pagetype']) =>
  pages.filter((page) => page.name === name && (!kind || page.pagetype === kind));
const without = (lost: FilePage[]) => salvage(nodeBackupTools, withZeroedPages(sound, lost));
const rowsOf = ({ tables }: Salvage, table: string) =>
  (tables.get(table) ?? []).map((row) => JSON.stringify(row)).sort();
const allRows = (found: Salvage) => BACKUP_TABLE_NAMES.map((table) => rowsOf(found, table));

async function kept(found: Salvage, photos = memoryPhotos(new Map(world.photos.files))) {
  const database = openNodeDatabase();
  const store = await openStore({ ...world.store, database, photos });
  await keepSalvage(store, found, 'USD');
  return { store, database, photos };
}

test('a sound file gives every row as SQLite does, and none that was deleted', async () => {
  const { database, photos } = await kept(whole);
  expect(whole.losses).toEqual([]);
  expect(await portableState(database, photos)).toEqual(
    await portableState(world.database, world.photos),
  );
});

test('the page reader agrees with SQLite on any text and whole number, overflow included', () => {
  const text = fc
    .tuple(fc.string({ unit: 'grapheme' }), fc.nat(900))
    .map(([s, n]) => `.${s}`.repeat(n));
  const value = fc.oneof(
    fc.maxSafeInteger(),
    fc.integer({ min: -300, max: 300 }),
    fc.constant(null),
    text,
  );
  fc.assert(
    fc.property(
      fc.array(value, { maxLength: 40 }),
      fc.constantFrom('', 'WITHOUT ROWID'),
      (values, kind) => {
        const db = new BetterSqlite();
        db.exec(`CREATE TABLE t (n INT PRIMARY KEY, v) ${kind}`);
        const insert = db.prepare('INSERT INTO t VALUES (?, ?)');
        values.forEach((v, n) => insert.run(n, typeof v === 'number' ? BigInt(v) : v));
        const { records, isWhole } = openPages(db.serialize()).readTree(2);
        const read = records
          .map((record) => record.values)
          .sort(([a], [b]) => Number(a) - Number(b));
        expect([isWhole, read]).toEqual([true, values.map((v, n) => [n, v])]);
      },
    ),
    { numRuns: 60 },
  );
});

describe('nothing is lost with', () => {
  async function expectWhole(found: Promise<Salvage>) {
    expect((await found).losses).toEqual([]);
    expect(allRows(await found)).toEqual(allRows(whole));
  }

  test('the descriptors, the trash and every index gone', async () => {
    const derived = ({ name }: FilePage) =>
      ![...BACKUP_TABLE_NAMES, 'sqlite_schema'].includes(name);
    await expectWhole(without(pages.filter(derived)));
  });

  test('the header and the schema gone', () => expectWhole(without(pagesNamed('sqlite_schema'))));

  test('the root of the items gone, which hides all of them from SQL', () =>
    expectWhole(without(pagesNamed('items', 'internal'))));

  test('the items’ tags gone, since their index has them too', () =>
    expectWhole(without(pagesNamed('item_tags'))));
});

test('a page of items costs those items, says so, and puts their photos on the waiting list', async () => {
  const page = pagesNamed('items', 'leaf')[1]!;
  const found = await without([page]);
  expect(found.losses).toContainEqual({ table: 'items', count: page.ncell, isOnlyDetail: false });
  expect(found.contents.items).toBe(whole.contents.items - page.ncell);

  const { store, database, photos } = await kept(found);
  expect(await countRows(database, 'waiting_items')).toBe(whole.contents.waiting + page.ncell);
  expect(photos.files).toEqual(world.photos.files);

  // A recovery that was cut off runs again on what it left.
  await keepSalvage(store, found, 'USD');
  expect(await countRows(database, 'waiting_items')).toBe(whole.contents.waiting + page.ncell);
  expect(photos.files).toEqual(world.photos.files);
});

test('a table with nothing left to count it by is reported as unknown', async () => {
  const { losses } = await without(pagesNamed('kept_items'));
  expect(losses).toEqual([{ table: 'kept_items', count: null, isOnlyDetail: false }]);
});

test('rows rebuilt from an index that lacks a column are reported as such', async () => {
  const { losses } = await without(pagesNamed('collection_items'));
  expect(losses).toEqual([{ table: 'collection_items', count: 4, isOnlyDetail: true }]);
});

test('a newer format is not guessed at', async () => {
  const file = withZeroedPages(sound, pagesNamed('items'));
  file.writeUInt32BE(99, 60);
  await expect(salvage(nodeBackupTools, file)).rejects.toThrow(NewerSchemaError);
});

test.each([0, 50, PAGE_BYTES * 20.5])('a file cut to %d bytes reports its losses', async (size) => {
  const { losses } = await salvage(nodeBackupTools, sound.subarray(0, size));
  expect(losses.map(({ table }) => table)).toContain('items');
});

test('whichever pages are destroyed, no row is made up, no loss is unsaid and no photo goes', async () => {
  const noise = fc.uint8Array({ minLength: PAGE_BYTES, maxLength: PAGE_BYTES });
  const blow = fc.tuple(
    fc.constantFrom(...pages),
    fc.oneof(noise, fc.constant(new Uint8Array(PAGE_BYTES))),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(blow, { minLength: 1, maxLength: 6 }), async (blows) => {
      const file = Buffer.from(sound);
      for (const [{ pageno }, bytes] of blows) file.set(bytes, (pageno - 1) * PAGE_BYTES);
      const found = await salvage(nodeBackupTools, file);

      for (const table of BACKUP_TABLE_NAMES) {
        const [before, after] = [rowsOf(whole, table), rowsOf(found, table)];
        const losses = found.losses.filter((loss) => loss.table === table);
        const lost = losses.find((loss) => !loss.isOnlyDetail) ?? { count: 0 };
        const altered = after.filter((row) => !before.includes(row));
        expect(altered.length).toBeLessThanOrEqual(
          losses.find((loss) => loss.isOnlyDetail)?.count ?? 0,
        );
        expect([null, before.length - after.length]).toContain(lost.count);
      }
      const hit = new Set(
        blows
          .map(([page]) => page)
          .filter(({ name, pagetype }) => name === 'items' && pagetype === 'leaf'),
      );
      const unreadable = [...hit].reduce((sum, page) => sum + page.ncell, 0);
      expect(found.contents.items).toBe(whole.contents.items - unreadable);

      const { store } = await kept(found);
      const backup = await checkBackup(nodeBackupTools, fileOf(await exportBytes(store)));
      expect(backup.photos).toHaveLength(world.photos.files.size);
    }),
    { numRuns: 60, endOnFailure: true },
  );
}, 120_000);

test('whichever bytes are changed, what is kept makes a backup that imports', async () => {
  // A page's header and its cells' addresses are at its start.
  const spot = fc.tuple(
    fc.constantFrom(...pages),
    fc.oneof(fc.nat(30), fc.nat(PAGE_BYTES - 1)),
    fc.nat(255),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(spot, { minLength: 40, maxLength: 80 }), async (spots) => {
      const file = Buffer.from(sound);
      for (const [{ pageno }, at, byte] of spots) file[(pageno - 1) * PAGE_BYTES + at] = byte;
      const found = await salvage(nodeBackupTools, file);
      const { store, photos } = await kept(found);
      await checkBackup(nodeBackupTools, fileOf(await exportBytes(store)));
      expect(photos.files.size).toBe(world.photos.files.size);
    }),
    { numRuns: 25, endOnFailure: true },
  );
}, 120_000);

describe('a file of format 1', () => {
  const released = readFileSync(join(__dirname, '../fixtures/format-1.db'));

  test.each(['photo_descriptors', 'items_by_age', 'sqlite_schema'])(
    'that has lost %s ends as its migration would leave it',
    async (name) => {
      const migrated = openNodeDatabase(released);
      await migrate(migrated);
      const lost = pagesOf(released).filter((page) => page.name === name);
      const found = await salvage(nodeBackupTools, withZeroedPages(released, lost));
      const { database, photos } = await kept(found, memoryPhotos());
      expect(found.losses).toEqual([]);
      expect(await portableState(database, photos)).toEqual(await portableState(migrated, photos));
    },
  );

  test('that has lost its tags keeps the rest', async () => {
    const lost = pagesOf(released).filter((page) => page.name === 'tags');
    const { contents, losses } = await salvage(nodeBackupTools, withZeroedPages(released, lost));
    expect(contents).toEqual({
      items: 3,
      outfits: 2,
      tags: 0,
      collections: 1,
      waiting: 1,
      wishes: 0,
      dayPhotos: 0,
    });
    expect(losses).toMatchObject([
      { table: 'tags', count: 2 },
      { table: 'item_tags', count: 2 },
    ]);
  });
});

describe('a store that meets damage which cost nothing', () => {
  const folder = mkdtempSync(join(tmpdir(), 'wardrobe-'));
  afterAll(() => rmSync(folder, { recursive: true }));

  async function openDamaged(name: string) {
    const file = join(folder, world.store.newId());
    writeFileSync(file, withZeroedPages(sound, pagesNamed(name)));
    const photos = memoryPhotos(new Map(world.photos.files));
    const repair = jest.fn(async () => {
      const { database } = await kept(await salvage(nodeBackupTools, readFileSync(file)), photos);
      return openNodeDatabase(await database.serialize());
    });
    const store = await openStore({
      ...world.store,
      database: openNodeDatabase(file),
      photos,
      repair,
    });
    const onDamage = jest.fn();
    store.onDamage(onDamage);
    return { store, photos, repair, onDamage };
  }

  test.each(['photo_descriptors', 'sqlite_schema', 'outfit_items_by_item', 'photo_trash'])(
    'in %s repairs it once, and goes on with its work',
    async (name) => {
      const { store, photos, repair, onDamage } = await openDamaged(name);
      expect(await store.read(readLiveCatalog)).toHaveLength(whole.contents.items);
      await deleteItems(store, [itemIds[0]!]);
      await store.read((db) => db.all('SELECT model FROM photo_descriptors'));

      expect(await store.read(readLiveCatalog)).toHaveLength(whole.contents.items - 1);
      expect(photos.files.size).toBe(world.photos.files.size - 2);
      expect(await store.read((db) => scalar(db, 'PRAGMA integrity_check'))).toBe('ok');
      expect([repair.mock.calls.length, onDamage.mock.calls.length]).toEqual([1, 0]);
    },
  );

  test('during an export writes one whole backup', async () => {
    const { store, repair } = await openDamaged('photo_descriptors');
    const backup = await checkBackup(nodeBackupTools, fileOf(await exportBytes(store)));
    expect([backup.contents, repair.mock.calls.length]).toEqual([whole.contents, 1]);
  });
});
