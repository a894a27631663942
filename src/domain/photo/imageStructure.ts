// How image files are laid out. Every loop here has a bound, since a file of 100 MB can hold
// tens of millions of empty parts, and a phone reads it on the thread that draws.
import type { ImageType } from 'image-dimensions';

import { joinBytes, viewOf } from '../bytes';
import { jpegFrameHeader, readJpegHeader } from './jpeg';

/** A GIF has the smallest parts: one of 100 MB has about 410,000. */
const MAX_PARTS = 500_000;
/** A HEIC or AVIF file has a handful of boxes at its top level. */
const MAX_BOXES = 1000;
const MAX_HEADER_BYTES = 2 ** 17;

const codeOf = (letters: string): number =>
  [...letters].reduce((code, letter) => code * 256 + letter.charCodeAt(0), 0);
const [FILE_TYPE, META, MEDIA, PNG_END] = ['ftyp', 'meta', 'mdat', 'IEND'].map(codeOf);

interface Box {
  type: number;
  start: number;
  end: number;
}

/** The last one ends past the file if that was cut short. */
function topLevelBoxes(bytes: Uint8Array): Box[] {
  const view = viewOf(bytes);
  const boxes: Box[] = [];
  let start = 0;
  while (start + 16 <= bytes.length && boxes.length < MAX_BOXES) {
    // A length of 0 means "to the end of the file"; 1, that a 64-bit length follows the type.
    const stated = view.getUint32(start) || bytes.length - start;
    const length =
      stated === 1 ? view.getUint32(start + 8) * 2 ** 32 + view.getUint32(start + 12) : stated;
    if (length < 8) break;
    boxes.push({ type: view.getUint32(start + 4), start, end: start + length });
    start += length;
  }
  return boxes;
}

/** A short file with the same format and picture size, for a reader that has no bounds itself. */
export function sizeHeader(bytes: Uint8Array): Uint8Array {
  if (bytes[0] === 0xff && bytes[1] === 0xd8) return jpegFrameHeader(bytes);
  const boxes = topLevelBoxes(bytes);
  // Some phones write the description after the picture.
  const meta = boxes[0]?.type === FILE_TYPE && boxes.find(({ type }) => type === META);
  const head = (start: number, end: number) =>
    bytes.subarray(start, Math.min(end, start + MAX_HEADER_BYTES));
  if (!meta) return head(0, bytes.length);
  const description = new Uint8Array(head(meta.start, meta.end));
  // It may hold the picture itself, so what is kept of it now runs "to the end of the file".
  if (description.length === MAX_HEADER_BYTES) viewOf(description).setUint32(0, 0);
  return joinBytes([head(0, boxes[0]!.end), description]);
}

/** False for a file that is cut short, or in more parts than any real picture. */
export function isWholeImage(type: ImageType, bytes: Uint8Array): boolean {
  return IS_WHOLE[type](bytes);
}

// Phone decoders fill the missing part of a cut-off file with gray and report success. Motion
// photos carry a video after the picture, so the end of the picture need not end the file.
const IS_WHOLE: Record<ImageType, (bytes: Uint8Array) => boolean> = {
  jpeg: hasJpegEnd,
  png: hasPngEnd,
  gif: hasGifEnd,
  webp: hasWholeRiffChunks,
  avif: hasWholeMediaBox,
  heic: hasWholeMediaBox,
};

function hasJpegEnd(bytes: Uint8Array): boolean {
  const scan = bytes.subarray(readJpegHeader(bytes).scanStart);
  let at = scan.length;
  for (let tries = 0; tries < MAX_PARTS && at > 0; tries += 1) {
    at = scan.lastIndexOf(0xd9, at - 1);
    if (scan[at - 1] === 0xff) return true;
  }
  return false;
}

function hasPngEnd(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  let at = 8;
  for (let parts = 0; parts < MAX_PARTS && at + 12 <= bytes.length; parts += 1) {
    if (view.getUint32(at + 4) === PNG_END) return true;
    at += 12 + view.getUint32(at);
  }
  return false;
}

const GIF_EXTENSION = 0x21;
const GIF_FRAME = 0x2c;
/** A decoder keeps a record of each frame, which costs far more than a run of bytes. */
const PARTS_PER_GIF_FRAME = 20;

function hasGifEnd(bytes: Uint8Array): boolean {
  const paletteLength = (flags = 0): number => (flags & 0x80 ? 6 << (flags & 7) : 0);
  let at = 13 + paletteLength(bytes[10]);
  let parts = 0;
  while (at < bytes.length && parts < MAX_PARTS) {
    if (bytes[at] === GIF_FRAME) {
      at += 11 + paletteLength(bytes[at + 9]);
      parts += PARTS_PER_GIF_FRAME;
    } else if (bytes[at] === GIF_EXTENSION) at += 2;
    // Decoders take any other byte as the end.
    else return true;
    for (let length = 1; length > 0 && parts < MAX_PARTS; parts += 1) {
      length = bytes[at] ?? 0;
      at += 1 + length;
    }
  }
  return false;
}

function hasWholeRiffChunks(bytes: Uint8Array): boolean {
  const view = viewOf(bytes);
  const end = view.getUint32(4, true) + 8;
  if (end > bytes.length) return false;
  let at = 12;
  for (let parts = 0; parts < MAX_PARTS; parts += 1) {
    if (at + 8 > end) return true;
    const length = view.getUint32(at + 4, true);
    at += 8 + length + (length % 2);
  }
  return false;
}

function hasWholeMediaBox(bytes: Uint8Array): boolean {
  const boxes = topLevelBoxes(bytes);
  if (boxes.length === MAX_BOXES) return false;
  const media = boxes.find(({ type }) => type === MEDIA);
  return media ? media.end <= bytes.length : boxes.at(-1)?.end === bytes.length;
}
