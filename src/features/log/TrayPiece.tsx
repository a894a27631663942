import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@/domain/item/item';
import { Photo } from '@/parts/photo/Photo';
import { Icon } from '@/ui/Icon';
import { themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { Touchable, type TouchableProps } from '@/ui/Touchable';

interface TrayPieceProps extends Omit<TouchableProps, 'children'> {
  item: Item;
  icon: LucideIcon;
  /** True or false makes it a checkbox. */
  checked?: boolean;
}

/** A small photo with a badge that says what a tap does. */
export function TrayPiece({ item, icon, checked, ...props }: TrayPieceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      style={styles.piece}
      {...props}
    >
      <Photo photoId={item.photoId} variant="thumb" style={StyleSheet.absoluteFill} />
      <View style={[styles.badge, checked && styles.checked]}>
        <Icon icon={icon} tone={checked ? 'onAccent' : 'ink'} size={12} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  piece: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: 8,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    padding: 3,
    borderTopLeftRadius: 8,
    backgroundColor: colors.accentWash,
  },
  checked: { backgroundColor: colors.accent },
}));
