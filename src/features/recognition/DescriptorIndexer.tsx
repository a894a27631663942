import { useEffect } from 'react';

import { describePhotos } from '@/state/recognition';
import { useStore } from '@/state/useStore';

/** Long enough to stay out of the way of a launch, or of a run of saves. */
const QUIET_MS = 4000;

/** Keeps descriptors up to date in the background: after a save, a restore or a new model. */
export function DescriptorIndexer(): null {
  const store = useStore();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const describeWhenQuiet = (): void => {
      clearTimeout(timer);
      timer = setTimeout(() => void describePhotos(store), QUIET_MS);
    };
    describeWhenQuiet();
    const stopListening = store.onCommit((touched) => {
      if (touched?.includes('wardrobe') ?? true) describeWhenQuiet();
    });
    return () => {
      stopListening();
      clearTimeout(timer);
    };
  }, [store]);
  return null;
}
