import { area, curveStepAfter } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { useColors } from '../theme';
import { Plot } from './Plot';

const WIDTH = 300;
const HEIGHT = 110;
const MARGIN = 2;

/** An x and a y, each from 0 to 1. */
type Point = readonly [number, number];

const shape = area<Point>()
  .curve(curveStepAfter)
  .x(([x]) => MARGIN + x * (WIDTH - 2 * MARGIN))
  .y0(HEIGHT)
  .y1(([, y]) => HEIGHT - MARGIN - y * (HEIGHT - 2 * MARGIN));

/** A value that changes in steps. `label` is the chart in words. */
export function Curve({ label, points }: { label: string; points: Point[] }): ReactElement {
  const colors = useColors();
  return (
    <Plot label={label} width={WIDTH} height={HEIGHT}>
      <Path d={shape(points) ?? ''} fill={colors.accentWash} />
      <Path
        d={shape.lineY1()(points) ?? ''}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </Plot>
  );
}
