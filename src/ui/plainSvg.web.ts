import { createElement, type ReactElement } from 'react';

// What the icon library gets for react-native-svg in a browser: see metro.config.js.

export function Svg({ testID, ...props }: { testID?: string }): ReactElement {
  return createElement('svg', { ...props, 'data-testid': testID });
}

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
