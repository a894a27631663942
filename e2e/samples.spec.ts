import { addItemByForm, button, expect, openTab, start, test, tile, tiles } from './support/app';

test.use({ serviceWorkers: 'allow' });

test('the samples load offline, and clearing them keeps the user’s item and outfit', async ({
  page,
  context,
}) => {
  await page.clock.setFixedTime('2026-06-15T12:00:00Z');
  await start(page);
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  await context.setOffline(true);

  await button(page, 'Try a sample wardrobe').click();
  await expect(page.getByText('27/30 items')).toBeVisible();
  await expect(tile(page, 'Trench coat').locator('img')).toHaveJSProperty('naturalWidth', 300);

  await addItemByForm(page, { Name: 'My shirt' });
  await button(page, 'Wore it today').click();
  await expect(page.getByTestId('wear-count')).toContainText('1');
  await button(page, 'Back').click();

  await button(page, 'Clear samples').click();
  await expect(tiles(page)).toHaveText([/My shirt/]);
  await openTab(page, 'Calendar');
  await expect(page.getByTestId('day-2026-06-15').locator('img')).toBeVisible();
  await expect(page.getByTestId('day-2026-06-14').locator('img')).toHaveCount(0);
});
