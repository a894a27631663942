import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { exportBytes } from '../tests/support/backups';
import { testStore } from '../tests/support/testStore';
import {
  button,
  chooseFiles,
  expect,
  field,
  openTab,
  start,
  test,
  tile,
  tiles,
} from './support/app';
import { holdExport, holdPhotoWrites } from './support/holds';
import { chooseBackup, seed, seedItem } from './support/seed';
import { countPhotoFiles, downloadBackup } from './support/storage';

async function backupOf(name: string): Promise<Buffer> {
  const { store } = await testStore();
  await seedItem(store, { name });
  return exportBytes(store);
}

const seedHat = (page: Page) => seed(page, (store) => seedItem(store, { name: 'Old hat' }));
const expectLastExport = (page: Page, when: string) =>
  expect(page.getByRole('main')).toContainText(new RegExp(`Last export\\s*${when}`));

test('a download counts as a backup only when the user says so, and only for its wardrobe', async ({
  page,
}) => {
  await seedHat(page);
  await downloadBackup(page);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await button(page, 'No').click();
  await expect(page.getByText('does not count as a backup')).toBeVisible();
  await expectLastExport(page, 'Never');

  await downloadBackup(page);
  await page.reload();
  await expect(page.getByText('Do you have the backup file from')).toBeVisible();
  await expectLastExport(page, 'Never');
  await button(page, 'Yes').click();
  await expectLastExport(page, 'Today');

  await chooseBackup(page, await backupOf('New coat'));
  await button(page, 'Import').click();
  await expectLastExport(page, 'Never');
});

test('an export goes on while the user browses, and what they save meanwhile is kept', async ({
  page,
}) => {
  await seedHat(page);
  const release = await holdExport(page);
  const download = page.waitForEvent('download');
  await button(page, 'Export backup').click();
  await expect(button(page, 'Import backup')).toBeDisabled();

  await button(page, 'Back').click();
  const bar = (await page.getByRole('region', { name: 'Backup status' }).boundingBox())!;
  const tabs = (await page.getByRole('tablist').boundingBox())!;
  expect(tabs.y + tabs.height).toBeLessThanOrEqual(bar.y);
  await tile(page, 'Old hat').click();
  await expect(page.getByTestId('wear-count')).toContainText('0');
  await button(page, 'Wore it today').click();
  await expect(page.getByRole('progressbar', { name: 'Exporting' })).toBeVisible();

  await release();
  await download;
  await expect(page.getByText('Did the download finish?')).toBeVisible();
  await expect(page.getByTestId('wear-count')).toContainText('1');
});

test('a restore goes on after Back, can be canceled from anywhere, and says so once', async ({
  page,
}) => {
  const backup = await backupOf('New coat');
  await seedHat(page);
  await button(page, 'Back').click();
  await field(page, 'Search').fill('hat');

  async function restoreAndLeave() {
    await button(page, 'Settings').click();
    const release = await holdPhotoWrites(page);
    await chooseBackup(page, backup);
    await button(page, 'Import').click();
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Restoring your backup' })).toBeVisible();
    await expect(page.getByRole('progressbar', { name: 'Restoring' })).toBeVisible();
    await expect(tiles(page)).toHaveCount(0);
    return release;
  }

  let release = await restoreAndLeave();
  await button(page, 'Cancel').click();
  await release();
  await expect(page.getByText('Canceled. Nothing was changed.')).toBeVisible();
  await expect(tiles(page)).toHaveText([/Old hat/]);
  await expect(field(page, 'Search')).toHaveValue('hat');

  release = await restoreAndLeave();
  await openTab(page, 'Calendar');
  await release();
  await expect(page.getByText('Backup restored')).toHaveCount(1);
  await expect(button(page, 'Next month')).toBeVisible();
  await openTab(page, 'Wardrobe');
  await expect(tiles(page)).toHaveText([/New coat/]);
  expect(await countPhotoFiles(page)).toBe(2);
  await button(page, 'Hide message').click();
  await expect(page.getByText('Backup restored')).toHaveCount(0);
});

test('an empty wardrobe offers to restore a backup', async ({ page }) => {
  await start(page);
  const file = { name: 'b.zip', mimeType: 'application/zip', buffer: await backupOf('New coat') };
  await chooseFiles(page, 'Restore a backup', file);
  await button(page, 'Import').click();
  await expect(page.getByText('Backup restored')).toHaveCount(1);
  await expect(tiles(page)).toHaveText([/New coat/]);
});
