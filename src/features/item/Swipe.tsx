import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, type GestureResponderEvent } from 'react-native';

/** A swipe from the screen's edge is the system's way back. */
const EDGE = 24;
const SLOP = 16;
const FAR_ENOUGH = 64;
/** Where there is nothing to swipe to, the content only gives a little. */
const RESISTANCE = 0.2;

interface SwipeProps {
  onPrevious?: () => void;
  onNext?: () => void;
  children: ReactNode;
}

/** Content that follows a finger sideways. A mouse still selects text in it. */
export function Swipe({ onPrevious, onNext, children }: SwipeProps): ReactElement {
  const [shift] = useState(() => new Animated.Value(0));
  const start = useRef({ x: 0, y: 0 });
  const across = ({ nativeEvent }: GestureResponderEvent): number =>
    nativeEvent.pageX - start.current.x;
  const stepFor = (distance: number) => (distance < 0 ? onNext : onPrevious);

  function isSwipe(event: GestureResponderEvent): boolean {
    const { pageY, touches } = event.nativeEvent;
    const down = Math.abs(pageY - start.current.y);
    return (
      (onPrevious ?? onNext) !== undefined &&
      event.type !== 'mousemove' &&
      touches.length === 1 &&
      start.current.x > EDGE &&
      Math.abs(across(event)) > Math.max(SLOP, 2 * down)
    );
  }

  return (
    <Animated.View
      style={[styles.content, { transform: [{ translateX: shift }] }]}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        start.current = { x: pageX, y: pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => {
        const distance = across(event);
        shift.setValue(stepFor(distance) ? distance : distance * RESISTANCE);
      }}
      onResponderRelease={(event) => {
        const distance = across(event);
        shift.setValue(0);
        if (Math.abs(distance) >= FAR_ENOUGH) stepFor(distance)?.();
      }}
      onResponderTerminate={() => shift.setValue(0)}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // A browser would take a sideways drag for its own.
  content: Platform.OS === 'web' ? { touchAction: 'pan-y pinch-zoom' } : {},
});
