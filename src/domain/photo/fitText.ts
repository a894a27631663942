/** A word with the space after it, or one character of a script that has no spaces. */
const UNBREAKABLE = /[\u3000-\u9fff\uff00-\uffef] *|[^ \u3000-\u9fff\uff00-\uffef]+ */g;
const SHRINK = 0.95;

function wrap(text: string, fits: (line: string) => boolean): string[] {
  const lines: string[] = [];
  for (const word of text.match(UNBREAKABLE) ?? []) {
    const last = lines.at(-1);
    if (last !== undefined && fits((last + word).trimEnd())) lines[lines.length - 1] = last + word;
    else lines.push(word);
  }
  return lines.map((line) => line.trimEnd());
}

/** Breaks text into lines at the largest size that fits. `widthOf` measures at a size of 1. */
export function fitText(
  text: string,
  room: { width: number; size: number; lines: number },
  widthOf: (line: string) => number,
): { size: number; lines: string[] } {
  for (let size = room.size; ; size *= SHRINK) {
    const fits = (line: string): boolean => widthOf(line) * size <= room.width;
    const lines = text.split('\n').flatMap((paragraph) => wrap(paragraph, fits));
    if (size < 1 || (lines.length <= room.lines && lines.every(fits))) return { size, lines };
  }
}
