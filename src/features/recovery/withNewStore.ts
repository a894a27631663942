import type { Store } from '@/data/store';
import { replaceDatabase } from '@/device/database';
import { openDeviceStore } from '@/state/session';

/** Lets `fill` work on a new database, which replaces the failed one only if it succeeds. */
export function withNewStore(fill: (store: Store) => Promise<void>): Promise<void> {
  return replaceDatabase(async (database) => {
    const store = await openDeviceStore(database);
    await fill(store);
    // Waits for the launch cleanup, so that the connection can be closed.
    await store.read(() => Promise.resolve());
  });
}
