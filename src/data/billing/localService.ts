import {
  addPeriods,
  ended,
  FREE,
  holdsAt,
  SUBSCRIPTIONS,
  premiumUntil,
  type Entitlement,
  type PlanId,
  type PlanStatus,
} from '@/domain/billing/entitlement';
import { MS_PER_DAY } from '@/domain/day';

import { createListeners } from '../listeners';
import {
  StoreUnreachable,
  type EntitlementContext,
  type EntitlementEvent,
  type EntitlementService,
  type PurchaseOutcome,
} from '../ports/entitlementService';

const TEST_PRICES: Record<PlanId, number> = { weekly: 1.99, yearly: 29.99 };
export const SLOW_CHECKOUT_MS = 15_000;

/** How the test store answers a purchase. `slow` succeeds after `SLOW_CHECKOUT_MS`. */
export type Checkout = PurchaseOutcome | 'slow';

export interface LocalService extends EntitlementService {
  setStatus(status: PlanStatus): void;
  getCheckout(): Checkout;
  setCheckout(checkout: Checkout): void;
  /** There is no account page to open, so whoever listens stands in for it. */
  onManage(listener: () => void): () => void;
}

function entitlementFor(status: PlanStatus, now: number): Entitlement {
  return {
    free: FREE,
    trial: premiumUntil(now + SUBSCRIPTIONS.weekly.trialDays * MS_PER_DAY, 'weekly', true),
    subscribed: premiumUntil(addPeriods(now, 'yearly', 1), 'yearly'),
    lapsed: { ...FREE, expiresAt: now },
  }[status];
}

/** A store in memory. It takes no payment, so a plan never renews and ends with its grace. */
export function createLocalService(
  context: EntitlementContext,
  isOnline: () => boolean,
): LocalService {
  const events = createListeners<EntitlementEvent>();
  const manageRequests = createListeners();
  let held = context.lastAnswer();
  let checkout: Checkout = 'purchased';

  function hold(entitlement: Entitlement): void {
    held = entitlement;
    const type = entitlement.isPremium ? 'purchase-succeeded' : 'subscription-expired';
    events.emit({ type, entitlement });
  }

  function ask(): Promise<void> {
    if (!isOnline()) return Promise.reject(new StoreUnreachable());
    const now = context.trustedTime();
    if (held.isPremium && !holdsAt(held, now)) hold(ended(held, now));
    return Promise.resolve();
  }

  const trialDays = (planId: PlanId): number =>
    held.expiresAt === null ? SUBSCRIPTIONS[planId].trialDays : 0;

  return {
    getPlans: () => Object.values(SUBSCRIPTIONS),
    async getOffers() {
      await ask();
      return Object.values(SUBSCRIPTIONS).map(({ id }) => ({
        planId: id,
        price: `$${TEST_PRICES[id]}`,
        amount: TEST_PRICES[id],
        trialDays: trialDays(id),
      }));
    },
    async purchase(planId) {
      await ask();
      if (checkout === 'cancelled') events.emit({ type: 'purchase-cancelled' });
      if (checkout !== 'purchased' && checkout !== 'slow') return checkout;
      if (checkout === 'slow') await new Promise((done) => setTimeout(done, SLOW_CHECKOUT_MS));
      const now = context.trustedTime();
      hold(
        trialDays(planId) > 0
          ? entitlementFor('trial', now)
          : premiumUntil(addPeriods(now, planId, 1), planId),
      );
      return 'purchased';
    },
    async restore() {
      await ask();
      events.emit({ type: 'restore-finished', entitlement: held });
      return held;
    },
    getEntitlement: () => ask().then(() => held),
    manageSubscription: () => ask().then(manageRequests.emit),
    onManage: manageRequests.add,
    onEvent: events.add,
    setStatus: (status) => hold(entitlementFor(status, context.trustedTime())),
    getCheckout: () => checkout,
    setCheckout(next) {
      checkout = next;
    },
  };
}
