import type { ReactElement } from 'react';
import { StyleSheet, type DimensionValue } from 'react-native';

import type { Item } from '@/domain/item/item';
import { openItem } from '@/parts/item/ItemGrid';
import { itemName } from '@/text/itemName';
import { commaList } from '@/text/lists';
import { Text } from '@/ui/Text';
import { RADIUS, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { Arch } from './Arch';

interface PortraitProps {
  item: Item;
  notes?: readonly (string | undefined)[];
  width: DimensionValue;
  isLarge?: boolean;
}

/** A piece in an arch, over its name. It opens the item. */
export function Portrait({ item, notes = [], width, isLarge }: PortraitProps): ReactElement {
  const name = itemName(item);
  const lines = notes.filter((note) => note !== undefined);
  return (
    <Touchable
      label={commaList([name, ...lines])}
      onPress={() => openItem(item)}
      style={[styles.portrait, { width }]}
    >
      <Arch item={item} variant={isLarge ? 'full' : 'thumb'} style={styles.arch} />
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

const styles = StyleSheet.create({
  portrait: { borderRadius: RADIUS },
  arch: { marginBottom: space.sm },
});
