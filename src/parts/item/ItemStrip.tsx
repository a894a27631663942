import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/item/item';
import { useTextScale } from '@/ui/textScale';
import { space } from '@/ui/theme';

import { openItem } from './ItemGrid';
import { ItemTile } from './ItemTile';

const TILE_WIDTH = 100;

interface ItemStripProps {
  entries: readonly { item: Item; note?: string; badge?: string }[];
}

/** A short row of tiles that scrolls sideways, out to the edges of a padded parent. */
export function ItemStrip({ entries }: ItemStripProps): ReactElement {
  const cell = { width: TILE_WIDTH * useTextScale() };
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {entries.map((entry) => (
        <View key={entry.item.id} style={cell}>
          <ItemTile {...entry} onPress={openItem} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -space.lg },
  content: { paddingHorizontal: space.lg, gap: space.sm },
});
