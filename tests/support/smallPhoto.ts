import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import type { PreparedPhoto } from '@/domain/photo/photo';

/** A real JPEG of one color, for tests that show photos. */
export async function smallPhoto(background = '#3C66A6'): Promise<PreparedPhoto> {
  const jpeg = await sharp({ create: { width: 80, height: 100, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { full: jpeg, thumb: jpeg, fingerprint: background };
}

/** A real JPEG whose file is longer by this many bytes, which no compression can save. */
export async function paddedPhoto(padding: number): Promise<PreparedPhoto> {
  const photo = await smallPhoto();
  return { ...photo, full: Buffer.concat([photo.full, randomBytes(padding)]) };
}
