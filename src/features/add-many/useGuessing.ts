import { useEffect, useRef, useState } from 'react';

import type { Store } from '@/data/store';
import { storeGuesses } from '@/data/waiting/commands';
import type { Recognition } from '@/domain/recognition/guess';
import { wantsGuess, type WaitingItem } from '@/domain/waiting/entry';
import { recognize } from '@/state/recognition';
import { useStore } from '@/state/useStore';

/** Two rows of tiles: the grid fills in steadily without a write for each photo. */
const BATCH_SIZE = 6;

async function guessAndStore(store: Store, photoIds: readonly string[]): Promise<void> {
  const recognized = new Map<string, Recognition>();
  await Promise.all(
    photoIds.map(async (id) => {
      const thumb = await store.photos.read(id, 'thumb').catch(() => null);
      const recognition = thumb && (await recognize(store, thumb));
      if (recognition) recognized.set(id, recognition);
    }),
  );
  if (recognized.size === 0) return;
  await storeGuesses(store, recognized);
  // Queues behind the list's refresh, so that a tile stays busy until it shows its guess.
  await store.caughtUp();
}

/**
 * Guesses the open fields of waiting photos in the background, and gives the ids of the photos
 * that have had their turn. One that got no guess is left to the user until the next visit.
 */
export function useGuessing(entries: readonly WaitingItem[], paused: boolean): ReadonlySet<string> {
  const store = useStore();
  const [tried, setTried] = useState<ReadonlySet<string>>(new Set());
  const isRunning = useRef(false);

  useEffect(() => {
    if (paused || isRunning.current) return;
    const batch = entries
      .filter(wantsGuess)
      .flatMap(({ photoId }) => (photoId === null || tried.has(photoId) ? [] : photoId))
      .slice(0, BATCH_SIZE);
    if (batch.length === 0) return;
    isRunning.current = true;
    void guessAndStore(store, batch)
      .catch(() => undefined)
      .then(() => {
        isRunning.current = false;
        setTried((before) => new Set([...before, ...batch]));
      });
  }, [store, entries, paused, tried]);

  return tried;
}
