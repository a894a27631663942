import type { ActiveSubscription, PurchaseIOS } from 'expo-iap';

import type { EntitlementContext } from '@/data/ports/entitlementService';
import { premiumUntil } from '@/domain/billing/entitlement';

import { planOf, PRODUCT_IDS, trialDaysOf, type Iap, type Storefront } from './storefront';

function accessEnd({
  expirationDateIOS,
  renewalInfoIOS,
}: PurchaseIOS | ActiveSubscription): number {
  return Math.max(expirationDateIOS ?? 0, renewalInfoIOS?.gracePeriodExpirationDate ?? 0);
}

export function appStore(iap: Iap, context: EntitlementContext): Storefront {
  return {
    async offer(plan, product) {
      if (product.platform !== 'ios') return null;
      const intro = product.subscriptionOffers?.find(({ type }) => type === 'introductory');
      const group = product.subscriptionGroupIdIOS;
      // Apple lists the introductory offer for everyone, eligible or not.
      const isEligible = intro && group && (await iap.isEligibleForIntroOfferIOS(group));
      return {
        planId: plan.id,
        price: product.displayPrice,
        amount: product.price ?? null,
        trialDays: isEligible ? trialDaysOf(intro) : 0,
      };
    },

    // Both products are in one subscription group, so Apple replaces one with the other.
    request: (plan) => Promise.resolve({ apple: { sku: plan.productId } }),

    entitlementOf(plan, purchase) {
      const transaction = purchase as PurchaseIOS;
      const end = accessEnd(transaction);
      const isOver =
        Boolean(transaction.revocationDateIOS ?? transaction.isUpgradedIOS) ||
        // An old transaction that was never finished is replayed at launch.
        (end <= context.trustedTime() && Boolean(transaction.renewalInfoIOS?.expirationReason));
      const isTrial = transaction.offerIOS?.paymentMode === 'free-trial';
      return Promise.resolve(isOver ? null : premiumUntil(end, plan.id, isTrial));
    },

    // `getAvailablePurchases` drops a transaction at its expiration date, grace or not.
    async unlistedEntitlement() {
      const [held] = await iap.getActiveSubscriptions(PRODUCT_IDS);
      const plan = held && planOf(held.productId);
      return plan ? premiumUntil(accessEnd(held), plan.id) : null;
    },

    // The list can be empty for minutes after a launch, so only a refund or a reason counts.
    async confirmsEnd() {
      const latest = await Promise.all(PRODUCT_IDS.map((id) => iap.latestTransactionIOS(id)));
      const [last] = latest
        .filter((transaction) => transaction !== null)
        .sort((a, b) => b.transactionDate - a.transactionDate);
      if (!last) return false;
      if (last.revocationDateIOS) return true;
      const graceEnd = last.renewalInfoIOS?.gracePeriodExpirationDate ?? 0;
      return Boolean(last.renewalInfoIOS?.expirationReason) && graceEnd <= context.trustedTime();
    },

    managementLink: () => null,
  };
}
