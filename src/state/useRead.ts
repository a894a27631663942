import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';

import type { Sql } from '@/data/ports/database';

import { useAreReadsPaused } from './PauseReads';
import { queryFor, type QueryOptions } from './queryClient';
import { useStore } from './useStore';

export interface ReadOptions extends QueryOptions {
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
  { enabled = true, fresh = false, ...options }: ReadOptions = {},
): T | undefined {
  const store = useStore();
  const isPaused = useAreReadsPaused();
  // An answer that is being read again outlives its screen, so a quick return would be given it.
  const visit = useId();
  const query = {
    ...queryFor(store, fresh ? [...key, visit] : key, read, options),
    ...(fresh && { gcTime: 0 }),
  };
  // A screen behind another follows nothing. This keeps its answer from being evicted meanwhile.
  useQuery({ ...query, enabled: false, throwOnError: false, notifyOnChangeProps: [] });
  return useQuery({ ...query, enabled, subscribed: fresh || !isPaused }).data;
}
