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

/** The segments before the picture data. EXIF holds a preview JPEG, so searching would mislead. */
export function readJpegHeader(bytes: Uint8Array): { segments: Segment[]; scanStart: number } {
  const segments: Segment[] = [];
  let at = 2;
  while (at + 4 <= bytes.length) {
    const marker = bytes[at + 1]!;
    if (bytes[at] !== 0xff || marker === 0xff) {
      at += 1;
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

/** Apple's encoders write an EXIF block of their own, even for a picture that had none. */
export function withoutMetadata(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const clean = new Uint8Array(jpeg);
  let length = clean.length;
  for (const { marker, start, end } of readJpegHeader(jpeg).segments.reverse()) {
    if (!METADATA_MARKERS.includes(marker)) continue;
    clean.copyWithin(start, end, length);
    length -= end - start;
  }
  return clean.slice(0, length);
}

/** EXIF's orientation, from 1 (upright) to 8. A damaged block counts as upright. */
export function jpegOrientation(jpeg: Uint8Array): number {
  for (const { marker, start, end } of readJpegHeader(jpeg).segments) {
    const view = new DataView(new Uint8Array(jpeg.subarray(start + 4, end)).buffer);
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
