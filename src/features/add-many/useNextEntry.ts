import { useState } from 'react';

import type { WaitingItem } from '@/domain/waiting/entry';

/**
 * The entry after the open one. It goes by the order of when the editor opened, since a guess or a
 * retaken photo moves entries, and Next would skip some or come back to them.
 */
export function useNextEntry(
  entries: readonly WaitingItem[],
  openId: string | undefined,
): string | undefined {
  const [order, setOrder] = useState<readonly string[] | null>(null);
  if (openId === undefined) {
    if (order !== null) setOrder(null);
    return undefined;
  }
  const present = new Set(entries.map(({ id }) => id));
  if (order === null) setOrder([...present]);
  const ids = [...new Set([...(order ?? []), ...present])].filter((id) => present.has(id));
  return ids[ids.indexOf(openId) + 1];
}
