import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { Recognizer } from '@/data/ports/recognizer';

import type { Seen } from './measures';

const TILE = { width: 118, height: 148 };
const COLUMNS = 10;
const PHOTOS = 100;

/** Draws the cut-outs of the first 100 photos at tile size, to be judged by eye. A refused one is black. */
export async function writeCutOutSheet(
  recognizer: Recognizer,
  seen: Seen[],
  file: string,
): Promise<void> {
  const tiles = [];
  for (const [index, photo] of seen.slice(0, PHOTOS).entries()) {
    const cutOut = await recognizer.cutOut({
      thumb: photo.thumb,
      full: await readFile(photo.file),
    });
    if (cutOut === null) continue;
    tiles.push({
      input: await sharp(cutOut)
        .resize(TILE.width - 2, TILE.height - 2)
        .png()
        .toBuffer(),
      left: (index % COLUMNS) * TILE.width,
      top: Math.floor(index / COLUMNS) * TILE.height,
    });
  }
  const size = { width: TILE.width * COLUMNS, height: (TILE.height * PHOTOS) / COLUMNS };
  await sharp({ create: { ...size, channels: 3, background: 'black' } })
    .composite(tiles)
    .toFile(file);
}
