import { expose, transfer } from 'comlink';

import { readBlob } from './blobs.web';

/** `spent` is sent only so that its memory ends with this worker. */
export type ReadBlob = (request: {
  key: string;
  spent: ArrayBuffer[];
}) => Promise<Uint8Array | null>;

const handOver: ReadBlob = async ({ key }) => {
  const bytes = await readBlob(key);
  return bytes ? transfer(bytes, [bytes.buffer]) : null;
};

expose(handOver);
