import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type { PhotoVariant } from '@/domain/photo/photo';

interface Schema extends DBSchema {
  // Bytes, not Blobs: each Blob takes a file of its own, and holds memory until it is collected.
  files: { key: string; value: Uint8Array<ArrayBuffer> };
}

let opening: Promise<IDBPDatabase<Schema>> | undefined;

export function openBlobs(): Promise<IDBPDatabase<Schema>> {
  const forget = (): void => (opening = undefined);
  opening ??= openDB<Schema>('photos', 1, {
    upgrade: (db) => db.createObjectStore('files'),
    terminated: forget,
  }).catch((error: unknown) => {
    forget();
    throw error;
  });
  return opening;
}

/** Without it, a transaction completes before its bytes are on the disk. */
export const STRICT = { durability: 'strict' } as const;

interface Batch {
  files: Map<string, Uint8Array<ArrayBuffer>>;
  stored: Promise<void>;
}

let gathering: Batch | undefined;
let lastStored: Promise<unknown> = Promise.resolve();

async function storeBatch(files: Batch['files']): Promise<void> {
  gathering = undefined;
  const tx = (await openBlobs()).transaction('files', 'readwrite', STRICT);
  await Promise.all([...[...files].map(([key, bytes]) => tx.store.put(bytes, key)), tx.done]);
}

/** Files that arrive during one commit share the next, so that a restore flushes less often. */
export function writeBlob(key: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  if (!gathering) {
    const files: Batch['files'] = new Map();
    gathering = { files, stored: lastStored.then(() => storeBatch(files)) };
    lastStored = gathering.stored.catch(() => undefined);
  }
  gathering.files.set(key, bytes);
  return gathering.stored;
}

/** Chromium keeps a large value in a file of its own, and says this if the file is gone or cut short. */
function isLost({ name, message }: Error): boolean {
  return name === 'NotReadableError' || message.includes('Failed to read large IndexedDB value');
}

/** Null when the file is missing. Low memory gives the same error as a cut file, so it tries twice. */
export async function readBlob(key: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const read = async () => (await (await openBlobs()).get('files', key)) ?? null;
  return read()
    .catch(read)
    .catch((error: Error) => (isLost(error) ? null : Promise.reject(error)));
}

export function blobKey(id: string, variant: PhotoVariant): string {
  return `${id}/${variant}`;
}

export function photoIdOf(key: string): string {
  return key.slice(0, key.lastIndexOf('/'));
}
