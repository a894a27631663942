import type { Page } from '@playwright/test';

import { importRows } from '@/data/spreadsheet/commands';
import { createTag } from '@/data/tags/commands';
import { addWaitingPhotos } from '@/data/waiting/arrivals';

import { readCsv } from '../tests/support/sheets';
import { smallPhoto } from '../tests/support/smallPhoto';
import { button, checkbox, chooseFiles, expect, field, start, test, tile } from './support/app';
import { expectPaywall, leavePaywall } from './support/paywall';
import { seed, seedItem } from './support/seed';

const fact = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).first();

async function typeTag(page: Page, name: string): Promise<void> {
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill(name);
}

async function save(page: Page): Promise<void> {
  await button(page, 'Save').click();
  await expect(page.getByTestId('wear-count')).toBeVisible();
}

async function chooseCurrency(page: Page, from: string, to: string): Promise<void> {
  await button(page, `Currency, ${from}`).click();
  await field(page.getByRole('dialog', { name: 'Currency' }), 'Search').fill(to);
  await button(page, new RegExp(`^${to},`)).click();
}

async function seedWaiting(page: Page, csv: string): Promise<void> {
  await seed(page, async (store) => {
    await importRows(store, readCsv(csv).rows);
    const photo = { ...(await smallPhoto('#3c66a6')), fingerprint: 'a' };
    await addWaitingPhotos(store, [{ fileName: 'a.jpg', photo }], 'USD');
  });
  await page.goto('/add-many');
}

test.describe('a typed tag', () => {
  test('is saved with its item, with or without "Add tag"', async ({ page }) => {
    const id = await seed(page, (store) => seedItem(store));
    await page.goto(`/item/${id}/edit`);
    await typeTag(page, 'x'.repeat(25));
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Save').click();
    await expect(page.getByRole('alert')).toContainText('at most 24');
    await field(page, 'Tag name').fill('wedding');
    await save(page);

    await page.goto(`/item/${id}/edit`);
    await typeTag(page, 'party');
    // In one task, so that the tag cannot exist yet when Save is pressed.
    await page.evaluate(() => {
      for (const label of ['Add tag', 'Save']) {
        document.querySelector<HTMLElement>(`[aria-label="${label}"]`)?.click();
      }
    });
    await expect(page.getByTestId('wear-count')).toBeVisible();
    await page.goto(`/item/${id}/edit`);
    await expect(checkbox(page, 'wedding')).toBeChecked();
    await expect(checkbox(page, 'party')).toBeChecked();
  });

  test('meets the limit at Save, unless it exists already', async ({ page }) => {
    const id = await seed(page, async (store) => {
      for (const name of 'abcde') await createTag(store, name);
      return seedItem(store);
    });
    await page.goto(`/item/${id}/edit`);
    await typeTag(page, 'A');
    await save(page);
    await page.goto(`/item/${id}/edit`);
    await expect(checkbox(page, 'a')).toBeChecked();
    await typeTag(page, 'sixth');
    await button(page, 'Save').click();
    await expectPaywall(page, '5 tags');
    await leavePaywall(page, 'Subscribe');
    await expect(page.getByTestId('wear-count')).toBeVisible();
    await page.goto(`/item/${id}/edit`);
    await expect(checkbox(page, 'sixth')).toBeChecked();
  });

  test('is kept by Done in Add many and by Apply on a selection', async ({ page }) => {
    await seedWaiting(page, 'Name,Category,Photo\nTee,Top,a.jpg');
    await button(page, /^Tee, Top/).click();
    await typeTag(page, 'wedding');
    await button(page, 'Done').click();
    await button(page, 'Save all').click();
    await expect(tile(page, 'Tee')).toBeVisible();

    await button(page, 'Select').click();
    await button(page, 'Select all').click();
    await button(page, 'Tag').click();
    await typeTag(page, 'party');
    await button(page, 'Close').click();
    await button(page, 'Cancel').last().click();
    await button(page, 'Apply').click();
    await tile(page, 'Tee').click();
    await button(page, 'Edit').click();
    await expect(checkbox(page.getByRole('main').last(), 'wedding')).toBeChecked();
    await expect(checkbox(page.getByRole('main').last(), 'party')).toBeChecked();
  });

  test('is not lost by leaving the Tags screen', async ({ page }) => {
    await start(page);
    await page.goto('/settings');
    await button(page, 'Tags').click();
    await typeTag(page, 'wedding');
    await button(page, 'Back').click();
    await button(page, 'Keep editing').click();
    await button(page, 'Add tag').click();
    await expect(button(page, 'Rename wedding')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

test('a half-typed date is refused instead of dropped', async ({ page }) => {
  const id = await seed(page, (store) => seedItem(store));
  await page.goto(`/item/${id}/edit`);
  const date = page.getByLabel('Purchase date');
  await date.pressSequentially('0314');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('day, month and year');
  await date.pressSequentially('03142020');
  await save(page);
  await expect(fact(page, 'Mar 14, 2020')).toBeVisible();
});

test.describe('a price', () => {
  test('takes the currency of its sign, which the form shows and can change', async ({ page }) => {
    const id = await seed(page, (store) => seedItem(store, { currency: 'JPY' }));
    await page.goto(`/item/${id}/edit`);
    await expect(button(page, 'Currency, USD')).toBeVisible();
    await field(page, 'Price').fill('€۴۵');
    await expect(button(page, 'Currency, EUR')).toBeVisible();
    await save(page);
    await expect(fact(page, '€45.00')).toBeVisible();

    await page.goto(`/item/new?from=${id}`);
    await expect(button(page, 'Currency, EUR')).toBeVisible();
    await field(page, 'Price').fill('$ 30');
    await chooseCurrency(page, 'USD', 'GBP');
    await expect(field(page, 'Price')).toHaveValue('30');
    await save(page);
    await expect(fact(page, '£30.00')).toBeVisible();
  });

  test('of a waiting garment can change currency, and follows Settings until it is set', async ({
    page,
  }) => {
    await seedWaiting(
      page,
      'Name,Category,Price,Currency,Photo\nTee,Top,20,EUR,a.jpg\nCoat,Coat,,EUR,a.jpg',
    );
    await button(page, /^Tee, Top/).click();
    await chooseCurrency(page, 'EUR', 'GBP');
    await button(page, 'Done').click();
    await button(page, /^Coat, Outerwear/).click();
    await field(page, 'Price').fill('80');
    await button(page, 'Done').click();
    await button(page, 'Save all').click();
    await tile(page, 'Tee').click();
    await expect(fact(page, '£20.00')).toBeVisible();
    await button(page, 'Back').click();
    await tile(page, 'Coat').click();
    await expect(fact(page, '$80.00')).toBeVisible();
  });
});

test('a long spreadsheet can be imported only once all of it is read', async ({ page }) => {
  await start(page);
  await page.goto('/settings');
  const rows = Array.from({ length: 6000 }, (_, row) => `Tee ${row},${row === 0 ? '€30' : 20}`);
  const buffer = Buffer.from(['Name,Price', ...rows].join('\n'));
  await chooseFiles(page, 'Import spreadsheet', { name: 'a.csv', mimeType: 'text/csv', buffer });
  await expect(button(page, 'Import')).toBeVisible();
  await expect(page.getByText(/€30\.00/)).toHaveCount(1);
  await expect(page.getByText(/\$20\.00/)).toHaveCount(9);
  await button(page, 'Import').click();
  await expect(page.getByText('0 of 6000 ready')).toBeVisible();
});

test('of many tags only a few are drawn, and any can be found', async ({ page }) => {
  const id = await seed(page, async (store) => {
    for (let count = 1000; count < 1500; count++) await createTag(store, `tag ${count}`);
    return seedItem(store);
  });
  await page.goto('/tags');
  await expect(button(page, 'Rename tag 1000')).toBeVisible();
  expect(await button(page, /^Rename/).count()).toBeLessThan(40);

  await page.goto(`/item/${id}/edit`);
  await expect(page.getByRole('checkbox', { name: 'tag' })).toHaveCount(20);
  await button(page, 'See all 500').click();
  await field(page, 'Search').fill('1499');
  await checkbox(page, 'tag 1499').click();
  await button(page, 'Done').click();
  await save(page);
  await page.goto(`/item/${id}/edit`);
  await expect(checkbox(page, 'tag 1499')).toBeChecked();
});
