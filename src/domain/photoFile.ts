import { imageDimensionsFromData, type ImageType } from 'image-dimensions';

import { UserError } from './errors';
import { readJpegHeader } from './jpeg';
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from './photo';
import type { Size } from './photoSize';

/** Refuses a file by its length alone, before any of it is read. */
export function checkPhotoLength(name: string, byteLength: number): void {
  if (byteLength > MAX_PHOTO_BYTES) {
    throw new UserError(
      `“${name}” is larger than ${MAX_PHOTO_BYTES / 2 ** 20} MB. Choose a smaller photo.`,
    );
  }
}

/** A file's format, and its size before any orientation is applied. */
export interface PhotoHeader extends Size {
  type: ImageType;
}

/** Refuses what should never reach a decoder. */
export function checkPhotoFile(name: string, bytes: Uint8Array): PhotoHeader {
  const header = imageDimensionsFromData(bytes);
  if (!header) {
    throw new UserError(
      `“${name}” is not a readable photo. Choose a JPEG, PNG, WebP, HEIC, AVIF or GIF file.`,
    );
  }
  if (header.width * header.height > MAX_PHOTO_PIXELS) {
    throw new UserError(
      `“${name}” has more than ${MAX_PHOTO_PIXELS / 1e6} megapixels. Choose a smaller photo.`,
    );
  }
  if (!isWholeImage(header.type, bytes)) {
    throw new UserError(`“${name}” is not a readable photo: part of the file is missing.`);
  }
  return header;
}

/** Explains why a file that passed the checks could not be decoded. */
export function undecodablePhoto(name: string, type: ImageType, cause: unknown): UserError {
  const message =
    type === 'heic' || type === 'avif'
      ? `“${name}” is in ${type.toUpperCase()} format, which can’t be opened here. Export it as a JPEG and choose that.`
      : `“${name}” is not a readable photo. The file may be damaged.`;
  return new UserError(message, { cause });
}

export function isWholeImage(type: ImageType, bytes: Uint8Array): boolean {
  return IS_WHOLE[type](bytes);
}

// Phone decoders fill the missing part of a cut-off file with gray and report success. Motion
// photos carry a video after the picture, so the end of the picture need not end the file.
const IS_WHOLE: Record<ImageType, (bytes: Uint8Array) => boolean> = {
  jpeg: (bytes) => lastIndexOf(bytes, JPEG_END) > readJpegHeader(bytes).scanStart,
  png: (bytes) => lastIndexOf(bytes, PNG_END) > 0,
  gif: (bytes) => lastIndexOf(bytes, GIF_END) > 0,
  webp: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
  avif: hasWholeMediaBox,
  heic: hasWholeMediaBox,
};

const JPEG_END = [0xff, 0xd9];
const PNG_END = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];
const GIF_END = [0x00, 0x3b];
const MEDIA_BOX = 0x6d646174;

function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function lastIndexOf(bytes: Uint8Array, pattern: number[]): number {
  let at = bytes.length;
  while (at > 0) {
    at = bytes.lastIndexOf(pattern[0]!, at - 1);
    if (at >= 0 && pattern.every((byte, index) => bytes[at + index] === byte)) return at;
  }
  return -1;
}

function hasWholeMediaBox(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  let at = 0;
  while (at + 16 <= bytes.length) {
    // A length of 0 means "to the end of the file"; 1, that a 64-bit length follows the type.
    const stated = view.getUint32(at);
    if (stated === 0) return true;
    const length =
      stated === 1 ? view.getUint32(at + 8) * 2 ** 32 + view.getUint32(at + 12) : stated;
    if (length < 8 || at + length > bytes.length) return false;
    if (view.getUint32(at + 4) === MEDIA_BOX) return true;
    at += length;
  }
  return at === bytes.length;
}
