import { notifyManager, QueryClient, type FetchQueryOptions } from '@tanstack/react-query';

import type { Sql } from '@/data/ports/database';
import type { Area, Store } from '@/data/store';

notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Reads come from the device and go stale only through a commit. Unused ones go after 5 minutes. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: Infinity,
      retry: false,
      structuralSharing: false,
      throwOnError: true,
    },
  },
});

export interface QueryOptions {
  /** What it depends on. The default is the wardrobe: items, tags and outfits. */
  areas?: readonly Area[];
  /** What a new answer leaves unchanged stays the same object. For small answers only. */
  keepsUnchanged?: boolean;
}

export function queryFor<T>(
  store: Store,
  queryKey: readonly unknown[],
  read: (db: Sql) => Promise<T>,
  { areas = ['wardrobe'], keepsUnchanged = false }: QueryOptions = {},
): FetchQueryOptions<T> {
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
  options?: QueryOptions,
): Promise<T> {
  return queryClient.fetchQuery(queryFor(store, key, read, options));
}

export function followCommits(store: Store): void {
  queryClient.clear();
  store.onCommit((touched) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        touched === undefined || touched.some((area) => (meta?.areas as Area[])?.includes(area)),
    });
  });
}
