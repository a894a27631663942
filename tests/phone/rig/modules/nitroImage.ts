import sharp, { type Sharp } from 'sharp';

import type { AppProcess } from '../appProcess';
import { hybridObject } from '../nitro';
import { bitmapOf, drawing, type Bitmap } from './bitmap';

const LIBRARY = 'react-native-nitro-image';

const arrayBufferOf = (bytes: Uint8Array) => new Uint8Array(bytes).buffer;

export function ImageFactory(app: AppProcess) {
  const bitmaps = new WeakMap<Image, Bitmap>();

  function pixelsOf(image: Image): Bitmap {
    const bitmap = bitmaps.get(image);
    if (!bitmap) throw new Error('The image was used after it was disposed.');
    return bitmap;
  }

  async function imageOf(source: Sharp): Promise<Image> {
    const image = new Image();
    bitmaps.set(image, await bitmapOf(source));
    app.phone.liveBitmaps++;
    return image;
  }

  const draw = (image: Image) => drawing(pixelsOf(image));

  class Image {
    get width() {
      return pixelsOf(this).width;
    }

    get height() {
      return pixelsOf(this).height;
    }

    async resizeAsync(width: number, height: number) {
      return imageOf(draw(this).resize(width, height, { fit: 'fill' }));
    }

    async rotateAsync(degrees: number) {
      return imageOf(draw(this).rotate(degrees));
    }

    async cropAsync(left: number, top: number, right: number, bottom: number) {
      return imageOf(draw(this).extract({ left, top, width: right - left, height: bottom - top }));
    }

    async renderIntoAsync(other: Image, left: number, top: number, width: number, height: number) {
      const input = await draw(other).resize(width, height, { fit: 'fill' }).raw().toBuffer();
      const raw = { width, height, channels: 4 } as const;
      return imageOf(draw(this).composite([{ input, raw, left, top }]));
    }

    /** iOS keeps blue first. */
    async toRawPixelDataAsync() {
      const { data, width, height } = pixelsOf(this);
      const bytes = new Uint8Array(data);
      const pixelFormat = app.phone.platform === 'ios' ? 'BGRA' : 'RGBA';
      for (let at = 0; pixelFormat === 'BGRA' && at < bytes.length; at += 4) {
        bytes[at] = data[at + 2]!;
        bytes[at + 2] = data[at]!;
      }
      return { buffer: bytes.buffer, width, height, pixelFormat };
    }

    /** It adds EXIF of its own, as iOS does. */
    async toEncodedImageDataAsync(imageFormat: 'jpg' | 'png', quality: number) {
      const bytes = await draw(this)
        .withExif({ IFD0: { Software: 'ImageIO' } })
        .toFormat(imageFormat === 'jpg' ? 'jpeg' : 'png', { quality })
        .toBuffer();
      return { buffer: arrayBufferOf(bytes), width: this.width, height: this.height, imageFormat };
    }

    dispose() {
      if (bitmaps.delete(this)) app.phone.liveBitmaps--;
    }
  }

  hybridObject(app, [LIBRARY, 'Image'], Image.prototype);
  return hybridObject(app, [LIBRARY, 'ImageFactory'], {
    // Like Android's decoder, it ignores the orientation.
    loadFromEncodedImageDataAsync: async ({ buffer }: { buffer: ArrayBuffer }) =>
      imageOf(sharp(Buffer.from(buffer))),
    loadFromRawPixelDataAsync: async (raw: Omit<Bitmap, 'data'> & { buffer: ArrayBuffer }) =>
      imageOf(
        sharp(Buffer.from(raw.buffer), { raw: { ...raw, channels: 4, premultiplied: true } }),
      ),
  });
}

export const ImageLoaderFactory = (app: AppProcess) =>
  hybridObject(app, [LIBRARY, 'ImageLoaderFactory'], {});

export const ImageUtils = (app: AppProcess) =>
  hybridObject(app, [LIBRARY, 'ImageUtils'], {
    supportsHeicLoading: true,
    supportsHeicWriting: false,
  });
