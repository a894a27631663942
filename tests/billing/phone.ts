import { createEntitlementCache } from '@/data/billing/entitlementCache';
import type { EntitlementEvent } from '@/data/ports/entitlementService';
import type { KeyValueStore } from '@/data/ports/keyValueStore';
import { appStore } from '@/device/billing/appStore';
import { googlePlay } from '@/device/billing/googlePlay';
import { createStoreService } from '@/device/billing/storeService';

import type { FakeIap } from './fakeIap';

export const PACKAGE_NAME = 'test.wardrobe';

export function memoryStorage(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

/** Lets work that nothing awaits, such as an event's, run to its end. */
export async function settle() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Starts the app's billing over a fake store. The same `storage` makes it a relaunch. */
export async function launch(iap: FakeIap, storage = memoryStorage()) {
  iap.quit();
  const cache = createEntitlementCache({
    storage,
    clock: { now: () => iap.deviceTime },
    async openService(context) {
      const storefront =
        iap.platform === 'ios'
          ? appStore(iap, context)
          : googlePlay(iap, context, storage, PACKAGE_NAME);
      return createStoreService(iap, storefront, context);
    },
  });
  const service = await cache.service();
  const events: EntitlementEvent['type'][] = [];
  service.onEvent(({ type }) => events.push(type));
  await cache.recheck();
  return { cache, service, events, storage };
}
