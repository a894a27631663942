import type { Page } from '@playwright/test';

import { button, expect } from './app';

export const paywall = (page: Page) => page.getByTestId('paywall');

/** Expects the paywall to be open and to give this reason. */
export async function expectPaywall(page: Page, reason: string): Promise<void> {
  await expect(paywall(page).getByText(reason)).toBeVisible();
}

/** Presses one of the paywall's buttons, and waits for it to go away. */
export async function leavePaywall(page: Page, by: string): Promise<void> {
  await button(paywall(page), by).click();
  await expect(paywall(page)).toHaveCount(0);
}
