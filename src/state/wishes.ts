import { readWish } from '@/data/wishes/reads';
import type { Wish } from '@/domain/shop/wish';

import { useRead, type ReadOptions } from './useRead';

/** Null when there is no such wish. */
export function useWish(id: string, options?: ReadOptions): Wish | null | undefined {
  return useRead(['wish', id], (db) => readWish(db, id), { areas: ['wishes'], ...options });
}
