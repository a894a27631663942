import type { Size } from '../photo/size';

/** An opaque image: red, green, blue and one unused byte for each pixel, row by row. */
export interface Pixels extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** One number for each pixel, row by row. */
export interface Plane extends Size {
  values: Float32Array;
}

export function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

/** Averages boxes of pixels as training did, so no platform's own resizing sways the result. */
export function shrink(source: Pixels, longEdge: number): Pixels {
  const { width, height } = fitWithin(source, longEdge);
  if (width === source.width && height === source.height) return source;
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  const from = source.data;
  for (let y = 0, out = 0; y < height; y++) {
    const top = Math.round((y * source.height) / height);
    const bottom = Math.round(((y + 1) * source.height) / height);
    for (let x = 0; x < width; x++, out += 4) {
      const left = Math.round((x * source.width) / width);
      const right = Math.round(((x + 1) * source.width) / width);
      let red = 0;
      let green = 0;
      let blue = 0;
      for (let row = top; row < bottom; row++) {
        const end = (row * source.width + right) * 4;
        for (let at = (row * source.width + left) * 4; at < end; at += 4) {
          red += from[at]!;
          green += from[at + 1]!;
          blue += from[at + 2]!;
        }
      }
      const count = (bottom - top) * (right - left);
      data[out] = red / count;
      data[out + 1] = green / count;
      data[out + 2] = blue / count;
    }
  }
  return { width, height, data };
}

/** The value between pixels, where (0.5, 0.5) is the first pixel's center. Edges extend outward. */
export function sample({ width, height, values }: Plane, x: number, y: number): number {
  const column = Math.min(Math.max(x - 0.5, 0), width - 1);
  const row = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = column | 0;
  const top = row | 0;
  const across = column - left;
  const down = row - top;
  const at = top * width + left;
  const right = across > 0 ? 1 : 0;
  const below = down > 0 ? at + width : at;
  const upper = values[at]! + (values[at + right]! - values[at]!) * across;
  const lower = values[below]! + (values[below + right]! - values[below]!) * across;
  return upper + (lower - upper) * down;
}

/** Red, green and blue, each from 0 to 1. */
export function channelsOf({ width, height, data }: Pixels): [Plane, Plane, Plane] {
  const channel = (offset: number): Plane => {
    const values = new Float32Array(width * height);
    for (let at = 0; at < values.length; at++) values[at] = data[at * 4 + offset]! / 255;
    return { width, height, values };
  };
  return [channel(0), channel(1), channel(2)];
}

/** The mean of the square around each pixel. Edges extend outward. */
export function blur(plane: Plane, radius: number): Plane {
  return blurRowsIntoColumns(blurRowsIntoColumns(plane, radius), radius);
}

function blurRowsIntoColumns({ width, height, values }: Plane, radius: number): Plane {
  const blurred = new Float32Array(values.length);
  for (let y = 0; y < height; y++) {
    const at = (x: number) => values[y * width + Math.min(Math.max(x, 0), width - 1)]!;
    let sum = 0;
    for (let x = -radius; x <= radius; x++) sum += at(x);
    for (let x = 0; x < width; x++) {
      blurred[x * height + y] = sum / (2 * radius + 1);
      sum += at(x + radius + 1) - at(x - radius);
    }
  }
  return { width: height, height: width, values: blurred };
}
