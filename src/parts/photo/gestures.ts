import { useRef, type KeyboardEvent } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps, type ViewStyle } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

/** How far the fingers have moved and spread since they were put down. */
export interface Movement extends Point {
  scale: number;
}

function fingersOf({
  nativeEvent,
}: GestureResponderEvent): Point & { count: number; span: number } {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    count: nativeEvent.touches.length,
    span: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
}

/**
 * Props that follow a drag or pinch. `begin` gets the point on the page and returns the listener
 * for that movement. It is called again whenever a finger is added or lifted.
 */
export function useDrag(begin: (at: Point) => (movement: Movement) => void): ViewProps {
  const drag = useRef<{ from: ReturnType<typeof fingersOf>; follow: ReturnType<typeof begin> }>(
    null,
  );
  const restart = (event: GestureResponderEvent): void => {
    const from = fingersOf(event);
    drag.current = { from, follow: begin(from) };
  };
  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant: restart,
    onResponderMove(event) {
      const now = fingersOf(event);
      if (now.count !== drag.current?.from.count) return restart(event);
      const { from, follow } = drag.current;
      follow({ x: now.x - from.x, y: now.y - from.y, scale: now.span / from.span });
    },
  };
}

/** Keeps a browser from scrolling, zooming or selecting during a drag. */
export const DRAGGABLE = Platform.select({
  web: { touchAction: 'none', userSelect: 'none', cursor: 'grab' } as unknown as ViewStyle,
});

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** Props that give a view the focus and the arrow keys in a browser. */
export function useArrowKeys(onArrow: (direction: Point) => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const direction = ARROWS[event.key];
      if (!direction) return;
      event.preventDefault();
      event.stopPropagation();
      onArrow(direction);
    },
  };
}
