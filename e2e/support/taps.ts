import type { Locator, Page } from '@playwright/test';

import { settled } from '../../scripts/harness/samples';

/**
 * Taps the same spot twice. The page's clock stands still but for the gap, so the gap is exact on
 * any machine, and what the first tap brings up is there for the second.
 */
export async function tapTwice(page: Page, control: Locator, gapMs = 700): Promise<void> {
  await control.click({ trial: true });
  const { x, y, width, height } = (await control.boundingBox())!;
  const tap = () => page.mouse.click(x + width / 2, y + height / 2);
  const now = await page.evaluate(() => Date.now());
  await page.clock.setFixedTime(now);
  await page.clock.pauseAt(now);
  await tap();
  if (gapMs > 0) {
    await page.waitForTimeout(400);
    await page.clock.runFor(gapMs);
  }
  await tap();
  await page.clock.resume();
  await page.clock.setFixedTime(now);
  await settled(page);
}
