import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { moveCorner, moveCrop, type Corner } from '@/domain/photo/edit';
import type { Rect, Size } from '@/domain/photo/size';
import { palettes, themedStyles, TOUCH_TARGET } from '@/ui/theme';
import { UNMIRRORED } from '@/ui/unmirrored';

import { arrowKeys } from './arrowKeys';
import type { Gestures } from './GestureStage';

interface CropFrameProps {
  gestures: Gestures;
  /** The photo's size on screen. */
  size: Size;
  crop: Rect;
  onChange: (change: (crop: Rect) => Rect) => void;
}

/** A drag starts from the latest crop, which is not yet drawn if the last drag has just ended. */
function follower(
  { size, onChange }: Pick<CropFrameProps, 'size' | 'onChange'>,
  move: (crop: Rect, dx: number, dy: number) => Rect,
): (by: { x: number; y: number }) => void {
  let start: Rect | undefined;
  return ({ x, y }) => onChange((crop) => move((start ??= crop), x / size.width, y / size.height));
}

const CORNERS: Corner[] = [
  { end: 'top', side: 'left' },
  { end: 'top', side: 'right' },
  { end: 'bottom', side: 'left' },
  { end: 'bottom', side: 'right' },
];
const KEY_STEP = 0.025;
const KNOB = 20;
/** The frame lies on the shaded photo, which is dark in either theme. */
const ON_PHOTO = palettes.light.surface;

function cornerLabel({ end, side }: Corner): string {
  if (end === 'top') return side === 'left' ? t`Crop top left corner` : t`Crop top right corner`;
  return side === 'left' ? t`Crop bottom left corner` : t`Crop bottom right corner`;
}

function CornerHandle({
  gestures: { Draggable },
  corner,
  size,
  crop,
  onChange,
}: CropFrameProps & { corner: Corner }): ReactElement {
  const styles = useStyles();
  const move = (dx: number, dy: number): void =>
    onChange((latest) => moveCorner(latest, corner, dx, dy));
  const inward = { x: corner.side === 'left' ? 1 : -1, y: corner.end === 'top' ? 1 : -1 };
  const x = crop.x + (corner.side === 'left' ? 0 : crop.width);
  const y = crop.y + (corner.end === 'top' ? 0 : crop.height);
  const across = Math.round(x * 100);
  const down = Math.round(y * 100);
  return (
    <Draggable
      accessible
      role="slider"
      aria-label={cornerLabel(corner)}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={across}
      aria-valuetext={t`${across}% across, ${down}% down`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => {
        const step = nativeEvent.actionName === 'increment' ? KEY_STEP : -KEY_STEP;
        move(inward.x * step, inward.y * step);
      }}
      style={[styles.handle, { left: x * size.width, top: y * size.height }]}
      onGrab={() =>
        follower({ size, onChange }, (from, dx, dy) => moveCorner(from, corner, dx, dy))
      }
      {...arrowKeys((by) => move(by.x * KEY_STEP, by.y * KEY_STEP))}
    >
      <View style={styles.knob} />
    </Draggable>
  );
}

/** Lies over the photo and reaches half a touch target past it, so every corner takes a thumb. */
export function CropFrame(props: CropFrameProps): ReactElement {
  const { gestures, size, crop, onChange } = props;
  const styles = useStyles();
  const shade = {
    borderLeftWidth: crop.x * size.width,
    borderTopWidth: crop.y * size.height,
    borderRightWidth: Math.max(0, 1 - crop.x - crop.width) * size.width,
    borderBottomWidth: Math.max(0, 1 - crop.y - crop.height) * size.height,
  };
  return (
    <View style={[StyleSheet.absoluteFill, UNMIRRORED]}>
      <View style={[styles.shade, size, shade]}>
        <gestures.Draggable
          style={styles.kept}
          onGrab={() => follower({ size, onChange }, moveCrop)}
        />
      </View>
      {CORNERS.map((corner) => (
        <CornerHandle key={corner.end + corner.side} corner={corner} {...props} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  shade: { margin: TOUCH_TARGET / 2, borderColor: colors.scrim },
  kept: { flex: 1, borderWidth: 2, borderColor: ON_PHOTO },
  handle: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 3,
    borderColor: ON_PHOTO,
    backgroundColor: colors.accent,
  },
}));
