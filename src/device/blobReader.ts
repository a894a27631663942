import pLimit from 'p-limit';

import type { ReadableFile } from '@/data/ports/files';

/** Reading past this much is slower than starting a new stream. */
const MOST_TO_SKIP = 1024 * 1024;

/**
 * Serves reads from one stream for as long as they move forward. In Chromium, a
 * `slice().arrayBuffer()` for each is slower, and leaves hundreds of megabytes to be collected.
 */
export function blobReader(blob: Blob): ReadableFile & { release(): Promise<void> } {
  const inTurn = pLimit(1);
  let stream: ReadableStreamDefaultReader<Uint8Array> | undefined;
  let chunk: Uint8Array = new Uint8Array();
  let chunkStart = 0;

  async function close(): Promise<void> {
    await stream?.cancel();
    stream = undefined;
  }

  async function read(offset: number, length: number): Promise<Uint8Array> {
    if (!stream || offset < chunkStart || offset > chunkStart + chunk.length + MOST_TO_SKIP) {
      await close();
      stream = blob.slice(offset).stream().getReader();
      [chunk, chunkStart] = [new Uint8Array(), offset];
    }
    const end = Math.min(offset + length, blob.size);
    let joined: Uint8Array | undefined;
    for (let at = offset; ;) {
      const piece = chunk.subarray(at - chunkStart, end - chunkStart);
      if (at === offset && at + piece.length >= end) return piece;
      if (piece.length > 0) {
        (joined ??= new Uint8Array(end - offset)).set(piece, at - offset);
        at += piece.length;
        if (at === end) return joined;
      }
      const { value } = await stream.read();
      if (!value) throw new Error('The file ended early.');
      [chunk, chunkStart] = [value, chunkStart + chunk.length];
    }
  }

  return {
    size: blob.size,
    read: (offset, length) => inTurn(read, offset, length),
    release: () => inTurn(close),
  };
}
