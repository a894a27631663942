import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Text } from '../Text';
import { space, useColors } from '../theme';

interface PillarProps {
  value: number;
  /** The largest value in the chart. */
  most: number;
  name: string;
  /** The tallest are, unless this says otherwise. */
  isStressed?: boolean;
}

const TALLEST = 84;
const STUB = 3;

/** One upright bar of a chart, between its value and its name. */
export function Pillar({
  value,
  most,
  name,
  isStressed = value === most,
}: PillarProps): ReactElement {
  const colors = useColors();
  const height = Math.max(STUB, (TALLEST * value) / Math.max(1, most));
  return (
    <View aria-hidden style={styles.pillar}>
      <Text variant="caption" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {name}
      </Text>
      <Svg width="100%" height={height}>
        <Rect
          x="18%"
          width="64%"
          height={height}
          rx={Math.min(4, height / 2)}
          fill={value > 0 ? colors.accent : colors.hairline}
          fillOpacity={value > 0 && !isStressed ? 0.6 : 1}
        />
      </Svg>
      <Text variant="caption" tone="muted" center maxFontSizeMultiplier={1.2}>
        {value > 0 ? value : ''}
      </Text>
    </View>
  );
}

// Reversed, so that the name is read before the value.
const styles = StyleSheet.create({ pillar: { flexDirection: 'column-reverse', gap: space.xs } });
