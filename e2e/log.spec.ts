import type { Page } from '@playwright/test';

import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import type { Store } from '@/data/store';

import { setPlan } from '../scripts/harness/plan';
import {
  button,
  checkbox,
  chooseEnglish,
  expect,
  field,
  openTab,
  test,
  tile,
  tiles,
} from './support/app';
import { dayCell, expectWears, prompt, TODAY } from './support/outfits';
import { seed, seedItem } from './support/seed';

test.beforeEach(({ page }) => page.clock.setFixedTime(`${TODAY}T12:00:00Z`));

async function threeItems(store: Store) {
  return {
    shirt: await seedItem(store, { name: 'Shirt', color: 'blue' }),
    jeans: await seedItem(store, { name: 'Jeans', category: 'bottom' }),
    boots: await seedItem(store, { name: 'Boots', category: 'shoes' }),
  };
}

const log = (store: Store, date: string, itemIds: string[]) =>
  logOutfit(store, { date, note: '', itemIds }, 'ask');

async function pickAndSave(page: Page, ...names: string[]): Promise<void> {
  await openTab(page, 'Log');
  for (const name of names) await tile(page, name).click();
  await button(page, 'Save').click();
}

test('acceptance check 4: a logged outfit is on the calendar, and its items have a wear', async ({
  page,
}) => {
  const { shirt, jeans, boots } = await seed(page, threeItems);
  await page.goto('/log');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Pick at least one item.');
  await pickAndSave(page, 'Shirt', 'Jeans');
  await expect(page).toHaveURL(/\/calendar$/);
  await expect(dayCell(page, TODAY).locator('img')).toHaveCount(2);
  await expectWears(page, { [shirt]: 1, [jeans]: 1, [boots]: 0 });
});

test('acceptance check 5: logging today again asks, and leaves one outfit', async ({ page }) => {
  await seed(page, async (store) => log(store, TODAY, [(await threeItems(store)).shirt]));
  await page.goto('/log');
  await pickAndSave(page, 'Jeans');
  await button(prompt(page), 'Cancel').click();
  await expect(tile(page, 'Jeans')).toBeChecked();
  await button(page, 'Save').click();
  await button(prompt(page), 'Replace').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Jeans, selected$/);

  await pickAndSave(page, 'Boots');
  await button(prompt(page), 'Add to it').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Jeans, Boots, selected$/);
});

test('acceptance check 12: deleting an item removes only the outfit it leaves empty', async ({
  page,
}) => {
  await seed(page, async (store) => {
    const { shirt, jeans } = await threeItems(store);
    await log(store, '2026-06-10', [shirt]);
    await log(store, TODAY, [shirt, jeans]);
  });
  await page.goto('/calendar');
  await expect(dayCell(page, '2026-06-10').locator('img')).toHaveCount(1);
  await button(page, 'Shirt').click();
  await expect(page.getByTestId('wear-count')).toBeVisible();
  await button(page, 'Delete').click();
  await button(prompt(page), 'Delete').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Jeans, selected$/);
  await expect(dayCell(page, '2026-06-10').locator('img')).toHaveCount(0);
});

test('archived in history: a day is edited without a prompt, worn again, moved and deleted', async ({
  page,
}) => {
  await seed(page, async (store) => {
    const { shirt, jeans } = await threeItems(store);
    await log(store, '2026-06-10', [shirt, jeans]);
    await archiveItems(store, [jeans], 'sold');
  });
  await page.goto('/calendar?date=2026-06-10');
  await button(page, 'Edit').click();
  await expect(tile(page, 'Jeans')).toBeChecked();
  await field(page, 'Note').fill('x'.repeat(201));
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('at most 200');
  await field(page, 'Note').fill('Rainy');
  await button(page, 'Save').click();
  await expect(page.getByText('Rainy')).toBeVisible();
  await expect(button(page, 'Jeans, Sold')).toBeVisible();

  await button(page, 'Change date').click();
  await button(prompt(page), /June 12/).click();
  await expect(dayCell(page, '2026-06-12')).toHaveAccessibleName(/Shirt, Jeans, selected$/);
  await expect(dayCell(page, '2026-06-10').locator('img')).toHaveCount(0);

  await button(page, 'Wear again today').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Shirt, selected$/);
  await button(page, 'Delete').click();
  await button(prompt(page), 'Delete').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, selected$/);

  await button(page, 'Log yesterday').click();
  await expect(tiles(page)).toHaveCount(2);
  await pickAndSave(page, 'Boots');
  await expect(dayCell(page, '2026-06-14')).toHaveAccessibleName(/Boots, selected$/);
  await expect(button(page, 'Log yesterday')).toBeHidden();
});

test('long list: the first and the last of 300 items are both saved', async ({ page }) => {
  await setPlan(page, 'subscribed');
  await seed(page, async (store) => {
    await seedItem(store, { name: 'Oldest', category: 'shoes' });
    for (let index = 0; index < 298; index++) await seedItem(store);
    await seedItem(store, { name: 'Newest' });
  });
  await page.goto('/log');
  await tile(page, 'Newest').click();
  await expect(async () => {
    await page.mouse.wheel(0, 30_000);
    await tile(page, 'Oldest').click({ timeout: 1000 });
  }).toPass();
  await checkbox(page, 'Shoes').click();
  await expect(tiles(page)).toHaveCount(1);
  await field(page, 'Search').fill('newest');
  await expect(page.getByText('No matches')).toBeVisible();
  await button(page, 'Save').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/Newest, Oldest/);
});

test('the free plan’s calendar hides older outfits, and the Log stops at the same day', async ({
  page,
}) => {
  await seed(page, async (store) => {
    const { shirt } = await threeItems(store);
    for (const date of ['2026-05-16', '2026-05-17']) await log(store, date, [shirt]);
  });
  await page.goto('/calendar?date=2026-05-16');
  await expect(dayCell(page, '2026-05-17')).toHaveAccessibleName(/Shirt$/);
  await expect(dayCell(page, '2026-05-16')).toHaveAccessibleName(/2026, locked, selected$/);
  await expect(page.getByText('Shirt')).toHaveCount(0);
  await page.goto('/log?date=2026-05-17');
  await expect(button(page, 'Date, May 17')).toBeVisible();
  await button(page, 'Previous day').click();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('evening and overnight: each log lands on the local day, with no prompt', async ({
    page,
  }) => {
    await page.clock.setFixedTime(`${TODAY}T20:25:00-04:00`);
    await seed(page, threeItems);
    await page.goto('/log');
    await pickAndSave(page, 'Shirt');
    await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Shirt/);

    await page.clock.setFixedTime(`${TODAY}T23:59:00-04:00`);
    await openTab(page, 'Log');
    await page.clock.setFixedTime('2026-06-16T08:00:00-04:00');
    await tile(page, 'Jeans').click();
    await button(page, 'Save').click();
    await expect(dayCell(page, '2026-06-16')).toHaveAccessibleName(/today, Jeans/);
    await expect(dayCell(page, TODAY)).toHaveAccessibleName(/2026, Shirt$/);
  });
});

for (const [locale, weekStart] of [
  ['en-US', '2026-06-14'],
  ['it-IT', '2026-06-08'],
] as const) {
  test.describe(locale, () => {
    test.use({ locale });
    test.beforeEach(({ page }) => chooseEnglish(page));

    test('week start: a Sunday outfit sits under Sunday', async ({ page }) => {
      await seed(page, async (store) => log(store, '2026-06-14', [await seedItem(store)]));
      await page.goto('/calendar');
      await expect(dayCell(page, '2026-06-14').locator('img')).toBeVisible();
      const left = async (day: string) => (await dayCell(page, day).boundingBox())?.x;
      const heading = await page.getByText('Sun', { exact: true }).boundingBox();
      expect(await left('2026-06-14')).toBeCloseTo(heading?.x ?? NaN, 0);
      expect(await left(weekStart)).toBeLessThan(30);
    });
  });
}
