import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { wearCount } from '@/text/counts';

import { ItemStrip } from './ItemStrip';

/** Look-alikes with their wear counts, which say whether another would be worn. */
export function SimilarItems({ items }: { items: readonly Item[] }): ReactElement {
  const entries = items.map((item) => ({
    item,
    note: wearCount(item.wearCount),
    testID: 'similar-item',
  }));
  return <ItemStrip entries={entries} />;
}
