// Stand-ins for the two native image libraries, on sharp. They keep the traits read in the
// libraries' sources: nitro-image ignores orientation, turns transparency black in a JPEG and, on
// iOS, writes EXIF; the manipulator rights and shrinks a picture and saves it in the cache.
import { File, Paths } from 'expo-file-system';
import type { RawPixelData } from 'react-native-nitro-image';
import sharp, { type Sharp } from 'sharp';

export const device = { liveBitmaps: 0, isDiskFull: false };

async function bitmap(pipeline: Sharp): Promise<object> {
  const { data, info } = await pipeline
    .png({ compressionLevel: 0 })
    .toBuffer({ resolveWithObject: true });
  device.liveBitmaps += 1;
  return {
    data,
    width: info.width,
    height: info.height,
    dispose: () => (device.liveBitmaps -= 1),
    resizeAsync: (width: number, height: number) =>
      bitmap(sharp(data).resize(width, height, { fit: 'fill' })),
    rotateAsync: (degrees: number) => bitmap(sharp(data).rotate(degrees)),
    cropAsync: (left: number, top: number, right: number, bottom: number) =>
      bitmap(sharp(data).extract({ left, top, width: right - left, height: bottom - top })),
    renderIntoAsync: (image: { data: Buffer }, left: number, top: number) =>
      bitmap(sharp(data).composite([{ input: image.data, left, top }])),
    async toEncodedImageDataAsync(_format: 'jpg', quality: number) {
      const jpeg = sharp(data)
        .withExif({ IFD0: { Software: 'ImageIO' } })
        .jpeg({ quality });
      return { buffer: new Uint8Array(await jpeg.toBuffer()).buffer };
    },
  };
}

export const Images = {
  loadFromEncodedImageDataAsync: ({ buffer }: { buffer: ArrayBuffer }) =>
    bitmap(sharp(Buffer.from(buffer))),
  loadFromRawPixelDataAsync: ({ buffer, width, height }: RawPixelData) =>
    bitmap(sharp(Buffer.from(buffer), { raw: { width, height, channels: 4 } })),
};

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

let copies = 0;

export const ImageManipulator = {
  manipulate: (uri: string, { maxWidth, maxHeight }: { maxWidth: number; maxHeight: number }) => ({
    release() {},
    renderAsync: async () => ({
      release() {},
      async saveAsync({ format }: { format: 'jpeg' | 'png' }) {
        const bytes = await sharp(Buffer.from(await new File(uri).bytes()))
          .autoOrient()
          .resize(maxWidth, maxHeight, { fit: 'inside', withoutEnlargement: true })
          .toFormat(format)
          .toBuffer();
        const copy = new File(Paths.cache, 'ImageManipulator', `${(copies += 1)}.${format}`);
        copy.create({ intermediates: true });
        await copy.write(device.isDiskFull ? bytes.subarray(0, 700) : bytes);
        return { uri: copy.uri };
      },
    }),
  }),
};
