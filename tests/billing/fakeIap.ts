import type {
  DeepLinkOptions,
  ErrorCode,
  ExpoPurchaseError,
  Purchase,
  RequestSubscriptionPropsByPlatforms,
} from 'expo-iap';

import { createListeners } from '@/data/listeners';
import { planOf, type Iap } from '@/device/billing/storefront';
import type { PlanId } from '@/domain/billing/entitlement';

import { FakeAccount, type Subscription } from './fakeAccount';
import { appleProduct, applePurchase, playProduct, playPurchase } from './fakePayloads';

export type PhonePlatform = 'ios' | 'android';
type Code = `${ErrorCode}`;

const failure = (code: Code): ExpoPurchaseError =>
  Object.assign(new Error(code), { code: code as ErrorCode });

/** Stands in for expo-iap 5.8 and the store behind it, following its Swift and Kotlin source. */
export class FakeIap implements Iap {
  readonly account = new FakeAccount();
  /** Offline, the lists answer from what the device last heard. `down` fails every call. */
  connection: 'online' | 'offline' | 'down' = 'online';
  /** What happens on the payment sheet. */
  sheet: 'pay' | 'wait' | Code = 'pay';
  /** The sheet stays open until this resolves. */
  sheetCloses: Promise<void> = Promise.resolve();
  /** The list of purchases is read at once and delivered when this resolves. */
  listArrives: Promise<void> = Promise.resolve();
  clockOffset = 0;
  doublesEvents = false;
  listIsEmpty = false;
  finishFails = false;
  restoreFails: Code | null = null;
  onSale: PlanId[] = ['weekly', 'yearly'];
  queries = 0;
  finishCalls = 0;
  readonly links: (DeepLinkOptions | null | undefined)[] = [];
  private heard: Subscription[] = [];
  private updates = createListeners<Purchase>();
  private errors = createListeners<ExpoPurchaseError>();

  constructor(readonly platform: PhonePlatform) {}

  get deviceTime() {
    return this.account.now + this.clockOffset;
  }

  /** The app's process ends, and its listeners with it. */
  quit() {
    this.updates = createListeners();
    this.errors = createListeners();
  }

  payload(subscription: Subscription): Purchase {
    return this.platform === 'ios' ? applePurchase(subscription) : playPurchase(subscription);
  }

  emit(purchase: Purchase) {
    this.updates.emit(purchase);
    if (this.doublesEvents) this.updates.emit(purchase);
  }

  /** A parent approves, or the cash is paid. */
  approve() {
    for (const subscription of this.account.subscriptions.filter(({ isPending }) => isPending)) {
      subscription.isPending = false;
      this.emit(this.payload(subscription));
    }
  }

  private need(connection: 'online' | 'offline', code: Code) {
    if (this.connection === 'online') this.heard = structuredClone(this.account.subscriptions);
    else if (this.connection !== connection) {
      this.errors.emit(failure(code));
      throw failure(code);
    }
  }

  private listed() {
    this.need('offline', 'service-error');
    if (this.listIsEmpty) return [];
    return this.heard.filter(({ endedBy, isPending, graceEnd, expiresAt }) =>
      isPending
        ? this.platform === 'android'
        : !endedBy && (graceEnd ?? expiresAt) > this.account.now,
    );
  }

  initConnection: Iap['initConnection'] = async () => {
    this.need('offline', 'init-connection');
    return true;
  };

  purchaseUpdatedListener: Iap['purchaseUpdatedListener'] = (listener) => ({
    remove: this.updates.add(listener),
  });

  purchaseErrorListener: Iap['purchaseErrorListener'] = (listener) => ({
    remove: this.errors.add(listener),
  });

  fetchProducts: Iap['fetchProducts'] = async () => {
    this.need('online', 'query-product');
    return this.onSale.map((plan) =>
      this.platform === 'ios' ? appleProduct(plan) : playProduct(plan, !this.account.hadTrial),
    );
  };

  isEligibleForIntroOfferIOS: Iap['isEligibleForIntroOfferIOS'] = async () =>
    !this.account.hadTrial;

  getAvailablePurchases: Iap['getAvailablePurchases'] = async (options) => {
    this.queries++;
    const listed = this.listed().filter(
      ({ expiresAt }) => this.platform === 'android' || expiresAt > this.deviceTime,
    );
    const onHold = this.heard.filter(({ endedBy }) => endedBy === 'billing');
    if (this.platform === 'android' && options?.includeSuspendedAndroid) listed.push(...onHold);
    await this.listArrives;
    return listed.map((subscription) => this.payload(subscription));
  };

  getActiveSubscriptions: Iap['getActiveSubscriptions'] = async () =>
    this.listed().map((subscription) => ({
      ...applePurchase(subscription),
      isActive: subscription.expiresAt > this.deviceTime,
    }));

  latestTransactionIOS: Iap['latestTransactionIOS'] = async (sku) => {
    this.need('online', 'query-product');
    const latest = this.heard.findLast((s) => s.plan === planOf(sku)?.id && !s.isPending);
    return latest && !this.listIsEmpty ? applePurchase(latest) : null;
  };

  restorePurchases: Iap['restorePurchases'] = async () => {
    this.need(this.platform === 'ios' ? 'online' : 'offline', 'network-error');
    if (this.restoreFails) throw failure(this.restoreFails);
  };

  finishTransaction: Iap['finishTransaction'] = async ({ purchase, isConsumable }) => {
    this.finishCalls++;
    this.need('online', 'network-error');
    if (this.finishFails || isConsumable) throw failure('service-error');
    const subscription = this.account.subscriptions.find((s) => this.payload(s).id === purchase.id);
    if (subscription) subscription.isFinished = true;
  };

  deepLinkToSubscriptions: Iap['deepLinkToSubscriptions'] = async (options) => {
    this.links.push(options);
  };

  /** iOS emits and also returns or throws. Android emits a failure and returns an empty list. */
  requestPurchase: Iap['requestPurchase'] = async ({ request }) => {
    await this.sheetCloses;
    const sold = this.sell(request);
    if (typeof sold === 'string') {
      this.errors.emit(failure(sold));
      if (this.doublesEvents) this.errors.emit(failure(sold));
      if (this.platform === 'ios') throw failure(sold);
    }
    if (typeof sold === 'string' || sold === null) return [];
    this.emit(this.payload(sold));
    return this.platform === 'ios' ? this.payload(sold) : [this.payload(sold)];
  };

  private sell({ apple, google }: RequestSubscriptionPropsByPlatforms): Subscription | Code | null {
    const { account, platform, sheet } = this;
    const plan = planOf((platform === 'ios' ? apple?.sku : google?.skus[0]) ?? '')?.id;
    if (!plan) return 'sku-not-found';
    if (this.connection !== 'online') return 'network-error';
    if (sheet !== 'pay' && sheet !== 'wait') return sheet;

    const owned = account.live.find((subscription) => subscription.plan === plan);
    if (owned) return platform === 'ios' ? owned : 'already-owned';
    const token = google?.subscriptionOffers?.[0]?.offerToken;
    const tokens = playProduct(plan, !account.hadTrial).subscriptionOffers;
    if (google && !tokens.some((offer) => offer.offerTokenAndroid === token)) {
      return 'sku-offer-mismatch';
    }

    // Apple replaces a plan within its group. Play replaces only the one whose token it is given.
    const old = apple
      ? account.live[0]
      : account.subscriptions.find((subscription) => subscription.token === google?.purchaseToken);
    const isDeferred = apple
      ? plan === 'weekly'
      : google?.subscriptionProductReplacementParams?.replacementMode === 'deferred';
    if (old && isDeferred) {
      old.renewsAs = plan;
      return apple ? old : null;
    }
    if (old) old.endedBy = 'upgrade';
    const trial = apple ? plan === 'weekly' && !account.hadTrial : token === 'weekly-trial';
    const subscription = account.open(plan, { trial, pending: sheet === 'wait' });
    return sheet === 'wait' && apple ? 'deferred-payment' : subscription;
  }
}
