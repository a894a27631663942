import { readCollections } from '@/data/collections/reads';
import type { Collection } from '@/domain/outfit/collection';
import { useRead } from '@/state/useRead';

/** A look as it is now, for an editor to start from. Null when there is none. */
export function useStartingLook(id: string | undefined): Collection | null | undefined {
  return useRead(
    ['look', id],
    async (db) =>
      (await readCollections(db)).find((one) => one.id === id && one.kind === 'look') ?? null,
    { areas: ['wardrobe', 'collections'], enabled: id !== undefined, fresh: true },
  );
}
