import { keepSalvage } from '@/data/salvage/keepSalvage';
import { salvage, type Salvage } from '@/data/salvage/salvage';
import type { Store } from '@/data/store';
import { deleteLastSetAside, readRawDatabase, replaceDatabase } from '@/device/database/database';
import { backupTools } from '@/device/files/backupTools';
import { readLocale } from '@/device/locale';

import { createDeviceStore } from './deviceStore';

/** Lets `fill` work on a new database, which replaces the failed one only if it succeeds. */
export function withNewStore(fill: (store: Store) => Promise<void>): Promise<void> {
  return replaceDatabase(async (database) => {
    const store = createDeviceStore(database);
    await store.caughtUp();
    await fill(store);
    // Waits for the launch cleanup, so that the connection can be closed.
    await store.caughtUp();
  });
}

/** What can still be read from the present database, which must be closed. */
export async function findSalvage(): Promise<Salvage> {
  return salvage(backupTools, await readRawDatabase());
}

export async function continueWith(found: Salvage): Promise<void> {
  await withNewStore((store) => keepSalvage(store, found, readLocale().currency));
  // The old file holds nothing more, and would keep what the user deletes from now on.
  if (found.losses.length === 0) await deleteLastSetAside().catch(() => undefined);
}
