import { createCollection } from '@/data/collections/commands';
import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { createTag } from '@/data/tags/commands';
import { MS_PER_DAY } from '@/domain/day';

import { setPlan } from '../scripts/harness/plan';
import { trySamples } from '../scripts/harness/samples';
import { button, expect, field, openTab, tab, test, tile, tiles } from './support/app';
import { prompt, TODAY } from './support/outfits';
import { seed, seedItem } from './support/seed';

test.beforeEach(({ page }) => page.clock.setFixedTime(`${TODAY}T12:00:00Z`));

test('a selection adds up across searches, and Delete says what goes with it', async ({ page }) => {
  await seed(page, async (store) => {
    const itemIds = [
      await seedItem(store, { name: 'Shirt' }),
      await seedItem(store, { name: 'Jeans' }),
    ];
    const boots = await seedItem(store, { name: 'Boots' });
    await logOutfit(store, { date: TODAY, note: 'Interview', itemIds }, 'ask');
    await logOutfit(store, { date: '2026-06-14', note: '', itemIds: [...itemIds, boots] }, 'ask');
    await createCollection(store, { kind: 'look', name: 'Friday', itemIds });
  });
  await page.goto('/');
  await button(page, 'Select').click();
  await tile(page, 'Shirt').click();
  await field(page, 'Search').fill('jeans');
  await expect(tiles(page)).toHaveCount(1);
  await button(page, 'Select all').click();
  await expect(page.getByRole('heading', { name: '2 selected' })).toBeVisible();
  await expect(page.getByText('1 of them not shown here')).toBeVisible();
  await button(page, 'Delete').click();
  await expect(prompt(page)).toContainText(
    'out of 2 outfits and 1 look or list. That empties and deletes 1 logged day, with 1 note. “Friday” will be deleted too.',
  );
});

test('a search says when only archived items match, and tags sort as people do', async ({
  page,
}) => {
  await seed(page, async (store) => {
    await seedItem(store, { name: 'Shirt' });
    await archiveItems(store, [await seedItem(store, { name: 'Parka' })], 'sold');
    for (const name of ['Work', 'Box 10', 'Été', 'Box 2']) await createTag(store, name);
  });
  await page.goto('/');
  await field(page, 'Search').fill('parka');
  await expect(page.getByText('Only archived items match')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: /Box|Été|Work/ })).toHaveText([
    'Box 2',
    'Box 10',
    'Été',
    'Work',
  ]);
  await button(page, 'Show archived').click();
  await expect(tile(page, 'Parka')).toBeVisible();
});

test('the declutter summary follows an item that is returned or deleted from it', async ({
  page,
}) => {
  await setPlan(page, 'subscribed');
  await seed(page, async (store, world) => {
    world.now -= 400 * MS_PER_DAY;
    await seedItem(store, { name: 'Shirt' });
    world.now += MS_PER_DAY;
    await seedItem(store, { name: 'Jeans' });
  });
  await page.goto('/declutter');
  await button(page, 'Donate').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await button(page, 'Sell').click();
  await expect(page.getByText('You let go of 2 items.')).toBeVisible();

  await button(page, 'Shirt, To donate').click();
  await button(page, 'Delete').click();
  await button(prompt(page), 'Delete').click();
  await expect(page.getByText('You let go of 1 item.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByText('1 of 1')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Jeans' })).toBeVisible();
});

test('an item in hundreds of looks draws a few, and the rest as they are scrolled to', async ({
  page,
}) => {
  const shirt = await seed(page, async (store) => {
    const itemIds = [await seedItem(store)];
    for (let look = 0; look < 300; look++) {
      await createCollection(store, { kind: 'look', name: `No. ${look}`, itemIds });
    }
    return itemIds[0];
  });
  await page.goto(`/item/${shirt}`);
  await expect(button(page, /^No\. /)).toHaveCount(6);
  await button(page, 'See all 300').click();
  await expect(button(prompt(page), /^No\. 290/)).toBeVisible();
  expect(await button(prompt(page), /^No\. /).count()).toBeLessThan(60);
});

test('clearing the samples names one that was renamed and worn, and can keep it', async ({
  page,
}) => {
  await trySamples(page);
  await tile(page, 'Trench coat').click();
  await button(page, 'Edit').click();
  await field(page, 'Name').fill('My coat');
  await button(page, 'Save').click();
  await button(page, 'Wore it today').click();
  await expect(button(page, 'In today’s outfit')).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Wardrobe');
  await button(page, 'Clear samples').click();
  await expect(prompt(page)).toContainText(
    '“My coat”. Clearing also removes their wears from 1 day',
  );
  await button(prompt(page), 'Keep them').click();
  await expect(tiles(page)).toHaveCount(1);
  await tile(page, 'My coat').click();
  await expect(page.getByTestId('wear-count')).toHaveText('1');
});

test('the installed app keeps clear of the notch and the home bar', async ({ page, context }) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await trySamples(page);
  const title = (await page.getByRole('heading', { name: 'Wardrobe' }).boundingBox())!;
  const lastTab = (await tab(page, 'Insights').boundingBox())!;
  expect(title.y).toBeGreaterThanOrEqual(47);
  expect(lastTab.y + lastTab.height).toBeLessThanOrEqual(844 - 34);
});
