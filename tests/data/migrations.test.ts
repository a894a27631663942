import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { readCollections } from '@/data/collections/reads';
import { readCatalog } from '@/data/items/reads';
import { migrate, MIGRATIONS, NewerSchemaError, SCHEMA_VERSION } from '@/data/migrations';
import { readOutfits } from '@/data/outfits/reads';
import type { Database } from '@/data/ports/database';
import { CURRENCY, readPreference } from '@/data/preferences';
import { insertRows, scalar } from '@/data/sql';
import { openStore } from '@/data/store';
import { readTags } from '@/data/tags/reads';

import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { restoreBytes } from '../support/backups';
import { fillEveryTable } from '../support/everyTable';
import { storedState } from '../support/storedState';
import { testStore, TODAY } from '../support/testStore';

const versionOf = (db: Database) => scalar(db, 'PRAGMA user_version');

async function filled() {
  const world = await testStore();
  await fillEveryTable(world.store);
  return { ...world, before: await storedState(world.database, world.photos) };
}

describe('the runner', () => {
  test('Upgrade: rebuilding the items table keeps their outfits and tags', async () => {
    const { database, photos, before } = await filled();
    const createItems = await scalar<string>(
      database,
      "SELECT sql FROM sqlite_schema WHERE name = 'items'",
    );
    const rebuild = `
      ${createItems?.replace('items', 'new_items')};
      INSERT INTO new_items SELECT * FROM items;
      DROP TABLE items;
      ALTER TABLE new_items RENAME TO items`;
    const reopened = openNodeDatabase(await database.serialize());
    await reopened.exec('PRAGMA foreign_keys = ON');

    await migrate(reopened, [...MIGRATIONS, rebuild]);

    expect(await storedState(reopened, photos)).toEqual(before);
    expect(await versionOf(reopened)).toBe(SCHEMA_VERSION + 1);
  });

  test('runs each migration once, in order', async () => {
    const db = openNodeDatabase();
    const steps = [
      'CREATE TABLE log (n)',
      'INSERT INTO log VALUES (1)',
      'UPDATE log SET n = n * 7',
    ];
    await migrate(db, steps.slice(0, 1));
    await migrate(db, steps);
    await migrate(db, steps);
    expect(await db.all('SELECT n FROM log')).toEqual([{ n: 7 }]);
  });

  test.each([
    ['fails', 'UPDATE nowhere SET x = 1', 'no such table'],
    ['leaves rows that point at nothing', 'DELETE FROM tags', 'point at nothing'],
  ])('a migration that %s undoes the ones before it too', async (_, bad, message) => {
    const { database, photos, before } = await filled();
    const steps = [...MIGRATIONS, "UPDATE items SET name = 'Changed'", bad];
    expect(await migrate(database, steps).catch(String)).toContain(message);
    expect(await storedState(database, photos)).toEqual(before);
    expect(await versionOf(database)).toBe(SCHEMA_VERSION);
  });

  test('a newer database is refused by name and left as it is', async () => {
    const { database } = await filled();
    await database.exec('PRAGMA user_version = 99');
    const file = await database.serialize();
    await expect(migrate(database)).rejects.toThrow(new NewerSchemaError(99, SCHEMA_VERSION));
    expect(await database.serialize()).toEqual(file);
  });
});

describe.each(MIGRATIONS.map((_, index) => index + 1))(
  'the frozen files of format %d',
  (format) => {
    const frozen = (extension: string) =>
      readFileSync(join(__dirname, `../fixtures/format-${format}.${extension}`));

    async function expectFrozenWardrobe(db: Database) {
      const [coat, jeans, shirt] = await readCatalog(db);
      expect(shirt).toMatchObject({
        name: 'Linen shirt 👕',
        brand: 'O’Neill',
        priceCents: 6000,
        currency: 'EUR',
        purchaseDate: '2020-10-07',
        favorite: true,
        wearCount: 4,
        lastWorn: TODAY,
      });
      expect(jeans).toMatchObject({ name: 'Jeans', originalPhotoId: expect.any(String) });
      expect(coat).toMatchObject({ status: 'archived', archiveReason: 'sold', wearCount: 1 });
      expect(await readTags(db)).toMatchObject([
        { name: 'Work', itemCount: 1 },
        { name: 'Été', itemCount: 1 },
      ]);
      expect(await readOutfits(db)).toMatchObject([
        { date: '2026-06-01' },
        { note: 'Dinner "out"' },
      ]);
      expect((await readCollections(db))[0]).toMatchObject({
        name: 'Lisbon',
        packedIds: [shirt?.id],
      });
      expect(await readPreference(db, CURRENCY)).toBe('JPY');
    }

    test('the database opens, and ends with the columns and indexes of a new one', async () => {
      const [db, fresh] = [openNodeDatabase(frozen('db')), openNodeDatabase()];
      await Promise.all([
        openStore({ ...(await testStore()).store, database: db }),
        migrate(fresh),
      ]);
      await expectFrozenWardrobe(db);
      const layout = `SELECT s.name, c.name AS column, c.type, c."notnull", c.pk
      FROM sqlite_schema AS s LEFT JOIN pragma_table_info(s.name) AS c ORDER BY 1, 2`;
      expect(await db.all(layout)).toEqual(await fresh.all(layout));
    });

    test('the backup restores', async () => {
      const { store, database, photos } = await testStore();
      await restoreBytes(store, frozen('zip'));
      await expectFrozenWardrobe(database);
      expect(photos.files.size).toBe(10);
    });
  },
);

test('format 1 garments get the kind that their name states, within their category', async () => {
  const cases = [
    ['Blue JEANS (boot cut)', 'bottom', 'jeans'],
    ['Dress shoes', 'shoes', 'dress-shoes'],
    ['T-shirt, tie dye', 'top', 't-shirt'],
    ['Old sweatshirt', 'top', 'sweatshirt'],
    ['Polo shirt', 'top', 'polo'],
    ['Tie belt', 'accessory', 'belt'],
    ['Blazer', 'top', null],
    ['Skirting the rules', 'bottom', null],
    ['', 'top', null],
  ];
  const db = openNodeDatabase();
  await migrate(db, MIGRATIONS.slice(0, 1));
  const rest = {
    photo_id: 'p',
    brand: '',
    size: '',
    currency: 'USD',
    earlier_wears: 0,
    favorite: 0,
    created_at: 0,
    updated_at: 0,
  };
  await insertRows(
    db,
    'items',
    cases.map(([name, category], id) => ({
      id: `${id}`,
      name: name!,
      category: category!,
      ...rest,
    })),
  );
  await migrate(db);
  const rows = await db.all<object>('SELECT name, category, kind FROM items ORDER BY id');
  expect(rows.map(Object.values)).toEqual(cases);
});
