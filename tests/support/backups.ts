import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

import { exportBackup } from '@/data/backup/export';
import type { Job } from '@/data/backup/job';
import { isJpeg } from '@/data/backup/photoCheck';
import { checkBackup, restoreBackup } from '@/data/backup/restore';
import type { BackupTools } from '@/data/ports/backupTools';
import type { ReadableFile } from '@/data/ports/files';
import type { Store } from '@/data/store';

import { openNodeDatabase } from './nodeDatabase';
import { isFakePhoto } from './testStore';

export const nodeBackupTools: BackupTools = {
  openScratch: async (bytes) => openNodeDatabase(bytes),
  sha256: async (bytes) => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer,
  isPhoto: (bytes) => isJpeg(bytes) || isFakePhoto(bytes),
};

export function fileOf(bytes: Uint8Array): ReadableFile {
  return { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

export async function exportBytes(store: Store, job?: Job): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await exportBackup(store, nodeBackupTools, async (chunk) => void chunks.push(chunk.slice()), job);
  return Buffer.concat(chunks);
}

export async function exportToPath(store: Store, path: string): Promise<void> {
  const file = await open(path, 'w');
  try {
    await exportBackup(store, nodeBackupTools, (chunk) => file.appendFile(chunk));
  } finally {
    await file.close();
  }
}

export async function restoreBytes(store: Store, bytes: Uint8Array, job?: Job): Promise<void> {
  await restoreBackup(store, await checkBackup(nodeBackupTools, fileOf(bytes)), job);
}
