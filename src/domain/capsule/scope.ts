import { monthOfYear } from '../day';
import { isStaying } from '../item/availability';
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
  /** These can be used whatever their tags, for as long as they are owned. */
  pinnedIds?: readonly string[];
}

/** What a capsule may be made of, and the days that it is measured against. */
export interface CapsuleMaterial {
  pool: Item[];
  /** For each day that counts, the ids of the pool's items worn on it. */
  days: string[][];
  /** Days that had an item since archived or put on a pile. They count with the rest of their pieces, if they have any. */
  daysWithArchived: number;
}

/** The tags that a capsule could be made from. */
export function usableTagIds(catalog: readonly Item[]): Set<string> {
  return new Set(catalog.filter(isStaying).flatMap((item) => item.tagIds));
}

/** A capsule outlasts a wash, a loan or a summer in the attic, so only the piles are left out. */
export function gatherMaterial(
  catalog: readonly Item[],
  outfits: readonly Outfit[],
  { tagId, months, pinnedIds = [] }: CapsuleScope,
): CapsuleMaterial {
  const inScope = tagId === null ? catalog : catalog.filter((item) => item.tagIds.includes(tagId));
  const isPinned = (item: Item): boolean => isActive(item) && pinnedIds.includes(item.id);
  const isUsable = new Map(inScope.map((item) => [item.id, isStaying(item) || isPinned(item)]));
  const worn = outfits
    .filter(({ date }) => months === null || months.includes(monthOfYear(date)))
    .map(({ itemIds }) => itemIds.filter((id) => isUsable.has(id)))
    .filter((ids) => ids.length > 0);
  const usable = worn.map((ids) => ids.filter((id) => isUsable.get(id)));
  return {
    pool: catalog.filter((item) => isUsable.get(item.id) ?? isPinned(item)),
    days: usable.filter((ids) => ids.length > 0),
    daysWithArchived: usable.filter((ids, day) => ids.length !== worn[day]?.length).length,
  };
}
