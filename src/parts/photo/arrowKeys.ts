import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

import type { Point } from '@/domain/photo/size';

const ARROWS: Record<string, Point> = {
  ArrowLeft: { x: -1, y: 0 },
  ArrowRight: { x: 1, y: 0 },
  ArrowUp: { x: 0, y: -1 },
  ArrowDown: { x: 0, y: 1 },
};

/** Props that give a view the focus and the arrow keys in a browser. */
export function arrowKeys(onArrow: (direction: Point) => void): object {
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
