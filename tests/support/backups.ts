import { exportBackup } from '@/data/backup/export';
import type { Job } from '@/data/backup/job';
import { checkBackup, restoreBackup } from '@/data/backup/restore';
import type { BackupTools } from '@/data/ports/backupTools';
import type { ReadableFile } from '@/data/ports/files';
import type { Store } from '@/data/store';

import { nodeTools, writeBackup } from '../../scripts/harness/nodeBackups';
import { isFakePhoto } from './testStore';

export const nodeBackupTools: BackupTools = {
  ...nodeTools,
  isPhoto: (bytes) => nodeTools.isPhoto(bytes) || isFakePhoto(bytes),
};

export function fileOf(bytes: Uint8Array): ReadableFile {
  return { size: bytes.length, read: async (at, length) => bytes.subarray(at, at + length) };
}

export async function exportBytes(store: Store, job?: Job): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  await exportBackup(store, nodeBackupTools, async (chunk) => void chunks.push(chunk.slice()), job);
  return Buffer.concat(chunks);
}

export function exportToPath(store: Store, path: string): Promise<void> {
  return writeBackup(store, nodeBackupTools, path);
}

export async function restoreBytes(store: Store, bytes: Uint8Array, job?: Job): Promise<void> {
  await restoreBackup(store, await checkBackup(nodeBackupTools, fileOf(bytes)), job);
}
