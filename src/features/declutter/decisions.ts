import { keepItem, undoKeep } from '@/data/declutter/commands';
import { setAvailability } from '@/data/items/availability';
import { archiveItems, restoreStandings, type Standing } from '@/data/items/standing';
import type { Store } from '@/data/store';
import { isReviewable } from '@/domain/declutter/candidates';
import type { Pile } from '@/domain/item/choices';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf, indexById, itemsWithIds } from '@/domain/item/lookup';

export type Verdict = 'kept' | 'skipped' | 'discarded' | Pile;

export interface Decision {
  item: Item;
  verdict: Verdict;
  /** For Undo. Empty if the verdict left the item where it was. */
  before: Standing[];
}

/** An item can be opened during the review, and edited, archived, returned or deleted there. */
export function asTheyStand(
  made: readonly Decision[],
  candidates: readonly Item[],
  catalog: readonly Item[],
): { decisions: Decision[]; waiting: Item[] } {
  const live = indexById(catalog);
  const decided = new Set(made.map(({ item }) => item.id));
  return {
    decisions: made.flatMap((decision) =>
      itemsWithIds(live, [decision.item.id]).map((item) => ({ ...decision, item })),
    ),
    waiting: itemsWithIds(live, [...new Set(idsOf(candidates))]).filter(
      (item) => isReviewable(item) && !decided.has(item.id),
    ),
  };
}

export async function decide(store: Store, item: Item, verdict: Verdict): Promise<Decision> {
  let before: Standing[] = [];
  if (verdict === 'kept') await keepItem(store, item.id);
  else if (verdict === 'discarded') before = await archiveItems(store, [item.id], verdict);
  else if (verdict !== 'skipped') before = await setAvailability(store, [item.id], verdict);
  return { item, verdict, before };
}

/** Not once the item has gone from its pile, which would lose its sale. */
export function canUndo({ item, verdict }: Decision): boolean {
  return isActive(item) || (verdict !== 'to-donate' && verdict !== 'to-sell');
}

export function undoDecision(store: Store, { item, verdict, before }: Decision): Promise<void> {
  return verdict === 'kept' ? undoKeep(store, [item.id]) : restoreStandings(store, before);
}
