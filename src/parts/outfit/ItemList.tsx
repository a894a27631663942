import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { archiveLabel } from '@/text/fields';
import { List } from '@/ui/Card';

import { ItemRow } from '../item/ItemRow';

/** The pieces of an outfit or a collection. Each opens its item. */
export function ItemList({ items }: { items: readonly Item[] }): ReactElement {
  return (
    <List>
      {items.map((item) => (
        <ItemRow
          key={item.id}
          item={item}
          detail={item.archiveReason ? archiveLabel(item.archiveReason) : item.brand || undefined}
        />
      ))}
    </List>
  );
}
