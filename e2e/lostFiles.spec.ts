import { rmSync, truncateSync } from 'node:fs';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { filesIn } from '../scripts/project';
import { paddedPhoto } from '../tests/support/smallPhoto';
import { addItem } from '../tests/support/testStore';
import { expect, test } from './support/app';
import { seed } from './support/seed';
import { downloadBackup, stateIn } from './support/storage';

/** Chromium keeps a value of this size in a file of its own. */
const LARGE = 200_000;

test('photos whose files the browser has lost or emptied do not stop a backup', async ({
  playwright,
  launchOptions,
  baseURL,
}, testInfo) => {
  const profile = testInfo.outputPath('profile');
  async function inBrowser(visit: (page: Page) => Promise<void>): Promise<void> {
    const options = { ...launchOptions, baseURL };
    const context = await playwright.chromium.launchPersistentContext(profile, options);
    await visit(await context.newPage()).finally(() => context.close());
  }

  await inBrowser((page) =>
    seed(page, async (store) => {
      for (let count = 0; count < 3; count++) {
        await addItem(store, {}, await paddedPhoto(LARGE));
      }
    }),
  );
  const folder = join(profile, 'Default/IndexedDB');
  const [lost, emptied] = filesIn(folder).filter((file) => file.includes('.blob'));
  rmSync(join(folder, lost!));
  truncateSync(join(folder, emptied!));

  await inBrowser(async (page) => {
    await page.goto('/settings');
    const { bytes } = await downloadBackup(page);
    await expect(page.getByText('without 2 photos that could not be found')).toBeVisible();
    expect(await stateIn(bytes)).toMatchObject({ tables: { items: { length: 3 } }, fileCount: 4 });
  });
});
