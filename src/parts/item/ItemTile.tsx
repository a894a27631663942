import { msg } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/item/item';
import { availabilityLabel } from '@/text/availability';
import { itemName } from '@/text/itemName';
import { label } from '@/text/label';
import { Badge } from '@/ui/Badge';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS, space, themedStyles, TILE_ASPECT } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

import { AVAILABILITY_ICONS } from '../availability/icons';
import { Photo } from '../photo/Photo';

const NEW = msg({ message: 'New', context: 'badge on an item' });
const FAVORITE = msg({ message: 'favorite', context: 'after the name of an item' });

interface ItemTileProps {
  item: Item;
  onPress: (item: Item) => void;
  onLongPress?: (item: Item) => void;
  /** True or false makes the tile a checkbox. */
  selected?: boolean;
  /** Over the photo's corner. */
  badge?: string;
  /** Marked beside the name, off the garment. */
  isNew?: boolean;
  /** A second line under the name. */
  note?: string;
  testID?: string;
}

/** The rounded 4:5 box of a tile's photo. */
export function TileFrame({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().frame}>{children}</View>;
}

/** The ring and tick over a selected photo. */
export function SelectionMark(): ReactElement {
  const styles = useStyles();
  return (
    <View style={[StyleSheet.absoluteFill, styles.ring]}>
      <View style={styles.tick}>
        <Icon icon={Check} tone="onAccent" size={16} />
      </View>
    </View>
  );
}

/** Fills the width that it is given. */
export const ItemTile = memo(function ItemTile({
  item,
  onPress,
  onLongPress,
  selected,
  badge,
  isNew,
  note,
  testID,
}: ItemTileProps): ReactElement {
  const styles = useStyles();
  const name = itemName(item);
  const newMark = isNew && label(NEW);
  const away = item.availability !== 'at-hand' && availabilityLabel(item.availability);
  const caption = (
    <Text variant="caption" numberOfLines={1} style={styles.name}>
      {name}
    </Text>
  );
  return (
    <Touchable
      testID={testID}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={[name, newMark, note, badge, away, item.favorite && label(FAVORITE)]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(item)}
      onLongPress={onLongPress && (() => onLongPress(item))}
      style={styles.tile}
    >
      <Photo photoId={item.photoId} variant="thumb" style={styles.frame}>
        {item.favorite && (
          <View style={[styles.mark, styles.heart]}>
            <Icon icon={Heart} tone="accent" size={14} filled />
          </View>
        )}
        {selected && <SelectionMark />}
      </Photo>
      {newMark ? (
        <View style={styles.caption}>
          {caption}
          <Text
            variant="captionStrong"
            tone="accent"
            maxFontSizeMultiplier={1.3}
            style={styles.new}
          >
            {newMark}
          </Text>
        </View>
      ) : (
        caption
      )}
      {note !== undefined && (
        <Text variant="caption" tone="muted" numberOfLines={1}>
          {note}
        </Text>
      )}
      {badge !== undefined && (
        <View style={styles.badge}>
          <Badge text={badge} />
        </View>
      )}
      {/* Last, since the texts must come in the order of the accessible name. */}
      {away && (
        <View style={styles.overPhoto}>
          <View style={[styles.mark, styles.away, item.favorite && styles.aboveHeart]}>
            <Icon icon={AVAILABILITY_ICONS[item.availability]} tone="muted" size={14} />
            <Text
              variant="caption"
              tone="muted"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.awayText}
            >
              {away}
            </Text>
          </View>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { borderRadius: RADIUS },
  frame: {
    aspectRatio: TILE_ASPECT,
    marginBottom: space.xs,
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
    alignItems: 'center',
    justifyContent: 'center',
  },
  caption: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  name: { flexShrink: 1 },
  new: { flexShrink: 0, fontSize: 11 },
  badge: { position: 'absolute', left: 6, right: 6, top: 6 },
  overPhoto: { position: 'absolute', top: 0, width: '100%', aspectRatio: TILE_ASPECT },
  heart: { right: 6 },
  away: { left: 6, maxWidth: '90%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  aboveHeart: { bottom: 34 },
  awayText: { flexShrink: 1, paddingRight: 2, fontSize: 11, lineHeight: 14 },
  mark: {
    position: 'absolute',
    bottom: 6,
    padding: 5,
    borderRadius: 12,
    backgroundColor: colors.surface,
  },
  ring: { borderRadius: RADIUS, borderWidth: 3, borderColor: colors.accent },
  tick: {
    position: 'absolute',
    right: 3,
    top: 3,
    padding: space.xs,
    borderRadius: 12,
    backgroundColor: colors.accent,
  },
}));
