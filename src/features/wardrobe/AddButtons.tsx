import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { roomFor } from '@/domain/billing/limits';
import { isPremiumNow } from '@/state/entitlement';
import { requestUnlock } from '@/state/unlock';
import { Button, IconButton } from '@/ui/Button';
import { RADIUS, themedStyles } from '@/ui/theme';

interface AddButtonsProps {
  itemCount: number;
  /** As icons above the grid, instead of in the empty state. */
  compact?: boolean;
}

export function AddButtons({ itemCount, compact }: AddButtonsProps): ReactElement {
  const styles = useStyles();
  const one = {
    label: t`Add item`,
    icon: Plus,
    onPress: async () => {
      const hasRoom = roomFor('items', itemCount, isPremiumNow()) > 0;
      if (hasRoom || (await requestUnlock('items'))) router.navigate('/item/new');
    },
  };
  const many = { label: t`Add many`, icon: Images, onPress: () => router.navigate('/add-many') };
  if (!compact) {
    return (
      <>
        <Button {...one} />
        <Button variant="secondary" {...many} />
      </>
    );
  }
  return (
    <>
      <IconButton tone="accent" {...many} />
      <IconButton tone="onAccent" style={styles.one} {...one} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  one: { borderRadius: RADIUS, backgroundColor: colors.accent },
}));
