import { createLook } from '@/data/collections/looks';

import { button, expect, test } from './support/app';
import { seed, seedItem } from './support/seed';

test('a look is arranged by keyboard, and not left without a question', async ({ page }) => {
  const id = await seed(page, async (store) => {
    const itemIds = [
      await seedItem(store, { name: 'Shirt' }),
      await seedItem(store, { name: 'Shirt' }),
    ];
    const poses = itemIds
      .sort()
      .map((itemId, level) => [itemId, { x: 500, y: 500, size: 500, turn: 0, level }] as const);
    return createLook(store, { itemIds, arrangement: Object.fromEntries(poses) });
  });
  await page.goto(`/looks/${id}/edit`);
  await expect(page.getByTestId('canvas-piece')).toHaveCount(2);
  await button(page, 'Back').focus();
  for (const key of ['Tab', 'ArrowRight', 'ArrowRight', 'ArrowUp', '+', ',', ']']) {
    await page.keyboard.press(key);
  }
  const arranged = button(page, 'Shirt, 54% across, 38% down, 55% wide, turned -5°, layer 2');
  await expect(arranged).toBeFocused();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await button(page, 'Edit').click();
  await expect(arranged).toBeVisible();
});
