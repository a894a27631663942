import type { Size } from '../photo/size';
import { MASK_SIDE, VIEW_SIDE } from './network';
import { sample, type Pixels, type Plane } from './pixels';

/** A square window on a photo, in its pixels. It may reach past the edges. */
export interface Framing {
  centerX: number;
  centerY: number;
  side: number;
  /** The quarter turns to undo, as the network counts them. */
  turns: number;
  mirrored: boolean;
}

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Training never came closer than this share of the photo's long edge. */
const CLOSEST = 0.35;
/** The log odds given to what a framing does not show. */
const UNSEEN = -8;

export function wholePhoto({ width, height }: Size): Framing {
  const side = Math.max(width, height);
  return { centerX: width / 2, centerY: height / 2, side, turns: 0, mirrored: false };
}

/** Frames the garment in a mask of log odds, or the whole photo if it shows none. */
export function closeUp(mask: Plane, margin: number): Framing {
  const whole = wholePhoto(mask);
  const box = garmentBox(mask);
  if (!box) return whole;
  const extent = Math.max(box.right - box.left, box.bottom - box.top, whole.side * CLOSEST);
  return {
    ...whole,
    centerX: (box.left + box.right) / 2,
    centerY: (box.top + box.bottom) / 2,
    side: extent * margin,
  };
}

export function garmentBox({ width, height, values }: Plane): Box | undefined {
  const box = { left: width, top: height, right: 0, bottom: 0 };
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      if (!(values[y * width + x]! > 0)) continue;
      if (x < box.left) box.left = x;
      if (y < box.top) box.top = y;
      if (x >= box.right) box.right = x + 1;
      box.bottom = y + 1;
    }
  }
  return box.right > 0 ? box : undefined;
}

/** The directions, in the photo, of the view's rows and columns. */
function axesOf({ turns, mirrored }: Framing) {
  const cos = Math.round(Math.cos((-turns * Math.PI) / 2));
  const sin = Math.round(Math.sin((-turns * Math.PI) / 2));
  const flip = mirrored ? -1 : 1;
  return { acrossX: cos * flip, acrossY: sin * flip, downX: -sin, downY: cos };
}

/** The network's input: colors from -1 to 1, and mid gray outside the photo. */
export function viewOf(
  { width, height, data }: Pixels,
  framing: Framing,
): Float32Array<ArrayBuffer> {
  const view = new Float32Array(VIEW_SIDE * VIEW_SIDE * 3);
  const { acrossX, acrossY, downX, downY } = axesOf(framing);
  const step = framing.side / VIEW_SIDE;
  for (let row = 0, out = 0; row < VIEW_SIDE; row++) {
    const v = (row + 0.5 - VIEW_SIDE / 2) * step;
    for (let column = 0; column < VIEW_SIDE; column++, out += 3) {
      const u = (column + 0.5 - VIEW_SIDE / 2) * step;
      const x = framing.centerX + u * acrossX + v * downX - 0.5;
      const y = framing.centerY + u * acrossY + v * downY - 0.5;
      if (x < -0.5 || y < -0.5 || x > width - 0.5 || y > height - 0.5) continue;
      // `sample` inlined for three channels at once: phones run this loop without a JIT.
      const left = x | 0;
      const top = y | 0;
      const across = x > 0 && left < width - 1 ? x - left : 0;
      const down = y > 0 && top < height - 1 ? y - top : 0;
      const right = across > 0 ? 4 : 0;
      const below = down > 0 ? width * 4 : 0;
      for (let channel = 0, at = (top * width + left) * 4; channel < 3; channel++, at++) {
        const upper = data[at]! * (1 - across) + data[at + right]! * across;
        const lower = data[at + below]! * (1 - across) + data[at + below + right]! * across;
        view[out + channel] = (upper + (lower - upper) * down) / 127.5 - 1;
      }
    }
  }
  return view;
}

/** Lays a view's mask back over the photo. */
export function maskOverPhoto(mask: Plane, framing: Framing, { width, height }: Size): Plane {
  const values = new Float32Array(width * height);
  const { acrossX, acrossY, downX, downY } = axesOf(framing);
  const scale = MASK_SIDE / framing.side;
  for (let y = 0; y < height; y++) {
    const dy = (y + 0.5 - framing.centerY) * scale;
    for (let x = 0; x < width; x++) {
      const dx = (x + 0.5 - framing.centerX) * scale;
      const u = dx * acrossX + dy * acrossY + MASK_SIDE / 2;
      const v = dx * downX + dy * downY + MASK_SIDE / 2;
      const seen = u >= 0 && v >= 0 && u <= MASK_SIDE && v <= MASK_SIDE;
      values[y * width + x] = seen ? sample(mask, u, v) : UNSEEN;
    }
  }
  return { width, height, values };
}
