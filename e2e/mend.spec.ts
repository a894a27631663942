import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { unzipSync } from 'fflate';
import sharp from 'sharp';

import { addUncutItems } from '../tests/support/uncutItems';
import { button, expect, radio, test, tile } from './support/app';
import { restore, seed } from './support/seed';
import { downloadBackup } from './support/storage';

type Spot = [x: number, y: number];

async function openEditor(page: Page): Promise<void> {
  await button(page, 'Mend edge').click({ timeout: 30_000 });
  await radio(page, 'Large').click({ timeout: 30_000 });
}

/** Spots are in fractions of the photo. */
async function draw(page: Page, [fromX, fromY]: Spot, [toX, toY]: Spot): Promise<void> {
  const canvas = page.getByTestId('mend-canvas');
  const { x, y, width, height } = (await canvas.boundingBox())!;
  await canvas.hover({ position: { x: fromX * width, y: fromY * height } });
  await page.mouse.down();
  await page.mouse.move(x + toX * width, y + toY * height, { steps: 4 });
  await page.mouse.up();
}

async function finish(page: Page): Promise<void> {
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden({ timeout: 30_000 });
}

/** A backup, and how many clear bands cross the shirt in its one cut-out. */
async function backUp(page: Page): Promise<{ bytes: Buffer; gaps: number }> {
  await page.goto('/settings');
  const { bytes } = await downloadBackup(page);
  const cutOuts = Object.values(unzipSync(bytes, { filter: ({ name }) => /^cut-outs/.test(name) }));
  expect(cutOuts).toHaveLength(1);
  const middle = { left: 384, top: 0, width: 1, height: 960 };
  const opacity = await sharp(cutOuts[0]).extract(middle).extractChannel('alpha').raw().toBuffer();
  const line = [...opacity].map((value) => (value > 127 ? '#' : ' ')).join('');
  return { bytes, gaps: line.trim().split(/ +/).length - 1 };
}

async function openShirt(page: Page): Promise<void> {
  await page.goto('/');
  await tile(page, 'Top').click();
}

test.beforeEach(async ({ page }) => {
  await seed(page, addUncutItems);
  await openShirt(page);
  await button(page, 'Clean background').click({ timeout: 30_000 });
  await openEditor(page);
});

test('a mend is kept by the next one, also after a restore, and can be brushed back', async ({
  page,
}) => {
  test.slow();
  const audit = await new AxeBuilder({ page }).include('[role=dialog]').analyze();
  expect(audit.violations).toEqual([]);
  await draw(page, [0.4, 0.4], [0.6, 0.4]);
  await draw(page, [0.4, 0.62], [0.6, 0.62]);
  await button(page, 'Undo stroke').click();
  await finish(page);
  const first = await backUp(page);
  expect(first.gaps).toBe(1);

  await restore(page, first.bytes);
  await openShirt(page);
  await openEditor(page);
  await draw(page, [0.4, 0.62], [0.6, 0.62]);
  await finish(page);
  expect((await backUp(page)).gaps).toBe(2);

  await openShirt(page);
  await openEditor(page);
  await radio(page, 'Restore').click();
  await draw(page, [0.5, 0.3], [0.5, 0.72]);
  await finish(page);
  expect((await backUp(page)).gaps).toBe(0);
});

test('Cancel asks, and then changes nothing', async ({ page }) => {
  await draw(page, [0.4, 0.4], [0.6, 0.4]);
  await button(page, 'Cancel').click();
  await button(page, 'Discard').click();
  expect((await backUp(page)).gaps).toBe(0);
});
