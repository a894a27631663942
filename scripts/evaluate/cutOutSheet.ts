import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import type { Recognizer } from '@/data/ports/recognizer';

import type { Seen } from './measures';

const TILE = { width: 136, height: 170 };
const COLUMNS = 10;
const PHOTOS = 150;

/** Draws the first photos' cut-outs at tile size, to be judged by eye. A refused one leaves a gap. */
export async function writeCutOutSheet(
  recognizer: Recognizer,
  seen: Seen[],
  file: string,
): Promise<void> {
  const photos = seen.slice(0, PHOTOS);
  const tiles = [];
  for (const [index, { file: photo, outline }] of photos.entries()) {
    if (!outline) continue;
    const cutOut = await recognizer.liftOut(await readFile(photo), outline);
    tiles.push({
      input: await sharp(cutOut).resize(TILE).toBuffer(),
      left: (index % COLUMNS) * TILE.width,
      top: Math.floor(index / COLUMNS) * TILE.height,
    });
  }
  const rows = Math.ceil(photos.length / COLUMNS);
  const size = { width: TILE.width * COLUMNS, height: TILE.height * rows };
  await sharp({ create: { ...size, channels: 3, background: '#eae7e2' } })
    .composite(tiles)
    .toFile(file);
}
