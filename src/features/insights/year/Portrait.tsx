import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { isCutOut } from '@/domain/canvas/outline';
import { swatchOf } from '@/domain/insights/shares';
import type { Item } from '@/domain/item/item';
import { openItem } from '@/parts/item/ItemGrid';
import { Photo } from '@/parts/photo/Photo';
import { itemName } from '@/text/itemName';
import { commaList } from '@/text/lists';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

interface PortraitProps {
  item: Item;
  notes?: readonly (string | undefined)[];
  width: DimensionValue;
  isLarge?: boolean;
}

/** A hint of its own color. Black, white and gray would only dirty the ground, so they get sand. */
function washFor({ color }: Item): string {
  return swatchOf(color === null || ['black', 'white', 'gray'].includes(color) ? 'beige' : color);
}

/** A piece in an arch, over its name. It opens the item. */
export function Portrait({ item, notes = [], width, isLarge }: PortraitProps): ReactElement {
  const styles = useStyles();
  const name = itemName(item);
  const lines = notes.filter((note) => note !== undefined);
  return (
    <Touchable
      label={commaList([name, ...lines])}
      onPress={() => openItem(item)}
      style={[styles.portrait, { width }]}
    >
      <View style={styles.arch}>
        <View style={[styles.wash, { backgroundColor: washFor(item) }]} />
        <Photo
          photoId={item.photoId}
          variant={isLarge ? 'full' : 'thumb'}
          fit={isCutOut(item) ? 'contain' : 'cover'}
          style={isCutOut(item) ? styles.cutOut : styles.photo}
        />
      </View>
      <Text variant={isLarge ? 'title' : 'caption'} center numberOfLines={2}>
        {name}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant={isLarge ? 'detail' : 'caption'} tone="muted" center>
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  portrait: { borderRadius: RADIUS },
  arch: {
    aspectRatio: 3 / 4,
    marginBottom: space.sm,
    borderTopLeftRadius: 400,
    borderTopRightRadius: 400,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  wash: { position: 'absolute', inset: 0, opacity: 0.16 },
  cutOut: { position: 'absolute', left: '6%', right: '6%', top: '14%', bottom: '2%' },
  photo: { flex: 1 },
}));
