import { t } from '@lingui/core/macro';
import { useRef, type ComponentRef, type MouseEvent, type ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { CANVAS, type Piece } from '@/domain/canvas/pose';
import type { Size } from '@/domain/photo/size';
import { RADIUS, themedStyles } from '@/ui/theme';
import { UNMIRRORED } from '@/ui/unmirrored';

import { MovablePiece } from './MovablePiece';
import { Selection } from './Selection';
import { useHandling } from './useHandling';

const GRABBING = Platform.select({
  // Unlike `hidden`, `clip` does not scroll to a focused piece that lies over the edge.
  web: {
    touchAction: 'none',
    userSelect: 'none',
    overflow: 'clip',
    outlineStyle: 'none',
  } as unknown as ViewStyle,
});

interface BoardProps {
  size: Size;
  /** From back to front. */
  pieces: readonly Piece[];
  selected: Piece | undefined;
  onSelect: (id: string | null) => void;
  onDrop: (piece: Piece) => void;
}

/** The ground that the pieces lie on. */
export function Board({ size, ...handling }: BoardProps): ReactElement {
  const { pieces, selected, onSelect } = handling;
  const styles = useStyles();
  const board = useRef<ComponentRef<typeof View>>(null);
  const scale = size.width / CANVAS.width;
  const { held, responder } = useHandling({ board, scale, ...handling });
  // A click would give the focus, and so the selection, to whichever box is in front.
  const keepsFocus = Platform.OS === 'web' && {
    tabIndex: -1,
    onMouseDown(event: MouseEvent<HTMLElement>) {
      event.preventDefault();
      event.currentTarget.focus();
    },
  };
  // In a fixed order, so that a piece keeps the focus when its layer changes.
  const byId = [...pieces].sort((a, b) => (a.item.id < b.item.id ? -1 : 1));
  return (
    <View
      ref={board}
      testID="canvas"
      role="group"
      aria-label={t({ message: 'Canvas', context: 'where a look is arranged' })}
      style={[styles.board, size, UNMIRRORED, GRABBING]}
      {...responder}
      {...(keepsFocus as object)}
    >
      {byId.map((piece) => (
        <MovablePiece
          key={piece.item.id}
          piece={piece}
          level={pieces.indexOf(piece)}
          held={held}
          scale={scale}
          isSelected={piece === selected}
          onSelect={onSelect}
        />
      ))}
      {selected && <Selection piece={selected} held={held} scale={scale} level={pieces.length} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  board: {
    position: 'absolute',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.backdrop,
  },
}));
