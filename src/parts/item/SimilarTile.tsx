import { plural } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';

import { openItem } from './ItemGrid';
import { ItemTile } from './ItemTile';

/** A look-alike with its wear count, which says whether another would be worn. */
export function SimilarTile({ item }: { item: Item }): ReactElement {
  const count = item.wearCount;
  const note = plural(count, { one: '# wear', other: '# wears' });
  return <ItemTile item={item} note={note} onPress={openItem} testID="similar-item" />;
}
