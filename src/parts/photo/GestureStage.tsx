import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { photoToolsMissing } from '@/text/problems/photo';
import { Notice } from '@/ui/Notice';

import type * as gestures from './gestures';

export type Gestures = typeof gestures;

/**
 * Fills its parent, and draws its children once the gesture library is there. On the web that is
 * a script of its own, which the launch never reads.
 */
export function GestureStage({
  children,
}: {
  children: (gestures: Gestures) => ReactNode;
}): ReactElement | null {
  const [loaded, setLoaded] = useState<Gestures | 'failed'>();
  useEffect(() => {
    import('./gestures').then(setLoaded, () => setLoaded('failed'));
  }, []);
  if (loaded === 'failed') {
    return <Notice error message={photoToolsMissing()} />;
  }
  return loaded ? <loaded.Root>{children(loaded)}</loaded.Root> : null;
}
