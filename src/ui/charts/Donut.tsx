import { arc, pie, type PieArcDatum } from 'd3-shape';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { useColors } from '../theme';
import { SERIF } from '../typography';

export interface Slice {
  key: string;
  value: number;
  fill: string;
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
  const unit = (2 * RADIUS) / size;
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
            stroke={wedge.data.outlined ? colors.outline : 'none'}
            // The library's type asks for a return value that it never reads.
            onPress={wedge.data.onPress as ComponentProps<typeof Path>['onPress']}
          />
        ))}
        {/* Drawn, so that large text settings cannot push it out of the hole. The label repeats it. */}
        <SvgText
          y={(caption === undefined ? 8 : 0) * unit}
          textAnchor="middle"
          fontFamily={SERIF}
          fontSize={22 * unit}
          fill={colors.ink}
        >
          {figure}
        </SvgText>
        {caption !== undefined && (
          <SvgText
            y={19 * unit}
            textAnchor="middle"
            fontFamily={SERIF}
            fontSize={13 * unit}
            fill={colors.muted}
          >
            {caption}
          </SvgText>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  donut: { maxWidth: '100%', aspectRatio: 1 },
});
