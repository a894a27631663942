import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { button, chooseFiles, expect, field, photoFile, radio, start, test } from './support/app';

const morePhotos = (page: Page) => page.getByRole('button', { name: /^Remove photo/ });

async function openForm(page: Page, category: string): Promise<void> {
  await button(page, 'Add item').click();
  await chooseFiles(page, 'Choose from gallery', await photoFile());
  await radio(page, category).click();
  await radio(page, 'Yellow').click();
}

async function save(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

test('a kind names the garment, implies its warmth, and goes with its category', async ({
  page,
}) => {
  await start(page);
  await openForm(page, 'Bottom');
  await radio(page, 'Shorts').click();
  await button(page, 'More details').click();
  await radio(page, 'Plain').click();
  await expect(field(page, 'Name')).toHaveAttribute('placeholder', 'Yellow shorts');
  await expect(radio(page, 'Light')).toBeChecked();
  await radio(page, 'Warm').click();
  await radio(page, 'Skirt').click();
  await expect(radio(page, 'Warm')).toBeChecked();
  await button(page, 'Clear Warmth').click();
  await expect(radio(page, 'Medium')).toBeChecked();

  await radio(page, 'Top').click();
  await expect(radio(page, 'Skirt')).toBeHidden();
  await radio(page, 'Blouse').click();
  await radio(page, 'Bottom').click();
  await radio(page, 'Jeans').click();
  await button(page, 'Clear Kind').click();
  await expect(field(page, 'Name')).toHaveAttribute('placeholder', 'Yellow bottom');
});

test('a typed kind counts unconfirmed, and is offered again in its category', async ({ page }) => {
  await start(page);
  await openForm(page, 'Top');
  await button(page, 'New kind').click();
  await field(page, 'Kind name').fill('x'.repeat(25));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('24 characters');
  await field(page, 'Kind name').fill('Kimono');
  await button(page, 'Save and add another').click();
  await expect(field(page, 'Kind name')).toBeHidden();

  await radio(page, 'Top').click();
  await radio(page, 'Kimono').click();
  await radio(page, 'Shoes').click();
  await expect(radio(page, 'Kimono')).toBeHidden();
  await button(page, 'New kind').click();
  await field(page, 'Kind name').fill('jeans');
  await expect(page.getByText('This kind is under Bottom')).toBeVisible();
  await button(page, 'Add kind').click();
  await expect(radio(page, 'Bottom')).toBeChecked();
  await expect(radio(page, 'Jeans')).toBeChecked();
});

test('more details wait until they have a value or an error, and survive an edit', async ({
  page,
}) => {
  await start(page);
  await openForm(page, 'Top');
  await field(page, 'Name').press('Enter');
  await expect(field(page, 'Price')).toBeFocused();
  await expect(field(page, 'Notes')).toBeHidden();
  await button(page, 'More details').click();
  for (const color of ['Red', 'White']) {
    await button(page, 'Add color').click();
    await expect(radio(page, color)).toHaveCount(1);
    await button(page, color).click();
  }
  await expect(button(page, 'Add color')).toBeHidden();
  await radio(page, 'Red').click();
  await expect(button(page, 'Remove Red')).toBeHidden();
  await radio(page, 'Gift').click();
  await field(page, 'Notes').fill('x'.repeat(1001));
  await button(page, 'More details').click();
  await expect(field(page, 'Notes')).toBeHidden();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toBeInViewport();
  await field(page, 'Notes').fill('Hand wash\nDry flat');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  await save(page);

  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Rugby');
  await save(page);
  await button(page, 'Edit').click();
  await expect(field(page, 'Notes')).toHaveValue('Hand wash\nDry flat');
  await expect(radio(page, 'Gift')).toBeChecked();
  await expect(button(page, 'Remove White')).toBeVisible();
});

test('five more photos are saved with the item, can be removed, and are not copied', async ({
  page,
}) => {
  await start(page);
  await openForm(page, 'Top');
  await button(page, 'More details').click();
  await expect(button(page, /^(Take photo|Choose from gallery)$/)).toHaveCount(2);
  const notAPhoto = { name: 'bill.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('text') };
  const six = await Promise.all([1, 2, 3, 4, 5, 6].map((shade) => photoFile(`#${shade}00`)));
  await chooseFiles(page, 'Add from gallery', [notAPhoto, ...six]);
  await expect(page.getByRole('alert')).toContainText(/bill\.jpg.*the last one was left out/);
  await expect(morePhotos(page)).toHaveCount(5);
  await expect(button(page, 'Add from gallery')).toBeHidden();
  await save(page);
  const id = new URL(page.url()).pathname.split('/').at(-1)!;

  await button(page, 'Edit').click();
  await button(page, 'Remove photo 2').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await save(page);
  await button(page, 'Edit').click();
  await expect(morePhotos(page)).toHaveCount(4);

  await page.goto(`/item/new?from=${id}`);
  await button(page, 'More details').click();
  await expect(button(page, 'Add from gallery')).toBeVisible();
  await expect(morePhotos(page)).toHaveCount(0);
});
