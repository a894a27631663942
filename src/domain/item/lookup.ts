import { rememberedWhileHeld } from '../remembered';
import type { Item } from './item';

export type ItemsById = ReadonlyMap<string, Item>;

/** Built once for each list, however many screens ask. */
export const indexById = rememberedWhileHeld(
  (items: readonly Item[]): ItemsById => new Map(items.map((item) => [item.id, item])),
);

/** In the order of the ids, leaving out any that has been deleted. */
export function itemsWithIds(itemsById: ItemsById, ids: readonly string[]): Item[] {
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

export function idsOf(items: readonly Item[]): string[] {
  return items.map((item) => item.id);
}
