import { FREE, statusOf } from '@/domain/billing/entitlement';

import { failureOf } from '../support/failures';
import { BILLING_GRACE, DAY } from './fakeAccount';
import { FakeIap } from './fakeIap';
import { launch, settle } from './phone';

jest.useFakeTimers();

describe('the App Store', () => {
  test('an empty list after a relaunch does not revoke an unexpired plan', async () => {
    const iap = new FakeIap('ios');
    const { service, storage } = await launch(iap);
    await service.purchase('yearly');
    iap.listIsEmpty = true;
    const { cache, events } = await launch(iap, storage);
    expect([cache.current().plan, events]).toEqual(['yearly', []]);
  });

  test('an expired transaction replayed at launch is finished and grants nothing', async () => {
    const iap = new FakeIap('ios');
    const old = iap.account.open('weekly');
    iap.account.cancel();
    iap.account.advance(8 * DAY);
    const { cache } = await launch(iap);
    iap.emit(iap.payload(old));
    await settle();
    expect([cache.current(), old.isFinished]).toEqual([FREE, true]);
  });

  test('an earlier week replayed before the first query does not shorten the plan', async () => {
    const iap = new FakeIap('ios');
    const earlier = iap.payload(iap.account.open('weekly'));
    iap.account.advance(30 * DAY);
    const { cache, storage } = await launch(iap);
    iap.connection = 'down';
    const relaunched = (await launch(iap, storage)).cache;
    iap.emit(earlier);
    await settle();
    expect(relaunched.current()).toEqual(cache.current());
  });

  test('a renewal event extends the plan without a query', async () => {
    const iap = new FakeIap('ios');
    const subscription = iap.account.open('weekly');
    const { cache } = await launch(iap);
    iap.account.advance(7 * DAY);
    iap.emit(iap.payload(subscription));
    await settle();
    expect(cache.current().expiresAt).toBe(iap.account.now + 7 * DAY);
  });

  test('declining to sign in for a restore is not a store error', async () => {
    const iap = new FakeIap('ios');
    const { service } = await launch(iap);
    iap.restoreFails = 'user-cancelled';
    expect(await failureOf(service.restore())).toMatch('Restore was canceled');
  });
});

describe('Google Play', () => {
  test('no second plan is sold while a payment is pending', async () => {
    const iap = new FakeIap('android');
    const { service } = await launch(iap);
    iap.sheet = 'wait';
    await service.purchase('weekly');
    iap.sheet = 'pay';
    expect(await service.purchase('yearly')).toBe('pending');
    expect(iap.account.subscriptions).toHaveLength(1);
  });

  test('a plan on hold is replaced, so fixing the card cannot bill both', async () => {
    const iap = new FakeIap('android');
    const yearly = iap.account.open('yearly');
    iap.account.cardWorks = false;
    iap.account.advance(365 * DAY + BILLING_GRACE);
    const { service, cache } = await launch(iap);
    expect(statusOf(cache.current())).toBe('free');
    await service.purchase('weekly');
    expect([cache.current().plan, yearly.endedBy]).toEqual(['weekly', 'upgrade']);
  });

  test.each([true, false])(
    'a week bought elsewhere (trial: %s) is never estimated to end early',
    async (trial) => {
      const iap = new FakeIap('android');
      const subscription = iap.account.open('weekly', { trial });
      const { cache } = await launch(iap);
      for (let day = 0; day < 20; day++) {
        await cache.recheck();
        const slack = cache.current().expiresAt! - subscription.expiresAt;
        expect([0, 3 * DAY, 4 * DAY]).toContain(slack);
        iap.account.advance(DAY);
      }
    },
  );

  test('an error that is only emitted settles a request that never returns', async () => {
    const iap = new FakeIap('android');
    const { service } = await launch(iap);
    const request = iap.requestPurchase;
    iap.requestPurchase = (props) => request(props).then(() => new Promise(() => {}));
    iap.sheet = 'user-cancelled';
    expect(await service.purchase('yearly')).toBe('cancelled');
  });
});
