import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import { UserError } from '../errors';
import { isWholeImage, sizeHeader } from './imageStructure';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from './photo';
import type { Size } from './size';

/** Refuses a file by its length alone, before any of it is read. */
export function checkPhotoLength(name: string, byteLength: number): void {
  if (byteLength > MAX_PHOTO_BYTES) {
    throw new UserError({ code: 'photo-too-large', name, megabytes: MAX_PHOTO_BYTES / 2 ** 20 });
  }
}

/** A file's format, and its size before any orientation is applied. */
export interface PhotoHeader extends Size {
  type: ImageType;
}

/** Decoding takes up to four bytes a pixel, so photos past a 50 MP camera's take turns. */
export function isHugePhoto({ width, height }: Size): boolean {
  return width * height > 52_000_000;
}

/** Refuses what should never reach a decoder. */
export function checkPhotoFile(name: string, bytes: Uint8Array): PhotoHeader {
  const header = imageDimensionsFromData(sizeHeader(bytes));
  if (!header) {
    throw new UserError({ code: 'not-a-photo', name });
  }
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new UserError({
      code: 'photo-too-many-pixels',
      name,
      megapixels: MAX_PHOTO_PIXELS / 1e6,
    });
  }
  if (!isWholeImage(header.type, bytes)) {
    throw new UserError({ code: 'photo-incomplete', name });
  }
  return header;
}

/** Explains why a file that passed the checks could not be decoded. */
export function undecodablePhoto(name: string, type: ImageType, cause: unknown): UserError {
  return new UserError(
    type === 'heic' || type === 'avif'
      ? { code: 'photo-format-unsupported', name, format: type.toUpperCase() }
      : { code: 'photo-undecodable', name },
    { cause },
  );
}
