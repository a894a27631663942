import { useState } from 'react';

import { readDeclutterReview, type DeclutterReview } from '@/data/declutter/reads';
import { useToday } from '@/state/today';
import { useRead } from '@/state/useRead';

/** The review as it stood when the screen opened, so that decisions do not reorder it. */
export function useDeclutterReview(): DeclutterReview | undefined {
  const today = useToday();
  const [review, setReview] = useState<DeclutterReview>();
  const loaded = useRead(['declutter', today], (db) => readDeclutterReview(db, today), {
    fresh: true,
    enabled: review === undefined,
  });
  if (review === undefined && loaded !== undefined) setReview(loaded);
  return review;
}
