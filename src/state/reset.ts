import { useSyncExternalStore } from 'react';

import { createSignal } from '@/ui/signal';
import { dismissToast } from '@/ui/toast';

import { queryClient } from './queryClient';

/** What has gone: the whole wardrobe, or only the samples in it. */
export type Gone = 'wardrobe' | 'samples';

const resets = createSignal<{ last: Gone; wardrobes: number }>({ last: 'wardrobe', wardrobes: 0 });

/**
 * Forgets what the app holds in memory about data that has gone. After the samples that is the
 * tabs' searches, filters and selections; forms and photos being read are the user's own, and stay.
 */
export function resetMemory(gone: Gone): void {
  // Its Undo would act on what has gone.
  dismissToast();
  // Answers that are merely stale would be drawn once more.
  if (gone === 'wardrobe') queryClient.clear();
  resets.set({ last: gone, wardrobes: resets.get().wardrobes + (gone === 'wardrobe' ? 1 : 0) });
}

/** For state that lives outside the screens. Gives a function that stops listening. */
export function onReset(forget: (gone: Gone) => void): () => void {
  return resets.subscribe(() => forget(resets.get().last));
}

/** Changes whenever the wardrobe goes, so that what it keys starts afresh. */
export function useWardrobeKey(): number {
  return useSyncExternalStore(resets.subscribe, () => resets.get().wardrobes);
}
