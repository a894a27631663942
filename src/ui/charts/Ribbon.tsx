import { area, curveBumpX, stack, stackOffsetSilhouette } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { Plot } from './Plot';

export interface Strand {
  fill: string;
  /** One for each step. */
  values: number[];
}

const WIDTH = 360;
const HEIGHT = 190;

/** Strands that swell and thin from step to step. `label` is the chart in words. */
export function Ribbon({ label, strands }: { label: string; strands: Strand[] }): ReactElement {
  const steps = strands[0]?.values.map((_, step) => step) ?? [];
  const layers = stack<number, Strand>()
    .keys(strands)
    .value((step, strand) => strand.values[step] ?? 0)
    .offset(stackOffsetSilhouette)([0, ...steps, steps.length - 1]);
  const reach = Math.max(0.5, ...(layers.at(-1) ?? []).map(([, upper]) => upper));
  const y = (value: number): number => ((1 - value / reach) * HEIGHT) / 2;
  // The first and last steps are there twice, which carries them out to the edges.
  const shape = area<{ 0: number; 1: number }>()
    .curve(curveBumpX)
    .x((_, index) => Math.min(1, Math.max(0, (index - 0.5) / steps.length)) * WIDTH)
    .y0((point) => y(point[0]))
    .y1((point) => y(point[1]));
  return (
    <Plot label={label} width={WIDTH} height={HEIGHT}>
      {layers.map((layer) => (
        <Path key={layer.key.fill} d={shape(layer) ?? ''} fill={layer.key.fill} />
      ))}
    </Plot>
  );
}
