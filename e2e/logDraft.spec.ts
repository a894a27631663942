import type { Page } from '@playwright/test';

import { button, expect, field, openTab, test, tile } from './support/app';
import { dayCell, TODAY } from './support/outfits';
import { seed, seedItem } from './support/seed';
import { storedRows } from './support/storedRows';

const shownDay = (page: Page) => page.getByRole('button', { name: /^Date, / });

test.beforeEach(async ({ page }) => {
  await page.clock.setFixedTime(`${TODAY}T23:58:00Z`);
  await seed(page, async (store) => {
    await seedItem(store, { name: 'Shirt' });
    await seedItem(store, { name: 'Jeans', category: 'bottom' });
  });
  await page.goto('/log');
});

test('picks and note keep their day over midnight and a restart, and go once saved', async ({
  page,
}) => {
  await button(page, 'Previous day').click();
  await tile(page, 'Shirt').click();
  await field(page, 'Note').fill('Picnic');
  await expect
    .poll(async () => JSON.stringify((await storedRows(page)).device_state))
    .toContain('Picnic');
  await page.clock.setFixedTime('2026-06-16T00:01:00Z');
  await page.reload();
  await expect(tile(page, 'Shirt')).toBeChecked();
  await expect(field(page, 'Note')).toHaveValue('Picnic');
  await expect(page.getByText('For Sunday, June 14')).toBeVisible();
  await button(page, 'Save').click();
  await expect(dayCell(page, '2026-06-14')).toHaveAccessibleName(/Shirt/);

  await page.goto('/log');
  await expect(tile(page, 'Shirt')).not.toBeChecked();
  await expect(shownDay(page)).toHaveText('Today');
});

test('a draft begun for today stays on that day, until it is moved', async ({ page }) => {
  await tile(page, 'Shirt').click();
  await page.clock.setFixedTime('2026-06-16T00:01:00Z');
  await expect(page.getByText('For Monday, June 15')).toBeVisible();
  await button(page, 'Use today').click();
  await button(page, 'Save').click();
  await expect(dayCell(page, '2026-06-16')).toHaveAccessibleName(/today, Shirt/);
});

test('a day chosen with nothing picked is forgotten, and Style this is for today', async ({
  page,
}) => {
  await button(page, 'Previous day').click();
  await expect(shownDay(page)).toHaveText('Yesterday');
  await openTab(page, 'Wardrobe');
  await openTab(page, 'Log');
  await expect(shownDay(page)).toHaveText('Today');

  await button(page, 'Previous day').click();
  await tile(page, 'Jeans').click();
  await openTab(page, 'Wardrobe');
  await tile(page, 'Shirt').click();
  await button(page, 'Style this').click();
  await expect(shownDay(page)).toHaveText('Today');
  await button(page, 'Undo').click();
  await expect(shownDay(page)).toHaveText('Yesterday');
  await expect(tile(page, 'Jeans')).toBeChecked();
});
