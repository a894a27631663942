import type { Page } from '@playwright/test';

import { logOutfit } from '@/data/outfits/commands';
import { addWaitingPhotos } from '@/data/waiting/arrivals';
import { dayAt } from '@/domain/day';

import { paddedPhoto } from '../tests/support/smallPhoto';
import { addItem } from '../tests/support/testStore';
import { button, expect, field, test as base, tile, tiles } from './support/app';
import { seed } from './support/seed';
import { countPhotoFiles, leaveApp, privateFiles } from './support/storage';

const QUOTA = 40 * 2 ** 20;

// A private window keeps its files in memory, and counts them differently from those on a disk.
const test = base.extend({
  context: async ({ playwright, launchOptions, baseURL, viewport }, provide, testInfo) => {
    const options = {
      ...launchOptions,
      baseURL,
      viewport,
      timezoneId: 'UTC',
      serviceWorkers: 'block',
    } as const;
    const profile = testInfo.outputPath('profile');
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    await provide(context);
    await context.close();
  },
});

/** Lets other files take every byte that the quota has left. */
async function fillStorage(page: Page): Promise<void> {
  // While SQLite runs, the browser keeps some room for each of its files.
  await leaveApp(page);
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    for await (const file of (await root.getDirectoryHandle('expo-sqlite')).values()) {
      const isFree = () =>
        (file as FileSystemFileHandle).createWritable().then(
          (stream) => stream.abort().then(() => true),
          () => false,
        );
      while (!(await isFree()));
    }
    const folder = await root.getDirectoryHandle('filler', { create: true });
    async function add(size: number): Promise<void> {
      const file = await folder.getFileHandle(crypto.randomUUID(), { create: true });
      const stream = await file.createWritable();
      await stream.truncate(size);
      await stream.close();
    }
    for (let size = 2 ** 25; size >= 512;) await add(size).catch(() => (size /= 2));
  });
}

/** Gives the app room to take its reserve, fills the rest, and opens a screen. */
async function openWithStorageFull(page: Page, path: string): Promise<void> {
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry('filler', { recursive: true }).catch(() => undefined);
  });
  await page.reload();
  await expect.poll(() => reserveBytes(page)).toBeGreaterThanOrEqual(5 * 2 ** 20);
  await fillStorage(page);
  await page.goto(path);
}

function reserveBytes(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('reserve');
    let bytes = 0;
    for await (const file of folder.values()) {
      if (file.kind === 'file' && !file.name.endsWith('.crswap'))
        bytes += (await file.getFile()).size;
    }
    return bytes;
  });
}

test('with the quota used up, everything can still be deleted', async ({
  page,
  baseURL: origin = '',
}) => {
  test.slow();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: QUOTA });
  const photo = await paddedPhoto(1000);
  const hat = await seed(page, async (store, { now }) => {
    const itemIds = [];
    for (const name of ['Hat', 'Belt', 'Coat', 'Dress'])
      itemIds.push(await addItem(store, { name }, photo));
    await logOutfit(
      store,
      { date: dayAt(now, 'UTC'), note: 'Picnic', itemIds: itemIds.slice(1) },
      'ask',
    );
    await addWaitingPhotos(store, [{ fileName: 'scarf.jpg', photo }], 'USD');
    return itemIds[0]!;
  });
  const confirm = (verb: string) => button(page.getByRole('dialog'), verb).click();

  await test.step('adding is refused', async () => {
    await openWithStorageFull(page, `/item/${hat}`);
    await button(page, 'Wore it today').click();
    await expect(page.getByRole('alert')).toContainText('Storage is full');
  });

  await test.step('an item', async () => {
    await openWithStorageFull(page, `/item/${hat}`);
    await button(page, 'Delete').click();
    await confirm('Delete');
    await expect(tiles(page)).toHaveCount(3);
    expect(await countPhotoFiles(page)).toBe(8);
  });

  await test.step('an outfit', async () => {
    await openWithStorageFull(page, '/calendar');
    await button(page, 'Delete').click();
    await confirm('Delete');
    await expect(page.getByText('Picnic')).toBeHidden();
  });

  await test.step('several items', async () => {
    await openWithStorageFull(page, '/');
    await button(page, 'Select').click();
    for (const name of ['Belt', 'Coat']) await tile(page, name).click();
    await button(page, 'Delete').click();
    await confirm('Delete');
    await expect(tiles(page)).toHaveCount(1);
  });

  await test.step('a waiting garment', async () => {
    await openWithStorageFull(page, '/add-many');
    await button(page, 'Select all').click();
    await button(page, 'Remove').click();
    await confirm('Remove');
    await expect.poll(() => countPhotoFiles(page)).toBe(2);
  });

  await test.step('all data', async () => {
    await openWithStorageFull(page, '/settings');
    await button(page, 'Delete all data').click();
    await field(page, 'Type DELETE to confirm').fill('DELETE');
    await button(page, 'Delete').click();
    await expect(page.getByText('All data deleted')).toBeVisible();
    expect(await countPhotoFiles(page)).toBe(0);
    expect((await privateFiles(page)).filter(({ text }) => text.includes('Dress'))).toEqual([]);
  });
});
