import { useMemo } from 'react';

import { rangeOf, type Period } from '@/domain/insights/period';
import { allTime, scopeOf, type Scope } from '@/domain/insights/scope';
import { useToday } from '@/state/today';
import { useCatalog, useOutfits } from '@/state/wardrobe';

/** All time needs only the catalog, so it does not wait for the log. */
export function useScope(period: Period): Scope | undefined {
  const { day, timeZone } = useToday();
  const range = useMemo(() => rangeOf(period, day), [period, day]);
  const catalog = useCatalog();
  const outfits = useOutfits(undefined, undefined, { enabled: range !== null });
  const history = range && outfits;
  return useMemo(() => {
    if (catalog === undefined) return undefined;
    if (range === null) return allTime(catalog);
    return history ? scopeOf(catalog, history, range, timeZone) : undefined;
  }, [catalog, history, range, timeZone]);
}
