import { logOutfit } from '@/data/outfits/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';

import {
  button,
  checkbox,
  chooseFiles,
  expect,
  field,
  photoFile,
  radio,
  start,
  test,
  tile,
} from './support/app';
import { expectPaywall, leavePaywall } from './support/paywall';
import { seed, seedItem } from './support/seed';

const NOW = '2026-06-15T12:00:00Z';
const DAYS_AGO = { 45: '2026-05-01', 30: '2026-05-16', 29: '2026-05-17' };

async function seedItems(store: Store, count: number) {
  for (let index = 0; index < count; index++) await seedItem(store, { name: `Item ${index}` });
}

test('acceptance check 3: with 30 items, plus opens the paywall', async ({ page }) => {
  await seed(page, (store) => seedItems(store, 30));
  const counter = page.getByText('30/30 items');

  await test.step('a deep link does not get around it', async () => {
    await page.goto('/item/new');
    await expectPaywall(page, '30 items');
    await leavePaywall(page, 'Close');
    await expect(counter).toBeVisible();
  });
  await button(page, 'Add item').dblclick();
  await expectPaywall(page, '30 items');
  await expect(button(page, 'Clear samples')).toHaveCount(0);
  await leavePaywall(page, 'Close');
  await expect(counter).toBeVisible();

  await test.step('after subscribing, the form opens and the 31st item is saved', async () => {
    await button(page, 'Add item').click();
    await leavePaywall(page, 'Subscribe');
    await chooseFiles(page, 'Choose from gallery', await photoFile());
    await radio(page, 'Top').click();
    await field(page, 'Name').fill('One more');
    await button(page, 'Save').click();
    await expect(page.getByTestId('wear-count')).toBeVisible();
    await button(page, 'Back').click();
    await expect(page.getByText('31 items')).toBeVisible();
  });

  await test.step('a lapse hides nothing, and locks adding again', async () => {
    await button(page, 'Settings').click();
    await radio(page, 'Lapsed').click();
    await expect(page.getByTestId('plan-status')).toContainText('has ended');
    await button(page, 'Back').click();
    await expect(page.getByText('31/30 items')).toBeVisible();
    await expect(tile(page, 'One more')).toBeVisible();
    await button(page, 'Add item').click();
    await expectPaywall(page, '30 items');
  });
});

test('acceptance check 8: a sixth tag opens the paywall, and the form waits', async ({ page }) => {
  await seed(page, (store) => Promise.all([...'abcde'].map((name) => createTag(store, name))));
  await page.goto('/item/new');
  await field(page, 'Name').fill('Linen shirt');
  await button(page, 'New tag').click();
  await field(page, 'Tag name').fill('summer');
  await button(page, 'Add tag').click();
  await expectPaywall(page, '5 tags');

  await page.goBack();
  await expect(field(page, 'Tag name')).toHaveValue('summer');
  await expect(checkbox(page, 'summer')).toHaveCount(0);

  await button(page, 'Add tag').click();
  await leavePaywall(page, 'Subscribe');
  await expect(checkbox(page, 'summer')).toBeChecked();
  await expect(field(page, 'Name')).toHaveValue('Linen shirt');
});

test('acceptance checks 6 and 9: cost per wear and old days unlock with a plan', async ({
  page,
}) => {
  await page.clock.setFixedTime(NOW);
  await seed(page, async (store) => {
    const id = await seedItem(store, { name: 'Coat', priceCents: 6000, favorite: true });
    for (const date of Object.values(DAYS_AGO)) {
      await logOutfit(store, { date, note: `Worn on ${date}`, itemIds: [id] }, 'ask');
    }
  });
  const day = (ago: keyof typeof DAYS_AGO) => page.getByTestId(`day-${DAYS_AGO[ago]}`);

  await test.step('check 9: a day 45 days ago is locked', async () => {
    await page.goto('/calendar');
    await button(page, 'Previous month').click();
    await expect(day(29)).not.toHaveAccessibleName(/locked/i);
    await expect(day(30)).toHaveAccessibleName(/locked/i);
    await expect(day(45)).toHaveAccessibleName(/locked/i);
    await expect(day(45).locator('img')).toHaveCount(0);
    await day(45).click();
    await expectPaywall(page, '30 days');
    await leavePaywall(page, 'Close');
  });

  await test.step('no address opens a locked day, to read or to write', async () => {
    await page.goto(`/calendar?date=${DAYS_AGO[45]}`);
    await expect(button(page, 'Unlock older days')).toBeVisible();
    expect(await page.content()).not.toContain(`Worn on ${DAYS_AGO[45]}`);
    await page.goto(`/log?date=${DAYS_AGO[45]}`);
    await expectPaywall(page, '30 days');
  });

  await test.step('check 6: 60.00 worn 3 times is 20.00, for a subscriber only', async () => {
    await page.goto('/');
    await tile(page, 'Coat').click();
    await expect(page.getByTestId('wear-count')).toHaveText('3');
    expect(await page.content()).not.toContain('20.00');
    await button(page, 'Unlock cost per wear').click();
    await expectPaywall(page, 'Cost per wear is part of Premium');
    await leavePaywall(page, 'Subscribe');
    await expect(page.getByTestId('cost-per-wear')).toHaveText('$20.00');
  });

  await page.goto(`/calendar?date=${DAYS_AGO[45]}`);
  await expect(page.getByText(`Worn on ${DAYS_AGO[45]}`)).toBeVisible();
});

test('the samples give way for free, but filters and rankings need a plan', async ({ page }) => {
  await start(page);
  await button(page, 'Try a sample wardrobe').click();

  await test.step('a third filter and a wear ranking open the paywall', async () => {
    for (const name of ['Favorites', 'work', 'weekend']) await checkbox(page, name).click();
    await expectPaywall(page, '2 filters');
    await leavePaywall(page, 'Close');
    await expect(checkbox(page, 'work')).toBeChecked();
    await expect(checkbox(page, 'weekend')).not.toBeChecked();
    await button(page, 'Sort').click();
    await radio(page, 'Most worn, Premium').click();
    await expectPaywall(page, 'Sorting by wears');
    await leavePaywall(page, 'Close');
  });

  await button(page, 'Settings').click();
  await button(page, 'Tags').click();
  for (const name of ['one', 'two', 'three']) {
    await button(page, 'New tag').click();
    await field(page, 'Tag name').fill(name);
    await button(page, 'Add tag').click();
  }
  await expectPaywall(page, 'Samples take up 3');
  await leavePaywall(page, 'Clear samples');
  await expect(page.getByText('three', { exact: true }).filter({ visible: true })).toBeVisible();
  await expect(page.getByText('weekend').filter({ visible: true })).toHaveCount(0);
});
