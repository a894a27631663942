import { replaceEqualDeep } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';

import { readWaiting } from '@/data/waiting/reads';
import { idsToReview, inReviewOrder, type WaitingItem } from '@/domain/waiting/entry';
import { useRead } from '@/state/useRead';

interface Waiting {
  /** An unchanged entry stays the same object, so its tile is not redrawn. */
  entries: WaitingItem[];
  isLoaded: boolean;
  /** The unsure entries that lead the list and show their choices. */
  reviewedIds: ReadonlySet<string> | undefined;
  /** Adds those guessed since the screen opened. That moves tiles, so only the user asks for it. */
  review: () => void;
}

export function useWaiting(): Waiting {
  const last = useRef<WaitingItem[]>([]);
  const stored = useRead(
    ['waiting'],
    async (db) => (last.current = replaceEqualDeep(last.current, await readWaiting(db))),
    { areas: ['waiting'] },
  );
  const [reviewedIds, setReviewedIds] = useState<ReadonlySet<string>>();
  const review = (): void => setReviewedIds(idsToReview(stored ?? []));
  if (stored && !reviewedIds) review();
  const entries = useMemo(() => inReviewOrder(stored ?? [], reviewedIds), [stored, reviewedIds]);
  return { entries, isLoaded: stored !== undefined, reviewedIds, review };
}
