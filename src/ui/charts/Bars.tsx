import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

export interface Bar {
  /** A part of the longest bar, from 0 to 1. */
  length: number;
  fill: string;
}

const THICKNESS = 6;
const PITCH = 9;

/** Level bars, one under another. The row around them gives the figures in words. */
export function Bars({ bars }: { bars: readonly Bar[] }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width="100%" height={(bars.length - 1) * PITCH + THICKNESS}>
        {bars.map(({ length, fill }, index) => (
          <Rect
            key={index}
            y={index * PITCH}
            width={`${length * 100}%`}
            height={THICKNESS}
            rx={THICKNESS / 2}
            fill={fill}
          />
        ))}
      </Svg>
    </View>
  );
}
