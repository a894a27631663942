import { mock } from 'jest-mock-extended';

import { createEntitlementCache, ENTITLEMENT_KEY } from '@/data/billing/entitlementCache';
import { StoreUnreachable, type EntitlementService } from '@/data/ports/entitlementService';
import type { KeyValueStore } from '@/data/ports/keyValueStore';
import { FREE, premiumUntil, statusOf } from '@/domain/billing/entitlement';
import { NO_RECORD } from '@/domain/billing/entitlementRecord';

import { DAY, START } from './fakeAccount';

const WEEK = premiumUntil(START + 7 * DAY, 'weekly');

function setUp(stored: string | null = JSON.stringify({ ...NO_RECORD, ...WEEK })) {
  const world = { now: START };
  const service = mock<EntitlementService & { then: undefined }>({ then: undefined });
  service.getEntitlement.mockRejectedValue(new StoreUnreachable());
  const storage = mock<KeyValueStore>();
  storage.getItem.mockResolvedValue(stored);
  storage.setItem.mockResolvedValue();
  const cache = createEntitlementCache({
    storage,
    clock: { now: () => world.now },
    openService: async () => service,
  });
  const written = () => storage.setItem.mock.lastCall?.[1] ?? null;
  return { world, service, storage, cache, written };
}

test('the launch reads the record and does not ask the store', async () => {
  const { cache, service, storage } = setUp();
  await cache.load();
  expect(cache.current()).toEqual(WEEK);
  expect(storage.getItem).toHaveBeenCalledWith(ENTITLEMENT_KEY);
  expect(service.getEntitlement).not.toHaveBeenCalled();
});

test('the store’s answer is written with the time of the check', async () => {
  const { cache, service, written } = setUp(null);
  service.getEntitlement.mockResolvedValue(WEEK);
  await cache.recheck();
  expect(JSON.parse(written()!)).toMatchObject({ ...WEEK, lastCheckedAt: START });
});

test('the store is polled only once the paid period is over, until it answers', async () => {
  const { cache, service, world } = setUp();
  await cache.tick();
  expect(service.getEntitlement).toHaveBeenCalledTimes(0);
  world.now += 7 * DAY;
  await cache.tick();
  service.getEntitlement.mockResolvedValue(FREE);
  await cache.tick();
  await cache.tick();
  expect(service.getEntitlement).toHaveBeenCalledTimes(2);
});

test('screens are told when the grace runs out', async () => {
  const { cache, world } = setUp();
  await cache.load();
  const seen: string[] = [];
  cache.onChange(() => seen.push(statusOf(cache.current())));
  world.now += 10 * DAY - 1;
  await cache.tick();
  world.now += 1;
  await cache.tick();
  expect(seen).toEqual(['subscribed', 'lapsed']);
});

test('a lapse outlasts a relaunch with the clock turned back', async () => {
  const first = setUp();
  first.world.now += 10 * DAY;
  await first.cache.tick();
  const { cache } = setUp(first.written());
  await cache.recheck();
  expect(cache.current().isPremium).toBe(false);
});

test('a full disk does not lose the plan of this run', async () => {
  const { cache, service, storage } = setUp(null);
  storage.setItem.mockRejectedValue(new Error('disk full'));
  service.getEntitlement.mockResolvedValue(WEEK);
  await cache.recheck();
  expect(cache.current()).toEqual(WEEK);
});

test.each([
  '',
  '{"isPremium":tr',
  'null',
  '[]',
  '{"isPremium":true}',
  '{"isPremium":true,"plan":"yearly"}',
  '{"isPremium":true,"plan":"yearly","expiresAt":"never"}',
  '{"isPremium":true,"plan":"forever","expiresAt":9e15}',
])('the damaged record %j counts as the free plan', async (stored) => {
  const { cache } = setUp(stored);
  await cache.load();
  expect(cache.current()).toEqual(FREE);
});
