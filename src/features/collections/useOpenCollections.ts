import { readOpenCollections, type CollectionFilter } from '@/data/collections/reads';
import type { OpenCollection } from '@/domain/outfit/collection';
import { useRead } from '@/state/useRead';

/** Collections with their items, newest first. */
export function useOpenCollections(filter: CollectionFilter = {}): OpenCollection[] | undefined {
  return useRead(['open-collections', filter], (db) => readOpenCollections(db, filter), {
    areas: ['wardrobe', 'collections'],
  });
}
