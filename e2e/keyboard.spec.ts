import type { Locator } from '@playwright/test';

import { button, checkbox, expect, photoFile, radio, tab, test, tiles } from './support/app';

const MOST_STOPS = 120;

/** Tabs to a control, then presses a key on it. */
async function use(control: Locator, key = 'Enter'): Promise<void> {
  const { keyboard } = control.page();
  await control.waitFor();
  const hasFocus = () => control.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MOST_STOPS && !(await hasFocus()); stop++) await keyboard.press('Tab');
  await expect(control).toBeFocused();
  await keyboard.press(key);
}

test('an item is added, found, logged and deleted by keyboard alone', async ({ page }) => {
  await page.goto('/');
  await use(button(page, 'Start'));
  await use(button(page, 'Add item'));
  const chooser = page.waitForEvent('filechooser');
  await use(button(page, 'Choose from gallery'));
  await (await chooser).setFiles(await photoFile());
  await use(radio(page, 'Dress'), 'Space');
  await use(radio(page, 'Red'), 'Space');
  await use(button(page, 'Save'));
  await expect(page.getByRole('heading', { name: 'Red dress' })).toBeVisible();
  await use(button(page, 'Back'));

  await use(button(page, 'Color'));
  await use(checkbox(page, 'Red'), 'Space');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Color: Red')).toBeFocused();

  await use(tab(page, 'Log'));
  await use(tiles(page), 'Space');
  await use(button(page, 'Save'));
  await expect(page.locator('[data-testid^=day-] img')).toHaveCount(1);

  await use(tab(page, 'Wardrobe'));
  await use(tiles(page));
  await use(button(page, 'Delete'));
  await use(button(page.getByRole('dialog'), 'Delete'));
  await expect(page.getByText('Add your first item')).toBeVisible();
});
