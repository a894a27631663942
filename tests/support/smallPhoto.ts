import sharp from 'sharp';

import type { PreparedPhoto } from '@/domain/photo/photo';

/** A real JPEG of one color, for tests that show photos. */
export async function smallPhoto(background = '#3C66A6'): Promise<PreparedPhoto> {
  const jpeg = await sharp({ create: { width: 80, height: 100, channels: 3, background } })
    .jpeg()
    .toBuffer();
  return { full: jpeg, thumb: jpeg, fingerprint: background };
}
