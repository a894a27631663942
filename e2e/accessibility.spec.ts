import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { setPlan } from '../scripts/harness/plan';
import { settled } from '../scripts/harness/samples';
import { expect, test } from './support/app';
import { clippedContent, setTextSize } from './support/clipping';
import { CATALOGING, DRESSING, FIRST_LAUNCH, LOOKING_BACK, TOUR_TIME } from './support/screens';
import { wordingOf } from './support/wording';

const QUIET_MS = 100;

async function seriousFindings(axe: AxeBuilder): Promise<string[]> {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

async function expectNone(page: Page, where: string, find: () => Promise<string[]>) {
  await settled(page, QUIET_MS);
  expect.soft(await find(), where).toEqual([]);
}

async function checkAxe(page: Page, screen: string): Promise<void> {
  await expectNone(page, `${screen}, light`, () => seriousFindings(new AxeBuilder({ page })));
  await page.emulateMedia({ colorScheme: 'dark' });
  // The themes differ only in color.
  await expectNone(page, `${screen}, dark`, () =>
    seriousFindings(new AxeBuilder({ page }).withRules('color-contrast')),
  );
  await page.emulateMedia({ colorScheme: 'light' });
}

async function checkClipping(page: Page, screen: string): Promise<void> {
  await setTextSize(page, 200);
  await expectNone(page, `${screen}, text at 200%`, () => clippedContent(page));
  await setTextSize(page, 100);
  await page.setViewportSize({ width: 320, height: 568 });
  await expectNone(page, `${screen}, 320 px wide`, () => clippedContent(page));
  await page.setViewportSize({ width: 390, height: 844 });
}

const TOURS = [
  ['at first launch', FIRST_LAUNCH, 'free'],
  ['while cataloging on the free plan', CATALOGING, 'free'],
  ['while dressing, subscribed', DRESSING, 'subscribed'],
  ['while looking back, subscribed', LOOKING_BACK, 'subscribed'],
] as const;

for (const [title, locale, checks] of [
  ['axe finds nothing serious in either theme, and nothing clips', 'en', [checkAxe, checkClipping]],
  ['nothing clips in German', 'de', [checkClipping]],
  ['nothing clips in Japanese', 'ja', [checkClipping]],
] as const) {
  test.describe(title, () => {
    test.slow();
    test.use({ locale });

    for (const [name, tour, plan] of TOURS) {
      test(name, async ({ page }) => {
        const say = await wordingOf(locale);
        await page.clock.setFixedTime(TOUR_TIME);
        await setPlan(page, plan);
        for (const [screen, steps] of Object.entries(tour)) {
          await test.step(screen, async () => {
            for (const step of steps) await step(page, say);
            for (const check of checks) await check(page, screen);
          });
        }
        await expect(page.locator('html')).toHaveAttribute('lang', locale);
      });
    }
  });
}

test('the check for clipping sees text that is cut off', async ({ page }) => {
  await page.setContent(`
    <div style="width: 40px; overflow: hidden"><div dir="auto">Unabridged</div></div>
    <div style="width: 40px; overflow: auto"><div dir="auto">Scrollable</div></div>`);
  expect(await clippedContent(page)).toEqual(['Unabridged']);
});
