import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/ui/Text';
import { RADIUS, space, TOUCH_TARGET } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';

/** `what` tells the many "See all" of a screen apart for a screen reader. */
export function SeeAll({ what, onPress }: { what: string; onPress: () => void }): ReactElement {
  return (
    <Touchable label={t`See all: ${what}`} onPress={onPress} style={styles.target}>
      <Text variant="label" tone="accent">{t`See all`}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    marginVertical: -space.sm,
    paddingLeft: space.md,
    borderRadius: RADIUS,
    justifyContent: 'center',
  },
});
