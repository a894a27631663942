import { useMemo, useState } from 'react';

import { undoKeep } from '@/data/declutter/commands';
import { readKeptDays, type DeclutterReview } from '@/data/declutter/reads';
import { isStillKept, liesUnworn, type KeptDays } from '@/domain/declutter/candidates';
import { isStaying } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import { idsOf } from '@/domain/item/lookup';
import { useToday } from '@/state/today';
import { useCommand } from '@/state/useCommand';
import { useRead } from '@/state/useRead';
import { useCatalog } from '@/state/wardrobe';
import { haptics } from '@/ui/haptics';

import {
  asTheyStand,
  canUndo,
  decide,
  undoDecision,
  type Decision,
  type Verdict,
} from './decisions';

const NOTHING_KEPT: KeptDays = {};

export interface ReviewSession {
  catalog: Item[];
  /** The item that is up. Undefined at the end. */
  item: Item | undefined;
  total: number;
  decisions: Decision[];
  outOfSeason: Item[];
  /** Those whose "Keep" still holds. */
  kept: Item[];
  keptDays: KeptDays;
  answer: (item: Item, verdict: Verdict) => Promise<void>;
  undo: (() => Promise<void>) | undefined;
  finish: () => void;
  /** Puts these at the front of the review. */
  reviewNext: (items: readonly Item[]) => void;
  takeBack: (items: readonly Item[]) => Promise<boolean>;
}

export function useReviewSession(review: DeclutterReview): ReviewSession {
  const command = useCommand();
  const today = useToday();
  const catalog = useCatalog() ?? review.catalog;
  const keptDays =
    useRead(['kept'], readKeptDays, { areas: ['wardrobe', 'settings'] }) ?? NOTHING_KEPT;
  const [queue, setQueue] = useState(review.candidates);
  const [made, setMade] = useState<Decision[]>([]);
  const [isFinished, setFinished] = useState(false);
  const { decisions, waiting } = asTheyStand(made, queue, catalog);
  const last = decisions.at(-1);
  const outOfSeason = useMemo(() => {
    const queued = new Set(idsOf(queue));
    return asTheyStand([], review.outOfSeason, catalog).waiting.filter(({ id }) => !queued.has(id));
  }, [review, queue, catalog]);
  const kept = useMemo(
    () => catalog.filter(isStillKept(keptDays, today.day)).filter(isStaying),
    [catalog, keptDays, today],
  );

  function reviewNext(items: readonly Item[]): void {
    setQueue([...items, ...queue]);
    setFinished(false);
  }

  async function undo(decision: Decision): Promise<void> {
    if (!(await command.run((store) => undoDecision(store, decision))).ok) return;
    setMade(decisions.slice(0, -1));
    reviewNext([decision.item]);
  }

  return {
    catalog,
    item: isFinished ? undefined : waiting[0],
    total: decisions.length + waiting.length,
    decisions,
    outOfSeason,
    kept,
    keptDays,
    async answer(item, verdict) {
      const decision = await command.run((store) => decide(store, item, verdict));
      if (!decision.ok) return;
      haptics.select();
      setMade([...decisions, decision.value]);
    },
    undo: last && canUndo(last) ? () => undo(last) : undefined,
    finish: () => setFinished(true),
    reviewNext,
    async takeBack(items) {
      const ids = idsOf(items);
      if (!(await command.run((store) => undoKeep(store, ids))).ok) return false;
      setMade(decisions.filter(({ item }) => !ids.includes(item.id)));
      reviewNext(items.filter(liesUnworn(today)));
      return true;
    },
  };
}
