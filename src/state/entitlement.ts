import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { createEntitlementCache } from '@/data/billing/entitlementCache';
import type { EntitlementService } from '@/data/ports/entitlementService';
import { openEntitlementService } from '@/device/billing/entitlementService';
import { clock } from '@/device/clock';
import { keyValueStore } from '@/device/database/keyValueStore';
import type { Entitlement } from '@/domain/billing/entitlement';

const TICK_MS = 60_000;

const cache = createEntitlementCache({
  storage: keyValueStore,
  clock,
  openService: openEntitlementService,
});
let starting: Promise<void> | undefined;

async function start(): Promise<void> {
  await cache.load();
  // Refunds and expiry send no event, so the store is asked whenever the app comes to the front.
  AppState.addEventListener('change', (state) => {
    void (state === 'active' ? cache.recheck() : cache.tick());
  });
  setInterval(() => void cache.tick(), TICK_MS);
  void cache.recheck();
}

/** Resolves once the cached entitlement is known. It never waits for the store. */
export function startEntitlement(): Promise<void> {
  return (starting ??= start());
}

export function entitlementService(): Promise<EntitlementService> {
  return cache.service();
}

export function recheckEntitlement(): Promise<void> {
  return cache.recheck();
}

export function currentEntitlement(): Entitlement {
  return cache.current();
}

export function isPremiumNow(): boolean {
  return cache.current().isPremium;
}

export function useIsPremium(): boolean {
  return useSyncExternalStore(cache.onChange, isPremiumNow);
}

export function useEntitlement(): Entitlement {
  return useSyncExternalStore(cache.onChange, cache.current);
}
