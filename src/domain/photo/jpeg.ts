import { joinBytes, viewOf } from '../bytes';

interface Segment {
  marker: number;
  start: number;
  end: number;
}

const START_OF_SCAN = 0xda;
const EXIF = 0xe1;
const EXIF_SIGNATURE = 0x45786966;
const ORIENTATION_TAG = 0x0112;
/** EXIF and XMP, IPTC, and comments. The color profile stays. */
const METADATA_MARKERS = [EXIF, 0xed, 0xfe];
/** The markers from 0xc0 to 0xcf that do not start a frame. */
const NOT_FRAMES = [0xc4, 0xc8, 0xcc];
/** Metadata comes in segments of 64 KB, so even a 100 MB file needs only 1,600. */
const MAX_SEGMENTS = 10_000;
/** Decoders skip padding and stray bytes between segments, and some cameras write a few. */
const MAX_STRAY_BYTES = 2 ** 20;

/**
 * The segments before the picture data. EXIF holds a preview JPEG, so searching would mislead.
 * A header that no camera would write reads as empty, with no picture after it.
 */
export function readJpegHeader(bytes: Uint8Array): { segments: Segment[]; scanStart: number } {
  const segments: Segment[] = [];
  let strayBytes = 0;
  let at = 2;
  while (at + 4 <= bytes.length) {
    if (segments.length > MAX_SEGMENTS || strayBytes > MAX_STRAY_BYTES) {
      return { segments: [], scanStart: bytes.length };
    }
    const marker = bytes[at + 1]!;
    if (bytes[at] !== 0xff || marker === 0xff || !hasLength(marker)) {
      at += 1;
      strayBytes += 1;
    } else if (marker === START_OF_SCAN) {
      return { segments, scanStart: at };
    } else {
      const end = at + 2 + bytes[at + 2]! * 256 + bytes[at + 3]!;
      segments.push({ marker, start: at, end });
      at = end;
    }
  }
  return { segments, scanStart: bytes.length };
}

function hasLength(marker: number): boolean {
  return marker > 0x01 && (marker < 0xd0 || marker > 0xd8);
}

function without(jpeg: Uint8Array, dropped: Segment[]): Uint8Array<ArrayBuffer> {
  const kept = [...dropped, undefined].map((next, index) =>
    jpeg.subarray(dropped[index - 1]?.end ?? 0, next?.start),
  );
  return joinBytes(kept);
}

/** Apple's encoders write an EXIF block of their own, even for a picture that had none. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const { segments } = readJpegHeader(jpeg);
  return without(
    jpeg,
    segments.filter(({ marker }) => METADATA_MARKERS.includes(marker)),
  );
}

/** The start of the file and the segment that states the picture's size, if there is one. */
export function jpegFrameHeader(jpeg: Uint8Array): Uint8Array {
  const frame = readJpegHeader(jpeg).segments.find(
    ({ marker }) => marker >> 4 === 0xc && !NOT_FRAMES.includes(marker),
  );
  return joinBytes(frame ? [jpeg.subarray(0, 2), jpeg.subarray(frame.start, frame.end)] : []);
}

/** EXIF's orientation, from 1 (upright) to 8. A damaged block counts as upright. */
export function jpegOrientation(jpeg: Uint8Array): number {
  for (const { marker, start, end } of readJpegHeader(jpeg).segments) {
    const view = viewOf(jpeg.subarray(start + 4, end));
    if (marker !== EXIF || view.byteLength < 14 || view.getUint32(0) !== EXIF_SIGNATURE) continue;
    const isLittleEndian = view.getUint8(6) === 0x49;
    const directory = 6 + view.getUint32(10, isLittleEndian);
    if (directory + 2 > view.byteLength) return 1;
    const entriesEnd = directory + 2 + 12 * view.getUint16(directory, isLittleEndian);
    for (let at = directory + 2; at + 12 <= Math.min(entriesEnd, view.byteLength); at += 12) {
      if (view.getUint16(at, isLittleEndian) !== ORIENTATION_TAG) continue;
      const orientation = view.getUint16(at + 8, isLittleEndian);
      return orientation >= 1 && orientation <= 8 ? orientation : 1;
    }
  }
  return 1;
}
