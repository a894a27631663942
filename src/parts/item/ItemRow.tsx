import type { ReactElement } from 'react';

import type { Item } from '@/domain/item/item';
import { itemName } from '@/text/itemName';
import { ListRow, type ListRowProps } from '@/ui/Card';
import { themedStyles, TILE_ASPECT } from '@/ui/theme';

import { Photo } from '../photo/Photo';
import { openItem } from './ItemGrid';

const THUMBNAIL_WIDTH = 44;

export function Thumbnail({ item }: { item: Pick<Item, 'photoId'> }): ReactElement {
  return <Photo photoId={item.photoId} variant="thumb" fit="cover" style={useStyles().photo} />;
}

/** An item in a `List`, with its thumbnail. It opens the item by default. */
export function ItemRow({
  item,
  ...row
}: { item: Item } & Omit<ListRowProps, 'title' | 'leading'>): ReactElement {
  const name = itemName(item);
  return (
    <ListRow
      title={name}
      label={[name, row.detail, row.value].filter(Boolean).join(', ')}
      leading={<Thumbnail item={item} />}
      onPress={() => openItem(item)}
      {...row}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  photo: {
    width: THUMBNAIL_WIDTH,
    height: THUMBNAIL_WIDTH / TILE_ASPECT,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
}));
