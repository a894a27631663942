import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';
import type { ImageType } from 'image-dimensions';
import pLimit from 'p-limit';
import { Images, type Image } from 'react-native-nitro-image';

import type { EditPhoto, PrepareCutOut } from '@/data/ports/photoPicker';
import { UserError } from '@/domain/errors';
import {
  checkPhotoFile,
  checkPhotoLength,
  isHugePhoto,
  undecodablePhoto,
} from '@/domain/photo/file';
import { isWholeImage } from '@/domain/photo/imageStructure';
import { withoutMetadata } from '@/domain/photo/jpeg';
import {
  JPEG_QUALITY,
  PHOTO_LONG_EDGE,
  THUMB_SHORT_EDGE,
  WEBP_QUALITY,
  type PreparedPhoto,
} from '@/domain/photo/photo';
import { cropInPixels, thumbSize } from '@/domain/photo/size';

import { decoderCopyFolder } from './pickerCopies.native';

/** Awaits a bitmap and frees it when the job ends, which the garbage collector does too late. */
type Own = (image: Promise<Image>) => Promise<Image>;

const fewAtOnce = pLimit(2);
/** For the steps that can each take hundreds of megabytes. */
const oneAtOnce = pLimit(1);

function withBitmaps(job: (own: Own) => Promise<PreparedPhoto>): Promise<PreparedPhoto> {
  return fewAtOnce(async () => {
    const owned: Image[] = [];
    try {
      return await job(async (pending) => {
        const image = await pending;
        owned.push(image);
        return image;
      });
    } finally {
      for (const image of owned) image.dispose();
    }
  });
}

/**
 * Writes an upright copy of the stored size. nitro-image cannot: it decodes every pixel, and on
 * Android ignores the orientation. The manipulator, in turn, cannot paint a background.
 */
async function saveDownsampled(
  source: File,
  options: SaveOptions,
  maxWidth = PHOTO_LONG_EDGE,
): Promise<File> {
  const context = ImageManipulator.manipulate(source.uri, {
    maxWidth,
    maxHeight: PHOTO_LONG_EDGE,
  });
  try {
    const image = await context.renderAsync();
    try {
      return new File((await image.saveAsync(options)).uri);
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}

async function readDownsampled(source: File, name: string, type: ImageType): Promise<Uint8Array> {
  // Any other format may be transparent.
  const copyType = type === 'jpeg' ? 'jpeg' : 'png';
  const format = type === 'jpeg' ? SaveFormat.JPEG : SaveFormat.PNG;
  const copy = await saveDownsampled(source, { format, compress: 1 }).catch((cause: unknown) => {
    throw undecodablePhoto(name, type, cause);
  });
  const bytes = await copy.bytes().finally(() => copy.delete());
  // On a full disk Android cuts the copy short without an error.
  if (isWholeImage(copyType, bytes)) return bytes;
  throw new UserError({ code: 'photo-needs-space', name });
}

function decode(bytes: Uint8Array): Promise<Image> {
  // Both platforms read the size and format from the bytes, and ignore the fields here.
  const { buffer } = bytes.slice();
  return Images.loadFromEncodedImageDataAsync({ buffer, width: 0, height: 0, imageFormat: 'jpg' });
}

/** Stretches one white pixel, since the library's own fill color needs Android 8. */
async function onWhite(image: Image, own: Own): Promise<Image> {
  const { buffer } = Uint8Array.of(255, 255, 255, 255);
  const pixel = await own(
    Images.loadFromRawPixelDataAsync({ buffer, width: 1, height: 1, pixelFormat: 'RGBA' }),
  );
  const white = await own(pixel.resizeAsync(image.width, image.height));
  return own(white.renderIntoAsync(image, 0, 0, image.width, image.height));
}

async function encode(image: Image): Promise<Uint8Array> {
  const { buffer } = await image.toEncodedImageDataAsync('jpg', JPEG_QUALITY * 100);
  return withoutMetadata(new Uint8Array(buffer));
}

async function finish(image: Image, fingerprint: string, own: Own): Promise<PreparedPhoto> {
  const size = thumbSize(image);
  // Android samples four pixels, so shrinking by more than half at once makes stripes shimmer.
  let small = image;
  while (small.width > 2 * size.width) {
    small = await own(small.resizeAsync(Math.ceil(small.width / 2), Math.ceil(small.height / 2)));
  }
  small = await own(small.resizeAsync(size.width, size.height));
  return { full: await encode(image), thumb: await encode(small), fingerprint };
}

/** Throws a `UserError` naming the file if it is no readable photo. */
export function preparePhoto(file: File, name: string): Promise<PreparedPhoto> {
  return withBitmaps(async (own) => {
    checkPhotoLength(name, file.size);
    const header = await oneAtOnce(async () => checkPhotoFile(name, await file.bytes()));
    const read = () => readDownsampled(file, name, header.type);
    const image = await own(decode(await (isHugePhoto(header) ? oneAtOnce(read) : read())));
    return finish(await onWhite(image, own), await file.digest('SHA-256'), own);
  });
}

/** Only the manipulator writes WebP, and it reads from a file. */
export const prepareCutOut: PrepareCutOut = (png) =>
  fewAtOnce(async () => {
    const folder = decoderCopyFolder();
    folder.create({ idempotent: true });
    const source = new File(folder, `${randomUUID()}.png`);
    const encodeAt = async (width: number): Promise<Uint8Array> => {
      const options = { format: SaveFormat.WEBP, compress: WEBP_QUALITY };
      const copy = await saveDownsampled(source, options, width);
      const bytes = await copy.bytes().finally(() => copy.delete());
      if (bytes.length > 8 && isWholeImage('webp', bytes)) return bytes;
      throw new UserError({ code: 'imaging-failed' });
    };
    try {
      await source.write(png);
      const full = await encodeAt(PHOTO_LONG_EDGE);
      return { full, thumb: await encodeAt(THUMB_SHORT_EDGE), fingerprint: '' };
    } finally {
      if (source.exists) source.delete();
    }
  });

export const editPhoto: EditPhoto = (photo, edit) =>
  withBitmaps(async (own) => {
    const image = await own(decode(photo.full));
    const { x, y, width, height } = cropInPixels(image, edit);
    const turned = await own(image.rotateAsync(edit.quarterTurns * 90));
    const cropped = await own(turned.cropAsync(x, y, x + width, y + height));
    return finish(cropped, photo.fingerprint, own);
  });
