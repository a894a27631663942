import { useEffect } from 'react';

import { cutOutNewPhotos } from '@/state/cutOuts';
import { useStore } from '@/state/useStore';

/** Long enough for the first screen to be drawn. */
const AFTER_LAUNCH_MS = 2000;
/** Long enough for the screen that follows a save. */
const AFTER_CHANGE_MS = 200;

/** Cuts out new photos in the background, and those that the last run left unfinished. */
export function AutomaticCutOuts(): null {
  const store = useStore();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const cutOutAfter = (delay: number): void => {
      clearTimeout(timer);
      timer = setTimeout(() => cutOutNewPhotos(store), delay);
    };
    cutOutAfter(AFTER_LAUNCH_MS);
    const stopListening = store.onCommit((touched) => {
      if (touched?.includes('waiting') ?? true) cutOutAfter(AFTER_CHANGE_MS);
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [store]);
  return null;
}
