import { useEffect, useState } from 'react';

import type { Descriptor } from '@/domain/recognition/descriptor';
import { analyze } from '@/state/recognition';
import { useStore } from '@/state/useStore';

/** Undefined until the model has read the photo, and for good if it cannot: a verdict needs none. */
export function useStoredDescriptor(photoId: string): Descriptor | undefined {
  const store = useStore();
  const [descriptor, setDescriptor] = useState<Descriptor>();
  useEffect(() => {
    store.photos
      .read(photoId, 'thumb')
      .then((thumb) => thumb && analyze(thumb))
      .then((analysis) => setDescriptor(analysis?.descriptor))
      .catch((error: unknown) => console.warn('The photo could not be analyzed.', error));
  }, [store, photoId]);
  return descriptor;
}
