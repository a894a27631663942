import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { countOf } from '@/domain/text';

import { openItem } from './ItemGrid';
import { ItemTile } from './ItemTile';

/** A look-alike with its wear count, which says whether another would be worn. */
export function SimilarTile({ item }: { item: Item }): ReactElement {
  const note = countOf(item.wearCount, 'wear');
  return <ItemTile item={item} note={note} onPress={openItem} testID="similar-item" />;
}
