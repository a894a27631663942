import { isStaying } from '../item/availability';
import { CATEGORIES } from '../item/choices';
import type { Item } from '../item/item';
import { idsOf } from '../item/lookup';
import { bucketsOf } from '../lists';
import { changesOf } from '../outfit/changes';
import type { Outfit } from '../outfit/outfit';
import { goesWith } from '../suggestions/agreement';
import type { Looks } from './wish';

/**
 * Every piece that a garment would go with, wherever it is just now. The categories take turns, and
 * each leads with what was worn most with the garment's likes, then with what is worn most.
 */
export function findPartners(
  garment: Looks,
  alike: readonly Item[],
  catalog: readonly Item[],
  outfits: readonly Outfit[],
): Item[] {
  const alikeIds = new Set(idsOf(alike));
  const together = new Map<string, number>();
  for (const change of outfits.flatMap(changesOf)) {
    if (!change.some((id) => alikeIds.has(id))) continue;
    for (const id of change) together.set(id, (together.get(id) ?? 0) + 1);
  }

  const piece = { ...garment, warmth: null, dressiness: null };
  const ranked = catalog
    .filter((item) => isStaying(item) && !alikeIds.has(item.id) && goesWith(piece, item))
    .map((item) => ({ item, times: together.get(item.id) ?? 0 }))
    .sort((a, b) => b.times - a.times || b.item.wearCount - a.item.wearCount);
  const byCategory = bucketsOf(ranked, ({ item }) => item.category);
  const turns: Item[][] = [];
  for (const category of CATEGORIES) {
    byCategory.get(category)?.forEach(({ item }, turn) => (turns[turn] ??= []).push(item));
  }
  return turns.flat();
}
