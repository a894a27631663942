import { createContext, use } from 'react';

import type { Store } from '@/data/store';

export const StoreContext = createContext<Store | null>(null);

export function useStore(): Store {
  const store = use(StoreContext);
  if (store === null) throw new Error('The wardrobe is not open yet.');
  return store;
}
