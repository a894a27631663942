import type { ErrorCode, Purchase, RequestSubscriptionPropsByPlatforms } from 'expo-iap';

import type { PurchaseOutcome } from '@/data/ports/entitlementService';

import { planOf, type Iap } from './storefront';

type Code = `${ErrorCode}`;
export type Failure = Exclude<PurchaseOutcome, 'purchased'> | 'owned' | 'unreachable';
/** `deferred` is a change of plan that Play accepts without a new purchase. */
export type CheckoutResult = Purchase | Failure | 'deferred';

/** Play can resolve the request before the event that says how it went. */
export const EVENT_WAIT_MS = 2000;

const FAILURES: Partial<Record<Code, Failure>> = {
  'user-cancelled': 'cancelled',
  'deferred-payment': 'pending',
  pending: 'pending',
  'already-owned': 'owned',
  'duplicate-purchase': 'owned',
  'connection-closed': 'unreachable',
  'init-connection': 'unreachable',
  'network-error': 'unreachable',
  'not-prepared': 'unreachable',
  'query-product': 'unreachable',
  'remote-error': 'unreachable',
  'service-disconnected': 'unreachable',
  'service-error': 'unreachable',
  'service-timeout': 'unreachable',
};

const codeOf = (error: unknown): Code => (error as { code?: Code } | null)?.code ?? 'unknown';

export function failureOf(error: unknown): Failure {
  return FAILURES[codeOf(error)] ?? 'refused';
}

/**
 * Shows the store's payment sheet. iOS returns or throws and also emits, Android may only emit,
 * and either can emit twice: the first word counts.
 */
export async function checkOut(
  iap: Iap,
  request: RequestSubscriptionPropsByPlatforms,
): Promise<CheckoutResult> {
  const replacement = request.google?.subscriptionProductReplacementParams;
  const isDeferred = replacement?.replacementMode === 'deferred';
  const sku = request.apple?.sku ?? request.google?.skus[0];
  const cleanUps: (() => void)[] = [];
  let isSettled = false;

  const result = await new Promise<CheckoutResult>((settle) => {
    const listeners = [
      iap.purchaseUpdatedListener((purchase) => {
        // iOS always returns its purchase; an event there may be a renewal that happens to land now.
        if (request.google && (purchase.productId === sku || isDeferred)) settle(purchase);
      }),
      iap.purchaseErrorListener((error) => {
        // A query that fails meanwhile is reported here too.
        const isOurs = codeOf(error) !== 'query-product' && (error.productId ?? sku) === sku;
        if (request.google && isOurs) settle(failureOf(error));
      }),
    ];
    cleanUps.push(...listeners.map((listener) => () => listener.remove()));

    iap.requestPurchase({ type: 'subs', request }).then(
      (returned) => {
        const purchase = [returned ?? []].flat().find(({ productId }) => planOf(productId));
        if (purchase) return settle(purchase);
        if (isSettled) return;
        const timer = setTimeout(() => settle(isDeferred ? 'deferred' : 'refused'), EVENT_WAIT_MS);
        cleanUps.push(() => clearTimeout(timer));
      },
      (error) => settle(failureOf(error)),
    );
  });
  isSettled = true;
  for (const cleanUp of cleanUps) cleanUp();
  return result;
}
