import type { Database } from '@/data/ports/database';
import { ONBOARDED, readPreference, setPreference } from '@/data/preferences';
import type { Store } from '@/data/store';
import { openDatabase } from '@/device/database/database';
import { becomeSoleInstance } from '@/device/database/soleInstance';
import { readyOffline, sweepLeftovers } from '@/device/launch';
import { createSignal } from '@/ui/signal';

import { createDeviceStore } from './deviceStore';
import { startEntitlement } from './entitlement';
import { prefetchFirstScreen } from './firstScreen';
import { startLanguage } from './locale';
import { followCommits } from './queryClient';

export type Session =
  | { state: 'opening' }
  | { state: 'open-elsewhere' }
  | { state: 'failed'; error: unknown }
  | { state: 'ready'; store: Store; onboarded: boolean };

export const session = createSignal<Session>({ state: 'opening' });

let connection: Database | undefined;

async function disconnect(): Promise<void> {
  const broken = connection;
  connection = undefined;
  await broken?.close().catch(() => undefined);
}

async function fail(error: unknown): Promise<void> {
  await disconnect();
  session.set({ state: 'failed', error });
}

/** Damage that cost nothing needs no decision, so the screens stay as they are. */
async function repair(): Promise<Database | null> {
  await disconnect();
  const { continueWith, findSalvage } = await import('./recovery');
  const found = await findSalvage();
  if (found.losses.length > 0) return null;
  await continueWith(found);
  return (connection = await openDatabase());
}

/** Call it again to retry after a failure. */
export async function openSession(): Promise<void> {
  try {
    connection = await openDatabase();
    const store = createDeviceStore(connection, repair);
    let isDamaged = false;
    store.onDamage((error) => {
      isDamaged = true;
      void fail(error);
    });
    followCommits(store);
    const [, onboarded] = await Promise.all([
      prefetchFirstScreen(store),
      store.read((db) => readPreference(db, ONBOARDED)),
    ]);
    if (isDamaged) return;
    session.set({ state: 'ready', store, onboarded });
    // What cannot be swept now goes at the next launch.
    sweepLeftovers().catch(() => undefined);
  } catch (error) {
    await fail(error);
  }
}

export async function startSession(): Promise<void> {
  // An update takes over only while the old build has no request open, so the database waits.
  await Promise.all([
    readyOffline(startLanguage()),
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
