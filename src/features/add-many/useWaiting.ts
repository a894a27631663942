import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef } from 'react';

import { readWaiting } from '@/data/waiting/reads';
import { inReviewOrder, type WaitingItem } from '@/domain/waiting/entry';
import { useRead } from '@/state/useRead';

/** The list in review order. An unchanged entry stays the same object, so its tile is not redrawn. */
export function useWaiting(): { entries: WaitingItem[]; isLoaded: boolean } {
  const last = useRef<WaitingItem[]>([]);
  const stored = useRead(
    ['waiting'],
    async (db) => (last.current = replaceEqualDeep(last.current, await readWaiting(db))),
    { areas: ['waiting'] },
  );
  const entries = useMemo(() => inReviewOrder(stored ?? []), [stored]);
  return { entries, isLoaded: stored !== undefined };
}
