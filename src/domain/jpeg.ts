interface Segment {
  marker: number;
  start: number;
  end: number;
}

const START_OF_SCAN = 0xda;
/** EXIF and XMP, IPTC, and comments. The color profile stays. */
const METADATA_MARKERS = [0xe1, 0xed, 0xfe];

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
export function withoutMetadata(jpeg: Uint8Array): Uint8Array {
  const clean = jpeg.slice();
  let length = clean.length;
  for (const { marker, start, end } of readJpegHeader(jpeg).segments.reverse()) {
    if (!METADATA_MARKERS.includes(marker)) continue;
    clean.copyWithin(start, end, length);
    length -= end - start;
  }
  return clean.slice(0, length);
}
