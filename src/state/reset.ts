import { createSignal } from '@/ui/signal';

/** What has gone: the whole wardrobe, or only the samples in it. */
export type Gone = 'wardrobe' | 'samples';

const lastReset = createSignal<Gone>('wardrobe');

/**
 * Forgets what the app holds in memory about data that has gone. After the samples that is the
 * tabs' searches, filters and selections; forms and photos being read are the user's own, and stay.
 */
export function resetMemory(gone: Gone): void {
  lastReset.set(gone);
}

/** For state that lives outside the screens. Gives a function that stops listening. */
export function onReset(forget: (gone: Gone) => void): () => void {
  return lastReset.subscribe(() => forget(lastReset.get()));
}
