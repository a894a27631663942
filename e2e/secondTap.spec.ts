import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import { MS_PER_DAY } from '@/domain/day';

import { setPlan } from '../scripts/harness/plan';
import {
  button,
  chooseFiles,
  expect,
  field,
  photoFile,
  radio,
  start,
  test,
  tile,
  tiles,
} from './support/app';
import { dayCell, expectWears, prompt, TODAY } from './support/outfits';
import { seed, seedItem } from './support/seed';
import { tapTwice } from './support/taps';

test.beforeEach(({ page }) => page.clock.setFixedTime(`${TODAY}T12:00:00Z`));

for (const gap of [0, 150, 700]) {
  test(`Save tapped twice, ${gap} ms apart, adds one item and logs nothing`, async ({ page }) => {
    await start(page);
    await button(page, 'Add item').click();
    await chooseFiles(page, 'Choose from gallery', await photoFile());
    await radio(page, 'Top').click();
    await expect(button(page, 'Rotate and crop')).toBeVisible();
    await tapTwice(page, button(page, 'Save'), gap);
    await expect(button(page, 'Wore it today')).toBeVisible();
    await page.reload();
    await expect(page.getByTestId('wear-count')).toHaveText('0');
    await page.goto('/');
    await expect(tiles(page)).toHaveCount(1);
  });
}

test('archiving and returning each happen once, and can be undone', async ({ page }) => {
  const coat = await seed(page, async (store, world) => {
    const id = await seedItem(store, { name: 'Coat' });
    world.now -= 3 * MS_PER_DAY;
    await archiveItems(store, [id], 'sold');
    return id;
  });
  await page.goto(`/item/${coat}`);
  await button(page, 'Return to wardrobe').click();
  await button(page, 'Undo').click();
  await expect(page.getByText('sold on Jun 12, 2026')).toBeVisible();

  await tapTwice(page, button(page, 'Return to wardrobe'));
  await expect(button(page, 'Wore it today')).toBeVisible();
  await button(page, 'Archive').click();
  await tapTwice(page, button(page, 'Discarded'));
  await page.reload();
  await expect(page.getByText('discarded on Jun 15, 2026')).toBeVisible();
  await expect(page.getByTestId('wear-count')).toHaveText('0');
});

test('Keep twice on the last card stays on the summary', async ({ page }) => {
  await setPlan(page, 'subscribed');
  await seed(page, (store, world) => {
    world.now -= 400 * MS_PER_DAY;
    return seedItem(store);
  });
  await page.goto('/declutter');
  await tapTwice(page, button(page, 'Keep'));
  await expect(page.getByText('Everything stays.')).toBeVisible();
});

test('Edit twice opens one editor, while quick paging and picking all count', async ({ page }) => {
  await seed(page, async (store) => {
    const itemIds = [await seedItem(store, { name: 'Shirt' })];
    await logOutfit(store, { date: TODAY, note: '', itemIds }, 'ask');
  });
  await page.goto('/calendar');
  await tapTwice(page, button(page, 'Edit'), 0);
  await tapTwice(page, tile(page, 'Shirt'), 150);
  await expect(tile(page, 'Shirt')).toBeChecked();
  await button(page, 'Back').click();
  await tapTwice(page, button(page, 'Previous month'), 150);
  await expect(page.getByRole('heading', { name: 'April 2026' })).toBeVisible();
});

test('a wear and a replaced day can be undone, and Replace names the note it erases', async ({
  page,
}) => {
  const { shirt, jeans } = await seed(page, async (store) => {
    const shirt = await seedItem(store, { name: 'Shirt' });
    await logOutfit(store, { date: TODAY, note: 'Interview', itemIds: [shirt] }, 'ask');
    return { shirt, jeans: await seedItem(store, { name: 'Jeans' }) };
  });
  await page.goto(`/item/${jeans}`);
  await button(page, 'Wore it today').click();
  await expect(page.getByTestId('wear-count')).toHaveText('1');
  await button(page, 'Undo').click();
  await expect(page.getByTestId('wear-count')).toHaveText('0');

  await page.goto('/log');
  await tile(page, 'Jeans').click();
  await field(page, 'Note').fill('Park');
  await button(page, 'Save').click();
  await expect(prompt(page)).toContainText('erases its note, “Interview”');
  await button(prompt(page), 'Replace').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/Jeans/);
  await button(page, 'Undo').click();
  await expect(page.getByText('Interview').filter({ visible: true })).toBeVisible();
  await expectWears(page, { [shirt]: 1, [jeans]: 0 });
});
