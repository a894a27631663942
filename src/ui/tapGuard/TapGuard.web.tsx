import { useEffect, type ReactNode } from 'react';

import { FINGER_REACH, guardedSpot, liftGuard, noteTouch } from './guardedSpot';

/** The cover is moved outside React, so that it is in place before the next event. */
function coverGuardedSpot(): () => void {
  const cover = document.createElement('div');
  cover.dataset.testid = 'tap-guard';
  // A field that has just appeared keeps the focus.
  cover.onmousedown = (event) => event.preventDefault();
  cover.onwheel = cover.ontouchmove = liftGuard;

  const onPointerDown = ({ target, clientX, clientY }: PointerEvent): void => {
    if (target !== cover) noteTouch({ x: clientX, y: clientY, reach: FINGER_REACH });
  };
  document.addEventListener('pointerdown', onPointerDown, true);
  const unsubscribe = guardedSpot.subscribe(() => {
    const spot = guardedSpot.get();
    if (spot === null) return cover.remove();
    const { x, y, reach } = spot;
    cover.style.cssText = `position: fixed; z-index: 10000; user-select: none;
      left: ${x - reach}px; top: ${y - reach}px; width: ${2 * reach}px; height: ${2 * reach}px`;
    if (!cover.isConnected) document.body.append(cover);
  });
  return () => {
    unsubscribe();
    cover.remove();
    document.removeEventListener('pointerdown', onPointerDown, true);
  };
}

/** Lays an invisible cover over the guarded spot, above screens and dialogs alike. */
export function TapGuard({ children }: { children: ReactNode }): ReactNode {
  useEffect(() => coverGuardedSpot(), []);
  return children;
}
