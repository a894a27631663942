import { Asset } from 'expo-asset';
import { mock } from 'jest-mock-extended';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { Images, type Image, type PixelFormat } from 'react-native-nitro-image';

import { recognizer } from '@/device/recognizer';
import { TILE } from '@/domain/recognition/cutOut';
import { readOutput } from '@/domain/recognition/network';

import { anOutput } from '../support/fakeNetwork';

jest.mock('../../assets/model/garments.tflite', () => 'garments');
jest.mock('../../assets/model/cutter.tflite', () => 'cutter');
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromEncodedImageDataAsync: jest.fn(), loadFromRawPixelDataAsync: jest.fn() },
}));

const JPEG = Uint8Array.of(0, 1, 2, 3).subarray(1);
const decoded = jest.mocked(Images.loadFromEncodedImageDataAsync);
let images: Image[];
let runs: ArrayBuffer[][];

function nativeImage(pixelFormat: PixelFormat, width = 1200, height = 1600): Image {
  const image = mock<Image>({
    width,
    height,
    cropAsync: async (left, top, right, bottom) =>
      nativeImage(pixelFormat, right - left, bottom - top),
    resizeAsync: async (across, down) => nativeImage(pixelFormat, across, down),
    toRawPixelDataAsync: async () => {
      return { buffer: new ArrayBuffer(width * height * 4), width, height, pixelFormat };
    },
  });
  images.push(image);
  return image;
}

/** Like the library, it has one output buffer and cannot run twice at once. */
function nativeModel(output: ArrayBuffer): TfliteModel {
  let running = false;
  const run: TfliteModel['run'] = async (inputs) => {
    expect(running).toBe(false);
    running = true;
    runs.push(inputs);
    await Promise.resolve();
    running = false;
    return [output];
  };
  return { run } as TfliteModel;
}

beforeEach(() => {
  images = [];
  runs = [];
  jest.mocked(Asset.fromModule).mockImplementation((name) => {
    const downloadAsync = async () => ({ localUri: `file:///${name as string}` });
    return { downloadAsync } as Asset;
  });
  jest.mocked(loadTensorflowModel).mockImplementation(async (source) => {
    const isCutter = (source as { url: string }).url.endsWith('cutter');
    return nativeModel(
      isCutter ? new ArrayBuffer(TILE.width * TILE.height * 4) : anOutput().buffer,
    );
  });
  decoded.mockReset().mockImplementation(async () => nativeImage('RGBA'));
});

test('loads the model from a file on first use, again after a failure, and then no more', async () => {
  expect(loadTensorflowModel).not.toHaveBeenCalled();
  jest.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error('Out of memory'));
  await expect(recognizer.analyze(JPEG)).rejects.toThrow('Out of memory');

  const [first, second] = await Promise.all([recognizer.analyze(JPEG), recognizer.analyze(JPEG)]);
  expect(first?.categories.top).toBe(1);
  expect(second).toEqual(first);
  expect(jest.mocked(loadTensorflowModel).mock.calls).toEqual(
    Array(2).fill([{ url: 'file:///garments' }, []]),
  );
  expect([...new Uint8Array(decoded.mock.calls[0]![0].buffer)]).toEqual([1, 2, 3]);
});

test('gives the model the bytes as they are, their order and the proportions, and frees every image', async () => {
  decoded.mockResolvedValue(nativeImage('ABGR'));
  expect((await recognizer.analyze(JPEG))?.outline).toBeDefined();
  const [pixels, settings] = runs[0]!;
  expect(pixels?.byteLength).toBe(208 * 208 * 4);
  expect([...new Float32Array(settings!)]).toEqual([0, 0, 0, 1, 0, 0, 1, 0, 0, 1, 0, 0, 0.75]);
  for (const image of images) expect(image.dispose).toHaveBeenCalledTimes(1);
});

test('bytes that are no picture give no analysis', async () => {
  decoded.mockRejectedValue(new Error('Failed to decode'));
  expect(await recognizer.analyze(JPEG)).toBeNull();
});

test('a cut-out is encoded natively, on the library’s scale of 100', async () => {
  const tile = mock<Image>();
  const { buffer } = Uint8Array.of(9);
  tile.toEncodedImageDataAsync.mockResolvedValue({ buffer, ...TILE, imageFormat: 'png' });
  jest.mocked(Images.loadFromRawPixelDataAsync).mockResolvedValue(tile);

  expect(await recognizer.liftOut(JPEG, readOutput(anOutput()).outline)).toEqual(Uint8Array.of(9));
  expect(tile.toEncodedImageDataAsync.mock.calls).toEqual([['png', 100]]);
  expect(tile.dispose).toHaveBeenCalledTimes(1);
});
