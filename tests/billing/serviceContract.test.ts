import { createEntitlementCache } from '@/data/billing/entitlementCache';
import { createLocalService, type LocalService } from '@/data/billing/localService';
import { StoreUnreachable, type EntitlementEvent } from '@/data/ports/entitlementService';
import { FREE, statusOf } from '@/domain/billing/entitlement';

import { DAY, START } from './fakeAccount';
import { FakeIap, type PhonePlatform } from './fakeIap';
import { launch, memoryStorage } from './phone';

jest.useFakeTimers();

async function local() {
  const world = { now: START, isOnline: true };
  const cache = createEntitlementCache({
    storage: memoryStorage(),
    clock: { now: () => world.now },
    openService: async (context) => createLocalService(context, () => world.isOnline),
  });
  const service = (await cache.service()) as LocalService;
  const events: EntitlementEvent['type'][] = [];
  service.onEvent(({ type }) => events.push(type));
  return {
    cache,
    service,
    events,
    goOffline: () => (world.isOnline = false),
    backOut: () => service.setCheckout('cancelled'),
    runOut: (ms: number) => (world.now += ms),
  };
}

async function phone(platform: PhonePlatform) {
  const iap = new FakeIap(platform);
  return {
    ...(await launch(iap)),
    goOffline: () => (iap.connection = 'offline'),
    backOut: () => (iap.sheet = 'user-cancelled'),
    runOut(ms: number) {
      iap.account.cancel();
      iap.account.advance(ms);
    },
  };
}

describe.each([
  ['the local service', local],
  ['the App Store', () => phone('ios')],
  ['Google Play', () => phone('android')],
])('%s', (_, start) => {
  test('lists the bundled plans even offline, and sells nothing then', async () => {
    const { service, cache, goOffline } = await start();
    goOffline();
    expect(service.getPlans()).toMatchObject([
      { id: 'yearly', period: 'year', trialDays: 0 },
      { id: 'weekly', period: 'week', trialDays: 3 },
    ]);
    await expect(service.purchase('yearly')).rejects.toThrow(StoreUnreachable);
    await expect(service.restore()).rejects.toThrow(StoreUnreachable);
    expect(cache.current()).toEqual(FREE);
  });

  test('sends its four events over the life of a trial, which is offered once', async () => {
    const { service, cache, events, runOut, backOut } = await start();
    expect(await service.purchase('weekly')).toBe('purchased');
    expect(statusOf(cache.current())).toBe('trial');
    expect(await service.restore()).toEqual(cache.current());
    runOut(6 * DAY);
    expect(statusOf(await service.getEntitlement())).toBe('lapsed');
    expect(await service.getOffers()).toMatchObject([{ trialDays: 0 }, { trialDays: 0 }]);
    backOut();
    expect(await service.purchase('yearly')).toBe('cancelled');
    expect(events).toEqual([
      'purchase-succeeded',
      'restore-finished',
      'subscription-expired',
      'purchase-cancelled',
    ]);
  });
});

test.each(['free', 'trial', 'subscribed', 'lapsed'] as const)(
  'the local service can be set to %s',
  async (status) => {
    const { service, cache } = await local();
    service.setStatus('subscribed');
    service.setStatus(status);
    await cache.recheck();
    expect(statusOf(cache.current())).toBe(status);
  },
);
