export type PhotoVariant = 'full' | 'thumb';

/** A photo ready to store: two upright JPEGs with no metadata, or a cut-out's two WebPs. */
export interface PreparedPhoto extends Record<PhotoVariant, Uint8Array> {
  /** The same for every import of one source file, to flag repeats. */
  fingerprint: string;
}

export const PHOTO_LONG_EDGE = 1600;
export const THUMB_SHORT_EDGE = 300;
export const JPEG_QUALITY = 0.8;
export const WEBP_QUALITY = 0.8;
export const MAX_PHOTO_BYTES = 100 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 200_000_000;

/** Turn clockwise first, then crop. The crop is in fractions of the turned photo. */
export interface PhotoEdit {
  quarterTurns: 0 | 1 | 2 | 3;
  crop: { x: number; y: number; width: number; height: number };
}
