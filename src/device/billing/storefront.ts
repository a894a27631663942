import type {
  DeepLinkOptions,
  ProductSubscription,
  Purchase,
  RequestSubscriptionPropsByPlatforms,
  SubscriptionOffer,
} from 'expo-iap';

import type { Offer } from '@/data/ports/entitlementService';
import { SUBSCRIPTIONS, type Entitlement, type Plan } from '@/domain/billing/entitlement';

/** The only calls made of expo-iap. Each goes to the device's own store and nowhere else. */
export type Iap = Pick<
  typeof import('expo-iap'),
  | 'initConnection'
  | 'fetchProducts'
  | 'requestPurchase'
  | 'purchaseUpdatedListener'
  | 'purchaseErrorListener'
  | 'finishTransaction'
  | 'restorePurchases'
  | 'getAvailablePurchases'
  | 'getActiveSubscriptions'
  | 'latestTransactionIOS'
  | 'isEligibleForIntroOfferIOS'
  | 'deepLinkToSubscriptions'
>;

/** What differs between the App Store and Google Play. */
export interface Storefront {
  /** Null when the product cannot be sold to this user. */
  offer(plan: Plan, product: ProductSubscription): Promise<Offer | null>;
  /** Null when an earlier purchase still waits for its payment. */
  request(
    plan: Plan,
    product: ProductSubscription,
  ): Promise<RequestSubscriptionPropsByPlatforms | null>;
  /** What a paid purchase grants now, if anything. */
  entitlementOf(plan: Plan, purchase: Purchase): Promise<Entitlement | null>;
  /** A plan in billing grace that the list of purchases leaves out. */
  unlistedEntitlement(): Promise<Entitlement | null>;
  /** Whether a plan that is missing from the list is known to be over. */
  confirmsEnd(): Promise<boolean>;
  managementLink(plan: Plan | undefined): DeepLinkOptions | null;
}

export const PRODUCT_IDS = Object.values(SUBSCRIPTIONS).map(({ productId }) => productId);

export function planOf(productId: string): Plan | undefined {
  return Object.values(SUBSCRIPTIONS).find((plan) => plan.productId === productId);
}

export async function fetchSubscriptions(iap: Iap): Promise<ProductSubscription[]> {
  const products = await iap.fetchProducts({ skus: PRODUCT_IDS, type: 'subs' });
  return (products ?? []).filter((product) => product.type === 'subs');
}

const DAYS_IN = { day: 1, week: 7, month: 30, year: 365, unknown: 0 };

export function trialDaysOf(offer: SubscriptionOffer | undefined): number {
  if (offer?.paymentMode !== 'free-trial' || !offer.period) return 0;
  return DAYS_IN[offer.period.unit] * offer.period.value * (offer.periodCount ?? 1);
}
