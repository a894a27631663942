import { transfer } from 'comlink';

import type { BulkReader } from '@/data/ports/photoStore';

import { linkWorker } from '../workerLink.web';
import { blobKey } from './blobs.web';
import type { ReadBlob } from './readingWorker.web';

const BYTES_PER_WORKER = 16 * 1024 * 1024;

/**
 * Each read leaves two copies of a photo for the garbage collector, and Chromium lets hundreds of
 * megabytes of them gather. Ending a worker frees its memory at once, so photos are read in
 * short-lived workers and handed back to them after use.
 */
export function openBulkReader(): BulkReader {
  const worker = linkWorker<ReadBlob>(
    'photo reading',
    () => new Worker(new URL('./readingWorker.web', window.location.href)),
  );
  const released: ArrayBuffer[] = [];
  let bytesRead = 0;

  return {
    async read(id, variant) {
      const spent = released.splice(0);
      const request = transfer({ key: blobKey(id, variant), spent }, spent);
      const bytes = await worker.call((readBlob) => readBlob(request));
      bytesRead += bytes?.length ?? 0;
      if (bytesRead > BYTES_PER_WORKER) {
        bytesRead = 0;
        worker.retire();
      }
      return bytes;
    },
    release: (bytes) => void released.push(bytes.buffer as ArrayBuffer),
    close: () => worker.retire(),
  };
}
