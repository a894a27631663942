import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { roomFor } from '@/domain/billing/limits';
import { isPremiumNow } from '@/state/entitlement';
import { requestUnlock } from '@/state/unlock';
import { Button, IconButton } from '@/ui/Button';
import { space, themedStyles } from '@/ui/theme';

interface AddButtonsProps {
  itemCount: number;
  /** Over the grid's corner, instead of in the empty state. */
  floating?: boolean;
}

export function AddButtons({ itemCount, floating }: AddButtonsProps): ReactElement {
  const styles = useStyles();
  const one = {
    label: 'Add item',
    icon: Plus,
    onPress: async () => {
      const hasRoom = roomFor('items', itemCount, isPremiumNow()) > 0;
      if (hasRoom || (await requestUnlock('items'))) router.navigate('/item/new');
    },
  };
  const many = { label: 'Add many', icon: Images, onPress: () => router.navigate('/add-many') };
  if (!floating) {
    return (
      <>
        <Button {...one} />
        <Button variant="secondary" {...many} />
      </>
    );
  }
  return (
    <View pointerEvents="box-none" style={styles.corner}>
      <IconButton tone="accent" style={styles.many} {...many} />
      <IconButton tone="onAccent" style={styles.one} {...one} />
    </View>
  );
}

const SHADOW = '0 4px 14px rgba(0, 0, 0, 0.22)';

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  many: { backgroundColor: colors.surface, boxShadow: SHADOW },
  one: {
    width: 58,
    height: 58,
    borderRadius: 29,
    backgroundColor: colors.accent,
    boxShadow: SHADOW,
  },
}));
