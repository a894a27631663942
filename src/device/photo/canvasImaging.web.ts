import {
  checkPhotoFile,
  checkPhotoLength,
  isHugePhoto,
  undecodablePhoto,
} from '@/domain/photo/file';
import { jpegOrientation, withoutMetadata } from '@/domain/photo/jpeg';
import {
  JPEG_QUALITY,
  WEBP_QUALITY,
  type PhotoEdit,
  type PreparedPhoto,
} from '@/domain/photo/photo';
import { cropInPixels, fullSize, thumbSize, turnedSize, type Size } from '@/domain/photo/size';

function whiteCanvas({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  // `willReadFrequently` keeps the pixels off the GPU, from which the encoder would fetch them back.
  const context = new OffscreenCanvas(width, height).getContext('2d', {
    alpha: false,
    willReadFrequently: true,
  })!;
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  return context;
}

function resize(source: ImageBitmap | OffscreenCanvas, size: Size): OffscreenCanvas {
  const context = whiteCanvas(size);
  context.drawImage(source, 0, 0, size.width, size.height);
  return context.canvas;
}

async function encode(canvas: OffscreenCanvas): Promise<Uint8Array> {
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return withoutMetadata(new Uint8Array(await blob.arrayBuffer()));
}

async function finish(canvas: OffscreenCanvas, fingerprint: string): Promise<PreparedPhoto> {
  const [full, thumb] = await Promise.all([
    encode(canvas),
    encode(resize(canvas, thumbSize(canvas))),
  ]);
  return { full, thumb, fingerprint };
}

function toHex(digest: ArrayBuffer): string {
  return Array.from(new Uint8Array(digest), (byte) => byte.toString(16).padStart(2, '0')).join('');
}

async function decodeAnyFormat(file: File): Promise<OffscreenCanvas> {
  const bitmap = await createImageBitmap(file);
  const canvas = resize(bitmap, fullSize(bitmap));
  bitmap.close();
  return canvas;
}

/** How to stand each EXIF orientation upright: turn clockwise, then mirror. */
const UPRIGHT_TURNS = [0, 0, 2, 2, 1, 1, 3, 3];
const MIRRORED = [2, 4, 5, 7];

/** JPEG can be decoded in eighths of its size, which saves most of the time and memory. */
async function decodeLargeJpeg(bytes: Uint8Array, stored: Size): Promise<OffscreenCanvas> {
  const size = fullSize(stored);
  const scale = Math.ceil((8 * size.width) / stored.width) / 8;
  // Browsers differ on whether this decoder applies the orientation, so it is not shown one.
  const decoder = new ImageDecoder({
    data: withoutMetadata(bytes),
    type: 'image/jpeg',
    desiredWidth: Math.floor(stored.width * scale) + 1,
    desiredHeight: Math.floor(stored.height * scale) + 1,
  });
  try {
    const { image } = await decoder.decode();
    const orientation = jpegOrientation(bytes);
    const turns = UPRIGHT_TURNS[orientation - 1]!;
    const context = whiteCanvas(turnedSize(size, turns));
    context.translate(context.canvas.width / 2, context.canvas.height / 2);
    context.scale(MIRRORED.includes(orientation) ? -1 : 1, 1);
    context.rotate((turns * Math.PI) / 2);
    context.drawImage(image, -size.width / 2, -size.height / 2, size.width, size.height);
    image.close();
    return context.canvas;
  } finally {
    decoder.close();
  }
}

/** `awaitTurn` is called before a huge photo is decoded. */
export async function prepareOnCanvas(
  file: File,
  awaitTurn: () => Promise<void>,
): Promise<PreparedPhoto> {
  checkPhotoLength(file.name, file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const header = checkPhotoFile(file.name, bytes);
  if (isHugePhoto(header)) await awaitTurn();
  const isLargeJpeg = header.type === 'jpeg' && fullSize(header).width < header.width * (7 / 8);
  // Safari has no `ImageDecoder`.
  const decoding =
    isLargeJpeg && 'ImageDecoder' in self ? decodeLargeJpeg(bytes, header) : decodeAnyFormat(file);
  const [canvas, digest] = await Promise.all([
    decoding.catch((cause: unknown) => {
      throw undecodablePhoto(file.name, header.type, cause);
    }),
    crypto.subtle.digest('SHA-256', bytes),
  ]);
  return finish(canvas, toHex(digest));
}

export async function cutOutOnCanvas(png: Uint8Array): Promise<PreparedPhoto> {
  const bitmap = await createImageBitmap(new Blob([png as Uint8Array<ArrayBuffer>]));
  const encodeAt = async ({ width, height }: Size): Promise<Uint8Array> => {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true })!;
    context.imageSmoothingQuality = 'medium';
    context.drawImage(bitmap, 0, 0, width, height);
    // Safari writes PNG instead.
    const blob = await canvas.convertToBlob({ type: 'image/webp', quality: WEBP_QUALITY });
    return new Uint8Array(await blob.arrayBuffer());
  };
  try {
    const [full, thumb] = await Promise.all([encodeAt(bitmap), encodeAt(thumbSize(bitmap))]);
    return { full, thumb, fingerprint: '' };
  } finally {
    bitmap.close();
  }
}

export async function editOnCanvas(photo: PreparedPhoto, edit: PhotoEdit): Promise<PreparedPhoto> {
  const bitmap = await createImageBitmap(new Blob([photo.full as Uint8Array<ArrayBuffer>]));
  try {
    const turned = turnedSize(bitmap, edit.quarterTurns);
    const crop = cropInPixels(bitmap, edit);
    const context = whiteCanvas(crop);
    context.translate(turned.width / 2 - crop.x, turned.height / 2 - crop.y);
    context.rotate((edit.quarterTurns * Math.PI) / 2);
    context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
    return await finish(context.canvas, photo.fingerprint);
  } finally {
    bitmap.close();
  }
}
