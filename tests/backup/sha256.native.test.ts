import { createHash, randomBytes } from 'node:crypto';

import { sha256 as onPhone } from '@/device/files/sha256.native';
import { sha256 as inBrowser } from '@/device/files/sha256.web';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm: string, bytes: Uint8Array) => crypto.subtle.digest(algorithm, bytes.slice()),
}));

test.each([
  ['on a phone', onPhone],
  ['in a browser', inBrowser],
])('files of any size that are hashed at once get their own checksums %s', async (_, sha256) => {
  const files = [3_000_000, 70_000, 0, 900, 900].map((size) => randomBytes(size + 5).subarray(5));
  const sums = await Promise.all(files.map(sha256));
  expect(sums.map((sum) => Buffer.from(sum).toString('hex'))).toEqual(
    files.map((file) => createHash('sha256').update(file).digest('hex')),
  );
});
