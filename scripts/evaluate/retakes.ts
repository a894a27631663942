import sharp, { type Sharp } from 'sharp';

import { JPEG_QUALITY, THUMB_SHORT_EDGE } from '@/domain/photo/photo';

import type { LabelledPhoto } from './labelledPhotos';

export type Random = () => number;

/** The thumbnail that the app would store, which is what it analyzes. */
export function thumbnail(image: Sharp): Promise<Buffer> {
  return image
    .resize(THUMB_SHORT_EDGE, THUMB_SHORT_EDGE, { fit: 'outside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY * 100 })
    .toBuffer();
}

export function open(photo: LabelledPhoto): Sharp {
  return sharp(photo.file).autoOrient();
}

/** Null unless the photo has a mask with a clear outline. Only then can its garment be moved. */
export async function crispMask(photo: LabelledPhoto): Promise<string | null> {
  if (photo.maskFile === null) return null;
  const values = await sharp(photo.maskFile).extractChannel(0).raw().toBuffer();
  const solid = values.filter((value) => value > 215).length;
  const gray = values.filter((value) => value > 40).length - solid;
  return solid > 0.05 * values.length && gray < 0.1 * solid ? photo.maskFile : null;
}

/** The garment on a corner of another photo, tilted up to 15°, cropped up to 20% and re-lit. */
export async function retake(
  photo: LabelledPhoto,
  maskFile: string,
  elsewhere: LabelledPhoto,
  random: Random,
): Promise<Buffer> {
  const between = (low: number, high: number) => low + (high - low) * random();
  const { data, info } = await open(photo).raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  const alpha = await sharp(maskFile)
    .resize(width, height, { fit: 'fill' })
    .extractChannel(0)
    .png()
    .toBuffer();
  const garment = await sharp(data, { raw: info })
    .joinChannel(alpha)
    .png({ compressionLevel: 0 })
    .toBuffer();
  const tilted = await sharp(garment)
    .rotate(between(-15, 15), { background: '#0000' })
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });

  const kept = between(0.8, 1);
  const window = { width: Math.round(width * kept), height: Math.round(height * kept) };
  const cropped = await sharp(tilted.data)
    .extract({
      ...window,
      left: Math.floor((tilted.info.width - width) / 2 + (width - window.width) * random()),
      top: Math.floor((tilted.info.height - height) / 2 + (height - window.height) * random()),
    })
    .toBuffer();
  const corner = await open(elsewhere)
    .resize(400, 400, { fit: 'fill' })
    .extract({ left: 0, top: 330, width: 70, height: 70 })
    .toBuffer();
  const scene = await sharp(corner)
    .resize(window)
    .composite([{ input: cropped }])
    .jpeg({ quality: 95 })
    .toBuffer();

  const exposure = between(0.75, 1.25);
  const warmth = between(-0.08, 0.08);
  return thumbnail(
    sharp(scene).linear([exposure * (1 + warmth), exposure, exposure * (1 - warmth)], [0, 0, 0]),
  );
}
