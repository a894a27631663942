import { keepItem, undoKeep } from '@/data/declutter/commands';
import { archiveItems, returnToWardrobe } from '@/data/items/commands';
import type { Store } from '@/data/store';
import type { ArchiveReason, Item } from '@/domain/item';

export type Verdict = 'kept' | 'skipped' | ArchiveReason;

export interface Decision {
  item: Item;
  verdict: Verdict;
}

export function isLetGo(verdict: Verdict): verdict is ArchiveReason {
  return verdict !== 'kept' && verdict !== 'skipped';
}

export async function applyDecision(store: Store, { item, verdict }: Decision): Promise<void> {
  if (isLetGo(verdict)) await archiveItems(store, [item.id], verdict);
  else if (verdict === 'kept') await keepItem(store, item.id);
}

export async function undoDecision(store: Store, { item, verdict }: Decision): Promise<void> {
  if (isLetGo(verdict)) await returnToWardrobe(store, [item.id]);
  else if (verdict === 'kept') await undoKeep(store, item.id);
}
