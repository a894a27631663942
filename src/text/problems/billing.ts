import { t } from '@lingui/core/macro';

import type { BillingProblem } from '@/domain/problems/billing';

import type { Texts } from './texts';

export const BILLING_TEXTS: Texts<BillingProblem> = {
  'past-free-limits': () => t`This is past the limits of the free plan.`,
  'store-unreachable': () => t`Can't reach the store, try again`,
  'nothing-on-sale': () => t`The store has no subscriptions on sale right now. Try again later.`,
  'purchase-restore-canceled': () => t`Restore was canceled. Nothing has changed.`,
};
