import { StoreUnreachable } from '@/data/ports/entitlementService';
import { EVENT_WAIT_MS } from '@/device/billing/checkout';
import { FREE, SUBSCRIPTIONS, statusOf } from '@/domain/billing/entitlement';

import { failureOf } from '../support/failures';
import { BILLING_GRACE, DAY } from './fakeAccount';
import { FakeIap, type PhonePlatform } from './fakeIap';
import { launch, PACKAGE_NAME, settle } from './phone';

jest.useFakeTimers();

async function phone(platform: PhonePlatform) {
  const iap = new FakeIap(platform);
  return { iap, account: iap.account, ...(await launch(iap)) };
}

function gate() {
  let open = () => {};
  return { closed: new Promise<void>((resolve) => (open = resolve)), open: () => open() };
}

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('offers carry the store’s prices, and the trial only for those eligible', async () => {
    const { service, account } = await phone(platform);
    expect(await service.getOffers()).toEqual([
      { planId: 'weekly', price: '2,49 €', amount: 2.49, trialDays: 3 },
      { planId: 'yearly', price: '34,99 €', amount: 34.99, trialDays: 0 },
    ]);
    account.hadTrial = true;
    expect(await service.getOffers()).toMatchObject([{ trialDays: 0 }, { trialDays: 0 }]);
  });

  test('a store with nothing on sale says so', async () => {
    const { service, iap } = await phone(platform);
    iap.onSale = [];
    expect(await failureOf(service.getOffers())).toMatch('no subscriptions on sale');
    expect(await failureOf(service.purchase('yearly'))).toMatch('no subscriptions on sale');
  });

  test('a trial starts free and turns into a paid week', async () => {
    const { service, cache, account } = await phone(platform);
    await service.purchase('weekly');
    const trialEnd = account.now + 3 * DAY;
    expect(cache.current()).toMatchObject({ trialActive: true, expiresAt: trialEnd });
    expect(account.charges).toEqual([]);
    account.advance(4 * DAY);
    await cache.recheck();
    expect(cache.current()).toMatchObject({ trialActive: false, expiresAt: trialEnd + 7 * DAY });
  });

  test('someone who had the trial pays for the first week', async () => {
    const { service, cache, account } = await phone(platform);
    account.hadTrial = true;
    await service.purchase('weekly');
    expect(cache.current()).toMatchObject({ trialActive: false, expiresAt: account.now + 7 * DAY });
    expect(account.charges).toEqual(['weekly']);
  });

  test('doubled events grant, finish and cancel once', async () => {
    const { service, iap, events } = await phone(platform);
    iap.doublesEvents = true;
    iap.sheet = 'user-cancelled';
    expect(await service.purchase('yearly')).toBe('cancelled');
    iap.sheet = 'pay';
    expect(await service.purchase('yearly')).toBe('purchased');
    await settle();
    expect(events).toEqual(['purchase-cancelled', 'purchase-succeeded']);
    expect(iap.finishCalls).toBe(1);
    expect(iap.account.live).toMatchObject([{ isFinished: true }]);
  });

  test.each(['billing-unavailable', 'purchase-error', 'item-unavailable'] as const)(
    '%s is a refusal',
    async (code) => {
      const { service, iap, cache } = await phone(platform);
      iap.sheet = code;
      expect(await service.purchase('yearly')).toBe('refused');
      expect(cache.current()).toEqual(FREE);
    },
  );

  test('losing the network on the payment sheet is not a refusal', async () => {
    const { service, iap } = await phone(platform);
    iap.sheet = 'network-error';
    await expect(service.purchase('yearly')).rejects.toThrow(StoreUnreachable);
  });

  test('a query that fails behind the payment sheet does not end the purchase', async () => {
    const { service, iap } = await phone(platform);
    const sheet = gate();
    iap.sheetCloses = sheet.closed;
    const outcome = service.purchase('yearly');
    await settle();
    iap.connection = 'offline';
    await expect(service.getOffers()).rejects.toThrow(StoreUnreachable);
    iap.connection = 'online';
    sheet.open();
    expect(await outcome).toBe('purchased');
  });

  test('a pending purchase is neither granted nor finished until it is approved', async () => {
    const { service, iap, cache, events } = await phone(platform);
    iap.sheet = 'wait';
    expect(await service.purchase('yearly')).toBe('pending');
    await cache.recheck();
    expect([cache.current(), iap.finishCalls]).toEqual([FREE, 0]);
    iap.approve();
    await settle();
    expect([cache.current().plan, iap.finishCalls]).toEqual(['yearly', 1]);
    expect(events).toEqual(['purchase-succeeded']);
  });

  test('a purchase made while the app was closed is granted and finished at launch', async () => {
    const iap = new FakeIap(platform);
    const subscription = iap.account.open('yearly');
    const { cache } = await launch(iap);
    expect([cache.current().plan, subscription.isFinished]).toEqual(['yearly', true]);
  });

  test('a failed acknowledgement still grants, and is tried again', async () => {
    const { service, iap, cache, account } = await phone(platform);
    iap.finishFails = true;
    expect(await service.purchase('yearly')).toBe('purchased');
    await settle();
    expect(account.live).toMatchObject([{ isFinished: false }]);
    iap.finishFails = false;
    await cache.recheck();
    expect(account.live).toMatchObject([{ isFinished: true }]);
  });

  test('an answer that was slower than a purchase does not undo it', async () => {
    const { service, iap, cache } = await phone(platform);
    const list = gate();
    iap.listArrives = list.closed;
    const checking = cache.recheck();
    await settle();
    iap.listArrives = Promise.resolve();
    await service.purchase('yearly');
    list.open();
    await checking;
    expect(cache.current().plan).toBe('yearly');
  });

  test('a refund ends the plan at the next check, and a late event does not revive it', async () => {
    const { service, iap, cache, account, events } = await phone(platform);
    await service.purchase('yearly');
    const late = iap.payload(account.live[0]!);
    account.refund();
    await cache.recheck();
    iap.emit(late);
    await settle();
    expect(statusOf(cache.current())).toBe('lapsed');
    expect(events).toEqual(['purchase-succeeded', 'subscription-expired']);
  });

  test('a cancelled plan runs to the end of its period', async () => {
    const { service, cache, account } = await phone(platform);
    await service.purchase('yearly');
    account.cancel();
    account.advance(364 * DAY);
    await cache.recheck();
    expect(cache.current().isPremium).toBe(true);
    account.advance(DAY);
    await cache.tick();
    expect(statusOf(cache.current())).toBe('lapsed');
  });

  test('billing grace keeps the plan until the store gives up', async () => {
    const { service, cache, account } = await phone(platform);
    await service.purchase('weekly');
    account.cardWorks = false;
    account.advance(3 * DAY + BILLING_GRACE - 1);
    await cache.recheck();
    expect(statusOf(cache.current())).toBe('subscribed');
    account.advance(1);
    await cache.recheck();
    expect(statusOf(cache.current())).toBe('lapsed');
  });

  test('restore finds a plan bought on another phone, or nothing', async () => {
    const { service, cache, account, events } = await phone(platform);
    expect(await service.restore()).toEqual(FREE);
    expect(events).toEqual(['restore-finished']);
    account.open('yearly');
    expect(await service.restore()).toMatchObject({ plan: 'yearly' });
    expect(cache.current().plan).toBe('yearly');
  });

  test('buying a plan already owned restores it without a charge', async () => {
    const { service, cache, account } = await phone(platform);
    account.open('yearly');
    expect(await service.purchase('yearly')).toBe('purchased');
    expect([cache.current().plan, account.charges]).toEqual(['yearly', ['yearly']]);
  });

  test('changing to yearly replaces the weekly plan at once', async () => {
    const { service, iap, cache, account } = await phone(platform);
    await service.purchase('weekly');
    const late = iap.payload(account.live[0]!);
    expect(await service.purchase('yearly')).toBe('purchased');
    iap.emit(late);
    await settle();
    account.advance(30 * DAY);
    expect([cache.current().plan, account.charges]).toEqual(['yearly', ['yearly']]);
  });

  test('changing to weekly waits for the paid year to end', async () => {
    const { service, cache, account } = await phone(platform);
    await service.purchase('yearly');
    const outcome = service.purchase('weekly');
    await jest.advanceTimersByTimeAsync(EVENT_WAIT_MS);
    expect([await outcome, cache.current().plan]).toEqual(['purchased', 'yearly']);
    account.advance(366 * DAY);
    await cache.recheck();
    expect([cache.current().plan, account.charges]).toEqual(['weekly', ['yearly', 'weekly']]);
  });

  test.each(['offline', 'down'] as const)('a store that is %s changes nothing', async (outage) => {
    const { service, iap, cache, account, storage } = await phone(platform);
    await service.purchase('weekly');
    const before = cache.current();
    iap.connection = outage;
    for (const call of [service.getOffers(), service.purchase('yearly'), service.restore()]) {
      expect(await failureOf(call)).toMatch("Can't reach the store, try again");
    }
    account.advance(6 * DAY - 1);
    const relaunched = (await launch(iap, storage)).cache;
    expect(relaunched.current()).toEqual(before);
    account.advance(1);
    expect(statusOf(relaunched.current())).toBe('lapsed');
    iap.connection = 'online';
    await relaunched.tick();
    expect(statusOf(relaunched.current())).toBe('subscribed');
  });

  test('turning the clock back does not revive a plan that has ended', async () => {
    const { service, iap, cache, account } = await phone(platform);
    await service.purchase('weekly');
    account.cancel();
    account.advance(10 * DAY);
    await cache.recheck();
    iap.clockOffset = -9 * DAY;
    await cache.recheck();
    iap.emit(iap.payload(account.subscriptions[0]!));
    await settle();
    expect(cache.current().isPremium).toBe(false);
  });

  test('Manage subscription opens the store’s page', async () => {
    const { service, iap } = await phone(platform);
    await service.purchase('yearly');
    await service.manageSubscription();
    const play = { packageNameAndroid: PACKAGE_NAME, skuAndroid: SUBSCRIPTIONS.yearly.productId };
    expect(iap.links).toEqual([platform === 'ios' ? null : play]);
  });
});
