import { useLayoutEffect } from 'react';

import { guardLastTouch } from './guardedSpot';

/** Guards the last touch when the component comes or goes, and whenever `content` changes. */
export function useGuardOnChange(content?: unknown): void {
  useLayoutEffect(() => {
    guardLastTouch();
    return guardLastTouch;
  }, [content]);
}
