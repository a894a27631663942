import { useEffect } from 'react';

import type { Item } from '@/domain/item/item';
import { prepareSearch } from '@/text/search';

/** About 5 ms of work without a JIT. */
const ITEMS_AT_ONCE = 250;
const PAUSE_MS = 30;

/** Gathers the items' words bit by bit, which the first typed letter would else wait for. */
export function useSearchAhead(catalog: readonly Item[] | undefined): void {
  useEffect(() => {
    if (!catalog) return;
    let done = 0;
    const timer = setInterval(() => {
      prepareSearch(catalog.slice(done, done + ITEMS_AT_ONCE));
      done += ITEMS_AT_ONCE;
      if (done >= catalog.length) clearInterval(timer);
    }, PAUSE_MS);
    return () => clearInterval(timer);
  }, [catalog]);
}
