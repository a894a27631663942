import type { ProductSubscription, PurchaseAndroid, SubscriptionOffer } from 'expo-iap';

import type { EntitlementContext } from '@/data/ports/entitlementService';
import type { KeyValueStore } from '@/data/ports/keyValueStore';
import {
  addPeriods,
  premiumUntil,
  type Entitlement,
  type Plan,
} from '@/domain/billing/entitlement';
import { MS_PER_DAY } from '@/domain/day';

import { fetchSubscriptions, planOf, trialDaysOf, type Iap, type Storefront } from './storefront';

/** Play's purchases do not say whether they began with a trial, so each request is noted. */
interface RequestNote {
  at: number;
  trialDays: number;
}

const noteKey = (plan: Plan): string => `play-request-${plan.id}`;

/** Play lists only the offers that this user is eligible for. */
function offersOf(
  product: ProductSubscription,
): Record<'base' | 'trial', SubscriptionOffer | undefined> {
  const offers = product.subscriptionOffers ?? [];
  return {
    base: offers.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1),
    trial: offers.find((offer) => offer.paymentMode === 'free-trial'),
  };
}

function nextBoundary(plan: Plan, boughtAt: number, trialDays: number, now: number): number {
  const firstCharge = boughtAt + trialDays * MS_PER_DAY;
  let periods = trialDays > 0 ? 0 : 1;
  while (addPeriods(firstCharge, plan.id, periods) <= now) periods++;
  return addPeriods(firstCharge, plan.id, periods);
}

/** The device is told no expiry date, so it is estimated. When in doubt, it is the later one. */
function estimate(
  plan: Plan,
  boughtAt: number,
  note: RequestNote | null,
  now: number,
): Entitlement {
  const boundary = (trialDays: number): number => nextBoundary(plan, boughtAt, trialDays, now);
  if (note === null || Math.abs(note.at - boughtAt) > MS_PER_DAY) {
    return premiumUntil(Math.max(boundary(0), boundary(plan.trialDays)), plan.id);
  }
  const isTrial = note.trialDays > 0 && now < boughtAt + note.trialDays * MS_PER_DAY;
  return premiumUntil(boundary(note.trialDays), plan.id, isTrial);
}

export function googlePlay(
  iap: Iap,
  context: EntitlementContext,
  storage: KeyValueStore,
  packageName: string | undefined,
): Storefront {
  const readNote = (plan: Plan): Promise<RequestNote | null> =>
    storage
      .getItem(noteKey(plan))
      .then((text) => JSON.parse(text ?? 'null') as RequestNote | null)
      .catch(() => null);
  const writeNote = (plan: Plan, note: RequestNote): Promise<void> =>
    storage.setItem(noteKey(plan), JSON.stringify(note)).catch(() => undefined);

  return {
    offer(plan, product) {
      const { base, trial } = offersOf(product);
      // A trial offer's own price reads "Free"; the base plan's is what gets billed.
      const billed = base?.pricingPhasesAndroid?.pricingPhaseList[0];
      if (!billed) return Promise.resolve(null);
      return Promise.resolve({
        planId: plan.id,
        price: billed.formattedPrice,
        amount: Number(billed.priceAmountMicros) / 1e6,
        trialDays: trialDaysOf(trial),
      });
    },

    async request(plan, product) {
      const purchases = await iap.getAvailablePurchases({ includeSuspendedAndroid: true });
      const owned: PurchaseAndroid[] = purchases.filter(({ productId }) => planOf(productId));
      const isWaiting = (purchase: PurchaseAndroid): boolean =>
        purchase.purchaseState === 'pending' || Boolean(purchase.pendingPurchaseUpdateAndroid);
      if (owned.some(isWaiting)) return null;

      const { base, trial } = offersOf(product);
      const offer = owned.length === 0 ? (trial ?? base) : base;
      const sku = plan.productId;
      const google = {
        skus: [sku],
        subscriptionOffers: [{ sku, offerToken: offer?.offerTokenAndroid ?? '' }],
      };
      if (owned.length === 0) {
        await writeNote(plan, { at: context.trustedTime(), trialDays: trialDaysOf(offer) });
      }
      const old = owned.find(({ productId }) => productId !== sku);
      if (!old) return { google };
      // Without the old token, Play would bill both plans. A paid year runs out before weeks begin.
      const startsNow = plan.id === 'yearly' || old.isSuspendedAndroid === true;
      return {
        google: {
          ...google,
          purchaseToken: old.purchaseToken,
          subscriptionProductReplacementParams: {
            oldProductId: old.productId,
            replacementMode: startsNow ? 'charge-full-price' : 'deferred',
          },
        },
      };
    },

    async entitlementOf(plan, purchase) {
      if ((purchase as PurchaseAndroid).isSuspendedAndroid) return null;
      return estimate(plan, purchase.transactionDate, await readNote(plan), context.trustedTime());
    },

    unlistedEntitlement: () => Promise.resolve(null),

    // Offline, Play answers from a cache that has not heard of the renewal.
    confirmsEnd: async () => (await fetchSubscriptions(iap)).length > 0,

    managementLink: (plan) => ({ packageNameAndroid: packageName, skuAndroid: plan?.productId }),
  };
}
