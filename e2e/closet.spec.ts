import type { Page } from '@playwright/test';

import { saveItem } from '@/data/items/commands';
import { createTag } from '@/data/tags/commands';
import { CATEGORIES } from '@/domain/item/choices';

import { itemInput } from '../scripts/harness/items';
import { settled } from '../scripts/harness/samples';
import { smallPhoto } from '../tests/support/smallPhoto';
import { button, checkbox, expect, field, radio, test, tile, tiles } from './support/app';
import { seed, seedItem } from './support/seed';
import { storedRows } from './support/storedRows';

const title = (page: Page) => page.getByRole('heading', { level: 1 });
const storedItems = async (page: Page) =>
  (await storedRows(page)).items!.sort((a, b) => String(a.name).localeCompare(String(b.name)));

async function arrange(page: Page, choice: string): Promise<void> {
  await button(page, 'Sort').click();
  await radio(page, choice).click();
}

async function withAll(page: Page, action: string): Promise<void> {
  await button(page, 'Select').click();
  await button(page, 'Select all').click();
  await button(page, action).click();
}

test('the grid is grouped, sorted by name or color, and filtered by a rarer field', async ({
  page,
}) => {
  await seed(page, async (store) => {
    await seedItem(store, { name: 'Skirt 10', category: 'bottom', kind: 'skirt', color: 'black' });
    await seedItem(store, { name: 'Tee', color: 'pink', place: 'Attic' });
    await seedItem(store, { name: 'Skirt 2', category: 'bottom', kind: 'skirt', color: 'red' });
    await seedItem(store, { name: 'Levi', category: 'bottom', kind: 'jeans' });
  });
  await page.goto('/');
  await arrange(page, 'Color');
  await expect(tiles(page)).toHaveText([/Skirt 10/, /Skirt 2/, /Tee/, /Levi/]);
  await arrange(page, 'Name');
  await expect(tiles(page)).toHaveText([/Levi/, /Skirt 2/, /Skirt 10/, /Tee/]);
  const headings = page.getByRole('heading', { level: 2 });
  await arrange(page, 'Category');
  await expect(headings).toHaveText(['Tops', 'Bottoms']);
  await arrange(page, 'Kind');
  await expect(headings).toHaveText(['Tops without a kind', 'Jeans', 'Skirt']);
  await expect(tiles(page)).toHaveText([/Tee/, /Levi/, /Skirt 2/, /Skirt 10/]);

  await button(page, 'More filters').click();
  await checkbox(page, 'Attic').click();
  await button(page, 'Show 1 item').click();
  await expect(tiles(page)).toHaveText([/Tee/]);
});

test('a grouped grid scrolls to its end, and keeps its place while one steps on', async ({
  page,
}) => {
  await seed(page, async (store) => {
    for (let n = 0; n < 88; n++)
      await seedItem(store, { name: `Piece ${n}.`, category: CATEGORIES[n % 8] });
  });
  await page.goto('/');
  await arrange(page, 'Category');
  await expect(page.getByRole('heading', { name: 'Tops' })).toBeVisible();
  await page.mouse.move(195, 400);
  const last = tile(page, 'Piece 7.');
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(last).toBeInViewport({ ratio: 1, timeout: 1000 });
  }).toPass();
  await settled(page);
  const place = await last.boundingBox();

  await last.click();
  await expect(page.getByText('88 of 88')).toBeVisible();
  await button(page, 'Previous item').click({ clickCount: 2 });
  await expect(title(page)).toHaveText('Piece 23.');
  await button(page, 'Back').click();
  await expect.poll(() => last.boundingBox()).toEqual(place);
});

test('the Wardrobe’s main controls are in view, and nothing lies over a tile', async ({ page }) => {
  await seed(page, async (store) => {
    for (const name of ['summer', 'winter', 'work']) await createTag(store, name);
    for (let n = 0; n < 20; n++) await seedItem(store);
  });
  await page.goto('/');
  const first = (await tiles(page).first().boundingBox())!;
  for (const control of [
    ...['Add item', 'Add many', 'Collections', 'Category', 'Color', 'Tags'].map((name) =>
      button(page, name),
    ),
    ...['Favorites', 'Archived'].map((name) => checkbox(page, name)),
  ]) {
    await expect(control).toBeInViewport({ ratio: 0.9 });
    const { y, height } = (await control.boundingBox())!;
    expect(y + height).toBeLessThanOrEqual(first.y);
  }
  const photo = (await tiles(page).first().locator('img').boundingBox())!;
  const badge = (await tiles(page).first().getByText('New').boundingBox())!;
  expect(badge.y).toBeGreaterThanOrEqual(photo.y + photo.height);
});

test.describe('with a touch screen', () => {
  test.use({ hasTouch: true });

  async function swipe(page: Page, from: number, to: number): Promise<void> {
    const session = await page.context().newCDPSession(page);
    for (let step = 0; step <= 10; step++) {
      await session.send('Input.dispatchTouchEvent', {
        type: step === 0 ? 'touchStart' : 'touchMove',
        touchPoints: [{ x: from + ((to - from) * step) / 10, y: 250 }],
      });
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }

  test('Item detail steps and swipes through the grid as it stood', async ({ page }) => {
    await seed(page, async (store) => {
      for (const name of ['B', 'D', 'A', 'X', 'C']) {
        await seedItem(store, { name: `Piece ${name}`, favorite: name !== 'X' });
      }
    });
    await page.goto('/');
    await checkbox(page, 'Favorites').click();
    await arrange(page, 'Name');
    await tile(page, 'Piece A').click();
    await expect(button(page, 'Previous item')).toBeDisabled();
    await button(page, 'Next item').click();
    await expect(title(page)).toHaveText('Piece B');

    await button(page, 'Edit').click();
    await field(page, 'Name').fill('Zed');
    await button(page, 'Save').click();
    await expect(title(page)).toHaveText('Zed');
    await expect(page.getByTestId('tap-guard')).toHaveCount(0);
    await swipe(page, 300, 100);
    await expect(title(page)).toHaveText('Piece C');
    await swipe(page, 100, 300);
    await expect(title(page)).toHaveText('Zed');
    await expect(page.getByText('2 of 4')).toBeVisible();

    await button(page, 'Back').click();
    await expect(tiles(page)).toHaveText([/Piece A/, /Piece C/, /Piece D/, /Zed/]);
  });
});

test('facts are added and changed on Item detail, and typing is never dropped', async ({
  page,
}) => {
  await seed(page, async (store) => {
    const input = itemInput({ name: 'Levi', category: 'bottom', notes: 'Hemmed' });
    await saveItem(store, store.newId(), input, await smallPhoto(), [await smallPhoto('#fff')]);
  });
  await page.goto('/');
  await tile(page, 'Levi').click();
  await button(page, 'Add price').click();
  await expect(field(page, 'Price')).toBeFocused();
  await page.keyboard.type('lots\n');
  await expect(page.getByRole('alert')).toContainText('“lots” is not a price');
  await field(page, 'Price').fill('40');
  await page.keyboard.press('Enter');

  await button(page, 'Price, $40.00').click();
  await field(page, 'Price').fill('45');
  await button(page, 'Close').click();
  await button(page, 'Keep').click();
  await button(page, 'Add kind').click();
  await radio(page, 'Jeans').click();
  await button(page, 'Add details').click();
  await button(page, 'Source').click();
  await radio(page, 'Gift').click();
  await button(page, 'Add tags').click();
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('work');
  await button(page, 'Done').click();
  for (const row of [
    'Price, $45.00',
    'Kind, Jeans',
    'Source, Gift',
    'Tags, work',
    'Notes, Hemmed',
  ]) {
    await expect(button(page, row)).toBeVisible();
  }

  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Old blues');
  await button(page, 'Done').click();
  await expect(page.getByRole('heading', { level: 1, name: 'Old blues' })).toBeVisible();

  await button(page, 'View photo 2').click();
  await expect(page.getByTestId('photo-stage').getByRole('img')).toBeVisible();
});

test('naming and pricing 120 garments takes no tap but the keyboard’s Next', async ({ page }) => {
  test.slow();
  const GARMENTS = 120;
  await seed(page, async (store) => {
    for (let n = 0; n < GARMENTS; n++) await seedItem(store, { name: '', brand: 'Harbor' });
  });
  await page.goto('/');
  const taps = await page.evaluateHandle(() => {
    const seen = { count: 0 };
    document.addEventListener('pointerdown', () => seen.count++, true);
    return seen;
  });
  await withAll(page, 'Fill in');
  await button(page, 'Begin').click();
  await expect(field(page, 'Name')).toBeFocused();
  await expect(page.getByRole('textbox')).toHaveCount(2);

  // Nothing here waits for a save, as a quick typist would not.
  for (let n = 101; n <= 100 + GARMENTS; n++) {
    for (const text of [`Piece ${n}`, `${n}`]) {
      await page.keyboard.insertText(text);
      await page.keyboard.press('Enter');
    }
  }
  await expect(tiles(page).first()).toContainText('Piece 101', { timeout: 30_000 });
  // Select, Select all, Fill in and Begin.
  expect(await taps.evaluate(({ count }) => count)).toBe(4);
  expect(
    (await storedItems(page)).map((item) => [item.name, item.price_cents, item.brand]),
  ).toEqual(
    Array.from({ length: GARMENTS }, (_, at) => [`Piece ${101 + at}`, (101 + at) * 100, 'Harbor']),
  );
});

test('Fill in counts quick taps on Next, stops at a bad price, and saves what it passes', async ({
  page,
}) => {
  await seed(page, async (store) => {
    for (const name of ['E', 'D', 'C', 'B', 'A']) await seedItem(store, { name });
  });
  await page.goto('/');
  await withAll(page, 'Fill in');
  await button(page, 'Begin').click();
  await field(page, 'Price').fill('lots');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText('“lots” is not a price');
  await field(page, 'Price').fill('12');
  await button(page, 'Next').click({ clickCount: 3 });
  await expect(field(page, 'Name')).toHaveValue('D');
  await expect.poll(async () => (await storedItems(page))[0]?.price_cents).toBe(1200);

  await field(page, 'Price').fill('7');
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Done').click();
  await expect(tiles(page)).toHaveCount(5);
  const prices = (await storedItems(page)).map((item) => item.price_cents);
  expect(prices).toEqual([1200, null, null, 700, null]);
});

test('a bulk edit sets and clears only what was touched', async ({ page }) => {
  await seed(page, async (store) => {
    await seedItem(store, { name: 'A', brand: 'One', size: 'S', place: 'Attic', priceCents: 100 });
    await seedItem(store, { name: 'B', brand: 'Two', size: 'M', place: 'Attic', kind: 'polo' });
  });
  await page.goto('/');
  await withAll(page, 'Edit');
  await button(page, 'Size, Mixed').click();
  await button(page, 'All fields').click();
  await button(page, 'Brand, Mixed').click();
  await button(page, 'Clear on every item').click();
  await button(page, 'Kept in, Attic').click();
  await field(page, 'Kept in').clear();
  await button(page, 'All fields').click();
  await button(page, 'Source').click();
  await radio(page, 'Gift').click();
  await expect(page.getByText('Changes only Brand, Kept in and Source.')).toBeVisible();
  await button(page, 'Apply').click();
  await expect(page.getByText('Updated 2 items')).toBeVisible();

  const touched = { brand: '', place: '', source: 'gift' };
  expect(await storedItems(page)).toMatchObject([
    { ...touched, size: 'S', price_cents: 100, kind: null },
    { ...touched, size: 'M', price_cents: null, kind: 'polo' },
  ]);
});
