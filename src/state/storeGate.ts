import { useSyncExternalStore } from 'react';

import type { Store } from '@/data/store';
import { createStoreGate, type StoreGate } from '@/data/storeGate';
import { rememberedWhileHeld } from '@/domain/remembered';

import { onReset, resetMemory } from './reset';
import { session } from './session';

const gateOf = rememberedWhileHeld((store: Store) =>
  createStoreGate(store, () => resetMemory('wardrobe')),
);

/** For the jobs that hold the whole wardrobe: an export, a restore and "Delete all data". */
export function storeGate(): StoreGate {
  const current = session.get();
  if (current.state !== 'ready') throw new Error('The wardrobe is not open.');
  return gateOf(current.store);
}

/** What screens use in place of the session's store. Each wardrobe gets a new one. */
export function useGatedStore(store: Store): Store {
  return useSyncExternalStore(onReset, () => gateOf(store).current());
}

// Whatever a recovery opens is another wardrobe.
session.subscribe(() => {
  if (session.get().state === 'failed') resetMemory('wardrobe');
});
