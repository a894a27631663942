import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { expect, field, start, test, tile, tiles } from './support/app';
import { restore } from './support/seed';
import { leaveApp, overwriteDatabase } from './support/storage';

const frozen = (extension: string) =>
  readFileSync(join(__dirname, `../tests/fixtures/format-1.${extension}`));

/** The frozen backup, with so many more jeans that migrating it makes the database much larger. */
function largeBackup(copies: number): Buffer {
  const files = unzipSync(frozen('zip'));
  const db = new Sqlite(Buffer.from(files['wardrobe.db']!));
  db.exec(`
    CREATE TEMP TABLE copies AS
      WITH RECURSIVE n (i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < ${copies})
      SELECT items.* FROM n, items WHERE name = 'Jeans';
    UPDATE copies SET id = 'copy-' || rowid, name = 'Old jeans';
    INSERT INTO items SELECT * FROM copies`);
  const database = db.serialize();
  const manifest = JSON.parse(strFromU8(files['manifest.json']!)) as {
    files: Record<string, string>;
  };
  manifest.files['wardrobe.db'] = createHash('sha256').update(database).digest('hex');
  return Buffer.from(
    zipSync({
      ...files,
      'wardrobe.db': database,
      'manifest.json': strToU8(JSON.stringify(manifest)),
    }),
  );
}

test('a large format 1 backup restores, and its garments get their kinds', async ({ page }) => {
  await restore(page, largeBackup(5000));
  await page.goto('/');
  await expect(page.getByText(/^5,?003\/30 items/)).toBeVisible();
  await field(page, 'Search').fill('old jeans');
  await tiles(page).first().click();
  await expect(page.getByRole('button', { name: 'Kind, Jeans' })).toBeVisible();
});

test('a format 1 database in the browser’s storage opens whole', async ({ page }) => {
  await start(page);
  await leaveApp(page);
  await overwriteDatabase(page, 0, [...frozen('db')]);
  await page.goto('/');
  await tile(page, 'Linen shirt').click();
  await expect(page.getByTestId('wear-count')).toHaveText('4');
  await expect(page.getByRole('button', { name: 'Kind, Shirt' })).toBeVisible();
});
