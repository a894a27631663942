import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { SAMPLE_GARMENTS } from '@/data/samples/garments';
import { COLOR_SWATCHES } from '@/domain/item/choices';
import {
  JPEG_QUALITY,
  PHOTO_LONG_EDGE,
  THUMB_SHORT_EDGE,
  type PreparedPhoto,
} from '@/domain/photo/photo';

import { photograph } from '../art/lookbook';
import { mix } from '../art/pen';
import type { Piece } from './pieces';

/** Small, so that a backup of 50,000 stays near a gigabyte. Thumbnails have their real size. */
const DRAWN_WIDTH = 360;

async function prepare(image: Sharp, fingerprint: string): Promise<PreparedPhoto> {
  const jpeg = { quality: JPEG_QUALITY * 100 };
  const full = await image
    .rotate()
    .flatten({ background: '#FFFFFF' })
    .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg(jpeg)
    .toBuffer();
  const thumb = await sharp(full)
    .resize(THUMB_SHORT_EDGE, THUMB_SHORT_EDGE, { fit: 'outside', withoutEnlargement: true })
    .jpeg(jpeg)
    .toBuffer();
  return { full, thumb, fingerprint };
}

function draw({ design: { key }, color }: Piece): Sharp {
  const dye = mix(COLOR_SWATCHES[color], '#B8B0A4', 0.12);
  return photograph(key, DRAWN_WIDTH, color === SAMPLE_GARMENTS[key].color ? undefined : dye);
}

async function listPhotos(folder: string): Promise<string[]> {
  const names = (await readdir(folder)).filter((name) => /\.(jpe?g|png|webp)$/i.test(name));
  if (names.length === 0) throw new Error(`${folder} has no JPEG, PNG or WebP files.`);
  return names.sort().map((name) => path.join(folder, name));
}

/** One photo for each piece: its drawing, or the folder's files in turn. Repeats share bytes. */
export async function photosFor(pieces: Piece[], folder?: string): Promise<PreparedPhoto[]> {
  const files = folder === undefined ? [] : await listPhotos(folder);
  const prepared = new Map<string, Promise<PreparedPhoto>>();
  return Promise.all(
    pieces.map((piece, index) => {
      const file = files[index % files.length];
      const name = file ? path.basename(file) : `${piece.color} ${piece.design.key}`;
      const photo = prepared.get(name) ?? prepare(file ? sharp(file) : draw(piece), name);
      prepared.set(name, photo);
      return photo;
    }),
  );
}
