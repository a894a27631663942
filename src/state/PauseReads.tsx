import { createContext, use, type ReactElement, type ReactNode } from 'react';

const Paused = createContext(false);

/** For a screen that is behind another or about to be left. Its reads then follow no commit. */
export function PauseReads({
  when,
  children,
}: {
  when: boolean;
  children: ReactNode;
}): ReactElement {
  return <Paused value={use(Paused) || when}>{children}</Paused>;
}

export function useAreReadsPaused(): boolean {
  return use(Paused);
}
