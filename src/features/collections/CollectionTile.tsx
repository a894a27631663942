import { router } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isActive } from '@/domain/item/item';
import type { OpenCollection } from '@/domain/outfit/collection';
import { Collage } from '@/parts/outfit/Collage';
import { collectionName } from '@/text/collectionName';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS, space } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { KINDS, summarize } from './kinds';

interface CollectionTileProps {
  collection: OpenCollection;
  /** A second line. The default says what it holds. */
  note?: string;
  /** Opens the collection by default. */
  onPress?: () => unknown;
}

/** Fills the width that it is given. */
export function CollectionTile({
  collection,
  note = summarize(collection),
  onPress = () => router.push(`/collections/${collection.id}`),
}: CollectionTileProps): ReactElement {
  const active = useMemo(() => collection.items.filter(isActive), [collection.items]);
  const name = collectionName(collection);
  const arrangement = collection.kind === 'look' ? collection.arrangement : undefined;
  return (
    <Touchable label={`${name}, ${note}`} onPress={onPress} style={styles.tile}>
      <View style={styles.picture}>
        <Collage items={active} arrangement={arrangement} />
        {active.length === 0 && (
          <View style={[StyleSheet.absoluteFill, styles.blank]}>
            <Icon icon={KINDS[collection.kind].icon} tone="muted" size={28} />
          </View>
        )}
      </View>
      <Text variant="captionStrong" numberOfLines={1}>
        {name}
      </Text>
      <Text variant="caption" tone="muted" numberOfLines={1}>
        {note}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS },
  picture: { marginBottom: space.xs },
  blank: { alignItems: 'center', justifyContent: 'center' },
});
