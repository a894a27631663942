import { createTag } from '@/data/tags/commands';

import { setPlan } from '../scripts/harness/plan';
import {
  addItemByForm,
  button,
  checkbox,
  expect,
  field,
  radio,
  start,
  test,
  tile,
  tiles,
} from './support/app';
import { seed, seedItem } from './support/seed';

test('search, chips and sorting narrow and order the grid', async ({ page }) => {
  await setPlan(page, 'subscribed');
  await seed(page, async (store) => {
    await seedItem(store, {
      name: 'Écharpe',
      category: 'accessory',
      color: 'red',
      earlierWears: 9,
    });
    await seedItem(store, { name: 'Blue shirt', color: 'blue', brand: 'Harbor', size: 'M' });
    await seedItem(store, { name: 'Jeans', category: 'bottom', color: 'blue', favorite: true });
  });
  await page.goto('/');
  await expect(tiles(page)).toHaveText([/Jeans/, /Blue shirt/, /Écharpe/]);

  await field(page, 'Search').fill('echarpe');
  await expect(tiles(page)).toHaveText([/Écharpe/]);
  await field(page, 'Search').fill('%');
  await expect(page.getByText('No matches')).toBeVisible();
  await button(page, 'Show everything').click();

  await button(page, 'Sort').click();
  await radio(page, 'Most worn').click();
  await expect(tiles(page).first()).toContainText('9 wears');

  for (const [kind, value, shown] of [
    ['Color', 'Blue', 'Show 2 items'],
    ['Category', 'Top', 'Show 1 item'],
    ['Brand', 'Harbor', 'Show 1 item'],
    ['Size', 'M', 'Show 1 item'],
  ] as const) {
    await button(page, kind).click();
    await checkbox(page, value).click();
    await button(page, shown).click();
  }
  await expect(tiles(page)).toHaveText([/Blue shirt/]);
  await checkbox(page, 'Favorites').click();
  await expect(page.getByText('No matches')).toBeVisible();
});

test('lost place: the filter, order and position are the same after editing an item', async ({
  page,
}) => {
  await seed(page, async (store) => {
    for (let n = 0; n < 90; n++)
      await seedItem(store, { name: `Piece ${n}.`, favorite: n % 3 > 0 });
  });
  await page.goto('/');
  await checkbox(page, 'Favorites').click();
  await expect(page.getByText('60 shown')).toBeVisible();
  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 1800);
  const edited = tile(page, 'Piece 38.');
  await expect(edited).toBeInViewport({ ratio: 1 });
  const place = await edited.boundingBox();

  await edited.click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('Renamed');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(checkbox(page, 'Favorites')).toBeChecked();
  await expect.poll(() => tile(page, 'Renamed').boundingBox()).toEqual(place);
});

test('tags are renamed and deleted in the Tags manager', async ({ page }) => {
  await seed(page, async (store) => {
    await createTag(store, 'Été');
    await seedItem(store, { tagIds: [await createTag(store, 'wrok')] });
  });
  await button(page, 'Tags').click();
  await expect(page.getByText('1 item', { exact: true })).toBeVisible();
  await button(page, 'Rename wrok').click();
  await field(page, 'Tag name').fill(' été ');
  await button(page, 'Rename').click();
  await expect(page.getByRole('alert')).toContainText('already have a tag called “Été”');
  await field(page, 'Tag name').fill('work');
  await button(page, 'Rename').click();
  await button(page, 'Delete work').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('1/5 tags')).toBeVisible();
});

test('a new currency applies to new prices only', async ({ page }) => {
  await start(page);
  await addItemByForm(page, { Name: 'Before', Price: '40' });
  await page.goto('/settings');
  await button(page, 'Currency, USD').click();
  await field(page, 'Search').fill('yen');
  await button(page, /^JPY/).click();
  await button(page, 'Back').click();
  await addItemByForm(page, { Name: 'After', Price: '6000' });
  await expect(page.getByText('¥6,000')).toBeVisible();
  await button(page, 'Back').click();
  await tile(page, 'Before').click();
  await expect(page.getByText('$40.00')).toBeVisible();
});

test('"Delete all data" needs the typed word', async ({ page }) => {
  await seed(page, (store) => seedItem(store));
  await button(page, 'Delete all data').click();
  await expect(button(page, 'Delete')).toBeDisabled();
  await field(page, 'Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete').click();
  await expect(page.getByText('Add your first item')).toBeVisible();
});

test('every main route survives a reload', async ({ page }) => {
  await start(page);
  for (const route of ['log', 'calendar', 'insights', 'settings', 'paywall', 'nowhere']) {
    await page.goto(`/${route}`);
    await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
    await expect(page.getByText('nothing at this address')).toHaveCount(
      route === 'nowhere' ? 1 : 0,
    );
    await expect(page).toHaveURL(`/${route}`);
  }
});
