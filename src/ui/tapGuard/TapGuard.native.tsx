import type { ReactElement, ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

import { FINGER_REACH, isGuarded, noteTouch } from './guardedSpot';

function claimsTouch({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
  if (isGuarded(pageX, pageY)) return true;
  noteTouch({ x: pageX, y: pageY, reach: FINGER_REACH });
  return false;
}

/** Takes a touch on the guarded spot before any control below it can. Lists still scroll. */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  return (
    <View testID="tap-guard" style={{ flex: 1 }} onStartShouldSetResponderCapture={claimsTouch}>
      {children}
    </View>
  );
}
