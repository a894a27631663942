import { notifyManager, QueryClient } from '@tanstack/react-query';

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

export function followCommits(store: Store): void {
  queryClient.clear();
  store.onCommit((touched) => {
    void queryClient.invalidateQueries({
      predicate: ({ meta }) =>
        touched === undefined || touched.some((area) => (meta?.areas as Area[])?.includes(area)),
    });
  });
}
