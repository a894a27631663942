import type { Rect, Size } from './size';

interface Box extends Rect {
  radius?: number;
  /** Degrees clockwise about its center. */
  turn?: number;
}

export interface PosterBand extends Box {
  type: 'band';
  color: string;
}

export interface PosterPhoto extends Box {
  type: 'photo';
  photoId: string;
  fit: 'cover' | 'contain';
}

/** One line, whose top edge is at `y`. Text that is too long is set smaller. */
export interface PosterText extends Omit<Rect, 'height'> {
  type: 'text';
  text: string;
  size: number;
  color: string;
  font?: 'plain' | 'serif';
  align?: 'left' | 'center' | 'right';
}

export type PosterLayer = PosterBand | PosterPhoto | PosterText;

/** What "Save as picture" draws, in pixels from its top left corner. */
export interface Poster extends Size {
  background: string;
  /** From back to front. */
  layers: readonly PosterLayer[];
}

export interface PaintedPoster {
  /** It has no metadata. */
  jpeg: Uint8Array;
  /** How many photos were left out because their files could not be read. */
  missingPhotos: number;
}

/** A line's height over its text's size. */
export const POSTER_LEADING = 1.25;
export const POSTER_QUALITY = 0.92;
