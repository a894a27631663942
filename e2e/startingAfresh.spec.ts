import type { Page } from '@playwright/test';

import { createCollection } from '@/data/collections/commands';

import { trySamples } from '../scripts/harness/samples';
import {
  addItemByForm,
  button,
  chooseFiles,
  expect,
  field,
  openTab,
  photoFile,
  start,
  test,
  tile,
  tiles,
} from './support/app';
import { holdExport, holdPhotosAfter } from './support/holds';
import { leavePaywall } from './support/paywall';
import { chooseBackup, seed, seedItem } from './support/seed';
import { countPhotoFiles, downloadBackup, privateFiles } from './support/storage';

const photos = (count: number) =>
  Promise.all(Array.from({ length: count }, (_, at) => photoFile(undefined, `${at + 1}.jpg`)));

async function addMany(page: Page, count: number): Promise<void> {
  await button(page, 'Add many').click();
  await chooseFiles(page, 'Choose from gallery', await photos(count));
}

async function deleteAllData(page: Page): Promise<void> {
  await button(page, 'Delete all data').click();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page.getByText('All data deleted')).toBeVisible();
}

test('a restore stays in Settings, and forgets the search, the filter and the Log’s picks', async ({
  page,
}) => {
  const trip = await seed(page, async (store) => {
    const hat = await seedItem(store, { name: 'Hat' });
    await seedItem(store, { name: 'Coat' });
    return createCollection(store, { kind: 'look', name: 'Trip', itemIds: [hat] });
  });
  const backup = await downloadBackup(page);
  await page.goto(`/?collection=${trip}`);
  await field(page, 'Search').fill('hat');
  await openTab(page, 'Log');
  await tile(page, 'Coat').click();
  await expect(tile(page, 'Coat')).toBeChecked();
  await openTab(page, 'Wardrobe');
  await expect(button(page, 'Show all')).toBeVisible();

  await button(page, 'Settings').click();
  await chooseBackup(page, backup.bytes);
  await button(page, 'Import').click();
  await expect(page.getByText('Backup restored')).toBeVisible();
  await expect(page).toHaveURL('/settings');
  await button(page, 'Back').click();
  await expect(field(page, 'Search')).toHaveValue('');
  await expect(tiles(page)).toHaveCount(2);
  await openTab(page, 'Log');
  await expect(tile(page, 'Coat')).not.toBeChecked();
});

test('"Delete all data" during Add many leaves nothing', async ({ page }) => {
  await start(page);
  const release = await holdPhotosAfter(page, 9);
  await addMany(page, 60);
  await expect(page.getByText(/Reading photo ([4-9]|10) of 60/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await deleteAllData(page);
  await release();

  await button(page, 'Add many').click();
  await expect(page.getByText('A whole closet at once')).toBeVisible();
  await chooseFiles(page, 'Choose from gallery', await photoFile('#aa2222', 'after.jpg'));
  await expect(page.getByText('Reading photo')).toBeHidden();
  await expect.poll(() => countPhotoFiles(page)).toBe(2);
  await page.reload();
  await expect(page.getByTestId('waiting-item')).toHaveCount(1);
  await expect(page.getByText('Pick again')).toHaveCount(0);
});

test('"Delete all data" stops an export, and leaves no copy of it', async ({ page }) => {
  await seed(page, (store) => seedItem(store));
  const downloads: unknown[] = [];
  page.on('download', (download) => downloads.push(download));
  const release = await holdExport(page);
  await button(page, 'Export backup').click();
  const deleted = deleteAllData(page);
  await expect(button(page, 'Delete')).toHaveAttribute('aria-busy', 'true');
  await release();
  await deleted;
  await expect(page.getByRole('region', { name: 'Backup status' })).toHaveCount(0);
  expect((await privateFiles(page)).filter(({ path }) => path.startsWith('exports'))).toEqual([]);
  expect(downloads).toEqual([]);
});

test('closing while photos are read says which to pick again, until they are', async ({ page }) => {
  await start(page);
  await holdPhotosAfter(page, 3);
  await addMany(page, 12);
  await expect(page.getByText('Reading photo 4 of 12')).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('3 garments waiting to be saved, 9 photos to pick')).toBeVisible();
  await button(page, 'Review').click();
  await expect(page.getByText(/before 9 photos were read.*: 4\.jpg, .* and 6 more/)).toBeVisible();
  await button(page, 'List them all').click();
  await expect(page.getByText('11.jpg, 12.jpg.')).toBeVisible();

  await chooseFiles(page, 'Choose from gallery', (await photos(11)).slice(3));
  await expect(page.getByText(/of 11 ready/)).toBeVisible();
  await expect(page.getByText('Reading photo')).toBeHidden();
  await page.reload();
  await expect(page.getByText('before 1 photo was read. Pick again: 12.jpg.')).toBeVisible();
  await button(page, 'Dismiss').click();
  await expect(page.getByText('Pick again')).toHaveCount(0);
});

test('after a recovery, Add many fills the new wardrobe', async ({ page }) => {
  await start(page);
  await addMany(page, 1);
  await expect(page.getByText('Reading photo')).toBeHidden();
  await button(page, 'Back').click();
  await button(page, 'Settings').click();
  await page.evaluate(() => {
    const post = Worker.prototype.postMessage;
    addEventListener('mend', () => (Worker.prototype.postMessage = post));
    Worker.prototype.postMessage = function (...message: unknown[]) {
      if (location.pathname === '/tags') throw new Error('database disk image is malformed');
      Reflect.apply(post, this, message);
    };
  });
  await button(page, 'Tags').click();
  await button(page, 'Begin with an empty wardrobe').click();
  await page.evaluate(() => dispatchEvent(new Event('mend')));
  await button(page, 'Start over').click();
  await button(page, 'Start').click();
  await page.evaluate(() => history.go(-2));

  await addMany(page, 2);
  await expect(page.getByText('Reading photo')).toBeHidden();
  await expect(page.getByTestId('waiting-item')).toHaveCount(2);
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('"Clear samples" forgets the search, and keeps the user’s draft and photos', async ({
  page,
}) => {
  await trySamples(page);
  await addItemByForm(page, { Name: 'My shirt' });
  await button(page, 'Back').click();
  await openTab(page, 'Log');
  await tile(page, 'My shirt').click();
  await field(page, 'Note').fill('Picnic');
  await openTab(page, 'Wardrobe');
  const release = await holdPhotosAfter(page, 3);
  await addMany(page, 8);
  await button(page, 'Back').click();
  await field(page, 'Search').fill('trench');

  await button(page, 'Clear samples').click();
  await expect(tiles(page)).toHaveText([/My shirt/]);
  await expect(field(page, 'Search')).toHaveValue('');
  await release();
  await expect(page.getByText('8 garments waiting')).toBeVisible();
  await openTab(page, 'Log');
  await expect(field(page, 'Note')).toHaveValue('Picnic');
  await expect(tile(page, 'My shirt')).toBeChecked();
});

test('a tagging that clears the samples at the paywall goes on', async ({ page }) => {
  await trySamples(page);
  await addItemByForm(page, { Name: 'My shirt' });
  await button(page, 'Back').click();
  await field(page, 'Search').fill('my shirt');
  await button(page, 'Select').click();
  await tile(page, 'My shirt').click();
  await button(page, 'Tag').click();
  for (const name of ['one', 'two', 'three']) {
    await button(page, 'New tag').click();
    await field(page, 'Tag name').fill(name);
    await button(page, 'Add tag').click();
  }
  await leavePaywall(page, 'Clear samples');
  await button(page, 'Apply').click();

  await tile(page, 'My shirt').click();
  await expect(page.getByRole('main').last()).toContainText(/one.*three.*two/);
  await button(page, 'Back').click();
  await expect(field(page, 'Search')).toHaveValue('');
});
