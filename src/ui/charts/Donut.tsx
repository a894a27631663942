import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../Text';
import { useColors } from '../theme';

export interface Slice {
  key: string;
  value: number;
  fill: string;
  fillOpacity?: number;
  /** Keeps a pale or dark fill visible on any ground. */
  outlined?: boolean;
  onPress?: () => void;
}

interface DonutProps {
  /** The chart in words. */
  label: string;
  slices: Slice[];
  /** The figure in the hole. */
  figure: string;
  caption?: string;
  /** It shrinks from this width if it has to. */
  size: number;
  /** The width of the band, as a part of the radius. */
  band?: number;
}

const RADIUS = 100;
const layOut = pie<Slice>()
  .sort(null)
  .value((slice) => slice.value)
  .padAngle(0.025);

export function Donut({
  label,
  slices,
  figure,
  caption,
  size,
  band = 0.36,
}: DonutProps): ReactElement {
  const colors = useColors();
  const outline = arc<PieArcDatum<Slice>>()
    .innerRadius(RADIUS * (1 - band))
    .outerRadius(RADIUS - 1)
    .cornerRadius(4);
  return (
    <View accessible role="img" aria-label={label} style={[styles.donut, { width: size }]}>
      <Svg width="100%" height="100%" viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
        {layOut(slices.filter((slice) => slice.value > 0)).map((wedge) => (
          <Path
            key={wedge.data.key}
            d={outline(wedge) ?? ''}
            fill={wedge.data.fill}
            fillOpacity={wedge.data.fillOpacity}
            stroke={wedge.data.outlined ? colors.outline : 'none'}
            // The library's type asks for a return value that it never reads.
            onPress={wedge.data.onPress as ComponentProps<typeof Path>['onPress']}
          />
        ))}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.hole]}>
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {figure}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { maxWidth: '100%', aspectRatio: 1 },
  hole: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
