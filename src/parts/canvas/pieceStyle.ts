import { Platform, StyleSheet, type ViewStyle } from 'react-native';

import { outlineOf } from '@/domain/canvas/outline';
import type { Piece, Pose } from '@/domain/canvas/pose';

/** In a browser it gets a layer of its own, so that moving it paints nothing. */
export const { MOVING } = StyleSheet.create({
  MOVING: {
    position: 'absolute',
    ...Platform.select({ web: { willChange: 'transform' } as unknown as ViewStyle }),
  },
});

/** A box the size of the piece as it lies, brought to `pose` by a transform and so with no layout. */
export function boxStyle(piece: Piece, pose: Pose, scale: number): ViewStyle {
  const { width, height } = outlineOf(piece);
  return {
    left: (-width * scale) / 2,
    top: (-height * scale) / 2,
    width: width * scale,
    height: height * scale,
    transform: [
      { translateX: pose.x * scale },
      { translateY: pose.y * scale },
      { rotate: `${pose.turn}deg` },
      { scale: pose.size / piece.pose.size },
    ],
  };
}
