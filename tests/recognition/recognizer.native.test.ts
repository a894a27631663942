import { Asset } from 'expo-asset';
import { mock } from 'jest-mock-extended';
import { loadTensorflowModel, type TfliteModel } from 'react-native-fast-tflite';
import { Images, type Image, type PixelFormat } from 'react-native-nitro-image';

import { recognizer } from '@/device/recognizer';
import { OUTPUT_LENGTH } from '@/domain/recognition/network';

import { paint, seeRed } from '../support/fakeNetwork';

jest.mock('../../assets/model/garments.tflite', () => 7);
jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('react-native-nitro-image', () => ({
  Images: { loadFromEncodedImageDataAsync: jest.fn(), loadFromRawPixelDataAsync: jest.fn() },
}));

const JPEG = Uint8Array.of(0, 1, 2, 3).subarray(1);
const MODEL_URI = 'file:///cache/garments.tflite';

/** A red garment on blue, in the given byte order. */
function nativeImage(pixelFormat: PixelFormat, width = 120, height = 160): Image {
  const inside = (x: number, y: number) =>
    Math.abs(x / width - 0.5) < 0.3 && Math.abs(y / height - 0.5) < 0.3;
  const { data } = paint(width, height, (x, y) => (inside(x, y) ? [230, 20, 20] : [20, 20, 230]));
  const sources = [...pixelFormat].map((channel) => 'RGBA'.indexOf(channel));
  const { buffer } = Uint8Array.from(
    data,
    (_, at) => data[at - (at % 4) + (sources[at % 4] ?? 0)] ?? 0,
  );
  return mock<Image>({
    width,
    height,
    toRawPixelDataAsync: async () => ({ buffer, width, height, pixelFormat }),
    resizeAsync: jest.fn(async (across: number, down: number) =>
      nativeImage(pixelFormat, across, down),
    ),
  });
}

/** Like the library, it has one output buffer and cannot run twice at once. */
function nativeModel(): TfliteModel {
  const output = new Float32Array(OUTPUT_LENGTH);
  let running = false;
  const run: TfliteModel['run'] = async ([input]) => {
    expect(running).toBe(false);
    running = true;
    await Promise.resolve();
    output.set(seeRed(new Float32Array(input!)));
    running = false;
    return [output.buffer];
  };
  return { run } as TfliteModel;
}

const decoded = jest.mocked(Images.loadFromEncodedImageDataAsync);

beforeEach(() => {
  const downloadAsync = async () => ({ localUri: MODEL_URI });
  jest.mocked(Asset.fromModule).mockReturnValue({ downloadAsync } as Asset);
  jest.mocked(loadTensorflowModel).mockImplementation(async () => nativeModel());
  decoded.mockReset().mockImplementation(async () => nativeImage('RGBA'));
});

test('loads the model from a file on first use, again after a failure, and then no more', async () => {
  expect(loadTensorflowModel).not.toHaveBeenCalled();
  jest.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error('Out of memory'));
  await expect(recognizer.analyze(JPEG)).rejects.toThrow('Out of memory');

  const [first, second] = await Promise.all([recognizer.analyze(JPEG), recognizer.analyze(JPEG)]);
  expect(first?.categories.top).toBeGreaterThan(0.9);
  expect(second).toEqual(first);
  expect(jest.mocked(loadTensorflowModel).mock.calls).toEqual(
    Array(2).fill([{ url: MODEL_URI }, []]),
  );
  expect([...new Uint8Array(decoded.mock.calls[0]![0].buffer)]).toEqual([1, 2, 3]);
});

test.each(['RGBA', 'BGRA', 'ARGB', 'ABGR'] as const)(
  'reads %s pixels and frees the image',
  async (format) => {
    const image = nativeImage(format);
    decoded.mockResolvedValue(image);
    expect(await recognizer.canCutOut(JPEG)).toBe(true);
    expect(image.resizeAsync).not.toHaveBeenCalled();
    expect(image.dispose).toHaveBeenCalledTimes(1);
  },
);

test('bytes that are no picture give no analysis', async () => {
  decoded.mockRejectedValue(new Error('Failed to decode'));
  expect(await recognizer.analyze(JPEG)).toBeNull();
});

test('a cut-out is shrunk natively and encoded on the library’s scale of 100', async () => {
  const full = nativeImage('BGRA', 120, 1600);
  decoded.mockResolvedValueOnce(nativeImage('BGRA')).mockResolvedValueOnce(full);
  const tile = mock<Image>();
  tile.toEncodedImageDataAsync.mockResolvedValue({
    buffer: Uint8Array.of(9).buffer,
    width: 1,
    height: 1,
    imageFormat: 'jpg',
  });
  jest.mocked(Images.loadFromRawPixelDataAsync).mockResolvedValue(tile);

  expect(await recognizer.cutOut({ thumb: JPEG, full: JPEG })).toEqual(Uint8Array.of(9));
  expect(full.resizeAsync).toHaveBeenCalledWith(75, 1000);
  expect(tile.toEncodedImageDataAsync).toHaveBeenCalledWith('jpg', 95);
  expect(tile.dispose).toHaveBeenCalledTimes(1);
});
