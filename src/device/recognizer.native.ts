import { Asset } from 'expo-asset';
import { loadTensorflowModel } from 'react-native-fast-tflite';
import { Images, type RawPixelData } from 'react-native-nitro-image';

import type { Recognizer } from '@/data/ports/recognizer';
import { createRecognizer } from '@/data/recognition/createRecognizer';
import type { RunNetwork } from '@/domain/recognition/network';
import { fitWithin, type Pixels } from '@/domain/recognition/pixels';

import modelAsset from '../../assets/model/garments.tflite';

async function loadNetwork(): Promise<RunNetwork> {
  // In an Android release the bundled asset has no URL. This copies it out; nothing is downloaded.
  const { localUri } = await Asset.fromModule(modelAsset).downloadAsync();
  if (localUri === null) throw new Error('The recognition model is missing from the app.');
  const model = await loadTensorflowModel({ url: localUri }, []);
  return async (view) => {
    const [output] = await model.run([view.buffer]);
    // The library reuses this buffer for the next run.
    return output ? new Float32Array(output).slice() : new Float32Array();
  };
}

/** A format's name is its byte order in memory: mostly RGBA on Android, and any on iOS. */
function toPixels({ buffer, width, height, pixelFormat }: RawPixelData): Pixels {
  const bytes = new Uint8Array(buffer);
  if (pixelFormat === 'RGBA' || pixelFormat === 'RGBX') return { width, height, data: bytes };
  if (pixelFormat === 'unknown') throw new Error('The photo has an unknown pixel format.');
  const red = pixelFormat.indexOf('R');
  const green = pixelFormat.indexOf('G');
  const blue = pixelFormat.indexOf('B');
  const data = new Uint8Array(width * height * 4);
  for (let from = 0, to = 0; to < data.length; from += pixelFormat.length, to += 4) {
    data[to] = bytes[from + red]!;
    data[to + 1] = bytes[from + green]!;
    data[to + 2] = bytes[from + blue]!;
  }
  return { width, height, data };
}

async function decode(jpeg: Uint8Array, longEdge: number): Promise<Pixels> {
  // Both platforms read the size from the bytes and ignore the one given.
  const encoded = { buffer: jpeg.slice().buffer, width: 0, height: 0, imageFormat: 'jpg' } as const;
  const image = await Images.loadFromEncodedImageDataAsync(encoded);
  let fitted = image;
  try {
    const { width, height } = fitWithin(image, longEdge);
    if (width < image.width) fitted = await image.resizeAsync(width, height);
    return toPixels(await fitted.toRawPixelDataAsync());
  } finally {
    for (const each of new Set([image, fitted])) each.dispose();
  }
}

async function encode({ width, height, data }: Pixels, quality: number): Promise<Uint8Array> {
  const image = await Images.loadFromRawPixelDataAsync({
    buffer: data.slice().buffer,
    width,
    height,
    pixelFormat: 'RGBA',
  });
  try {
    return new Uint8Array((await image.toEncodedImageDataAsync('jpg', quality * 100)).buffer);
  } finally {
    image.dispose();
  }
}

export const recognizer: Recognizer = createRecognizer({
  loadNetwork,
  decode,
  encode,
  pause: () => new Promise((resolve) => setTimeout(resolve)),
});
