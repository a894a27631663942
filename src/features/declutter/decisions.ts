import { keepItem, undoKeep } from '@/data/declutter/commands';
import { archiveItems, returnToWardrobe } from '@/data/items/commands';
import type { Store } from '@/data/store';
import type { ArchiveReason } from '@/domain/item/choices';
import { isActive, type Item } from '@/domain/item/item';
import { idsOf, indexById, itemsWithIds } from '@/domain/item/lookup';

export type Verdict = 'kept' | 'skipped' | ArchiveReason;

export interface Decision {
  item: Item;
  verdict: Verdict;
}

export function isLetGo(verdict: Verdict): verdict is ArchiveReason {
  return verdict !== 'kept' && verdict !== 'skipped';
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
    decisions: made.flatMap(({ item: { id }, verdict }) =>
      itemsWithIds(live, [id]).map((item) => ({ item, verdict })),
    ),
    waiting: itemsWithIds(live, idsOf(candidates)).filter(
      (item) => isActive(item) && !decided.has(item.id),
    ),
  };
}

/** What became of the item, which a later change may have made differ from the verdict. */
export function outcomeOf({ item, verdict }: Decision): Verdict {
  return item.archiveReason ?? (verdict === 'kept' ? 'kept' : 'skipped');
}

export async function applyDecision(store: Store, { item, verdict }: Decision): Promise<void> {
  if (isLetGo(verdict)) await archiveItems(store, [item.id], verdict);
  else if (verdict === 'kept') await keepItem(store, item.id);
}

export async function undoDecision(store: Store, { item, verdict }: Decision): Promise<void> {
  if (isLetGo(verdict)) await returnToWardrobe(store, [item.id]);
  else if (verdict === 'kept') await undoKeep(store, item.id);
}
