import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { wearCount } from '@/text/counts';

import { openItem } from './ItemGrid';
import { ItemTile } from './ItemTile';

/** A look-alike with its wear count, which says whether another would be worn. */
export function SimilarTile({ item }: { item: Item }): ReactElement {
  const note = wearCount(item.wearCount);
  return <ItemTile item={item} note={note} onPress={openItem} testID="similar-item" />;
}
