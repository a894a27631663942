import type { Purchase, PurchaseAndroid } from 'expo-iap';

import { createListeners } from '@/data/listeners';
import {
  StoreUnreachable,
  type EntitlementContext,
  type EntitlementEvent,
  type EntitlementService,
  type PurchaseOutcome,
} from '@/data/ports/entitlementService';
import {
  ended,
  FREE,
  holdsAt,
  SUBSCRIPTIONS,
  type Entitlement,
  type Plan,
} from '@/domain/billing/entitlement';
import { UserError } from '@/domain/errors';

import { checkOut, failureOf } from './checkout';
import { fetchSubscriptions, planOf, type Iap, type Storefront } from './storefront';

function outlasts(one: Entitlement, other: Entitlement): boolean {
  return one.isPremium && (!other.isPremium || (one.expiresAt ?? 0) > (other.expiresAt ?? 0));
}

/** The `EntitlementService` of a phone, on expo-iap. */
export function createStoreService(
  iap: Iap,
  storefront: Storefront,
  context: EntitlementContext,
): EntitlementService {
  const events = createListeners<EntitlementEvent>();
  const finished = new Set<string>();
  // An event about a purchase no newer than this is a double, or late.
  let newestPurchaseAt = -Infinity;
  let grants = 0;

  async function askStore<T>(work: () => Promise<T>): Promise<T> {
    try {
      // Connecting again is free, and mends a connection that the system has dropped.
      if (!(await iap.initConnection())) throw new StoreUnreachable();
      return await work();
    } catch (error) {
      throw error instanceof UserError ? error : new StoreUnreachable();
    }
  }

  /** Play refunds a purchase left unfinished for three days. A failure is retried at each check. */
  function finish(purchase: Purchase): void {
    const key = purchase.purchaseToken ?? purchase.id;
    if ((purchase as PurchaseAndroid).isAcknowledgedAndroid || finished.has(key)) return;
    finished.add(key);
    iap.finishTransaction({ purchase, isConsumable: false }).catch(() => finished.delete(key));
  }

  async function redeem(purchase: Purchase): Promise<Entitlement | null> {
    const plan = planOf(purchase.productId);
    if (!plan || purchase.purchaseState !== 'purchased') return null;
    finish(purchase);
    return storefront.entitlementOf(plan, purchase);
  }

  /** Grants a purchase that the store has just reported. Gives whether it is worth anything. */
  async function receive(purchase: Purchase): Promise<boolean> {
    const entitlement = await redeem(purchase);
    const isNew = purchase.transactionDate > newestPurchaseAt;
    if (entitlement && isNew && outlasts(entitlement, context.lastAnswer())) {
      newestPurchaseAt = purchase.transactionDate;
      grants++;
      events.emit({ type: 'purchase-succeeded', entitlement });
    }
    return entitlement !== null;
  }

  async function bestOf(purchases: Purchase[]): Promise<Entitlement | null> {
    let best: Entitlement | null = null;
    for (const purchase of purchases) {
      const entitlement = await redeem(purchase);
      if (entitlement && outlasts(entitlement, best ?? FREE)) best = entitlement;
    }
    return best ?? storefront.unlistedEntitlement();
  }

  async function endedEntitlement(): Promise<Entitlement> {
    const last = context.lastAnswer();
    const now = context.trustedTime();
    if (!last.isPremium) return last;
    if (!(await storefront.confirmsEnd()) && holdsAt(last, now)) throw new StoreUnreachable();
    return ended(last, now);
  }

  async function check(): Promise<Entitlement> {
    const grantsBefore = grants;
    const purchases = await iap.getAvailablePurchases();
    const entitlement = (await bestOf(purchases)) ?? (await endedEntitlement());
    const last = context.lastAnswer();
    // A purchase that arrived meanwhile is newer than this answer.
    if (grants !== grantsBefore && !outlasts(entitlement, last)) return last;
    for (const { purchaseState, transactionDate } of purchases) {
      if (purchaseState === 'purchased')
        newestPurchaseAt = Math.max(newestPurchaseAt, transactionDate);
    }
    if (entitlement.plan !== last.plan) {
      const type = entitlement.isPremium ? 'purchase-succeeded' : 'subscription-expired';
      events.emit({ type, entitlement });
    }
    return entitlement;
  }

  async function purchase(plan: Plan): Promise<PurchaseOutcome> {
    const product = (await fetchSubscriptions(iap)).find(({ id }) => id === plan.productId);
    if (!product) throw new UserError({ code: 'nothing-on-sale' });
    const request = await storefront.request(plan, product);
    const result = request ? await checkOut(iap, request) : 'pending';

    if (result === 'unreachable') throw new StoreUnreachable();
    if (result === 'owned' || result === 'deferred') {
      return (await check()).isPremium ? 'purchased' : 'refused';
    }
    if (result === 'cancelled') events.emit({ type: 'purchase-cancelled' });
    if (typeof result === 'string') return result;
    if (result.purchaseState === 'pending') return 'pending';
    if (!(await receive(result))) return 'refused';
    // A longer plan is on record: either it runs on first, or it has been refunded unnoticed.
    if (context.lastAnswer().plan !== plan.id) await check().catch(() => undefined);
    return 'purchased';
  }

  async function restore(): Promise<Entitlement> {
    await iap.restorePurchases().catch((error: unknown) => {
      if (failureOf(error) !== 'cancelled') throw error;
      throw new UserError({ code: 'purchase-restore-canceled' });
    });
    // Play answers from its cache when offline, which must not read as "nothing to restore".
    await fetchSubscriptions(iap);
    const entitlement = await check();
    events.emit({ type: 'restore-finished', entitlement });
    return entitlement;
  }

  // Renewals, approved payments and purchases that outlast the paywall all arrive here.
  iap.purchaseUpdatedListener((update) => void receive(update));

  return {
    getPlans: () => Object.values(SUBSCRIPTIONS),
    getOffers: () =>
      askStore(async () => {
        const products = await fetchSubscriptions(iap);
        const offers = await Promise.all(
          products.map(async (product) => {
            const plan = planOf(product.id);
            return plan ? storefront.offer(plan, product) : null;
          }),
        );
        const onSale = offers.filter((offer) => offer !== null);
        if (onSale.length === 0) throw new UserError({ code: 'nothing-on-sale' });
        return onSale;
      }),
    purchase: (planId) => askStore(() => purchase(SUBSCRIPTIONS[planId])),
    restore: () => askStore(restore),
    getEntitlement: () => askStore(check),
    manageSubscription: () =>
      askStore(async () => {
        const { plan } = context.lastAnswer();
        await iap.deepLinkToSubscriptions(
          storefront.managementLink(plan === 'none' ? undefined : SUBSCRIPTIONS[plan]),
        );
      }),
    onEvent: events.add,
  };
}
