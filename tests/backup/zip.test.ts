import type { ReadableFile } from '@/data/ports/files';
import { listZip, readZipEntry } from '@/data/backup/zipReader';
import { createZipWriter } from '@/data/backup/zipWriter';

import { fileOf } from '../support/backups';
import { NOW } from '../support/testStore';

async function lastEntry(file: ReadableFile) {
  const entries = await listZip(file);
  const last = entries.at(-1)!;
  const text = Buffer.from((await readZipEntry(file, last))!).toString();
  return { count: entries.length, offset: last.offset, text };
}

async function zipOf(count: number, now = NOW): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  const zip = createZipWriter(async (chunk) => void chunks.push(chunk.slice()), now);
  for (let index = 1; index <= count; index++) await zip.add(`${index}`, Buffer.from(`#${index}`));
  await zip.finish();
  return Buffer.concat(chunks);
}

test('an archive can list more than 65,535 files', async () => {
  expect(await lastEntry(fileOf(await zipOf(65_536)))).toMatchObject({
    count: 65_536,
    text: '#65536',
  });
});

test.each([0, Date.UTC(2200, 0)])('a clock at %d does not stop an export', async (now) => {
  expect(await lastEntry(fileOf(await zipOf(1, now)))).toMatchObject({ text: '#1' });
});

test('an entry can lie past 4 GB', async () => {
  const GAP = 5 * 2 ** 30;
  const small = await zipOf(1);
  const directoryAt = small.readUInt32LE(small.length - 6);
  const u64 = (value: number) => Buffer.from(new BigUint64Array([BigInt(value)]).buffer);
  const hex = (digits: string, length: number) =>
    Buffer.concat([Buffer.from(digits, 'hex')], length);

  const record = Buffer.concat([small.subarray(directoryAt, -22), hex('01000800', 4), u64(GAP)]);
  record.writeUInt16LE(12, 30);
  record.writeUInt32LE(0xffffffff, 42);
  const tail = Buffer.concat([
    small.subarray(0, directoryAt),
    record,
    ...[hex('504b0606', 40), u64(record.length), u64(GAP + directoryAt)],
    ...[hex('504b0607', 8), u64(GAP + directoryAt + record.length), hex('01', 4)],
    hex(`504b050600000000${'ff'.repeat(12)}`, 22),
  ]);
  const sparse: ReadableFile = {
    size: GAP + tail.length,
    read: async (at, length) =>
      Buffer.concat([
        Buffer.alloc(Math.max(0, GAP - at)),
        tail.subarray(Math.max(0, at - GAP)),
      ]).subarray(0, length),
  };
  expect(await lastEntry(sparse)).toEqual({ count: 1, offset: GAP, text: '#1' });
});
