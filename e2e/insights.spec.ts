import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { logOutfit } from '@/data/outfits/commands';
import { addDays, MS_PER_DAY } from '@/domain/day';

import { setPlan } from '../scripts/harness/plan';
import {
  addItemByForm,
  button,
  chooseEnglish,
  expect,
  field,
  openTab,
  radio,
  start,
  test,
  tile,
  tiles,
} from './support/app';
import { seed, seedItem } from './support/seed';

/** A Wednesday. */
const TODAY = '2026-07-15';

test.beforeEach(({ page }) => page.clock.setFixedTime(`${TODAY}T12:00:00Z`));

const group = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true });

async function expectAccessible(page: Page): Promise<void> {
  // Some of axe's rules skip what is scrolled out of view.
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: 5000 });
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual(
    [],
  );
  await page.setViewportSize(viewport);
}

/**
 * Twenty days: jeans with the black tee on 12 and with the white shirt on 3, the red blouse once in
 * January, and a coat on 4 in winter. The scarf was never worn.
 */
function seedWardrobe(page: Page) {
  return seed(page, async (store, world) => {
    const now = world.now;
    world.now -= 300 * MS_PER_DAY;
    const tee = await seedItem(store, { name: 'Black tee', color: 'black', priceCents: 2400 });
    const shirt = await seedItem(store, { name: 'White shirt', color: 'white' });
    const blouse = await seedItem(store, { name: 'Red blouse', color: 'red', priceCents: 8000 });
    const jeans = await seedItem(store, { name: 'Jeans', category: 'bottom', color: 'blue' });
    const coat = await seedItem(store, { name: 'Coat', category: 'outerwear', color: 'black' });
    await seedItem(store, { name: 'Scarf', category: 'accessory', priceCents: 1500 });
    world.now = now;
    const wear = (date: string, ...itemIds: string[]) =>
      logOutfit(store, { date, note: '', itemIds }, 'ask');
    for (let ago = 0; ago < 15; ago += 1)
      await wear(addDays(TODAY, -ago), ago < 12 ? tee : shirt, jeans);
    for (const date of ['2025-12-10', '2026-01-10', '2026-02-10', '2026-03-10'])
      await wear(date, coat);
    await wear('2026-01-15', blouse);
    return { tee };
  });
}

test('acceptance check 7: an item added 20 days ago and never worn is listed under Never worn', async ({
  page,
}) => {
  await seed(page, async (store, world) => {
    await seedItem(store, { name: 'Fresh socks' });
    world.now -= 20 * MS_PER_DAY;
    await seedItem(store, { name: 'Linen shirt' });
  });
  await page.goto('/insights');
  const neverWorn = page.getByTestId('never-worn').getByRole('button');
  await expect(neverWorn).toHaveAccessibleName(/^Linen shirt/);
  await expect(button(page, 'Fresh socks, New')).toBeVisible();
  await expect(text(page, 'Log outfits to see insights.')).toBeVisible();
  await expectAccessible(page);
  await neverWorn.click();
  await expect(page.getByTestId('wear-count')).toContainText('0');
});

test.describe('installed', () => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 10: adding, logging and Insights work offline', async ({
    page,
    context,
  }) => {
    await start(page);
    await page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
    await context.setOffline(true);

    await openTab(page, 'Insights');
    await expect(text(page, 'Log outfits to see insights.')).toBeVisible();
    await openTab(page, 'Wardrobe');
    await addItemByForm(page, { Name: 'Raincoat', category: 'Outerwear' });
    await button(page, 'Back').click();
    await openTab(page, 'Log');
    await page.getByRole('checkbox', { name: /^Raincoat/ }).click();
    await button(page, 'Save').click();
    await expect(page.getByTestId(`day-${TODAY}`)).toBeVisible();
    await openTab(page, 'Insights');
    await expect(text(page, 'Day logged')).toBeVisible();
    await expect(button(page, 'Outerwear: 1 item')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);

    await setPlan(page, 'subscribed');
    await page.goto('/capsule');
    await expect(text(page, /^Too little history/)).toBeVisible();
    await expect(page.getByTestId('capsule-piece')).toHaveText('Raincoat');
  });
});

test('the free plan renders no locked value, also through a link', async ({ page }) => {
  const { tee } = await seedWardrobe(page);
  await page.goto('/insights');
  await expect(button(page, 'Tops: 3 items')).toBeVisible();
  expect(await page.getByRole('main').ariaSnapshot()).not.toMatch(/%|\$|Black tee|\d wears/);

  for (const route of [
    '/insights/most-worn',
    `/insights/days/${tee}`,
    '/insights/category?of=top&period=90d',
    '/year/2026',
    '/declutter',
    '/capsule',
  ]) {
    await page.goto(route);
    await expect(button(page, 'Unlock')).toBeVisible();
    expect(await page.content()).not.toMatch(/Black tee|Red blouse|Jul \d/);
  }
  await page.goto(`/item/${tee}`);
  await expect(button(page, 'Wear history, locked')).toBeVisible();
  expect(await page.content()).not.toMatch(/\$2\.00|Jeans/);
  await button(page, 'Wear history, locked').click();
  await expect(page.getByTestId('paywall')).toBeVisible();
});

test.describe('a subscriber', () => {
  test.beforeEach(async ({ page }) => {
    await setPlan(page, 'subscribed');
    await seedWardrobe(page);
  });

  test('reads the findings, and follows a slice to an item’s history', async ({ page }) => {
    await page.goto('/insights');
    await expect(text(page, 'You wore 50% of your clothes in the last 90 days.')).toBeVisible();
    await expect(text(page, 'Blue is 17% of your clothes and 43% of what you wear.')).toBeVisible();
    await expect(
      text(page, 'Your wardrobe cost $119.00, and $24.00 of that is in use.'),
    ).toBeVisible();
    await expect(button(group(page, 'Lowest'), 'Black tee, 12 wears, $2.00')).toBeVisible();
    await expect(group(page, 'Weekdays').getByRole('button').first()).toHaveAccessibleName(
      /^Sun: 2 days/,
    );
    await expectAccessible(page);

    // Black is the first slice, clockwise from the top.
    await group(page, 'Colors')
      .getByRole('img')
      .first()
      .click({ position: { x: 135, y: 55 } });
    await expect(tiles(page)).toHaveText([/Coat/, /Black tee/]);
    await tile(page, 'Black tee').click();
    await button(page, 'Wear history').click();
    await expect(text(page, 'Worn 12 times in July.')).toBeVisible();
    await expect(text(page, 'Down from $24.00 a wear to $2.00.')).toBeVisible();
    await expect(text(page, 'Paired with Jeans 12 times.')).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('heading', { name: 'July 2026', exact: true }).hover();
    await page.mouse.wheel(0, 2000);
    await expect(button(page, 'Jul 4, 2026, Saturday')).toBeVisible();
  });

  test('can review what waits for its season after all', async ({ page }) => {
    await page.goto('/declutter');
    await button(page, 'Show').click();
    await button(page, 'Review these anyway').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(text(page, '1 of 3')).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Coat', exact: true })).toBeVisible();
  });

  test('declutters with evidence, undo and a summary, and is not offered a coat in July', async ({
    page,
  }) => {
    await page.goto('/insights');
    await button(page, /^Declutter review/).click();
    await expect(text(page, '1 of 2')).toBeVisible();
    await expect(text(page, '1 item is waiting for its season.')).toBeVisible();
    await button(page, 'Discard').dblclick();
    await expect(text(page, 'Not worn for 6 months.')).toBeVisible();
    await expect(button(page, 'Black tee, 12 wears since')).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Undo').click();
    await expect(text(page, '1 of 2')).toBeVisible();
    await button(page, 'Keep').click();
    await expect(text(page, '2 of 2')).toBeVisible();
    await button(page, 'Sell').click();
    await expect(text(page, 'You let go of 1 item.')).toBeVisible();
    await button(page, 'It’s sold').click();
    await button(page, 'Mark as sold').click();
    await expect(text(page, 'Sold · 1')).toBeVisible();
    await button(page, 'Done').click();
    await expect(text(page, '3 of 5 items')).toBeVisible();
    await button(page, /^Declutter review/).click();
    await expect(text(page, 'Nothing to review')).toBeVisible();
  });

  test('edits a capsule with the figures following, and saves it', async ({ page }) => {
    const piece = (name: string) => page.getByTestId('capsule-piece').filter({ hasText: name });
    const covers = (words: string) =>
      expect(text(page, `These ${words} of your logged days`)).toBeVisible();
    await page.goto('/capsule');
    await covers('4 pieces cover 95%');
    await expectAccessible(page);

    await piece('White shirt').click();
    await expectAccessible(page);
    await button(page, 'Swap').click();
    await button(page, 'Red blouse, Covers 85%').click();
    await covers('4 pieces cover 85%');
    await piece('Coat').click();
    await button(page, 'Drop').click();
    await covers('3 pieces cover 65%');
    await button(page, 'Size: 3 pieces').click();
    await expect(radio(page, '6 pieces')).toHaveCount(0);
    await radio(page, '4 pieces').click();
    await covers('4 pieces cover 65%');
    await expect(piece('Red blouse')).toHaveAccessibleName(/Pinned/);

    await button(page, 'Save capsule').click();
    await field(page, 'Name').fill('Summer');
    await button(page, 'Save').click();
    await button(page, 'Show in Wardrobe').click();
    await expect(page).toHaveURL(/collection=/);
    await expect(tiles(page)).toHaveText([/Scarf/, /Jeans/, /Red blouse/, /Black tee/]);
  });
});

test.describe('in Italy', () => {
  test.use({ locale: 'it-IT', timezoneId: 'Europe/Rome' });
  test.beforeEach(({ page }) => chooseEnglish(page));

  test('week start: a Sunday outfit is on Sunday in the chart, which ends the week', async ({
    page,
  }) => {
    await setPlan(page, 'subscribed');
    await seed(page, async (store) =>
      logOutfit(store, { date: '2026-07-12', note: '', itemIds: [await seedItem(store)] }, 'ask'),
    );
    await page.goto('/insights');
    await expect(group(page, 'Weekdays').getByRole('button').last()).toHaveAccessibleName(
      /^Sun: 1 day/,
    );
  });
});
