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
  let chunks: Uint8Array[] = [];
  let buffered = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
    buffered += chunk.length;
  });

  function flush(): Promise<void> {
    const joined = new Uint8Array(buffered);
    let offset = 0;
    for (const chunk of chunks) {
      joined.set(chunk, offset);
      offset += chunk.length;
    }
    [chunks, buffered] = [[], 0];
    return write(joined);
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
      if (buffered >= BYTES_PER_WRITE) await flush();
    },
    finish() {
      zip.end();
      return flush();
    },
  };
}
