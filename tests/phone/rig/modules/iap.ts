import type { Purchase, PurchaseOptions, RequestSubscriptionPropsByPlatforms } from 'expo-iap';

import type { AppProcess } from '../appProcess';
import { expoModule } from '../expo';

type Request = RequestSubscriptionPropsByPlatforms;

/** expo-iap's native side, over the fake App Store and Google Play. */
export function ExpoIap(app: AppProcess) {
  const { store, loop, platform } = app.phone;

  /** Failures cross the bridge as a code inside the message. */
  function ask<T>(question: () => Promise<T>): Promise<T> {
    store.account.advance(Math.max(loop.now - store.account.now, 0));
    return question().catch(({ code }: { code: string }) => {
      throw new Error(`OPENIAP_ERROR_JSON:${JSON.stringify({ code, message: code })}`);
    });
  }

  const finish = (purchase: Purchase, isConsumable = false) =>
    ask(() => store.finishTransaction({ purchase, isConsumable }));

  const module = expoModule(app, {
    folder: 'node_modules/expo-iap',
    probed: ['USING_ONSIDE_SDK', 'USING_VEGA_SDK'],
    members: {
      ERROR_CODES: {},
      initConnection: () => ask(() => store.initConnection()),
      fetchProducts: () => ask(() => store.fetchProducts({ skus: [] })),
      getActiveSubscriptions: () => ask(() => store.getActiveSubscriptions()),
      getAvailableItems: (options: PurchaseOptions) =>
        ask(() => store.getAvailablePurchases(platform === 'android' ? options : undefined)),
      requestPurchase(given: { request: Request } & Request['google']) {
        const request = platform === 'ios' ? given.request : { google: given };
        return ask(() => store.requestPurchase({ type: 'subs', request }));
      },
      finishTransaction: finish,
      acknowledgePurchaseAndroid(token: string) {
        const bought = store.account.subscriptions.find((each) => each.token === token);
        return finish(store.payload(bought!));
      },
      isEligibleForIntroOfferIOS: (group: string) =>
        ask(() => store.isEligibleForIntroOfferIOS(group)),
      latestTransactionIOS: (sku: string) => ask(() => store.latestTransactionIOS(sku)),
      syncIOS: () => ask(() => store.restorePurchases().then(() => true)),
      async setPurchaseUpdatedListenerOptions() {},
    },
  });

  const emit = (event: string, payload: object) =>
    app.bridge.call((copy) => module.emit(event, copy), payload);
  store.purchaseUpdatedListener((purchase) => emit('purchase-updated', purchase));
  store.purchaseErrorListener(({ code, message }) => emit('purchase-error', { code, message }));
  return module;
}
