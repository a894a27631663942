import pLimit from 'p-limit';

import type { ReadableFile } from '@/data/ports/files';

/** Reading past this much is slower than starting a new stream. */
const MOST_TO_SKIP = 1024 * 1024;
const CHUNK_BYTES = 1024 * 1024;

/**
 * Serves reads from one stream, through one buffer, for as long as they move forward. Buffers that
 * Chromium itself hands out wait for a full garbage collection, by the hundred megabytes.
 */
export function blobReader(blob: Blob): ReadableFile & { release(): Promise<void> } {
  const inTurn = pLimit(1);
  let stream: ReadableStreamBYOBReader | undefined;
  let chunk = new Uint8Array();
  let chunkStart = 0;

  async function close(): Promise<void> {
    await stream?.cancel();
    stream = undefined;
  }

  async function read(offset: number, length: number): Promise<Uint8Array> {
    if (!stream || offset < chunkStart || offset > chunkStart + chunk.length + MOST_TO_SKIP) {
      await close();
      stream = blob.slice(offset).stream().getReader({ mode: 'byob' });
      [chunk, chunkStart] = [new Uint8Array(CHUNK_BYTES).subarray(0, 0), offset];
    }
    const end = Math.min(offset + length, blob.size);
    const bytes = new Uint8Array(Math.max(0, end - offset));
    for (let at = offset; ;) {
      const piece = chunk.subarray(at - chunkStart, end - chunkStart);
      bytes.set(piece, at - offset);
      at += piece.length;
      if (at >= end) return bytes;
      chunkStart += chunk.length;
      const { value, done } = await stream.read(new Uint8Array(chunk.buffer));
      if (done) throw new Error('The file ended early.');
      chunk = value;
    }
  }

  return {
    size: blob.size,
    read: (offset, length) => inTurn(read, offset, length),
    release: () => inTurn(close),
  };
}
