import type { Outfit } from './outfit';

/** As many as a bit mask holds. Any later change of clothes joins the last of them. */
export const MOST_CHANGES = 30;

/** The ids of the pieces that were worn together, in the order that they were put on. */
export function changesOf({ itemIds, changes }: Pick<Outfit, 'itemIds' | 'changes'>): string[][] {
  return changes ?? [itemIds];
}

/** An outfit's `itemIds` and `changes`. Empty changes are left out. */
export function fromChanges(all: readonly string[][]): Pick<Outfit, 'itemIds' | 'changes'> {
  const changes = all.filter((ids) => ids.length > 0);
  return { itemIds: [...new Set(changes.flat())], ...(changes.length > 1 && { changes }) };
}

/** By item id, with bit N set if the item is part of change N. */
export type ChangeMasks = Record<string, number>;

export function masksOf(changes: readonly (readonly string[])[]): ChangeMasks {
  const masks: ChangeMasks = {};
  changes.forEach((ids, index) => {
    const bit = 1 << Math.min(index, MOST_CHANGES - 1);
    for (const id of ids) masks[id] = (masks[id] ?? 0) | bit;
  });
  return masks;
}

/** A change whose items have all been deleted leaves no gap. */
export function changesIn(masks: ChangeMasks): string[][] {
  const entries = Object.entries(masks);
  const used = entries.reduce((all, [, mask]) => all | mask, 0);
  const changes: string[][] = [];
  for (let bit = 1; bit <= used; bit *= 2) {
    if (used & bit) changes.push(entries.filter(([, mask]) => mask & bit).map(([id]) => id));
  }
  return changes;
}
