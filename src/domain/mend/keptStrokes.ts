// A mended cut-out carries its strokes after the end of its picture, where decoders do not read.
// So they travel in a backup, and go when the photo does.
import { type } from 'arktype';

import { joinBytes, viewOf } from '../bytes';
import type { Stroke } from './strokes';

/** The file ends with the strokes as JSON, the length of that in four bytes, and this. */
const MARK = 'wardrobe-mend-1';
const FOOTER_LENGTH = 4 + MARK.length;

export function withStrokes(picture: Uint8Array, strokes: readonly Stroke[]): Uint8Array {
  const text = new TextEncoder().encode(JSON.stringify(strokes));
  const footer = joinBytes([new Uint8Array(4), new TextEncoder().encode(MARK)]);
  viewOf(footer).setUint32(0, text.length);
  return joinBytes([picture, text, footer]);
}

/** None for a cut-out that was never mended, or whose strokes are damaged. */
export function strokesIn(file: Uint8Array): Stroke[] {
  const end = file.length - FOOTER_LENGTH;
  if (end < 0 || String.fromCharCode(...file.subarray(-MARK.length)) !== MARK) return [];
  const text = new TextDecoder().decode(file.subarray(end - viewOf(file).getUint32(end), end));
  const stroke = type({
    tool: "'erase' | 'restore'",
    radius: '0 < number <= 1',
    spots: type(['number', 'number']).array(),
  });
  const strokes = type('string.json.parse').to(stroke.array())(text);
  return strokes instanceof type.errors ? [] : strokes;
}
