import { t } from '@lingui/core/macro';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TIDIED_FIELDS, type Change } from '@/domain/tidy/proposal';
import { TileFrame } from '@/parts/item/ItemTile';
import { Photo } from '@/parts/photo/Photo';
import { valueLabel } from '@/text/fieldValues';
import { itemName } from '@/text/itemName';
import { Icon } from '@/ui/Icon';
import { Text } from '@/ui/Text';
import { RADIUS, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

function summaryOf({ cutOutId, details }: Change): string {
  const values = TIDIED_FIELDS.flatMap((name) => {
    const value = details[name];
    return value ? valueLabel(name, value) : [];
  });
  return [...(cutOutId ? [t`Cut-out`] : []), ...values].join(', ');
}

interface ChangeTileProps {
  change: Change;
  isIncluded: boolean;
  onToggle: (itemId: string) => void;
}

/** Shows the item as it will be, so a tap also compares before and after. */
export const ChangeTile = memo(function ChangeTile({
  change,
  isIncluded,
  onToggle,
}: ChangeTileProps): ReactElement {
  const styles = useStyles();
  const { item, cutOutId, details } = change;
  const shown = isIncluded ? { ...item, ...details, photoId: cutOutId ?? item.photoId } : item;
  const name = itemName(shown);
  const note = isIncluded ? summaryOf(change) : t`Stays as it is`;
  return (
    <Touchable
      testID="tidy-change"
      role="checkbox"
      aria-checked={isIncluded}
      label={[name, note].join(', ')}
      onPress={() => onToggle(item.id)}
      style={styles.tile}
    >
      <TileFrame>
        <Photo photoId={shown.photoId} variant="thumb" style={StyleSheet.absoluteFill} />
        <View style={[styles.box, isIncluded && styles.ticked]}>
          {isIncluded && <Icon icon={Check} tone="onAccent" size={14} />}
        </View>
      </TileFrame>
      <Text variant="caption" numberOfLines={1}>
        {name}
      </Text>
      <View>
        {/* Keeps its room, so that a tap moves no other tile. */}
        <Text variant="caption" tone="accent" style={!isIncluded && styles.unseen}>
          {summaryOf(change)}
        </Text>
        {!isIncluded && (
          <Text variant="caption" tone="muted" numberOfLines={1} style={styles.over}>
            {note}
          </Text>
        )}
      </View>
    </Touchable>
  );
});

const useStyles = themedStyles((colors) => ({
  tile: { borderRadius: RADIUS },
  box: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ticked: { borderColor: colors.accent, backgroundColor: colors.accent },
  unseen: { opacity: 0 },
  over: { position: 'absolute', left: 0, right: 0 },
}));
