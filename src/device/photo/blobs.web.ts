import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

import type { PhotoVariant } from '@/domain/photo';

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

export function blobKey(id: string, variant: PhotoVariant): string {
  return `${id}/${variant}`;
}

export function photoIdOf(key: string): string {
  return key.slice(0, key.lastIndexOf('/'));
}
