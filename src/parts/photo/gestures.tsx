// The only module that imports the gesture library. `GestureStage` loads it when it is needed.
// Movements become React state, which buttons, keys and screen readers share, so no worklet runs.
import { useRef, type ReactElement } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import type { Point } from '@/domain/photo/size';

import type { Movement } from './zoom';

export { GestureHandlerRootView as Root } from 'react-native-gesture-handler';

const TAP_SLOP = 20;
const GRAB = Platform.select({ web: { cursor: 'grab' } as unknown as ViewStyle });

function Surface({ style, ...props }: ViewProps): ReactElement {
  return <View collapsable={false} style={[style, GRAB]} {...props} />;
}

interface DraggableProps extends ViewProps {
  /** Returns the listener for this drag, which gets the distance from where it began. */
  onGrab: () => (distance: Point) => void;
}

export function Draggable({ onGrab, ...props }: DraggableProps): ReactElement {
  const follow = useRef<ReturnType<typeof onGrab>>(null);
  const drag = usePanGesture({
    disableReanimated: true,
    minDistance: 0,
    onActivate: () => void (follow.current = onGrab()),
    onUpdate: ({ translationX: x, translationY: y }) => follow.current?.({ x, y }),
  });
  return (
    <GestureDetector gesture={drag}>
      <Surface {...props} />
    </GestureDetector>
  );
}

/** Points are measured from the view's top left corner, in either writing direction. */
interface ZoomableProps extends ViewProps {
  /** Gets each step of a drag or pinch. */
  onStep: (by: Partial<Movement>, at?: Point) => void;
  onDoubleTap: (at: Point) => void;
}

export function Zoomable({ onStep, onDoubleTap, ...props }: ZoomableProps): ReactElement {
  const drag = usePanGesture({
    disableReanimated: true,
    averageTouches: true,
    onUpdate: ({ changeX: x, changeY: y }) => onStep({ x, y }),
  });
  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange: scale, focalX: x, focalY: y }) => onStep({ scale }, { x, y }),
  });
  const doubleTap = useTapGesture({
    disableReanimated: true,
    numberOfTaps: 2,
    maxDistance: TAP_SLOP,
    onActivate: ({ x, y }) => onDoubleTap({ x, y }),
  });
  const gesture = useCompetingGestures(useSimultaneousGestures(drag, pinch), doubleTap);
  return (
    <GestureDetector gesture={gesture}>
      <Surface {...props} />
    </GestureDetector>
  );
}
