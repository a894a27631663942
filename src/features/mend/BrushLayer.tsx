import { t } from '@lingui/core/macro';
import { useRef, useState, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type ViewStyle,
} from 'react-native';
import Svg, { Polyline } from 'react-native-svg';

import { extend, type Stroke } from '@/domain/mend/strokes';
import type { Size } from '@/domain/photo/size';
import { useColors } from '@/ui/theme';

export type Brush = Omit<Stroke, 'spots'>;

const DRAWING = Platform.select({
  web: { cursor: 'crosshair', touchAction: 'none', userSelect: 'none' } as unknown as ViewStyle,
});

/** The first point comes twice, so that a single one is drawn as a dot. */
function pointsOf({ spots }: Stroke, { width, height }: Size): number[] {
  return [...spots.slice(0, 1), ...spots].flatMap(([x, y]) => [x * width, y * height]);
}

interface BrushLayerProps {
  size: Size;
  brush: Brush;
  /** Drawn as well as the one under the finger. */
  strokes: readonly Stroke[];
  onStroke: (stroke: Stroke) => void;
}

export function BrushLayer({ size, brush, strokes, onStroke }: BrushLayerProps): ReactElement {
  const colors = useColors();
  const [live, setLive] = useState<Stroke>();
  // A finger that leaves the photo is located by other views, so only the page is a steady frame.
  const touch = useRef<{ left: number; top: number; stroke: Stroke }>(null);

  function move({ nativeEvent: { pageX, pageY, touches } }: GestureResponderEvent): void {
    const current = touch.current;
    // A second finger would draw a line between the two.
    if (touches.length > 1) return end();
    if (!current) return;
    current.stroke = extend(current.stroke, [
      (pageX - current.left) / size.width,
      (pageY - current.top) / size.height,
    ]);
    setLive(current.stroke);
  }

  function begin(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    const stroke = { ...brush, spots: [] };
    touch.current = { left: pageX - locationX, top: pageY - locationY, stroke };
    move(event);
  }

  function end(): void {
    touch.current = null;
    setLive(undefined);
  }

  return (
    <View
      testID="mend-canvas"
      accessible
      role="img"
      aria-label={t`The cut-out. Draw on it to erase or restore.`}
      style={[StyleSheet.absoluteFill, DRAWING]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderMove={move}
      onResponderRelease={() => {
        if (touch.current) onStroke(touch.current.stroke);
        end();
      }}
      onResponderTerminate={end}
    >
      <View style={styles.untouched}>
        <Svg {...size}>
          {[...strokes, ...(live ? [live] : [])].map((stroke, index) => (
            <Polyline
              key={index}
              points={pointsOf(stroke, size)}
              fill="none"
              stroke={stroke.tool === 'erase' ? colors.danger : colors.accent}
              strokeOpacity={0.55}
              strokeWidth={2 * stroke.radius * Math.max(size.width, size.height)}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ untouched: { pointerEvents: 'none' } });
