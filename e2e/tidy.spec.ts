import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { addUncutItems } from '../tests/support/uncutItems';
import { button, expect, test, tile } from './support/app';
import { seed } from './support/seed';
import { countPhotoFiles, leaveApp, overwriteDatabase, stateOf } from './support/storage';

const changes = (page: Page) => page.getByTestId('tidy-change');
const MODEL_TIME = { timeout: 60_000 };

async function startTidying(page: Page): Promise<void> {
  await page.goto('/settings');
  await button(page, 'Tidy my closet').click();
  await button(page, 'Start tidying').click();
}

test.beforeEach(({ page }) => seed(page, addUncutItems));

test('a tidy goes on elsewhere, shows its changes, makes those chosen and is undone', async ({
  page,
}) => {
  const before = await stateOf(page);
  await startTidying(page);
  await expect(page.getByRole('progressbar').or(changes(page).first())).toBeVisible();
  await page.goto('/');
  await button(page, 'See changes').click(MODEL_TIME);

  await expect(changes(page)).toHaveCount(2);
  await expect(changes(page).last()).toHaveAccessibleName(/^Red t-shirt, Cut-out, T-shirt/i);
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await changes(page).first().click();
  await expect(changes(page).first()).toHaveAccessibleName('Green bottom, Stays as it is');
  await button(page, 'Tidy 1 item').click();

  await expect(tile(page, 'Green bottom')).toBeVisible();
  await tile(page, 'Red t-shirt').click();
  await expect(button(page, 'Use original photo')).toBeVisible();
  expect(await countPhotoFiles(page)).toBe(before.fileCount + 2);

  await page.goto('/tidy');
  await button(page, 'Undo last tidy').click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  expect(await stateOf(page)).toEqual(before);
});

test('only a wardrobe of format 1 is offered a tidy, and only once', async ({ page }) => {
  await page.goto('/');
  await expect(tile(page, 'Green bottom')).toBeVisible();
  await expect(button(page, 'Tidy my closet')).toBeHidden();

  await leaveApp(page);
  await overwriteDatabase(page, 0, readFileSync(join(__dirname, '../tests/fixtures/format-1.db')));
  await page.goto('/');
  await button(page, 'Hide offer').click();
  await expect(button(page, 'Tidy my closet')).toBeHidden();
  await page.reload();
  await expect(tile(page, 'Linen shirt')).toBeVisible();
  await expect(button(page, 'Tidy my closet')).toBeHidden();
});

test.describe('without the model', () => {
  test.use({ serviceWorkers: 'block' });

  test('a tidy stops, and is canceled or tried again', async ({ page, context }) => {
    await context.route('**/*.tflite', (route) => route.abort());
    const before = await stateOf(page);
    await startTidying(page);
    await expect(page.getByRole('heading', { name: 'Tidying has stopped' })).toBeVisible();
    await button(page, 'Cancel').click();
    await button(page, 'Start tidying').click();
    await expect(button(page, 'Try again')).toBeVisible();

    await context.unroute('**/*.tflite');
    await button(page, 'Try again').click();
    await button(page, 'Discard all').click(MODEL_TIME);
    await button(page, 'Discard').click();
    await expect(button(page, 'Export backup')).toBeVisible();
    expect(await stateOf(page)).toEqual(before);
  });
});

test('the message after a tidy undoes it', async ({ page }) => {
  await startTidying(page);
  await button(page, 'Tidy 2 items').click(MODEL_TIME);
  await button(page, 'Undo').click();
  await expect(page.getByText('Undone', { exact: true })).toBeVisible();
  await expect(tile(page, 'Green bottom')).toBeVisible();
});
