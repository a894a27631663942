import { crc32 } from 'node:zlib';

import sharp, { type Sharp } from 'sharp';

const QUARTERS = {
  red: [220, 30, 30],
  green: [30, 160, 60],
  blue: [30, 60, 220],
  yellow: [240, 210, 40],
};
const SHADES = { ...QUARTERS, white: [255, 255, 255], black: [0, 0, 0] };

/** The corners of `quartered`, as `corners` lists them. */
export const UPRIGHT = Object.keys(QUARTERS);

/** A picture whose quarters differ, so that any turn or mirroring shows. */
export function quartered(width = 240, height = 320): Sharp {
  const pixels = Buffer.from(Object.values(QUARTERS).flat());
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } }).resize(width, height, {
    fit: 'fill',
    kernel: 'nearest',
  });
}

/** `quartered` as a camera stores it: lying some way, with an EXIF tag that says how. */
export async function orientedJpeg(orientation: number, width = 240, height = 320) {
  const upright = sharp(await quartered(width, height).png().toBuffer());
  const mirrored = await upright.flop([2, 4, 5, 7].includes(orientation)).toBuffer();
  const degrees = [0, 0, 180, 180, 270, 270, 90, 90][orientation - 1];
  return sharp(mirrored).rotate(degrees).withMetadata({ orientation }).jpeg().toBuffer();
}

export function locatedJpeg(): Promise<Buffer> {
  const IFD3 = { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' };
  return quartered()
    .withExif({ IFD0: { Make: 'Phone' }, IFD3 })
    .jpeg()
    .toBuffer();
}

/** A black shape on transparency, whose hidden pixels are black too. */
export function cutOutPng(): Promise<Buffer> {
  const shape = '<rect x="80" y="80" width="80" height="160" />';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="240" height="320">${shape}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** A small file whose header claims the given size. */
export async function pngClaiming(width: number, height: number): Promise<Buffer> {
  const png = await quartered().png().toBuffer();
  png.writeUInt32BE(width, 16);
  png.writeUInt32BE(height, 20);
  png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
  return png;
}

/** A HEIC file's container around a picture that no decoder will take. */
export async function heicShell(): Promise<Buffer> {
  const avif = (await quartered().avif({ effort: 0 }).toBuffer()).toString('latin1');
  return Buffer.from(avif.replaceAll('avif', 'heic').replace('av01', 'hvc1'), 'latin1');
}

export function firstHalf(file: Buffer): Buffer {
  return file.subarray(0, Math.floor(file.length / 2));
}

/** A JPEG with a video after it, as phones write motion photos. */
export async function motionPhoto(): Promise<Buffer> {
  const video = Buffer.concat([Buffer.from('\0\0\0\x18ftypmp42'), Buffer.alloc(50_000, 0xff)]);
  return Buffer.concat([await quartered().jpeg().toBuffer(), video]);
}

/** What a JPEG's pixels show, whatever its tags say. Corners go left to right, top first. */
export async function describeJpeg(jpeg: Uint8Array) {
  const { format, width, height, exif, xmp } = await sharp(jpeg).metadata();
  const pixels = await sharp(jpeg).resize(9, 9, { fit: 'fill' }).raw().toBuffer();
  const shadeAt = (cell: number) =>
    Object.entries(SHADES).find(([, shade]) =>
      shade.every((value, channel) => Math.abs(value - pixels[cell * 3 + channel]!) < 40),
    )?.[0];
  return {
    format,
    size: [width, height],
    corners: [0, 8, 72, 80].map(shadeAt),
    center: shadeAt(40),
    hasMetadata: exif !== undefined || xmp !== undefined,
  };
}
