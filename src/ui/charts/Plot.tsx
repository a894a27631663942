import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

interface PlotProps {
  /** The chart in words. */
  label: string;
  /** In the children's units. It is stretched to the room that there is. */
  width: number;
  height: number;
  children: ReactNode;
}

export function Plot({ label, width, height, children }: PlotProps): ReactElement {
  return (
    <View accessible role="img" aria-label={label}>
      <Svg
        width="100%"
        height={height}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        {children}
      </Svg>
    </View>
  );
}
