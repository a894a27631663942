import { randomUUID } from 'expo-crypto';

import type { Repair } from '@/data/connection';
import type { Database } from '@/data/ports/database';
import { keepSalvage } from '@/data/salvage/keepSalvage';
import { salvage, type Salvage } from '@/data/salvage/salvage';
import { openStore, type Store } from '@/data/store';
import { clock } from '@/device/clock';
import { deleteLastSetAside, readRawDatabase, replaceDatabase } from '@/device/database/database';
import { reserve } from '@/device/database/reserve';
import { backupTools } from '@/device/files/backupTools';
import { readLocale } from '@/device/locale';
import { photoStore } from '@/device/photo/store';

import { isPremiumNow } from './entitlement';

/** Joins the device to the data. */
export function openDeviceStore(database: Database, repair?: Repair): Promise<Store> {
  return openStore({
    database,
    repair,
    photos: photoStore,
    reserve,
    clock,
    newId: randomUUID,
    isPremium: isPremiumNow,
  });
}

/** Lets `fill` work on a new database, which replaces the failed one only if it succeeds. */
export function withNewStore(fill: (store: Store) => Promise<void>): Promise<void> {
  return replaceDatabase(async (database) => {
    const store = await openDeviceStore(database);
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
