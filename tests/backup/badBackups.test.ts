import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync, type Unzipped } from 'fflate';

import { LIMITS, MEGABYTE, type Manifest } from '@/data/backup/format';
import { checkBackup, restoreBackup } from '@/data/backup/restore';
import { UserError } from '@/domain/errors';

import { openNodeDatabase } from '../../scripts/harness/nodeDatabase';
import { exportBytes, fileOf, nodeBackupTools, restoreBytes } from '../support/backups';
import { fillEveryTable } from '../support/everyTable';
import { failureOf } from '../support/failures';
import { portableState, storedState } from '../support/storedState';
import { addItem, fakePhoto, testStore } from '../support/testStore';

type Spoil = (good: Buffer) => Uint8Array | Promise<Uint8Array>;

const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
const firstPhoto = (files: object) => Object.keys(files).find((n) => n.startsWith('photos/'))!;

/** Unzips, edits and zips again. The manifest is written back unless the edit replaced it. */
const edited =
  (edit: (files: Unzipped, manifest: Manifest) => unknown): Spoil =>
  async (good) => {
    const { 'manifest.json': manifestFile, ...files } = unzipSync(good);
    const manifest = JSON.parse(strFromU8(manifestFile!)) as Manifest;
    await edit(files, manifest);
    return zipSync({ 'manifest.json': strToU8(JSON.stringify(manifest)), ...files }, { level: 1 });
  };

const withDatabase = (change: (file: Uint8Array) => Uint8Array | Promise<Uint8Array>) =>
  edited(async (files, manifest) => {
    const changed = new Uint8Array(await change(files['wardrobe.db']!));
    files['wardrobe.db'] = changed;
    manifest.files['wardrobe.db'] = sha256(changed);
  });

const withPhoto = (bytes: Uint8Array) =>
  edited((files, manifest) => {
    files[firstPhoto(files)] = new Uint8Array(bytes);
    manifest.files[firstPhoto(files)] = sha256(bytes);
  });

const withSql = (sql: string) =>
  withDatabase(async (file) => {
    const db = openNodeDatabase(file);
    await db.exec(sql);
    return db.serialize();
  });

const withoutKeys = (table: string, sql: string) =>
  withSql(`CREATE TABLE loose AS SELECT * FROM ${table}; DROP TABLE ${table};
           ALTER TABLE loose RENAME TO ${table}; ${sql}`);

/** Changes a field of a file's record in the zip's directory. */
const withRecord =
  (name: string, patch: (record: Buffer) => unknown, spoil: Spoil = (good) => good): Spoil =>
  async (good) => {
    const bytes = Buffer.from(await spoil(good));
    const directory = bytes.readUInt32LE(bytes.length - 6);
    patch(bytes.subarray(bytes.indexOf(name, directory) - 46));
    return bytes;
  };

const replaced = (from: string, to: string) => (good: Buffer) => {
  const bytes = Buffer.from(good);
  bytes.write(to, good.indexOf(from));
  return bytes;
};

const NOT_A_BACKUP = 'not a Wardrobe Inventory backup';

// prettier-ignore
const BAD_BACKUPS: [string, Spoil, string | RegExp][] = [
  ['an empty file', () => new Uint8Array(), NOT_A_BACKUP],
  ['a text file', () => strToU8('name,brand\nShirt,Acme\n'), NOT_A_BACKUP],
  ['an empty zip', () => zipSync({}), NOT_A_BACKUP],
  ['a zip of something else', () => zipSync({ 'notes.txt': strToU8('hi') }), NOT_A_BACKUP],
  ['another app’s manifest', () => zipSync({ 'manifest.json': strToU8('{"name":"x"}') }), NOT_A_BACKUP],
  ['two backups in one zip', (good) => zipSync({ a: unzipSync(good), b: unzipSync(good) }), NOT_A_BACKUP],
  ['Half a backup: the first half', (good) => good.subarray(0, good.length / 2), 'the end of the file is missing'],
  ['Half a backup: the second half', (good) => good.subarray(good.length / 2), 'list of files cannot be read'],
  ['Half a backup: an altered photo', replaced('full of shirt', 'full of skirt'), 'one of its photos has changed since it was exported'],
  ['Half a backup: an altered row', replaced('Linen', 'Nylon'), 'its catalog has changed'],
  ['Half a backup: an altered manifest', replaced('"exportedAt": 1', '"exportedAt": 2'), 'its list of contents has changed'],
  ['a manifest that is no JSON', edited((files) => (files['manifest.json'] = strToU8('{'))), 'list of contents cannot be read'],
  ['a manifest with no checksums', edited((_, manifest) => Object.assign(manifest, { files: 7 })), 'list of contents is incomplete'],
  ['a newer manifest', edited((_, manifest) => Object.assign(manifest, { schemaVersion: 99, files: 7 })), 'newer version of the app (format 99'],
  ['a newer database under an older manifest', withSql('PRAGMA user_version = 99'), 'different versions'],
  ['no database', edited((files) => delete files['wardrobe.db']), 'its catalog is missing'],
  ['a photo taken out', edited((files) => delete files[firstPhoto(files)]), 'one of its photos is missing'],
  ['a photo with no checksum', edited((files, manifest) => delete manifest.files[firstPhoto(files)]), 'one of its photos is missing'],
  ['a text file for a photo', withPhoto(strToU8('Dear diary,\r\n\tno photo')), 'one of its photos is not a picture'],
  ['an empty file for a photo', withPhoto(new Uint8Array()), 'one of its photos is not a picture'],
  ['a password', withRecord('wardrobe.db', (record) => record.writeUInt16LE(1, 8)), 'has a password'],
  ['an unknown compression', withRecord('wardrobe.db', (record) => record.writeUInt16LE(14, 10)), 'kind of compression'],
  ['an entry past the end of the file', withRecord('wardrobe.db', (record) => record.writeUInt32LE(2e9, 42)), 'has changed since it was exported'],
  ['an entry that unpacks past its stated size', withRecord('wardrobe.db', (record) => record.writeUInt32LE(100, 24), edited(() => 0)), 'has changed since it was exported'],
  ['a huge database', withRecord('wardrobe.db', (record) => record.writeUInt32LE(2e9, 24)), 'its catalog is larger than 256 MB'],
  ['a huge photo', withRecord('photos/', (record) => record.writeUInt32LE(2e9, 24)), 'one of its photos is larger than 16 MB'],
  ['a huge manifest', withRecord('manifest.json', (record) => record.writeUInt32LE(2e9, 24)), 'list of contents is larger than 128 MB'],
  ['a zip bomb', withRecord('wardrobe.db', (record) => record.writeUInt32LE(200 * MEGABYTE, 24)), 'more than 100 times its size'],
  ['too many items', withSql(`DROP TABLE items; CREATE TABLE items AS WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < ${LIMITS.items}) SELECT i FROM n`), 'more than 200,000 items'],
  ['a database that is none', withDatabase(() => strToU8('not SQLite '.repeat(99))), 'catalog cannot be read'],
  ['a database with its pages zeroed', withDatabase((file) => file.fill(0, 4096)), 'catalog cannot be read'],
  ['a missing table', withSql('DROP TABLE tags'), 'catalog cannot be read'],
  ['an endless view in place of a table', withSql('DROP TABLE tags; CREATE VIEW tags AS WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i FROM n) SELECT i FROM n'), 'the app never writes'],
  ['a trigger', withSql('CREATE TRIGGER t AFTER INSERT ON tags BEGIN DELETE FROM items; END'), 'the app never writes'],
  ['a computed column', withSql('ALTER TABLE tags ADD COLUMN big ANY AS (zeroblob(9))'), 'the app never writes'],
  ['an unknown category', withSql("UPDATE items SET category = 'hat'"), 'the item “Linen shirt 👕” has an invalid category'],
  ['a negative price', withSql('UPDATE items SET price_cents = -1 WHERE rowid = 2'), 'the item “Jeans” has an invalid price.'],
  ['an unknown warmth', withSql("UPDATE items SET warmth = 'hot'"), 'has an invalid value for “Warmth”.'],
  ['a price as text', withoutKeys('items', "UPDATE items SET price_cents = 'free'"), 'invalid price.'],
  ['a long name', withSql(`UPDATE items SET name = '${'x'.repeat(61)}'`), 'one of its items has an invalid name'],
  ['a currency that is no code', withSql("UPDATE items SET currency = 'dollars'"), 'invalid currency'],
  ['a time past any date', withSql('UPDATE items SET created_at = 9000000000000000'), 'invalid date of creation'],
  ['a path as a photo id', withSql("UPDATE items SET photo_id = '../../wardrobe'"), 'invalid photo.'],
  ['February 30', withSql("UPDATE outfits SET date = '2026-02-30' WHERE note = ''"), 'invalid date'],
  ['waiting tags that are no list', withSql("UPDATE waiting_items SET tag_names = '{'"), 'invalid list of tags'],
  ['a plan among the settings', withSql(`INSERT INTO settings VALUES ('entitlement', '"USD"')`), 'one of its settings is not valid'],
  ['a currency setting that is no code', withSql(`UPDATE settings SET value = '7'`), 'one of its settings is not valid'],
  ['two outfits on one day', withoutKeys('outfits', "UPDATE outfits SET date = '2026-06-01'"), 'one of its outfits is in it twice'],
  ['tags that differ only in case', withSql("UPDATE tags SET name = 'ÉTÉ' WHERE name = 'Work'"), 'one of its tags is in it twice'],
  ['an outfit of a missing item', withSql("DELETE FROM items WHERE name = 'Coat'"), 'one of its logged wears belongs to something that is not there'],
  ['an empty outfit', withSql('DELETE FROM outfit_items'), 'an outfit has no items'],
  ['an archived item with no reason', withSql('UPDATE items SET archive_reason = NULL'), 'both archived and in the wardrobe'],
];

let source: Awaited<ReturnType<typeof testStore>>;
let good: Buffer;
beforeAll(async () => {
  source = await testStore();
  await fillEveryTable(source.store);
  good = await exportBytes(source.store);
});

test.each(BAD_BACKUPS)('%s is refused, and the wardrobe is untouched', async (_, spoil, error) => {
  const { store, database, photos } = await testStore();
  await addItem(store);
  const before = await storedState(database, photos);
  const refusal = await failureOf(restoreBytes(store, await spoil(good)));
  expect(refusal).toMatch(error);
  expect(refusal).not.toMatch(/_|\.(db|json|jpg)|\b(table|row|column|checksum)/);
  expect(await storedState(database, photos)).toEqual(before);
});

describe('a backup of format 1', () => {
  const released = readFileSync(join(__dirname, '../fixtures/format-1.zip'));

  test.each([
    ['zeros', new Uint8Array(900), 1],
    ['noise', createHash('sha512').update('noise').digest(), 1],
    ['the start of a JPEG', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0), 0],
  ])('with %s where a power cut hit a photo still restores', async (_, bytes, missingPhotos) => {
    const backup = await checkBackup(nodeBackupTools, fileOf(await withPhoto(bytes)(released)));
    const { store, photos } = await testStore();
    await restoreBackup(store, backup);
    expect([backup.missingPhotos, photos.files.size]).toEqual([missingPhotos, 10 - missingPhotos]);
  });

  test('with a text file for a photo is refused', async () => {
    const file = fileOf(await withPhoto(strToU8('no photo\n'))(released));
    expect(await failureOf(checkBackup(nodeBackupTools, file))).toMatch('is not a picture');
  });
});

describe('an export never writes what an import refuses', () => {
  const limits = LIMITS as Record<keyof typeof LIMITS, number>;
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['items', 'more than 2 items'],
    ['rowsPerTable', 'more than 2 logged wears'],
    ['databaseBytes', 'its catalog is larger than'],
    ['photoBytes', 'one of its photos is larger than'],
    ['manifestBytes', 'its list of contents is larger than'],
  ] as const)('past the limit on %s, both give the same cause', async (limit, cause) => {
    jest.replaceProperty(limits, limit, 2);
    expect(await failureOf(checkBackup(nodeBackupTools, fileOf(good)))).toMatch(cause);
    expect(await failureOf(exportBytes(source.store))).toMatch(
      new RegExp(`too large for a backup: .*${cause}`),
    );
  });

  test('a zip’s directory cannot pass its limit before the list of contents does', () => {
    const manifest = unzipSync(good)['manifest.json']!;
    expect(good.readUInt32LE(good.length - 10)).toBeLessThan(manifest.length);
    expect(LIMITS.zipDirectoryBytes).toBeGreaterThanOrEqual(LIMITS.manifestBytes);
  });

  test('a stored file that is no photo counts as missing', async () => {
    const { store } = await testStore();
    await addItem(store, {}, { ...fakePhoto(), full: strToU8('no photo') });
    const backup = await checkBackup(nodeBackupTools, fileOf(await exportBytes(store)));
    expect(backup.missingPhotos).toBe(1);
  });
});

test('a directory past the limit is refused without being read', async () => {
  const end = Buffer.from(good.subarray(-22));
  end.writeUInt32LE(LIMITS.zipDirectoryBytes + 1, 12);
  const read = jest.fn(async () => end);
  expect(await failureOf(checkBackup(nodeBackupTools, { size: 2e9, read }))).toMatch(
    'too many files',
  );
  expect(read).toHaveBeenCalledTimes(1);
});

test('a file that changes after its check is still refused', async () => {
  const bytes = Buffer.from(good);
  const backup = await checkBackup(nodeBackupTools, fileOf(bytes));
  bytes.write('full of skirt', bytes.indexOf('full of shirt'));
  const { store, photos } = await testStore();
  expect(await failureOf(restoreBackup(store, backup))).toMatch(
    'has changed since it was exported',
  );
  expect(photos.files.size).toBe(0);
});

test.each([
  ['stored', (bytes: Buffer) => bytes],
  ['compressed', edited(() => 0)],
])('any changed byte of a %s backup is refused with a message, or harmless', async (_, pack) => {
  const packed = await pack(good);
  const expected = await portableState(source.database, source.photos);
  // The zip's own records are at the end.
  const fromEnd = fc.oneof(fc.nat(packed.length - 1), fc.nat(1200));
  await fc.assert(
    fc.asyncProperty(fromEnd, fc.integer({ min: 1, max: 255 }), async (back, bits) => {
      const bytes = Buffer.from(packed);
      bytes[bytes.length - 1 - back]! ^= bits;
      const { store, database, photos } = await testStore();
      await restoreBytes(store, bytes).then(
        async () => expect(await portableState(database, photos)).toEqual(expected),
        (error) => expect(error).toBeInstanceOf(UserError),
      );
    }),
    { numRuns: 150 },
  );
});
