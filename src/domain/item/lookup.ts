import type { Item } from './item';

export type ItemsById = ReadonlyMap<string, Item>;

const indexes = new WeakMap<readonly Item[], ItemsById>();

/** Built once for each list, however many screens ask. */
export function indexById(items: readonly Item[]): ItemsById {
  const index = indexes.get(items) ?? new Map(items.map((item) => [item.id, item]));
  indexes.set(items, index);
  return index;
}

/** In the order of the ids, leaving out any that has been deleted. */
export function itemsWithIds(itemsById: ItemsById, ids: readonly string[]): Item[] {
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

export function idsOf(items: readonly Item[]): string[] {
  return items.map((item) => item.id);
}
