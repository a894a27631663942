import { useIsFocused } from 'expo-router';
import { useDeferredValue, type ReactElement, type ReactNode } from 'react';

import { PauseReads } from '@/state/PauseReads';

/**
 * Pauses a screen's reads while another is in front. That draws the screen again, so it waits
 * until the other one shows.
 */
export function PausedBehind({ children }: { children: ReactNode }): ReactElement {
  const isInFront = useIsFocused();
  const wasInFront = useDeferredValue(isInFront);
  return <PauseReads when={!isInFront && !wasInFront}>{children}</PauseReads>;
}
