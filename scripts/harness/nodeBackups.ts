import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

import { exportBackup } from '@/data/backup/export';
import { isPhoto } from '@/data/backup/photoCheck';
import type { BackupTools } from '@/data/ports/backupTools';
import type { Store } from '@/data/store';

import { openNodeDatabase } from './nodeDatabase';
import { promised } from './promised';

export const nodeTools: BackupTools = {
  openScratch: (bytes) => promised(() => openNodeDatabase(bytes)),
  sha256: (bytes) =>
    promised(() => new Uint8Array(createHash('sha256').update(bytes).digest()).buffer),
  isPhoto,
};

export async function writeBackup(store: Store, tools: BackupTools, path: string): Promise<void> {
  const file = await open(path, 'w');
  try {
    await exportBackup(store, tools, (chunk) => file.appendFile(chunk));
  } finally {
    await file.close();
  }
}
