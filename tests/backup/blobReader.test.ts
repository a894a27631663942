import { randomBytes } from 'node:crypto';

import fc from 'fast-check';

import { blobReader } from '@/device/files/blobReader';

const CHUNK = 50_000;
const content = randomBytes(50 * CHUNK);
// Node streams a Blob in the parts that it was made from.
const parts = Array.from({ length: 50 }, (_, n) => content.subarray(n * CHUNK, (n + 1) * CHUNK));

test('reads in any order, at once and past the end give the right bytes', async () => {
  const span = fc.tuple(fc.nat(content.length + CHUNK), fc.nat(3 * CHUNK));
  await fc.assert(
    fc.asyncProperty(fc.array(span), async (spans) => {
      const file = blobReader(new Blob(parts));
      const pieces = await Promise.all(spans.map(([at, length]) => file.read(at, length)));
      await file.release();
      for (const [index, [at, length]] of spans.entries()) {
        expect(content.subarray(at, at + length).equals(pieces[index]!)).toBe(true);
      }
    }),
  );
});

test('reads that move forward share one stream', async () => {
  const blob = new Blob(parts);
  const slice = jest.spyOn(blob, 'slice');
  const file = blobReader(blob);
  for (let at = 0; at < content.length; at += 70_000) await file.read(at, 60_000);
  expect(slice).toHaveBeenCalledTimes(1);
});
