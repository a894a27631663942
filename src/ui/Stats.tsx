import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { space, themedStyles } from './theme';

interface StatsProps {
  stats: readonly { label: string; value: string }[];
  variant?: 'display' | 'title';
}

/** A few figures side by side, each over its label. */
export function Stats({ stats, variant = 'title' }: StatsProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible style={styles.stat}>
          <Text variant={variant} center>
            {value}
          </Text>
          <Text variant="caption" tone="muted" center>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.md,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  stat: { flexGrow: 1, minWidth: 48, maxWidth: '100%' },
}));
