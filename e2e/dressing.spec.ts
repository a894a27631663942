import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createCollection } from '@/data/collections/commands';
import { archiveItems } from '@/data/items/standing';
import { logOutfit } from '@/data/outfits/commands';
import type { Store } from '@/data/store';
import { createTag } from '@/data/tags/commands';
import { addDays } from '@/domain/day';

import { button, checkbox, expect, field, openTab, radio, test, tile, tiles } from './support/app';
import { dayCell, expectWears, prompt, suggestions, TODAY } from './support/outfits';
import { seed, seedItem } from './support/seed';

test.beforeEach(({ page }) => page.clock.setFixedTime(`${TODAY}T12:00:00Z`));

/** Someone who wears the shirt with the chinos, and has left the blouse since March. */
async function habitualWearer(store: Store) {
  const party = await createTag(store, 'party');
  const [shirt, tee, blouse, chinos, jeans, skirt] = [
    await seedItem(store, { name: 'Shirt' }),
    await seedItem(store, { name: 'Tee' }),
    await seedItem(store, { name: 'Blouse', tagIds: [party] }),
    await seedItem(store, { name: 'Chinos', category: 'bottom' }),
    await seedItem(store, { name: 'Jeans', category: 'bottom' }),
    await seedItem(store, { name: 'Skirt', category: 'bottom', tagIds: [party] }),
  ];
  const wear = async (itemIds: string[], ...daysAgo: number[]) => {
    for (const days of daysAgo) {
      await logOutfit(store, { date: addDays(TODAY, -days), note: '', itemIds }, 'ask');
    }
  };
  await wear([shirt, chinos], 7, 11, 14, 21);
  await wear([tee, jeans], 5, 16);
  await wear([tee, skirt], 9);
  await wear([blouse, skirt], 90);
  return { shirt, tee, blouse, chinos, jeans, skirt };
}

async function expectAccessible(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa']).analyze();
  expect(violations.map(({ id, nodes }) => [id, nodes[0]?.html])).toEqual([]);
}

async function expectAllSuggested(page: Page, name: RegExp): Promise<void> {
  await expect(suggestions(page).and(page.getByRole('checkbox', { name }))).toHaveCount(3);
}

test('a usual day is logged in two taps', async ({ page }) => {
  await seed(page, habitualWearer);
  await page.goto('/log');
  await expect(suggestions(page)).toHaveText([
    /often wear these/,
    /./,
    /Not worn since March: Blouse/,
  ]);
  await suggestions(page).first().click();
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Shirt, Chinos/);
  await expectAccessible(page);
});

test('suggestions follow a lock, a tag and "Style this"', async ({ page }) => {
  await seed(page, habitualWearer);
  await page.goto('/log');
  await suggestions(page).first().click();
  await checkbox(page, 'Lock Chinos').click();
  await button(page, 'Shuffle').click();
  await expectAllSuggested(page, /Chinos/);
  await expect(suggestions(page).first()).toBeChecked();

  await button(page, 'Unlock Chinos').click();
  await button(page, 'Any tag').click();
  await radio(page, 'party').click();
  await expect(suggestions(page)).toHaveAccessibleName(/Blouse, Skirt$/);
  await button(page, 'Tag: party').click();
  await radio(page, 'Anything').click();

  await openTab(page, 'Wardrobe');
  await tile(page, 'Tee').click();
  await button(page, 'Style this').click();
  await expectAllSuggested(page, /Tee/);
  await expect(page).toHaveURL(/\/log$/);
});

test('the weather steers suggestions', async ({ page }) => {
  await seed(page, async (store) => {
    await seedItem(store, { name: 'Sundress', category: 'dress', kind: 'sundress' });
    await seedItem(store, { name: 'Wool dress', category: 'dress', kind: 'knit-dress' });
  });
  await page.goto('/log');
  await expect(radio(page, 'Hot')).toBeChecked();
  await expect(suggestions(page)).toHaveAccessibleName(/Sundress$/);
  await radio(page, 'Cold').click();
  await expect(suggestions(page)).toHaveAccessibleName(/Wool dress$/);
});

test('the usual partner is offered next, and no tile ever moves', async ({ page }) => {
  await seed(page, habitualWearer);
  await page.goto('/log');
  const places = () =>
    tiles(page).evaluateAll((all) =>
      all.map((one) => [one.ariaLabel, one.getBoundingClientRect().y]),
    );
  await expect(tiles(page)).toHaveCount(6);
  const before = await places();
  await expect(suggestions(page)).toHaveCount(3);
  await tile(page, 'Jeans').click();
  await expect(button(page, /^Also pick/).first()).toHaveAccessibleName('Also pick Tee');
  await button(page, 'Also pick Tee').click();
  await expect(tile(page, 'Tee')).toBeChecked();
  await button(page, 'Shuffle').click();
  expect(await places()).toEqual(before);
});

test('a look is kept without a wear, listed on its items, and worn in two taps', async ({
  page,
}) => {
  const { shirt } = await seed(page, habitualWearer);
  await page.goto('/log');
  await suggestions(page).first().click();
  await button(page, 'Keep as a look').click();
  await field(page, 'Name').fill('Office');
  await button(prompt(page), 'Keep').click();
  await expect(checkbox(page, 'Office')).toBeChecked();

  await expectWears(page, { [shirt]: 4 });
  await button(page, 'Office, Look').click();
  await button(page, 'Wear today').click();
  await expect(dayCell(page, TODAY)).toHaveAccessibleName(/today, Shirt, Chinos/);
});

test('a packing list grows from a look, a proposal and single items, and keeps its ticks', async ({
  page,
}) => {
  await seed(page, async (store) => {
    const { blouse, skirt } = await habitualWearer(store);
    const scarf = await seedItem(store, { name: 'Scarf', category: 'accessory' });
    await createCollection(store, { kind: 'look', name: 'Party', itemIds: [blouse, skirt, scarf] });
    await archiveItems(store, [scarf], 'donated');
  });
  await page.goto('/collections');
  await expect(button(page, 'Party, 2 pieces')).toBeVisible();
  await radio(page, 'Packing lists').click();
  await button(page, 'New packing list').click();
  await field(page, 'Name').fill('Lisbon');
  await button(page, 'Create').click();

  await button(page, 'Look or capsule').click();
  await button(page, 'Party, Adds 2 pieces').click();
  await button(page, 'Done').click();
  await expect(page.getByText('0 of 2 packed')).toBeVisible();

  await button(page, 'Plan the trip').click();
  await page.getByLabel('First day').fill(addDays(TODAY, 7));
  await button(page, 'Fewer days').click();
  await button(page, 'Propose outfits').click();
  await expect(page.getByTestId('trip-outfit')).toHaveCount(2);
  await expect(button(page, 'Swap Skirt')).toHaveCount(2);
  await expect(button(page, 'Put on the calendar')).toBeVisible();

  await radio(page, 'Checklist').click();
  await checkbox(page, 'Shirt').click();
  await button(page, 'Choose items').click();
  await tile(page, 'Tee').click();
  await button(page, 'Done (4)').click();
  await expect(page.getByText('1 of 4 packed')).toBeVisible();
  await page.reload();
  await expect(checkbox(page, 'Shirt')).toBeChecked();
  await expect(page.getByText('1 of 4 packed')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Rename').click();
  await field(page, 'Name').fill('Porto');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Porto' })).toBeVisible();
  await button(page, 'Delete').click();
  await button(prompt(page), 'Delete').click();
  await expect(page).not.toHaveURL(/collections\/./);
});
