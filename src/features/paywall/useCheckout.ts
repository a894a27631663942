import { useCallback, useEffect, useState } from 'react';

import type { EntitlementService, Offer } from '@/data/ports/entitlementService';
import { SUBSCRIPTIONS, type Plan, type PlanId } from '@/domain/billing/entitlement';
import { currentEntitlement } from '@/state/entitlement';
import { haptics } from '@/ui/haptics';
import { toast } from '@/ui/toast';

import { useBillingCall, type CallState } from './useBillingCall';

const NOT_BOUGHT = {
  cancelled: 'Purchase canceled. Nothing has changed.',
  refused: 'The store did not complete the purchase. Nothing has changed.',
  pending: 'The store is waiting for approval or payment. Your plan starts once it has it.',
};
const NOTHING_TO_RESTORE = 'The store has no active subscription for this account.';
const STOPPED_WAITING =
  'Stopped waiting. If the store still goes through with it, you will get Premium.';

export interface Checkout {
  plans: readonly Plan[];
  /** Null until the store has given its prices. */
  offers: readonly Offer[] | null;
  /** The prices could not be had, and are no longer awaited. */
  lacksPrices: boolean;
  state: CallState;
  awaited: 'purchase' | 'restore' | null;
  loadPrices: () => void;
  subscribe: (planId: PlanId) => void;
  restore: () => void;
  cancel: () => void;
}

/** The paywall's dealings with the store. `onDone` follows a purchase or a restore that worked. */
export function useCheckout(onDone: () => void): Checkout {
  const [plans, setPlans] = useState<readonly Plan[]>([]);
  const [offers, setOffers] = useState<readonly Offer[] | null>(null);
  const [action, setAction] = useState<'purchase' | 'restore'>('purchase');
  const prices = useBillingCall();
  const call = useBillingCall();

  const { start: startPrices } = prices;
  const loadPrices = useCallback(() => {
    void startPrices(async (service) => {
      setPlans(service.getPlans());
      setOffers(await service.getOffers());
    });
  }, [startPrices]);
  useEffect(loadPrices, [loadPrices]);

  function succeed(message: string): void {
    haptics.success();
    toast(message);
    onDone();
  }

  async function purchase(service: EntitlementService, planId: PlanId): Promise<string | void> {
    const outcome = await service.purchase(planId);
    if (outcome !== 'purchased') return NOT_BOUGHT[outcome];
    succeed(
      currentEntitlement().plan === planId
        ? 'Premium is on. Thank you.'
        : `${SUBSCRIPTIONS[planId].title} starts when your present plan ends.`,
    );
  }

  async function restore(service: EntitlementService): Promise<string | void> {
    await service.restore();
    if (!currentEntitlement().isPremium) return NOTHING_TO_RESTORE;
    succeed('Premium is restored.');
  }

  function begin(next: typeof action, work: Parameters<typeof call.start>[0]): void {
    if (call.busy) return;
    if (offers === null) loadPrices();
    setAction(next);
    void call.start(work);
  }

  return {
    plans,
    offers,
    lacksPrices: offers === null && plans.length > 0 && !prices.busy,
    // Opening the paywall offline is no error. Only Subscribe and Restore report one.
    state: prices.state.phase === 'slow' && !call.busy ? prices.state : call.state,
    awaited: call.busy ? action : null,
    loadPrices,
    subscribe: (planId) => begin('purchase', (service) => purchase(service, planId)),
    restore: () => begin('restore', restore),
    cancel() {
      prices.cancel();
      call.cancel(STOPPED_WAITING);
    },
  };
}
