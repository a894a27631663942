import { useWindowDimensions } from 'react-native';

import { scalable } from './typography';

/** A width that grows with the system's text size, so that a row wraps before its words break. */
export function useTextWidth(points: number): number {
  return scalable(points * useWindowDimensions().fontScale);
}
