import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { SLOW_CHECKOUT_MS } from '@/data/billing/localService';
import { MS_PER_DAY } from '@/domain/day';

import { button, expect, field, radio, start, test } from './support/app';
import { expectPaywall, leavePaywall, paywall } from './support/paywall';

const NOW = Date.parse('2026-06-15T12:00:00Z');
const STORE_ERROR = "Can't reach the store, try again";

const status = (page: Page) => page.getByTestId('plan-status');
const plan = (page: Page, name: string) => paywall(page).getByRole('radio', { name });

async function openSettings(page: Page) {
  await start(page);
  await button(page, 'Settings').click();
}

test('acceptance check 10: offline, only Subscribe and Restore fail', async ({ page, context }) => {
  await openSettings(page);
  await button(page, 'Get Premium').click();
  await expectPaywall(page, 'This is a test store. It takes no payment.');
  await plan(page, 'Weekly').click();
  await expectPaywall(page, 'Free for 3 days, then $1.99 per week. Renews automatically');
  expect((await new AxeBuilder({ page }).analyze()).violations).toEqual([]);
  for (const name of ['Privacy', 'Terms']) {
    await paywall(page).getByRole('link', { name }).click();
    await expect(page.getByRole('heading', { name, level: 1 })).toBeVisible();
    await button(page, 'Back').click();
  }
  await leavePaywall(page, 'Close');

  await context.setOffline(true);
  await button(page, 'Get Premium').click();
  await expectPaywall(page, 'Prices come from the store');
  await expect(page.getByRole('alert')).toHaveCount(0);
  for (const name of ['Subscribe', 'Restore']) {
    await button(page, name).click();
    await expect(page.getByRole('alert')).toHaveText(STORE_ERROR);
  }
  await expect(status(page)).toContainText('Free plan');

  await context.setOffline(false);
  await button(page, 'Restore').click();
  await expectPaywall(page, 'no active subscription');
  await expect(plan(page, 'Yearly')).toContainText('$29.99');
  await leavePaywall(page, 'Subscribe');
  await expect(status(page)).toContainText('Yearly plan');

  await test.step('the plan survives "Delete all data" and a reload', async () => {
    await button(page, 'Delete all data').click();
    await field(page, 'Type DELETE to confirm').fill('DELETE');
    await button(page, 'Delete').click();
    await expect(page.getByText('All data deleted')).toBeVisible();
    await page.goto('/settings');
    await expect(status(page)).toContainText('Yearly plan');
  });
});

test('a refusal is neutral, and a slow purchase is granted after Cancel', async ({ page }) => {
  await page.clock.install({ time: NOW });
  await openSettings(page);
  for (const [checkout, message] of [
    ['Is canceled', 'Purchase canceled'],
    ['Is refused', 'did not complete the purchase'],
    ['Is pending', 'waiting for approval'],
  ] as const) {
    await radio(page, checkout).click();
    await button(page, 'Get Premium').click();
    await button(page, 'Subscribe').click();
    await expect(paywall(page).getByRole('status')).toContainText(message);
    await expect(page.getByRole('alert')).toHaveCount(0);
    await leavePaywall(page, 'Close');
  }

  await radio(page, 'Is slow').click();
  await button(page, 'Get Premium').click();
  await expect(plan(page, 'Yearly')).toContainText('$29.99');
  await page.clock.pauseAt(NOW + MS_PER_DAY);
  await button(page, 'Subscribe').click();
  await page.clock.fastForward(9000);
  await expect(button(page, 'Cancel')).toHaveCount(0);
  await page.clock.fastForward(1000);
  await expect(paywall(page).getByRole('progressbar')).toBeVisible();
  await button(page, 'Cancel').click();
  await expectPaywall(page, 'Stopped waiting');
  await page.clock.fastForward(SLOW_CHECKOUT_MS);
  await page.clock.resume();
  await expect(paywall(page)).toHaveCount(0);
  await expect(status(page)).toContainText('Yearly plan');
});

test('offline, a trial lasts three days past its end, whatever the clock does next', async ({
  page,
  context,
}) => {
  const returnOnDay = async (day: number) => {
    await page.clock.setFixedTime(NOW + day * MS_PER_DAY);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  };
  await page.clock.setFixedTime(NOW);
  await openSettings(page);
  await radio(page, 'Trial').click();
  await expect(status(page)).toContainText('Free until Jun 18, 2026');

  await context.setOffline(true);
  await returnOnDay(5.9);
  await expect(status(page)).toHaveText(/^Premium trial\s*Weekly plan\.$/);
  await returnOnDay(6);
  await expect(status(page)).toContainText('has ended');

  await returnOnDay(1);
  await context.setOffline(false);
  await page.goto('/paywall?lock=constructor');
  await expectPaywall(page, 'Your whole wardrobe');
  await expect(plan(page, 'Weekly')).toHaveAccessibleName('Weekly, $1.99 per week');
  await leavePaywall(page, 'Close');
  await expect(page.getByText('0/30 items')).toBeVisible();
});
