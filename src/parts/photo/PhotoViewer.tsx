import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ComponentRef, type ReactElement, type WheelEvent } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { IconButton } from '@/ui/Button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/Text';

import { FullScreen } from './FullScreen';
import { DRAGGABLE, useArrowKeys, useDrag, type Movement, type Point } from './gestures';
import { Photo } from './Photo';
import { WHOLE_PHOTO, zoomed } from './zoom';

const STEP = 1.5;
const KEY_STEP = 40;
const DOUBLE_TAP = { scale: 2.5, withinMs: 300, slop: 10 };

interface PhotoViewerProps {
  photoId: string;
  label: string;
  onClose: () => void;
}

/** A photo on the whole screen. Pinch, double-tap, scroll or use the buttons to zoom. */
export function PhotoViewer({ photoId, label, onClose }: PhotoViewerProps): ReactElement {
  const [view, setView] = useState(WHOLE_PHOTO);
  const [shape, setShape] = useState(1);
  const stage = useRef<ComponentRef<typeof View>>(null);
  const touch = useRef({ at: { x: 0, y: 0 }, hasMoved: false, lastTapTime: -Infinity });

  /** Changes the view about a point on the page, or else about the center. */
  function change(by: Partial<Movement>, at?: Point): void {
    const box = stage.current!.getBoundingClientRect();
    const focus = at
      ? { x: at.x - box.x - box.width / 2, y: at.y - box.y - box.height / 2 }
      : WHOLE_PHOTO;
    setView(zoomed(view, { ...WHOLE_PHOTO, ...by }, focus, box, shape));
  }

  const drag = useDrag((at) => {
    touch.current.at = at;
    return (by) => {
      if (by.scale !== 1 || Math.hypot(by.x, by.y) > DOUBLE_TAP.slop) touch.current.hasMoved = true;
      change(by, at);
    };
  });

  function release(): void {
    const { at, hasMoved, lastTapTime } = touch.current;
    const isDoubleTap = !hasMoved && Date.now() - lastTapTime < DOUBLE_TAP.withinMs;
    touch.current = {
      at,
      hasMoved: false,
      lastTapTime: hasMoved || isDoubleTap ? -Infinity : Date.now(),
    };
    if (isDoubleTap) change({ scale: view.scale > 1 ? 0 : DOUBLE_TAP.scale }, at);
  }

  const keys = useArrowKeys(({ x, y }) => change({ x: -x * KEY_STEP, y: -y * KEY_STEP }));
  const wheel = Platform.OS === 'web' && {
    onWheel: ({ deltaY, pageX, pageY }: WheelEvent) =>
      change({ scale: Math.exp(-deltaY / 400) }, { x: pageX, y: pageY }),
  };

  return (
    <FullScreen
      title={label}
      onClose={onClose}
      footer={
        <Row justify="center" gap="lg">
          <IconButton label="Zoom out" icon={ZoomOut} onPress={() => change({ scale: 1 / STEP })} />
          <Text variant="label" center style={styles.amount} testID="zoom">
            {`${Math.round(view.scale * 100)}%`}
          </Text>
          <IconButton label="Zoom in" icon={ZoomIn} onPress={() => change({ scale: STEP })} />
        </Row>
      }
    >
      <View
        ref={stage}
        style={[styles.fill, DRAGGABLE]}
        {...drag}
        onResponderRelease={release}
        {...wheel}
        {...keys}
      >
        <Photo
          photoId={photoId}
          variant="full"
          fit="contain"
          label={label}
          onShape={setShape}
          style={[
            styles.fill,
            { transform: [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }] },
          ]}
        />
      </View>
    </FullScreen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  amount: { minWidth: 64 },
});
