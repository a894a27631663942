import type {
  ProductSubscriptionAndroid,
  ProductSubscriptionIOS,
  PurchaseAndroid,
  PurchaseIOS,
  SubscriptionOffer,
} from 'expo-iap';

import { SUBSCRIPTIONS, type PlanId } from '@/domain/billing/entitlement';

import type { Subscription } from './fakeAccount';

export const PRICES = {
  weekly: { displayPrice: '2,49 €', price: 2.49 },
  yearly: { displayPrice: '34,99 €', price: 34.99 },
};

const TRIAL = {
  id: 'trial',
  type: 'introductory',
  displayPrice: 'Free',
  price: 0,
  paymentMode: 'free-trial',
  period: { unit: 'day', value: 3 },
  periodCount: 1,
} satisfies SubscriptionOffer;

const product = (plan: PlanId) => ({
  ...PRICES[plan],
  id: SUBSCRIPTIONS[plan].productId,
  type: 'subs' as const,
  title: plan,
  description: '',
  currency: 'EUR',
});

export function appleProduct(plan: PlanId): ProductSubscriptionIOS {
  return {
    ...product(plan),
    platform: 'ios',
    displayNameIOS: plan,
    introductoryPricePaymentModeIOS: plan === 'weekly' ? 'free-trial' : 'empty',
    isFamilyShareableIOS: false,
    jsonRepresentationIOS: '{}',
    subscriptionGroupIdIOS: 'premium',
    subscriptionOffers: plan === 'weekly' ? [TRIAL] : null,
    typeIOS: 'auto-renewable-subscription',
  };
}

export function playProduct(plan: PlanId, isEligible: boolean): ProductSubscriptionAndroid {
  const phase = ({ displayPrice, price }: { displayPrice: string; price: number }) => ({
    billingCycleCount: price === 0 ? 1 : 0,
    billingPeriod: price === 0 ? 'P3D' : { weekly: 'P1W', yearly: 'P1Y' }[plan],
    formattedPrice: displayPrice,
    priceAmountMicros: String(Math.round(price * 1e6)),
    priceCurrencyCode: 'EUR',
    recurrenceMode: price === 0 ? 2 : 1,
  });
  const base: SubscriptionOffer = {
    ...PRICES[plan],
    id: plan,
    type: 'introductory',
    paymentMode: 'pay-as-you-go',
    offerTokenAndroid: `${plan}-base`,
    pricingPhasesAndroid: { pricingPhaseList: [phase(PRICES[plan])] },
  };
  const trial: SubscriptionOffer = {
    ...TRIAL,
    offerTokenAndroid: `${plan}-trial`,
    pricingPhasesAndroid: { pricingPhaseList: [phase(TRIAL), phase(PRICES[plan])] },
  };
  return {
    ...product(plan),
    platform: 'android',
    nameAndroid: plan,
    subscriptionOffers: plan === 'weekly' && isEligible ? [trial, base] : [base],
  };
}

export function applePurchase(subscription: Subscription): PurchaseIOS {
  const { transactionId, endedBy, graceEnd, renewsAs } = subscription;
  return {
    id: transactionId,
    transactionId,
    store: 'apple',
    productId: SUBSCRIPTIONS[subscription.plan].productId,
    purchaseState: 'purchased',
    purchaseToken: `signed-${transactionId}`,
    quantity: 1,
    isAutoRenewing: renewsAs !== null,
    transactionDate: subscription.periodStart,
    expirationDateIOS: subscription.expiresAt,
    isUpgradedIOS: endedBy === 'upgrade',
    revocationDateIOS: endedBy === 'refund' ? subscription.periodStart + 1 : null,
    offerIOS: subscription.isTrial ? { id: '', type: 'intro', paymentMode: 'free-trial' } : null,
    renewalInfoIOS: {
      willAutoRenew: renewsAs !== null,
      gracePeriodExpirationDate: graceEnd,
      expirationReason: endedBy === 'expiry' ? '1' : graceEnd === null ? null : '2',
    },
  };
}

/** It has no expiry, and its date stays the first purchase's. */
export function playPurchase(subscription: Subscription): PurchaseAndroid {
  return {
    id: subscription.token,
    store: 'google',
    productId: SUBSCRIPTIONS[subscription.plan].productId,
    purchaseState: subscription.isPending ? 'pending' : 'purchased',
    purchaseToken: subscription.token,
    quantity: 1,
    isAutoRenewing: subscription.renewsAs !== null,
    isAcknowledgedAndroid: subscription.isFinished,
    isSuspendedAndroid: subscription.endedBy === 'billing',
    transactionDate: subscription.boughtAt,
  };
}
