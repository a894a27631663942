import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setPlan } from '../scripts/harness/plan';
import { settled, trySamples } from '../scripts/harness/samples';
import { expect, test } from './support/app';
import { clippedContent, setTextSize } from './support/clipping';
import { CATALOGING, DRESSING, FIRST_LAUNCH, TOUR_TIME, type Tour } from './support/screens';

const QUIET_MS = 100;

async function seriousFindings(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function check(page: Page, screen: string): Promise<void> {
  const expectNone = async (condition: string, find: () => Promise<string[]>): Promise<void> => {
    await settled(page, QUIET_MS);
    expect.soft(await find(), `${screen}, ${condition}`).toEqual([]);
  };

  await expectNone('light', () => seriousFindings(new AxeBuilder({ page })));
  await page.emulateMedia({ colorScheme: 'dark' });
  // The themes differ only in color.
  await expectNone('dark', () =>
    seriousFindings(new AxeBuilder({ page }).withRules('color-contrast')),
  );
  await page.emulateMedia({ colorScheme: 'light' });

  await setTextSize(page, 200);
  await expectNone('text at 200%', () => clippedContent(page));
  await setTextSize(page, 100);
  await page.setViewportSize({ width: 320, height: 568 });
  await expectNone('320 px wide', () => clippedContent(page));
  await page.setViewportSize({ width: 390, height: 844 });
}

async function checkEach(page: Page, tour: Tour): Promise<void> {
  for (const [screen, steps] of Object.entries(tour)) {
    await test.step(screen, async () => {
      for (const step of steps) await step(page);
      await check(page, screen);
    });
  }
}

test.describe('axe finds nothing serious in either theme, and nothing clips', () => {
  test.slow();
  test.beforeEach(({ page }) => page.clock.setFixedTime(TOUR_TIME));

  test('at first launch', ({ page }) => checkEach(page, FIRST_LAUNCH));

  test('while cataloging on the free plan', async ({ page }) => {
    await trySamples(page);
    await checkEach(page, CATALOGING);
  });

  test('while dressing and looking back, subscribed', async ({ page }) => {
    await setPlan(page, 'subscribed');
    await trySamples(page);
    await checkEach(page, DRESSING);
  });
});

test('the check for clipping sees text that is cut off', async ({ page }) => {
  await page.setContent(`
    <div style="width: 40px; overflow: hidden"><div dir="auto">Unabridged</div></div>
    <div style="width: 40px; overflow: auto"><div dir="auto">Scrollable</div></div>`);
  expect(await clippedContent(page)).toEqual(['Unabridged']);
});
