import { randomUUID } from 'expo-crypto';

import type { Database } from '@/data/ports/database';
import { ONBOARDED, readPreference, setPreference } from '@/data/preferences';
import { openStore, type Store } from '@/data/store';
import { clock } from '@/device/clock';
import { openDatabase } from '@/device/database';
import { readyOffline, sweepLeftovers } from '@/device/launch';
import { photoStore } from '@/device/photoStore';
import { becomeSoleInstance } from '@/device/soleInstance';
import { createSignal } from '@/ui/signal';

import { isPremiumNow, startEntitlement } from './entitlement';
import { prefetchFirstScreen } from './firstScreen';
import { followCommits } from './queryClient';

export type Session =
  | { state: 'opening' }
  | { state: 'open-elsewhere' }
  | { state: 'failed'; error: unknown }
  | { state: 'ready'; store: Store; onboarded: boolean };

export const session = createSignal<Session>({ state: 'opening' });

let connection: Database | undefined;

async function fail(error: unknown): Promise<void> {
  const broken = connection;
  connection = undefined;
  await broken?.close().catch(() => undefined);
  session.set({ state: 'failed', error });
}

/** Joins the device to the data. */
export function openDeviceStore(database: Database): Promise<Store> {
  return openStore({
    database,
    photos: photoStore,
    clock,
    newId: randomUUID,
    isPremium: isPremiumNow,
  });
}

/** Call it again to retry after a failure. */
export async function openSession(): Promise<void> {
  try {
    const database = (connection = await openDatabase());
    const store = await openDeviceStore(database);
    const onboarded = await store.read((db) => readPreference(db, ONBOARDED));
    store.onDamage((error) => void fail(error));
    followCommits(store);
    await prefetchFirstScreen(store);
    if (connection !== database) return; // Those first reads found damage.
    session.set({ state: 'ready', store, onboarded });
    void sweepLeftovers();
  } catch (error) {
    await fail(error);
  }
}

export async function startSession(): Promise<void> {
  // An update takes over only while the old build has no request open, so the database waits.
  await Promise.all([
    readyOffline(),
    startEntitlement(),
    becomeSoleInstance(() => session.set({ state: 'open-elsewhere' })),
  ]);
  await openSession();
}

/** If this cannot be stored, the slides show again at the next launch and no harm is done. */
export async function finishOnboarding(store: Store): Promise<void> {
  await setPreference(store, ONBOARDED, true).catch(() => undefined);
  session.set({ state: 'ready', store, onboarded: true });
}
