import { monthOfYear } from '../declutter/seasons';
import { isActive, type Item } from '../item/item';
import type { Outfit } from '../outfit/outfit';

/** Parts of the year by their months (0 is January), which mean the same in both hemispheres. */
export const YEAR_PARTS = [
  [11, 0, 1],
  [2, 3, 4],
  [5, 6, 7],
  [8, 9, 10],
] as const;

export interface CapsuleScope {
  tagId: string | null;
  months: readonly number[] | null;
}

/** What a capsule may be made of, and the days that it is measured against. */
export interface CapsuleMaterial {
  pool: Item[];
  /** For each day that counts, the ids of the pool's items worn on it. */
  days: string[][];
  /** Days that had an archived item. They count with the rest of their pieces, if they have any. */
  daysWithArchived: number;
}

export function gatherMaterial(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  { tagId, months }: CapsuleScope,
): CapsuleMaterial {
  const inScope = tagId === null ? catalog : catalog.filter((item) => item.tagIds.includes(tagId));
  const isOwned = new Map(inScope.map((item) => [item.id, isActive(item)]));
  const worn = outfits
    .filter(({ date }) => months === null || months.includes(monthOfYear(date)))
    .map(({ itemIds }) => itemIds.filter((id) => isOwned.has(id)))
    .filter((ids) => ids.length > 0);
  const owned = worn.map((ids) => ids.filter((id) => isOwned.get(id)));
  return {
    pool: inScope.filter(isActive),
    days: owned.filter((ids) => ids.length > 0),
    daysWithArchived: owned.filter((ids, day) => ids.length !== worn[day]?.length).length,
  };
}
