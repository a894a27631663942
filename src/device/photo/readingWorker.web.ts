import { expose, transfer } from 'comlink';

import { openBlobs } from './blobs.web';

/** `spent` is sent only so that its memory ends with this worker. */
export type ReadBlob = (request: {
  key: string;
  spent: ArrayBuffer[];
}) => Promise<Uint8Array | null>;

const readBlob: ReadBlob = async ({ key }) => {
  const bytes = await (await openBlobs()).get('files', key);
  return bytes ? transfer(bytes, [bytes.buffer]) : null;
};

expose(readBlob);
