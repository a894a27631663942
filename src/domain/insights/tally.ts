import type { Outfit } from '../outfit/outfit';

/** How many of these outfits each item is in, by item id. */
export function tallyWears(outfits: readonly Outfit[]): Map<string, number> {
  const wears = new Map<string, number>();
  for (const outfit of outfits) {
    for (const id of outfit.itemIds) wears.set(id, (wears.get(id) ?? 0) + 1);
  }
  return wears;
}
