import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Images, type Image } from 'react-native-nitro-image';

import type { Recognizer } from '@/data/ports/recognizer';
import { createRecognizer } from '@/data/recognition/createRecognizer';

import cutter from '../../assets/model/cutter.tflite';
import garments from '../../assets/model/garments.tflite';

export const recognizer: Recognizer = createRecognizer({
  async loadModel(name) {
    // In an Android release the bundled asset has no URL. This copies it out; nothing is downloaded.
    const { localUri } = await Asset.fromModule({ garments, cutter }[name]).downloadAsync();
    if (localUri === null) throw new Error('The recognition model is missing from the app.');
    const model = await loadTensorflowModel({ url: localUri }, []);
    return async (pixels, settings) => {
      const [output] = await model.run([pixels.data.buffer, settings.buffer]);
      // The library reuses this buffer for the next run.
      return new Uint8Array(output!).slice().buffer;
    };
  },

  async decode(jpeg, choose) {
    // Both platforms read the size from the bytes and ignore the one given.
    const encoded = {
      buffer: jpeg.slice().buffer,
      width: 0,
      height: 0,
      imageFormat: 'jpg',
    } as const;
    const photo = await Images.loadFromEncodedImageDataAsync(encoded);
    let cropped: Image | undefined;
    let resized: Image | undefined;
    try {
      const excerpt = choose({ width: photo.width, height: photo.height });
      const { x, y, width, height } = excerpt.from;
      cropped = await photo.cropAsync(x, y, x + width, y + height);
      resized = await cropped.resizeAsync(excerpt.to.width, excerpt.to.height);
      // A format's name is its byte order in memory: mostly RGBA on Android, and any on iOS.
      const { buffer, pixelFormat: order, ...size } = await resized.toRawPixelDataAsync();
      if (order.length !== 4) throw new Error(`The photo's pixel format is ${order}.`);
      return { excerpt, pixels: { ...size, data: new Uint8Array(buffer), order } };
    } finally {
      for (const image of [resized, cropped, photo]) image?.dispose();
    }
  },

  async encodePng({ width, height, data: { buffer } }) {
    // Both platforms take RGBA as premultiplied.
    const raw = { buffer, width, height, pixelFormat: 'RGBA' } as const;
    const image = await Images.loadFromRawPixelDataAsync(raw);
    try {
      return new Uint8Array((await image.toEncodedImageDataAsync('png', 100)).buffer);
    } finally {
      image.dispose();
    }
  },
});
