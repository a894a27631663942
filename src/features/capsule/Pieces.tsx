import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { hasEnoughHistory } from '@/domain/capsule/propose';
import { CATEGORIES } from '@/domain/item/choices';
import type { Item } from '@/domain/item/item';
import { ItemTile } from '@/parts/item/ItemTile';
import { dayCount } from '@/text/counts';
import { categoryGroupLabel } from '@/text/fields';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { MAX_WIDTH, space } from '@/ui/theme';

import type { Capsule } from './useCapsule';

const LEAST_TILE_WIDTH = 96;

/** The capsule laid out by category. Each piece says how many covered days it is in. */
export function Pieces({
  capsule,
  onPress,
}: {
  capsule: Capsule;
  onPress: (item: Item) => void;
}): ReactElement {
  const { pieces, draft, coverage, material } = capsule;
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH.reading);
  const columns = Math.max(3, Math.floor(width / LEAST_TILE_WIDTH));
  const noteFor = (item: Item): string | undefined =>
    hasEnoughHistory(material) ? dayCount(coverage.daysByItem.get(item.id) ?? 0) : undefined;
  return (
    <Column gap="sm" aria-busy={capsule.isBusy} style={capsule.isBusy && styles.busy}>
      {CATEGORIES.map((category) => {
        const members = pieces.filter((item) => item.category === category);
        if (members.length === 0) return null;
        return (
          <Column key={category} gap="sm">
            <Text variant="label" level={2}>
              {categoryGroupLabel(category)} · {members.length}
            </Text>
            <View style={styles.grid}>
              {members.map((item) => (
                <View
                  key={item.id}
                  style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}
                >
                  <ItemTile
                    testID="capsule-piece"
                    item={item}
                    note={noteFor(item)}
                    badge={draft.pinnedIds.includes(item.id) ? t`Pinned` : undefined}
                    onPress={onPress}
                  />
                </View>
              ))}
            </View>
          </Column>
        );
      })}
    </Column>
  );
}

const styles = StyleSheet.create({
  busy: { opacity: 0.6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { paddingHorizontal: space.xs, paddingBottom: space.md },
});
