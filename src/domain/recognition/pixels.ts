import type { Rect, Size } from '../photo/size';

/** Four bytes for each pixel, row by row. */
export interface Pixels extends Size {
  data: Uint8Array<ArrayBuffer>;
  /** The bytes' order, such as "BGRA". The models sort them, so that no JavaScript loop has to. */
  order: string;
}

/** A part of a photo, in whole pixels, and the size to stretch it to. */
export interface Excerpt {
  from: Rect;
  to: Size;
}

/** The matrix that picks red, green and blue out of a pixel's four bytes. */
export function channelPicker({ order }: Pixels): number[] {
  return [...'RGB'].flatMap((channel) => [...order].map((byte) => Number(byte === channel)));
}
