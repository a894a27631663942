import sharp, { type Sharp } from 'sharp';

/** Decoded pixels, in the order red, green, blue, alpha. */
export interface Bitmap {
  data: Buffer;
  width: number;
  height: number;
}

export async function bitmapOf(image: Sharp): Promise<Bitmap> {
  const { data, info } = await image.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export const drawing = ({ data, width, height }: Bitmap) =>
  sharp(data, { raw: { width, height, channels: 4 } });
