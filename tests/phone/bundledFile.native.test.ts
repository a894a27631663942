import { Asset } from 'expo-asset';

import { readBundledFile } from '@/device/files/bundledFile';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri: string) => ({ bytes: async () => new TextEncoder().encode(uri) })),
}));

/** As in an Android release, the asset has a file only once it has been copied out. */
function shipAsset(localUri: string | null): void {
  const packed = { localUri: null, downloadAsync: async () => ({ name: 'samples', localUri }) };
  jest.mocked(Asset.fromModule).mockReturnValue(packed as Asset);
}

test('a bundled file is read from its copy on the device', async () => {
  shipAsset('file:///cache/samples.zip');
  expect(new TextDecoder().decode(await readBundledFile('1'))).toBe('file:///cache/samples.zip');
});

test('a missing one is named', async () => {
  shipAsset(null);
  await expect(readBundledFile('1')).rejects.toThrow('samples is missing');
});
