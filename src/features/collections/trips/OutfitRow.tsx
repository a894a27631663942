import { t } from '@lingui/core/macro';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isAtHand } from '@/domain/item/availability';
import type { Item } from '@/domain/item/item';
import { inDressingOrder } from '@/domain/outfit/collage';
import type { Slot } from '@/domain/trip/trip';
import { Photo } from '@/parts/photo/Photo';
import { useFormat } from '@/state/locale';
import { availabilityLabel } from '@/text/availability';
import { Badge } from '@/ui/Badge';
import { IconButton } from '@/ui/Button';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { swapLabel } from './SwapSheet';
import { occasionLabel, slotTitle } from './tripText';

interface OutfitRowProps {
  slot: Slot;
  items: readonly Item[];
  onSwap: (piece: Item) => void;
  onAdd: () => void;
}

const PIECES_ACROSS = { least: 4, most: 6 } as const;

export function OutfitRow({ slot, items, onSwap, onAdd }: OutfitRowProps): ReactElement {
  const styles = useStyles();
  const title = slotTitle(slot, useFormat());
  const across = Math.min(PIECES_ACROSS.most, Math.max(PIECES_ACROSS.least, items.length));
  return (
    <Column gap="none" role="group" aria-label={title} testID="trip-outfit">
      <Row>
        <Row grow wrap>
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
          {slot.dayNumber !== null && slot.occasion && (
            <Badge text={occasionLabel(slot.occasion)} />
          )}
        </Row>
        <IconButton label={t`Add a piece: ${title}`} icon={Plus} tone="muted" onPress={onAdd} />
      </Row>
      {items.length === 0 && <Text variant="detail" tone="muted">{t`No outfit yet.`}</Text>}
      <View style={styles.pieces}>
        {inDressingOrder(items).map((item) => (
          <View
            key={item.id}
            style={[styles.cell, { width: `${Math.floor(1000 / across) / 10}%` }]}
          >
            <Touchable label={swapLabel(item)} style={styles.piece} onPress={() => onSwap(item)}>
              <Photo photoId={item.photoId} variant="thumb" style={StyleSheet.absoluteFill} />
            </Touchable>
            {!isAtHand(item) && (
              <Text variant="caption" tone="muted">
                {availabilityLabel(item.availability)}
              </Text>
            )}
          </View>
        ))}
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  title: { flexShrink: 1 },
  pieces: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -space.xs / 2,
    rowGap: space.xs,
  },
  cell: { paddingHorizontal: space.xs / 2 },
  piece: {
    aspectRatio: TILE_ASPECT,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
}));
