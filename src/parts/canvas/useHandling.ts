import { useRef, useState, type ComponentRef, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';

import { followed, pieceAt } from '@/domain/canvas/handling';
import type { Piece } from '@/domain/canvas/pose';
import type { Point } from '@/domain/photo/size';
import { createSignal } from '@/ui/signal';
import { TOUCH_TARGET } from '@/ui/theme';

import type { HeldPiece } from './heldPiece';
import { knobOf } from './Selection';

/** A tap wanders this many points without meaning to move anything. */
const TAP_SLOP = 3;

interface Handling {
  board: RefObject<ComponentRef<typeof View> | null>;
  /** Points on the screen for each of the canvas's units. */
  scale: number;
  pieces: readonly Piece[];
  selected: Piece | undefined;
  onSelect: (id: string | null) => void;
  onDrop: (piece: Piece) => void;
}

interface Grip {
  /** As it lay when the fingers were at `from`. */
  piece: Piece;
  from: Point[];
  /** The board's corner on the page. A finger that leaves a view is located only by the page. */
  origin: Point;
  isByKnob: boolean;
}

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** One finger moves a piece. Two, or one on its knob, size and turn it. */
export function useHandling(handling: Handling): { held: HeldPiece; responder: ViewProps } {
  const { board, scale, pieces, selected, onSelect, onDrop } = handling;
  const [held] = useState(() => createSignal<Piece | null>(null));
  const grip = useRef<Grip>(null);

  const fingersOf = ({ nativeEvent }: GestureResponderEvent, origin: Point): Point[] =>
    // iOS lists them in no fixed order.
    [...nativeEvent.touches]
      .sort((a, b) => Number(a.identifier) - Number(b.identifier))
      .slice(0, 2)
      .map(({ pageX, pageY }) => ({
        x: (pageX - origin.x) / scale,
        y: (pageY - origin.y) / scale,
      }));

  function grab(event: GestureResponderEvent): boolean {
    const origin = board.current?.getBoundingClientRect();
    const from = origin ? fingersOf(event, origin) : [];
    const [finger] = from;
    if (!origin || !finger) return false;
    const isByKnob =
      selected !== undefined &&
      distance(finger, knobOf(selected, scale)) <
        Math.min(TOUCH_TARGET / 2 / scale, distance(finger, selected.pose));
    const piece = isByKnob ? selected : pieceAt(pieces, finger);
    grip.current = piece ? { piece, from, origin, isByKnob } : null;
    onSelect(piece?.item.id ?? null);
    // On Android this keeps native views around the board from taking the touch.
    return true;
  }

  function follow(event: GestureResponderEvent): void {
    if (!grip.current) return;
    const { piece, from, origin, isByKnob } = grip.current;
    const to = fingersOf(event, origin);
    if (to.length !== from.length) {
      // A finger came or went, so the piece goes on from where it is.
      grip.current = { piece: held.get() ?? piece, from: to, origin, isByKnob: false };
    } else if (
      held.get() ||
      to.some((at, finger) => distance(at, from[finger]!) * scale > TAP_SLOP)
    ) {
      const pivot = isByKnob ? [piece.pose] : [];
      held.set({ ...piece, pose: followed(piece.pose, [...pivot, ...from], [...pivot, ...to]) });
    }
  }

  function drop(): void {
    const piece = held.get();
    grip.current = null;
    if (piece) onDrop(piece);
    held.set(null);
  }

  return {
    held,
    responder: {
      onStartShouldSetResponder: () => true,
      onResponderTerminationRequest: () => false,
      onResponderGrant: grab,
      onResponderStart: follow,
      onResponderMove: follow,
      onResponderEnd: follow,
      onResponderRelease: drop,
      onResponderTerminate: drop,
    },
  };
}
