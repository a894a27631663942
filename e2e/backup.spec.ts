import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { CHANGES_BEFORE_REMINDER } from '@/data/backup/reminder';
import { setFavorite } from '@/data/items/commands';

import { exportBytes } from '../tests/support/backups';
import { fillEveryTable } from '../tests/support/everyTable';
import { smallPhoto } from '../tests/support/smallPhoto';
import { addItem, testStore } from '../tests/support/testStore';
import { button, expect, field, test, tiles } from './support/app';
import { chooseBackup, restore, seed, seedItem } from './support/seed';
import {
  countPhotoFiles,
  downloadBackup,
  leaveApp,
  overwriteDatabase,
  privateFiles,
  sqliteFile,
  stateIn,
  stateOf,
} from './support/storage';

const PAGE_SIZE = 4096;

async function fullBackup(): Promise<Buffer> {
  const { store } = await testStore();
  const photo = await smallPhoto();
  await fillEveryTable(store, () => photo);
  return exportBytes(store);
}

const violations = async (page: Page) => (await new AxeBuilder({ page }).analyze()).violations;

test('import refuses half a backup, asks before it replaces, and export gives it all back', async ({
  page,
}) => {
  const backup = await fullBackup();
  await seed(page, (store) => seedItem(store, { name: 'Old hat' }));
  await expect(page.getByRole('main')).toContainText(/Last export\s*Never/);

  await chooseBackup(page, backup.subarray(0, backup.length / 2));
  await expect(page.getByRole('alert')).toContainText('the end of the file is missing');
  expect(await violations(page)).toEqual([]);

  await chooseBackup(page, backup);
  await expect(page.getByRole('dialog')).toContainText(
    /Jun 15, 2026 and holds 3 items, 2 outfits, 2 tags, 2 collections.*here now: 1 item\./s,
  );
  await button(page, 'Cancel').click();
  expect(await countPhotoFiles(page)).toBe(2);

  await chooseBackup(page, backup);
  await button(page, 'Import').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  const exported = await downloadBackup(page);
  expect(exported.name).toMatch(/^wardrobe-backup-\d{4}-\d\d-\d\d\.zip$/);
  expect(await stateIn(exported.bytes)).toEqual(await stateIn(backup));
  expect(await countPhotoFiles(page)).toBe(10);

  // A download may outlast a reload, so its copy goes only at a later launch.
  await page.reload();
  await expect(button(page, 'Yes')).toBeVisible();
  const copies = async () => (await privateFiles(page)).filter((f) => f.path.startsWith('exports'));
  expect(await copies()).toHaveLength(1);
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await page.reload();
  await expect.poll(copies).toEqual([]);
});

test('a long export loses no byte', async ({ page }) => {
  const { store } = await testStore();
  for (let count = 0; count < 64; count++) {
    const photo = await smallPhoto();
    await addItem(
      store,
      {},
      { ...photo, full: Buffer.concat([photo.full, Buffer.alloc(330_000, `photo ${count}`)]) },
    );
  }
  const backup = await exportBytes(store);
  await restore(page, backup);
  expect(await stateIn((await downloadBackup(page)).bytes)).toEqual(await stateIn(backup));
});

test('the reminder appears after enough changes, and stays hidden once dismissed', async ({
  page,
}) => {
  await seed(page, async (store, world) => {
    const ids = [];
    for (let count = 0; count < CHANGES_BEFORE_REMINDER; count++) ids.push(await seedItem(store));
    // Changed an hour after the restore, as it will seem.
    world.now += 3_600_000;
    await setFavorite(store, ids, true);
  });
  await page.clock.setFixedTime(Date.now() + 2 * 3_600_000);
  await page.goto('/');
  await button(page, 'Hide reminder').click();
  await expect(button(page, 'Back up')).toBeHidden();
  await expect(tiles(page).first()).toBeVisible();
});

test('a damaged database is kept through a restore, until "Delete all data" leaves nothing', async ({
  page,
}) => {
  const backup = await fullBackup();
  await seed(page, (store) => seedItem(store, { name: 'Old hat' }));
  await leaveApp(page);
  // The first page of the items table, which opening the database does not read.
  await overwriteDatabase(page, PAGE_SIZE, [7, 7, 7, 7]);
  const damaged = await sqliteFile(page, 'wardrobe.db');

  await page.goto('/');
  await expect(page.getByText('The file that holds your wardrobe is damaged')).toBeVisible();
  expect(await violations(page)).toEqual([]);
  await chooseBackup(page, backup);
  await button(page, 'Import').click();
  await expect(tiles(page)).toHaveCount(2);
  expect(await sqliteFile(page, 'wardrobe.db')).toEqual(damaged);
  expect(await stateOf(page)).toEqual({ ...(await stateIn(backup)), fileCount: 12 });

  await button(page, 'Delete all data').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
  expect(await countPhotoFiles(page)).toBe(0);
  const left = (await privateFiles(page)).map(({ text }) => text).join();
  expect(/Old hat|Linen|Lisbon|Dinner|JFIF/.exec(left)?.[0]).toBeUndefined();
});

test('a database from a newer release is refused by name, and kept if one starts over', async ({
  page,
}) => {
  await restore(page, await fullBackup());
  await leaveApp(page);
  await overwriteDatabase(page, 60, [0, 0, 0, 99]);
  const newer = await sqliteFile(page, 'wardrobe.db');

  await page.goto('/');
  await expect(page.getByRole('alert')).toContainText('newer version of the app (format 99');
  await button(page, 'Begin with an empty wardrobe').click();
  await button(page, 'Start over').click();
  await button(page, 'Start').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
  expect(await sqliteFile(page, 'wardrobe.db')).toEqual(newer);
  expect(await countPhotoFiles(page)).toBe(10);
});

test('an unexpected error shows a screen that leads back to the Wardrobe', async ({ page }) => {
  await seed(page, (store) => seedItem(store));
  await page.addInitScript(() => {
    const post = Worker.prototype.postMessage;
    Worker.prototype.postMessage = function (message: unknown) {
      if (location.pathname === '/tags' && JSON.stringify(message).includes('FROM tags')) {
        throw new Error('a glitch');
      }
      post.call(this, message);
    };
  });
  await page.goto('/tags');
  await expect(page.getByRole('alert')).toContainText('Something went wrong: a glitch');
  await button(page, 'Back to Wardrobe').click();
  await expect(tiles(page)).toHaveCount(1);
});
