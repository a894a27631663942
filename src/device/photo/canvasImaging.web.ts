import { withoutMetadata } from '@/domain/jpeg';
import { JPEG_QUALITY, type PhotoEdit, type PreparedPhoto } from '@/domain/photo';
import { checkPhotoFile, checkPhotoLength, undecodablePhoto } from '@/domain/photoFile';
import { cropInPixels, fullSize, thumbSize, turnedSize, type Size } from '@/domain/photoSize';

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

export async function prepareOnCanvas(file: File): Promise<PreparedPhoto> {
  checkPhotoLength(file.name, file.size);
  const bytes = new Uint8Array(await file.arrayBuffer());
  const type = checkPhotoFile(file.name, bytes);
  const [bitmap, digest] = await Promise.all([
    createImageBitmap(file).catch((cause: unknown) => {
      throw undecodablePhoto(file.name, type, cause);
    }),
    crypto.subtle.digest('SHA-256', bytes),
  ]);
  try {
    return await finish(resize(bitmap, fullSize(bitmap)), toHex(digest));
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
