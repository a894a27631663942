import { Asset } from 'expo-asset';

import { readBundledFile } from '@/device/files/bundledFile';

jest.mock('expo-asset', () => ({ Asset: { fromModule: jest.fn() } }));

test('a bundled file that the app lacks is named', async () => {
  const packed = { downloadAsync: async () => ({ name: 'samples', localUri: null }) };
  jest.mocked(Asset.fromModule).mockReturnValue(packed as Asset);
  await expect(readBundledFile('1')).rejects.toThrow('samples is missing');
});
