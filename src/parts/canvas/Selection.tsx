import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { cornerOf } from '@/domain/canvas/handling';
import { CANVAS, type Piece } from '@/domain/canvas/pose';
import { clamp } from '@/domain/photo/edit';
import type { Point } from '@/domain/photo/size';
import { Icon } from '@/ui/Icon';
import { themedStyles } from '@/ui/theme';

import { useLivePiece, type HeldPiece } from './heldPiece';
import { boxStyle, MOVING } from './pieceStyle';

const KNOB = 28;
const KNOB_ICON = <Icon icon={MoveDiagonal} tone="onAccent" size={16} />;

/** At the piece's corner, or as near to it as the canvas reaches. */
export function knobOf(piece: Piece, scale: number): Point {
  const { x, y } = cornerOf(piece);
  const margin = (KNOB * 0.7) / scale;
  return {
    x: clamp(x, margin, CANVAS.width - margin),
    y: clamp(y, margin, CANVAS.height - margin),
  };
}

interface SelectionProps {
  piece: Piece;
  held: HeldPiece;
  scale: number;
  level: number;
}

/** The frame and knob of the selected piece. The board takes their touches. */
export function Selection({ piece, held, scale, level }: SelectionProps): ReactElement {
  const styles = useStyles();
  const live = useLivePiece(piece, held);
  const { x, y } = knobOf(live, scale);
  const transform = [{ translateX: x * scale }, { translateY: y * scale }];
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouched, { zIndex: level }]}>
      <View style={[MOVING, styles.frame, boxStyle(live, live.pose, scale)]} />
      <View style={[MOVING, styles.knob, { transform }]}>{KNOB_ICON}</View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  untouched: { pointerEvents: 'none' },
  frame: { borderWidth: 1.5, borderRadius: 6, borderColor: colors.accent },
  knob: {
    left: -KNOB / 2,
    top: -KNOB / 2,
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
}));
