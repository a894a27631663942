import { t } from '@lingui/core/macro';
import { useMemo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { outlineOf } from '@/domain/canvas/outline';
import { CANVAS, TILE_HEIGHT, type Piece } from '@/domain/canvas/pose';
import { itemName } from '@/text/itemName';

import { useLivePiece, type HeldPiece } from './heldPiece';
import { PiecePhoto } from './PiecePhoto';
import { boxStyle, MOVING } from './pieceStyle';

const ACTIONS = [{ name: 'activate' }];

function describe({ item, pose }: Piece, layer: number): string {
  const name = itemName(item);
  const across = Math.round((100 * pose.x) / CANVAS.width);
  const down = Math.round((100 * pose.y) / CANVAS.height);
  const size = Math.round((100 * pose.size) / CANVAS.width);
  const { turn } = pose;
  return t`${name}, ${across}% across, ${down}% down, ${size}% wide, turned ${turn}°, layer ${layer}`;
}

interface MovablePieceProps {
  piece: Piece;
  level: number;
  held: HeldPiece;
  scale: number;
  isSelected: boolean;
  onSelect: (id: string) => void;
}

/** A piece for the eye, the keyboard and a screen reader. The board takes its touches. */
export function MovablePiece(props: MovablePieceProps): ReactElement {
  const { piece, level, held, scale, isSelected, onSelect } = props;
  const { pose } = useLivePiece(piece, held);
  const label = useMemo(() => describe(piece, level + 1), [piece, level]);
  const tile = useMemo(() => {
    const outline = outlineOf(piece);
    const [width, height] = [piece.pose.size * scale, piece.pose.size * TILE_HEIGHT * scale];
    const [left, top] = [
      (outline.width * scale - width) / 2,
      (outline.height * scale - height) / 2,
    ];
    return [styles.tile, { left, top, width, height }];
  }, [piece, scale]);
  const select = (): void => onSelect(piece.item.id);
  return (
    <View
      accessible
      testID="canvas-piece"
      role="button"
      aria-label={label}
      {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isSelected }}
      tabIndex={0}
      onFocus={select}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={select}
      onAccessibilityTap={select}
      style={[MOVING, boxStyle(piece, pose, scale), { zIndex: level }]}
    >
      <PiecePhoto item={piece.item} variant="full" style={tile} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { position: 'absolute', pointerEvents: 'none' } });
