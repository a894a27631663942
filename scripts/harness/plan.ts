import type { Page } from '@playwright/test';

import { ENTITLEMENT_KEY } from '@/data/billing/entitlementCache';
import { FREE, premiumUntil, type Entitlement } from '@/domain/billing/entitlement';
import { NO_RECORD } from '@/domain/billing/entitlementRecord';

// Far enough ahead to hold whatever day a test sets the clock to.
const FAR_AHEAD = Date.parse('2099-01-01T12:00:00Z');

const ENTITLEMENTS = {
  free: FREE,
  trial: premiumUntil(FAR_AHEAD, 'weekly', true),
  subscribed: premiumUntil(FAR_AHEAD, 'yearly'),
  lapsed: { ...FREE, expiresAt: Date.parse('2020-01-01T12:00:00Z') },
} satisfies Record<string, Entitlement>;

let calls = 0;

/** Puts the page on a plan from its next load on, so call it before `goto` or `reload`. */
export async function setPlan(page: Page, status: keyof typeof ENTITLEMENTS): Promise<void> {
  await page.addInitScript(
    ({ key, record, once }) => {
      // Once only: later loads must find what the app itself has stored.
      if (!location.protocol.startsWith('http') || localStorage.getItem(once)) return;
      localStorage.setItem(once, 'done');
      localStorage.setItem(key, record);
    },
    {
      key: ENTITLEMENT_KEY,
      record: JSON.stringify({ ...NO_RECORD, ...ENTITLEMENTS[status] }),
      once: `plan-set-${++calls}`,
    },
  );
}
