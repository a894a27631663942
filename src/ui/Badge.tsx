import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { space, themedStyles } from './theme';

export function Badge({ text }: { text: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="captionStrong" tone="accent" numberOfLines={1}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: 11,
    backgroundColor: colors.accentWash,
  },
}));
