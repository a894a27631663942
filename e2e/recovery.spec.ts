import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { fillManyPages, pagesOf, withZeroedPages, type FilePage } from '../tests/support/damage';
import { smallPhoto } from '../tests/support/smallPhoto';
import { button, expect, test, tile, tiles } from './support/app';
import { seed, seedItem } from './support/seed';
import {
  countPhotoFiles,
  databaseBytes,
  leaveApp,
  overwriteDatabase,
  sqliteFile,
  stallDatabaseAt,
  stateOf,
} from './support/storage';

async function withLargeWardrobe(page: Page) {
  const photo = await smallPhoto();
  await seed(page, (store) => fillManyPages(store, () => photo));
  return stateOf(page);
}

/** Zeroes pages of the app's own file, and gives them. */
async function destroy(page: Page, choose: (pages: FilePage[]) => FilePage[]) {
  await leaveApp(page);
  const file = await databaseBytes(page);
  const lost = choose(pagesOf(file));
  await overwriteDatabase(page, 0, withZeroedPages(file, lost));
  return lost;
}

const HARMLESS: Record<string, (page: FilePage) => boolean> = {
  'the descriptors': ({ name }) => name.includes('photo_descriptors'),
  'every index': ({ name }) => /_by_|autoindex/.test(name),
  'the header and the schema': ({ name }) => name === 'sqlite_schema',
  'the root of the items': ({ name, pagetype }) => name === 'items' && pagetype === 'internal',
};

for (const [part, isLost] of Object.entries(HARMLESS)) {
  test(`damage to ${part} is repaired without a question or a loss`, async ({ page }) => {
    const before = await withLargeWardrobe(page);
    await destroy(page, (pages) => pages.filter(isLost));
    await page.goto('/');
    await expect(tiles(page).first()).toBeVisible();
    await expect
      .poll(async () => (await sqliteFile(page, 'wardrobe.db'))?.path, { timeout: 60_000 })
      .toBeUndefined();
    await expect(tiles(page).first()).toBeVisible();
    expect(await stateOf(page)).toEqual(before);
  });
}

test('a lost page of items is named, and the rest is kept with every photo', async ({ page }) => {
  const before = await withLargeWardrobe(page);
  const [lost] = await destroy(page, (pages) =>
    pages.filter(({ name, pagetype }) => name === 'items' && pagetype === 'leaf').slice(-1),
  );
  const left = before.tables.items!.length - lost!.ncell;
  const damaged = await sqliteFile(page, 'wardrobe.db');

  await page.goto('/');
  await expect(page.getByText(`Recovered: ${left} items`)).toBeVisible();
  await expect(page.getByText(`Not recovered: ${lost!.ncell} item`)).toBeVisible();
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'Keep what was recovered').click();
  await expect(page.getByText(`${lost!.ncell + 1} garments waiting to be saved`)).toBeVisible();

  expect(await stateOf(page)).toMatchObject({
    tables: { items: { length: left }, tags: before.tables.tags },
    fileCount: before.fileCount,
  });
  expect(await sqliteFile(page, 'wardrobe.db')).toEqual(damaged);
});

test('a damaged file of format 1 is repaired and brought up to date', async ({ page }) => {
  await seed(page, () => Promise.resolve());
  await leaveApp(page);
  const released = readFileSync(join(__dirname, '../tests/fixtures/format-1.db'));
  const lost = pagesOf(released).filter(({ name }) => /descriptors|_by_/.test(name));
  await overwriteDatabase(page, 0, withZeroedPages(released, lost));
  await page.goto('/');
  await expect(tile(page, 'Linen shirt')).toBeVisible();
  expect((await stateOf(page)).tables).toMatchObject({
    items: { length: 3 },
    outfits: { length: 2 },
  });
  expect(await sqliteFile(page, 'wardrobe.db')).toBeUndefined();
});

test('a newer database asks for an update, and stays unless the user confirms', async ({
  page,
}) => {
  await seed(page, (store) => seedItem(store, { name: 'Old hat' }));
  await leaveApp(page);
  const version = (await databaseBytes(page)).subarray(60, 64);
  await overwriteDatabase(page, 60, [0, 0, 0, 99]);

  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Update the app' })).toBeVisible();
  await button(page, 'Begin with an empty wardrobe').click();
  await expect(page.getByText('Updating the app would open your wardrobe')).toBeVisible();
  await button(page, 'Cancel').click();

  await leaveApp(page);
  await overwriteDatabase(page, 60, version);
  await page.goto('/');
  await expect(tile(page, 'Old hat')).toBeVisible();
  expect(await countPhotoFiles(page)).toBe(2);
});

test('a launch waits for the files that the last page’s worker still holds', async ({ page }) => {
  await seed(page, (store) => seedItem(store, { name: 'Old hat' }));
  await leaveApp(page);
  const { path } = (await sqliteFile(page, 'wardrobe.db'))!;
  const hold = async ([pool, name]: string[]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(pool!);
    const file = await folder.getFileHandle(name!);
    Reflect.set(self, 'held', await file.createWritable({ keepExistingData: true }));
  };
  await expect(() => page.evaluate(hold, path.split('/'))).toPass();

  const next = await page.context().newPage();
  await next.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message: { type?: string }) {
      if (message.type === 'open') document.title += '+';
      post.call(this, message);
    };
  });
  await next.goto('/');
  await expect(next).toHaveTitle(/\+{3}/);
  await page.close();
  await expect(tile(next, 'Old hat')).toBeVisible();
});

test('reloading in the middle of a long delete opens the wardrobe as it was', async ({ page }) => {
  const id = await seed(page, (store) => seedItem(store, { name: 'Old hat' }));
  await page.goto(`/item/${id}`);
  await button(page, 'Delete').click();
  const { cut } = await stallDatabaseAt(page, 'Old hat');
  await button(page.getByRole('dialog'), 'Delete').click();
  await cut;
  await page.reload();
  await expect(page.getByTestId('wear-count')).toBeVisible();
});
