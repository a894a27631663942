import { writeFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { exportBytes } from '../tests/support/backups';
import { paddedPhoto } from '../tests/support/smallPhoto';
import { addItem, testStore } from '../tests/support/testStore';
import { button, chooseFiles, expect, field, photoFile, radio, test, tiles } from './support/app';
import { chooseBackup, seed, seedItem } from './support/seed';
import {
  countPhotoFiles,
  downloadBackup,
  sqliteFile,
  stallDatabaseAt,
  stateIn,
  stateOf,
} from './support/storage';

async function backupOf(count: number, padding = 0): Promise<Buffer> {
  const { store } = await testStore();
  const photo = await paddedPhoto(padding);
  for (let n = 0; n < count; n++) await addItem(store, { name: `New ${n}` }, photo);
  return exportBytes(store);
}

/** Starts on Settings with one item, and gives that state. */
async function withOneItem(page: Page) {
  await seed(page, (store) => seedItem(store, { name: 'Old hat' }));
  return stateIn((await downloadBackup(page)).bytes);
}

async function fillInNewItem(page: Page): Promise<void> {
  await page.goto('/item/new');
  await chooseFiles(page, 'Choose from gallery', await photoFile());
  await field(page, 'Name').fill('New coat');
  await radio(page, 'Top').click();
}

/** Photos after the first few are never stored, and their writes never end. */
function stallPhotosAfter(page: Page, count: number): Promise<void> {
  return page.evaluate((left) => {
    const put = IDBObjectStore.prototype.put;
    IDBObjectStore.prototype.put = function (...args) {
      return left-- > 0 ? put.apply(this, args) : (new Promise(() => undefined) as never);
    };
  }, count);
}

async function reopened(page: Page): Promise<Page> {
  await page.close();
  return page.context().newPage();
}

test('closing the page between a save’s two photo files leaves the old wardrobe', async ({
  page,
}) => {
  const old = await withOneItem(page);
  await fillInNewItem(page);
  await stallPhotosAfter(page, 1);
  await button(page, 'Save').click();
  await expect.poll(() => countPhotoFiles(page)).toBe(3);

  const next = await reopened(page);
  await next.goto('/');
  await expect(field(next, 'Name')).toHaveValue('New coat');
  await button(next, 'Back').click();
  await button(next, 'Discard').click();
  await expect(tiles(next)).toHaveCount(1);
  expect(await stateOf(next)).toEqual(old);
});

test('closing the page among a restore’s photos leaves the old wardrobe', async ({ page }) => {
  const old = await withOneItem(page);
  await stallPhotosAfter(page, 30);
  await chooseBackup(page, await backupOf(40));
  await button(page, 'Import').click();
  await expect.poll(() => countPhotoFiles(page)).toBe(32);
  await expect(page.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
  expect(await stateOf(await reopened(page))).toEqual(old);
});

test('a restore cut off inside its commit is rolled back from the journal', async ({ page }) => {
  const old = await withOneItem(page);
  const { cut } = await stallDatabaseAt(page, 'New 39');
  await chooseBackup(page, await backupOf(40));
  await button(page, 'Import').click();
  await cut;

  const next = await reopened(page);
  await next.goto('/sw.js');
  expect((await sqliteFile(next, 'wardrobe.db'))?.text).toContain('New 39');
  expect((await sqliteFile(next, 'wardrobe.db-journal'))?.text).toContain('Old hat');
  expect(await stateOf(next)).toEqual(old);
});

test('with the quota full, a restore and a save say so and lose nothing', async ({
  page,
  baseURL: origin = '',
}) => {
  const old = await withOneItem(page);
  const devTools = await page.context().newCDPSession(page);
  const limitTo = (quotaSize?: number) =>
    devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize });

  await limitTo(12 * 2 ** 20);
  const tooLarge = test.info().outputPath('backup.zip');
  await writeFile(tooLarge, await backupOf(13, 2 ** 20));
  await chooseBackup(page, tooLarge);
  await button(page, 'Import').click();
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  expect(await countPhotoFiles(page)).toBe(2);

  await limitTo(1);
  await fillInNewItem(page);
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Storage is full');
  await expect(field(page, 'Name')).toHaveValue('New coat');

  await limitTo(undefined);
  expect(await stateOf(page)).toEqual(old);
});
