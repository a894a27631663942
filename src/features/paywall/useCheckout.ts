import { msg, t } from '@lingui/core/macro';
import { useCallback, useEffect, useState } from 'react';

import type { EntitlementService, Offer } from '@/data/ports/entitlementService';
import type { Plan, PlanId } from '@/domain/billing/entitlement';
import { currentEntitlement } from '@/state/entitlement';
import { label } from '@/text/label';
import { haptics } from '@/ui/haptics';
import { toast } from '@/ui/toast';

import { planTitle } from './offerText';
import { useBillingCall, type CallState } from './useBillingCall';

const NOT_BOUGHT = {
  cancelled: msg`Purchase canceled. Nothing has changed.`,
  refused: msg`The store did not complete the purchase. Nothing has changed.`,
  pending: msg`The store is waiting for approval or payment. Your plan starts once it has it.`,
};
const NOTHING_TO_RESTORE = msg`The store has no active subscription for this account.`;
const STOPPED_WAITING = msg`Stopped waiting. If the store still goes through with it, you will get Premium.`;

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
    if (outcome !== 'purchased') return label(NOT_BOUGHT[outcome]);
    const plan = planTitle(planId);
    succeed(
      currentEntitlement().plan === planId
        ? t`Premium is on. Thank you.`
        : t`${plan} starts when your present plan ends.`,
    );
  }

  async function restore(service: EntitlementService): Promise<string | void> {
    await service.restore();
    if (!currentEntitlement().isPremium) return label(NOTHING_TO_RESTORE);
    succeed(t`Premium is restored.`);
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
      call.cancel(label(STOPPED_WAITING));
    },
  };
}
