import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import type { Sql } from '@/data/ports/database';
import type { Area } from '@/data/store';

import { useStore } from './useStore';

export interface ReadOptions {
  /** What it depends on. The default is the wardrobe: items, tags and outfits. */
  areas?: readonly Area[];
  enabled?: boolean;
  /** For a form's starting values: never an answer kept from an earlier visit. */
  fresh?: boolean;
}

/**
 * A live read: undefined at first, then the latest answer. It runs again after each commit while
 * its screen is in front, or else on return to it. `key` must hold all that `read` depends on.
 */
export function useRead<T>(
  key: readonly unknown[],
  read: (db: Sql) => Promise<T>,
  { areas = ['wardrobe'], enabled = true, fresh = false }: ReadOptions = {},
): T | undefined {
  const store = useStore();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: fresh ? [...key, 'fresh'] : key,
    queryFn: () => store.read(read),
    meta: { areas },
    enabled,
    subscribed: fresh || isFocused,
    ...(fresh && { gcTime: 0 }),
  }).data;
}
