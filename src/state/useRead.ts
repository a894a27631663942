import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { createContext, use, useId } from 'react';

import type { Sql } from '@/data/ports/database';
import type { Area, Store } from '@/data/store';

import { queryClient } from './queryClient';
import { useStore } from './useStore';

export interface ReadOptions {
  /** What it depends on. The default is the wardrobe: items, tags and outfits. */
  areas?: readonly Area[];
  enabled?: boolean;
  /** For a form's starting values: never an answer kept from an earlier visit. */
  fresh?: boolean;
  /** What a new answer leaves unchanged stays the same object. For small answers only. */
  keepsUnchanged?: boolean;
}

/** True around a screen that is about to be left, whose reads then follow no commit. */
export const ReadsPaused = createContext(false);

function queryFor<T>(
  store: Store,
  queryKey: readonly unknown[],
  read: (db: Sql) => Promise<T>,
  { areas = ['wardrobe'], keepsUnchanged = false }: ReadOptions = {},
) {
  return {
    queryKey,
    queryFn: () => store.read(read),
    meta: { areas },
    structuralSharing: keepsUnchanged,
  };
}

/** Answers a `useRead` of the wardrobe before its screen asks. */
export function readAhead<T>(
  store: Store,
  key: readonly unknown[],
  read: (db: Sql) => Promise<T>,
  options?: ReadOptions,
): Promise<T> {
  return queryClient.fetchQuery(queryFor(store, key, read, options));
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
  const isPaused = use(ReadsPaused);
  const isFollowing = useIsFocused() && !isPaused;
  // An answer that is being read again outlives its screen, so a quick return would be given it.
  const visit = useId();
  const query = {
    ...queryFor(store, fresh ? [...key, visit] : key, read, options),
    ...(fresh && { gcTime: 0 }),
  };
  // A screen behind another follows nothing. This keeps its answer from being evicted meanwhile.
  useQuery({ ...query, enabled: false, throwOnError: false, notifyOnChangeProps: [] });
  return useQuery({ ...query, enabled, subscribed: fresh || isFollowing }).data;
}
