import type { ReactNode } from 'react';

import { useCatalog } from '@/state/wardrobe';

/** Holds back work for other screens until the one that holds it has read its catalog. */
export function AfterCatalog({ children }: { children: ReactNode }): ReactNode {
  return useCatalog({ enabled: false }) !== undefined && children;
}
