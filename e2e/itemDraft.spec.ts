import type { Page } from '@playwright/test';

import {
  addItemByForm,
  button,
  chooseFiles,
  expect,
  field,
  photoFile,
  radio,
  start,
  test,
  tiles,
} from './support/app';
import { privateFiles } from './support/storage';

test.beforeEach(({ page }) => start(page));

const isOnDisk = async (page: Page, typed: string) =>
  (await privateFiles(page)).some(({ text }) => text.includes(typed));

/** Writes take turns, so once the brand reaches the disk, the name is committed. */
async function typeName(page: Page, name: string): Promise<void> {
  for (const [label, text] of [
    ['Name', name],
    ['Brand', `Maker of ${name}`],
  ] as const) {
    await field(page, label).fill(text);
    await expect.poll(() => isOnDisk(page, text)).toBe(true);
  }
}

async function expectBlankForm(page: Page): Promise<void> {
  await button(page, 'Add item').click();
  await expect(field(page, 'Name')).toHaveValue('');
}

test('what was typed survives a reload, and is saved once', async ({ page }) => {
  await button(page, 'Add item').click();
  await radio(page, 'Shoes').click();
  await typeName(page, 'Suede boots');
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('Suede boots');
  await expect(radio(page, 'Shoes')).toBeChecked();

  await chooseFiles(page, 'Choose from gallery', await photoFile());
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Name')).toHaveValue('');
  await page.reload();
  await expect(field(page, 'Name')).toHaveValue('');
  await page.goto('/');
  await expect(tiles(page)).toContainText(['Suede boots']);
  await expect(tiles(page)).toHaveCount(1);
});

test('an edit reopens when the app was closed on it, and not after Discard', async ({
  page,
  context,
}) => {
  await addItemByForm(page, { Name: 'Shirt' });
  await button(page, 'Edit').click();
  await typeName(page, 'Oxford shirt');
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/');
  await expect(field(reopened, 'Name')).toHaveValue('Oxford shirt');
  await button(reopened, 'Back').click();
  await button(reopened, 'Discard').click();
  await tiles(reopened).click();
  await button(reopened, 'Edit').click();
  await expect(field(reopened, 'Name')).toHaveValue('Shirt');
});

test('going to another address leaves the form for good', async ({ page }) => {
  await button(page, 'Add item').click();
  await typeName(page, 'Suede boots');
  await page.goto('/');
  await expectBlankForm(page);
});
