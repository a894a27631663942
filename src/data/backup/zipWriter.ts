import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import type { WriteBytes } from '../ports/files';

export interface ZipWriter {
  add(name: string, bytes: Uint8Array): Promise<void>;
  finish(): Promise<void>;
}

const BYTES_PER_WRITE = 2 * 1024 * 1024;
/** Zip cannot hold a date outside these years, and a device's clock can be anything. */
const [EARLIEST, LATEST] = [Date.UTC(1981, 0), Date.UTC(2099, 0)];

/** Streams a zip whose entries are stored: compressing gains nothing on JPEGs. */
export function createZipWriter(write: WriteBytes, now: number): ZipWriter {
  const mtime = Math.min(Math.max(now, EARLIEST), LATEST);
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  const buffer = new Uint8Array(BYTES_PER_WRITE);
  let filled = 0;

  async function drain(): Promise<void> {
    for (let rest of chunks.splice(0)) {
      while (rest.length > 0) {
        const piece = rest.subarray(0, buffer.length - filled);
        buffer.set(piece, filled);
        rest = rest.subarray(piece.length);
        filled = (filled + piece.length) % buffer.length;
        if (filled === 0) await write(buffer);
      }
    }
  }

  return {
    async add(filename, bytes) {
      // fflate's own stored entry computes its CRC a byte at a time, which is slower.
      const entry: ZipInputFile = {
        filename,
        mtime,
        size: bytes.length,
        crc: crc32(bytes),
        compression: 0,
      };
      zip.add(entry);
      entry.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
      await drain();
    },
    async finish() {
      zip.end();
      await drain();
      if (filled > 0) await write(buffer.subarray(0, filled));
    },
  };
}
