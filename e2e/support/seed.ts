import { expect, type Page } from '@playwright/test';

import type { Store } from '@/data/store';
import { COLOR_SWATCHES } from '@/domain/item/choices';
import type { ItemInput } from '@/domain/item/input';

import { exportBytes } from '../../tests/support/backups';
import { smallPhoto } from '../../tests/support/smallPhoto';
import { addItem, testStore } from '../../tests/support/testStore';
import { button, chooseFiles } from './app';

/** The clock of the wardrobe being built. Set `now` to add an item or an outfit in the past. */
type World = Awaited<ReturnType<typeof testStore>>['world'];

/** Adds an item with a real JPEG in its color, and gives its id. */
export async function seedItem(store: Store, fields: Partial<ItemInput> = {}): Promise<string> {
  const photo = await smallPhoto(COLOR_SWATCHES[fields.color ?? 'gray']);
  return addItem(store, fields, { ...photo, fingerprint: store.newId() });
}

/** Presses "Import backup" and chooses the file. */
export function chooseBackup(page: Page, file: string | Buffer): Promise<void> {
  const name = { name: 'backup.zip', mimeType: 'application/zip' };
  return chooseFiles(
    page,
    'Import backup',
    typeof file === 'string' ? file : { ...name, buffer: file },
  );
}

/** Restores a backup, given as a path or as bytes, and leaves the page on Settings. */
export async function restore(page: Page, file: string | Buffer, timeout = 30_000): Promise<void> {
  await page.goto('/settings');
  const start = button(page, 'Start');
  await start.or(button(page, 'Import backup')).waitFor();
  if (await start.isVisible()) await start.click();
  await chooseBackup(page, file);
  await button(page, 'Import').click({ timeout });
  await expect(page.getByText('Backup restored')).toBeVisible({ timeout });
}

/**
 * Builds a wardrobe in Node, with no limits and by the page's clock and time zone, and restores it
 * in the page. Gives what `build` gives.
 */
export async function seed<T>(
  page: Page,
  build: (store: Store, world: World) => Promise<T>,
): Promise<T> {
  const { store, world } = await testStore(
    await page.evaluate(() => ({
      now: Date.now(),
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    })),
  );
  const built = await build(store, world);
  await restore(page, await exportBytes(store));
  return built;
}
