import type { Page } from '@playwright/test';

import { button, chooseFiles, expect, field, photoFile, radio, start, test } from './support/app';

const waiting = (page: Page) => page.getByTestId('waiting-item');

async function addPhotos(page: Page, ...colors: string[]): Promise<void> {
  await start(page);
  await button(page, 'Add many').click();
  const files = await Promise.all(colors.map((color, at) => photoFile(color, `${at}.jpg`)));
  await chooseFiles(page, 'Choose from gallery', files);
  await expect(waiting(page)).toHaveCount(colors.length);
  await expect(page.locator('[aria-busy="true"]')).toHaveCount(0, { timeout: 30_000 });
}

test('Next saves a garment and opens the one after it, with nothing carried over', async ({
  page,
}) => {
  await addPhotos(page, '#3c66a6', '#b9352f');
  await waiting(page).first().click();
  await radio(page, 'Bottom').click();
  await radio(page, 'Skirt').click();
  await radio(page, 'Yellow').click();
  await field(page, 'Name').fill('Pleats');
  await field(page, 'Price').fill('lots');
  await button(page, 'More details').click();
  await field(page, 'Notes').fill('Hem is loose');
  await button(page, 'Next').click();
  await expect(page.getByText('Check “Price”.')).toBeVisible();
  await field(page, 'Price').fill('40');
  await button(page, 'Next').click();

  await expect(field(page, 'Name')).toHaveValue('');
  await expect(field(page, 'Price')).toHaveValue('');
  await expect(button(page, 'Next')).toBeHidden();
  await button(page, 'Done').click();
  await button(page, 'Pleats, Bottom, Skirt, Yellow').click();
  await expect(field(page, 'Notes')).toHaveValue('Hem is loose');
});

test('one tap confirms an unsure guess', async ({ page }) => {
  // Halfway between two colors, and no garment at all.
  await addPhotos(page, '#2f8f8f');
  const unsure = (await waiting(page).getAttribute('aria-label'))!;
  expect(unsure).toMatch(/, Unsure$/);
  await button(page, 'Check 1 unsure').click();
  await button(page, 'That’s right').click();
  await expect(button(page, /\?$|That’s right/)).toHaveCount(0);
  await page.reload();
  await expect(waiting(page)).toHaveAccessibleName(unsure.replace(/, Unsure$/, ''));
});

test('a new photo replaces a garment’s own and keeps what was typed', async ({ page }) => {
  await addPhotos(page, '#3c66a6');
  await waiting(page).click();
  await field(page, 'Name').fill('Scarf');
  await expect(button(page, 'Retake')).toBeVisible();
  const notAPhoto = { name: 'bill.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  await chooseFiles(page, 'Choose another', notAPhoto);
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('bill.jpg');
  await chooseFiles(page, 'Choose another', await photoFile('#b9352f'));
  await expect(radio(page, 'Red')).toBeChecked({ timeout: 30_000 });
  await button(page, 'Done').click();
  await expect(waiting(page)).toHaveAccessibleName(/^Scarf, .*Red/);
});
