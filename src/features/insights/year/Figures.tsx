import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COVER } from '@/ui/coverColors';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import type { Figure } from './yearText';

/** A few figures side by side, on the cover's ground. */
export function Figures({ figures }: { figures: Figure[] }): ReactElement {
  return (
    <Row wrap align="flex-start">
      {figures.map(({ label, value, testID }) => (
        <View key={label} accessible style={styles.figure}>
          <Text variant="display" center testID={testID} style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" center style={styles.label}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' },
  value: { color: COVER.ink },
  label: { color: COVER.muted },
});
