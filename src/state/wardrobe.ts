import { readCollections } from '@/data/collections/reads';
import { readLiveCatalog } from '@/data/items/liveCatalog';
import { readItem, readItems } from '@/data/items/reads';
import { readOutfits } from '@/data/outfits/reads';
import type { Day } from '@/domain/day';
import type { Item } from '@/domain/item/item';
import type { Tag } from '@/domain/item/tag';
import type { Collection } from '@/domain/outfit/collection';
import type { Outfit } from '@/domain/outfit/outfit';

import { ITEM_COUNT, TAGS } from './firstScreen';
import { useRead, type ReadOptions } from './useRead';

/** Every item, archived ones too, newest first. For a few known items, `useItems` is quicker. */
export function useCatalog(options?: ReadOptions): Item[] | undefined {
  return useRead(['catalog'], readLiveCatalog, options);
}

/** Active and archived, as the free plan counts them. */
export function useItemCount(): number | undefined {
  return useRead(...ITEM_COUNT);
}

export function useItems(ids: readonly string[]): Item[] | undefined {
  return useRead(['items', ids], (db) => readItems(db, ids));
}

/** Null when there is no such item. */
export function useItem(id: string, options?: ReadOptions): Item | null | undefined {
  return useRead(['item', id], (db) => readItem(db, id), options);
}

export function useTags(): Tag[] | undefined {
  return useRead(...TAGS);
}

/** Oldest first. Without days, the whole history. */
export function useOutfits(from?: Day, to?: Day, options?: ReadOptions): Outfit[] | undefined {
  return useRead(['outfits', from, to], (db) => readOutfits(db, from, to), options);
}

export function useCollections(enabled = true): Collection[] | undefined {
  return useRead(['collections'], readCollections, { areas: ['wardrobe', 'collections'], enabled });
}
