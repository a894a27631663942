import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Item } from '@/domain/item/item';
import { ChipStrip } from '@/ui/Chip';
import { useTextScale } from '@/ui/textScale';

import { openItem } from './ItemGrid';
import { ItemTile } from './ItemTile';

const TILE_WIDTH = 100;

interface ItemStripProps {
  entries: readonly { item: Item; note?: string; badge?: string; testID?: string }[];
}

/** A short row of tiles that scrolls sideways, out to the edges of a padded parent. */
export function ItemStrip({ entries }: ItemStripProps): ReactElement {
  const cell = { width: TILE_WIDTH * useTextScale(), alignSelf: 'flex-start' } as const;
  return (
    <ChipStrip>
      {entries.map((entry) => (
        <View key={entry.item.id} style={cell}>
          <ItemTile {...entry} onPress={openItem} />
        </View>
      ))}
    </ChipStrip>
  );
}
