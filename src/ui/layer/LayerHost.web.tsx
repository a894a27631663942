import type { ReactNode } from 'react';

/** A browser's layers draw themselves at the end of the page. */
export function LayerHost({ children }: { children: ReactNode }): ReactNode {
  return children;
}
