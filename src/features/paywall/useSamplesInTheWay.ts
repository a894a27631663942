import { readSampleCounts } from '@/data/samples/reads';
import { countRows } from '@/data/sql';
import { roomFor, type Lock } from '@/domain/billing/limits';
import { useRead } from '@/state/useRead';

/** How many samples take up the limit, when clearing them would make room. Otherwise 0. */
export function useSamplesInTheWay(lock: Lock | null): number | undefined {
  return useRead(
    ['samples-in-the-way', lock],
    async (db) => {
      if (lock !== 'items' && lock !== 'tags') return 0;
      const samples = (await readSampleCounts(db))[lock];
      const own = (await countRows(db, lock)) - samples;
      return roomFor(lock, own, false) > 0 ? samples : 0;
    },
    { fresh: true },
  );
}
